import { constants, getPriority, setPriority } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { Aggregator } from '../aggregator/aggregator.ts';
import { type Roster, readySources } from '../aggregator/roster.ts';
import type { ContentStore } from '../store/content-store.ts';
import { print, printProblem } from './output.ts';
import { logRun } from './sync-output.ts';

const LOOK_EVERY_MS = 15_000;

const logError = (error: Error): void => printProblem(`The aggregator could not use the store: ${error.message}`);

/** Runs each source when it is due, until the process is ended. Every write is a transaction, so any moment will do. */
export async function watch(store: ContentStore, roster: Roster): Promise<never> {
  // `serve --live` holds the other end of this channel.
  process.once('disconnect', () => process.exit());
  if (process.connected === false) process.exit();
  // Searches come first when the cores are short.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

  const ids = readySources(roster).map(({ id }) => id);
  print(`The aggregator (process ${process.pid}) keeps these sources fresh: ${ids.join(', ') || 'none'}`);
  const aggregator = new Aggregator(store, roster);
  for (; ; await delay(LOOK_EVERY_MS)) {
    for (const run of (await aggregator.startDue().catch(logError)) ?? []) {
      run.then((report) => report === 'busy' || logRun(report), logError);
    }
  }
}
