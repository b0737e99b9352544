import { addDays, type Day } from './day.ts';
import type { Reading } from './reading.ts';
import { readDay } from './typed-day.ts';

const HALF_A_YEAR = 183;

/** As `readDay`, for a deadline: typed with no year, it is the nearest such day, past or to come. */
export function readComingDay(typed: string, today: Day): Reading<Day> {
  const namesADate = /\d/.test(typed.normalize('NFKC')) && !/전|ago|올해|작년/i.test(typed);
  return readDay(typed, namesADate ? addDays(today, HALF_A_YEAR) : today);
}
