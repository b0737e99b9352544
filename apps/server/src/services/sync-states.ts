import { SYNC_STATE, type SyncState } from '../aggregator/sync-state.ts';
import type { ContentStore } from '../store/content-store.ts';
import { sharedRead } from '../store/shared-read.ts';

type States = Map<string, SyncState>;

const reads = new WeakMap<ContentStore, () => Promise<States>>();

/** Every product check needs these. */
export function syncStatesOf(store: ContentStore): Promise<States> {
  const read = reads.get(store) ?? sharedRead(() => store.notes.all<SyncState>(SYNC_STATE));
  reads.set(store, read);
  return read();
}
