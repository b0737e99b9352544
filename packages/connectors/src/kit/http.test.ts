import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DROP, HANG, replayServer } from '../testing/replay.ts';
import { createHttp, isAmongHosts } from './http.ts';
import { redact } from './redact.ts';
import { mirrorOf } from './settings.ts';

const KEY = 'Zq8+Lm3/Xw91kkPdRt==';

async function client(answer, settings) {
  const { url, requests } = await replayServer(answer);
  const limits = { requestSeconds: 60, replyBytes: 1000 };
  const http = createHttp({
    hosts: ['body.example'],
    mirror: new URL(`${url}/copy/`),
    secrets: [KEY],
    ...limits,
    ...settings,
  });
  return { requests, get: (options) => http.get('https://body.example/list', { query: { key: KEY }, ...options }) };
}

test('asks the mirror under the same path, with each value encoded once, in its own name', async () => {
  const { get, requests } = await client(() => ({ body: '\uFEFF{"a":1}' }));
  expect((await get()).json()).toEqual({ a: 1 });
  expect(requests).toMatchObject([
    {
      url: { pathname: '/copy/list' },
      query: { key: KEY },
      headers: { 'user-agent': expect.stringMatching(/^Consumer/) },
    },
  ]);
});

test.each([
  ['a hang', HANG, 'timeout'],
  ['a reply that never ends', { headers: { 'content-length': '500' }, body: 'a' }, 'timeout'],
  ['a long reply', { body: 'a'.repeat(1001) }, 'too-large'],
  [
    'a reply that swells',
    { headers: { 'content-encoding': 'gzip' }, body: gzipSync('a'.repeat(100_000)) },
    'too-large',
  ],
  ['a broken reply', { headers: { 'content-encoding': 'gzip' }, body: 'not gzip' }, 'unreachable'],
  ['a connection that is closed every time', DROP, 'unreachable'],
  ['a redirect to another host', { status: 302, headers: { location: `https://other.example/?${KEY}` } }, 'refused'],
  ['a redirect to a file', { status: 302, headers: { location: 'file://body.example/a' } }, 'refused'],
  ['a circle of redirects', { status: 302, headers: { location: '/list' } }, 'publisher'],
  ['HTTP 401', { status: 401, body: KEY }, 'refused'],
  ['HTTP 429', { status: 429 }, 'quota'],
])('%s fails without the key or the address', async (_, reply, kind) => {
  const { get } = await client(() => reply, kind === 'timeout' ? { requestSeconds: 0.1 } : {});
  const error = await get().catch((thrown) => thrown);
  expect([error.kind, error.cause]).toEqual([kind, undefined]);
  expect(error.message).not.toMatch(/Xw91|list/);
});

test('a key that cannot be a header is not quoted', async () => {
  const { get } = await client(() => ({ body: '' }));
  await expect(get({ headers: { AuthKey: `${KEY}\n한` } })).rejects.toThrow(/^body.example could not be reached[^=]*$/);
});

test('follows a redirect on its own hosts, waits out a short Retry-After, and counts every request', async () => {
  const replies = [
    { status: 301, headers: { location: '/moved' } },
    { status: 503, headers: { 'retry-after': '0' } },
    { body: 'ok' },
  ];
  let counted = 0;
  const { get, requests } = await client(() => replies.shift(), { beforeRequest: async () => void counted++ });
  expect([(await get()).text(), counted, requests[2].url.pathname]).toEqual(['ok', 3, '/copy/moved']);
});

test('asks once more when the connection was closed', async () => {
  const replies = [DROP, { body: 'ok' }];
  expect((await (await client(() => replies.shift())).get()).text()).toBe('ok');
});

test('passes on a long Retry-After, given in seconds or as a date', async () => {
  for (const value of ['3600', new Date(Date.now() + 3_600_000).toUTCString()]) {
    const { get } = await client(() => ({ status: 503, headers: { 'retry-after': value } }), { patienceSeconds: 60 });
    expect((await get().catch((thrown) => thrown)).waitMs).toBeGreaterThan(3_000_000);
  }
});

test('a wildcard takes in subdomains and no look-alike', () => {
  const hosts = ['body.example', 'a.body.example', 'nobody.example', 'body.example.org', 'body.example:8080'];
  expect(hosts.filter((host) => isAmongHosts(new URL(`https://${host}`), ['*.body.example']))).toEqual(
    hosts.slice(0, 2),
  );
});

test("a source's own mirror wins, and one that is no address is named", () => {
  const env = {
    SOURCE_URL: 'http://127.0.0.1:1',
    SOURCE_URL_US_FDA: 'http://127.0.0.1:2',
    SOURCE_URL_BAD: '127.0.0.1:3',
  };
  expect([mirrorOf(env, 'us-fda').port, mirrorOf(env, 'other').port, mirrorOf({}, 'us-fda')]).toEqual([
    '2',
    '1',
    undefined,
  ]);
  expect(() => mirrorOf(env, 'bad')).toThrow(/SOURCE_URL_BAD/);
});

test('no spelling of a key, and no telling part of one, survives redaction', () => {
  const key = fc.base64String({ minLength: 16, maxLength: 88 });
  const spelling = fc.constantFrom(
    String,
    encodeURIComponent,
    (text) => text.slice(3, 13),
    (text) => text.toUpperCase(),
  );
  fc.assert(
    fc.property(key, spelling, fc.boolean(), (plain, spell, givenEncoded) => {
      const secret = givenEncoded ? encodeURIComponent(plain) : plain;
      expect(redact(`키 "${spell(plain)}" 오류`, [secret])).toBe('키 "[key]" 오류');
    }),
    { seed: 7 },
  );
});
