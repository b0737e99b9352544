import { SYNC_STATE, type SyncState } from '../aggregator/sync-state.ts';
import type { ContentStore } from '../store/content-store.ts';

type States = Map<string, SyncState>;

const reads = new WeakMap<ContentStore, { last?: States; underWay?: Promise<States> }>();

/** Every product check needs these, so a crowd shares one read, and while the database is away the last one serves. */
export function syncStatesOf(store: ContentStore): Promise<States> {
  const read = reads.get(store) ?? {};
  reads.set(store, read);
  read.underWay ??= store.notes
    .all<SyncState>(SYNC_STATE)
    .then(
      (states) => {
        read.last = states;
        return states;
      },
      (error: unknown) => read.last ?? Promise.reject(error),
    )
    .finally(() => {
      read.underWay = undefined;
    });
  return read.underWay;
}
