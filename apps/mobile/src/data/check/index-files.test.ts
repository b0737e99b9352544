import { nameMatcher } from '@consumer-safety/core/check/match-name';
import { textFiles } from '../../platform/text-files';
import { amendIndex, entriesNamed, writeIndex } from './index-files.ts';

jest.mock('../../platform/text-files', () => {
  const files = new Map();
  const update = async (name, change) => void files.set(name, change(files.get(name)));
  return { textFiles: { read: async (name) => files.get(name), update, onOutsideChange() {} } };
});

const entry = (id, title, publishedAt = '2026-01-01') => ({ id, title, publishedAt, scope: 'domestic' });
const idsNamed = async (name, most = 10) => (await entriesNamed(nameMatcher(name), most)).map(({ id }) => id);

test('a name is found in any of its forms, and not in the marks of the list', async () => {
  await writeIndex([entry('a', 'Voltmoth\tFries'), entry('b', 'Voltmoth knives\nKX-12'), entry('c', '나들 조제분유')]);
  expect(await idsNamed('voltmoth fries')).toEqual(['a']);
  expect(await idsNamed('Voltmoth knife kx12')).toEqual(['b']);
  expect(await idsNamed('나들 분유')).toEqual(['c']);
  expect([await idsNamed('end'), await idsNamed('97'), await idsNamed('voltmoth kettle')]).toEqual([[], [], []]);
});

test('the newest come first, and amended names hide no others', async () => {
  const days = Array.from({ length: 300 }, (_, day) => new Date(Date.UTC(2025, 0, day + 1)).toISOString().slice(0, 10));
  await writeIndex(days.map((day) => entry(day, 'Voltmoth kettle', day)));
  expect(await idsNamed('voltmoth', 3)).toEqual(days.slice(-3).reverse());

  await amendIndex(days.slice(0, 40).map((day) => entry(day, 'Voltmoth kettle, amended', day)));
  expect(await idsNamed('voltmoth', 3)).toEqual(days.slice(-3).reverse());

  await amendIndex(days.slice(1).map((day) => entry(day, 'Quillby kettle', day)));
  expect(await idsNamed('voltmoth', 3)).toEqual([days[0]]);
  expect(await idsNamed('quillby', 1)).toEqual([days.at(-1)]);
});

test('a list is rewritten only for a line that it lacks', async () => {
  const kettle = { ...entry('a', 'Voltmoth kettle'), barcodes: ['08809999000013'] };
  await writeIndex([kettle]);
  const update = jest.spyOn(textFiles, 'update');
  async function listsWrittenFor(changed) {
    update.mockClear();
    await amendIndex([changed]);
    return update.mock.calls.flatMap(([file]) => /keys|names/.exec(file)?.[0] ?? []);
  }
  expect(await listsWrittenFor({ ...entry('b', 'Pipwick lamp'), scope: 'overseas' })).toEqual([]);
  expect(await listsWrittenFor({ ...kettle, withdrawn: true })).toEqual([]);
  expect(await listsWrittenFor({ ...kettle, title: 'Quillby kettle' })).toEqual(['names']);
  expect(await listsWrittenFor({ ...kettle, barcodes: ['08809999000020'] })).toEqual(['keys']);
});
