import * as v from 'valibot';
import { CertificateSchema } from '../check/certification.ts';
import { MATCH_REASONS, OUTCOMES } from '../check/match-code.ts';
import { ProductFactsSchema } from '../check/product-facts.ts';
import { RecallEntrySchema } from '../check/recall-entry.ts';
import { RecallSchema } from '../content/item.ts';
import { SourceStatusSchema } from './sources.ts';

export const CheckRequestSchema = v.object({ code: v.pipe(v.string(), v.maxLength(500)) });

const asked = {
  registry: v.optional(v.string()),
  checkedAt: v.optional(v.string()),
  /** The demo's stand-in answered. */
  practice: v.optional(v.boolean()),
};

export const CertificationSchema = v.variant('status', [
  v.object({ ...CertificateSchema.entries, ...asked }),
  /** `needs_number`: no registry takes a barcode or a name. `unavailable`: none is set up, or it failed. */
  v.object({ status: v.picklist(['not_found', 'needs_number', 'unavailable']), ...asked }),
]);

export const CheckReplySchema = v.object({
  recalls: v.object({
    outcome: v.picklist(OUTCOMES),
    items: v.array(
      v.object({
        ...RecallEntrySchema.entries,
        ...v.partial(v.pick(RecallSchema, ['type', 'productName', 'remedy'])).entries,
        reason: v.picklist(MATCH_REASONS),
      }),
    ),
    /** The sources that were searched, and those that were not since they have `neverLoaded`. */
    sources: v.array(SourceStatusSchema),
  }),
  certification: CertificationSchema,
  product: v.nullable(ProductFactsSchema),
});

export type Certification = v.InferOutput<typeof CertificationSchema>;
export type CheckReply = v.InferOutput<typeof CheckReplySchema>;
