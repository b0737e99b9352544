import { createReadStream } from 'node:fs';
import { type Bytes, UnreadableInput } from '@consumer-safety/connectors/kit/source';
import { SingleBar } from 'cli-progress';
import { Command } from 'commander';
import { loadRoster } from '../aggregator/roster.ts';
import { type FileOutcome, importFiles } from '../services/import-files.ts';
import { type ImportPlan, type PlannedFile, planFiles, planFolder } from '../services/import-plan.ts';
import { type Counts, compactAfter } from '../services/store-rows.ts';
import type { ContentStore } from '../store/content-store.ts';
import { openStore } from '../store/open-store.ts';
import { dataOption, jsonOption } from './options.ts';
import { printJson, printProblem, printTable } from './output.ts';

const COUNTS = ['added', 'changed', 'unchanged', 'refused'] as const;
const MAX_PRINTED_REFUSALS = 100;

interface Report {
  sources: (Counts & { id: string })[];
  refusals: { file: string; position: string; reason: string }[];
  failures: { file: string; reason: string }[];
}

function reportOf(outcomes: FileOutcome[], strays: string[]): Report {
  const failures = strays.map((file) => ({ file, reason: 'its name is not a source id' }));
  const report: Report = { sources: [], refusals: [], failures };
  for (const outcome of outcomes) {
    const { source, path } = outcome.file;
    const totals = report.sources.find(({ id }) => id === source.id) ?? {
      id: source.id,
      added: 0,
      changed: 0,
      unchanged: 0,
      refused: 0,
    };
    if (!report.sources.includes(totals)) report.sources.push(totals);
    if ('failure' in outcome) {
      failures.push({ file: path, reason: outcome.failure });
      continue;
    }
    for (const count of COUNTS) totals[count] += outcome.report[count];
    report.refusals.push(...outcome.report.refusals.map((refusal) => ({ file: path, ...refusal })));
  }
  return report;
}

async function importAll(store: ContentStore, { files, strays }: ImportPlan): Promise<Report> {
  const bytesBefore = new Map<PlannedFile, number>();
  let total = 0;
  for (const file of files) {
    bytesBefore.set(file, total);
    total += file.size;
  }
  const bar = new SingleBar({ format: '{bar} {percentage}% {source}', clearOnComplete: true, barsize: 30 });
  bar.start(total, 0, { source: '' });

  async function* read(file: PlannedFile): Bytes {
    bar.update(bytesBefore.get(file) ?? 0, { source: file.source.id });
    try {
      for await (const chunk of createReadStream(file.path)) {
        bar.increment(chunk.length);
        yield chunk;
      }
    } catch (error) {
      throw new UnreadableInput((error as Error).message);
    }
  }

  try {
    const report = reportOf(await importFiles(store, files, read), strays);
    await compactAfter(store, report.sources);
    return report;
  } finally {
    bar.stop();
  }
}

function printReport({ sources, refusals }: Report): void {
  printTable(
    ['source', ...COUNTS],
    sources.map((totals) => [totals.id, ...COUNTS.map((count) => totals[count])]),
  );
  for (const { file, position, reason } of refusals.slice(0, MAX_PRINTED_REFUSALS)) {
    printProblem(`Refused ${file}, ${position}: ${reason}`);
  }
  if (refusals.length > MAX_PRINTED_REFUSALS) printProblem('More rows were refused: --json lists them.');
}

export function importCommand(): Command {
  return new Command('import')
    .description("import publishers' own files: a folder that has a folder for each source id, or files of one source")
    .argument('<paths...>')
    .option('--source <id>', 'the source that the files come from')
    .addOption(dataOption())
    .addOption(jsonOption())
    .action(async (paths: string[], options: { source?: string; data: string; json?: boolean }) => {
      if (!options.source && paths.length > 1)
        throw new Error('Give one folder, or name the source of the files with --source.');
      const { sources } = await loadRoster(options.data, process.env);
      const plan = await (options.source
        ? planFiles(sources, options.source, paths)
        : planFolder(sources, paths[0] ?? ''));
      const store = await openStore(options.data);
      const report = await importAll(store, plan).finally(() => store.close());
      if (options.json) printJson(report);
      else printReport(report);
      for (const { file, reason } of report.failures) printProblem(`Nothing was imported from ${file}: ${reason}`);
      if (report.failures.length > 0) process.exitCode = 1;
    });
}
