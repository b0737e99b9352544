import { setImmediate } from 'node:timers/promises';
import type { ContentItem } from '@consumer-safety/core/content/item';
import { toListRow } from '@consumer-safety/core/content/list-row';
import { documentOf } from '@consumer-safety/core/search/document';
import { FIELDS, type Match } from '@consumer-safety/core/search/match';
import type { Span } from '@consumer-safety/core/search/position';
import { Vocabulary } from '@consumer-safety/core/search/vocabulary';
import type { Sqlite } from '@consumer-safety/service/sqlite';
import type { StoredHit } from './content-store.ts';

const BATCH_SIZE = 2000;
const VOCABULARY_SLICE = 200;

/** Tokens are letters and digits only, so nothing that a person types can reach FTS5's own syntax. */
function toFts(match: Match): string {
  if ('all' in match) return `(${match.all.map(toFts).join(' AND ')})`;
  if ('any' in match) return `(${match.any.map(toFts).join(' OR ')})`;
  if ('except' in match) return `(${toFts(match.match)} NOT ${toFts(match.except)})`;
  const phrases = match.phrases.map(({ tokens, open }) => `"${tokens.join(' ')}"${open ? '*' : ''}`);
  // A facet's token occurs in no other field, and naming a field makes FTS5 read every position.
  return match.fields.includes('facets')
    ? `(${phrases.join(' OR ')})`
    : `{${match.fields.join(' ')}}:(${phrases.join(' OR ') || '""'})`;
}

/** The listing and its tokens. Call `flush` before the transaction ends. */
export class SqliteIndex {
  readonly #db: Sqlite;
  readonly #pending = new Map<number, ContentItem>();

  constructor(db: Sqlite) {
    this.#db = db;
  }

  add(position: number, item: ContentItem): void {
    this.#pending.set(position, item);
    if (this.#pending.size >= BATCH_SIZE) this.flush();
  }

  remove(position: number): void {
    if (this.#pending.delete(position)) return;
    if (this.#db.run('DELETE FROM listing WHERE position = ?', position) > 0) {
      this.#db.run('DELETE FROM tokens WHERE rowid = CAST(? AS INTEGER)', position);
    }
  }

  /** FTS5 writes out a segment whenever a row id is lower than the last, so rows go in sorted, and by themselves. */
  flush(): void {
    const batch = [...this.#pending]
      .sort(([a], [b]) => a - b)
      .map(([position, item]) => ({ position, item, ...documentOf(item) }));
    this.discard();
    for (const { position, item, labels } of batch) {
      const models = item.type === 'recall' && /, |\n/.test(item.modelOrLot ?? '') ? item.modelOrLot : undefined;
      this.#db.run(
        'INSERT INTO listing VALUES (?, ?, ?)',
        position,
        JSON.stringify(toListRow(item, labels)),
        models ?? null,
      );
    }
    for (const { position, fields } of batch) {
      this.#db.run(
        `INSERT INTO tokens (rowid, ${FIELDS.join(', ')}) VALUES (CAST(? AS INTEGER), ?, ?, ?, ?)`,
        position,
        ...FIELDS.map((field) => fields[field]),
      );
    }
  }

  discard(): void {
    this.#pending.clear();
  }

  clear(): void {
    this.#db.exec("DELETE FROM listing; INSERT INTO tokens (tokens) VALUES ('delete-all')");
  }

  /** Merges the segments that many writes leave behind, each of which every search would have to open. */
  compact(): void {
    this.#db.exec("INSERT INTO tokens (tokens) VALUES ('optimize')");
  }

  /** Read a slice at a time, so that searches go on meanwhile. */
  async vocabulary(): Promise<Vocabulary> {
    const vocabulary = new Vocabulary();
    for (let after = -1; ; await setImmediate()) {
      const rows = this.#db.rows<[number, string]>(
        `SELECT position, concat(row ->> 'title', ' ', row ->> 'maker') FROM listing WHERE position > ? ORDER BY position LIMIT ?`,
        after,
        VOCABULARY_SLICE,
      );
      for (const [position, names] of rows) {
        vocabulary.add(names);
        after = position;
      }
      if (rows.length < VOCABULARY_SLICE) return vocabulary;
    }
  }

  find(match: Match, { lowest, below }: Span, limit: number): StoredHit[] {
    // The driver binds every number as a real, and FTS5 ignores a bound on the row id that is not an integer.
    return this.#db
      .rows<[number, string, string | null]>(
        `SELECT position, row, models FROM tokens JOIN listing ON position = tokens.rowid
         WHERE tokens MATCH ? AND tokens.rowid >= CAST(? AS INTEGER) AND tokens.rowid < CAST(? AS INTEGER)
         ORDER BY tokens.rowid DESC LIMIT ?`,
        toFts(match),
        lowest,
        below,
        limit,
      )
      .map(([position, row, models]) => ({ position, row, models }));
  }
}
