import type { Environment } from '@consumer-safety/service/http-service';
import { openDatabase, requireDatabase } from '@consumer-safety/service/open-database';
import { IN_MEMORY, openSqlite } from '@consumer-safety/service/sqlite-database';
import type { ContentStore } from './content-store.ts';
import type { SegmentSource } from './index/segment-cache.ts';
import { writeMeta } from './meta.ts';
import { CONTENT_SCHEMA } from './schema.ts';
import { SqlStore } from './sql-store.ts';

export async function openStore(
  dataDir: string,
  env: Environment = process.env,
  segmentSource?: SegmentSource,
): Promise<ContentStore> {
  return SqlStore.open(await openDatabase(CONTENT_SCHEMA, dataDir, env), segmentSource);
}

/** For commands that only read, where a mistyped folder must not pass for an empty store. */
export async function openExistingStore(dataDir: string): Promise<ContentStore> {
  await requireDatabase(CONTENT_SCHEMA, dataDir, process.env);
  return openStore(dataDir);
}

export async function openMemoryStore(storeId: string): Promise<ContentStore> {
  const db = await openSqlite(IN_MEMORY, CONTENT_SCHEMA);
  await writeMeta(db, 'store_id', storeId);
  return SqlStore.open(db);
}
