export const ABSENT = -1;

const MOST_FILLED = 0.8;

/** Text is copied 16 bytes at a time, which may touch up to 15 past its end. */
export const SLACK = 15;

/** The same values, in an array with room for at least `length`. */
export function withRoom<T extends Uint8Array | Uint16Array | Uint32Array>(array: T, length: number): T {
  if (length <= array.length) return array;
  const larger = new (array.constructor as new (length: number) => T)(Math.ceil(length * 1.5));
  larger.set(array);
  return larger;
}

/** Numbers distinct runs of bytes in their order of arrival. It is made of typed arrays, so that threads can share it. */
export class Dictionary {
  size: number;
  bytes: Uint8Array;
  /** Entry n lies from `starts[n]` up to `starts[n + 1]`. */
  starts: Uint32Array;
  /** An open-addressed hash table of each entry's number plus one. */
  slots: Uint32Array;

  constructor(
    bytes: Uint8Array = new Uint8Array(SLACK),
    starts: Uint32Array = new Uint32Array(1),
    slots: Uint32Array = new Uint32Array(16),
  ) {
    this.size = starts.length - 1;
    this.bytes = bytes;
    this.starts = starts;
    this.slots = slots;
  }

  find(source: Uint8Array, from: number, to: number): number {
    return this.slots[this.#slotOf(source, from, to)]! - 1;
  }

  intern(source: Uint8Array, from: number, to: number): number {
    const slot = this.#slotOf(source, from, to);
    if (this.slots[slot]) return this.slots[slot]! - 1;
    const id = this.size++;
    let end = this.starts[id]!;
    this.bytes = withRoom(this.bytes, end + to - from + SLACK);
    for (let at = from; at < to; at++) this.bytes[end++] = source[at]!;
    this.starts = withRoom(this.starts, id + 2);
    this.starts[id + 1] = end;
    this.slots[slot] = id + 1;
    if (this.size > this.slots.length * MOST_FILLED) this.#rehash();
    return id;
  }

  internFrom(other: Dictionary, id: number): number {
    return this.intern(other.bytes, other.starts[id]!, other.starts[id + 1]!);
  }

  text(id: number): string {
    const start = this.starts[id]!;
    return Buffer.from(this.bytes.buffer, this.bytes.byteOffset + start, this.starts[id + 1]! - start).toString();
  }

  #slotOf(source: Uint8Array, from: number, to: number): number {
    const { bytes, starts, slots } = this;
    const mask = slots.length - 1;
    // FNV-1a
    let hash = 0x811c9dc5 | 0;
    for (let at = from; at < to; at++) hash = Math.imul(hash ^ source[at]!, 0x01000193);
    for (let slot = (hash ^ (hash >>> 15)) & mask; ; slot = (slot + 1) & mask) {
      const entry = slots[slot]!;
      if (entry === 0) return slot;
      let own = starts[entry - 1]!;
      if (starts[entry]! - own !== to - from) continue;
      let at = from;
      while (at < to && source[at] === bytes[own++]) at++;
      if (at === to) return slot;
    }
  }

  #rehash(): void {
    this.slots = new Uint32Array(this.slots.length * 2);
    for (let id = 0; id < this.size; id++) {
      this.slots[this.#slotOf(this.bytes, this.starts[id]!, this.starts[id + 1]!)] = id + 1;
    }
  }
}
