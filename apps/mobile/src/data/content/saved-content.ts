import type { SearchProvider } from '@consumer-safety/core/api/search';
import { BundledSnapshotSchema } from '@consumer-safety/core/api/snapshot';
import { GUIDES_SOURCE_ID } from '@consumer-safety/core/content/vocabulary';
import * as v from 'valibot';
import { bookmarks } from '../bookmarks.ts';
import { isOfCurrentStore } from './backend.ts';
import { type Cache, type CacheEntry, contentCache, withItems } from './cache.ts';
import { loadLanguageTools } from './load-language-tools.ts';

export interface SavedContent extends SearchProvider {
  syncedAt: number | null;
  entry(id: string): CacheEntry | undefined;
}

/** Until the first sync, the snapshot that came with the app is the cache. */
async function withBundled(cache: Cache): Promise<Cache> {
  if (cache.syncedAt !== null) return cache;
  const bundled = v.parse(v.nullable(BundledSnapshotSchema), (await import('../bundled/cache.json')).default);
  if (!bundled || !(await isOfCurrentStore(bundled.storeId))) return cache;
  const { entries } = withItems(cache, bundled.storeId, bundled.items, bundled.takenAt);
  return { storeId: bundled.storeId, syncedAt: bundled.takenAt, entries: [...entries, ...cache.entries] };
}

let latest: { from: unknown[]; content: Promise<SavedContent> } | undefined;

async function assemble(stored: Cache, kept: CacheEntry[]): Promise<SavedContent> {
  const [{ GUIDES, localSearch }, cache] = await Promise.all([loadLanguageTools(), withBundled(stored)]);
  const guides = GUIDES.map((item) => ({ item, savedAt: Number.POSITIVE_INFINITY }));
  const fetched = cache.entries.filter(({ item }) => item.sourceId !== GUIDES_SOURCE_ID);
  const listed = new Map([...guides, ...fetched].map((entry) => [entry.item.id, entry]));
  return {
    syncedAt: cache.syncedAt,
    ...localSearch([...listed.values()].map(({ item }) => item)),
    entry: (id) => listed.get(id) ?? kept.find(({ item }) => item.id === id),
  };
}

/** All that can be read with no connection: our guides, the cache and, by id, the bookmarks. */
export async function savedContent(): Promise<SavedContent> {
  const [cache, kept] = await Promise.all([contentCache.read(), bookmarks.read()]);
  const current = await isOfCurrentStore(cache.storeId);
  const from = [cache, kept, current];
  if (!latest?.from.every((part, index) => part === from[index])) {
    const content = assemble(
      current ? cache : { storeId: '', syncedAt: null, entries: [] },
      kept.map(({ item, fetchedAt }) => ({ item, savedAt: fetchedAt })),
    );
    latest = { from, content };
    content.catch(() => {
      latest = undefined;
    });
  }
  return (latest as NonNullable<typeof latest>).content;
}
