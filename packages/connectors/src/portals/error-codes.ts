import type { FailureKind } from '@consumer-safety/core/api/sources';
import { SourceFailure } from '../kit/failure.ts';
import { DAY_MS, HOUR_MS, untilHour } from '../kit/seoul-clock.ts';
import { UnreadableInput } from '../kit/source.ts';

export type ErrorCodes = Record<string, [kind: FailureKind, meaning: string, waitMs?: (now: number) => number]>;

const RETRY_MS = 10 * 60_000;

/** The wait for a refusal that ends at this hour in Seoul. Just after it, the publisher's clock may only be behind ours. */
export const endsAt =
  (hour: number) =>
  (now: number): number => {
    const wait = untilHour(hour, now);
    return wait > DAY_MS - HOUR_MS ? RETRY_MS : wait;
  };

/** Says what a code means in our own words. The publisher's message is left out, since it can quote the request. */
export function portalError(portal: string, code: unknown, codes: ErrorCodes, now = Date.now()): UnreadableInput {
  if (!/^(?:[A-Z]{4,5})?-?\d{1,4}$/.test(String(code))) {
    return new UnreadableInput(`it is not a reply of ${portal} in the known shape: it has no result code`);
  }
  const [kind, meaning, wait] = codes[String(code)] ?? ['publisher', 'the service failed'];
  return new SourceFailure(kind, `it is an error from ${portal}: code ${code}, ${meaning}`, wait?.(now));
}
