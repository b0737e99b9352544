import pLimit from 'p-limit';
import pg from 'pg';
import { type Database, migrationsAfter, type Schema } from './database.ts';
import { PATIENCE_MS, poolFor, sqlOn, within } from './postgres-pool.ts';
import { Replicas } from './postgres-replicas.ts';

const REPLICA_PATIENCE_MS = 3000;

// The timeout frees the lock of a server that froze or lost power. The level is named because a transaction must see
// what was committed while it waited for the lock.
const lockOn = (name: string, patienceMs: number): string => `
  BEGIN ISOLATION LEVEL READ COMMITTED;
  SET LOCAL idle_in_transaction_session_timeout = '5min';
  SET LOCAL lock_timeout = ${Math.ceil(patienceMs / 3)};
  SELECT pg_advisory_xact_lock(hashtext(${pg.escapeLiteral(name)}));
  SET LOCAL lock_timeout = DEFAULT`;

const VERSION = 'SELECT version FROM schema_versions WHERE name = ?';

function cannotOpen(error: Error): Error {
  const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
  return new Error(`Cannot open the database of DATABASE_URL: ${message || code}`, { cause: error });
}

function migrate(pool: pg.Pool, { name, migrations }: Schema, patienceMs: number): Promise<void> {
  return within(pool, lockOn('schema_versions', patienceMs), async (sql) => {
    const [encoding] = (await sql.row<[string]>('SHOW server_encoding')) ?? [];
    if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and must be UTF8`);
    await sql.run('CREATE TABLE IF NOT EXISTS schema_versions (name TEXT PRIMARY KEY, version INTEGER NOT NULL)');
    const [version = 0] = (await sql.row<[number]>(VERSION, name)) ?? [];
    const pending = migrationsAfter(version, migrations.postgres);
    if (pending.length === 0) return;
    for (const migration of pending) await sql.run(migration);
    await sql.run(
      'INSERT INTO schema_versions VALUES (?, ?) ON CONFLICT (name) DO UPDATE SET version = excluded.version',
      name,
      migrations.postgres.length,
    );
  });
}

/** Unlike opening, this makes no table. */
export async function hasSchema(url: string, { name }: Schema): Promise<boolean> {
  const pool = poolFor(url, 'DATABASE_URL');
  const sql = sqlOn(pool);
  try {
    const [versions] = (await sql.row<[string | null]>("SELECT to_regclass('schema_versions')")) ?? [];
    return Boolean(versions && (await sql.row(VERSION, name)));
  } catch (error) {
    throw cannotOpen(error as Error);
  } finally {
    await pool.end();
  }
}

export async function openPostgres(
  url: string,
  replicaUrls: string[],
  schema: Schema,
  patienceMs = PATIENCE_MS,
): Promise<Database> {
  const pool = poolFor(url, 'DATABASE_URL', patienceMs);
  const replicaPools = replicaUrls.map((each) => poolFor(each, 'DATABASE_REPLICA_URLS', REPLICA_PATIENCE_MS));
  try {
    await migrate(pool, schema, patienceMs);
  } catch (error) {
    await pool.end();
    throw cannotOpen(error as Error);
  }
  const primary = sqlOn(pool);
  const replicas = replicaPools.length > 0 ? new Replicas(primary, replicaPools.map(sqlOn)) : undefined;
  await replicas?.check();
  // Only one connection waits for the lock, which leaves the others free to read.
  const inTurn = pLimit(1);
  return {
    engine: 'postgres',
    ...primary,
    replica: replicas ?? primary,
    transaction: (work) => inTurn(() => within(pool, lockOn(schema.name, patienceMs), work)),
    snapshot: (work) => within(pool, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', work),
    async close() {
      replicas?.close();
      await inTurn(() => Promise.all([pool, ...replicaPools].map((each) => each.end())));
    },
  };
}
