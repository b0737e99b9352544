import { withModelFirst } from '@consumer-safety/core/search/wanted-model';
import type { CodedTexts } from './coded-texts.ts';
import type { Output } from './output.ts';
import { LISTING_TEXTS, type Segment } from './segment.ts';

const [HEAD, TAIL, MODELS, COMPARABLE_MODELS] = [0, 1, 2, 3];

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

  writeRow(output: Output, wantedModel?: (comparable: string) => number): void {
    const listing = this.#listing;
    const texts = this.#texts;
    const first =
      wantedModel && !listing.isEmpty(texts + MODELS) && wantedModel(listing.read(texts + COMPARABLE_MODELS));
    listing.write(texts + HEAD, output);
    if (first) output.writeText(rowTail(withModelFirst(listing.read(texts + MODELS), first)));
    else listing.write(texts + TAIL, output);
  }
}
