import { queryClient } from './api/query-client.ts';
import { loadCheckData } from './check/load-check-data.ts';
import { askBackend, knownBackend } from './content/backend.ts';
import { contentCache } from './content/cache.ts';
import { lastFeed } from './content/feed.ts';
import { syncContent } from './content/sync-content.ts';
import { savedSources, syncSources } from './content/use-sources.ts';

let running: Promise<void> | undefined;

/** Resolves to the id of the backend's store. What another store answered is forgotten. */
export async function refreshBackend(): Promise<string> {
  const before = await knownBackend.read();
  const { storeId } = await askBackend();
  if (before && before.storeId !== storeId) void queryClient.resetQueries();
  return storeId;
}

async function syncOnce(): Promise<void> {
  const checkData = loadCheckData();
  // Needs no connection, and so comes before anything that does.
  await checkData.then((data) => data.prepareCheckData()).catch(() => undefined);
  const storeId = await refreshBackend();
  const results = await Promise.allSettled([
    syncContent(storeId),
    syncSources(storeId),
    checkData.then((data) => data.syncCheckData(storeId)),
  ]);
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}

/** Brings everything that is kept for use offline up to date. */
export function sync(): Promise<void> {
  running ??= syncOnce().finally(() => {
    running = undefined;
  });
  return running;
}

/** Removes only what can be fetched again. */
export async function clearCache(): Promise<void> {
  await running?.catch(() => undefined);
  await Promise.all([contentCache.clear(), lastFeed.clear(), savedSources.clear()]);
  void queryClient.resetQueries({ queryKey: ['saved'] });
}
