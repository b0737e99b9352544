import type { ContentItem } from '@consumer-safety/core/content/item';
import { toResult } from '../kit/record.ts';
import { Row } from '../kit/row.ts';
import { type RowResult, UnreadableInput } from '../kit/source.ts';

export type Rows = [position: string, fields: unknown][];

/** One reply's rows, and how many the whole list has where the publisher says so. */
export interface Listing {
  rows: Rows;
  total?: number;
}

export function countIn(value: unknown): number | undefined {
  return /^\d+$/.test(String(value)) ? Number(value) : undefined;
}

export function recordsOf(rows: Rows, toRecord: (row: Row) => ContentItem): RowResult[] {
  return rows.map(([position, fields]) => toResult(position, () => toRecord(new Row(fields))));
}

/**
 * Tells whether a page ends its list. Pages are numbered from 1, and the first comes first, since a service may send
 * fewer rows than were asked for and only that page shows how many.
 */
export function lastPageTest(asked: number): (listing: Listing, page: number) => boolean {
  let size = asked;
  return ({ rows, total }, page) => {
    if (rows.length === 0 && (page - 1) * asked < (total ?? 0)) {
      throw new UnreadableInput(`it counts ${total} rows, and page ${page} has none in the known shape`);
    }
    if (rows.length === 0 || total === undefined) return rows.length < asked;
    if (page === 1) size = rows.length;
    return page * size >= total;
  };
}

/** Every row of a list that is short, in no dependable order, or of use only as a whole. */
export async function wholeList(size: number, fetch: (page: number) => Promise<Listing>): Promise<Rows> {
  const rows: Rows = [];
  const isLast = lastPageTest(size);
  let previous: string | undefined;
  for (let page = 1; ; page++) {
    const listing = await fetch(page);
    const content = JSON.stringify(listing.rows);
    if (content === previous) throw new UnreadableInput(`it ignores the page number: page ${page} repeats the last`);
    previous = content;
    for (const [position, fields] of listing.rows) rows.push([`page ${page}, ${position}`, fields]);
    if (isLast(listing, page)) return rows;
  }
}
