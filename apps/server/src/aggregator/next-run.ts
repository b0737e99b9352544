import type { Live } from '@consumer-safety/connectors/kit/live';
import { DAY_MS, HOUR_MS, untilHour } from '@consumer-safety/connectors/kit/seoul-clock';
import type { Failure } from './failures.ts';

const MINUTE_MS = 60_000;
const LONGEST_BACKOFF_MS = 6 * HOUR_MS;

/** The first moment from `at` on that lies outside the source's closed hours. */
export function whenOpen({ closedHours }: Live, at: number): number {
  if (!closedHours) return at;
  const untilOpen = untilHour(closedHours.to, at);
  return untilOpen < untilHour(closedHours.from, at) ? at + untilOpen : at;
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
