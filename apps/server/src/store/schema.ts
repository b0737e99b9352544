import type { Schema } from '@consumer-safety/service/database';

const NOTES = `
  CREATE TABLE notes (kind TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (kind, key));
  CREATE TABLE leases (name TEXT PRIMARY KEY, holder TEXT NOT NULL, ends_at BIGINT NOT NULL);`;

const ITEMS = `
  CREATE TABLE items (
    arrival INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    source_id TEXT NOT NULL,
    type TEXT NOT NULL,
    published_at TEXT,
    repeat_key TEXT,
    revision INTEGER NOT NULL UNIQUE,
    record TEXT NOT NULL
  );
  CREATE INDEX items_by_source ON items (source_id, type, published_at);
  CREATE INDEX items_by_repeat_key ON items (repeat_key) WHERE repeat_key IS NOT NULL;`;

/** These derive from `items`, and are made again whenever `meta` lacks this release's `index_version`. */
const derived = (bytes: string): string => `
  CREATE TABLE totals (source_id TEXT PRIMARY KEY, records INTEGER NOT NULL, recalls INTEGER NOT NULL, newest_at TEXT);
  CREATE TABLE segments (id TEXT PRIMARY KEY, place INTEGER NOT NULL, records INTEGER NOT NULL, bytes BIGINT NOT NULL);
  CREATE TABLE segment_parts (segment TEXT NOT NULL, start BIGINT NOT NULL, bytes ${bytes} NOT NULL, PRIMARY KEY (segment, start));`;

export const CONTENT_SCHEMA: Schema = {
  name: 'content',
  // What a power cut loses can be imported or synced again.
  replaceable: true,
  migrations: {
    sqlite: [
      `CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
       INSERT INTO meta VALUES ('store_id', lower(hex(randomblob(12))));
       CREATE TABLE sources (id TEXT PRIMARY KEY, updated_at TEXT NOT NULL) WITHOUT ROWID;
       ${ITEMS}`,
      NOTES,
      `DROP TABLE IF EXISTS listing;
       DROP TABLE IF EXISTS tokens;
       DELETE FROM meta WHERE key = 'index_version';
       ${derived('BLOB')}`,
    ],
    postgres: [
      `CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL);
       INSERT INTO meta VALUES ('store_id', left(md5(gen_random_uuid()::text), 24));
       CREATE TABLE sources (id TEXT PRIMARY KEY, updated_at TEXT NOT NULL);
       ${ITEMS} ${NOTES} ${derived('BYTEA')}
       ALTER TABLE segment_parts ALTER bytes SET STORAGE EXTERNAL;`,
    ],
  },
};
