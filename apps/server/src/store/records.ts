import type { ContentItem } from '@consumer-safety/core/content/item';
import type { Reads } from '@consumer-safety/service/database';

const PAGE = 500;

export interface StoredRecord {
  arrival: number;
  item: ContentItem;
}

export const storedRecord = ([arrival, record]: [number, string]): StoredRecord => ({
  arrival,
  item: JSON.parse(record),
});

export async function recordWithId(sql: Reads, id: string): Promise<ContentItem | undefined> {
  // PostgreSQL refuses this character, and so no id has it.
  if (id.includes('\0')) return undefined;
  const row = await sql.row<[string]>('SELECT record FROM items WHERE id = ?', id);
  return row && JSON.parse(row[0]);
}

/** In order of arrival. */
export async function* allRecords(sql: Reads): AsyncGenerator<StoredRecord> {
  for (let after = 0; ; ) {
    const rows = await sql.rows<[number, string]>(
      `SELECT arrival, record FROM items WHERE arrival > ? ORDER BY arrival LIMIT ${PAGE}`,
      after,
    );
    for (const row of rows) {
      after = row[0];
      yield storedRecord(row);
    }
    if (rows.length < PAGE) return;
  }
}
