import { type ContentItem, ContentItemSchema } from '@consumer-safety/core/content/item';
import * as v from 'valibot';
import { defineStored } from '../storage/stored.ts';

export const MAX_CACHED_ITEMS = 500;
export const OUT_OF_DATE_MS = 24 * 3_600_000;

const CacheSchema = v.object({
  storeId: v.string(),
  /** When the newest records were last fetched. */
  syncedAt: v.nullable(v.number()),
  /** Oldest first. */
  entries: v.array(v.object({ item: ContentItemSchema, savedAt: v.number() })),
});

export type Cache = v.InferOutput<typeof CacheSchema>;
export type CacheEntry = Cache['entries'][number];

export const contentCache = defineStored<Cache>({
  name: 'content-cache.json',
  version: 1,
  schema: CacheSchema,
  empty: { storeId: '', syncedAt: null, entries: [] },
});

/** The cache with these items as its newest. Another store's items are dropped, and then the oldest. */
export function withItems(cache: Cache, storeId: string, items: ContentItem[], now: number): Cache {
  const own = cache.storeId === storeId ? cache : { storeId, syncedAt: null, entries: [] };
  const ids = new Set(items.map(({ id }) => id));
  const entries = [
    ...own.entries.filter(({ item }) => !ids.has(item.id)),
    ...items.map((item) => ({ item, savedAt: now })),
  ];
  return { ...own, entries: entries.slice(-MAX_CACHED_ITEMS) };
}
