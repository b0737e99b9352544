import { indexVersion } from '@consumer-safety/core/search/document';
import type { Reads, Sql } from '@consumer-safety/service/database';

/** `generation` changes with every write that a reader must notice. */
type Key = 'store_id' | 'index_version' | 'generation';

export async function readMeta(sql: Reads, key: Key): Promise<string | undefined> {
  return (await sql.row<[string]>('SELECT value FROM meta WHERE key = ?', key))?.[0];
}

export async function writeMeta(sql: Sql, key: Key, value: string): Promise<void> {
  await sql.run('INSERT INTO meta VALUES (?, ?) ON CONFLICT (key) DO UPDATE SET value = excluded.value', key, value);
}

export async function isIndexed(sql: Reads): Promise<boolean> {
  return (await readMeta(sql, 'index_version')) === indexVersion();
}

export async function requireOwnIndex(sql: Reads): Promise<void> {
  if (!(await isIndexed(sql))) throw new Error('Another release has indexed this store. Run one release only.');
}
