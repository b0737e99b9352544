import { setImmediate } from 'node:timers/promises';
import { CASE_STATUSES } from '@consumer-safety/core/redress/case-status';
import { proofOf } from '@consumer-safety/core/redress/passcode';
import { newRequest } from '@consumer-safety/core/redress/stored-request';
import { expect, test } from 'vitest';
import { statusOf, updateCase } from './casework.ts';
import { testRequest } from './conformance.ts';
import { createWorld } from './testing/world.ts';

const PROOF = proofOf('tulip-4821');
const MINUTE = 60_000;

function addDraft(world, localId) {
  world.disk.set(localId, {
    ...newRequest({ localId, clientId: crypto.randomUUID() }, 'kca', { product: localId }, 0),
    attachments: [{ label: 'a.pdf' }],
  });
}

function submit(world, localId) {
  const { clientId, passcodeProof, ...form } = testRequest({ product: localId });
  return world.queue.submit(localId, { form, proof: PROOF, bodyId: 'kca', practice: false });
}

const casesOf = ({ filed }, localId) => [...filed.keys()].filter((caseNumber) => filed.get(caseNumber) === localId);

async function runSchedule(seed, outcomes) {
  let state = seed * 7919;
  const random = () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
  const pick = (values) => values[Math.floor(random() * values.length)];
  let rate = 0.02 + random() * 0.12;
  const world = await createWorld((kind) => random() < rate * (kind === 'slow' ? 3 : kind === 'crash' ? 0.3 : 1));
  const ids = ['a', 'b'];
  const violations = [];
  for (const id of ids) addDraft(world, id);

  world.onWrite = (before, after) => {
    if (CASE_STATUSES.indexOf(after.status) < CASE_STATUSES.indexOf(before.status))
      violations.push(`${before.status} went back to ${after.status}`);
    if (after.status === 'draft' && casesOf(world, after.localId).length > 0)
      violations.push('a filed request is shown as a draft');
    if (after.caseNumber && after.caseNumber !== casesOf(world, after.localId)[0])
      violations.push('a case number is shown that the body does not have');
  };

  const moves = [
    () => submit(world, pick(ids)),
    () => Promise.all([submit(world, 'a'), submit(world, 'a')]),
    () => world.queue.sendDue('all'),
    () => world.queue.sendDue('all'),
    () => world.queue.sendDue('due'),
    () => world.queue.cancel(pick(ids)),
    () => world.late.shift()?.(),
    () => world.tracking.refresh(world.disk.get(pick(ids))),
    () => updateCase(world.store, pick([...world.filed.keys()]), { status: pick(CASE_STATUSES) }, 0),
    () => Object.assign(world, { clock: world.clock + pick([1, 40, -600, 90_000]) * MINUTE }),
    () => random() < 0.3 && world.kill(),
  ];
  for (let step = 0; step < 40; step++) {
    // Moves overlap, and any may fail.
    Promise.resolve()
      .then(pick(moves))
      .catch(() => {});
    if (random() < 0.7) await setImmediate();
  }

  await setImmediate();
  rate = 0;
  void world.kill();
  await Promise.allSettled(world.underWay);
  while (world.late.length > 0) await world.late.shift()();
  // With the clock wherever it was left, waiting as told must be enough.
  for (let round = 0, wait = 0; wait !== undefined && round < 5; round++) {
    world.clock += wait;
    wait = await world.queue.sendDue('due');
  }
  await world.queue.sendDue('due');

  expect(violations, `seed ${seed}`).toEqual([]);
  for (const id of ids) {
    await world.tracking.refresh(world.disk.get(id));
    const request = world.disk.get(id);
    const cases = (await world.store.all())
      .filter(({ form }) => form.product === id)
      .map((filed) => [filed.caseNumber, statusOf(filed)]);
    expect(cases, `seed ${seed}`).toEqual(request.status === 'draft' ? [] : [[request.caseNumber, request.status]]);
    expect(request.draft.product).toBe(id);
    expect(request.caseNumber && world.secrets.has(`proof.${request.clientId}`), `seed ${seed}`).toBeFalsy();
    outcomes.add(request.status);
  }
  await world.store.close();
}

test('in 1,000 schedules of faults, every request ends as exactly one case or still on the phone', async () => {
  const outcomes = new Set();
  for (let seed = 1; seed <= 1000; seed++) await runSchedule(seed, outcomes);
  expect(outcomes).toEqual(new Set(['draft', ...CASE_STATUSES]));
});

async function worldWith(...faults) {
  const active = new Set(faults);
  const world = await createWorld((kind) => active.has(kind));
  addDraft(world, 'a');
  return { world, active, request: () => world.disk.get('a') };
}

test('tries come after 30 seconds, 2 minutes, 10 minutes and then every 30', async () => {
  const { world } = await worldWith('offline');
  await submit(world, 'a');
  const waits = [];
  for (let turn = 0; turn < 5; turn++) {
    waits.push(await world.queue.sendDue('due'));
    world.clock += waits.at(-1);
  }
  expect(waits).toEqual([0.5, 2, 10, 30, 30].map((minutes) => minutes * MINUTE));
});

test('a refusal returns to draft with its message, and a missing file stops the send', async () => {
  const { world, active, request } = await worldWith('missing file');
  await submit(world, 'a');
  await world.queue.sendDue('all');
  expect([request().status, request().problem, world.sends]).toEqual([
    'queued',
    { code: 'missing-file', message: 'a.pdf' },
    0,
  ]);
  active.clear();
  active.add('4xx');
  await world.queue.sendDue('all');
  expect(request()).toMatchObject({ status: 'draft', problem: { code: 'refused', message: 'refused' } });
});

test.each([
  ['the same passcode', PROOF, { status: 'submitted' }],
  ['another passcode', proofOf('other-4821'), { status: 'queued', problem: { code: 'already-filed' } }],
])('a draft that another phone has filed, submitted with %s, makes no second case', async (_, proof, expected) => {
  const { world, request } = await worldWith();
  const draft = request();
  await submit(world, 'a');
  await world.queue.sendDue('all');
  world.disk.set('a', draft);
  const { clientId, passcodeProof, ...form } = testRequest({ product: 'a', seller: 'Another shop' });
  await world.queue.submit('a', { form, proof, bodyId: 'kca', practice: false });
  await world.queue.sendDue('all');
  expect(request()).toMatchObject(expected);
  expect(casesOf(world, 'a')).toHaveLength(1);
});

test('a case is due for a refresh once in 15 minutes', async () => {
  const { world, request } = await worldWith();
  await submit(world, 'a');
  await world.queue.sendDue('all');
  await world.tracking.refresh(request());
  world.clock += 14 * MINUTE;
  expect(await world.tracking.due()).toEqual([]);
  world.clock += MINUTE;
  expect(await world.tracking.due()).toHaveLength(1);
});

test('five wrong passcodes lock the phone for 10 minutes across a restart, and network errors do not count', async () => {
  const { world, active } = await worldWith('offline');
  await expect(world.tracking.add('kca-0', PROOF)).rejects.toThrow('offline');
  active.clear();
  const results = [];
  for (let tries = 1; tries <= 5; tries++) results.push(await world.tracking.add(`kca-${tries}`, PROOF));
  expect(results.map(({ triesLeft, kind }) => triesLeft ?? kind)).toEqual([4, 3, 2, 1, 'locked']);
  world.boot();
  expect(await world.tracking.lockedUntil()).toBe(world.clock + 10 * MINUTE);
  world.clock += 10 * MINUTE;
  expect(await world.tracking.lockedUntil()).toBeUndefined();
});
