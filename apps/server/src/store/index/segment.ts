import { FIELDS } from '@consumer-safety/core/search/match';
import { CodedTexts } from './coded-texts.ts';
import { Dictionary } from './dictionary.ts';

/** A record's texts in `tokens`: its fields, and then the words that corrections draw on. */
export const TOKEN_TEXTS = FIELDS.length + 1;
export const WORDS = FIELDS.length;

/** A record's texts in `listing`: the head and tail of its list row, and if it has several models, those as written and as compared. */
export const LISTING_TEXTS = 4;

/** A Hangul syllable with this after it is the token under which everything that begins with the syllable is posted. */
export const OPEN_MARK = '*';

/** The arrays of a segment, in their stored order. With any change to a segment's form, raise `FORMAT` in core's `document.ts`. */
const LAYOUT = {
  /** From the highest down. A record's number is its place here. */
  positions: Float64Array,
  /** The positions in older segments that no longer count. */
  removed: Float64Array,
  postings: Uint16Array,
  postingSkips: Int32Array,
  postingStarts: Uint32Array,
  tokenBytes: Uint8Array,
  tokenStarts: Uint32Array,
  tokenSlots: Uint32Array,
  tokenUnits: Uint16Array,
  tokenTextStarts: Uint32Array,
  pieceBytes: Uint8Array,
  pieceStarts: Uint32Array,
  listingUnits: Uint16Array,
  listingStarts: Uint32Array,
};

export type SegmentArrays = { [Name in keyof typeof LAYOUT]: (typeof LAYOUT)[Name]['prototype'] };

export type Postings = Pick<SegmentArrays, 'postings' | 'postingSkips' | 'postingStarts'>;

const NAMES = Object.keys(LAYOUT) as (keyof SegmentArrays)[];
const ALIGNMENT = 8;
const paddingAfter = (length: number): number => (ALIGNMENT - (length % ALIGNMENT)) % ALIGNMENT;

/** The stored form, as runs of bytes: every array's length, and then the arrays. */
export function bytesOf(arrays: SegmentArrays): Uint8Array[] {
  const lengths = Float64Array.from(NAMES, (name) => arrays[name].length);
  return [lengths, ...NAMES.map((name) => arrays[name])].flatMap(({ buffer, byteOffset, byteLength }) => [
    new Uint8Array(buffer, byteOffset, byteLength),
    new Uint8Array(paddingAfter(byteLength)),
  ]);
}

export function arraysIn(buffer: SharedArrayBuffer): SegmentArrays {
  const lengths = new Float64Array(buffer, 0, NAMES.length);
  let offset = lengths.byteLength;
  const entries = NAMES.map((name, index) => {
    const array = new LAYOUT[name](buffer as unknown as ArrayBuffer, offset, lengths[index]);
    offset += array.byteLength + paddingAfter(array.byteLength);
    return [name, array];
  });
  return Object.fromEntries(entries);
}

/** A part of the search index, which never changes. Reading it copies nothing, so threads share its memory. */
export class Segment {
  readonly positions: Float64Array;
  readonly removed: Float64Array;
  readonly postings: Postings;
  readonly tokens: CodedTexts;
  readonly listing: CodedTexts;

  constructor(arrays: SegmentArrays) {
    this.positions = arrays.positions;
    this.removed = arrays.removed;
    this.postings = arrays;
    const tokens = new Dictionary(arrays.tokenBytes, arrays.tokenStarts, arrays.tokenSlots);
    this.tokens = new CodedTexts(tokens, arrays.tokenUnits, arrays.tokenTextStarts);
    const pieces = new Dictionary(arrays.pieceBytes, arrays.pieceStarts);
    this.listing = new CodedTexts(pieces, arrays.listingUnits, arrays.listingStarts);
  }

  /** The number of the first record whose position is below this one. */
  firstBelow(position: number): number {
    let low = 0;
    let high = this.positions.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.positions[middle]! < position) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  /** Its records that one of these newer segments has removed. */
  removedBy(newer: Segment[]): Set<number> {
    const records = new Set<number>();
    for (const { removed } of newer) {
      for (const position of removed) {
        const record = this.firstBelow(position) - 1;
        if (this.positions[record] === position) records.add(record);
      }
    }
    return records;
  }
}
