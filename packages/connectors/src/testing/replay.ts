import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { createHttp } from '../kit/http.ts';
import { limitsOf } from '../kit/live.ts';
import { keyIn, secretsOf } from '../kit/settings.ts';

/** An answer that never comes. */
export const HANG = new Promise(() => {});

/** The connection is closed with no answer. */
export const DROP = { drop: true };

/**
 * A publisher on loopback, for the length of a test. `answer({ url, query, headers })` returns `{ status, headers, body }`
 * or `{ json }`, or a promise of one; nothing means 404. `requests` lists what was asked.
 */
export async function replayServer(answer) {
  const requests = [];
  const server = createServer(async (incoming, outgoing) => {
    const url = new URL(incoming.url, `http://${incoming.headers.host}`);
    const request = { url, query: Object.fromEntries(url.searchParams), headers: incoming.headers };
    requests.push(request);
    const { status = 200, headers = {}, json, body, drop } = (await answer(request)) ?? { status: 404 };
    if (drop) return incoming.socket.destroy();
    outgoing.writeHead(status, json === undefined ? headers : { 'content-type': 'application/json', ...headers });
    outgoing.end(json === undefined ? body : JSON.stringify(json));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

/**
 * One run of a source against `answer`, with no store and no pacing. It resolves also when the run fails, with `error`.
 * To run again, pass its `checkpoint` and `items` back. `stopAfter` ends it after so many pages, as a crash would.
 */
export async function replay(source, answer, options = {}) {
  const { env = {}, now = Date.parse('2026-10-15T12:00:00Z'), stopAfter, limits } = options;
  const { url, requests } = await replayServer(answer);
  const { live } = source;
  const records = new Map(options.items?.map((item) => [item.id, item]));
  const result = { pages: [], requests, checkpoint: options.checkpoint, error: undefined };
  const http = createHttp({
    ...limitsOf(live),
    ...limits,
    hosts: live.hosts,
    mirror: new URL(url),
    secrets: secretsOf(env, live.keys),
  });
  try {
    for await (const page of live.pages({
      http,
      env,
      checkpoint: structuredClone(options.checkpoint),
      now: () => now,
      key: (name) => keyIn(env, name),
      stored: async (id) => records.get(id),
    })) {
      result.pages.push(page);
      for (const { item } of page.rows) if (item) records.set(item.id, item);
      if (page.checkpoint !== undefined) result.checkpoint = JSON.parse(JSON.stringify(page.checkpoint));
      result.error ??= page.failure;
      if (result.pages.length === stopAfter) break;
    }
  } catch (error) {
    result.error = error;
  }
  const rows = result.pages.flatMap((page) => page.rows);
  return { ...result, rows, items: [...records.values()], refused: rows.filter((row) => row.refused) };
}
