import type { ContentItem } from '../content/item.ts';
import { type Day, daysBetween } from '../values/day.ts';

// Days since the year 0 need 22 bits, which leaves 31 of a number's 53 exact ones.
const RECORDS_PER_DAY = 2 ** 31;

/**
 * A record's place in every list: by day, then by order of arrival, with undated records at the bottom. It is the
 * index's own key, so newest-first needs no sort, even when old records arrive late.
 */
function positionOf(day: Day | null, arrival: number): number {
  return (day === null ? 0 : daysBetween('0000-01-01', day) + 1) * RECORDS_PER_DAY + arrival;
}

/** An undated record that arrived in a later sync lists under that day. */
export function positionOfItem({ publishedAt, firstSeenAt }: ContentItem, arrival: number): number {
  return positionOf(publishedAt ?? firstSeenAt ?? null, arrival);
}

/** The positions from `lowest` up to, but not including, `below`. */
export interface Span {
  lowest: number;
  below: number;
}

const END = positionOf('9999-12-31', RECORDS_PER_DAY);

/** Any limit on the date leaves out the records that have no day to list under. */
export function spanOf(from: Day | undefined, to: Day | undefined): Span {
  return {
    lowest: from || to ? positionOf(from ?? '0000-01-01', 0) : 0,
    below: to ? positionOf(to, RECORDS_PER_DAY) : END,
  };
}
