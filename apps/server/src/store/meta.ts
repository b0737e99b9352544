import type { Reads, Sql } from '@consumer-safety/service/database';

/** `generation` changes with every write that a reader must notice. */
type Key = 'store_id' | 'index_version' | 'generation';

export async function readMeta(sql: Reads, key: Key): Promise<string | undefined> {
  return (await sql.row<[string]>('SELECT value FROM meta WHERE key = ?', key))?.[0];
}

export async function writeMeta(sql: Sql, key: Key, value: string): Promise<void> {
  await sql.run('INSERT INTO meta VALUES (?, ?) ON CONFLICT (key) DO UPDATE SET value = excluded.value', key, value);
}
