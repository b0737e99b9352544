import { FIELDS, type Field } from '@consumer-safety/core/search/match';
import { CodedTexts } from './coded-texts.ts';
import { type Dictionary, SLACK } from './dictionary.ts';
import { postingsOf } from './postings.ts';
import { LISTING_TEXTS, type Segment, type SegmentArrays, TOKEN_TEXTS } from './segment.ts';

/** What the index holds of a record. */
export interface Entry {
  /** Tokens with a space between them, as are `words`. */
  fields: Record<Field, string>;
  words: string;
  /** Pieces with `CUT` between them. */
  listing: [head: string, tail: string, models: string, comparableModels: string];
}

/** JSON never holds it unescaped. */
export const CUT = '\0';

const usedBytes = ({ bytes, starts, size }: Dictionary): Uint8Array => bytes.subarray(0, starts[size]! + SLACK);
const usedStarts = ({ starts, size }: Dictionary): Uint32Array => starts.subarray(0, size + 1);

/** Takes additions and removals in any order, the last for a position winning, and makes one segment of them. */
export class SegmentBuilder {
  readonly #tokens = new CodedTexts();
  readonly #listing = new CodedTexts();
  /** Each position's record, numbered in order of addition. */
  readonly #records = new Map<number, number>();
  readonly #removed = new Set<number>();

  get isEmpty(): boolean {
    return this.#records.size + this.#removed.size === 0;
  }

  add(position: number, { fields, words, listing }: Entry): void {
    this.#records.set(position, this.#tokens.count / TOKEN_TEXTS);
    for (const field of FIELDS) this.#tokens.add(fields[field], ' ');
    this.#tokens.add(words, ' ');
    for (const text of listing) this.#listing.add(text, CUT);
  }

  remove(position: number): void {
    this.#records.delete(position);
    this.#removed.add(position);
  }

  /** Adds what counts in these segments, given oldest first. With `whole`, no older segment is left to remove from. */
  merge(segments: Segment[], whole: boolean): void {
    for (const [index, segment] of segments.entries()) {
      if (!whole) for (const position of segment.removed) this.#removed.add(position);
      const removed = segment.removedBy(segments.slice(index + 1));
      const copyTokens = this.#tokens.copierFrom(segment.tokens);
      const copyListing = this.#listing.copierFrom(segment.listing);
      for (const [record, position] of segment.positions.entries()) {
        if (removed.has(record)) continue;
        this.#records.set(position, this.#tokens.count / TOKEN_TEXTS);
        for (let text = 0; text < TOKEN_TEXTS; text++) copyTokens(record * TOKEN_TEXTS + text);
        for (let text = 0; text < LISTING_TEXTS; text++) copyListing(record * LISTING_TEXTS + text);
      }
    }
  }

  finish(): SegmentArrays {
    const positions = Float64Array.from(this.#records.keys()).sort().reverse();
    const order = Array.from(positions, (position) => this.#records.get(position)!);
    const tokens = this.#tokens.select(order, TOKEN_TEXTS);
    const listing = this.#listing.select(order, LISTING_TEXTS);
    return {
      positions,
      removed: Float64Array.from(this.#removed),
      ...postingsOf(tokens),
      tokenBytes: usedBytes(tokens.dictionary),
      tokenStarts: usedStarts(tokens.dictionary),
      tokenSlots: tokens.dictionary.slots,
      tokenUnits: tokens.units,
      tokenTextStarts: tokens.starts,
      pieceBytes: usedBytes(listing.dictionary),
      pieceStarts: usedStarts(listing.dictionary),
      listingUnits: listing.units,
      listingStarts: listing.starts,
    };
  }
}
