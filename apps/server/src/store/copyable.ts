import { randomBytes } from 'node:crypto';
import { GUIDES_SOURCE_ID } from '@consumer-safety/core/content/vocabulary';
import type { Copyable } from '@consumer-safety/service/copy-tables';
import { writeMeta } from './meta.ts';
import { CONTENT_SCHEMA } from './schema.ts';

export const COPYABLE_CONTENT: Copyable = {
  schema: CONTENT_SCHEMA,
  // Every server adds the guides as it starts.
  anythingKept: `SELECT 1 FROM items WHERE source_id <> '${GUIDES_SOURCE_ID}' LIMIT 1`,
  // Revisions after the backup will be given out again, and a phone that saw them would skip those recalls. Under a new
  // id it loads its index afresh.
  afterRestore: (sql) => writeMeta(sql, 'store_id', randomBytes(12).toString('hex')),
};
