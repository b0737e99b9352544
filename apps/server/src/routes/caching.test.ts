import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { SqlStore } from '../store/sql-store.ts';
import { cleanUp } from '../testing/processes.ts';
import { recall } from '../testing/records.ts';
import { putRecords, testServer } from '../testing/test-server.ts';

const PUBLIC = ['/search?type=recall', '/items/r0', '/snapshot', '/recalls/changes?since=0'];
const server = {};
const call = (url, headers) => server.app.inject({ url, headers });

beforeAll(async () => {
  Object.assign(server, await testServer(Array.from({ length: 450 }, (_, n) => recall(`r${n}`))));
});
afterAll(async () => {
  await server.app.close();
  await cleanUp();
});

test.each([...PUBLIC, '/sources', '/product-facts'])(
  '%s is compressed as asked, may sit in a CDN, and revalidates',
  async (url) => {
    const [plain, gzip, br] = await Promise.all(
      ['identity', 'gzip, br;q=0', 'gzip, deflate, br'].map((accepted) => call(url, { 'accept-encoding': accepted })),
    );
    expect([String(gunzipSync(gzip.rawPayload)), String(brotliDecompressSync(br.rawPayload))]).toEqual([
      plain.body,
      plain.body,
    ]);
    const shared = {
      'cache-control': 'public, max-age=0, s-maxage=30',
      vary: 'accept-encoding',
      etag: plain.headers.etag,
    };
    expect(br.headers).toMatchObject({ ...shared, 'content-encoding': 'br' });
    // A CDN may ask with several validators, and may have dropped the mark of a weak one.
    const again = await call(url, { 'if-none-match': `"other", ${plain.headers.etag.slice(2)}` });
    expect(again).toMatchObject({ statusCode: 304, body: '', headers: shared });
  },
);

test.each(['/search?q=pram', '/check?code=8801234567893', '/requests/kca-1', '/health', '/items/missing'])(
  '%s is never stored',
  async (url) => {
    expect((await call(url)).headers['cache-control']).toBe('no-store');
  },
);

test('a page of any origin may call the API', async () => {
  const origin = {
    origin: 'http://localhost:8081',
    'access-control-request-method': 'POST',
    'access-control-request-headers': 'authorization',
  };
  const preflight = await server.app.inject({ method: 'OPTIONS', url: '/requests', headers: origin });
  expect(preflight).toMatchObject({ statusCode: 204, headers: { 'access-control-allow-headers': 'authorization' } });
  for (const url of ['/search?q=pram', '/items/missing'])
    expect((await call(url)).headers['access-control-allow-origin']).toBe('*');
});

test('a crowd that asks for one page has it read once, and whole', async () => {
  const reads = vi.spyOn(SqlStore.prototype, 'changesSince');
  const replies = await Promise.all(Array.from({ length: 20 }, () => call('/recalls/changes?since=1')));
  expect(reads.mock.calls.filter(([since]) => since === 1)).toHaveLength(1);
  expect(replies[19].json()).toMatchObject({ more: false, recalls: { id: expect.arrayContaining(['r1', 'r449']) } });
  reads.mockRestore();
});

test('past 200 different pages at once, the rest are told to come back', async () => {
  const held = {};
  const gate = new Promise((resolve) => Object.assign(held, { open: resolve }));
  const reads = vi.spyOn(SqlStore.prototype, 'changesSince').mockReturnValue(gate);
  const calls = Array.from({ length: 201 }, (_, n) => call(`/recalls/changes?since=${1000 + n}`));
  expect(await Promise.race(calls)).toMatchObject({ statusCode: 503, headers: { 'retry-after': '10' } });
  held.open([]);
  expect((await Promise.all(calls)).filter(({ statusCode }) => statusCode === 200)).toHaveLength(200);
  reads.mockRestore();
});

test('an amendment reaches every prepared reply', async () => {
  await putRecords(server.dataDir, [recall('r0', { publishedAt: '2026-02-01', productName: 'Amended pram' })]);
  for (const url of PUBLIC) await expect.poll(async () => (await call(url)).body).toContain('Amended pram');
});

test('metrics tell how many records each source has', async () => {
  expect((await call('/metrics')).body).toContain('consumer_safety_source_records{source="content"} 450\n');
});

test('a placeholder picture revalidates too', async () => {
  const { etag } = (await call('/items/r0/image')).headers;
  for (const known of [etag, '*'])
    expect((await call('/items/r0/image', { 'if-none-match': known })).statusCode).toBe(304);
});
