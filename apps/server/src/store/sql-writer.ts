import { randomUUID } from 'node:crypto';
import type { ContentItem } from '@consumer-safety/core/content/item';
import { indexVersion } from '@consumer-safety/core/search/document';
import { positionOfItem } from '@consumer-safety/core/search/position';
import type { Sql } from '@consumer-safety/service/database';
import type { Notes, WriteOutcome, Writer } from './content-store.ts';
import { IndexChanges } from './index/index-changes.ts';
import { addSegment, dropSegments, listSegments, mergeSegments } from './index/segment-table.ts';
import { writeMeta } from './meta.ts';
import { notesIn } from './notes.ts';
import { allRecords, recordWithId, type StoredRecord, storedRecord } from './records.ts';
import { copiesOf, listedCopies, sharedKeys, storedRepeatKey } from './repeats.ts';

const positionOfRecord = ({ arrival, item }: StoredRecord): number => positionOfItem(item, arrival);

/** Changes records within one transaction. `finish` brings what derives from them up to date. */
export class SqlWriter implements Writer {
  readonly notes: Notes;
  readonly #sql: Sql;
  readonly #index = new IndexChanges();
  readonly #changedSources = new Set<string>();
  readonly #changedRepeats = new Set<string>();
  readonly #recallKeys = new Set<string>();
  #last?: { arrival: number; revision: number };
  #readersMustKnow = false;

  constructor(sql: Sql) {
    this.#sql = sql;
    this.notes = notesIn(sql);
  }

  get(id: string): Promise<ContentItem | undefined> {
    return recordWithId(this.#sql, id);
  }

  async idsOf(sourceId: string): Promise<string[]> {
    return (await this.#sql.rows<[string]>('SELECT id FROM items WHERE source_id = ?', sourceId)).flat();
  }

  async put(item: ContentItem): Promise<WriteOutcome> {
    const record = JSON.stringify(item);
    const row = await this.#sql.row<[number, string]>('SELECT arrival, record FROM items WHERE id = ?', item.id);
    if (row?.[1] === record) return 'unchanged';

    this.#last ??= await this.#lastNumbers();
    if (row) await this.#delete(storedRecord(row));
    const arrival = row?.[0] ?? ++this.#last.arrival;
    await this.#sql.run(
      'INSERT INTO items VALUES (?, ?, ?, ?, ?, ?, ?, ?)',
      arrival,
      item.id,
      item.sourceId,
      item.type,
      item.publishedAt,
      this.#list({ arrival, item }),
      ++this.#last.revision,
      record,
    );
    return row ? 'changed' : 'added';
  }

  async markUpdated(sourceId: string, at: string): Promise<void> {
    this.#readersMustKnow = true;
    await this.#sql.run(
      'INSERT INTO sources VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET updated_at = excluded.updated_at',
      sourceId,
      at,
    );
  }

  async compact(): Promise<void> {
    this.#readersMustKnow = true;
    await mergeSegments(this.#sql, 0);
  }

  async reindex(): Promise<void> {
    this.#readersMustKnow = true;
    await dropSegments(this.#sql, await listSegments(this.#sql));
    await this.#sql.run('DELETE FROM totals');
    await this.#sql.run('UPDATE items SET repeat_key = NULL WHERE repeat_key IS NOT NULL');
    for await (const record of allRecords(this.#sql)) {
      const key = this.#list(record);
      if (key) await this.#sql.run('UPDATE items SET repeat_key = ? WHERE arrival = ?', key, record.arrival);
    }
    await writeMeta(this.#sql, 'index_version', indexVersion());
  }

  async finish(): Promise<void> {
    for (const key of await sharedKeys(this.#sql, [...this.#recallKeys])) this.#changedRepeats.add(key);
    for (const key of this.#changedRepeats) {
      const copies = await copiesOf(this.#sql, key);
      for (const copy of copies) this.#index.remove(positionOfRecord(copy));
      for (const { listed, others } of listedCopies(copies))
        this.#index.add(positionOfRecord(listed), listed.item, others);
    }
    await addSegment(this.#sql, this.#index.builder());
    for (const sourceId of this.#changedSources) {
      await this.#sql.run('DELETE FROM totals WHERE source_id = ?', sourceId);
      await this.#sql.run(
        `INSERT INTO totals SELECT source_id, count(*), count(*) FILTER (WHERE type = 'recall'), max(published_at)
         FROM items WHERE source_id = ? GROUP BY source_id`,
        sourceId,
      );
    }
    if (this.#readersMustKnow || this.#changedSources.size > 0) await writeMeta(this.#sql, 'generation', randomUUID());
  }

  async #lastNumbers(): Promise<{ arrival: number; revision: number }> {
    const [arrival, revision] =
      (await this.#sql.row<[number | null, number | null]>(
        'SELECT (SELECT max(arrival) FROM items), (SELECT max(revision) FROM items)',
      )) ?? [];
    return { arrival: arrival ?? 0, revision: revision ?? 0 };
  }

  /** Returns the record's repeat key. If it has one, which copy to list is decided at the end. */
  #list(record: StoredRecord): string | null {
    const key = storedRepeatKey(record.item);
    const isCase = record.item.type === 'case';
    if (key) (isCase ? this.#changedRepeats : this.#recallKeys).add(key);
    if (!key || !isCase) this.#index.add(positionOfRecord(record), record.item);
    this.#changedSources.add(record.item.sourceId);
    return key;
  }

  async #delete(record: StoredRecord): Promise<void> {
    await this.#sql.run('DELETE FROM items WHERE arrival = ?', record.arrival);
    this.#index.remove(positionOfRecord(record));
    const key = storedRepeatKey(record.item);
    if (key) this.#changedRepeats.add(key);
    this.#changedSources.add(record.item.sourceId);
  }
}
