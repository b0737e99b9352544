import type { CodedTexts } from './coded-texts.ts';
import { SLACK } from './dictionary.ts';
import { LISTING_TEXTS, type Segment } from './segment.ts';

const [HEAD, TAIL, MODELS] = [0, 1, 2];
const COMMA = 0x2c;

/** How a list row's JSON ends. The models are kept last, so that a search can put them in another order without parsing. */
export function rowTail(modelOrLot: string | undefined): string {
  return modelOrLot === undefined ? '}' : `,"modelOrLot":${JSON.stringify(modelOrLot)}}`;
}

/** A record that a search found. Its texts are decoded only when they are asked for. */
export class Hit {
  readonly position: number;
  readonly #listing: CodedTexts;
  readonly #texts: number;

  constructor(segment: Segment, record: number) {
    this.position = segment.positions[record]!;
    this.#listing = segment.listing;
    this.#texts = record * LISTING_TEXTS;
  }

  /** The list row, as JSON. */
  get row(): string {
    return this.#listing.read(this.#texts + HEAD) + this.#listing.read(this.#texts + TAIL);
  }

  /** The hits' list rows with a comma between them, between two texts, as UTF-8. `reorder` may give a row other models. */
  static serialise(
    before: string,
    hits: Hit[],
    after: string,
    reorder: (models: string) => string | undefined,
  ): Buffer {
    let size = Buffer.byteLength(before) + Buffer.byteLength(after) + hits.length + SLACK;
    const tails = hits.map((hit) => {
      const [listing, texts] = [hit.#listing, hit.#texts];
      const models = listing.isEmpty(texts + MODELS) ? undefined : reorder(listing.read(texts + MODELS));
      const tail = models && rowTail(models);
      size += listing.byteLength(texts + HEAD) + (tail ? Buffer.byteLength(tail) : listing.byteLength(texts + TAIL));
      return tail;
    });
    const bytes = Buffer.allocUnsafe(size);
    const view = new DataView(bytes.buffer, bytes.byteOffset, size);
    let end = bytes.write(before);
    for (const [index, hit] of hits.entries()) {
      if (index > 0) bytes[end++] = COMMA;
      const tail = tails[index];
      end = hit.#listing.write(hit.#texts + HEAD, view, end);
      end = tail ? end + bytes.write(tail, end) : hit.#listing.write(hit.#texts + TAIL, view, end);
    }
    return bytes.subarray(0, end + bytes.write(after, end));
  }
}
