import * as v from 'valibot';
import { DaySchema } from '../values/day.ts';

const BilingualSchema = v.object({ ko: v.string(), en: v.string() });

export const SourceStatusSchema = v.object({
  id: v.string(),
  publisher: BilingualSchema,
  homepage: v.optional(v.string()),
  /** The terms of reuse, with any credit that they demand. */
  licence: BilingualSchema,
  records: v.number(),
  /** The date of its newest record. */
  newestAt: v.nullable(DaySchema),
  /** When its files were last imported. Null for a source that has never been loaded. */
  updatedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
});

export const SourcesReplySchema = v.object({ sources: v.array(SourceStatusSchema) });

export type SourceStatus = v.InferOutput<typeof SourceStatusSchema>;
export type SourcesReply = v.InferOutput<typeof SourcesReplySchema>;
