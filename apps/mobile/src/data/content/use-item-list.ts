import type { QueryReading, SearchReply, SearchRequest } from '@consumer-safety/core/api/search';
import type { ListRow } from '@consumer-safety/core/content/list-row';
import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryClient } from '../api/query-client.ts';
import { remoteSearch } from './remote-search.ts';
import { savedContent } from './saved-content.ts';
import { useSlow } from './use-slow.ts';

interface FetchedRows {
  rows: ListRow[];
  fetchedAt: number;
}

export interface ItemList {
  /** `failed` has no rows to show. It is never an empty result. */
  status: 'loading' | 'failed' | 'ready';
  rows: ListRow[];
  /** Once the backend has answered. */
  firstPage?: ListRow[];
  reading?: QueryReading;
  /** Set when the backend did not answer, so that the rows are only those on this device, as of this time. */
  offline?: { updatedAt: number | null };
  more: 'none' | 'available' | 'loading' | 'failed';
  loadMore(): void;
  refresh(): Promise<unknown>;
}

const PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: SearchReply): string | null => page.nextCursor,
};

const remoteList = (request: SearchRequest) =>
  infiniteQueryOptions({
    queryKey: ['content', 'search', request],
    queryFn: ({ pageParam }) => remoteSearch.search({ ...request, cursor: pageParam }),
    ...PAGING,
  });

/** Asks for a list's first page before its screen is drawn. */
export function prefetchItemList(request: SearchRequest): void {
  void queryClient.prefetchInfiniteQuery(remoteList(request));
}

/** The backend's answer, page by page, or else the same search of what is saved. `meanwhile` heads the list until the backend answers. */
export function useItemList(request: SearchRequest, meanwhile?: FetchedRows): ItemList {
  const remote = useInfiniteQuery(remoteList(request));
  const unanswered = !remote.data && remote.errorUpdateCount > 0;
  // A search waits for the whole answer: a few saved hits that looked like all of them would mislead.
  const fillsWait = useSlow(remote.isPending) && !request.q;
  const saved = useInfiniteQuery({
    queryKey: ['saved', 'search', request],
    queryFn: async ({ pageParam }) => {
      const content = await savedContent();
      return { ...(await content.search({ ...request, cursor: pageParam })), syncedAt: content.syncedAt };
    },
    enabled: unanswered || fillsWait,
    gcTime: 0,
    ...PAGING,
  });

  const shown = remote.data ? remote : saved;
  const pages: SearchReply[] | undefined = shown.data?.pages;
  const syncedAt = saved.data?.pages[0]?.syncedAt ?? null;
  const newer = !remote.data && meanwhile && meanwhile.fetchedAt > (syncedAt ?? 0) ? meanwhile : undefined;
  const rows = useMemo(() => {
    const listed = pages?.flatMap((page) => page.items) ?? [];
    return newer ? [...newer.rows, ...listed.filter(({ id }) => !newer.rows.some((row) => row.id === id))] : listed;
  }, [pages, newer]);

  function status(): ItemList['status'] {
    if (remote.data || rows.length > 0 || (unanswered && saved.data)) return 'ready';
    return unanswered && saved.isError ? 'failed' : 'loading';
  }

  function offline(): ItemList['offline'] {
    if (remote.isRefetchError) return { updatedAt: remote.dataUpdatedAt };
    return unanswered && (saved.data || newer) ? { updatedAt: syncedAt ?? newer?.fetchedAt ?? null } : undefined;
  }

  function more(): ItemList['more'] {
    // A next page cannot be asked for during a refresh.
    if (shown.isFetching && shown.hasNextPage) return 'loading';
    if (shown.isFetchNextPageError) return 'failed';
    return shown.hasNextPage ? 'available' : 'none';
  }

  return {
    status: status(),
    rows,
    firstPage: remote.data?.pages[0]?.items,
    reading: pages?.[0]?.reading,
    offline: offline(),
    more: more(),
    loadMore: () => void shown.fetchNextPage({ cancelRefetch: false }),
    refresh: remote.refetch,
  };
}
