import fc from 'fast-check';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { addDays } from '../values/day.ts';
import { countPeriod } from './count-period.ts';
import { gymRefund } from './gym-refund.ts';
import { isDayOff } from './holidays.ts';

afterAll(() => vi.unstubAllEnvs());

describe.each(['Asia/Seoul', 'UTC', 'America/Los_Angeles'])('with the process in %s', (zone) => {
  test.each([
    ['2026-01-05', { days: 7 }, '2026-01-12', '2026-01-12'],
    ['2026-01-03', { days: 7 }, '2026-01-10', '2026-01-12'],
    ['2026-02-02', { days: 14 }, '2026-02-16', '2026-02-19'],
    ['2026-04-24', { days: 7 }, '2026-05-01', '2026-05-04'],
    ['2026-07-10', { days: 7 }, '2026-07-17', '2026-07-20'],
    ['2026-09-17', { days: 7 }, '2026-09-24', '2026-09-28'],
    ['2026-12-25', { days: 7 }, '2027-01-01', '2027-01-04'],
    ['2027-01-23', { days: 14 }, '2027-02-06', '2027-02-10'],
    ['2026-04-30', { months: 3 }, '2026-07-31', '2026-07-31'],
    ['2026-11-29', { months: 3 }, '2027-02-28', '2027-03-02'],
  ])('%s and %j', (start, length, sendBy, limit) => {
    vi.stubEnv('TZ', zone);
    expect(countPeriod(start, length)).toEqual({ sendBy, limit, holidaysKnown: true });
  });
});

test('beyond the years that we know, the day is not moved, and that is said', () => {
  expect(countPeriod('2030-01-05', { days: 7 })).toEqual({
    sendBy: '2030-01-12',
    limit: '2030-01-12',
    holidaysKnown: false,
  });
});

test('a limit is the first working day from the last day on', () => {
  fc.assert(
    fc.property(fc.nat(1000), fc.constantFrom({ days: 7 }, { days: 14 }, { months: 3 }), (offset, length) => {
      const { sendBy, limit } = countPeriod(addDays('2026-01-01', offset), length);
      expect(isDayOff(limit)).toBe(false);
      for (let day = sendBy; day < limit; day = addDays(day, 1)) expect(isDayOff(day)).toBe(true);
    }),
    { seed: 1 },
  );
});

test('the gym estimate', () => {
  expect(gymRefund(600_000, 365, 73)).toEqual({ used: 120_000, penalty: 60_000, refund: 420_000 });
  expect(gymRefund(600_000, 365, 73, true).refund).toBe(540_000);
  expect(gymRefund(600_000, 365, 400).refund).toBe(0);
});
