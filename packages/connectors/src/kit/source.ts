import type { ContentItem } from '@consumer-safety/core/content/item';
import type { Bilingual } from '@consumer-safety/core/values/language';
import type { Live } from './live.ts';

/** A file or reply as a whole cannot be used. The message names the cause. */
export class UnreadableInput extends Error {}

/** One row cannot be used. The message names the cause. */
export class RefusedRow extends Error {}

/** The longest real row has about 110,000 characters. */
export const MAX_ROW_LENGTH = 4_000_000;
export const MAX_NESTING = 32;

export type Bytes = AsyncIterable<Uint8Array>;

export interface RecordRow {
  /** Where a person would look for the row, such as "line 12". */
  position: string;
  item: ContentItem;
  /** How many of the publisher's rows the record groups. */
  rows: number;
  /** The id that the record had if it was published before its key. A record stored under that id is updated. */
  provisionalId?: string;
  /** Marks a record that lacks some of its details, and so never replaces a stored one. */
  summary?: boolean;
  /** Marks an id that its body chose, and that another body may have chosen too. */
  chosenId?: boolean;
}

export type RowResult =
  | RecordRow
  | { position: string; refused: string }
  | { /** The id of a record that the publisher has taken back and no longer lists. */ withdraws: string };

export interface Source {
  id: string;
  publisher: Bilingual;
  homepage?: string;
  /** The terms of reuse, with any credit that they demand. */
  licence: Bilingual;
  /** Marks a source of only cases, comparisons or notes, which a product check does not miss. */
  hasNoRecalls?: boolean;
  /** Reads a file or reply in the publisher's shape. Throws `UnreadableInput`. */
  read(bytes: Bytes): AsyncIterable<RowResult>;
  /** Absent where the publisher only hands over files. */
  live?: Live;
}
