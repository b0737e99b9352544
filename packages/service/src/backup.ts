import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { type Copyable, copyTables, tablesOf } from './copy-tables.ts';
import type { Database, Reads, Sql } from './database.ts';
import type { Environment } from './http-service.ts';
import { openDatabase, sqliteFile } from './open-database.ts';

/** A data folder with its settings, which together name a database. */
export interface Place {
  dataDir: string;
  env: Environment;
}

type Counts = Record<string, number>;

async function using<T>({ schema }: Copyable, { dataDir, env }: Place, work: (db: Database) => Promise<T>): Promise<T> {
  const db = await openDatabase(schema, dataDir, { DATABASE_URL: env.DATABASE_URL });
  return work(db).finally(() => db.close());
}

function existing({ schema }: Copyable, place: Place): Place {
  const file = sqliteFile(place.dataDir, schema);
  if (!place.env.DATABASE_URL && !existsSync(file)) throw new Error(`There is no ${file}.`);
  return place;
}

/** One transaction, so a copy that is cut short leaves the database empty, and can be run again. */
async function fill(what: Copyable, from: Reads, to: Database, finish?: (sql: Sql) => Promise<void>): Promise<Counts> {
  const tables = await tablesOf(what);
  return to.transaction(async (sql) => {
    if (await sql.row(what.anythingKept))
      throw new Error('The database to fill is not empty, and nothing was changed. Name a new folder or database.');
    const counts = await copyTables(from, sql, tables);
    await finish?.(sql);
    return counts;
  });
}

/** Writes the database, as of one moment and from either engine, as one SQLite file in `folder`. */
export async function backUp(what: Copyable, source: Place, folder: string): Promise<Counts> {
  existing(what, source);
  const file = sqliteFile(folder, what.schema);
  if (existsSync(file)) throw new Error(`${file} exists already. Name a new folder.`);
  await mkdir(folder, { recursive: true });
  // The file gets its name only once it is whole.
  const partial = await mkdtemp(join(folder, 'partial-'));
  try {
    const counts = await using(what, source, (from) =>
      using(what, { dataDir: partial, env: {} }, async (to) => {
        const filled = await from.snapshot((sql) => fill(what, sql, to));
        const [busy] = (await to.row<[number]>('PRAGMA wal_checkpoint(TRUNCATE)')) ?? [];
        if (busy !== 0) throw new Error(`Cannot finish writing ${file}.`);
        return filled;
      }),
    );
    await rename(sqliteFile(partial, what.schema), file);
    return counts;
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
}

export async function restore(what: Copyable, folder: string, target: Place): Promise<Counts> {
  return using(what, existing(what, { dataDir: folder, env: {} }), (from) =>
    using(what, target, (to) => from.snapshot((sql) => fill(what, sql, to, what.afterRestore))),
  );
}

/**
 * Copies the folder's SQLite file into PostgreSQL as it is. The file takes no write during the copy or ever after, so a
 * process that was left running on it cannot acknowledge what would be lost.
 */
export async function moveToPostgres(what: Copyable, place: Place): Promise<Counts> {
  if (!place.env.DATABASE_URL) throw new Error('Set DATABASE_URL to the PostgreSQL database to move to.');
  return using(what, existing(what, { ...place, env: {} }), (from) =>
    using(what, place, (to) =>
      from.transaction(async (sql) => {
        for (const { name } of await tablesOf(what)) {
          await sql.run(
            `CREATE TRIGGER IF NOT EXISTS moved_${name} BEFORE INSERT ON ${name}
             BEGIN SELECT RAISE(ABORT, 'This database has moved to PostgreSQL. Set DATABASE_URL.'); END`,
          );
        }
        return fill(what, sql, to);
      }),
    ),
  );
}
