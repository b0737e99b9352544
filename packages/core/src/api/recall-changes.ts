import * as v from 'valibot';
import { type RecallEntry, RecallEntrySchema } from '../check/recall-entry.ts';
import { SourceStatusSchema } from './sources.ts';

export const RecallChangesRequestSchema = v.object({
  /** The `revision` of the last reply; 0 to start. */
  since: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(Number.MAX_SAFE_INTEGER)),
  /** `index` leaves out the recalls that a phone does not keep, for its first load. */
  only: v.optional(v.picklist(['index'])),
});

/** New and amended recalls. Earlier changes come in earlier pages. */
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

const likenessOf = ({ sourceId, publishedAt, maker, title }: RecallEntry): string =>
  [sourceId, publishedAt, maker, title].join(' ');

/** Like values side by side compress a quarter better than records do. A page holds a recall once, so its order is free. */
export function toColumns(entries: RecallEntry[]): RecallChanges['recalls'] {
  const sorted = [...entries].sort((a, b) => (likenessOf(a) < likenessOf(b) ? -1 : 1));
  return Object.fromEntries(FIELDS.map((field) => [field, sorted.map((entry) => entry[field] ?? null)]));
}

export function fromColumns(columns: RecallChanges['recalls']): RecallEntry[] {
  return (columns.id ?? []).map((_, row) => {
    const entry: Record<string, unknown> = {};
    for (const field of FIELDS) entry[field] = columns[field]?.[row] ?? (field === 'publishedAt' ? null : undefined);
    return v.parse(RecallEntrySchema, entry);
  });
}
