import type { StoredSegment } from './segment-table.ts';

/** Gives a segment's memory. A thread that serves beside others asks the main one, so that there is one copy. */
export type SegmentSource = (segment: StoredSegment) => Promise<SharedArrayBuffer>;

export class SegmentCache {
  readonly #load: SegmentSource;
  readonly #buffers = new Map<string, Promise<SharedArrayBuffer>>();

  constructor(load: SegmentSource) {
    this.#load = load;
  }

  get(segment: StoredSegment): Promise<SharedArrayBuffer> {
    let buffer = this.#buffers.get(segment.id);
    if (!buffer) {
      buffer = this.#load(segment);
      this.#buffers.set(segment.id, buffer);
      buffer.catch(() => this.#buffers.delete(segment.id));
    }
    return buffer;
  }

  keepOnly(segments: StoredSegment[]): void {
    for (const id of this.#buffers.keys()) if (!segments.some((each) => each.id === id)) this.#buffers.delete(id);
  }
}
