import { Refusal } from '@consumer-safety/core/api/refusal';
import { type ContentItem, ContentItemSchema } from '@consumer-safety/core/content/item';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '../api/client.ts';
import { refreshBookmark } from '../bookmarks.ts';
import { askBackend, knownBackend } from './backend.ts';
import { contentCache, withItems } from './cache.ts';
import { savedContent } from './saved-content.ts';
import { useSlow } from './use-slow.ts';

export type ItemState =
  | { status: 'loading' | 'failed' | 'missing'; retry(): unknown }
  | {
      status: 'ready';
      item: ContentItem /** Set when this is a saved copy, in place of an answer. */;
      savedAt?: number;
    };

async function keep(item: ContentItem): Promise<void> {
  const { storeId } = (await knownBackend.read()) ?? (await askBackend());
  await contentCache.update((cache) => withItems(cache, storeId, [item], Date.now()));
  await refreshBookmark(item);
}

async function fetchItem(id: string): Promise<ContentItem> {
  const item = await callApi(`/items/${encodeURIComponent(id)}`, ContentItemSchema);
  // A full disk must not stop anyone reading a recall.
  keep(item).catch(() => undefined);
  return item;
}

export function useItem(id: string): ItemState {
  const remote = useQuery({ queryKey: ['content', 'item', id], queryFn: () => fetchItem(id) });
  const slow = useSlow(remote.isPending);
  const saved = useQuery({
    queryKey: ['saved', 'item', id],
    queryFn: async () => (await savedContent()).entry(id) ?? null,
    enabled: remote.isError || slow,
    gcTime: 0,
  });

  if (remote.data)
    return { status: 'ready', item: remote.data, savedAt: remote.isError ? remote.dataUpdatedAt : undefined };
  if (saved.data)
    return {
      status: 'ready',
      item: saved.data.item,
      savedAt: remote.errorUpdateCount > 0 ? saved.data.savedAt : undefined,
    };
  if (!remote.isError || saved.isPending) return { status: 'loading', retry: remote.refetch };
  const missing = remote.error instanceof Refusal && remote.error.status === 404;
  return { status: missing ? 'missing' : 'failed', retry: remote.refetch };
}
