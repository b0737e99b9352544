export type Engine = 'sqlite' | 'postgres';
export type Value = string | number | Buffer | null;

/** Runs SQL that both engines read, with `?` for each value. Rows are arrays, in the order of their columns. */
export interface Sql {
  rows<Row extends unknown[]>(sql: string, ...values: Value[]): Promise<Row[]>;
  row<Row extends unknown[]>(sql: string, ...values: Value[]): Promise<Row | undefined>;
  /** Returns how many rows changed. */
  run(sql: string, ...values: Value[]): Promise<number>;
}

export type Reads = Pick<Sql, 'rows' | 'row'>;

/** Outside a transaction, `rows` and `row` may only read, and see only what is committed. */
export interface Database extends Sql {
  readonly engine: Engine;
  /** For reads that may lag a little. It is the database itself where there is no replica. */
  readonly replica: Reads;
  /** All or nothing. Transactions take turns across every process, so `work` must start no other, nor call `run` on the database. */
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Reads as of one moment, while writers go on. */
  snapshot<T>(work: (sql: Reads) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export interface Schema {
  /** It names the SQLite file, and the schema's version and lock in PostgreSQL. */
  name: string;
  /** Step n takes the database from version n to n + 1. Add to the end; never edit a released one. */
  migrations: Record<Engine, readonly string[]>;
  /** Whether a power cut may cost the last commits, though never part of one, in return for faster writes. */
  replaceable?: boolean;
}

export function migrationsAfter(version: number, migrations: readonly string[]): readonly string[] {
  if (version > migrations.length) throw new Error('a newer release of this program wrote it');
  return migrations.slice(version);
}
