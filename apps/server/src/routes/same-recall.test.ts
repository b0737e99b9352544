import { fromColumns } from '@consumer-safety/core/api/recall-changes';
import { matchCodes } from '@consumer-safety/core/check/match-code';
import { localSearch } from '@consumer-safety/core/search/local-search';
import { search } from '@consumer-safety/core/search/search';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { openMemoryStore } from '../store/open-store.ts';
import { recall } from '../testing/records.ts';
import { testServer } from '../testing/test-server.ts';

const ADDRESS = 'https://recalls-rappels.canada.ca/en/alert-recall/voltmoth-scooter';
const US = recall('us', {
  sourceId: 'us-cpsc',
  sourceBody: 'US CPSC',
  productName: 'Voltmoth scooter',
  hazard: 'The battery can overheat while it charges, which poses a fire hazard to those nearby.'.repeat(3),
  jointUrl: `${ADDRESS.replace('https', 'http')}?from=us`,
});
const CANADA = recall('ca', {
  sourceId: 'ca-recalls',
  sourceBody: 'Health Canada',
  productName: 'Zipwing trottinette',
  category: 'vehicles',
  sourceUrl: ADDRESS,
  barcodes: ['08809999000013'],
  modelOrLot: 'Lot 7',
});

async function serve(records) {
  const server = await testServer(records);
  onTestFinished(() => server.app.close());
  return server;
}

test('a joint recall lists once with both bodies, and is found by all that either says, also offline', async () => {
  const { get } = await serve([CANADA, US]);
  const offline = localSearch((await get('/snapshot')).items);
  for (const request of [{}, { q: 'voltmoth' }, { q: 'zipwing' }, { q: '8809999000013' }, { category: ['vehicles'] }]) {
    for (const sort of ['newest', 'relevance']) {
      const asked = { ...request, sort, type: ['recall'] };
      for (const { items } of [await get('/search', asked), await offline.search(asked)]) {
        expect(items).toMatchObject([{ id: 'us', sourceBody: 'US CPSC', alsoBy: ['Health Canada'] }]);
      }
    }
  }
  expect((await get('/check', { code: '8809999000013' })).recalls).toMatchObject({
    outcome: 'match',
    items: [{ modelOrLot: 'Lot 7' }],
  });
  expect((await get('/items/us')).alsoIn).toMatchObject([{ id: 'ca', sourceUrl: ADDRESS }]);
  expect((await get('/items/ca')).alsoIn).toMatchObject([{ id: 'us' }]);
});

test('a notice that was expanded much later is the one listed', async () => {
  expect(await (await serve([US, { ...CANADA, publishedAt: '2026-06-01' }])).ids({ type: 'recall' })).toEqual(['ca']);
});

test.each([
  ['of the same days', [US, CANADA], { us: ['ca'], ca: ['us'] }],
  ['not one from much later', [US, { ...CANADA, publishedAt: '2026-06-01' }], {}],
  ['not one with no date', [US, { ...CANADA, publishedAt: null }], {}],
  ['not a withdrawn one', [{ ...US, withdrawn: true }, CANADA], {}],
])("the news of a recall names another body's notice: %s", async (_, records, named) => {
  const news = fromColumns((await (await serve(records)).get('/recalls/changes', { since: '0' })).recalls);
  expect(news).toHaveLength(2);
  expect(Object.fromEntries(news.map(({ id, sameNews }) => [id, sameNews]))).toEqual(named);
});

test('a certificate, model and day that two sources give are one hit, on the phone too', async () => {
  const notice = (id, changes) =>
    recall(id, {
      sourceId: id,
      sourceBody: id,
      scope: 'domestic',
      certNumbers: ['CB999R001-0001'],
      modelOrLot: '도담 블록',
      ...changes,
    });
  const { get } = await serve([
    notice('a'),
    notice('b', { modelOrLot: '(제품명) 도담블록' }),
    notice('again', { publishedAt: '2025-01-01' }),
  ]);
  const index = fromColumns((await get('/recalls/changes', { since: '0', only: 'index' })).recalls);
  for (const hits of [
    (await get('/check', { code: 'CB999R001-0001' })).recalls.items,
    matchCodes([{ kind: 'certificate', number: 'CB999R001-0001' }], index),
  ]) {
    expect(hits.map(({ sourceBody }) => sourceBody.split(' · ').sort())).toEqual([['a', 'b'], ['again']]);
  }
});

test.each([
  ['a withdrawn notice', [{ ...US, withdrawn: true }, CANADA]],
  [
    'a home page',
    [US, CANADA].map((each) => ({ ...each, jointUrl: undefined, sourceUrl: 'https://www.cpsc.gov/Recalls' })),
  ],
  ['a key that one source has twice', [US, { ...US, id: 'us-2' }, CANADA]],
])('%s joins nothing', async (_, records) => {
  expect(await (await serve(records)).ids({ type: 'recall' })).toHaveLength(records.length);
});

test('however notices arrive and change, the store lists what a fresh look at them would', async () => {
  const change = fc.record({ id: fc.constantFrom('a', 'b', 'c'), key: fc.nat(1), withdrawn: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(change, { maxLength: 3 }), { maxLength: 5 }), async (writes) => {
      const store = await openMemoryStore('test');
      const latest = new Map();
      for (const changes of writes) {
        await store.write(async (writer) => {
          for (const { id, key, withdrawn } of changes) {
            latest.set(id, recall(id, { sourceId: id, sourceBody: id, sourceUrl: ADDRESS + key, withdrawn }));
            await writer.put(latest.get(id));
          }
        });
      }
      const shown = (rows) => rows.map(({ id, alsoBy = [] }) => [id, ...alsoBy].join()).sort();
      const rows = search(await store.index(), {}).hits.map(({ row }) => JSON.parse(row));
      expect(shown(rows)).toEqual(shown((await localSearch([...latest.values()]).search({})).items));
      await store.close();
    }),
    { seed: 1, numRuns: 25 },
  );
});
