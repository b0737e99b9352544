import type { ContentItem, Recall } from '@consumer-safety/core/content/item';
import type { SearchIndex } from '@consumer-safety/core/search/search';
import type { Database } from '@consumer-safety/service/database';
import type { ContentStore, Notes, SourceTotals, StoredHit } from './content-store.ts';
import { CurrentView } from './current-view.ts';
import { findIn } from './index/find.ts';
import { SegmentCache, type SegmentSource } from './index/segment-cache.ts';
import { loadSegment } from './index/segment-table.ts';
import { SegmentWords } from './index/segment-words.ts';
import { isIndexed, readMeta, requireOwnIndex } from './meta.ts';
import { notesIn } from './notes.ts';
import { allRecords, recordWithId } from './records.ts';
import { noticesOf } from './repeats.ts';
import { SqlWriter } from './sql-writer.ts';

/** The records in either engine, searched through an index that the engine keeps and each server holds in memory. */
export class SqlStore implements ContentStore {
  readonly storeId: string;
  readonly notes: Notes;
  readonly segments: SegmentCache;
  readonly #db: Database;
  readonly #view: CurrentView;
  readonly #words = new SegmentWords();

  static async open(db: Database, segmentSource?: SegmentSource): Promise<SqlStore> {
    if (!(await isIndexed(db))) {
      await db.transaction(async (sql) => {
        if (await isIndexed(sql)) return;
        const writer = new SqlWriter(sql);
        await writer.reindex();
        await writer.finish();
      });
    }
    return new SqlStore(db, (await readMeta(db, 'store_id')) ?? '', segmentSource);
  }

  private constructor(db: Database, storeId: string, segmentSource?: SegmentSource) {
    this.storeId = storeId;
    this.notes = notesIn(db);
    this.segments = new SegmentCache(segmentSource ?? ((segment) => loadSegment(db.replica, segment)));
    this.#db = db;
    this.#view = new CurrentView(db.replica, this.segments);
  }

  async write<T>(work: (writer: SqlWriter) => Promise<T>): Promise<T> {
    const result = await this.#db.transaction(async (sql) => {
      await requireOwnIndex(sql);
      const writer = new SqlWriter(sql);
      const done = await work(writer);
      await writer.finish();
      return done;
    });
    this.#view.noteWrite();
    return result;
  }

  compact(): Promise<void> {
    return this.write((writer) => writer.compact());
  }

  async claim(name: string, holder: string, now: number, until: number): Promise<boolean> {
    const taken = await this.#db.run(
      `INSERT INTO leases VALUES (?, ?, ?) ON CONFLICT (name) DO UPDATE SET holder = excluded.holder, ends_at = excluded.ends_at
       WHERE leases.holder = excluded.holder OR leases.ends_at <= ?`,
      name,
      holder,
      Math.ceil(until),
      Math.floor(now),
    );
    return taken > 0;
  }

  async release(name: string, holder: string): Promise<void> {
    await this.#db.run('DELETE FROM leases WHERE name = ? AND holder = ?', name, holder);
  }

  /** A replica may not yet have a record that the index names, and a missing recall would read as none. */
  async get(id: string): Promise<ContentItem | undefined> {
    return (await recordWithId(this.#db.replica, id)) ?? recordWithId(this.#db, id);
  }

  noticesOf(recall: Recall): Promise<Recall[]> {
    return noticesOf(this.#db.replica, recall);
  }

  async index(): Promise<SearchIndex<StoredHit>> {
    const { segments } = await this.#view.get();
    const vocabulary = await this.#words.of(segments);
    return { find: (match, span, limit) => findIn(segments, match, span, limit), vocabulary: () => vocabulary };
  }

  forEach(visit: (item: ContentItem) => unknown): Promise<void> {
    return this.#db.snapshot(async (sql) => {
      for await (const { item } of allRecords(sql)) await visit(item);
    });
  }

  async changesSince(after: number, limit: number): Promise<{ revision: number; item: ContentItem }[]> {
    const rows = await this.#db.replica.rows<[number, string]>(
      'SELECT revision, record FROM items WHERE revision > CAST(? AS BIGINT) ORDER BY revision LIMIT ?',
      after,
      limit,
    );
    return rows.map(([revision, record]) => ({ revision, item: JSON.parse(record) }));
  }

  async generation(): Promise<string> {
    return (await this.#view.get()).generation;
  }

  async totals(): Promise<SourceTotals[]> {
    return (await this.#view.get()).totals;
  }

  close(): Promise<void> {
    return this.#db.close();
  }
}
