import type { Trial } from '../aggregator/dry-run.ts';
import type { RunReport } from '../aggregator/sync-run.ts';
import { print, printProblem, printTable } from './output.ts';

const COUNTS = ['added', 'changed', 'unchanged', 'refused', 'requests'] as const;
const MAX_PRINTED_REFUSALS = 20;

export function printProblems({ id, refusals, refused, failure }: RunReport | Trial): void {
  const shown = refusals.slice(0, MAX_PRINTED_REFUSALS);
  for (const { position, reason } of shown) printProblem(`${id}: refused ${position}: ${reason}`);
  if (refused > shown.length) printProblem(`${id}: ${refused - shown.length} more rows were refused.`);
  if (failure) printProblem(`${id} failed (${failure.kind}): ${failure.message}`);
}

export function printRuns(runs: RunReport[]): void {
  printTable(
    ['source', 'outcome', ...COUNTS],
    runs.map((run) => [run.id, run.outcome, ...COUNTS.map((count) => run[count])]),
  );
  if (runs.some(({ outcome }) => outcome === 'paused')) {
    print('A paused source has its newest records. The next run goes on with the older ones.');
  }
}

export function printTrial({ id, records, refused, sample }: Trial): void {
  print(`${id}: its newest pages have ${records} records and ${refused} refused rows. Nothing was stored.`);
  for (const item of sample) print(JSON.stringify(item, null, 2));
}

export function logRun(run: RunReport): void {
  const counts = COUNTS.map((count) => `${run[count]} ${count}`).join(', ');
  print(`${new Date().toISOString()} ${run.id} ${run.outcome}: ${counts}`);
  printProblems(run);
}
