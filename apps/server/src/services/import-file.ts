import { hash } from 'node:crypto';
import { validRecord } from '@consumer-safety/connectors/kit/record';
import { type Bytes, type Source, UnreadableInput } from '@consumer-safety/connectors/kit/source';
import type { ContentStore, Writer } from '../store/content-store.ts';

const MAX_LISTED_REFUSALS = 1000;

/** The four counts are of the publisher's rows, and add up to the rows read. */
export interface Counts {
  added: number;
  changed: number;
  unchanged: number;
  refused: number;
}

export interface FileReport extends Counts {
  refusals: { position: string; reason: string }[];
}

async function markWithdrawn(writer: Writer, id: string): Promise<void> {
  const item = await writer.get(id);
  if (item?.type === 'recall') await writer.put(validRecord({ ...item, withdrawn: true }));
}

/** Imports one file in one transaction. Throws `UnreadableInput`, having changed nothing, if it cannot be used. */
export function importFile(store: ContentStore, source: Source, bytes: Bytes, now: string): Promise<FileReport> {
  return store.write(async (writer) => {
    const report: FileReport = { added: 0, changed: 0, unchanged: 0, refused: 0, refusals: [] };
    const refuse = (position: string, reason: string): void => {
      if (report.refused++ < MAX_LISTED_REFUSALS) report.refusals.push({ position, reason });
    };
    const digests = new Map<string, string>();

    for await (const result of source.read(bytes)) {
      if ('withdraws' in result) {
        await markWithdrawn(writer, result.withdraws);
      } else if ('refused' in result) {
        refuse(result.position, result.refused);
      } else {
        const { item, position, rows } = result;
        const digest = hash('sha1', JSON.stringify(item), 'base64');
        // Letting the later row win would silently lose a record, and change the store on every import.
        if ((digests.get(item.id) ?? digest) !== digest) {
          refuse(position, `an earlier row with other content has the same id, ${item.id}`);
          continue;
        }
        digests.set(item.id, digest);
        report[await writer.put(item)] += rows;
      }
    }

    const [first] = report.refusals;
    if (first && digests.size === 0) {
      throw new UnreadableInput(`none of its rows is a record of ${source.id}. At ${first.position}, ${first.reason}`);
    }
    // The rows of an export keep their own sources, which importing them does not make any fresher.
    await writer.markUpdated(source.id, now);
    return report;
  });
}
