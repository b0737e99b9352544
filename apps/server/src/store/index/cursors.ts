import { FIELD_BITS } from './segment.ts';

export const END = 1 << 26;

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
  readonly #postings: Int32Array;
  readonly #end: number;
  readonly #fields: number;
  #at: number;
  #current = -1;

  constructor(postings: Int32Array, start: number, end: number, fields: number) {
    this.cost = end - start;
    this.#postings = postings;
    this.#end = end;
    this.#fields = fields;
    this.#at = start;
  }

  seek(record: number): number {
    if (this.#current >= record) return this.#current;
    const postings = this.#postings;
    const end = this.#end;
    const fields = this.#fields;
    let at = this.#skipTo(record);
    while (at < end && (postings[at]! & fields) === 0) at++;
    this.#at = at;
    this.#current = at < end ? postings[at]! >> FIELD_BITS : END;
    return this.#current;
  }

  accepts(record: number): boolean {
    return this.seek(record) === record;
  }

  /** Gallops, since the record is usually near. */
  #skipTo(record: number): number {
    const postings = this.#postings;
    const wanted = record << FIELD_BITS;
    let low = this.#at;
    let high = low;
    for (let step = 1; high < this.#end && postings[high]! < wanted; step *= 2) {
      low = high + 1;
      high += step;
    }
    high = Math.min(high, this.#end);
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (postings[middle]! < wanted) low = middle + 1;
      else high = middle;
    }
    return low;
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
