import { type SourceStatus, SourcesReplySchema } from '@consumer-safety/core/api/sources';
import { useQuery } from '@tanstack/react-query';
import * as v from 'valibot';
import { callApi } from '../api/client.ts';
import { defineStored, useStored } from '../storage/stored.ts';
import { askBackend, useBackend } from './backend.ts';

export const savedSources = defineStored({
  name: 'sources.json',
  version: 1,
  schema: v.nullable(v.object({ ...SourcesReplySchema.entries, storeId: v.string(), savedAt: v.number() })),
  empty: null,
});

export async function syncSources(storeId: string): Promise<void> {
  const { sources } = await callApi('/sources', SourcesReplySchema);
  await savedSources.update(() => ({ sources, storeId, savedAt: Date.now() }));
}

interface SourcesState {
  sources?: SourceStatus[];
  savedAt?: number;
  failed: boolean;
  retry(): unknown;
}

export function useSources(): SourcesState {
  const refresh = useQuery({
    queryKey: ['content', 'sources'],
    queryFn: async () => syncSources((await askBackend()).storeId).then(() => true),
    staleTime: 0,
  });
  const saved = useStored(savedSources);
  const current = saved?.storeId === useBackend()?.storeId ? saved : undefined;
  return { sources: current?.sources, savedAt: current?.savedAt, failed: refresh.isError, retry: refresh.refetch };
}
