import { setImmediate as nextTurn } from 'node:timers/promises';
import { SourceFailure } from '@consumer-safety/connectors/kit/failure';
import { asSummaries, limitsOf, type Page } from '@consumer-safety/connectors/kit/live';
import { dayInSeoul } from '@consumer-safety/core/values/day';
import { compactAfter, emptyReport, RowBatch, type RowsReport } from '../services/store-rows.ts';
import type { ContentStore, Writer } from '../store/content-store.ts';
import { DailyQuota } from './daily-quota.ts';
import { changedShape, describeFailure, type Failure } from './failures.ts';
import { KnownLists } from './known-lists.ts';
import { lostField } from './lost-field.ts';
import { afterFailure, afterPause, afterSuccess } from './next-run.ts';
import { keysDigest, type Roster } from './roster.ts';
import { type LiveSource, sourcePages } from './source-pages.ts';
import { SYNC_STATE, type SyncState } from './sync-state.ts';

/** The kind of note that holds a source's own checkpoint, by source id. */
const CHECKPOINT = 'sync-checkpoint';
// Writes take turns, so a long page is written in parts.
const ROWS_PER_WRITE = 500;

/** A `paused` run has the newest records, and left older ones for the next. */
export interface RunReport extends RowsReport {
  id: string;
  outcome: 'done' | 'paused' | 'failed';
  requests: number;
  failure?: Pick<Failure, 'kind' | 'message'>;
}

export interface RunOptions {
  /** Believe a list that has shrunk sharply. */
  acceptShrink?: boolean;
}

const instant = (epochMs: number): string => new Date(epochMs).toISOString();

/** One run of one source, by the holder of its lease. */
export class SyncRun {
  readonly #store: ContentStore;
  readonly #source: LiveSource;
  readonly #roster: Roster;
  readonly #options: RunOptions;
  readonly #quota: DailyQuota;
  readonly #rows = emptyReport();
  #state: SyncState;
  #requests = 0;
  #caughtUp = false;
  #error?: unknown;
  /** After a page that was not stored in full, later checkpoints would lead the next run past it. */
  #skippedPage = false;

  constructor(store: ContentStore, source: LiveSource, roster: Roster, state: SyncState, options: RunOptions) {
    this.#store = store;
    this.#source = source;
    this.#roster = roster;
    this.#state = state;
    this.#options = options;
    this.#quota = new DailyQuota(store.notes, source.id, source.live.quota?.perDay);
  }

  async complete(leaseLost: AbortSignal): Promise<RunReport> {
    const { runMinutes } = limitsOf(this.#source.live);
    const overtime = new AbortController();
    const timer = setTimeout(() => overtime.abort(), runMinutes * 60_000);
    let end: 'last-page' | 'quota' | 'time' | 'error';
    try {
      end = await this.#storePages(AbortSignal.any([leaseLost, overtime.signal]));
    } catch (error) {
      leaseLost.throwIfAborted();
      end = overtime.signal.aborted ? 'time' : 'error';
      if (end === 'error') this.#error = error;
      else if (!this.#caughtUp) this.#error ??= new SourceFailure('timeout', `the run passed ${runMinutes} minutes`);
    } finally {
      clearTimeout(timer);
    }

    const failure = this.#error ? describeFailure(this.#error, this.#source, this.#roster.env) : undefined;
    await this.#store.write((writer) => this.#recordEnd(writer, end, failure));
    await compactAfter(this.#store, [this.#rows]);
    return {
      id: this.#source.id,
      outcome: failure ? 'failed' : end === 'last-page' ? 'done' : 'paused',
      requests: this.#requests,
      ...this.#rows,
      failure: failure && { kind: failure.kind, message: failure.message },
    };
  }

  async #storePages(signal: AbortSignal): Promise<'last-page' | 'quota'> {
    const { notes } = this.#store;
    const { now } = this.#roster;
    const lists = await KnownLists.of(this.#source, notes);
    for await (const page of sourcePages(this.#source, this.#roster, {
      signal,
      checkpoint: await notes.get(CHECKPOINT, this.#source.id),
      stored: (id) => this.#store.get(id),
      beforeRequest: async () => {
        await this.#quota.spendOne(now());
        this.#requests++;
      },
    })) {
      const { added, changed, unchanged } = this.#rows;
      const { acceptShrink } = this.#options;
      const distrust =
        changedShape(page.rows, added + changed + unchanged > 0) ??
        (acceptShrink ? undefined : await lists.shrinkage(page, notes, now()));
      const loss = distrust || acceptShrink ? undefined : await lostField(page.rows, this.#store);
      this.#error ??= page.failure ?? distrust ?? loss;
      if (distrust || loss) this.#skippedPage = true;
      if (!distrust) await this.#storePage(loss ? { ...page, rows: asSummaries(page.rows) } : page, lists);
      // Only at a checkpoint, or every run would spend the quota on the same unfinished stretch.
      const mayPause = this.#caughtUp && page.checkpoint !== undefined;
      if (mayPause && !(await this.#quota.allowsOldRecords(now()))) return 'quota';
    }
    return 'last-page';
  }

  async #storePage(page: Page<unknown>, lists: KnownLists): Promise<void> {
    const holdsNews = this.#state.load === 'done' && !page.backlog;
    const batch = new RowBatch(this.#rows, holdsNews ? dayInSeoul(this.#roster.now()) : undefined);
    for (let from = 0; from === 0 || from < page.rows.length; from += ROWS_PER_WRITE) {
      await this.#store.write(async (writer) => {
        for (const row of page.rows.slice(from, from + ROWS_PER_WRITE)) await batch.store(writer, row);
        if (this.#state.load === 'none' && batch.hasRecords) await this.#keep(writer, { load: 'begun' });
        if (from + ROWS_PER_WRITE < page.rows.length) return;

        for (const id of await lists.update(page, writer.notes)) await batch.store(writer, { withdraws: id });
        if (page.checkpoint !== undefined && !this.#skippedPage) {
          await writer.notes.put(CHECKPOINT, this.#source.id, page.checkpoint);
        }
        if (page.caughtUp && !this.#error) await this.#markFresh(writer);
      });
      await nextTurn();
    }
  }

  async #recordEnd(writer: Writer, end: string, failure: Failure | undefined): Promise<void> {
    const { live } = this.#source;
    const now = this.#roster.now();
    const failuresInARow = failure ? this.#state.failuresInARow + 1 : 0;
    const unfailed = end === 'time' ? afterPause(live, now) : afterSuccess(live, now);
    if (!failure) await this.#markFresh(writer);
    // A part that failed may still have a backlog, but one wrong key must not keep the whole source "loading".
    const readAll = end === 'last-page' && !this.#skippedPage && (!failure || this.#state.load !== 'none');
    await this.#keep(writer, {
      failuresInARow,
      lastFailure: failure
        ? { at: instant(now), kind: failure.kind, message: failure.message }
        : this.#state.lastFailure,
      nextRunAt: instant(failure ? afterFailure(live, now, failure, failuresInARow) : unfailed),
      refused: this.#refusedRows(),
      load: readAll ? 'done' : this.#state.load,
      keysDigest: keysDigest(this.#source, this.#roster.env),
    });
  }

  /** A run that was sent no rows, as when a file has not changed, leaves the last count true. */
  #refusedRows(): SyncState['refused'] {
    const {
      added,
      changed,
      unchanged,
      refused,
      refusals: [first],
    } = this.#rows;
    if (first) return { rows: refused, example: `${first.position}: ${first.reason}` };
    return added + changed + unchanged > 0 ? undefined : this.#state.refused;
  }

  async #markFresh(writer: Writer): Promise<void> {
    this.#caughtUp = true;
    const lastSuccessAt = instant(this.#roster.now());
    await writer.markUpdated(this.#source.id, lastSuccessAt);
    await this.#keep(writer, { lastSuccessAt });
  }

  async #keep(writer: Writer, changes: Partial<SyncState>): Promise<void> {
    this.#state = { ...this.#state, ...changes };
    await writer.notes.put(SYNC_STATE, this.#source.id, this.#state);
  }
}
