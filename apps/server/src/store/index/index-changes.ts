import type { ContentItem } from '@consumer-safety/core/content/item';
import { entryOf } from './entry.ts';
import { SegmentBuilder } from './segment-builder.ts';

const RECORDS_IN_A_RUN = 100;

/** What one write does to the index. Records are indexed a run at a time, which keeps each step's tables in the processor's cache. */
export class IndexChanges {
  readonly #builder = new SegmentBuilder();
  readonly #waiting = new Map<number, { item: ContentItem; others?: ContentItem[] }>();

  /** `others` are the notices of the same recall that this one is listed for. */
  add(position: number, item: ContentItem, others?: ContentItem[]): void {
    if (this.#waiting.set(position, { item, others }).size === RECORDS_IN_A_RUN) this.#indexWaiting();
  }

  remove(position: number): void {
    this.#waiting.delete(position);
    this.#builder.remove(position);
  }

  builder(): SegmentBuilder {
    this.#indexWaiting();
    return this.#builder;
  }

  #indexWaiting(): void {
    const entries = [...this.#waiting].map(([position, { item, others }]) => ({
      position,
      entry: entryOf(item, others),
    }));
    for (const { position, entry } of entries) this.#builder.add(position, entry);
    this.#waiting.clear();
  }
}
