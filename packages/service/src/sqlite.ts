import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'libsql';

export const IN_MEMORY = ':memory:';

type Value = string | number | Buffer | null;

/** A SQLite connection that prepares each statement once. Rows are arrays, in the order of their columns. */
export class Sqlite {
  readonly #connection: Database.Database;
  readonly #statements = new Map<string, Database.Statement<[Value[]]>>();

  /** `migrations[n]` takes the database from version n to n + 1. Released ones never change. */
  constructor(path: string, migrations: readonly string[]) {
    if (path !== IN_MEMORY) mkdirSync(dirname(path), { recursive: true });
    this.#connection = new Database(path);
    try {
      this.exec(
        'PRAGMA busy_timeout = 120000; PRAGMA page_size = 16384; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
      );
      if (this.#version() !== migrations.length) this.transaction(() => this.#migrate(migrations));
    } catch (cause) {
      throw new Error(`Cannot open ${path}: ${(cause as Error).message}`, { cause });
    }
  }

  exec(sql: string): void {
    this.#connection.exec(sql);
  }

  /** Returns how many rows changed. */
  run(sql: string, ...values: Value[]): number {
    return this.#prepared(sql, false).run(values).changes;
  }

  /** Returns the row's id. */
  insert(sql: string, ...values: Value[]): number {
    return Number(this.#prepared(sql, false).run(values).lastInsertRowid);
  }

  rows<Row extends unknown[]>(sql: string, ...values: Value[]): Row[] {
    return this.#prepared(sql, true).all(values) as Row[];
  }

  row<Row extends unknown[]>(sql: string, ...values: Value[]): Row | undefined {
    return this.#prepared(sql, true).get(values) as Row | undefined;
  }

  transaction<T>(work: () => T): T {
    return this.#connection.transaction(work).immediate();
  }

  /** For work that waits on a stream. Nothing else may use the connection meanwhile. */
  async longTransaction<T>(work: () => Promise<T>, mode: 'IMMEDIATE' | 'DEFERRED' = 'IMMEDIATE'): Promise<T> {
    this.exec(`BEGIN ${mode}`);
    try {
      const result = await work();
      this.exec('COMMIT');
      return result;
    } finally {
      if (this.#connection.inTransaction) this.exec('ROLLBACK');
    }
  }

  close(): void {
    this.#connection.close();
  }

  #version(): number {
    return this.row<[number]>('PRAGMA user_version')?.[0] ?? 0;
  }

  #migrate(migrations: readonly string[]): void {
    const version = this.#version();
    if (version > migrations.length) throw new Error('a newer release of this program wrote it');
    for (const migration of migrations.slice(version)) this.exec(migration);
    this.exec(`PRAGMA user_version = ${migrations.length}`);
  }

  #prepared(sql: string, returnsRows: boolean): Database.Statement<[Value[]]> {
    let statement = this.#statements.get(sql);
    if (!statement) {
      statement = this.#connection.prepare<[Value[]]>(sql);
      if (returnsRows) statement.raw(true);
      this.#statements.set(sql, statement);
    }
    return statement;
  }
}
