import type { SearchRequest } from '@consumer-safety/core/api/search';
import { type ListRow, ListRowSchema } from '@consumer-safety/core/content/list-row';
import { INTERESTS, type Interest } from '@consumer-safety/core/content/vocabulary';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';
import { preferences } from '../preferences.ts';
import { defineStored } from '../storage/stored.ts';
import { knownBackend, useBackend } from './backend.ts';
import { type ItemList, prefetchItemList, useItemList } from './use-item-list.ts';

/** The feed's first page as it last arrived, which the next launch shows while it asks again. */
export const lastFeed = defineStored({
  name: 'last-feed.json',
  version: 1,
  schema: v.nullable(
    v.object({
      storeId: v.string(),
      interests: v.array(v.picklist(INTERESTS)),
      rows: v.array(ListRowSchema),
      fetchedAt: v.number(),
    }),
  ),
  empty: null,
});

function feedOf(interests: Interest[]): SearchRequest {
  return { type: ['recall', 'safety', 'prevention'], category: interests };
}

/** Asks for the feed, and resolves once Home can be drawn with what it showed last. */
export async function prepareFeed(): Promise<unknown> {
  const asked = preferences.read().then(({ interests }) => prefetchItemList(feedOf(interests)));
  return Promise.allSettled([asked, lastFeed.read(), knownBackend.read()]);
}

/** What Home lists. */
export function useFeed(interests: Interest[]): ItemList {
  const storeId = useBackend()?.storeId;
  const last = lastFeed.peek();
  const isOfThisFeed = last && last.storeId === storeId && last.interests.join() === interests.join();
  const list = useItemList(feedOf(interests), isOfThisFeed ? last : undefined);

  const keep = useEffectEvent((rows: ListRow[]) => {
    // Without it the next launch only waits for the backend.
    if (storeId) lastFeed.update(() => ({ storeId, interests, rows, fetchedAt: Date.now() })).catch(() => undefined);
  });
  // Not again when the store changes, which would pass off the old store's rows as the new one's.
  const fetched = storeId ? list.firstPage : undefined;
  useEffect(() => fetched && keep(fetched), [fetched]);
  return list;
}
