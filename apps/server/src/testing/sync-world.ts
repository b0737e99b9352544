import { jsonRows } from '@consumer-safety/connectors/kit/json-rows';
import { allRows } from '@consumer-safety/connectors/kit/live';
import { toResult } from '@consumer-safety/connectors/kit/record';
import { replayServer } from '@consumer-safety/connectors/testing/replay';
import { onTestFinished } from 'vitest';
import { Aggregator } from '../aggregator/aggregator.ts';
import { sourceStatuses } from '../services/source-statuses.ts';
import { openMemoryStore } from '../store/open-store.ts';
import { recall } from './records.ts';

/** A source whose service at `/ID` is a JSON list of changes to the test record. By default it is read as one whole list. */
export function listSource(id, live = {}) {
  async function* read(bytes) {
    for await (const [position, row] of jsonRows(bytes, { path: [] })) {
      yield toResult(position, () => recall(row.id, { sourceId: id, ...row }));
    }
  }
  const fetch = async (run, query) => allRows(read(await run.http.get(`https://body.example/${id}`, { query })));
  return {
    id,
    publisher: { ko: id, en: id },
    licence: { ko: '-', en: '-' },
    read,
    live: {
      contract: 'described',
      hosts: ['body.example'],
      imageHosts: [],
      everyMinutes: 60,
      ...live,
      async *pages(run) {
        if (live.pages) yield* live.pages(run, (query) => fetch(run, query));
        else yield { rows: await fetch(run), list: { name: 'all' } };
      },
    },
  };
}

/** An aggregator with a store in memory, a clock that the test moves, and one loopback server for all its sources. */
export async function syncWorld(sources, answer, { env = {}, now = '2030-03-04T03:00:00Z' } = {}) {
  const { url, requests } = await replayServer(answer);
  const store = await openMemoryStore('test');
  onTestFinished(() => store.close());
  const clock = { now: Date.parse(now) };
  const roster = { sources, env: { ...env, SOURCE_URL: url }, now: () => clock.now };
  const aggregator = new Aggregator(store, roster);
  return {
    store,
    roster,
    clock,
    requests,
    aggregator,
    sync: (options) => aggregator.sync(sources[0], options),
    runDue: async (by = aggregator) => (await Promise.all(await by.startDue())).map((run) => run.id ?? run),
    status: async (id = sources[0].id) => (await sourceStatuses(store, roster)).find((each) => each.id === id),
    pass(minutes) {
      clock.now += minutes * 60_000;
    },
    async records() {
      const items = [];
      await store.forEach((item) => void items.push(item));
      return items;
    },
  };
}
