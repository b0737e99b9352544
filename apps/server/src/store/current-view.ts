import type { Reads } from '@consumer-safety/service/database';
import type { SourceTotals } from './content-store.ts';
import { type LiveSegment, liveSegments } from './index/find.ts';
import { arraysIn, Segment } from './index/segment.ts';
import type { SegmentCache } from './index/segment-cache.ts';
import { listSegments } from './index/segment-table.ts';
import { readMeta, requireOwnIndex } from './meta.ts';
import { sharedRead } from './shared-read.ts';

// Shorter than it takes anyone to learn that a write has ended.
const TRUSTED_MS = 10;

/** The index and the totals. The totals are read first, so that no answer names a source as fresher than it was searched. */
export interface View {
  generation: string;
  segments: LiveSegment[];
  totals: SourceTotals[];
}

async function readTotals(sql: Reads): Promise<SourceTotals[]> {
  const rows = await sql.rows<[string, number, number, string | null, string | null]>(
    'SELECT source_id, records, recalls, newest_at, updated_at FROM totals LEFT JOIN sources ON id = source_id ORDER BY source_id',
  );
  return rows.map(([sourceId, records, recalls, newestAt, updatedAt]) => ({
    sourceId,
    records,
    recalls,
    newestAt,
    updatedAt,
  }));
}

/** Follows the writes of every process. While the database is slow, away or indexed by another release, the last view goes on serving. */
export class CurrentView {
  readonly #sql: Reads;
  readonly #cache: SegmentCache;
  #view?: View;
  #readAt = Number.NEGATIVE_INFINITY;
  #writtenAt = 0;
  readonly #refresh = sharedRead(() => this.#catchUp());

  constructor(sql: Reads, cache: SegmentCache) {
    this.#sql = sql;
    this.#cache = cache;
  }

  get(): View | Promise<View> {
    const trusted = this.#readAt > this.#writtenAt && performance.now() < this.#readAt + TRUSTED_MS;
    return this.#view && trusted ? this.#view : this.#refresh();
  }

  /** A write of our own shows at once. */
  noteWrite(): void {
    this.#writtenAt = performance.now();
  }

  async #catchUp(): Promise<View> {
    for (let startedAt = performance.now(); ; startedAt = performance.now()) {
      this.#view = await this.#read();
      this.#readAt = performance.now();
      if (startedAt > this.#writtenAt) return this.#view;
    }
  }

  async #read(): Promise<View> {
    const generation = (await readMeta(this.#sql, 'generation')) ?? '';
    if (generation === this.#view?.generation) return this.#view;
    const totals = await readTotals(this.#sql);
    const stored = await listSegments(this.#sql);
    // Asked after the listing, which a reindex may precede. Read with our tokens and layout, its segments would find nothing.
    await requireOwnIndex(this.#sql);
    try {
      const buffers = await Promise.all(stored.map((segment) => this.#cache.get(segment)));
      this.#cache.keepOnly(stored);
      return { generation, totals, segments: liveSegments(buffers.map((buffer) => new Segment(arraysIn(buffer)))) };
    } catch (error) {
      const mergedMeanwhile = generation !== (await readMeta(this.#sql, 'generation'));
      if (mergedMeanwhile) return this.#read();
      throw error;
    }
  }
}
