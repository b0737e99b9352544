import { Dictionary, withRoom } from './dictionary.ts';
import { Output } from './output.ts';

// A dictionary number takes one 16-bit unit or, as in UTF-16, a pair whose halves cannot be mistaken for anything
// else. A run of numbers can therefore be found by comparing units.
const FIRST_HIGH = 0xc000;
const FIRST_LOW = 0xe000;
const HALF_BITS = 13;

export const widthAt = (units: Uint16Array, at: number): number => (units[at]! < FIRST_HIGH ? 1 : 2);

export function idAt(units: Uint16Array, at: number): number {
  const unit = units[at]!;
  return unit < FIRST_HIGH ? unit : ((unit - FIRST_HIGH) << HALF_BITS) | (units[at + 1]! - FIRST_LOW);
}

/** Returns where the next number goes. */
export function putId(units: Uint16Array | number[], at: number, id: number): number {
  if (id < FIRST_HIGH) {
    units[at] = id;
    return at + 1;
  }
  units[at] = FIRST_HIGH + (id >> HALF_BITS);
  units[at + 1] = FIRST_LOW + (id & ((1 << HALF_BITS) - 1));
  return at + 2;
}

let encoded = Buffer.alloc(0);
const decoded = new Output();

/** A list of texts, each kept as the dictionary numbers of its pieces. */
export class CodedTexts {
  readonly dictionary: Dictionary;
  units: Uint16Array;
  /** Text n lies from `starts[n]` up to `starts[n + 1]`. */
  starts: Uint32Array;
  count: number;
  #view?: DataView;

  constructor(
    dictionary = new Dictionary(),
    units: Uint16Array = new Uint16Array(0),
    starts: Uint32Array = new Uint32Array(1),
  ) {
    this.dictionary = dictionary;
    this.units = units;
    this.starts = starts;
    this.count = starts.length - 1;
  }

  /** `separator` is an ASCII character that stands between the pieces, and is not kept. */
  add(text: string, separator: string): void {
    if (encoded.length < text.length * 3) encoded = Buffer.alloc(text.length * 6);
    const bytes = encoded;
    const length = bytes.write(text);
    const cut = separator.charCodeAt(0);
    let end = this.#reserve(length + 1);
    for (let from = 0, to = 0; from < length; from = ++to) {
      while (to < length && bytes[to] !== cut) to++;
      if (to > from) end = putId(this.units, end, this.dictionary.intern(bytes, from, to));
    }
    this.starts[++this.count] = end;
  }

  /** Returns the function that adds a text of `other`, without cutting it up again. */
  copierFrom({ dictionary, units, starts }: CodedTexts): (text: number) => void {
    const renumbered = new Uint32Array(dictionary.size);
    return (text) => {
      const to = starts[text + 1]!;
      let end = this.#reserve((to - starts[text]!) * 2);
      for (let at = starts[text]!; at < to; at += widthAt(units, at)) {
        const id = idAt(units, at);
        renumbered[id] ||= this.dictionary.internFrom(dictionary, id) + 1;
        end = putId(this.units, end, renumbered[id]! - 1);
      }
      this.starts[++this.count] = end;
    };
  }

  /**
   * The texts of these records, each of which has `perRecord`, in this order. Pieces are numbered again, the commonest
   * first, so that those take one unit and lie together in the processor's cache.
   */
  select(records: number[], perRecord: number): CodedTexts {
    const { dictionary, units, starts } = this;
    const counts = new Uint32Array(dictionary.size);
    let length = 0;
    for (const record of records) {
      const to = starts[(record + 1) * perRecord]!;
      for (let at = starts[record * perRecord]!; at < to; at += widthAt(units, at), length++)
        counts[idAt(units, at)]!++;
    }
    const common = new Dictionary();
    const recurring = Array.from(counts.keys()).filter((id) => counts[id]! > 1);
    for (const id of recurring.sort((a, b) => counts[b]! - counts[a]!)) common.internFrom(dictionary, id);

    const selected = new CodedTexts(common, new Uint16Array(2 * length));
    const copy = selected.copierFrom(this);
    for (const record of records) for (let text = 0; text < perRecord; text++) copy(record * perRecord + text);
    const end = selected.starts[selected.count]!;
    return new CodedTexts(common, selected.units.subarray(0, end), selected.starts.subarray(0, selected.count + 1));
  }

  isEmpty(text: number): boolean {
    return this.starts[text] === this.starts[text + 1];
  }

  write(text: number, output: Output): void {
    const { units } = this;
    const { bytes, starts } = this.dictionary;
    this.#view ??= new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const view = this.#view;
    for (let at = this.starts[text]!, to = this.starts[text + 1]!; at < to; at += widthAt(units, at)) {
      const id = idAt(units, at);
      output.copy(view, starts[id]!, starts[id + 1]! - starts[id]!);
    }
  }

  read(text: number): string {
    this.write(text, decoded);
    return decoded.takeText();
  }

  /** Makes room for one more text of up to this many units, and returns where it starts. */
  #reserve(units: number): number {
    const start = this.starts[this.count]!;
    this.units = withRoom(this.units, start + units);
    this.starts = withRoom(this.starts, this.count + 2);
    return start;
  }
}
