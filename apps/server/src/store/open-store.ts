import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ContentStore } from './content-store.ts';
import { SqliteStore } from './sqlite-store.ts';

const fileIn = (dataDir: string): string => join(dataDir, 'content.db');

export async function openStore(dataDir: string): Promise<ContentStore> {
  return new SqliteStore(fileIn(dataDir));
}

/** For commands that only read, where a mistyped folder must not pass for an empty store. */
export async function openExistingStore(dataDir: string): Promise<ContentStore> {
  if (!existsSync(fileIn(dataDir))) throw new Error(`There is no store in ${dataDir}. Check --data, or import first.`);
  return openStore(dataDir);
}
