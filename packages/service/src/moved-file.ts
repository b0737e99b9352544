import type { Reads, Sql } from './database.ts';

export const HAS_MOVED = 'This database has moved to PostgreSQL. Set DATABASE_URL.';

/** The SQLite file takes no write from now on, so a process that was left running cannot acknowledge what would be lost. */
export async function markAsMoved(sql: Sql, tables: string[]): Promise<void> {
  for (const table of tables) {
    await sql.run(
      `CREATE TRIGGER moved_${table} BEFORE INSERT ON ${table} BEGIN SELECT RAISE(ABORT, '${HAS_MOVED}'); END`,
    );
  }
}

export async function hasMoved(sql: Reads): Promise<boolean> {
  return Boolean(await sql.row("SELECT 1 FROM sqlite_schema WHERE type = 'trigger' AND name GLOB 'moved_*'"));
}
