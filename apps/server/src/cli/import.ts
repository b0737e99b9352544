import { createReadStream } from 'node:fs';
import { type Bytes, UnreadableInput } from '@consumer-safety/connectors/kit/source';
import { SingleBar } from 'cli-progress';
import { Command } from 'commander';
import { loadRoster } from '../aggregator/roster.ts';
import { importFile } from '../services/import-file.ts';
import { type ImportPlan, planFiles, planFolder } from '../services/import-plan.ts';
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

async function importAll(store: ContentStore, { files, strays }: ImportPlan): Promise<Report> {
  const failures = strays.map((file) => ({ file, reason: 'its name is not a source id' }));
  const report: Report = { sources: [], refusals: [], failures };
  const bar = new SingleBar({ format: '{bar} {percentage}% {source}', clearOnComplete: true, barsize: 30 });
  bar.start(
    files.reduce((sum, { size }) => sum + size, 0),
    0,
    { source: '' },
  );

  async function* read(path: string, source: string): Bytes {
    try {
      for await (const chunk of createReadStream(path)) {
        bar.increment(chunk.length, { source });
        yield chunk;
      }
    } catch (error) {
      throw new UnreadableInput((error as Error).message);
    }
  }

  try {
    for (const { source, path } of files) {
      const totals = report.sources.find(({ id }) => id === source.id) ?? {
        id: source.id,
        added: 0,
        changed: 0,
        unchanged: 0,
        refused: 0,
      };
      if (!report.sources.includes(totals)) report.sources.push(totals);
      try {
        const result = await importFile(store, source, read(path, source.id), new Date().toISOString());
        for (const count of COUNTS) totals[count] += result[count];
        report.refusals.push(...result.refusals.map((refusal) => ({ file: path, ...refusal })));
      } catch (error) {
        if (!(error instanceof UnreadableInput)) throw error;
        failures.push({ file: path, reason: error.message });
      }
    }
    await compactAfter(store, report.sources);
  } finally {
    bar.stop();
  }
  return report;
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
