/** Each takes the store one version further. Add to the end; never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
   INSERT INTO meta VALUES ('store_id', lower(hex(randomblob(12))));

   CREATE TABLE sources (id TEXT PRIMARY KEY, updated_at TEXT NOT NULL) WITHOUT ROWID;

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
   CREATE INDEX items_by_repeat_key ON items (repeat_key) WHERE repeat_key IS NOT NULL;

   -- These two derive from items, and are keyed by a record's position in newest-first order.
   CREATE TABLE listing (position INTEGER PRIMARY KEY, row TEXT NOT NULL, models TEXT);
   CREATE VIRTUAL TABLE tokens USING fts5 (
     lead, names, details, facets, tokenize = 'ascii', content = '', contentless_delete = 1
   );
   -- An import of many files would otherwise merge segments at every commit. It compacts them once, at its end.
   INSERT INTO tokens (tokens, rank) VALUES ('automerge', 0), ('crisismerge', 64);`,
  `CREATE TABLE notes (kind TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (kind, key));
   CREATE TABLE leases (name TEXT PRIMARY KEY, holder TEXT NOT NULL, ends_at BIGINT NOT NULL);`,
];
