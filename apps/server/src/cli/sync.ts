import { Command, Option } from 'commander';
import { Aggregator } from '../aggregator/aggregator.ts';
import { dryRun } from '../aggregator/dry-run.ts';
import { loadRoster, type Roster, readySources, runnableSource } from '../aggregator/roster.ts';
import type { LiveSource } from '../aggregator/source-pages.ts';
import { openStore } from '../store/open-store.ts';
import { dataOption, jsonOption } from './options.ts';
import { printJson, printProblem } from './output.ts';
import { printProblems, printRuns, printTrial } from './sync-output.ts';
import { watch } from './sync-watch.ts';

interface Options {
  data: string;
  json?: boolean;
  dryRun?: boolean;
  watch?: boolean;
  acceptShrink?: boolean;
}

async function trySources(sources: LiveSource[], roster: Roster, { json }: Options): Promise<boolean> {
  const trials = [];
  // One at a time, since some share a key that allows no more.
  for (const source of sources) trials.push(await dryRun(source, roster));
  if (json) printJson({ sources: trials });
  for (const trial of trials) {
    if (!json && (trial.records > 0 || !trial.failure)) printTrial(trial);
    printProblems(trial);
  }
  return trials.every(({ failure }) => !failure);
}

async function syncSources(sources: LiveSource[], roster: Roster, options: Options): Promise<boolean> {
  const store = await openStore(options.data);
  const aggregator = new Aggregator(store, roster);
  const started = sources.map((source) => aggregator.sync(source, { acceptShrink: options.acceptShrink }));
  await Promise.allSettled(started);
  await store.close();
  const results = await Promise.all(started);
  const runs = results.filter((result) => result !== 'busy');
  const busy = sources.filter((_, index) => results[index] === 'busy').map(({ id }) => id);
  if (options.json) printJson({ sources: runs, busy });
  else if (runs.length > 0) printRuns(runs);
  runs.forEach(printProblems);
  for (const id of busy) printProblem(`${id} was left alone: another process is syncing it, or is using its key.`);
  return busy.length === 0 && runs.every(({ failure }) => !failure);
}

export function syncCommand(): Command {
  return new Command('sync')
    .description('fetch from the publishers now: the named sources, or every one that is set up')
    .argument('[ids...]')
    .option('--dry-run', 'show what the newest pages would give, and store nothing')
    .option('--accept-shrink', 'believe a named source whose list has shrunk sharply')
    .addOption(
      new Option('--watch', 'keep running, and fetch each source on its schedule').conflicts([
        'dryRun',
        'acceptShrink',
        'json',
      ]),
    )
    .addOption(dataOption())
    .addOption(jsonOption())
    .action(async (ids: string[], options: Options) => {
      if (options.acceptShrink && ids.length === 0) throw new Error('Name the source that --accept-shrink is for.');
      const roster = await loadRoster(options.data, process.env);
      const sources = ids.length > 0 ? [...new Set(ids)].map((id) => runnableSource(roster, id)) : readySources(roster);
      if (options.watch) return watch(await openStore(options.data), { ...roster, sources });
      if (sources.length === 0) throw new Error('No source is set up. Check the SOURCES setting, and run `sources`.');
      if (!(await (options.dryRun ? trySources : syncSources)(sources, roster, options))) process.exitCode = 1;
    });
}
