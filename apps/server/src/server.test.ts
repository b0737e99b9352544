import { join } from 'node:path';
import { PRACTICE_CODES } from '@consumer-safety/core/check/practice-codes';
import { ContentItemSchema } from '@consumer-safety/core/content/item';
import { CATEGORIES, CONTENT_TYPES } from '@consumer-safety/core/content/vocabulary';
import { GUIDES } from '@consumer-safety/core/guides/guides';
import { openSqlite } from '@consumer-safety/service/sqlite-database';
import * as v from 'valibot';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { sampleItems } from './sample/sample.ts';
import { CONTENT_SCHEMA } from './store/schema.ts';
import { cleanUp } from './testing/processes.ts';
import { recall } from './testing/records.ts';
import { putRecords, testServer } from './testing/test-server.ts';

afterAll(cleanUp);

async function serve(records, options) {
  const server = await testServer(records, options);
  onTestFinished(() => server.app.close());
  return server;
}

test('the sample and the guides are valid, and cover every type and category', () => {
  const sample = v.parse(v.array(ContentItemSchema), sampleItems('2030-01-01'));
  expect(new Set(sample.map(({ type }) => type))).toEqual(new Set(CONTENT_TYPES));
  expect(new Set(sample.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  const guides = v.parse(v.array(ContentItemSchema), GUIDES).filter(({ translations }) => translations.en.body);
  expect(['safety', 'prevention'].map((type) => guides.filter((guide) => guide.type === type).length)).toEqual([
    12, 12,
  ]);
});

test('the demo shows the sample until records arrive, under another store id, and never stores it', async () => {
  const { get, ids, dataDir } = await serve([], { mode: 'demo' });
  const before = await get('/health');
  expect([before.mode, before.sample, (await ids({ type: 'recall' }))[0]]).toEqual(['demo', true, 'sample-domestic-1']);
  await putRecords(dataDir, [recall('real')]);
  expect(await get('/health')).toMatchObject({ sample: false, storeId: expect.not.stringMatching(before.storeId) });
  expect(await ids({ type: 'recall' })).toEqual(['real']);
});

test('an empty store serves the guides and lists every source, and cannot say none', async () => {
  const { get, ids } = await serve([]);
  expect(await ids({ type: 'safety' })).toHaveLength(12);
  expect(new Set((await get('/sources')).sources.map(({ records }) => records))).toEqual(new Set([0]));
  expect(await get('/check', { code: 'CB999R001-0001' })).toMatchObject({
    recalls: { outcome: 'unavailable' },
    certification: { status: 'unavailable' },
  });
});

test('the stand-in registry gives every status, and a certificate does not hide a recall', async () => {
  const { get } = await serve([], { mode: 'demo' });
  for (const status of ['certified', 'expired', 'revoked', 'suspended', 'unknown']) {
    expect((await get('/check', { code: PRACTICE_CODES[status] })).certification).toMatchObject({
      status,
      practice: true,
    });
  }
  expect((await get('/check', { code: 'CB999R999-0001' })).certification.status).toBe('not_found');
  expect(await get('/check', { code: PRACTICE_CODES.recalledToy })).toMatchObject({
    recalls: { outcome: 'match' },
    certification: { status: 'certified' },
    product: { brand: '도담토이' },
  });
  expect(await get('/check', { code: '8801234567890' })).toMatchObject({
    recalls: { outcome: 'none' },
    certification: { status: 'needs_number' },
    product: { name: 'Rice snack' },
  });
  expect((await get('/check', { code: '구름아기 분유' })).recalls.outcome).toBe('possible');
});

test('changes carry amendments, and a first load only what a phone keeps', async () => {
  const { get, dataDir } = await serve([recall('plain'), recall('coded', { barcodes: ['08801234567893'] })]);
  const first = await get('/recalls/changes', { since: 0, only: 'index' });
  expect(first.recalls.id).toEqual(['coded']);
  await putRecords(dataDir, [recall('plain', { withdrawn: true })]);
  expect((await get('/recalls/changes', { since: first.revision })).recalls).toMatchObject({
    id: ['plain'],
    withdrawn: [true],
  });
});

test('a store that was indexed by other rules reindexes itself, and one from a newer release is refused', async () => {
  const { dataDir } = await serve([recall('a', { productName: 'Pipwick pram' })]);
  const db = await openSqlite(join(dataDir, 'content.db'), CONTENT_SCHEMA);
  await db.run("UPDATE meta SET value = 'old' WHERE key = 'index_version'");
  await db.run('DELETE FROM segments');
  expect(await (await serve([], { dataDir })).ids({ q: '유모차', type: 'recall' })).toEqual(['a']);
  await db.run('PRAGMA user_version = 99');
  await expect(serve([], { dataDir })).rejects.toThrow(/newer release/);
});

test('errors have one form, the rate is limited, and the OpenAPI document has every call', async () => {
  const { app, get } = await serve([], { env: { RATE_LIMIT: '3' } });
  expect(Object.keys((await get('/openapi.json')).paths)).toEqual(
    expect.arrayContaining(['/search', '/items/{id}', '/check', '/sources', '/health', '/bodies', '/requests']),
  );
  expect(await get('/items/none')).toEqual({ error: { code: 'not_found', message: expect.any(String) } });
  await get('/health');
  const limited = await app.inject('/health');
  expect([limited.statusCode, limited.json().error.code, Number(limited.headers['retry-after']) > 0]).toEqual([
    429,
    'rate_limited',
    true,
  ]);
});
