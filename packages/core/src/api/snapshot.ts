import * as v from 'valibot';
import { ContentItemSchema } from '../content/item.ts';

/** The newest whole records of every type and category, for reading offline. Those to list first come last. */
export const SnapshotReplySchema = v.object({ storeId: v.string(), items: v.array(ContentItemSchema) });

export const BundledSnapshotSchema = v.object({ ...SnapshotReplySchema.entries, takenAt: v.number() });

export type SnapshotReply = v.InferOutput<typeof SnapshotReplySchema>;
