import type { Live } from '@consumer-safety/connectors/kit/live';
import { dayInSeoul } from '@consumer-safety/core/values/day';
import type { Failure } from './failures.ts';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const LONGEST_BACKOFF_MS = 6 * HOUR_MS;

/** The first moment from `at` on that lies outside the source's closed hours. */
export function whenOpen({ closedHours }: Live, at: number): number {
  if (!closedHours) return at;
  const sinceMidnight = at - Date.parse(`${dayInSeoul(at)}T00:00:00+09:00`);
  const closedFor = (sinceMidnight - closedHours.from * HOUR_MS + DAY_MS) % DAY_MS;
  const closure = ((closedHours.to - closedHours.from + 24) % 24) * HOUR_MS;
  return at + Math.max(closure - closedFor, 0);
}

export function afterSuccess(live: Live, now: number): number {
  return whenOpen(live, now + live.everyMinutes * MINUTE_MS);
}

/** For a run whose time ended while older records remained. */
export function afterPause(live: Live, now: number): number {
  return whenOpen(live, now + MINUTE_MS);
}

/** The wait doubles from a minute. A publisher that asks for longer gets it, up to a day. */
export function afterFailure(live: Live, now: number, { kind, waitMs }: Failure, failuresInARow: number): number {
  const backoff = Math.min(MINUTE_MS * 2 ** (failuresInARow - 1), live.everyMinutes * MINUTE_MS, LONGEST_BACKOFF_MS);
  const asked = Math.min(waitMs ?? (kind === 'quota' ? HOUR_MS : 0), DAY_MS);
  return whenOpen(live, now + Math.max(backoff, asked));
}
