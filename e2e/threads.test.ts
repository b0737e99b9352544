import { once } from 'node:events';
import { Agent, get, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { testRequest } from '../apps/intake/src/conformance.ts';
import { BUILT, cleanUp, importRecords, start, tempDir } from '../apps/server/src/testing/processes.ts';
import { recall } from '../apps/server/src/testing/records.ts';

afterAll(cleanUp);

const CONNECTIONS = 24;
const serve = (data, env, ...flags) => start(['serve', '--threads', '3', '--data', data, ...flags], env, BUILT);

/** Asks once on each of many connections, which the threads share among them. */
function askAll(url) {
  const agent = new Agent({ keepAlive: true });
  const ask = async () => {
    const [reply] = await once(get(url, { agent }), 'response');
    return { status: reply.statusCode, body: await json(reply) };
  };
  return Promise.all(Array.from({ length: CONNECTIONS }, ask)).finally(() => agent.destroy());
}

test('every thread shows one sample, and then each import as it lands', async () => {
  const data = tempDir();
  const { url } = await serve(data, {}, '--demo');
  expect(new Set((await askAll(`${url}/health`)).map(({ body }) => body.storeId)).size).toBe(1);
  for (const count of [1, 2]) {
    await importRecords(data, [recall(`r${count}`, { productName: 'Kestrovan pram' })]);
    const replies = await askAll(`${url}/search?q=kestrovan`);
    expect(replies.map(({ body }) => body.items.length)).toEqual(Array(CONNECTIONS).fill(count));
  }
});

test('the rate limit counts across threads', async () => {
  const { url } = await serve(tempDir(), { RATE_LIMIT: '10' });
  expect((await askAll(`${url}/health`)).filter(({ status }) => status === 200)).toHaveLength(10);
});

test('on a signal every thread answers what it has begun, and the process ends cleanly', async () => {
  const { url, child } = await serve(tempDir(), {}, '--demo');
  const headers = { 'content-type': 'application/json', 'content-length': 2, expect: '100-continue' };
  const calls = Array.from({ length: CONNECTIONS }, () =>
    request(`${url}/requests`, { method: 'POST', headers, agent: false }),
  );
  await Promise.all(calls.map((call) => once(call, 'continue')));
  const ended = once(child, 'exit');
  child.kill('SIGTERM');
  await expect.poll(() => fetch(`${url}/health`).catch(() => 'refused')).toBe('refused');
  const replies = await Promise.all(calls.map((call) => once(call.end('{}'), 'response')));
  expect(replies.map(([reply]) => reply.resume().statusCode)).toEqual(Array(CONNECTIONS).fill(400));
  expect(await ended).toEqual([0, null]);
});

test('requests that are relayed in the very moment of a signal are all filed, through every thread', async () => {
  const { url, child } = await serve(tempDir(), {}, '--demo');
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const calls = Array.from({ length: 12 }, () => request(`${url}/requests`, { method: 'POST', headers, agent: false }));
  await Promise.all(calls.map((call) => once(call, 'continue')));
  child.kill('SIGTERM');
  const replies = await Promise.all(calls.map((call) => once(call.end(JSON.stringify(testRequest())), 'response')));
  expect(replies.map(([reply]) => reply.resume().statusCode)).toEqual(Array(12).fill(200));
});

test('a port in use is named, and nothing is left running', async () => {
  const { port } = await serve(tempDir(), {});
  await expect(serve(tempDir(), {}, '--port', port)).rejects.toThrow(/is in use/);
});
