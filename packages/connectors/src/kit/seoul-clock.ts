export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
const SEOUL_OFFSET_HOURS = 9;

/** The wait until the clock in Seoul next shows this hour: over nothing, and at most a day. */
export function untilHour(hour: number, now: number): number {
  return DAY_MS - ((now + (SEOUL_OFFSET_HOURS - hour) * HOUR_MS) % DAY_MS);
}
