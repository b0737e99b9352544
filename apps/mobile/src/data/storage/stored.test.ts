import { Directory, File, Paths } from 'expo-file-system';
import * as v from 'valibot';
import { textFiles } from '../../platform/text-files';
import { MAX_CACHED_ITEMS, withItems } from '../content/cache.ts';
import { defineStored } from './stored.ts';

const numbers = (name, more) => defineStored({ name, version: 2, schema: v.array(v.number()), empty: [], ...more });
const fileNamed = (name) => new File(new Directory(Paths.document, 'store'), name);

test('changes made at once all reach the disk', async () => {
  const stored = numbers('a.json');
  await Promise.all([1, 2, 3].map((number) => stored.update((all) => [...all, number])));
  expect(await numbers('a.json').read()).toEqual([1, 2, 3]);
});

test('an older version is migrated', async () => {
  await textFiles.update('b.json', () => '{"version":1,"data":7}');
  expect(await numbers('b.json', { migrations: { 1: (number) => [number] } }).read()).toEqual([7]);
});

test.each(['{"version":2,"da', '{"version":3,"data":[]}', '{"version":2,"data":["x"]}'])(
  '%s is set aside whole, and costs nothing else',
  async (text) => {
    await numbers('kept.json').update(() => [1]);
    await textFiles.update('c.json', () => text);
    expect(await numbers('c.json').update((all) => [...all, 5])).toEqual([5]);
    expect(await Promise.all((await textFiles.names('unreadable-')).map(textFiles.read))).toContain(text);
    expect(await numbers('kept.json').read()).toEqual([1]);
  },
);

test('a crash while writing leaves the old text, and one between the two moves the new', async () => {
  await textFiles.update('d.json', () => 'old');
  fileNamed('d.json.partial').write('ne');
  expect(await textFiles.read('d.json')).toBe('old');
  fileNamed('d.json.complete').write('new');
  fileNamed('d.json').delete();
  expect([await textFiles.names('d.'), await textFiles.read('d.json')]).toEqual([['d.json'], 'new']);
});

test('the cache drops its oldest items past 500, and all that are of another store', () => {
  const items = Array.from({ length: MAX_CACHED_ITEMS }, (_, id) => ({ id }));
  const full = withItems({ storeId: '', entries: [] }, 'one', items, 1);
  const ids = withItems(full, 'one', [{ id: 0 }, { id: 'new' }], 2).entries.map(({ item }) => item.id);
  expect([ids.length, ids[0], ...ids.slice(-2)]).toEqual([500, 2, 0, 'new']);
  expect(withItems(full, 'two', [{ id: 'new' }], 2).entries).toHaveLength(1);
});
