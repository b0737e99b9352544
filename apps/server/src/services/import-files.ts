import { distinctIds } from '@consumer-safety/connectors/kit/distinct-ids';
import { type Bytes, type RowResult, type Source, UnreadableInput } from '@consumer-safety/connectors/kit/source';
import type { ContentStore, Writer } from '../store/content-store.ts';
import type { PlannedFile } from './import-plan.ts';
import { emptyReport, RowBatch, type RowsReport } from './store-rows.ts';

// Every write adds a segment to the index, and hundreds of small ones would be merged over and over.
const BYTES_WRITTEN_TOGETHER = 16 * 1024 * 1024;
const ROWS_IN_A_RUN = 100;

export type FileOutcome = { file: PlannedFile } & ({ report: RowsReport } | { failure: string });

/** Reading many rows and then storing them is quicker than alternating, since each finds its code in the processor's cache. */
async function* inRuns(rows: AsyncIterable<RowResult>): AsyncGenerator<RowResult[]> {
  const run: RowResult[] = [];
  for await (const row of rows) if (run.push(row) === ROWS_IN_A_RUN) yield run.splice(0);
  yield run;
}

/** Throws `UnreadableInput` if the file cannot be used. */
export async function importFile(writer: Writer, source: Source, bytes: Bytes, now: string): Promise<RowsReport> {
  const report = emptyReport();
  const batch = new RowBatch(report);
  const distinct = distinctIds();
  for await (const rows of inRuns(source.read(bytes))) {
    for (const row of rows.map(distinct)) await batch.store(writer, row);
  }

  const [first] = report.refusals;
  if (first && !batch.hasRecords) {
    throw new UnreadableInput(`none of its rows is a record of ${source.id}. At ${first.position}, ${first.reason}`);
  }
  // The rows of an export keep their own sources, which importing them does not make any fresher.
  await writer.markUpdated(source.id, now);
  return report;
}

function groupsOf(files: PlannedFile[]): PlannedFile[][] {
  const groups: PlannedFile[][] = [];
  let room = 0;
  for (const file of files) {
    // A pipe has no size, and stays alone because it cannot be read twice.
    const size = file.size || Number.POSITIVE_INFINITY;
    if (size > room) {
      groups.push([]);
      room = BYTES_WRITTEN_TOGETHER;
    }
    groups.at(-1)?.push(file);
    room -= size;
  }
  return groups;
}

/** Each file is imported whole or not at all. */
export async function importFiles(
  store: ContentStore,
  files: PlannedFile[],
  read: (file: PlannedFile) => Bytes,
): Promise<FileOutcome[]> {
  const outcomes: FileOutcome[] = [];

  async function importTogether(group: PlannedFile[]): Promise<void> {
    try {
      const done: FileOutcome[] = [];
      await store.write(async (writer) => {
        for (const file of group)
          done.push({ file, report: await importFile(writer, file.source, read(file), new Date().toISOString()) });
      });
      outcomes.push(...done);
    } catch (error) {
      if (!(error instanceof UnreadableInput)) throw error;
      if (group.length === 1) outcomes.push({ file: group[0] as PlannedFile, failure: error.message });
      else for (const file of group) await importTogether([file]);
    }
  }

  for (const group of groupsOf(files)) await importTogether(group);
  return outcomes;
}
