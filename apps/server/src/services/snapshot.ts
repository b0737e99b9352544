import type { SearchRequest } from '@consumer-safety/core/api/search';
import type { SnapshotReply } from '@consumer-safety/core/api/snapshot';
import { CATEGORIES, RECALL_CATEGORIES, SCOPES } from '@consumer-safety/core/content/vocabulary';
import { search } from '@consumer-safety/core/search/search';
import type { ContentStore } from '../store/content-store.ts';

// At most 400 records, which leaves a fifth of the phone's cache for what the person opens. Each filter has its share,
// so that no list is empty offline because another's publisher was busier.
const SHARES: SearchRequest[] = [
  ...RECALL_CATEGORIES.flatMap((category) =>
    SCOPES.map((scope): SearchRequest => ({ type: ['recall'], category: [category], scope, limit: 22 })),
  ),
  ...CATEGORIES.map((category): SearchRequest => ({ type: ['case'], category: [category], limit: 4 })),
  { type: ['comparison'], limit: 20 },
  { type: ['safety'], limit: 28 },
  { type: ['prevention'], limit: 28 },
];

export async function snapshotOf(store: ContentStore): Promise<SnapshotReply> {
  const index = await store.index();
  const hits = SHARES.flatMap((request) => search(index, request).hits).sort((a, b) => a.position - b.position);
  const items = await Promise.all(hits.map(({ row }) => store.get(JSON.parse(row).id)));
  return { storeId: store.storeId, items: items.filter((item) => item !== undefined) };
}
