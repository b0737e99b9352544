import fc from 'fast-check';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { addDays } from '../values/day.ts';
import { barsTo, laterStartsOf } from './exceptions.ts';
import { reminderTimes } from './reminder-times.ts';
import { periodIdsFor, withdrawalFor } from './withdrawal.ts';

afterAll(() => vi.unstubAllEnvs());

describe.each(['Asia/Seoul', 'UTC', 'America/Los_Angeles'])('with the process in %s', (zone) => {
  test.each([
    ['online', '2026-01-05', 'online', '2026-01-12', '2026-01-12'],
    ['online', '2026-01-03', 'online', '2026-01-10', '2026-01-12'],
    ['door', '2026-02-02', 'door', '2026-02-16', '2026-02-19'],
    ['online', '2026-04-24', 'online', '2026-05-01', '2026-05-04'],
    ['online', '2026-07-10', 'online', '2026-07-17', '2026-07-20'],
    ['online', '2026-09-17', 'online', '2026-09-24', '2026-09-28'],
    ['online', '2026-12-25', 'online', '2027-01-01', '2027-01-04'],
    ['phone', '2027-01-23', 'phone', '2027-02-06', '2027-02-10'],
    ['online', '2026-04-30', 'online-mismatch', '2026-07-31', '2026-07-31'],
    ['door', '2026-11-29', 'door-mismatch', '2027-02-28', '2027-03-02'],
  ])('%s, received %s', (channel, received, id, sendBy, limit) => {
    vi.stubEnv('TZ', zone);
    const { periods } = withdrawalFor({ channel, received }, received);
    expect(periods.find((period) => period.id === id)).toMatchObject({ sendBy, limit, holidaysKnown: true });
  });

  test('reminders fall at nine in Seoul, one of them while a post office is open', () => {
    vi.stubEnv('TZ', zone);
    const times = reminderTimes({ sendBy: '2026-01-10', limit: '2026-01-12' }, Date.parse('2026-01-08T00:00:00Z'));
    expect(times.map((at) => new Date(at).toISOString())).toEqual(
      ['09', '10', '12'].map((date) => `2026-01-${date}T00:00:00.000Z`),
    );
  });
});

test.each([
  [{ channel: 'shop', payment: 'once' }, []],
  [{ channel: 'shop', payment: 'card-instalments' }, ['instalments']],
  [{ channel: 'shop', payment: 'card-instalments', amount: 199_999 }, []],
  [{ channel: 'shop', payment: 'card-instalments', amount: 200_000 }, ['instalments']],
  [{ channel: 'shop', payment: 'other-instalments', amount: 100_000 }, ['instalments']],
  [{ channel: 'door', payment: 'card-instalments' }, ['door', 'instalments', 'door-mismatch']],
  [{ channel: 'online', seller: 'abroad', payment: 'card-instalments' }, []],
  [{ channel: 'online', seller: 'private' }, []],
  [{ channel: 'phone', dispute: 'finance' }, []],
  [{ channel: 'door', contract: 'prepaid-plan', payment: 'other-instalments' }, ['prepaid-plan']],
])('%j has the periods %j', (situation, ids) => expect(periodIdsFor(situation)).toEqual(ids));

test.each([
  ['2026-01-05', 'instalments', 'open', 5],
  ['2026-01-10', 'instalments', 'open', 0],
  ['2026-01-11', 'instalments', 'extended', 1],
  ['2026-01-13', 'door', 'open', 4],
  ['2026-01-19', 'door', 'extended', 0],
  ['2026-01-20', 'door', 'passed', -1],
])('on %s the period that ends next leads', (today, id, state, daysLeft) => {
  const { lead } = withdrawalFor({ channel: 'door', payment: 'card-instalments', received: '2026-01-03' }, today);
  expect(lead).toMatchObject({ id, state, daysLeft });
});

test.each([
  ['2026-03-03', '2026-03-18'],
  ['2026-03-25', '2026-04-01'],
])('insurance ends on the earlier of its two days, with the policy received %s', (received, sendBy) => {
  const { periods } = withdrawalFor({ contract: 'insurance', contracted: '2026-03-02', received }, '2026-03-26');
  expect(periods).toMatchObject([{ sendBy }]);
});

test('a shift that would run into a year with unknown holidays is not made', () => {
  expect(withdrawalFor({ channel: 'online', received: '2028-12-23' }, '2028-12-23').lead).toMatchObject({
    sendBy: '2028-12-30',
    limit: '2028-12-30',
    holidaysKnown: false,
  });
});

test('the exceptions differ by statute', () => {
  expect(['online', 'door', 'instalments', 'loan'].map((id) => [laterStartsOf(id).length, barsTo(id).length])).toEqual([
    [2, 7],
    [3, 5],
    [3, 6],
    [0, 0],
  ]);
});

test('a later delivery never shortens a period, and the lead has passed only when every ordinary one has', () => {
  const day = fc.nat(1500).map((offset) => addDays('2025-06-01', offset));
  const bought = fc.record({
    channel: fc.constantFrom('online', 'door', 'phone'),
    payment: fc.constantFrom('once', 'card-instalments'),
  });
  fc.assert(
    fc.property(bought, day, fc.nat(30), (situation, received, since) => {
      const today = addDays(received, since);
      const { periods, lead } = withdrawalFor({ ...situation, received }, today);
      const later = withdrawalFor({ ...situation, received: addDays(received, 1) }, today).periods;
      for (const [index, { sendBy, limit }] of periods.entries()) {
        expect(received < sendBy && sendBy <= limit && sendBy <= later[index].sendBy).toBe(true);
      }
      expect(lead.state === 'passed').toBe(periods.slice(0, -1).every(({ limit }) => limit < today));
    }),
    { seed: 1 },
  );
});
