import { addDays, type Day, dayFromParts } from '../values/day.ts';
import { isDayOff, knowsHolidaysOf } from './holidays.ts';

export type Length = { days: number } | { months: number };

export interface PeriodEnd {
  /** The last day before any shift. Post offices close before midnight, so this is the day to aim for. */
  sendBy: Day;
  /** `sendBy`, moved past weekends and public holidays. */
  limit: Day;
  /** False outside the years whose holidays we have, and then `limit` is not moved. */
  holidaysKnown: boolean;
}

function lastDayOf(start: Day, length: Length): Day {
  if ('days' in length) return addDays(start, length.days);
  const [year = 0, month = 0, date = 0] = addDays(start, 1).split('-').map(Number);
  const dayIn = (monthsOn: number, day: number): Day | null =>
    dayFromParts(year + Math.floor((month - 1 + monthsOn) / 12), ((month - 1 + monthsOn) % 12) + 1, day);
  // The day before the matching date or, where the month has no such date, its last day.
  return addDays(dayIn(length.months, date) ?? (dayIn(length.months + 1, 1) as Day), -1);
}

/** Counts as articles 157 to 161 of the Civil Act do: the first day is skipped, and a last day that is a day off moves on. */
export function countPeriod(start: Day, length: Length): PeriodEnd {
  const sendBy = lastDayOf(start, length);
  let limit = sendBy;
  while (knowsHolidaysOf(sendBy) && isDayOff(limit)) limit = addDays(limit, 1);
  const holidaysKnown = knowsHolidaysOf(limit);
  return { sendBy, limit: holidaysKnown ? limit : sendBy, holidaysKnown };
}
