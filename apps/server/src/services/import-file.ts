import { distinctIds } from '@consumer-safety/connectors/kit/distinct-ids';
import { type Bytes, type Source, UnreadableInput } from '@consumer-safety/connectors/kit/source';
import type { ContentStore } from '../store/content-store.ts';
import { emptyReport, RowBatch, type RowsReport } from './store-rows.ts';

/** Imports one file in one transaction. Throws `UnreadableInput`, having changed nothing, if it cannot be used. */
export function importFile(store: ContentStore, source: Source, bytes: Bytes, now: string): Promise<RowsReport> {
  return store.write(async (writer) => {
    const report = emptyReport();
    const batch = new RowBatch(report);
    const distinct = distinctIds();
    for await (const row of source.read(bytes)) await batch.store(writer, distinct(row));

    const [first] = report.refusals;
    if (first && !batch.hasRecords) {
      throw new UnreadableInput(`none of its rows is a record of ${source.id}. At ${first.position}, ${first.reason}`);
    }
    // The rows of an export keep their own sources, which importing them does not make any fresher.
    await writer.markUpdated(source.id, now);
    return report;
  });
}
