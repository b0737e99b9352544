import type { Reads, Schema, Sql, Value } from './database.ts';
import { IN_MEMORY, openSqlite } from './sqlite-database.ts';

const ROWS_PER_BATCH = { text: 200, bytes: 4 };

export interface Table {
  name: string;
  columns: string[];
  /** The columns that order its rows. */
  key: string[];
  batch: number;
}

/** What can be backed up, restored and moved. */
export interface Copyable {
  schema: Schema;
  /** Tables that keep their order of arrival in `rowid`. The others go by their primary key. */
  byArrival?: string[];
  /** A query that finds a row if the database holds anything worth keeping. */
  anythingKept: string;
  /** Runs in the transaction of a restore, once the rows are in. */
  afterRestore?(sql: Sql): Promise<void>;
}

/** Read from a new database, so that a table which a later migration adds is never left behind. */
export async function tablesOf({ schema, byArrival = [] }: Copyable): Promise<Table[]> {
  const db = await openSqlite(IN_MEMORY, schema);
  const tables: Table[] = [];
  for (const [name] of await db.rows<[string]>("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
    const columns = await db.rows<[string, string, number]>('SELECT name, type, pk FROM pragma_table_info(?)', name);
    const primaryKey = columns.filter(([, , place]) => place > 0).sort((a, b) => a[2] - b[2]);
    tables.push({
      name,
      columns: columns.map(([column]) => column),
      key: byArrival.includes(name) ? ['rowid'] : primaryKey.map(([column]) => column),
      batch: ROWS_PER_BATCH[columns.some(([, type]) => type === 'BLOB') ? 'bytes' : 'text'],
    });
  }
  await db.close();
  return tables;
}

const placesFor = (values: unknown[]): string => `(${values.map(() => '?')})`;

async function copyRows(from: Reads, to: Sql, { name, columns, key, batch }: Table): Promise<number> {
  for (let copied = 0, after: Value[] = []; ; ) {
    const where = after.length > 0 ? `WHERE (${key}) > ${placesFor(key)}` : '';
    const rows = await from.rows<(Value | ArrayBuffer)[]>(
      `SELECT ${key}, ${columns} FROM ${name} ${where} ORDER BY ${key.map((column) => `${name}.${column}`)} LIMIT ${batch}`,
      ...after,
    );
    if (rows.length === 0) return copied;
    const values = rows
      .flatMap((row) => row.slice(key.length))
      .map((value) => (value instanceof ArrayBuffer ? Buffer.from(value) : value));
    await to.run(`INSERT INTO ${name} (${columns}) VALUES ${rows.map(() => placesFor(columns))}`, ...values);
    copied += rows.length;
    after = rows.at(-1)?.slice(0, key.length) as Value[];
  }
}

/** Replaces every row of `to`, on either engine, and returns each table's count. */
export async function copyTables(from: Reads, to: Sql, tables: Table[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const table of tables) {
    await to.run(`DELETE FROM ${table.name}`);
    counts[table.name] = await copyRows(from, to, table);
  }
  return counts;
}
