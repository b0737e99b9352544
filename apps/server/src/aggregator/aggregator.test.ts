import { SourceFailure } from '@consumer-safety/connectors/kit/failure';
import { HANG } from '@consumer-safety/connectors/testing/replay';
import { SourceStatusSchema } from '@consumer-safety/core/api/sources';
import { readCode } from '@consumer-safety/core/check/read-code';
import { search } from '@consumer-safety/core/search/search';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { check } from '../services/check.ts';
import { recallSources } from '../services/source-statuses.ts';
import { listSource, syncWorld } from '../testing/sync-world.ts';
import { Aggregator } from './aggregator.ts';
import { dryRun } from './dry-run.ts';
import { whenOpen } from './next-run.ts';

const rows = (count, from = 0) => Array.from({ length: count }, (_, index) => ({ id: `r${from + index}` }));
const withdrawn = async (world) => (await world.records()).filter((item) => item.withdrawn).map(({ id }) => id);

/** A world whose one source gets `world.reply`. */
async function oneSource(live, options) {
  const world = await syncWorld([listSource('a', live)], (request) => world.answer?.(request) ?? world.reply, options);
  world.serve = (json, syncOptions) => {
    world.reply = { json };
    return world.sync(syncOptions);
  };
  return world;
}

/** Pages 1 to 5, of which the first is the newest. */
async function* fivePages(run, fetch) {
  yield { rows: await fetch({ page: 1 }), checkpoint: run.checkpoint ?? 2, caughtUp: true };
  for (let page = run.checkpoint ?? 2; page <= 5; page++) yield { rows: await fetch({ page }), checkpoint: page + 1 };
}
const onePerPage = ({ query }) => ({ json: rows(1, Number(query.page)) });

describe('a run', () => {
  test('adds, then updates what was amended', async () => {
    const world = await oneSource();
    expect(await world.serve(rows(1200))).toMatchObject({ outcome: 'done', added: 1200, requests: 1 });
    expect(await world.serve([{ id: 'r0', hazard: 'Fire' }, ...rows(1199, 1)])).toMatchObject({
      changed: 1,
      unchanged: 1199,
    });
    expect(v.parse(SourceStatusSchema, await world.status())).toMatchObject({
      records: 1200,
      stale: false,
      updatedAt: '2030-03-04T03:00:00.000Z',
      sync: { setup: 'ready', failing: false, loading: false, nextRunAt: '2030-03-04T04:00:00.000Z' },
    });
  });

  test.each([
    ['an error page with HTTP 200', { body: '<html>Busy</html>' }, 'unreadable'],
    ['an error object with HTTP 200', { json: { error: 'busy' } }, 'unreadable'],
    ['a reply cut short', { body: '[{"id":"r0","hazard":"x"},{"id' }, 'unreadable'],
    ['rows of another shape', { json: rows(20).map(({ id }) => ({ id, productName: '' })) }, 'unreadable'],
    ['an emptied list', { json: [] }, 'shrunk'],
    ['a sharply shrunken list', { json: rows(9).map((row) => ({ ...row, hazard: 'x' })) }, 'shrunk'],
    ['HTTP 500', { status: 500 }, 'publisher'],
    ['HTTP 403', { status: 403 }, 'refused'],
    ['a reply over the limit', { json: rows(2000) }, 'too-large'],
  ])('%s is a failure that leaves the last good data', async (_, reply, kind) => {
    const world = await oneSource({ limits: { replyBytes: 10_000 } });
    await world.serve(rows(20));
    const before = await world.records();
    world.pass(60);
    world.reply = reply;
    expect(await world.sync()).toMatchObject({ outcome: 'failed', failure: { kind } });
    expect(await world.records()).toEqual(before);
    expect(await world.status()).toMatchObject({
      updatedAt: '2030-03-04T03:00:00.000Z',
      sync: { failing: true, lastFailure: { kind, at: '2030-03-04T04:00:00.000Z' } },
    });
  });

  test('a field that is gone from every row is not erased, and new records still come in', async () => {
    const world = await oneSource();
    await world.serve(rows(3).map((row) => ({ ...row, barcodes: ['08809999000013'] })));
    expect(await world.serve(rows(4))).toMatchObject({ added: 1, changed: 0, failure: { kind: 'shrunk' } });
    expect(await world.serve(rows(4), { acceptShrink: true })).toMatchObject({ outcome: 'done', changed: 3 });
  });

  test('different rows that share one id fail the run, and its dry run too', async () => {
    const world = await oneSource();
    const failure = { kind: 'unreadable', message: expect.stringContaining('the same id') };
    expect(await world.serve(rows(5).map(({ id }) => ({ id: 'one', title: id })))).toMatchObject({ failure });
    expect(await dryRun(world.roster.sources[0], world.roster)).toMatchObject({ failure });
  });

  test('one bad row costs only itself, and shows in the status until it is mended', async () => {
    const world = await oneSource();
    expect(await world.serve([...rows(3), { id: 'bad', category: 'soup' }])).toMatchObject({
      outcome: 'done',
      added: 3,
      refusals: [{ position: 'record 4' }],
    });
    expect((await world.status()).sync.refused).toEqual({
      rows: 1,
      example: expect.stringMatching(/^record 4: category/),
    });
    await world.serve(rows(4));
    expect((await world.status()).sync.refused).toBeUndefined();
  });

  test('goes on from its checkpoint, and is fresh as soon as the newest page is in', async () => {
    const world = await oneSource({ pages: fivePages });
    world.answer = (request) => (request.query.page === '4' ? { status: 502 } : onePerPage(request));
    await world.sync();
    expect(await world.status()).toMatchObject({ records: 3, stale: false, sync: { loading: true, failing: true } });
    world.answer = onePerPage;
    await world.sync();
    expect(world.requests.map(({ query }) => query.page).join('')).toBe('1234145');
    expect(await world.status()).toMatchObject({ records: 5, sync: { loading: false, failing: false } });
  });

  test('a page that was not trusted is read again, though later pages were stored', async () => {
    const world = await oneSource({ pages: fivePages });
    const bad = rows(3).map(({ id }) => ({ id, productName: '' }));
    world.answer = (request) => (request.query.page === '3' ? { json: bad } : onePerPage(request));
    expect(await world.sync()).toMatchObject({ outcome: 'failed', added: 4 });
    world.answer = onePerPage;
    expect(await world.sync()).toMatchObject({ outcome: 'done', added: 1 });
  });

  test('a failed part lets the rest in, and the source does not count as fresh', async () => {
    const world = await oneSource({
      async *pages(_, fetch) {
        yield { rows: [], failure: new SourceFailure('refused', 'one key is wrong') };
        yield { rows: await fetch(), caughtUp: true };
      },
    });
    expect(await world.serve(rows(2))).toMatchObject({ outcome: 'failed', added: 2 });
    expect(await world.status()).toMatchObject({ updatedAt: null, stale: true });
  });

  test('a dry run reads only the newest pages', async () => {
    const world = await oneSource({ pages: fivePages });
    world.answer = onePerPage;
    expect(await dryRun(world.roster.sources[0], world.roster)).toMatchObject({ records: 1, sample: [{ id: 'r1' }] });
    expect([world.requests.length, await world.records()]).toEqual([1, []]);
  });

  test('an undated record is dated only if it appears after the first load, and keeps that day', async () => {
    const world = await oneSource();
    const undated = (count) => rows(count).map((row) => ({ ...row, publishedAt: null }));
    await world.serve(undated(1));
    world.pass(24 * 60);
    await world.serve(undated(2));
    world.pass(24 * 60);
    expect(await world.serve(undated(2))).toMatchObject({ unchanged: 2 });
    expect((await world.records()).map(({ firstSeenAt }) => firstSeenAt)).toEqual([undefined, '2030-03-05']);
    await world.serve([...undated(2), { id: 'dated', publishedAt: '2030-03-01' }]);
    const { hits } = await search(await world.store.index(), { sort: 'newest', limit: 5 });
    expect(hits.map(({ row }) => JSON.parse(row))).toMatchObject([
      { id: 'r1', firstSeenAt: '2030-03-05' },
      { id: 'dated' },
      { id: 'r0' },
    ]);
  });
});

describe('a record that leaves its list', () => {
  test('stays as it is, unless the contract says that it is withdrawn', async () => {
    for (const absenceMeansWithdrawn of [false, true]) {
      const world = await oneSource({ absenceMeansWithdrawn });
      await world.serve(rows(20));
      await world.serve(rows(19));
      expect(await withdrawn(world)).toEqual(absenceMeansWithdrawn ? ['r19'] : []);
      await world.serve(rows(20));
      expect(await withdrawn(world)).toEqual([]);
    }
  });

  test('is not withdrawn while a refused row could be it', async () => {
    const world = await oneSource({ absenceMeansWithdrawn: true });
    await world.serve(rows(5));
    await world.serve([...rows(4), { id: 'r4', category: 'soup' }]);
    expect(await withdrawn(world)).toEqual([]);
    await world.serve(rows(4));
    expect(await withdrawn(world)).toEqual(['r4']);
  });

  test('is not withdrawn if it moved to another list', async () => {
    const world = await oneSource({
      absenceMeansWithdrawn: true,
      async *pages(_, fetch) {
        for (const name of ['new', 'old']) yield { rows: await fetch({ name }), list: { name } };
      },
    });
    for (const inOld of [3, 2]) {
      world.answer = ({ query }) => ({ json: query.name === 'old' ? rows(inOld) : rows(5 - inOld, inOld) });
      expect(await world.sync()).toMatchObject({ outcome: 'done' });
    }
    expect(await withdrawn(world)).toEqual([]);
  });

  test('many are withdrawn at once only on the word of an operator', async () => {
    const world = await oneSource({ absenceMeansWithdrawn: true });
    await world.serve(rows(100));
    await world.serve(rows(80));
    world.pass(48 * 60);
    expect((await world.serve(rows(80))).failure.message).toMatch(/from 100 records to 80.*--accept-shrink/);
    expect(await withdrawn(world)).toEqual([]);
    await world.serve(rows(80), { acceptShrink: true });
    expect(await withdrawn(world)).toHaveLength(20);
  });

  test('a list that withdraws nothing is believed once it has been short for a day, but never an empty one', async () => {
    for (const [size, outcome] of [
      [3, 'done'],
      [0, 'failed'],
    ]) {
      const world = await oneSource();
      await world.serve(rows(100));
      expect((await world.serve(rows(size))).outcome).toBe('failed');
      world.pass(24 * 60);
      expect([(await world.serve(rows(size))).outcome, (await world.records()).length]).toEqual([outcome, 100]);
    }
  });
});

describe('the schedule', () => {
  const minutesToNextRun = async (world) =>
    (Date.parse((await world.status()).sync.nextRunAt) - world.clock.now) / 60_000;

  test('runs what is set up and due', async () => {
    const sources = [
      listSource('hourly'),
      listSource('daily', { everyMinutes: 1440 }),
      listSource('keyed', { keys: { required: ['A_KEY'] } }),
      listSource('left-out'),
    ];
    const world = await syncWorld(sources, () => ({ json: [] }), { env: { SOURCES: 'hourly, daily,keyed' } });
    expect(await world.runDue()).toEqual(['hourly', 'daily']);
    world.pass(59);
    expect(await world.runDue()).toEqual([]);
    world.pass(1);
    expect(await world.runDue()).toEqual(['hourly']);
    expect((await world.status('keyed')).sync).toMatchObject({ setup: 'needs-keys', missingKeys: ['A_KEY'] });
    expect((await world.status('left-out')).sync).toMatchObject({ setup: 'off', nextRunAt: null });
  });

  test('a restart keeps the schedule, except for a source whose key has changed', async () => {
    const sources = [listSource('plain'), listSource('keyed', { keys: { required: ['A_KEY'] } })];
    const world = await syncWorld(sources, () => ({ json: [] }), { env: { A_KEY: 'first' } });
    await world.runDue();
    const restart = (A_KEY) => new Aggregator(world.store, { ...world.roster, env: { ...world.roster.env, A_KEY } });
    expect(await world.runDue(restart('first'))).toEqual([]);
    expect(await world.runDue(restart('second'))).toEqual(['keyed']);
  });

  test('backs off, goes stale, and recovers', async () => {
    const world = await oneSource();
    await world.serve(rows(1));
    world.reply = { status: 500 };
    const waits = [];
    for (let failures = 0; failures < 8; failures++) {
      await world.sync();
      waits.push(await minutesToNextRun(world));
    }
    expect(waits).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
    world.pass(48 * 60);
    expect(await recallSources(world.store, world.roster)).toMatchObject([{ stale: true }]);
    await world.serve(rows(1));
    expect(await world.status()).toMatchObject({
      stale: false,
      sync: { failing: false, lastFailure: { kind: 'publisher' } },
    });
  });

  test('a product check names a source of recalls that is set up but has never loaded', async () => {
    const sources = [
      listSource('loaded'),
      listSource('empty'),
      listSource('down'),
      listSource('keyed', { keys: { required: ['A_KEY'] } }),
      listSource('keyless', { keys: { required: ['B_KEY'] } }),
      { ...listSource('notes'), hasNoRecalls: true },
    ];
    const replies = { '/loaded': { json: rows(1) }, '/empty': { json: [] } };
    const world = await syncWorld(sources, ({ url }) => replies[url.pathname] ?? { status: 500 }, {
      env: { A_KEY: 'k' },
    });
    const answer = async () => {
      const services = { registries: [], facts: [], roster: world.roster, now: world.roster.now };
      const { outcome, sources } = (await check(world.store, readCode('8801234567893'), services)).recalls;
      return [
        outcome,
        ...sources.map(({ id, neverLoaded, stale }) => (neverLoaded ? `${id}?` : stale ? `${id}!` : id)),
      ];
    };
    expect(await answer()).toEqual(['unavailable', 'loaded?', 'empty?', 'down?', 'keyed?']);
    await world.runDue();
    expect(await answer()).toEqual(['none', 'loaded', 'empty', 'down?', 'keyed?']);
    world.pass(48 * 60);
    expect(await answer()).toEqual(['none', 'loaded!', 'empty!', 'down?', 'keyed?']);
  });

  test("keeps to a publisher's Retry-After", async () => {
    const world = await oneSource();
    world.reply = { status: 429, headers: { 'retry-after': '7200' } };
    expect((await world.sync()).failure.kind).toBe('quota');
    expect(await minutesToNextRun(world)).toBe(120);
  });

  test('starts nothing in closed hours', async () => {
    const world = await oneSource({ closedHours: { from: 9, to: 19 } });
    world.reply = { json: [] };
    expect(await world.runDue()).toEqual([]);
    world.pass(7 * 60);
    expect(await world.runDue()).toEqual(['a']);
  });

  test('the next open moment is open, and no later than it must be', () => {
    const hour = fc.integer({ min: 0, max: 23 });
    const isOpen = (from, to, at) =>
      (((new Date(at).getUTCHours() + 9) % 24) - from + 24) % 24 >= (to - from + 24) % 24;
    fc.assert(
      fc.property(hour, hour, fc.integer({ min: 1.8e12, max: 1.9e12 }), (from, to, at) => {
        const open = whenOpen({ closedHours: { from, to } }, at);
        return isOpen(from, to, open) && (isOpen(from, to, at) ? open === at : !isOpen(from, to, open - 1));
      }),
      { seed: 7 },
    );
  });

  test("old records leave a part of the day's quota for new ones, and the count outlives a run", async () => {
    const world = await oneSource({ pages: fivePages, quota: { perDay: 5 } });
    world.answer = onePerPage;
    expect(await world.sync()).toMatchObject({ outcome: 'paused', requests: 4 });
    expect(await world.sync()).toMatchObject({ outcome: 'paused', requests: 1 });
    expect(await world.sync()).toMatchObject({ failure: { kind: 'quota' }, requests: 0 });
    expect((await world.status()).sync.nextRunAt).toBe('2030-03-04T15:00:00.000Z');
    world.pass(12 * 60);
    expect(await world.sync()).toMatchObject({ outcome: 'done', added: 1 });
  });
});

describe('sources side by side', () => {
  test('one that hangs holds up no other, and is not started twice', async () => {
    const { promise: reply, resolve } = withResolvers();
    const answer = ({ url }) => (url.pathname === '/slow' ? reply : { json: rows(1) });
    const world = await syncWorld([listSource('slow'), listSource('quick')], answer);
    const [slow, quick] = await world.aggregator.startDue();
    expect(await quick).toMatchObject({ outcome: 'done' });
    expect(await world.runDue()).toEqual([]);
    expect(await world.runDue(new Aggregator(world.store, world.roster))).toEqual(['busy']);
    resolve({ json: [] });
    expect(await slow).toMatchObject({ outcome: 'done' });
  });

  test.each([{ requestSeconds: 0.05 }, { runMinutes: 0.001 }])('a hang ends at the limit %o', async (limits) => {
    const world = await syncWorld([listSource('a', { limits })], () => HANG);
    expect(await world.sync()).toMatchObject({ failure: { kind: 'timeout' } });
  });

  test('time that ends among the old records is no failure', async () => {
    const world = await oneSource({
      limits: { runMinutes: 0.005 },
      async *pages(_, fetch) {
        yield { rows: [], caughtUp: true };
        yield { rows: await fetch() };
      },
    });
    world.reply = HANG;
    expect(await world.sync()).toMatchObject({ outcome: 'paused', failure: undefined });
    expect((await world.status()).sync.nextRunAt).toBe('2030-03-04T03:01:00.000Z');
  });

  test('those that share a key take turns', async () => {
    const events = [];
    const sharing = (id) =>
      listSource(id, {
        quota: { sharedKey: 'portal' },
        async *pages(_, fetch) {
          events.push(`${id} starts`);
          yield { rows: await fetch() };
          events.push(`${id} ends`);
        },
      });
    const world = await syncWorld([sharing('a'), sharing('b')], () => ({ json: [] }));
    await world.runDue();
    expect(events).toEqual(['a starts', 'a ends', 'b starts', 'b ends']);
  });

  test('the lease of a server that died elsewhere runs out', async () => {
    const world = await oneSource();
    await world.store.claim('sync:a', 'elsewhere', world.clock.now, world.clock.now + 120_000);
    expect(await world.serve([])).toBe('busy');
    world.pass(2);
    expect(await world.serve([])).toMatchObject({ outcome: 'done' });
  });
});

test('a key that the publisher echoes reaches no report, status or record', async () => {
  const key = 'Zq8+Lm3/Xw91kkPdRt==';
  const world = await oneSource(
    {
      keys: { required: ['A_KEY'] },
      async *pages(run, fetch) {
        yield { rows: await fetch({ key: run.key('A_KEY') }) };
        throw new Error(`no such key: ${run.key('A_KEY')}`);
      },
    },
    { env: { A_KEY: key } },
  );
  world.answer = ({ url }) => ({
    json: [
      { id: 'r0', imageUrl: url.href },
      { id: 'r1', category: key },
    ],
  });
  const report = await world.sync();
  expect(report).toMatchObject({ added: 1, refused: 1, failure: { kind: 'internal', message: 'no such key: [key]' } });
  expect(JSON.stringify([report, await world.status(), await world.records()])).not.toMatch(/Xw91|Zq8/);
});

function withResolvers() {
  const parts = {};
  parts.promise = new Promise((resolve) => {
    parts.resolve = resolve;
  });
  return parts;
}
