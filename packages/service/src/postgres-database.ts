import pLimit from 'p-limit';
import pg from 'pg';
import { type Database, migrationsAfter, type Schema } from './database.ts';
import { poolFor, sqlOn, within } from './postgres-pool.ts';
import { Replicas } from './postgres-replicas.ts';

const REPLICA_PATIENCE_MS = 3000;

// The timeout frees the lock of a server that froze or lost power. The level is named because a transaction must see
// what was committed while it waited for the lock.
const lockOn = (name: string): string => `
  BEGIN ISOLATION LEVEL READ COMMITTED;
  SET LOCAL idle_in_transaction_session_timeout = '5min';
  SELECT pg_advisory_xact_lock(hashtext(${pg.escapeLiteral(name)}))`;

function migrate(pool: pg.Pool, { name, migrations }: Schema): Promise<void> {
  return within(pool, lockOn('schema_versions'), async (sql) => {
    const [encoding] = (await sql.row<[string]>('SHOW server_encoding')) ?? [];
    if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and must be UTF8`);
    await sql.run('CREATE TABLE IF NOT EXISTS schema_versions (name TEXT PRIMARY KEY, version INTEGER NOT NULL)');
    const [version = 0] = (await sql.row<[number]>('SELECT version FROM schema_versions WHERE name = ?', name)) ?? [];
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

export async function openPostgres(url: string, replicaUrls: string[], schema: Schema): Promise<Database> {
  const pool = poolFor(url, 'DATABASE_URL');
  const replicaPools = replicaUrls.map((each) => poolFor(each, 'DATABASE_REPLICA_URLS', REPLICA_PATIENCE_MS));
  try {
    await migrate(pool, schema);
  } catch (error) {
    await pool.end();
    const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    throw new Error(`Cannot open the database of DATABASE_URL: ${message || code}`, { cause: error });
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
    transaction: (work) => inTurn(() => within(pool, lockOn(schema.name), work)),
    snapshot: (work) => within(pool, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', work),
    async close() {
      replicas?.close();
      await inTurn(() => Promise.all([pool, ...replicaPools].map((each) => each.end())));
    },
  };
}
