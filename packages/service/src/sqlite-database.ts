import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import Libsql from 'libsql';
import { type Database, migrationsAfter, type Reads, type Schema, type Sql, type Value } from './database.ts';

export const IN_MEMORY = ':memory:';

const LONGEST_WAIT_MS = 10 * 60_000;
const RETRY_MS = 10;

/** Prepares each statement once. */
class Connection implements Sql {
  readonly native: Libsql.Database;
  readonly #statements = new Map<string, Libsql.Statement<[Value[]]>>();

  constructor(path: string) {
    this.native = new Libsql(path);
    this.native.exec('PRAGMA busy_timeout = 10000; PRAGMA temp_store = MEMORY');
  }

  async run(sql: string, ...values: Value[]): Promise<number> {
    return this.#prepared(sql, false).run(values).changes;
  }

  async rows<Row extends unknown[]>(sql: string, ...values: Value[]): Promise<Row[]> {
    return this.#prepared(sql, true).all(values) as Row[];
  }

  async row<Row extends unknown[]>(sql: string, ...values: Value[]): Promise<Row | undefined> {
    return this.#prepared(sql, true).get(values) as Row | undefined;
  }

  /** SQLite's own wait for a lock would stop this thread, with every request on it, so we wait between tries instead. */
  async execWhenFree(sql: string): Promise<void> {
    for (const giveUpAt = Date.now() + LONGEST_WAIT_MS; ; await setTimeout(RETRY_MS)) {
      try {
        this.native.exec(`PRAGMA busy_timeout = 0; ${sql}`);
        return;
      } catch (error) {
        if (!String((error as { code?: string }).code).startsWith('SQLITE_BUSY') || Date.now() > giveUpAt) throw error;
      } finally {
        this.native.exec('PRAGMA busy_timeout = 10000');
      }
    }
  }

  async within<T>(begin: string, work: (sql: Sql) => Promise<T>): Promise<T> {
    await this.execWhenFree(begin);
    try {
      const result = await work(this);
      this.native.exec('COMMIT');
      return result;
    } finally {
      if (this.native.inTransaction) this.native.exec('ROLLBACK');
    }
  }

  #prepared(sql: string, returnsRows: boolean): Libsql.Statement<[Value[]]> {
    let statement = this.#statements.get(sql);
    if (!statement) {
      statement = this.native.prepare<[Value[]]>(sql);
      if (returnsRows) statement.raw(true);
      this.#statements.set(sql, statement);
    }
    return statement;
  }
}

async function migrate(writer: Connection, migrations: readonly string[]): Promise<void> {
  const pending = async (): Promise<readonly string[]> =>
    migrationsAfter((await writer.row<[number]>('PRAGMA user_version'))?.[0] ?? 0, migrations);
  if ((await pending()).length === 0) return;
  await writer.within('BEGIN IMMEDIATE', async () => {
    for (const migration of await pending()) writer.native.exec(migration);
    writer.native.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}

async function openWriter(path: string, { migrations, replaceable }: Schema): Promise<Connection> {
  try {
    if (path !== IN_MEMORY) mkdirSync(dirname(path), { recursive: true });
    const writer = new Connection(path);
    await writer.execWhenFree('PRAGMA page_size = 16384; PRAGMA journal_mode = WAL');
    writer.native.exec(
      `PRAGMA synchronous = ${replaceable ? 'NORMAL' : 'FULL'}; PRAGMA cache_size = -64000; PRAGMA wal_autocheckpoint = 8000`,
    );
    await migrate(writer, migrations.sqlite);
    return writer;
  } catch (cause) {
    throw new Error(`Cannot open ${path}: ${(cause as Error).message}`, { cause });
  }
}

export async function openSqlite(path: string, schema: Schema): Promise<Database> {
  const writer = await openWriter(path, schema);
  // A database in memory has only the one connection.
  const reader = path === IN_MEMORY ? writer : new Connection(path);
  let turn: Promise<unknown> = Promise.resolve();

  function transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    const done = turn.then(() => writer.within('BEGIN IMMEDIATE', work));
    turn = done.catch(() => undefined);
    return done;
  }

  return {
    engine: 'sqlite',
    replica: reader,
    rows: reader.rows.bind(reader),
    row: reader.row.bind(reader),
    run: (sql, ...values) => transaction((inside) => inside.run(sql, ...values)),
    transaction,
    snapshot<T>(work: (sql: Reads) => Promise<T>): Promise<T> {
      if (path === IN_MEMORY) return transaction(work);
      const own = new Connection(path);
      return own.within('BEGIN', work).finally(() => own.native.close());
    },
    async close() {
      await turn;
      for (const connection of new Set([reader, writer])) connection.native.close();
    },
  };
}
