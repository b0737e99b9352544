import * as v from 'valibot';
import { type Day, DaySchema } from '../values/day.ts';

const CERTIFICATE_STATES = ['certified', 'expired', 'revoked', 'suspended', 'unknown'] as const;

export const CertificateSchema = v.object({
  status: v.picklist(CERTIFICATE_STATES),
  number: v.string(),
  type: v.optional(v.string()),
  holder: v.optional(v.string()),
  productName: v.optional(v.string()),
  validUntil: v.optional(DaySchema),
  /** The state in the registry's own words. */
  stateText: v.optional(v.string()),
  /** No record has the number asked for. This one differs from it in its closing letters, so the status is unknown. */
  sibling: v.optional(v.boolean()),
});

export type Certificate = v.InferOutput<typeof CertificateSchema>;

/** Revoked wins over expired, and only a state known to be valid stays certified. */
export function statusOn(day: Day, { status, validUntil }: Certificate): Certificate['status'] {
  return status !== 'revoked' && validUntil !== undefined && validUntil < day ? 'expired' : status;
}
