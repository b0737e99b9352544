import { SYNC_STATE, type SyncState } from '../aggregator/sync-state.ts';
import type { ContentStore } from '../store/content-store.ts';

type States = Map<string, SyncState>;

// The app gives up on a check at five seconds.
const PATIENCE_MS = 1000;

const reads = new WeakMap<ContentStore, { last?: States; underWay?: Promise<States> }>();

/** Every product check needs these, so a crowd shares one read, and while the database is away or slow the last one serves. */
export function syncStatesOf(store: ContentStore): Promise<States> {
  const read = reads.get(store) ?? {};
  reads.set(store, read);
  const { last, underWay } = read;
  if (underWay) return underWay;
  const fresh = store.notes.all<SyncState>(SYNC_STATE).then((states) => (read.last = states));
  read.underWay = new Promise((resolve, reject) => {
    const timer = last && setTimeout(resolve, PATIENCE_MS, last);
    void fresh.then(resolve, last ? () => resolve(last) : reject).finally(() => {
      clearTimeout(timer);
      read.underWay = undefined;
    });
  });
  return read.underWay;
}
