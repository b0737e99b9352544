import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayFromParts, dayInSeoul, daysBetween, isDay, weekdayOf } from './day.ts';

test('only days of the calendar are days', () => {
  expect(['2024-02-29', '2026-12-31'].every(isDay)).toBe(true);
  expect(['2026-02-30', '2026-13-01', '2026-1-5', '20260105', ''].some(isDay)).toBe(false);
  expect(dayFromParts(2026, 1, 5)).toBe('2026-01-05');
  expect(dayFromParts(2026, 2, 29)).toBeNull();
});

test('the day in Seoul turns at 15:00 UTC', () => {
  expect(dayInSeoul(Date.parse('2026-12-31T14:59:59Z'))).toBe('2026-12-31');
  expect(dayInSeoul(Date.parse('2026-12-31T15:00:00Z'))).toBe('2027-01-01');
});

test('adding days and counting them agree, and so do weekdays', () => {
  const monday = '2026-01-05';
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 20_000 }), (count) => {
      expect(daysBetween(monday, addDays(monday, count))).toBe(count);
      expect(weekdayOf(addDays(monday, count))).toBe((1 + count) % 7);
    }),
    { seed: 1 },
  );
});
