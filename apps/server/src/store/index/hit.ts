import { LISTING_TEXTS, type Segment } from './segment.ts';

/** A record that a search found. Its texts are decoded only when they are asked for. */
export class Hit {
  readonly position: number;
  readonly #segment: Segment;
  readonly #text: number;

  constructor(segment: Segment, record: number) {
    this.position = segment.positions[record]!;
    this.#segment = segment;
    this.#text = record * LISTING_TEXTS;
  }

  /** The list row, as JSON. */
  get row(): string {
    return this.#segment.listing.read(this.#text);
  }

  /** A recall's whole `modelOrLot`, where it lists several. */
  get models(): string | null {
    const { listing } = this.#segment;
    return listing.isEmpty(this.#text + 1) ? null : listing.read(this.#text + 1);
  }

  /** Writes the list row as UTF-8, and returns where it ends. */
  writeRow(into: DataView, offset: number): number {
    return this.#segment.listing.write(this.#text, into, offset);
  }
}
