import pg from 'pg';
import { type Database, migrationsAfter, type Reads, type Schema, type Sql, type Value } from './database.ts';

const CONNECTIONS = 8;
const CONNECT_TIMEOUT_MS = 5000;
const REPLICA_REST_MS = 10_000;

function poolFor(url: string): pg.Pool {
  const pool = new pg.Pool({ connectionString: url, max: CONNECTIONS, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  pool.on('connect', (client) => {
    // No count or position of ours is past 2^53.
    client.setTypeParser(pg.types.builtins.INT8, Number);
    // A lost connection fails the query that is using it. Unheard, its event would end the process.
    client.on('error', () => undefined);
  });
  pool.on('error', () => undefined);
  return pool;
}

function sqlOn(client: pg.Pool | pg.PoolClient): Sql {
  const query = (sql: string, values: Value[]): Promise<pg.QueryArrayResult> => {
    let count = 0;
    return client.query({ text: sql.replaceAll('?', () => `$${++count}`), values, rowMode: 'array' });
  };
  return {
    rows: async <Row>(sql: string, ...values: Value[]) => (await query(sql, values)).rows as Row[],
    row: async <Row>(sql: string, ...values: Value[]) => (await query(sql, values)).rows[0] as Row | undefined,
    run: async (sql, ...values) => (await query(sql, values)).rowCount ?? 0,
  };
}

async function within<T>(pool: pg.Pool, begin: string, work: (sql: Sql) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  try {
    await client.query(begin);
    const result = await work(sqlOn(client));
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Dropping the connection rolls back, whatever state it is in.
    client.release(true);
    throw error;
  }
}

/** Reads from the first replica that is well, and otherwise from the primary. */
function withFallback(primary: Reads, replicas: Reads[]): Reads {
  const restsUntil = new Map<Reads, number>();
  async function read<T>(query: (sql: Reads) => Promise<T>): Promise<T> {
    const replica = replicas.find((each) => (restsUntil.get(each) ?? 0) < Date.now());
    if (!replica) return query(primary);
    return query(replica).catch(() => {
      restsUntil.set(replica, Date.now() + REPLICA_REST_MS);
      return read(query);
    });
  }
  return {
    rows: (sql, ...values) => read((from) => from.rows(sql, ...values)),
    row: (sql, ...values) => read((from) => from.row(sql, ...values)),
  };
}

const lockOn = (name: string): string => `BEGIN; SELECT pg_advisory_xact_lock(hashtext(${pg.escapeLiteral(name)}))`;

function migrate(pool: pg.Pool, { name, migrations }: Schema): Promise<void> {
  return within(pool, lockOn('schema_versions'), async (sql) => {
    await sql.run('CREATE TABLE IF NOT EXISTS schema_versions (name TEXT PRIMARY KEY, version INTEGER NOT NULL)');
    const [version = 0] = (await sql.row<[number]>('SELECT version FROM schema_versions WHERE name = ?', name)) ?? [];
    for (const migration of migrationsAfter(version, migrations.postgres)) await sql.run(migration);
    await sql.run(
      'INSERT INTO schema_versions VALUES (?, ?) ON CONFLICT (name) DO UPDATE SET version = excluded.version',
      name,
      migrations.postgres.length,
    );
  });
}

export async function openPostgres(url: string, replicaUrls: string[], schema: Schema): Promise<Database> {
  const pool = poolFor(url);
  // Each connection to the database starts its list somewhere else, which spreads the servers over the replicas.
  const first = Math.floor(Math.random() * replicaUrls.length);
  const replicas = [...replicaUrls.slice(first), ...replicaUrls.slice(0, first)].map(poolFor);
  const close = async (): Promise<void> => void (await Promise.all([pool, ...replicas].map((each) => each.end())));
  try {
    await migrate(pool, schema);
  } catch (cause) {
    await close();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot open the database of DATABASE_URL: ${message || code}`, { cause });
  }
  const primary = sqlOn(pool);
  return {
    engine: 'postgres',
    ...primary,
    replica: withFallback(primary, replicas.map(sqlOn)),
    transaction: (work) => within(pool, lockOn(schema.name), work),
    snapshot: (work) => within(pool, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', work),
    close,
  };
}
