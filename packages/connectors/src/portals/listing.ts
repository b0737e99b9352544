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

export async function gather(rows: AsyncIterable<Rows[number]>): Promise<Rows> {
  const all: Rows = [];
  for await (const row of rows) all.push(row);
  return all;
}

export function countIn(value: unknown): number | undefined {
  return /^\d+$/.test(String(value)) ? Number(value) : undefined;
}

export function recordsOf(rows: Rows, toRecord: (row: Row) => ContentItem): RowResult[] {
  return rows.map(([position, fields]) => toResult(position, () => toRecord(new Row(fields))));
}

/** Whether a page, numbered from 1, ends its list. It holds also where a service sends fewer rows than were asked for. */
export function isLastPage({ rows, total }: Listing, page: number, size: number): boolean {
  const before = (page - 1) * size;
  if (rows.length === 0 && before < (total ?? 0)) {
    throw new UnreadableInput(`it counts ${total} rows, and page ${page} has none in the known shape`);
  }
  if (rows.length === 0 || total === undefined) return rows.length < size;
  return before + rows.length === total || page * rows.length >= total;
}

/** Every row of a list that is short, in no dependable order, or of use only as a whole. */
export async function wholeList(size: number, fetch: (page: number) => Promise<Listing>): Promise<Rows> {
  const rows: Rows = [];
  let previous: string | undefined;
  for (let page = 1; ; page++) {
    const listing = await fetch(page);
    const content = JSON.stringify(listing.rows);
    if (content === previous) throw new UnreadableInput(`it ignores the page number: page ${page} repeats the last`);
    previous = content;
    for (const [position, fields] of listing.rows) rows.push([`page ${page}, ${position}`, fields]);
    if (isLastPage(listing, page, size)) return rows;
  }
}
