import { randomUUID } from 'node:crypto';
import { hostname } from 'node:os';
import type { ContentStore } from '../store/content-store.ts';

const LEASE_MS = 120_000;
const RENEW_EVERY_MS = 30_000;
/** The kind of note that holds a lease's latest `Holder`, by the lease's name. */
const HOLDER = 'sync-holder';

interface Holder {
  token: string;
  host: string;
  pid: number;
}

function diedHere({ host, pid }: Holder): boolean {
  if (host !== hostname()) return false;
  try {
    // Signal 0 only asks whether the process exists.
    return !process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

/**
 * Runs `work` unless someone else holds the lease. `lost` aborts if another server takes it meanwhile, as it may when
 * this one has stood still. The lease of a process that died on this machine is taken over at once.
 */
export async function withLease<T>(
  store: ContentStore,
  name: string,
  now: () => number,
  work: (lost: AbortSignal) => Promise<T>,
): Promise<T | 'busy'> {
  const holder: Holder = { token: randomUUID(), host: hostname(), pid: process.pid };
  const claim = (): Promise<boolean> => store.claim(name, holder.token, now(), now() + LEASE_MS);

  const before = await store.notes.get<Holder>(HOLDER, name);
  if (before && diedHere(before)) await store.release(name, before.token);
  if (!(await claim())) return 'busy';

  const lost = new AbortController();
  let renewal: Promise<unknown> = Promise.resolve();
  const timer = setInterval(() => {
    renewal = claim().then(
      (held) => held || lost.abort(new Error('another server took over the run')),
      (error) => lost.abort(error),
    );
  }, RENEW_EVERY_MS);
  try {
    await store.notes.put(HOLDER, name, holder);
    return await work(lost.signal);
  } finally {
    clearInterval(timer);
    await renewal;
    await store.release(name, holder.token);
  }
}
