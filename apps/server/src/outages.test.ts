import { testRequest } from '@consumer-safety/intake/conformance';
import { openIntake } from '@consumer-safety/intake/open-intake';
import { poolFor, sqlOn } from '@consumer-safety/service/postgres-pool';
import { Replicas } from '@consumer-safety/service/postgres-replicas';
import { describeOnPostgres, execute } from '@consumer-safety/service/testing/engines';
import { startPostgres } from '@consumer-safety/service/testing/postgres-server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { cleanUp, tempDir } from './testing/processes.ts';
import { recall } from './testing/records.ts';
import { putRecords, testServer } from './testing/test-server.ts';

const BARCODE = '08801234567893';
const eventually = (read) => expect.poll(read, { timeout: 60_000 });

describeOnPostgres('a primary with a streaming replica', () => {
  const db = {};
  const caughtUp = async () => {
    const [[written]] = await execute(db.primary.url, 'SELECT pg_current_wal_flush_lsn()');
    await eventually(() => execute(db.replica.url, `SELECT pg_last_wal_replay_lsn() >= '${written}'`)).toEqual([
      [true],
    ]);
  };
  async function serve(env) {
    await caughtUp();
    const server = await testServer([], { env: { ...db.env, ...env } });
    onTestFinished(() => server.app.close());
    return { ...server, outcome: async () => (await server.get('/check', { code: BARCODE })).recalls?.outcome };
  }
  async function crash(server) {
    await server.crash();
    let resumed: Promise<void> | undefined;
    const resume = () => (resumed ??= server.resume());
    onTestFinished(resume);
    return resume;
  }

  beforeAll(async () => {
    db.primary = await startPostgres();
    db.env = { DATABASE_URL: db.primary.url };
    // The second could have another body's notice too, which a check must look for.
    const recalls = ['coded', 'kr-foodsafety-1'].map((id) => recall(id, { barcodes: [BARCODE] }));
    await (await testServer(recalls, { env: db.env })).app.close();
    db.replica = await startPostgres(db.primary.url);
  });
  afterAll(() => Promise.all([db.primary?.remove(), db.replica?.remove(), cleanUp()]));

  test('a replica is read while it keeps up, and passed over while it has stopped replaying', async () => {
    const pools = [db.primary.url, db.replica.url].map((url) => poolFor(url, 'the address'));
    const replicas = new Replicas(sqlOn(pools[0]), [sqlOn(pools[1])]);
    onTestFinished(() => Promise.all([replicas.close(), ...pools.map((pool) => pool.end())]));
    const readsReplica = async () => {
      await replicas.check();
      return (await replicas.row('SELECT pg_is_in_recovery()'))[0];
    };
    await eventually(readsReplica).toBe(true);
    await execute(db.replica.url, 'SELECT pg_wal_replay_pause()');
    await eventually(() => execute(db.replica.url, 'SELECT pg_get_wal_replay_pause_state()')).toEqual([['paused']]);
    await putRecords(tempDir(), [recall('while paused')], db.env);
    await replicas.check();
    expect(await readsReplica()).toBe(false);
    await execute(db.replica.url, 'SELECT pg_wal_replay_resume()');
    await eventually(readsReplica).toBe(true);
  });

  test('a replica that is down, from the start or later, costs no answer', async () => {
    const env = { DATABASE_REPLICA_URLS: db.replica.url };
    const early = await serve(env);
    await crash(db.replica);
    const late = await testServer([], { env: { ...db.env, ...env } });
    onTestFinished(() => late.app.close());
    expect(await early.outcome()).toBe('match');
    await putRecords(tempDir(), [recall('later', { productName: 'Voltmoth kettle' })], db.env);
    for (const { ids } of [early, late]) await eventually(() => ids({ q: 'voltmoth' })).toEqual(['later']);
  });

  test('without the primary, a server with a replica still searches and checks', async () => {
    const { outcome, ids, get } = await serve({ DATABASE_REPLICA_URLS: db.replica.url });
    await crash(db.primary);
    expect([await outcome(), (await get('/items/coded')).id]).toEqual(['match', 'coded']);
    expect(await ids({ q: 'coded' })).toEqual(['coded']);
  });

  test('without any database, searches go on, a recalled code is never "none", and all comes back by itself', async () => {
    const { app, outcome, ids } = await serve({});
    const intake = await openIntake(tempDir(), ['kca'], false, db.env);
    onTestFinished(() => intake.close());
    const filing = { method: 'POST', url: '/requests', payload: testRequest() };
    await outcome();

    const resume = await crash(db.primary);
    expect(await ids({ q: 'coded' })).toEqual(['coded']);
    for (const reply of [app.inject(`/check?code=${BARCODE}`), intake.inject(filing), intake.inject('/health')]) {
      const { statusCode, headers, json } = await reply;
      expect([statusCode, json().error.code, headers['retry-after']]).toEqual([503, 'database_unavailable', '5']);
    }
    await resume();
    expect([await outcome(), (await intake.inject(filing)).statusCode]).toEqual(['match', 200]);
  });
});
