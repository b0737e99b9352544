import { Refusal } from '@consumer-safety/core/api/refusal';
import pg from 'pg';
import type { Sql, Value } from './database.ts';

// Each thread of each server has a pool, and PostgreSQL allows 100 connections unless told otherwise.
const CONNECTIONS = 4;
const CONNECT_TIMEOUT_MS = 5000;
const SILENCE_BEFORE_PROBES_MS = 10_000;
// A machine that loses power in the middle of a query would otherwise be waited for as long as TCP tries: 15 minutes.
export const PATIENCE_MS = 30_000;
const RETRY_SECONDS = 5;
const LOCK_NOT_AVAILABLE = '55P03';
// SQLSTATEs: no connection, no resources, shutting down or starting up, and a primary that has become a replica.
const AWAY = /^(?:08|53|57P|25006)/;

export function poolFor(url: string, setting: string, patienceMs = PATIENCE_MS): pg.Pool {
  if (!/^postgres(?:ql)?:\/\//.test(url)) throw new Error(`${setting} must start with postgresql://`);
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'consumer-safety',
    max: CONNECTIONS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: patienceMs,
    // A machine that loses power never closes its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: SILENCE_BEFORE_PROBES_MS,
  });
  pool.on('connect', (client) => {
    // No count or position of ours is past 2^53.
    client.setTypeParser(pg.types.builtins.INT8, Number);
    // A lost connection fails the query that is using it. Unheard, its event would end the process.
    client.on('error', () => undefined);
  });
  pool.on('error', () => undefined);
  return pool;
}

/** An outage is answered with a 503 and left out of the log, which it would flood. Only a code is told, never a host. */
function rethrow(error: NodeJS.ErrnoException): never {
  if (error instanceof pg.DatabaseError && !AWAY.test(error.code ?? '')) throw error;
  const message = `The database is unavailable (${error.code ?? 'no answer'}). Try again.`;
  throw Object.assign(new Refusal(503, 'database_unavailable', message, RETRY_SECONDS), { cause: error });
}

export function sqlOn(client: pg.Pool | pg.PoolClient): Sql {
  const query = (sql: string, values: Value[]): Promise<pg.QueryArrayResult> => {
    let count = 0;
    return client.query({ text: sql.replaceAll('?', () => `$${++count}`), values, rowMode: 'array' }).catch(rethrow);
  };
  return {
    rows: async <Row>(sql: string, ...values: Value[]) => (await query(sql, values)).rows as Row[],
    row: async <Row>(sql: string, ...values: Value[]) => (await query(sql, values)).rows[0] as Row | undefined,
    run: async (sql, ...values) => (await query(sql, values)).rowCount ?? 0,
  };
}

/** A lock may be held for longer than any one query is waited for, so it is asked for again and again. */
async function start(client: pg.PoolClient, begin: string): Promise<void> {
  for (;;) {
    try {
      return void (await client.query(begin));
    } catch (error) {
      if ((error as pg.DatabaseError).code !== LOCK_NOT_AVAILABLE) throw error;
      await client.query('ROLLBACK');
    }
  }
}

export async function within<T>(pool: pg.Pool, begin: string, work: (sql: Sql) => Promise<T>): Promise<T> {
  const client = await pool.connect().catch(rethrow);
  try {
    await start(client, begin).catch(rethrow);
    const result = await work(sqlOn(client));
    // After a statement has failed, even one that `work` caught, PostgreSQL answers COMMIT by rolling back.
    const { command } = await client.query('COMMIT').catch(rethrow);
    if (command !== 'COMMIT') throw new Error('A statement failed, so the database kept nothing of its transaction.');
    client.release();
    return result;
  } catch (error) {
    // Dropping the connection rolls back, whatever state it is in.
    client.release(true);
    throw error;
  }
}
