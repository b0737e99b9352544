import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Copyable, copyTables, tablesOf } from './copy-tables.ts';
import type { Database, Reads, Sql } from './database.ts';
import type { Environment } from './http-service.ts';
import { markAsMoved } from './moved-file.ts';
import { openDatabase, requireDatabase, sqliteFile } from './open-database.ts';
import { openSqlite } from './sqlite-database.ts';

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

async function inNewFolder<T>(prefix: string, work: (folder: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(prefix);
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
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
  await requireDatabase(what.schema, source.dataDir, source.env);
  const file = sqliteFile(folder, what.schema);
  if (existsSync(file)) throw new Error(`${file} exists already. Name a new folder.`);
  await mkdir(folder, { recursive: true });
  // The file gets its name only once it is whole.
  return inNewFolder(join(folder, 'partial-'), async (partial) => {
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
  });
}

/** Reads a copy, since opening a file writes beside it and may migrate it, and a backup is often read-only. */
export async function restore(what: Copyable, folder: string, target: Place): Promise<Counts> {
  await requireDatabase(what.schema, folder, {});
  return inNewFolder(join(tmpdir(), 'restore-'), async (scratch) => {
    const [file, copy] = [sqliteFile(folder, what.schema), sqliteFile(scratch, what.schema)];
    // A data folder that was copied by hand has its latest commits in the log.
    for (const suffix of ['', '-wal'].filter((each) => existsSync(file + each))) {
      await copyFile(file + suffix, copy + suffix);
      await chmod(copy + suffix, 0o600);
    }
    const from = await openSqlite(copy, what.schema).catch(({ cause }: Error) => {
      throw new Error(`Cannot restore from ${file}: ${(cause as Error).message}`, { cause });
    });
    return using(what, target, (to) => fill(what, from, to, what.afterRestore)).finally(() => from.close());
  });
}

/** Copies the folder's SQLite file into PostgreSQL as it is. The file takes no write during the copy or ever after. */
export async function moveToPostgres(what: Copyable, place: Place): Promise<Counts> {
  if (!place.env.DATABASE_URL) throw new Error('Set DATABASE_URL to the PostgreSQL database to move to.');
  await requireDatabase(what.schema, place.dataDir, {});
  const tables = (await tablesOf(what)).map(({ name }) => name);
  return using(what, { ...place, env: {} }, (from) =>
    using(what, place, (to) =>
      from.transaction(async (sql) => {
        await markAsMoved(sql, tables);
        return fill(what, sql, to);
      }),
    ),
  );
}
