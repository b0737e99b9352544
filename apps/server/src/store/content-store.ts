import type { ContentItem } from '@consumer-safety/core/content/item';
import type { Day } from '@consumer-safety/core/values/day';

export interface WriteCounts {
  added: number;
  changed: number;
  unchanged: number;
}

/** A record's latest state. `item` is null once it is removed. */
export interface Change {
  revision: number;
  id: string;
  item: ContentItem | null;
}

export interface SourceTotals {
  sourceId: string;
  records: number;
  newestAt: Day | null;
}

/** Named bytes kept beside the records: indexes that can be rebuilt, cached replies, the state of each source. */
export interface BlobStore {
  get(key: string): Promise<Uint8Array | undefined>;
  keys(prefix: string): Promise<string[]>;
  /** Writes all or none. A null value deletes its key. */
  put(entries: Iterable<[key: string, value: Uint8Array | null]>): Promise<void>;
}

export interface Lease {
  /** False once the lease has run out and passed to someone else. */
  renew(): Promise<boolean>;
  release(): Promise<void>;
}

/** The records, on SQLite or PostgreSQL. Whatever is derived from them follows `changesSince`. */
export interface ContentStore {
  readonly storeId: string;
  readonly blobs: BlobStore;
  /** Adds or replaces records by id in one transaction: if `items` throws, nothing changes. */
  write(items: AsyncIterable<ContentItem> | Iterable<ContentItem>): Promise<WriteCounts>;
  remove(ids: string[]): Promise<void>;
  /** The records that exist, in the order asked. */
  getMany(ids: string[]): Promise<ContentItem[]>;
  idsOf(sourceId: string): Promise<string[]>;
  totals(): Promise<SourceTotals[]>;
  /** Rises with every added, changed or removed record, in the order of commits. 0 in a new store. */
  revision(): Promise<number>;
  /** At most `limit` changes after `revision`, oldest first, each id once. */
  changesSince(revision: number, limit: number): Promise<Change[]>;
  /** An exclusive hold on `name` among all processes that share the store, or undefined if another has it. */
  lease(name: string, durationMs: number): Promise<Lease | undefined>;
  close(): Promise<void>;
}
