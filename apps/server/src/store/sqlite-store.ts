import { createHash } from 'node:crypto';
import type { ContentItem } from '@consumer-safety/core/content/item';
import { indexVersion, repeatKey } from '@consumer-safety/core/search/document';
import type { Match } from '@consumer-safety/core/search/match';
import { positionOf, type Span } from '@consumer-safety/core/search/position';
import type { Vocabulary } from '@consumer-safety/core/search/vocabulary';
import { Sqlite } from '@consumer-safety/service/sqlite';
import type { ContentStore, Notes, SourceTotals, StoredHit, WriteOutcome, Writer } from './content-store.ts';
import { MIGRATIONS } from './migrations.ts';
import { SqliteIndex } from './sqlite-index.ts';

const PAGE = 500;
const VOCABULARY_GROWTH = 1.001;

export class SqliteStore implements ContentStore {
  readonly storeId: string;
  readonly #db: Sqlite;
  readonly #index: SqliteIndex;
  #vocabulary?: { revision: number; made: Promise<Vocabulary> };
  /** Of the last record put, within a write. */
  #revision = 0;
  #totals?: { version?: number; totals: SourceTotals[] };

  constructor(path: string) {
    this.#db = new Sqlite(path, MIGRATIONS);
    // A power cut can then lose the last files imported, but never part of one, and they can be imported again.
    this.#db.exec(
      'PRAGMA synchronous = NORMAL; PRAGMA cache_size = -64000; PRAGMA wal_autocheckpoint = 8000; PRAGMA temp_store = MEMORY',
    );
    this.#index = new SqliteIndex(this.#db);
    this.storeId = this.#meta('store_id') ?? '';
    if (this.#meta('index_version') !== indexVersion()) this.#db.transaction(() => this.#reindex());
  }

  readonly notes: Notes = {
    get: async (kind, key) => {
      const row = this.#db.row<[string]>('SELECT value FROM notes WHERE kind = ? AND key = ?', kind, key);
      return row && JSON.parse(row[0]);
    },
    all: async (kind) =>
      new Map(
        this.#db
          .rows<[string, string]>('SELECT key, value FROM notes WHERE kind = ?', kind)
          .map(([key, value]) => [key, JSON.parse(value)]),
      ),
    put: async (kind, key, value) =>
      void this.#db.run('REPLACE INTO notes VALUES (?, ?, ?)', kind, key, JSON.stringify(value)),
    remove: async (kind, key) => void this.#db.run('DELETE FROM notes WHERE kind = ? AND key = ?', kind, key),
  };

  async claim(name: string, holder: string, now: number, until: number): Promise<boolean> {
    return (
      this.#db.run(
        `INSERT INTO leases VALUES (?, ?, ?) ON CONFLICT (name) DO UPDATE SET holder = excluded.holder, ends_at = excluded.ends_at
       WHERE leases.holder = excluded.holder OR leases.ends_at <= ?`,
        name,
        holder,
        until,
        now,
      ) > 0
    );
  }

  async release(name: string, holder: string): Promise<void> {
    this.#db.run('DELETE FROM leases WHERE name = ? AND holder = ?', name, holder);
  }

  #turn: Promise<unknown> = Promise.resolve();

  write<T>(work: (writer: Writer) => Promise<T>): Promise<T> {
    const written = this.#turn.then(() => this.#write(work));
    this.#turn = written.catch(() => undefined);
    return written;
  }

  #write<T>(work: (writer: Writer) => Promise<T>): Promise<T> {
    return this.#db.longTransaction(async () => {
      // What a failed write left waiting was rolled back with it.
      this.#index.discard();
      this.#revision = this.#lastRevision();
      const result = await work({
        notes: this.notes,
        idsOf: async (sourceId) => this.#db.rows<[string]>('SELECT id FROM items WHERE source_id = ?', sourceId).flat(),
        put: async (item) => this.#put(item),
        get: (id) => this.get(id),
        markUpdated: async (sourceId, at) => void this.#db.run('REPLACE INTO sources VALUES (?, ?)', sourceId, at),
      });
      this.#index.flush();
      this.#totals = undefined;
      return result;
    });
  }

  async compact(): Promise<void> {
    this.#index.compact();
  }

  async get(id: string): Promise<ContentItem | undefined> {
    const row = this.#db.row<[string]>('SELECT record FROM items WHERE id = ?', id);
    return row && JSON.parse(row[0]);
  }

  async find(match: Match, span: Span, limit: number): Promise<StoredHit[]> {
    return this.#index.find(match, span, limit);
  }

  /** Made again once enough has changed. Meanwhile the old one serves: it only ever suggests corrections. */
  vocabulary(): Promise<Vocabulary> {
    const revision = this.#lastRevision();
    const known = this.#vocabulary;
    if (known && revision <= known.revision * VOCABULARY_GROWTH) return known.made;
    const made = this.#index.vocabulary();
    this.#vocabulary = { revision, made: known?.made ?? made };
    return made.then((fresh) => {
      this.#vocabulary = { revision, made };
      return fresh;
    });
  }

  forEach(visit: (item: ContentItem) => unknown): Promise<void> {
    return this.#db.longTransaction(async () => {
      for (const [, item] of this.#records()) await visit(item);
    }, 'DEFERRED');
  }

  async changesSince(after: number, limit: number): Promise<{ revision: number; item: ContentItem }[]> {
    return this.#db
      .rows<[number, string]>(
        'SELECT revision, record FROM items WHERE revision > ? ORDER BY revision LIMIT ?',
        after,
        limit,
      )
      .map(([revision, record]) => ({ revision, item: JSON.parse(record) }));
  }

  async totals(): Promise<SourceTotals[]> {
    // Counting walks every record, so it is done again only after a commit, here or by another process.
    const version = this.#db.row<[number]>('PRAGMA data_version')?.[0];
    if (!this.#totals || this.#totals.version !== version) {
      const rows = this.#db.rows<[string, number, number, string | null, string | null]>(
        `SELECT source_id, count(*), sum(type = 'recall'), max(published_at),
                (SELECT updated_at FROM sources WHERE id = source_id)
         FROM items GROUP BY source_id`,
      );
      const totals = rows.map(([sourceId, records, recalls, newestAt, updatedAt]) => ({
        sourceId,
        records,
        recalls,
        newestAt,
        updatedAt,
      }));
      this.#totals = { version, totals };
    }
    return this.#totals.totals;
  }

  async close(): Promise<void> {
    this.#db.close();
  }

  #lastRevision(): number {
    return this.#db.row<[number | null]>('SELECT max(revision) FROM items')?.[0] ?? 0;
  }

  #meta(key: string): string | undefined {
    return this.#db.row<[string]>('SELECT value FROM meta WHERE key = ?', key)?.[0];
  }

  *#records(): Generator<[arrival: number, item: ContentItem]> {
    for (let after = 0; ; ) {
      const rows = this.#db.rows<[number, string]>(
        'SELECT arrival, record FROM items WHERE arrival > ? ORDER BY arrival LIMIT ?',
        after,
        PAGE,
      );
      for (const [arrival, record] of rows) {
        after = arrival;
        yield [arrival, JSON.parse(record)];
      }
      if (rows.length < PAGE) return;
    }
  }

  #put(item: ContentItem): WriteOutcome {
    const record = JSON.stringify(item);
    const old = this.#db.row<[number, string | null, string | null, string]>(
      'SELECT arrival, published_at, repeat_key, record FROM items WHERE id = ?',
      item.id,
    );
    if (old?.[3] === record) return 'unchanged';

    const text = repeatKey(item);
    const key = text === undefined ? null : createHash('sha256').update(text).digest('base64url');
    if (old) this.#db.run('DELETE FROM items WHERE arrival = ?', old[0]);
    const arrival = this.#db.insert(
      'INSERT INTO items VALUES (?, ?, ?, ?, ?, ?, ?, ?)',
      old?.[0] ?? null,
      item.id,
      item.sourceId,
      item.type,
      item.publishedAt,
      key,
      ++this.#revision,
      record,
    );
    if (old) this.#index.remove(positionOf(old[1], arrival));
    if (old?.[2] && old[2] !== key) this.#listOneOf(old[2]);
    if (key) this.#listOneOf(key);
    else this.#index.add(positionOf(item.publishedAt, arrival), item);
    return old ? 'changed' : 'added';
  }

  /** Every copy of a repeated case still opens by its id, but lists show one: a copy that its publisher tagged, if any. */
  #listOneOf(key: string): void {
    const copies = this.#db
      .rows<[number, string]>('SELECT arrival, record FROM items WHERE repeat_key = ? ORDER BY id', key)
      .map(([arrival, record]) => ({ arrival, item: JSON.parse(record) as ContentItem }));
    for (const { arrival, item } of copies) this.#index.remove(positionOf(item.publishedAt, arrival));
    const listed = copies.find(({ item }) => item.tags.length > 0) ?? copies[0];
    if (listed) this.#index.add(positionOf(listed.item.publishedAt, listed.arrival), listed.item);
  }

  #reindex(): void {
    this.#index.clear();
    for (const [arrival, item] of this.#records()) {
      if (repeatKey(item) === undefined) this.#index.add(positionOf(item.publishedAt, arrival), item);
    }
    for (const [key] of this.#db.rows<[string]>('SELECT DISTINCT repeat_key FROM items WHERE repeat_key IS NOT NULL')) {
      this.#listOneOf(key);
    }
    this.#index.flush();
    this.#index.compact();
    this.#db.run("REPLACE INTO meta VALUES ('index_version', ?)", indexVersion());
  }
}
