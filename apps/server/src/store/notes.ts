import type { Sql } from '@consumer-safety/service/database';
import type { Notes } from './content-store.ts';

export function notesIn(sql: Sql): Notes {
  return {
    async get(kind, key) {
      const row = await sql.row<[string]>('SELECT value FROM notes WHERE kind = ? AND key = ?', kind, key);
      return row && JSON.parse(row[0]);
    },
    async all(kind) {
      const rows = await sql.rows<[string, string]>('SELECT key, value FROM notes WHERE kind = ?', kind);
      return new Map(rows.map(([key, value]) => [key, JSON.parse(value)]));
    },
    async put(kind, key, value) {
      await sql.run(
        'INSERT INTO notes VALUES (?, ?, ?) ON CONFLICT (kind, key) DO UPDATE SET value = excluded.value',
        kind,
        key,
        JSON.stringify(value),
      );
    },
    async remove(kind, key) {
      await sql.run('DELETE FROM notes WHERE kind = ? AND key = ?', kind, key);
    },
  };
}
