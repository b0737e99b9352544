import { type ItemReply, ItemReplySchema } from '@consumer-safety/core/api/items';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { getJson } from '../api/client.ts';

export function useItem(id: string): UseQueryResult<ItemReply> {
  return useQuery({
    queryKey: ['item', id],
    queryFn: () => getJson(`/items/${encodeURIComponent(id)}`, ItemReplySchema),
  });
}
