import { localSearch } from '@consumer-safety/core/search/local-search';
import { addDays } from '@consumer-safety/core/values/day';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { cleanUp } from '../testing/processes.ts';
import { recall } from '../testing/records.ts';
import { putRecords, testServer } from '../testing/test-server.ts';

const korean = { scope: 'domestic', language: 'ko' };
const harmCase = (id, title, changes) => ({
  ...recall(id),
  scope: undefined,
  productName: undefined,
  type: 'case',
  title,
  category: 'other',
  summary: '환급을 거절합니다.',
  outcomeType: 'redress',
  ...changes,
});

const RECORDS = [
  recall('tin', { ...korean, productName: '구름아기조제분유', category: 'food', publishedAt: '2026-03-01' }),
  recall('formula', { productName: 'Little Fern infant formula', category: 'food', publishedAt: '2026-02-01' }),
  recall('glass', {
    ...korean,
    productName: '들녘 쌀과자',
    hazard: '일부분 유리 조각',
    category: 'food',
    publishedAt: null,
  }),
  recall('jar', { productName: 'Fernwick jar', barcodes: ['08801234567893'] }),
  recall('mat', { ...korean, productName: '포근 황토 보료', maker: '포근생활' }),
  recall('bank', { productName: 'Voltmoth power bank', modelOrLot: `${'A-1, '.repeat(60)}PB-1000X, PB-2000X` }),
  recall('pram', { productName: 'Kestrovan strollers', publishedAt: '2026-01-01' }),
  recall('mention', { productName: 'Rain cover', hazard: 'Can come off a stroller', publishedAt: '2026-04-01' }),
  harmCase('copy-1', '휘트니스 중도 해지'),
  harmCase('copy-2', '휘트니스  중도해지?', { category: 'leisure', tags: ['레저'] }),
  ...Array.from({ length: 45 }, (_, index) =>
    recall(`lamp-${index}`, {
      productName: index % 2 ? 'Zorbix lamp' : 'Shade',
      hazard: 'Zorbix',
      publishedAt: index % 9 ? addDays('2025-01-01', index % 4) : null,
    }),
  ),
];

let server: Awaited<ReturnType<typeof testServer>>;
beforeAll(async () => {
  server = await testServer(RECORDS);
});
afterAll(async () => {
  await server.app.close();
  await cleanUp();
});

test.each([
  ['분유', ['tin', 'formula']],
  ['분유 리콜된 거 있나요?'.normalize('NFD'), ['tin', 'formula']],
  ['has my baby formula been recalled?', ['tin', 'formula']],
  ['황토보료는', ['mat']],
  ['쌀', ['glass']],
  ['ｐｂ１０００ｘ', ['bank']],
  ['PB-3000X', []],
  ['8 801234 567893', ['jar']],
  ['2021 kestrovan stroller', ['pram']],
  ['2021년식 kestrovan 유모차', ['pram']],
  ['보조 밧데리', ['bank']],
  ['분유 voltmoth', []],
  ['😀 *', []],
])('%s', async (q, ids) => {
  const request = { q, type: ['recall'] };
  expect(await server.ids(request)).toEqual(ids);
  expect((await localSearch(RECORDS).search(request)).items.map(({ id }) => id)).toEqual(ids);
});

test.each(['유모챠', 'ㅇㅁㅊ', 'dbahck', 'stroler', 'kestrovam', '케스트로반'])(
  '%s is corrected, and that is shown',
  async (q) => {
    const { items, reading } = await server.get('/search', { q, type: 'recall', sort: 'relevance' });
    expect([items[0]?.id, reading.corrected]).toEqual(['pram', true]);
  },
);

test.each([
  ['해외 유모차', ['pram']],
  ['유모차랑 젖병', ['bottle', 'pram']],
])('%s needs no notice to say all of it', async (q, ids) => {
  const records = [recall('pram', { productName: '유모차' }), recall('bottle', { productName: '젖병' })];
  expect((await localSearch(records).search({ q })).items.map(({ id }) => id).sort()).toEqual(ids);
});

test.each([
  ['신라면', 'Fernwick cinnamon', false],
  ['모스키노', 'Fernwick ski', false],
  ['두바이 초콜릿', 'Dubai chocolate', true],
  ['어린이 자전거', "Fernwick children's bicycle", true],
  ['chocolate', 'Fernwick choclate', true],
  ['choclate', 'Fernwick chocolate', true],
  ['혈압약 발암물질', 'Valsartan tablets recalled due to nitrosamine', true],
])('%s finds %s: %s', async (q, productName, found) => {
  const category = productName.includes('tablets') ? 'medicines' : 'goods';
  const { items } = await localSearch([recall('one', { productName, category })]).search({ q, type: ['recall'] });
  expect(items.length > 0).toBe(found);
});

test('an English word that no Korean case can have is left out, and that is shown', async () => {
  const { items, reading } = await server.get('/search', { q: 'gym stubbornly refunded', type: 'case' });
  expect([items[0]?.id, reading]).toMatchObject(['copy-2', { corrected: true, searched: 'gym refunded' }]);
  expect(await server.ids({ q: 'gym stubbornly refunded', type: 'recall' })).toEqual([]);
});

test('initials are read as initials, though their keys spell a word that a record has', async () => {
  const records = [recall('pram', { productName: '유모차' }), recall('keys', { productName: 'Voltmoth DAC' })];
  expect((await localSearch(records).search({ q: 'ㅇㅁㅊ' })).items.map(({ id }) => id)).toEqual(['pram']);
});

test('best match puts the product itself before a newer mention, and rows carry labels and the matching model', async () => {
  expect(await server.ids({ q: 'stroller', type: 'recall' })).toEqual(['mention', 'pram']);
  expect(await server.ids({ q: 'stroller', type: 'recall', sort: 'relevance' })).toEqual(['pram', 'mention']);
  const [row] = (await server.get('/search', { q: 'pb 2000x' })).items;
  expect(row).toMatchObject({ modelOrLot: expect.stringMatching(/^PB-2000X, /), productLabel: { ko: '보조배터리' } });
});

test('filters combine, and undated records come last or not at all', async () => {
  expect(await server.ids({ type: 'recall', category: 'food' })).toEqual(['tin', 'formula', 'glass']);
  expect(await server.ids({ category: ['food', 'goods'], scope: 'domestic', to: '2026-03-01' })).toEqual([
    'tin',
    'mat',
  ]);
  expect(await server.ids({ from: '2026-02-01', to: '2026-02-01' })).toEqual(['formula']);
});

test('a repeated case lists once, as its tagged copy, and every copy opens', async () => {
  expect(await server.ids({ q: 'gym refund', type: 'case' })).toEqual(['copy-2']);
  expect((await server.get('/items/copy-1')).id).toBe('copy-1');
});

test.each(['newest', 'relevance'])('paging by %s neither skips nor repeats while records arrive', async (sort) => {
  const all = await server.ids({ q: 'zorbix', sort, limit: 100 });
  const paged = [];
  for (let cursor = '', page = 0; cursor !== null; page++) {
    const reply = await server.get('/search', { q: 'zorbix', sort, limit: 7, cursor });
    paged.push(...reply.items.map(({ id }) => id));
    cursor = reply.nextCursor;
    await putRecords(server.dataDir, [
      recall(`late-${sort}-${page}`, { productName: 'Zorbix', publishedAt: '2025-01-02' }),
    ]);
  }
  expect(new Set(paged).size).toBe(paged.length);
  expect(paged.filter((id) => all.includes(id))).toEqual(all);
});

test('any text at all is only ever a query', async () => {
  const pieces = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(
      '"',
      '*',
      'NEAR(',
      ' OR ',
      'NOT',
      '{names}:',
      '^',
      '\0',
      'ㅏ',
      'ㄱㄱ',
      '분유',
      "'; --",
      'a '.repeat(200),
    ),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(pieces, { maxLength: 4 }),
      fc.constantFrom('newest', 'relevance'),
      async (parts, sort) => {
        const reply = await server.app.inject({
          url: '/search',
          query: { q: parts.join('').slice(0, 900).toWellFormed(), sort },
        });
        expect(reply.statusCode).toBe(200);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  'limit=0',
  'limit=x',
  'limit=101',
  'type=toy',
  'scope=a&scope=b',
  'from=2026-02-30',
  'from=2026-02-02&to=2026-02-01',
  'sort=old',
  'cursor=abc',
  'categroy=food',
])('%s is a 400 that names it', async (query) => {
  const reply = await server.app.inject(`/search?${query}`);
  expect([reply.statusCode, reply.json().error.message.split(':')[0]]).toEqual([400, query.split('=')[0]]);
});
