import * as v from 'valibot';

/** A calendar day, `YYYY-MM-DD`. Days are strings so that no device's time zone can move them. */
export type Day = string;

const DAY_MS = 86_400_000;
// Korea has had no daylight saving time since 1988.
const SEOUL_OFFSET_MS = 9 * 3_600_000;

const dayOfUtc = (epochMs: number): Day => new Date(epochMs).toISOString().slice(0, 10);
const startInUtc = (day: Day): number => Date.parse(`${day}T00:00:00Z`);

export function isDay(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const start = startInUtc(text);
  // Date.parse rolls 30 February over into March.
  return new Date(start).getUTCDate() === Number(text.slice(8));
}

/** The day with these parts, or null where the calendar has none. */
export function dayFromParts(year: number, month: number, date: number): Day | null {
  const text = `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(date).padStart(2, '0')}`;
  return isDay(text) ? text : null;
}

export function dayInSeoul(epochMs: number): Day {
  return dayOfUtc(epochMs + SEOUL_OFFSET_MS);
}

/** `HH:MM`, on the 24-hour clock. */
export function timeInSeoul(epochMs: number): string {
  return new Date(epochMs + SEOUL_OFFSET_MS).toISOString().slice(11, 16);
}

export function addDays(day: Day, count: number): Day {
  return dayOfUtc(startInUtc(day) + count * DAY_MS);
}

export function daysBetween(earlier: Day, later: Day): number {
  return (startInUtc(later) - startInUtc(earlier)) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(startInUtc(day)).getUTCDay();
}

export const DaySchema = v.pipe(
  v.string(),
  v.check(isDay, 'must be a calendar day written YYYY-MM-DD'),
  v.description('A calendar day, YYYY-MM-DD'),
);
