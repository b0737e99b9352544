import { join } from 'node:path';
import type { Database, Schema } from './database.ts';
import type { Environment } from './http-service.ts';
import { openSqlite } from './sqlite-database.ts';

export const sqliteFile = (dataDir: string, { name }: Schema): string => join(dataDir, `${name}.db`);

/** PostgreSQL where `DATABASE_URL` is set, and otherwise a SQLite file in the data folder. */
export async function openDatabase(schema: Schema, dataDir: string, env: Environment): Promise<Database> {
  if (!env.DATABASE_URL) return openSqlite(sqliteFile(dataDir, schema), schema);
  const { openPostgres } = await import('./postgres-database.ts');
  // A password may hold a comma, so one separates only before the next address.
  const replicaUrls = env.DATABASE_REPLICA_URLS?.split(/,?\s+|,(?=postgres)/).filter(Boolean) ?? [];
  return openPostgres(env.DATABASE_URL, replicaUrls, schema);
}
