import { fork } from 'node:child_process';
import { printProblem } from '../cli/output.ts';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

/**
 * Keeps `sync --watch` running in a process of its own, where parsing cannot slow a search. Nothing here keeps the
 * server alive, and the child ends when its channel to the server closes, so also if the server is killed.
 */
export function superviseAggregator(dataDir: string, waitMs = FIRST_WAIT_MS): void {
  const startedAt = performance.now();
  const child = fork(process.argv[1] ?? '', ['sync', '--watch', `--data=${dataDir}`]);
  child.unref();
  child.channel?.unref();
  child.on('error', (error) => printProblem(`The aggregator could not be started: ${error.message}`));
  child.once('close', (code, signal) => {
    const wait = performance.now() - startedAt > LONGEST_WAIT_MS ? FIRST_WAIT_MS : waitMs;
    setTimeout(() => {
      printProblem(`The aggregator ended (${signal ?? `status ${code}`}), and is starting again.`);
      superviseAggregator(dataDir, Math.min(wait * 2, LONGEST_WAIT_MS));
    }, wait).unref();
  });
}
