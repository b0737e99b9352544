import * as v from 'valibot';
import { BilingualSchema } from '../content/labels.ts';
import { SCOPES } from '../content/vocabulary.ts';
import { DaySchema } from '../values/day.ts';

const Instant = v.pipe(v.string(), v.isoTimestamp());

export const SourceStatusSchema = v.object({
  id: v.string(),
  publisher: BilingualSchema,
  scope: v.picklist(SCOPES),
  homepage: v.optional(v.string()),
  /** The terms of reuse, with any credit that they demand. */
  licence: BilingualSchema,
  records: v.number(),
  /** The date of its newest record. */
  newestAt: v.nullable(DaySchema),
  /** `synced` on a schedule, loaded from `files`, waiting for its key, or neither set up nor loaded. */
  connection: v.picklist(['synced', 'files', 'needs-key', 'none']),
  /** When an import or a sync last succeeded. */
  updatedAt: v.nullable(Instant),
  /** Whether notices may have been published since that this store lacks. */
  stale: v.boolean(),
  lastFailure: v.optional(v.object({ at: Instant, message: v.string() })),
});

export const SourcesReplySchema = v.object({ sources: v.array(SourceStatusSchema) });

export type SourceStatus = v.InferOutput<typeof SourceStatusSchema>;
export type SourcesReply = v.InferOutput<typeof SourcesReplySchema>;
