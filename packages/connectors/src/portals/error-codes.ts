import type { FailureKind } from '@consumer-safety/core/api/sources';
import { addDays, dayInSeoul } from '@consumer-safety/core/values/day';
import { SourceFailure } from '../kit/failure.ts';
import { UnreadableInput } from '../kit/source.ts';

export type ErrorCodes = Record<string, [kind: FailureKind, meaning: string, waitMs?: (now: number) => number]>;

/** The wait until the clock in Seoul next shows this hour. */
export const untilHour =
  (hour: number) =>
  (now: number): number => {
    const on = (days: number): number => Date.parse(`${addDays(dayInSeoul(now), days)}T00:00+09:00`) + hour * 3_600_000;
    return (on(0) > now ? on(0) : on(1)) - now;
  };

/** Says what a code means in our own words. The publisher's message is left out, since it can quote the request. */
export function portalError(portal: string, code: unknown, codes: ErrorCodes, now = Date.now()): UnreadableInput {
  if (!/^(?:[A-Z]{4,5})?-?\d{1,4}$/.test(String(code))) {
    return new UnreadableInput(`it is not a reply of ${portal} in the known shape: it has no result code`);
  }
  const [kind, meaning, wait] = codes[String(code)] ?? ['publisher', 'the service failed'];
  return new SourceFailure(kind, `it is an error from ${portal}: code ${code}, ${meaning}`, wait?.(now));
}
