import { validRecord } from '@consumer-safety/connectors/kit/record';
import type { RecordRow, RowResult } from '@consumer-safety/connectors/kit/source';
import type { ContentItem } from '@consumer-safety/core/content/item';
import { shorten } from '@consumer-safety/core/content/shorten';
import type { Day } from '@consumer-safety/core/values/day';
import type { ContentStore, Writer } from '../store/content-store.ts';

const MAX_LISTED_REFUSALS = 1000;
// Fewer changes than this leave the index as good as compact.
const COMPACT_AFTER_ROWS = 2000;
/** The kind of note that holds, by a record's provisional id, the id that the publisher's key later gave it. */
const KEYED_AS = 'keyed-as';

/** The four counts are of the publisher's rows, and add up to the rows read. */
export interface Counts {
  added: number;
  changed: number;
  unchanged: number;
  refused: number;
}

export interface RowsReport extends Counts {
  refusals: { position: string; reason: string }[];
}

export const emptyReport = (): RowsReport => ({ added: 0, changed: 0, unchanged: 0, refused: 0, refusals: [] });

export async function compactAfter(store: ContentStore, counts: Counts[]): Promise<void> {
  if (counts.reduce((sum, { added, changed }) => sum + added + changed, 0) >= COMPACT_AFTER_ROWS) await store.compact();
}

/** The rows of one file or page, on their way into the store. They may take several writes. */
export class RowBatch {
  readonly #report: RowsReport;
  readonly #seenOn?: Day;
  readonly #ids = new Set<string>();

  /** `seenOn` is the day to list new records under if they have no date. Without it they sort last. */
  constructor(report: RowsReport, seenOn?: Day) {
    this.#report = report;
    this.#seenOn = seenOn;
  }

  get hasRecords(): boolean {
    return this.#ids.size > 0;
  }

  async store(writer: Writer, row: RowResult): Promise<void> {
    if ('withdraws' in row) {
      const item = await writer.get(row.withdraws);
      if (item?.type === 'recall') await writer.put(validRecord({ ...item, withdrawn: true }));
    } else if ('refused' in row) {
      this.#refuse(row.position, row.refused);
    } else {
      await this.#put(writer, row);
    }
  }

  #refuse(position: string, reason: string): void {
    if (this.#report.refused++ < MAX_LISTED_REFUSALS) this.#report.refusals.push({ position, reason });
  }

  async #put(writer: Writer, { item, position, rows, provisionalId, summary, chosenId }: RecordRow): Promise<void> {
    const holder = chosenId ? await writer.get(item.id) : undefined;
    if (holder && holder.sourceBody !== item.sourceBody && holder.title !== item.title) {
      const other = `"${shorten(holder.title, 40)}" of ${holder.sourceBody}`;
      return this.#refuse(position, `its id, ${item.id}, is that of ${other}. Put the body's name before it`);
    }
    this.#ids.add(item.id);
    if (summary && (await writer.get(item.id))) {
      this.#report.unchanged += rows;
      return;
    }
    const takesOver = provisionalId && (await this.#takesOver(writer, item.id, provisionalId));
    const outcome = await writer.put(await this.#dated(writer, takesOver ? { ...item, id: provisionalId } : item));
    this.#report[outcome] += rows;
  }

  /** A record keeps the id that phones already know. Of several that fit one provisional record, only the first does. */
  async #takesOver(writer: Writer, id: string, provisionalId: string): Promise<boolean> {
    if (this.#ids.has(provisionalId) || !(await writer.get(provisionalId)) || (await writer.get(id))) return false;
    const heir = await writer.notes.get<string>(KEYED_AS, provisionalId);
    if (heir === undefined) await writer.notes.put(KEYED_AS, provisionalId, id);
    return (heir ?? id) === id;
  }

  async #dated(writer: Writer, item: ContentItem): Promise<ContentItem> {
    if (item.publishedAt !== null || item.firstSeenAt) return item;
    const stored = await writer.get(item.id);
    const firstSeenAt = stored ? stored.firstSeenAt : this.#seenOn;
    return firstSeenAt ? validRecord({ ...item, firstSeenAt }) : item;
  }
}
