import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { replayServer } from '@consumer-safety/connectors/testing/replay';
import { testRequest } from '@consumer-safety/intake/conformance';
import { openCaseStore } from '@consumer-safety/intake/open-intake';
import { describeEachEngine } from '@consumer-safety/service/testing/engines';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Aggregator } from './aggregator/aggregator.ts';
import { openStore } from './store/open-store.ts';
import { cleanUp, cliWith, start, tempDir } from './testing/processes.ts';
import { recall } from './testing/records.ts';
import { listSource } from './testing/sync-world.ts';
import { putRecords } from './testing/test-server.ts';

const evidenceFor = ({ clientId }) => `%PDF-1.4 ${clientId.repeat(2000)}`;
const get = async (url, headers) => (await fetch(url, { headers })).json();

async function file(url, request) {
  const body = new FormData();
  body.append('request', JSON.stringify(request));
  body.append('attachments', new Blob([evidenceFor(request)]), 'evidence.pdf');
  return fetch(`${url}/requests`, { method: 'POST', body })
    .then((reply) => reply.json())
    .catch(() => ({ error: { code: 'no_answer' } }));
}

describeEachEngine('two servers and two intakes, as processes', (freshEnv) => {
  const site = {};
  const startPair = async () => {
    const intake = await start(['intake', 'serve', '--data', site.data], site.env);
    const server = await start(['serve', '--data', site.data], { ...site.env, INTAKE_URL_KCA: intake.url });
    return { intake, server, url: server.url };
  };

  beforeAll(async () => {
    Object.assign(site, { env: await freshEnv(), data: tempDir() });
    site.pairs = await Promise.all([startPair(), startPair()]);
  });
  afterAll(cleanUp);

  test('both serve one store, and see what another process writes', async () => {
    await putRecords(site.data, [recall('new', { barcodes: ['08801234567893'] })], site.env);
    for (const { url } of site.pairs)
      await expect.poll(async () => (await get(`${url}/check?code=8801234567893`)).recalls.outcome).toBe('match');
    expect(await get(`${site.pairs[0].url}/health`)).toEqual(await get(`${site.pairs[1].url}/health`));
  });

  test('of several servers that find a source due at the same moment, one fetches it', async () => {
    let answer = () => {};
    const reply = new Promise((resolve) => {
      answer = () => resolve({ json: [{ id: 'synced' }] });
    });
    const { url, requests } = await replayServer(() => reply);
    const roster = { sources: [listSource('a')], env: { SOURCE_URL: url }, now: Date.now };
    const stores = await Promise.all([0, 1, 2].map(() => openStore(site.data, site.env)));
    const outcomes = [];
    const runs = stores.map(async (store) => {
      const run = await new Aggregator(store, roster).sync(roster.sources[0]);
      if (outcomes.push(run.outcome ?? run) === 2) answer();
    });
    await Promise.all(runs);
    expect([outcomes, requests.length]).toEqual([['busy', 'busy', 'done'], 1]);
    await Promise.all(stores.map((store) => store.close()));
  });

  test('one pair is killed under load: nothing acknowledged is lost, and no retry files twice', async () => {
    const [doomed, survivor] = site.pairs;
    const requests = Array.from({ length: 32 }, (_, n) => testRequest({ product: `Product ${n}` }));
    const tries = requests.map((request, n) => file(n % 4 === 3 ? survivor.url : doomed.url, request));
    await Promise.race(tries.filter((_, n) => n % 4 !== 3));
    await Promise.all([doomed.intake.stop(), doomed.server.stop()]);
    const first = await Promise.all(tries);
    expect(new Set(first.filter((_, n) => n % 4 !== 3).map((reply) => 'error' in reply))).toEqual(
      new Set([true, false]),
    );

    const receipts = await Promise.all(
      first.map((reply, n) => (reply.error ? file(survivor.url, requests[n]) : reply)),
    );
    const store = await openCaseStore(site.data, false, site.env);
    for (const [n, { caseNumber, token }] of receipts.entries()) {
      const reply = await get(`${survivor.url}/requests/${caseNumber}`, { authorization: `Bearer ${token}` });
      expect(reply.status).toBe('submitted');
      expect((await store.filesOf(caseNumber)).map(({ bytes }) => String(bytes))).toEqual([evidenceFor(requests[n])]);
    }
    await store.close();
    const { cases } = (await cliWith(site.env, 'intake', 'list', '--data', site.data, '--json')).json();
    expect(cases.map(({ product }) => product).sort()).toEqual(requests.map(({ product }) => product).sort());
  });

  test.each(['server', 'intake'])(
    'on SIGTERM, even twice, the %s finishes an upload, and then exits cleanly',
    async (part) => {
      const { url, child } = site.pairs[1][part];
      const headers = { 'content-type': 'application/json', expect: '100-continue' };
      const upload = httpRequest(`${url}/requests`, { method: 'POST', headers });
      await once(upload, 'continue');
      const exited = once(child, 'exit');
      child.kill('SIGTERM');
      await expect.poll(() => get(`${url}/health`).catch(() => 'refused'), { timeout: 20_000 }).toBe('refused');
      child.kill('SIGTERM');
      const [reply] = await once(upload.end(JSON.stringify(testRequest())), 'response');
      expect(await json(reply)).toMatchObject({ status: 'submitted' });
      expect(await exited).toEqual([0, null]);
    },
  );
});
