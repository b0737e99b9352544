import { randomUUID } from 'node:crypto';
import type { Lookup } from '@consumer-safety/connectors/kit/lookup';
import type { ContentStore } from '../store/content-store.ts';

const RECHECK_MS = 1000;
/** A claim waits its turn behind the store's writes, and one that waited long has used up part of its stretch. */
const SLOWEST_CLAIM_MS = 3000;

/**
 * Says whether one more question may go out. Each takes one of the service's leases for a whole stretch, so that no
 * stretch holds more than its rate, however many threads and servers share the store.
 */
export function sharedRate(
  store: ContentStore,
  { id, rate }: Lookup<unknown>,
  now: () => number,
): () => Promise<boolean> {
  let next = 0;
  let fullUntil = 0;
  return async () => {
    const began = now();
    const first = next;
    next = (next + 1) % rate.questions;
    for (let tried = 0; tried < rate.questions && began >= fullUntil; tried++) {
      const lease = `rate:${id}:${(first + tried) % rate.questions}`;
      if (await store.claim(lease, randomUUID(), began, began + rate.seconds * 1000)) {
        return now() - began < SLOWEST_CLAIM_MS;
      }
    }
    // Each try is a write, so a crowd must not keep trying.
    if (began >= fullUntil) fullUntil = now() + RECHECK_MS;
    return false;
  };
}
