import { toColumns } from '@consumer-safety/core/api/recall-changes';
import { scheduleNotificationAsync } from 'expo-notifications';
import { textFiles } from '../../platform/text-files';
import { syncRecallIndex } from '../check/recall-index.ts';
import { markSeen, products } from './products.ts';
import { alertFor, checkProduct } from './watch-products.ts';

const notice = (id, changes) => ({
  id,
  sourceId: id,
  sourceBody: id,
  title: 'Pipwick stroller',
  category: 'goods',
  scope: 'overseas',
  publishedAt: '2030-01-05',
  ...changes,
});
const US = notice('us');
const CANADA = notice('ca', { sameNews: ['us'], modelOrLot: 'Lot 7' });

/** Each notice comes in a sync of its own, and the person looks after each but the last. */
async function afterSyncs(...notices) {
  await products.update(() => [{ id: 'p', name: 'Pipwick 유모차', code: '036000291452', matches: [], checked: true }]);
  scheduleNotificationAsync.mockClear();
  for (const each of notices) {
    await markSeen('p');
    await alertFor([each]);
  }
  const [{ matches }] = await products.read();
  return { alerts: scheduleNotificationAsync.mock.calls.length, matches };
}

test("another body's notice of a known recall is shown with its lots, and sends no notification", async () => {
  expect(await afterSyncs(US, CANADA)).toMatchObject({
    alerts: 1,
    matches: [
      { id: 'ca', seen: false, modelOrLot: 'Lot 7' },
      { id: 'us', seen: true },
    ],
  });
  expect((await afterSyncs(CANADA, US)).alerts).toBe(1);
});

test.each([
  ['is of another recall', [US, notice('ca')]],
  ['follows one that was withdrawn', [US, { ...US, withdrawn: true }, CANADA]],
  ['has the code, where the first had only the name', [US, { ...CANADA, barcodes: ['00036000291452'] }]],
])('a second notice alerts if it %s', async (_, notices) => {
  expect(await afterSyncs(...notices)).toMatchObject({ alerts: 2, matches: [{ id: 'ca', seen: false }, { id: 'us' }] });
});

describe('a product that is saved', () => {
  beforeAll(async () => {
    const recalls = toColumns(
      [
        notice('fridge', { title: 'Samsung refrigerator' }),
        notice('lamp', { title: 'Voltmot desk lamp' }),
        notice('coded', { barcodes: ['00036000291452'] }),
      ].map((each) => ({ ...each, scope: 'domestic' })),
    );
    const named = { ko: '-', en: '-' };
    const sources = [{ id: 'a', publisher: named, licence: named, records: 3, newestAt: null, updatedAt: null }];
    const page = { storeId: 's', revision: 1, more: false, sources, recalls };
    global.fetch = async () => ({ status: 200, text: async () => JSON.stringify(page), headers: new Map() });
    await syncRecallIndex('s', { async onInstalled() {}, async onRecalls() {} });
  });

  test.each([
    [{ name: '삼성 냉장고' }, ['fridge'], 1],
    [{ name: '삼성 냉장고', code: '036000291452' }, ['coded', 'fridge'], 2],
    [{ name: '유모차', code: '036000291452' }, ['coded'], 1],
    [{ name: '볼트모트 스탠드' }, ['lamp'], 128],
  ])('as %j finds %j, and reads %i of the parts', async (typed, ids, parts) => {
    const product = { id: 'p', ...typed, matches: [], checked: false };
    await products.update(() => [product]);
    const read = jest.spyOn(textFiles, 'read').mockClear();
    expect((await checkProduct(product, true)).map(({ id }) => id)).toEqual(ids);
    expect(read.mock.calls.filter(([file]) => /-\d+\.json$/.test(file))).toHaveLength(parts);
  });
});
