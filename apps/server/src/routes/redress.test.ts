import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { conformanceChecks, testRequest } from '@consumer-safety/intake/conformance';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { cleanUp, cli, start, tempDir } from '../testing/processes.ts';

const real = {};
const post = (url, body) =>
  fetch(`${url}/requests`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
const status = (url, caseNumber, authorization) =>
  fetch(`${url}/requests/${caseNumber}`, { headers: { authorization } });
const bytesIn = (dir) =>
  readdirSync(dir)
    .map((name) => readFileSync(join(dir, name), 'latin1'))
    .join('');

beforeAll(async () => {
  Object.assign(real, { intakeData: tempDir(), serverData: tempDir() });
  real.intake = await start(['intake', 'serve', '--data', real.intakeData]);
  real.server = await start(['serve', '--data', real.serverData], { INTAKE_URL_KCA: real.intake.url });
});
afterAll(cleanUp);

describe('the conformance suite, through the relay to a real intake', () => {
  test.each(Object.keys(conformanceChecks('', 'kca')))('%s', (name) =>
    expect(conformanceChecks(real.server.url, 'kca')[name]()).resolves.toBeUndefined(),
  );
});

test('a body that is not connected takes nothing', async () => {
  const { bodies, practice } = await (await fetch(`${real.server.url}/bodies`)).json();
  expect([practice, bodies.filter(({ connected }) => connected).map(({ id }) => id)]).toEqual([false, ['kca']]);
  expect((await (await post(real.server.url, testRequest({ bodyId: 'fss' }))).json()).error.code).toBe('not_connected');
});

test('no practice request reaches a real intake, and no real one the stand-in', async () => {
  const demo = await start(['serve', '--demo', '--data', tempDir()], { INTAKE_URL_KCA: real.intake.url });
  const replies = [
    post(real.server.url, testRequest({ practice: true })),
    post(real.intake.url, testRequest({ practice: true })),
    post(demo.url, testRequest({ practice: false })),
  ];
  for (const reply of replies) expect((await (await reply).json()).error.code).toBe('wrong_mode');
  const { caseNumber } = await (await post(demo.url, testRequest())).json();
  expect((await cli('intake', 'list', '--data', real.intakeData)).stdout).not.toContain(caseNumber);
});

test('the body moves a case forward only, and can write out its files', async () => {
  const form = new FormData();
  form.append('request', JSON.stringify(testRequest()));
  form.append('attachments', new Blob(['%PDF-1.4 evidence']), '../../name.exe');
  const { caseNumber, token } = await (
    await fetch(`${real.server.url}/requests`, { method: 'POST', body: form })
  ).json();
  const update = (...args) => cli('intake', 'update', caseNumber, '--data', real.intakeData, ...args);
  await update('--stage', 'decision', '--due', '2030-01-05');
  expect(await update('--status', 'received')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('cannot become received'),
  });
  await update('--status', 'closed', '--result', '환급');
  expect((await update('--note', 'Too late')).stderr).toContain('nothing follows the end');
  const typed = caseNumber.toLowerCase().replaceAll('0', 'o');
  expect(await (await status(real.server.url, typed, `Bearer ${token}`)).json()).toMatchObject({
    status: 'closed',
    result: '환급',
    history: [{ sequence: 1 }, { status: 'in_progress', dueDate: '2030-01-05' }, { sequence: 3 }],
  });
  const out = tempDir();
  await cli('intake', 'show', caseNumber, '--data', real.intakeData, '--attachments', out);
  expect(readFileSync(join(out, `${caseNumber}-1.pdf`), 'utf8')).toBe('%PDF-1.4 evidence');
});

test('no proof or token is in any store or log, and the backend keeps nothing of a request', async () => {
  const request = testRequest({ seller: 'Unrepeatable seller' });
  const { token } = await (await post(real.server.url, request)).json();
  const everything = bytesIn(real.intakeData) + bytesIn(real.serverData) + real.intake.log() + real.server.log();
  expect([request.passcodeProof, token, request.seller].map((secret) => everything.includes(secret))).toEqual([
    false,
    false,
    true,
  ]);
  expect((bytesIn(real.serverData) + real.server.log()).includes(request.seller)).toBe(false);
});

test('after SIGKILL every acknowledged case is there, and so is the lockout', async () => {
  const locked = await (await post(real.server.url, testRequest())).json();
  for (let tries = 0; tries < 5; tries++)
    await status(real.server.url, locked.caseNumber, `Passcode ${'0'.repeat(64)}`);
  const posts = Array.from({ length: 30 }, async () => (await post(real.server.url, testRequest())).json());
  await Promise.race(posts);
  await real.intake.stop();
  const replies = await Promise.all(posts);
  expect(new Set(replies.map(({ error }) => error?.code))).toEqual(new Set([undefined, 'intake_unreachable']));

  await start(['intake', 'serve', '--data', real.intakeData, '--port', real.intake.port]);
  for (const { caseNumber, token } of replies.filter(({ error }) => !error))
    expect((await status(real.server.url, caseNumber, `Bearer ${token}`)).status).toBe(200);
  expect((await status(real.server.url, locked.caseNumber, `Passcode ${testRequest().passcodeProof}`)).status).toBe(
    429,
  );
});
