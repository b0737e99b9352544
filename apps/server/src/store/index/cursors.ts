import { FIELD_BITS, FIELD_MASK, MAX_RECORDS, SKIP_BITS, STEP_BITS } from './postings.ts';
import type { Postings } from './segment.ts';

const END = MAX_RECORDS;

/** Walks the records of one segment that may meet a condition. Records must be asked about in rising order. */
export interface Cursor {
  /** At most how many records meet it. */
  readonly cost: number;
  /** The first record from this one on that may meet it, or `END`. */
  seek(record: number): number;
  /** Whether the record does meet it. That can cost more, so it is asked only when every other part agrees. */
  accepts(record: number): boolean;
}

/** The records that have a token in one of some fields. */
export class TokenCursor implements Cursor {
  readonly cost: number;
  readonly #postings: Uint16Array;
  readonly #skips: Int32Array;
  readonly #end: number;
  readonly #fields: number;
  /** The next posting to read. */
  #at: number;
  #current = -1;

  constructor({ postings, postingSkips, postingStarts }: Postings, token: number, fields: number) {
    this.#postings = postings;
    this.#skips = postingSkips;
    this.#at = postingStarts[token]!;
    this.#end = postingStarts[token + 1]!;
    this.#fields = fields;
    this.cost = this.#end - this.#at;
  }

  seek(record: number): number {
    if (this.#current >= record) return this.#current;
    this.#skipTowards(record);
    const postings = this.#postings;
    const end = this.#end;
    const fields = this.#fields;
    let current = this.#current;
    for (let at = this.#at; at < end; ) {
      const posting = postings[at++]!;
      current += (posting >> FIELD_BITS) << (posting & FIELD_MASK ? 0 : STEP_BITS);
      if (current < record || (posting & fields) === 0) continue;
      this.#at = at;
      this.#current = current;
      return current;
    }
    this.#current = END;
    return END;
  }

  accepts(record: number): boolean {
    return this.seek(record) === record;
  }

  /** Which of the fields have the token, in the record that was last found. */
  get foundIn(): number {
    return this.#postings[this.#at - 1]! & this.#fields;
  }

  /** Moves to the last skip that is short of the record. It gallops, since the record is usually near. */
  #skipTowards(record: number): void {
    const skips = this.#skips;
    const lastSkip = (this.#end - 1) >> SKIP_BITS;
    const start = this.#at >> SKIP_BITS;
    let skip = start;
    let stride = 1;
    for (; skip + stride <= lastSkip && skips[skip + stride]! < record; stride *= 2) skip += stride;
    for (stride >>= 1; stride > 0; stride >>= 1) {
      if (skip + stride <= lastSkip && skips[skip + stride]! < record) skip += stride;
    }
    if (skip === start) return;
    this.#at = skip << SKIP_BITS;
    this.#current = skips[skip]!;
  }
}

/** The records that every part has, and that pass a last test. */
export class AllCursor implements Cursor {
  readonly cost: number;
  readonly #parts: Cursor[];
  readonly #test: ((record: number) => boolean) | undefined;
  #current = -1;

  constructor(parts: Cursor[], test?: (record: number) => boolean) {
    // The rarest leads. A full sort would cost more than it saves.
    let rarest = 0;
    for (let index = 1; index < parts.length; index++) if (parts[index]!.cost < parts[rarest]!.cost) rarest = index;
    const leader = parts[rarest]!;
    parts[rarest] = parts[0]!;
    parts[0] = leader;
    this.#parts = parts;
    this.cost = parts[0]!.cost;
    this.#test = test;
  }

  seek(record: number): number {
    if (this.#current >= record) return this.#current;
    const parts = this.#parts;
    let candidate = parts[0]!.seek(record);
    for (let index = 1; index < parts.length && candidate !== END; index++) {
      const next = parts[index]!.seek(candidate);
      if (next === candidate) continue;
      candidate = next === END ? END : parts[0]!.seek(next);
      index = 0;
    }
    this.#current = candidate;
    return candidate;
  }

  accepts(record: number): boolean {
    if (this.#current > record) return false;
    for (const part of this.#parts) if (!part.accepts(record)) return false;
    return this.#test === undefined || this.#test(record);
  }
}

export class AnyCursor implements Cursor {
  readonly cost: number;
  readonly #parts: Cursor[];
  /** Where each part stands, which saves asking those that are ahead. */
  readonly #at: number[];

  constructor(parts: Cursor[]) {
    this.cost = parts.reduce((sum, { cost }) => sum + cost, 0);
    this.#parts = parts;
    this.#at = parts.map(() => -1);
  }

  seek(record: number): number {
    const at = this.#at;
    let first = END;
    for (let index = 0; index < at.length && first > record; index++) {
      if (at[index]! < record) at[index] = this.#parts[index]!.seek(record);
      first = Math.min(first, at[index]!);
    }
    return first;
  }

  accepts(record: number): boolean {
    const at = this.#at;
    for (let index = 0; index < at.length; index++) {
      if (at[index]! <= record && this.#parts[index]!.accepts(record)) return true;
    }
    return false;
  }
}
