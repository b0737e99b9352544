import * as v from 'valibot';

export const MODES = ['demo', 'live', 'standard'] as const;
export type Mode = (typeof MODES)[number];

export const HealthReplySchema = v.object({
  mode: v.picklist(MODES),
  /** What the app's caches belong to. The sample has an id of its own. */
  storeId: v.string(),
  /** Whether the content is the demo's invented sample. */
  sample: v.boolean(),
});

export type HealthReply = v.InferOutput<typeof HealthReplySchema>;
