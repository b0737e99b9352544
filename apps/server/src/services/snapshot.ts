import type { SearchRequest } from '@consumer-safety/core/api/search';
import type { SnapshotReply } from '@consumer-safety/core/api/snapshot';
import type { ContentItem } from '@consumer-safety/core/content/item';
import { shownTogether, withOtherNotices } from '@consumer-safety/core/content/same-recall';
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

/** A recall brings the other bodies' notices of it, so that their words find it offline too. */
async function withItsNotices(store: ContentStore, item: ContentItem): Promise<ContentItem[]> {
  if (item.type !== 'recall') return [item];
  const notices = await store.noticesOf(item);
  const [together = [item]] = shownTogether(notices).filter((group) => group.includes(item));
  return together.map((notice) => withOtherNotices(notice, notices));
}

export async function snapshotOf(store: ContentStore): Promise<SnapshotReply> {
  const index = await store.index();
  const hits = SHARES.flatMap((request) => search(index, request).hits).sort((a, b) => a.position - b.position);
  const items = await Promise.all(hits.map(({ row }) => store.get(JSON.parse(row).id)));
  const whole = (await Promise.all(items.map((item) => (item ? withItsNotices(store, item) : [])))).flat();
  return { storeId: store.storeId, items: [...new Map(whole.map((item) => [item.id, item])).values()] };
}
