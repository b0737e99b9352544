import { hash } from 'node:crypto';
import type { ContentItem, Recall } from '@consumer-safety/core/content/item';
import { inListingOrder, shownTogether } from '@consumer-safety/core/content/same-recall';
import { repeatKey } from '@consumer-safety/core/search/document';
import type { Reads } from '@consumer-safety/service/database';
import { type StoredRecord, storedRecord } from './records.ts';

const KEYS_AT_ONCE = 100;
const KEY_LENGTH = 22;

export function storedRepeatKey(item: ContentItem): string | null {
  const text = repeatKey(item);
  return text === undefined ? null : hash('sha256', text, 'base64url').slice(0, KEY_LENGTH);
}

export async function copiesOf(sql: Reads, key: string): Promise<StoredRecord[]> {
  const rows = await sql.rows<[number, string]>('SELECT arrival, record FROM items WHERE repeat_key = ?', key);
  // Sorted here, because the engines order text differently.
  return rows.map(storedRecord).sort((a, b) => (a.item.id < b.item.id ? -1 : 1));
}

/** Those of the keys that several records have. Nearly every recall is alone with its key, and needs no second look. */
export async function sharedKeys(sql: Reads, keys: string[]): Promise<string[]> {
  const shared: string[] = [];
  for (let at = 0; at < keys.length; at += KEYS_AT_ONCE) {
    // Filled up with empty keys, so that every call is the same statement.
    const batch = Array.from({ length: KEYS_AT_ONCE }, (_, index) => keys[at + index] ?? '');
    const rows = await sql.rows<[string]>(
      `SELECT repeat_key FROM items WHERE repeat_key IN (${batch.map(() => '?')}) GROUP BY repeat_key HAVING count(*) > 1`,
      ...batch,
    );
    shared.push(...rows.flat());
  }
  return shared;
}

/**
 * Every copy still opens by its id, but lists show one for its `others`: of a repeated case, a copy that its publisher
 * tagged, if any.
 */
export function listedCopies(copies: StoredRecord[]): { listed: StoredRecord; others: ContentItem[] }[] {
  const items = copies.map(({ item }) => item);
  const recalls = items.filter((item) => item.type === 'recall');
  const groups: ContentItem[][] =
    recalls.length > 0
      ? shownTogether(recalls).map(inListingOrder)
      : [[...items.filter(({ tags }) => tags.length > 0), ...items].slice(0, 1)];
  return groups.flatMap(([first, ...others]) =>
    copies.filter(({ item }) => item === first).map((listed) => ({ listed, others })),
  );
}

export async function noticesOf(sql: Reads, recall: Recall): Promise<Recall[]> {
  const key = storedRepeatKey(recall);
  const copies = key ? (await copiesOf(sql, key)).map(({ item }) => item) : [];
  return [recall, ...copies.filter((item) => item.type === 'recall').filter(({ id }) => id !== recall.id)];
}
