import { SnapshotReplySchema } from '@consumer-safety/core/api/snapshot';
import { BULK_TIMEOUT_MS, callApi } from '../api/client.ts';
import { contentCache, withItems } from './cache.ts';

const SYNC_EVERY_MS = 3_600_000;

export async function syncContent(storeId: string): Promise<void> {
  const cache = await contentCache.read();
  if (cache.storeId === storeId && Math.abs(Date.now() - (cache.syncedAt ?? 0)) < SYNC_EVERY_MS) return;
  const snapshot = await callApi('/snapshot', SnapshotReplySchema, { timeoutMs: BULK_TIMEOUT_MS });
  const now = Date.now();
  await contentCache.update((current) => ({
    ...withItems(current, snapshot.storeId, snapshot.items, now),
    syncedAt: now,
  }));
}
