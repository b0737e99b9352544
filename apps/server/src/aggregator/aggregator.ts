import type { ContentStore } from '../store/content-store.ts';
import { withLease } from './lease.ts';
import { whenOpen } from './next-run.ts';
import { keysDigest, type Roster, readySources } from './roster.ts';
import type { LiveSource } from './source-pages.ts';
import { type RunOptions, type RunReport, SyncRun } from './sync-run.ts';
import { NEVER_SYNCED, SYNC_STATE, type SyncState } from './sync-state.ts';

interface SyncOptions extends RunOptions {
  /** Asked once the lease is held, since another server may just have finished a run. */
  onlyIf?(state: SyncState): boolean;
}

/** Runs sources side by side, each on its own, so that one that hangs holds up no other. */
export class Aggregator {
  readonly #store: ContentStore;
  readonly #roster: Roster;
  readonly #queues = new Map<string, Promise<unknown>>();
  readonly #running = new Set<string>();
  readonly #triedSinceStart = new Set<string>();

  constructor(store: ContentStore, roster: Roster) {
    this.#store = store;
    this.#roster = roster;
  }

  /** Runs a source now, whatever its schedule. It is `busy` while another process has it, or has its key. */
  sync(source: LiveSource, { onlyIf, ...options }: SyncOptions = {}): Promise<RunReport | 'busy'> {
    const { sharedKey } = source.live.quota ?? {};
    const lease = sharedKey ? `sync-key:${sharedKey}` : `sync:${source.id}`;
    const run = (this.#queues.get(lease) ?? Promise.resolve()).then(() =>
      withLease(this.#store, lease, this.#roster.now, async (lost) => {
        const state = (await this.#store.notes.get<SyncState>(SYNC_STATE, source.id)) ?? NEVER_SYNCED;
        if (onlyIf?.(state) === false) return 'busy';
        return new SyncRun(this.#store, source, this.#roster, state, options).complete(lost);
      }),
    );
    this.#queues.set(lease, Promise.allSettled([run]));
    return run;
  }

  /** Starts every source that is due and not yet running, and returns their runs. */
  async startDue(): Promise<Promise<RunReport | 'busy'>[]> {
    const states = await this.#store.notes.all<SyncState>(SYNC_STATE);
    return readySources(this.#roster)
      .filter((source) => !this.#running.has(source.id) && this.#isDue(source, states.get(source.id) ?? NEVER_SYNCED))
      .map((source) => {
        this.#running.add(source.id);
        return this.sync(source, { onlyIf: (state) => this.#isDue(source, state) }).finally(() => {
          this.#running.delete(source.id);
          this.#triedSinceStart.add(source.id);
        });
      });
  }

  #isDue(source: LiveSource, state: SyncState): boolean {
    const now = this.#roster.now();
    if (whenOpen(source.live, now) > now) return false;
    // Once only, or two servers with different keys would hand the source back and forth for ever.
    const hasNewKeys =
      !this.#triedSinceStart.has(source.id) && state.keysDigest !== keysDigest(source, this.#roster.env);
    return hasNewKeys || state.nextRunAt === null || Date.parse(state.nextRunAt) <= now;
  }
}
