import { readdirSync, readFileSync, statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { addDocuments, updateCase } from '@consumer-safety/intake/casework';
import { testRequest } from '@consumer-safety/intake/conformance';
import { openCaseStore } from '@consumer-safety/intake/open-intake';
import { COPYABLE_INTAKE } from '@consumer-safety/intake/schema';
import { createIntakeServer } from '@consumer-safety/intake/server';
import { backUp, moveToPostgres, restore } from '@consumer-safety/service/backup';
import { describeEachEngine, describeOnPostgres, freshPostgres } from '@consumer-safety/service/testing/engines';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { COPYABLE_CONTENT } from '../store/copyable.ts';
import { cleanUp, cliWith, tempDir } from '../testing/processes.ts';
import { recall } from '../testing/records.ts';
import { putRecords, testServer } from '../testing/test-server.ts';

afterAll(cleanUp);

const RECORDS = Array.from({ length: 450 }, (_, n) =>
  recall(`r${n}`, { productName: `${n % 9 ? '유모차' : '분유'} ${n}` }),
);

/** Everything that a phone can learn of a store. */
async function contentAt({ dataDir, env }) {
  const { app, get } = await testServer([], { dataDir, env });
  const { storeId, ...changes } = await get('/recalls/changes', { since: 0 });
  const seen = { changes, page: await get('/search', { q: '분유' }), item: await get('/items/r449') };
  await app.close();
  expect(seen.page.items).toHaveLength(20);
  return { storeId, seen };
}

async function intakeAt({ dataDir, env }) {
  const store = await openCaseStore(dataDir, false, env);
  const app = await createIntakeServer({ store, bodyIds: ['kca'], practice: false, proofCost: 2, now: Date.now }, {});
  onTestFinished(() => app.close());
  const post = (url, payload) => app.inject({ method: 'POST', url, payload });
  const status = (caseNumber, authorization) =>
    app.inject({ url: `/requests/${caseNumber}`, headers: { authorization } });
  return { store, post, status };
}

/** Gives an intake one of everything, and returns the check that another has it all. */
async function fillIntake({ store, post, status }) {
  const [request, cancelled] = [testRequest(), testRequest()];
  const { caseNumber, token } = (await post('/requests', request)).json();
  for (let more = 0; more < 5; more++) await post('/requests', testRequest());
  await post('/requests/cancel', cancelled);
  const files = Array.from({ length: 9 }, (_, n) => ({
    digest: `${9 - n}`,
    type: 'image/png',
    bytes: Buffer.alloc(50_000, n * 31),
  }));
  await addDocuments(store, caseNumber, files);
  await updateCase(store, caseNumber, { status: 'closed', result: '환급' }, 0);
  for (let tries = 0; tries < 5; tries++) await status('kca-locked', `Passcode ${request.passcodeProof}`);
  const cases = await store.all();

  return async (other) => {
    expect(await other.store.all()).toEqual(cases);
    const copies = await other.store.filesOf(caseNumber);
    expect(copies.map(({ bytes }, n) => bytes.equals(files[n].bytes))).toEqual(Array(9).fill(true));
    for (const authorization of [`Bearer ${token}`, `Passcode ${request.passcodeProof}`])
      expect((await other.status(caseNumber, authorization)).json().result).toBe('환급');
    expect((await other.post('/requests', request)).json().caseNumber).toBe(caseNumber);
    expect((await other.post('/requests', cancelled)).json().error.code).toBe('cancelled');
    expect((await other.status('kca-locked', `Passcode ${request.passcodeProof}`)).statusCode).toBe(429);
    const latest = (await other.post('/requests', testRequest())).json();
    expect((await other.store.all()).at(-1).caseNumber).toBe(latest.caseNumber);
  };
}

describeEachEngine('backup and restore', (freshEnv) => {
  const newPlace = async () => ({ dataDir: tempDir(), env: await freshEnv() });

  test('content comes back whole, under a new store id so that phones load it afresh', async () => {
    const [old, fresh, folder] = [await newPlace(), await newPlace(), tempDir()];
    await putRecords(old.dataDir, RECORDS, old.env);
    const before = await contentAt(old);
    await backUp(COPYABLE_CONTENT, old, folder);
    expect(readdirSync(folder)).toEqual(['content.db']);
    expect(await cliWith(fresh.env, 'restore', folder, '--data', fresh.dataDir)).toMatchObject({ code: 0 });
    expect(readdirSync(folder)).toEqual(['content.db']);
    expect(await contentAt(fresh)).toEqual({ seen: before.seen, storeId: expect.not.stringMatching(before.storeId) });
    await expect(restore(COPYABLE_CONTENT, folder, old)).rejects.toThrow('not empty');
    await expect(backUp(COPYABLE_CONTENT, old, folder)).rejects.toThrow('exists already');
  });

  test('a running intake comes back with its cases, tokens, files, client ids and lockouts', async () => {
    const [old, fresh, folder] = [await newPlace(), await newPlace(), tempDir()];
    const expectAllIn = await fillIntake(await intakeAt(old));
    const backup = await cliWith(old.env, 'intake', 'backup', folder, '--data', old.dataDir, '--json');
    expect([backup.json().rows.cases, statSync(join(folder, 'intake.db')).mode & 0o077]).toEqual([6, 0]);
    const written = readFileSync(join(folder, 'intake.db'));
    await restore(COPYABLE_INTAKE, folder, fresh);
    expect(readFileSync(join(folder, 'intake.db')).equals(written)).toBe(true);
    await expectAllIn(await intakeAt(fresh));
    await expect(restore(COPYABLE_INTAKE, folder, fresh)).rejects.toThrow('not empty');
  });

  test('a wrong folder or database is not taken for an empty one', async () => {
    const place = await newPlace();
    await expect(backUp(COPYABLE_CONTENT, place, tempDir())).rejects.toThrow('There is no store of content');
    await putRecords(place.dataDir, [recall('a')], place.env);
    await expect(backUp(COPYABLE_INTAKE, place, tempDir())).rejects.toThrow('There is no store of intake');
    const listing = await cliWith(place.env, 'intake', 'list', '--data', place.dataDir);
    expect([listing.code, listing.stderr]).toEqual([1, expect.stringContaining('There is no intake')]);
  });
});

test('a backup that is missing, empty or cut short restores nothing', async () => {
  const [old, fresh, folder] = [{ dataDir: tempDir(), env: {} }, { dataDir: tempDir(), env: {} }, tempDir()];
  await expect(restore(COPYABLE_INTAKE, folder, fresh)).rejects.toThrow(/There is no .*intake\.db/);
  await fillIntake(await intakeAt(old));
  await backUp(COPYABLE_INTAKE, old, folder);
  for (const [size, cause] of [
    [300_000, /Cannot restore from .*malformed/],
    [0, /There is no/],
  ]) {
    truncateSync(join(folder, 'intake.db'), size);
    await expect(restore(COPYABLE_INTAKE, folder, fresh)).rejects.toThrow(cause);
  }
  expect(readdirSync(fresh.dataDir)).toEqual([]);
});

test('a move needs somewhere to go', () =>
  expect(moveToPostgres(COPYABLE_CONTENT, { dataDir: tempDir(), env: {} })).rejects.toThrow('Set DATABASE_URL'));

describeOnPostgres('moving from SQLite', () => {
  test('content keeps its store id and revisions, so a phone carries on', async () => {
    const old = { dataDir: tempDir(), env: {} };
    await putRecords(old.dataDir, RECORDS);
    const before = await contentAt(old);
    const moved = { ...old, env: await freshPostgres() };
    expect(await cliWith(moved.env, 'move', '--data', old.dataDir)).toMatchObject({ code: 0 });
    expect(await contentAt(moved)).toEqual(before);

    const { app, get } = await testServer([recall('next')], { env: moved.env });
    onTestFinished(() => app.close());
    expect((await get('/recalls/changes', { since: before.seen.changes.revision })).recalls.id).toEqual(['next']);
    await expect(putRecords(old.dataDir, [recall('astray')])).rejects.toThrow('has moved');
    await expect(backUp(COPYABLE_CONTENT, old, tempDir())).rejects.toThrow('has moved');
    expect((await restore(COPYABLE_CONTENT, old.dataDir, { dataDir: tempDir(), env: {} })).items).toBeGreaterThan(450);
  });

  test('an intake keeps everything, and one that was left running acknowledges nothing more', async () => {
    const dataDir = tempDir();
    const old = await intakeAt({ dataDir, env: {} });
    const expectAllIn = await fillIntake(old);
    const moved = { dataDir, env: await freshPostgres() };
    await moveToPostgres(COPYABLE_INTAKE, moved);
    await expectAllIn(await intakeAt(moved));
    const log = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
    expect((await old.post('/requests', testRequest())).statusCode).toBe(500);
    log.mockRestore();
  });

  test('a move that is refused leaves SQLite in service', async () => {
    const [dataDir, env] = [tempDir(), await freshPostgres()];
    await putRecords(dataDir, [recall('ours')]);
    await putRecords(dataDir, [recall('theirs')], env);
    await expect(moveToPostgres(COPYABLE_CONTENT, { dataDir, env })).rejects.toThrow('not empty');
    await expect(putRecords(dataDir, [recall('more')])).resolves.toBeUndefined();
  });
});
