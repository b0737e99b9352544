import type { ContentItem, Recall } from '@consumer-safety/core/content/item';
import type { SearchIndex } from '@consumer-safety/core/search/search';
import type { Day } from '@consumer-safety/core/values/day';
import type { Hit } from './index/hit.ts';
import type { SegmentCache } from './index/segment-cache.ts';

export type WriteOutcome = 'added' | 'changed' | 'unchanged';

/** Small JSON values that are kept beside the records, by kind and key: a source's progress, a registry's answer. */
export interface Notes {
  get<T>(kind: string, key: string): Promise<T | undefined>;
  all<T>(kind: string): Promise<Map<string, T>>;
  put(kind: string, key: string, value: unknown): Promise<void>;
  remove(kind: string, key: string): Promise<void>;
}

export interface Writer {
  /** They are committed with the records, or not at all. */
  notes: Notes;
  idsOf(sourceId: string): Promise<string[]>;
  /** Adds a record, or replaces the one with its id. */
  put(item: ContentItem): Promise<WriteOutcome>;
  get(id: string): Promise<ContentItem | undefined>;
  markUpdated(sourceId: string, at: string): Promise<void>;
}

export interface SourceTotals {
  sourceId: string;
  records: number;
  recalls: number;
  newestAt: Day | null;
  updatedAt: string | null;
}

export type StoredHit = Hit;

export interface ContentStore {
  readonly storeId: string;
  readonly notes: Notes;
  /** The index's memory, for sharing with other threads. */
  readonly segments: SegmentCache;
  /** Takes or renews a lease, unless another holder's still runs at `now`. It holds across every server of the store. */
  claim(name: string, holder: string, now: number, until: number): Promise<boolean>;
  release(name: string, holder: string): Promise<void>;
  /** One transaction: if `work` throws or the process dies, nothing changes. Writes take turns, so never wait on the network in one. */
  write<T>(work: (writer: Writer) => Promise<T>): Promise<T>;
  /** Makes searches faster after many writes. It changes no result. */
  compact(): Promise<void>;
  get(id: string): Promise<ContentItem | undefined>;
  /** The recall, and after it every notice that has its `recallKey`. A search lists one of them for all. */
  noticesOf(recall: Recall): Promise<Recall[]>;
  /** Every record as of one moment, in order of arrival. */
  forEach(visit: (item: ContentItem) => unknown): Promise<void>;
  /** At most `limit` records that were added or changed after `revision`, oldest change first. */
  changesSince(revision: number, limit: number): Promise<{ revision: number; item: ContentItem }[]>;
  /** Changes with every write to records or sources, so what was made from them can be kept until then. */
  generation(): Promise<string>;
  /** The search index as it now stands. Ask again for each request. */
  index(): Promise<SearchIndex<StoredHit>>;
  totals(): Promise<SourceTotals[]>;
  close(): Promise<void>;
}
