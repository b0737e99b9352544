import { statSync } from 'node:fs';
import { join } from 'node:path';
import type { Database, Schema } from './database.ts';
import type { Environment } from './http-service.ts';
import { HAS_MOVED, hasMoved } from './moved-file.ts';
import { openSqlite } from './sqlite-database.ts';

export const sqliteFile = (dataDir: string, { name }: Schema): string => join(dataDir, `${name}.db`);

/** PostgreSQL where `DATABASE_URL` is set, and otherwise a SQLite file in the data folder. Either is made if need be. */
export async function openDatabase(schema: Schema, dataDir: string, env: Environment): Promise<Database> {
  if (env.DATABASE_URL) {
    const { openPostgres } = await import('./postgres-database.ts');
    // A password may hold a comma, so one separates only before the next address.
    const replicaUrls = env.DATABASE_REPLICA_URLS?.split(/,?\s+|,(?=postgres)/).filter(Boolean) ?? [];
    return openPostgres(env.DATABASE_URL, replicaUrls, schema);
  }
  const db = await openSqlite(sqliteFile(dataDir, schema), schema);
  if (!(await hasMoved(db))) return db;
  // Whoever forgot the setting would serve, list or back up a copy that only grows older.
  await db.close();
  throw new Error(HAS_MOVED);
}

export async function hasDatabase(schema: Schema, dataDir: string, env: Environment): Promise<boolean> {
  if (env.DATABASE_URL) return (await import('./postgres-database.ts')).hasSchema(env.DATABASE_URL, schema);
  // SQLite would take an empty file, such as a failed copy leaves, for a new database.
  return Boolean(statSync(sqliteFile(dataDir, schema), { throwIfNoEntry: false })?.size);
}

/** For commands that only read, where a wrong folder or address must not pass for an empty database. */
export async function requireDatabase(schema: Schema, dataDir: string, env: Environment): Promise<void> {
  if (await hasDatabase(schema, dataDir, env)) return;
  const place = env.DATABASE_URL ? 'the database of DATABASE_URL' : sqliteFile(dataDir, schema);
  throw new Error(`There is no store of ${schema.name} in ${place}. Check the folder and DATABASE_URL.`);
}
