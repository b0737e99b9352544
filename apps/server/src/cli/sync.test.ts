import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { realServices } from '@consumer-safety/connectors/testing/overseas/real-services';
import { INVENTED_SERVICES } from '@consumer-safety/connectors/testing/overseas/services';
import { NO_REAL_DATA } from '@consumer-safety/connectors/testing/real-data';
import { HANG, replayServer } from '@consumer-safety/connectors/testing/replay';
import { addDays, dayInSeoul } from '@consumer-safety/core/values/day';
import { describeEachEngine } from '@consumer-safety/service/testing/engines';
import { afterAll, expect, test, vi } from 'vitest';
import { openStore } from '../store/open-store.ts';
import { cleanUp, cli, kill, launch, start, tempDir } from '../testing/processes.ts';

afterAll(cleanUp);

const PATIENCE = { timeout: 120_000, interval: 100 };
const daysAgo = (count, step) =>
  Array.from({ length: count }, (_, index) => addDays(dayInSeoul(Date.now()), -index * step));
const invented = (days, ids = Object.keys(INVENTED_SERVICES)) =>
  Object.fromEntries(ids.map((id) => [id, INVENTED_SERVICES[id](days)]));

/** Serves each source on loopback, and returns the settings that run those sources and no other. */
async function serve(services, intercept = () => undefined) {
  const env = { SOURCES: Object.keys(services).join(), HISTORY_YEARS: '12' };
  for (const [id, { answer }] of Object.entries(services)) {
    const { url, requests } = await replayServer((request) => intercept(id, requests.length) ?? answer(request));
    env[`SOURCE_URL_${id.toUpperCase().replaceAll('-', '_')}`] = url;
  }
  return env;
}

async function run(env, ...args) {
  const child = launch(args, env);
  const [stdout, stderr, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { stdout, stderr, code };
}

async function recordsIn(data) {
  const store = await openStore(data);
  const records = {};
  await store.forEach((item) => {
    records[item.id] = item;
  });
  await store.close();
  return records;
}

async function imported(services) {
  const [folder, data] = [tempDir(), tempDir()];
  for (const [id, { files }] of Object.entries(services)) {
    mkdirSync(join(folder, id));
    for (const [index, file] of files.entries()) writeFileSync(join(folder, id, String(1000 + index)), file);
  }
  expect(await cli('import', folder, '--data', data)).toMatchObject({ code: 0, stderr: '' });
  return recordsIn(data);
}

/** Syncs until each paged source hangs at its `hangAt`-th request, kills the process there, and syncs again. */
async function syncedAfterKill(services, hangAt) {
  const hanging = new Set();
  let killed = false;
  const env = await serve(services, (id, count) =>
    !killed && count === hangAt[id] && hanging.add(id) ? HANG : undefined,
  );
  const data = tempDir();
  const first = launch(['sync', '--data', data], env);
  await vi.waitFor(() => expect(hanging.size).toBe(Object.keys(hangAt).length), PATIENCE);
  await kill(first);
  killed = true;
  const partial = Object.keys(await recordsIn(data)).length;
  const second = await run(env, 'sync', '--data', data, '--json');
  expect(second).toMatchObject({ code: 0, stderr: '' });
  return { partial, runs: JSON.parse(second.stdout).sources, records: await recordsIn(data) };
}

test('a sync that is killed midway and run again gives the records that import gives', async () => {
  const services = invented(daysAgo(120, 5));
  const hangAt = {
    'eu-safety-gate': 60,
    'us-fda': 11,
    'us-cpsc': 5,
    'us-nhtsa': 3,
    'uk-fsa': 2,
    'uk-opss': 70,
    'fr-rappelconso': 9,
  };
  const [expected, { partial, runs, records }] = await Promise.all([
    imported(services),
    syncedAfterKill(services, hangAt),
  ]);
  expect(Object.keys(expected)).toHaveLength(9 * 120);
  expect(records).toEqual(expected);
  expect(partial).toBeGreaterThan(200);
  expect(runs.reduce((sum, { added }) => sum + added, partial)).toBe(9 * 120);
  // It went on from its checkpoint, and did not ask for every report again.
  expect(runs.find(({ id }) => id === 'eu-safety-gate').requests).toBeLessThan(100);
});

// WHOLE_REPLAY=1 takes all 64,000 real records, which lasts minutes.
test.skipIf(NO_REAL_DATA)("so does one of the publishers' real files", { timeout: 900_000 }, async () => {
  const services = realServices(process.env.WHOLE_REPLAY);
  const hangAt = { 'eu-safety-gate': 5, 'us-fda': 20, 'us-cpsc': 6 };
  const [expected, { records }] = await Promise.all([imported(services), syncedAfterKill(services, hangAt)]);
  expect(Object.keys(records).sort()).toEqual(Object.keys(expected).sort());
  expect(Object.keys(expected).filter((id) => JSON.stringify(records[id]) !== JSON.stringify(expected[id]))).toEqual(
    [],
  );
});

test('a failing source fails the command, spares the others, and shows in sources without its key', async () => {
  const key = 'k3yThatMustNeverShow';
  const failure = { json: { error: { code: 'SERVER_ERROR', message: `bad request with ${key}` } } };
  const services = invented(daysAgo(3, 1), ['us-fda', 'ca-recalls']);
  const env = { ...(await serve(services, (id) => (id === 'us-fda' ? failure : undefined))), OPENFDA_KEY: key };
  const data = tempDir();
  const [synced, trial, refused] = await Promise.all([
    run(env, 'sync', '--data', data),
    run(env, 'sync', 'ca-recalls', '--dry-run', '--data', data),
    run(env, 'sync', 'us-cpsc', '--data', data),
  ]);
  expect(synced.code).toBe(1);
  expect(synced.stdout + synced.stderr).toMatch(/ca-recalls +done +3.*us-fda failed \(publisher\).*\[key\]/s);
  expect(trial).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/3 records.*Nothing was stored.*Pipwick kettle/s),
  });
  expect(refused).toMatchObject({ code: 1, stderr: expect.stringContaining('us-cpsc is switched off') });
  const { stdout } = await run(env, 'sources', '--data', data);
  expect(stdout).toMatch(/us-fda +failing.*ca-recalls +fresh +3.*us-fda last failed at/s);
  expect(stdout + synced.stdout + synced.stderr).not.toContain(key);
});

test('serve --live fills an empty store, restarts a dead aggregator, and takes it along when killed', async () => {
  let hangs = true;
  const services = invented(daysAgo(3, 1), ['au-accc', 'ca-recalls']);
  const env = await serve(services, (id) => (hangs && id === 'au-accc' ? HANG : undefined));
  const server = await start(['serve', '--live', '--threads', '1', '--data', tempDir()], env);
  const get = async (path) => (await fetch(server.url + path)).json();
  const recalls = async () => (await get('/search?type=recall')).items;
  const aggregators = () => [...server.log().matchAll(/aggregator \(process (\d+)\)/g)].map(([, pid]) => Number(pid));

  expect(await get('/health')).toMatchObject({ mode: 'live', sample: false });
  await vi.waitFor(async () => expect(await recalls()).toHaveLength(3), PATIENCE);
  hangs = false;
  process.kill(aggregators()[0], 'SIGKILL');
  await vi.waitFor(async () => expect(await recalls()).toHaveLength(6), PATIENCE);
  expect((await get('/sources')).sources.find(({ id }) => id === 'ca-recalls')).toMatchObject({
    records: 3,
    stale: false,
    sync: { setup: 'ready', contract: 'real-replies' },
  });

  // The aggregator shares the server's output, which therefore ends only when both have.
  const bothEnded = once(server.child, 'close');
  await server.stop();
  await bothEnded;
  expect(aggregators()).toHaveLength(2);
});

describeEachEngine('two processes on one store', (freshEnv) => {
  test('never sync a source at once, and a killed one leaves it free', async () => {
    let asked = 0;
    const services = invented(daysAgo(3, 100), ['us-cpsc']);
    const env = { ...(await freshEnv()), ...(await serve(services, () => (++asked === 3 ? HANG : undefined))) };
    const args = ['sync', '--json', '--data', tempDir()];
    const first = launch(args, env);
    await vi.waitFor(() => expect(asked).toBe(3), PATIENCE);
    const second = await run(env, ...args);
    expect([second.code, JSON.parse(second.stdout), asked]).toEqual([1, { sources: [], busy: ['us-cpsc'] }, 3]);
    await kill(first);
    expect(JSON.parse((await run(env, ...args)).stdout).sources).toMatchObject([{ outcome: 'done', added: 2 }]);
  });
});
