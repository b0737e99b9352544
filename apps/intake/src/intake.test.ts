import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LOCKOUT_MS } from '@consumer-safety/core/redress/passcode';
import { describeEachEngine } from '@consumer-safety/service/testing/engines';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Capacity } from './capacity.ts';
import { addDocuments, updateCase } from './casework.ts';
import { conformanceChecks, testRequest } from './conformance.ts';
import { Intake } from './intake.ts';
import { openCaseStore } from './open-intake.ts';
import { createIntakeServer } from './server.ts';

describeEachEngine('two intakes on one database', (freshEnv) => {
  const site = { skewMs: 0 };
  const post = (intake, url, payload) => site.intakes[intake].inject({ method: 'POST', url, payload });
  const status = (intake, caseNumber, authorization) =>
    site.intakes[intake].inject({ url: `/requests/${encodeURIComponent(caseNumber)}`, headers: { authorization } });

  beforeAll(async () => {
    Object.assign(site, { env: await freshEnv(), folder: mkdtempSync(join(tmpdir(), 'intake-')) });
    site.stores = await Promise.all([0, 1].map(() => openCaseStore(site.folder, false, site.env)));
    const settings = { bodyIds: ['kca'], practice: false, proofCost: 2, now: () => Date.now() + site.skewMs };
    site.intakes = await Promise.all(site.stores.map((store) => createIntakeServer({ ...settings, store }, {})));
    await Promise.all(site.intakes.map((intake) => intake.ready()));
    let turn = 0;
    site.balancer = createServer((request, reply) => site.intakes[turn++ % 2].routing(request, reply));
    await once(site.balancer.listen(0, '127.0.0.1'), 'listening');
  });
  afterAll(async () => {
    site.balancer.close().closeAllConnections();
    await Promise.all(site.intakes.map((intake) => intake.close()));
    rmSync(site.folder, { recursive: true });
  });

  test.each(Object.keys(conformanceChecks('', 'kca')))('taking turns: %s', (name) =>
    expect(
      conformanceChecks(`http://127.0.0.1:${site.balancer.address().port}`, 'kca')[name](),
    ).resolves.toBeUndefined(),
  );

  test('a request at one and its cancellation at the other agree on what happened', async () => {
    for (let round = 0; round < 30; round++) {
      const request = testRequest();
      const filing = post(0, '/requests', request);
      // Each round gives the request a longer start.
      for (let turn = 0; turn < round; turn++) await site.stores[1].claimOf('');
      const cancel = (await post(1, '/requests/cancel', request)).json();
      const filed = (await filing).json();
      expect(filed.caseNumber ?? filed.error.code).toBe(cancel.cancelled ? 'cancelled' : cancel.caseNumber);
    }
  });

  test('repeats of a request that is under way share its work, and one with another proof does not', async () => {
    const intake = new Intake({
      store: site.stores[0],
      bodyIds: ['kca'],
      practice: false,
      proofCost: 2,
      now: Date.now,
    });
    const request = testRequest();
    const [first, repeat] = [intake.submit(request, []), intake.submit(request, [])];
    expect(await repeat).toBe(await first);
    const proofs = [request.passcodeProof, '0'.repeat(64)];
    const later = await Promise.allSettled(
      proofs.map((passcodeProof) => intake.submit({ ...request, passcodeProof }, [])),
    );
    expect(later).toMatchObject([
      { value: { caseNumber: (await first).caseNumber } },
      { reason: { code: 'conflict' } },
    ]);
  });

  test('a lockout from one holds at the other, and ends after ten minutes', async () => {
    const request = testRequest();
    const { caseNumber } = (await post(0, '/requests', request)).json();
    for (let tries = 0; tries < 5; tries++) await status(0, caseNumber, `Passcode ${'0'.repeat(64)}`);
    expect((await status(1, caseNumber, `Passcode ${request.passcodeProof}`)).statusCode).toBe(429);
    site.skewMs = LOCKOUT_MS;
    expect((await status(1, caseNumber, `Passcode ${request.passcodeProof}`)).statusCode).toBe(200);
  });

  test('any text in a form comes back as it was sent', async () => {
    const description = `널\0 문자, 'quotes' ? $1 \\ 😀 and a lone half \ud83d, all kept`;
    const { caseNumber } = (await post(0, '/requests', testRequest({ description }))).json();
    expect((await site.stores[1].find(caseNumber)).form.description).toBe(description);
  });

  test.each([
    ['a NUL', 'kca-\0'],
    ['1,500 letters', `kca-${'x'.repeat(1500)}`],
  ])('a case number with %s is merely unknown', async (_, caseNumber) => {
    for (const authorization of ['Bearer abc', `Passcode ${'0'.repeat(64)}`])
      expect((await status(0, caseNumber, authorization)).statusCode).toBe(401);
  });

  test('a case takes no more than 30 files, and none once it has ended', async () => {
    const { caseNumber } = (await post(0, '/requests', testRequest())).json();
    const files = Array.from({ length: 31 }, (_, n) => ({
      digest: `${99 - n}`,
      type: 'application/pdf',
      bytes: Buffer.of(0, n),
    }));
    await expect(addDocuments(site.stores[0], caseNumber, files)).rejects.toThrow('at most 30');
    await addDocuments(site.stores[0], caseNumber, files.slice(0, 3));
    await updateCase(site.stores[1], caseNumber, { status: 'closed' }, 0);
    await expect(addDocuments(site.stores[0], caseNumber, files.slice(3, 4))).rejects.toThrow('has ended');
    expect(await site.stores[1].filesOf(caseNumber)).toEqual(files.slice(0, 3));
  });

  test('practice intakes that open at once share a store, which is not the real one', async () => {
    const practice = await Promise.all([0, 1, 2].map(() => openCaseStore(site.folder, true, site.env)));
    await practice[0].claim('practice-id', null);
    expect([await practice[2].claimOf('practice-id'), await site.stores[0].claimOf('practice-id')]).toEqual([
      null,
      undefined,
    ]);
    await Promise.all(practice.map((store) => store.close()));
  });
});

test('past its capacity an intake refuses at once, and a call that ends in any way gives its share back', async () => {
  const capacity = new Capacity(10);
  const outer = capacity.use(async (take) => {
    take(6);
    await capacity.use(async (inner) => inner(5));
  });
  await expect(outer).rejects.toMatchObject({ status: 503, code: 'busy', retryAfterSeconds: 30 });
  await expect(capacity.use(async (take) => take(10))).resolves.toBeUndefined();
});
