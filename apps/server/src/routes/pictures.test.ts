import { readdirSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { replayServer } from '@consumer-safety/connectors/testing/replay';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { DiskCache } from '../pictures/disk-cache.ts';
import { createServer } from '../server.ts';
import { tempDir } from '../testing/processes.ts';
import { recall } from '../testing/records.ts';
import { putRecords } from '../testing/test-server.ts';

const plain = (width, height) => sharp({ create: { width, height, channels: 3, background: 'red' } });
const PHOTO = await plain(1000, 2000).withMetadata({ orientation: 6 }).jpeg().toBuffer();

/** A feed on loopback, with one record whose picture is at `address`, or else at the feed's own host. */
async function setUp(answer, address) {
  const publisher = await replayServer(answer);
  const dataDir = tempDir();
  const clock = { now: 0 };
  writeFileSync(
    join(dataDir, 'feeds.yaml'),
    `city: { name: 한별시, url: "${publisher.url}/", format: rss, category: goods }`,
  );
  await putRecords(dataDir, [recall('a', { sourceId: 'city', imageUrl: address ?? `${publisher.url}/a` })]);
  async function start(mode, SOURCES = 'city') {
    const app = await createServer({ dataDir, webDir: dataDir, mode, env: { SOURCES }, now: () => clock.now });
    onTestFinished(() => app.close());
    return (query = 'fallback=none', headers = {}, id = 'a') =>
      app.inject({ url: `/items/${id}/image?${query}`, headers });
  }
  return { start, clock, asked: () => publisher.requests.filter(({ url }) => url.pathname !== '/') };
}

test('live mode fetches a picture once, and any mode then serves every width of it', async () => {
  const { start, asked } = await setUp(() => ({ body: PHOTO, headers: { 'content-type': 'image/;' } }));
  const offline = await start('standard');
  expect((await offline()).statusCode).toBe(204);
  expect((await offline('')).headers).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': 'public, max-age=60',
  });
  expect((await (await start('live', 'none'))()).statusCode).toBe(204);
  expect(asked()).toEqual([]);

  const live = await start('live');
  const [small] = await Promise.all([live('width=160', { cookie: 'who=me' }), live('width=640'), live('width=640')]);
  const { width, height, exif } = await sharp(small.rawPayload).metadata();
  expect([width, height, exif]).toEqual([160, 80, undefined]);
  expect(small.headers['cache-control']).toMatch(/^public, max-age=604800/);
  expect((await sharp((await offline('width=1280')).rawPayload).metadata()).width).toBe(1280);
  expect((await offline('width=160', { 'if-none-match': small.headers.etag })).statusCode).toBe(304);
  expect(asked().map(({ headers }) => headers.cookie)).toEqual([undefined]);
});

test('only a stored record and a listed width can be asked for', async () => {
  const get = await (await setUp(() => ({ body: PHOTO }))).start('live');
  expect((await get('', {}, 'b')).statusCode).toBe(404);
  expect((await get('width=161')).json().error.message).toMatch(/160, 640, 1280/);
  expect((await get('url=a')).statusCode).toBe(400);
});

test("another host is never asked, whether the record or the source's redirect names it", async () => {
  const other = await replayServer(() => ({ body: PHOTO }));
  const redirect = () => ({ status: 302, headers: { location: `${other.url}/a` } });
  for (const { start } of [await setUp(redirect), await setUp(redirect, `${other.url}/a`)]) {
    expect((await (await start('live'))()).statusCode).toBe(204);
  }
  expect(other.requests).toEqual([]);
});

test.each(
  Object.entries({
    'no bytes': async () => '',
    'a login page': async () => '<html>로그인</html>',
    'a drawing': async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    'half a photo': async () => PHOTO.subarray(0, PHOTO.length / 2),
    'too many bytes': async () => Buffer.concat([PHOTO, Buffer.alloc(8_000_000)]),
    'too many pixels': () => plain(6400, 6400).jpeg({ optimiseCoding: false }).toBuffer(),
  }),
)('%s is no picture, and is not asked for again for a while', async (_, make) => {
  const bodies = [await make(), PHOTO];
  const { start, clock } = await setUp(({ url }) => (url.pathname === '/a' ? { body: bodies.shift() } : undefined));
  const get = await start('live');
  expect([(await get()).statusCode, (await get()).statusCode]).toEqual([204, 204]);
  clock.now += 3_600_000;
  expect((await get()).statusCode).toBe(200);
});

test('a cache that several writers share stays within its limit, and keeps what was read lately', async () => {
  const dir = tempDir();
  const caches = [1, 2, 3].map(() => new DiskCache(dir, 100_000));
  for (const name of ['read', 'unread']) {
    await caches[0].put(name, Buffer.alloc(8000));
    utimesSync(join(dir, name), 1, name === 'read' ? 1 : 2);
  }
  await caches[1].get('read');
  const fill = (count) =>
    Promise.all(
      caches.map(async (cache, writer) => {
        for (let n = 0; n < count; n++) await cache.put(`${writer}-${n}`, Buffer.alloc(8000, n));
      }),
    );
  await fill(2);
  await caches[2].put('one more', Buffer.alloc(8000));
  await caches[2].put('and another', Buffer.alloc(8000));
  expect([await caches[0].get('read'), await caches[0].get('unread')]).toEqual([Buffer.alloc(8000), undefined]);
  await fill(10);
  expect(readdirSync(dir).reduce((sum, name) => sum + statSync(join(dir, name)).size, 0)).toBeLessThan(100_000);
});
