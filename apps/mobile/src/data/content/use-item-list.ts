import { type QueryReading, SearchReplySchema, type SearchRequest } from '@consumer-safety/core/api/search';
import type { ListRow } from '@consumer-safety/core/content/list-row';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getJson } from '../api/client.ts';

export interface ItemList {
  /** `failed` has no rows to show. It is never an empty result. */
  status: 'loading' | 'failed' | 'ready';
  rows: ListRow[];
  reading?: QueryReading;
  /** The backend did not answer, and the rows are only those saved on this device. */
  savedOnly: boolean;
  more: 'none' | 'available' | 'loading' | 'failed';
  loadMore(): void;
  refresh(): Promise<unknown>;
}

export function useItemList(request: SearchRequest): ItemList {
  const query = useInfiniteQuery({
    queryKey: ['search', request],
    queryFn: ({ pageParam }) => getJson('/search', SearchReplySchema, { params: { ...request, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages;
  const rows = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  function more(): ItemList['more'] {
    if (query.isFetchingNextPage) return 'loading';
    if (query.isFetchNextPageError) return 'failed';
    return query.hasNextPage ? 'available' : 'none';
  }

  return {
    status: pages ? 'ready' : query.isError && !query.isFetching ? 'failed' : 'loading',
    rows,
    reading: pages?.[0]?.reading,
    savedOnly: false,
    more: more(),
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
    refresh: query.refetch,
  };
}
