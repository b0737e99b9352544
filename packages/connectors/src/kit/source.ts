import type { ContentItem } from '@consumer-safety/core/content/item';
import type { Scope } from '@consumer-safety/core/content/vocabulary';
import type { Bilingual } from '@consumer-safety/core/values/language';

/** A file or reply as a whole cannot be used. The message names the cause. */
export class UnreadableInput extends Error {}

/**
 * What became of a publisher's row. `rows` counts the rows behind a record that groups several (1 if absent), and
 * `position` is where a person would look for it, such as "line 12".
 */
export type RowResult = { item: ContentItem; rows?: number } | { refused: string; position: string };

/** Bytes that can be read from their start more than once. */
export interface Input {
  name: string;
  open(): AsyncIterable<Uint8Array>;
}

export interface Source {
  id: string;
  publisher: Bilingual;
  scope: Scope;
  homepage?: string;
  licence: Bilingual;
  /** Reads a file in the publisher's shape into valid records. Throws `UnreadableInput`. */
  read(input: Input): AsyncIterable<RowResult>;
}
