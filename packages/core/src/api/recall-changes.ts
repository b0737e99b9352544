import * as v from 'valibot';
import { type RecallEntry, RecallEntrySchema } from '../check/recall-entry.ts';
import { SourceStatusSchema } from './sources.ts';

export const RecallChangesRequestSchema = v.object({
  /** The `revision` of the last reply; 0 to start. */
  since: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(Number.MAX_SAFE_INTEGER)),
  /** `index` leaves out the recalls that a phone does not keep, for its first load. */
  only: v.optional(v.picklist(['index'])),
});

/** New and amended recalls, oldest change first. */
export const RecallChangesSchema = v.object({
  storeId: v.string(),
  revision: v.number(),
  more: v.boolean(),
  sources: v.array(SourceStatusSchema),
  recalls: v.pipe(
    v.record(v.string(), v.array(v.unknown())),
    v.description('One array for each field of a recall, with null where a recall lacks it'),
  ),
});

export type RecallChanges = v.InferOutput<typeof RecallChangesSchema>;

const FIELDS = Object.keys(RecallEntrySchema.entries) as (keyof RecallEntry)[];

/** Like values side by side compress a fifth better than records do. */
export function toColumns(entries: RecallEntry[]): RecallChanges['recalls'] {
  return Object.fromEntries(FIELDS.map((field) => [field, entries.map((entry) => entry[field] ?? null)]));
}

export function fromColumns(columns: RecallChanges['recalls']): RecallEntry[] {
  return (columns.id ?? []).map((_, row) => {
    const entry: Record<string, unknown> = {};
    for (const field of FIELDS) entry[field] = columns[field]?.[row] ?? (field === 'publishedAt' ? null : undefined);
    return v.parse(RecallEntrySchema, entry);
  });
}
