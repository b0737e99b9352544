import { addDays } from '../values/day.ts';
import type { PeriodEnd } from './count-period.ts';
import { workingDayBy } from './holidays.ts';

/** The instants still ahead at which to remind: 9:00 in Seoul, two days before "send by" and on each last chance. */
export function reminderTimes({ sendBy, limit }: Pick<PeriodEnd, 'sendBy' | 'limit'>, now: number): number[] {
  return [...new Set([addDays(sendBy, -2), workingDayBy(sendBy), sendBy, limit])]
    .map((day) => Date.parse(`${day}T09:00:00+09:00`))
    .filter((at) => at > now)
    .sort((a, b) => a - b);
}
