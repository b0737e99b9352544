import { once } from 'node:events';
import { Agent, get } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpService } from './http-service.ts';
import { allocateRates, countRequest } from './rate-limit.ts';
import { allocateShared } from './shared.ts';

async function service(env = {}, options = {}) {
  const app = await createHttpService(env, options);
  app.get('/things/:id', async () => ({}));
  onTestFinished(() => app.close());
  return app;
}

const codesOf = (calls) => Promise.all(calls).then((replies) => replies.map(({ statusCode }) => statusCode));

test('threads share one count for each client, unknown paths included', async () => {
  const shared = allocateShared();
  const apps = [await service({ RATE_LIMIT: '3' }, { shared }), await service({ RATE_LIMIT: '3' }, { shared })];
  const codes = [];
  for (const [turn, url] of ['/things/1', '/nothing', '/things/2', '/things/3', '/nothing'].entries())
    codes.push((await apps[turn % 2].inject(url)).statusCode);
  expect(codes).toEqual([200, 404, 200, 429, 429]);
  expect((await apps[0].inject({ url: '/things/1', remoteAddress: '192.0.2.9' })).statusCode).toBe(200);
});

test('a forwarded address counts only behind a trusted proxy', async () => {
  const from = (app) =>
    codesOf([1, 2].map((host) => app.inject({ url: '/things/1', headers: { 'x-forwarded-for': `192.0.2.${host}` } })));
  expect(await from(await service({ RATE_LIMIT: '1' }))).toEqual([200, 429]);
  expect(await from(await service({ RATE_LIMIT: '1', TRUST_PROXY: '127.0.0.1' }))).toEqual([200, 200]);
  await expect(service({ TRUST_PROXY: '1' })).rejects.toThrow('TRUST_PROXY must list');
});

test('a count starts again after a minute, and heavy clients do not spend the counts of others', () => {
  const table = new Uint32Array(allocateRates());
  const start = 1_800_000_000_000;
  for (let turn = 0; turn < 5000; turn++) countRequest(table, `192.0.2.${turn % 10}`, start);
  expect(countRequest(table, '192.0.2.1', start + 59_000)).toEqual({ current: 501, ttl: 1000 });
  const others = Array.from({ length: 60_000 }, (_, n) => countRequest(table, `10.0.${n >> 8}.${n & 255}`, start));
  expect(others.filter(({ current }) => current > 100)).toEqual([]);
  expect(countRequest(table, '192.0.2.1', start + 60_000)).toEqual({ current: 1, ttl: 60_000 });
});

test('metrics add up across threads, and hold nothing of what was asked', async () => {
  const metrics = async () => [
    { name: 'own', type: 'gauge', help: 'Its own.', samples: [{ labels: { id: 'a"\\\nb' }, value: 7 }] },
  ];
  const shared = allocateShared();
  const apps = [await service({}, { shared, metrics }), await service({}, { shared, metrics })];
  await Promise.all(apps.flatMap((app) => [app.inject('/things/secret?q=secret'), app.inject('/secret')]));
  const { body } = await apps[0].inject('/metrics');
  expect(body.split('\n')).toEqual(
    expect.arrayContaining([
      'http_requests_total{route="/things/:id",status="2xx"} 2',
      'http_requests_total{route="unmatched",status="4xx"} 2',
      'http_request_duration_seconds_bucket{route="/things/:id",le="+Inf"} 2',
      'http_request_duration_seconds_count{route="/things/:id"} 2',
      'own{id="a\\"\\\\\\nb"} 7',
    ]),
  );
  expect(body).not.toContain('secret');
});

test('metrics are for this machine, or for the holder of the token', async () => {
  const [open, guarded] = [await service(), await service({ METRICS_TOKEN: 'tulip' })];
  const [url, remoteAddress] = ['/metrics', '192.0.2.9'];
  expect(
    await codesOf([
      open.inject({ url, remoteAddress }),
      open.inject({ url, headers: { 'x-forwarded-for': remoteAddress } }),
      guarded.inject({ url }),
      guarded.inject({ url, remoteAddress, headers: { authorization: 'Bearer daisy' } }),
      guarded.inject({ url, remoteAddress, headers: { authorization: 'Bearer tulip' } }),
    ]),
  ).toEqual([401, 401, 401, 401, 200]);
});

test.each(['/things/1', '/nothing', '/things/%E0'])(
  'the reply to %s may not be cached, framed or sniffed',
  async (url) => {
    expect((await (await service()).inject(url)).headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
      'x-content-type-options': 'nosniff',
    });
  },
);

test('what is not HTTP is refused in the one form', async () => {
  const app = await service();
  await app.listen({ host: '127.0.0.1', port: 0 });
  const reply = await text(connect(app.server.address().port, '127.0.0.1').end('GET /a b c\r\n\r\n'));
  expect(JSON.parse(reply.split('\r\n\r\n')[1]).error.code).toBe('bad_request');
});

test('closing finishes the request in flight, and does not wait on its kept-alive connection', async () => {
  const app = await service();
  let closed = Promise.resolve();
  app.get('/slow', async () => {
    closed = app.close();
    await expect.poll(() => app.server.listening).toBe(false);
    return 'finished';
  });
  app.server.closeAllConnections = () => expect.unreachable('It waited for the deadline.');
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  const [reply] = await once(get(`${address}/slow`, { agent: new Agent({ keepAlive: true }) }), 'response');
  expect(await text(reply)).toBe('finished');
  await closed;
});
