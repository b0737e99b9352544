import { hash } from 'node:crypto';
import type { ContentItem } from '@consumer-safety/core/content/item';
import { repeatKey } from '@consumer-safety/core/search/document';
import type { Reads } from '@consumer-safety/service/database';
import { type StoredRecord, storedRecord } from './records.ts';

export function storedRepeatKey(item: ContentItem): string | null {
  const text = repeatKey(item);
  return text === undefined ? null : hash('sha256', text, 'base64url');
}

export async function copiesOf(sql: Reads, key: string): Promise<StoredRecord[]> {
  const rows = await sql.rows<[number, string]>('SELECT arrival, record FROM items WHERE repeat_key = ?', key);
  // Sorted here, because the engines order text differently.
  return rows.map(storedRecord).sort((a, b) => (a.item.id < b.item.id ? -1 : 1));
}

/** Every copy of a repeated case still opens by its id, but lists show one: a copy that its publisher tagged, if any. */
export function listedCopy(copies: StoredRecord[]): StoredRecord | undefined {
  return copies.find(({ item }) => item.tags.length > 0) ?? copies[0];
}
