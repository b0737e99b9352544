import { SOURCES } from '@consumer-safety/connectors/sources/catalogue';
import { fdaRow, opssNotice } from '@consumer-safety/connectors/testing/overseas/invented';
import { expect, onTestFinished, test } from 'vitest';
import { openMemoryStore } from '../store/open-store.ts';
import { importFile } from './import-files.ts';

const DAY = '2030-01-02';

async function storeOf(sourceId) {
  const store = await openMemoryStore('test');
  onTestFinished(() => store.close());
  const source = SOURCES.find(({ id }) => id === sourceId);
  return async (document) => {
    async function* bytes() {
      yield Buffer.from(JSON.stringify(document));
    }
    await store.write((writer) => importFile(writer, source, bytes(), `${DAY}T00:00:00.000Z`));
    const items = [];
    await store.forEach((item) => void items.push(item));
    return items;
  };
}

test('an FDA row that gets its number updates its record, and a twin with other lots is kept beside it', async () => {
  const put = await storeOf('us-fda');
  const [{ id }] = await put({ results: [fdaRow(3, DAY, { recall_number: 'N/A' })] });
  const numbered = [
    fdaRow(3, DAY, { code_info: 'Lot 1' }),
    fdaRow(3, DAY, { recall_number: 'F-4-2026', code_info: 'Lot 2' }),
  ];
  for (const results of [numbered, numbered.toReversed()]) {
    expect(await put({ results })).toMatchObject([
      { id, modelOrLot: 'Lot 1', body: 'Recall number: F-3-2026' },
      { id: 'us-fda-F-4-2026', modelOrLot: 'Lot 2' },
    ]);
  }
});

test("a list's summary gives way to the whole notice, and never replaces it", async () => {
  const put = await storeOf('uk-opss');
  const notice = opssNotice(1, DAY);
  const list = { results: [{ link: notice.base_path, title: notice.title }] };
  expect(await put(list)).toMatchObject([{ productName: 'Pipwick Lamp 1' }]);
  await put(notice);
  expect(await put(list)).toMatchObject([{ maker: 'Pipwick' }]);
});

test("a body's file amends its own record, and never replaces another body's that has the same number", async () => {
  const put = await storeOf('content');
  const notice = (sourceBody, title) => ({ id: '2030-1', type: 'safety', category: 'goods', sourceBody, title });
  await put(notice('한별시', '전기장판'));
  expect(await put(notice('한별시', '전기요'))).toMatchObject([{ title: '전기요' }]);
  expect(await put(notice('한별시청', '전기요'))).toMatchObject([{ sourceBody: '한별시청' }]);
  await expect(put(notice('도담군', '가습기'))).rejects.toThrow(/its id, 2030-1, is that of "전기요" of 한별시청/);
});
