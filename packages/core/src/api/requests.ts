import * as v from 'valibot';
import { BodySchema } from '../redress/bodies.ts';
import { CASE_STATUSES, STAGES } from '../redress/case-status.ts';
import { DaySchema } from '../values/day.ts';

const ProofSchema = v.pipe(v.string(), v.regex(/^[\w+/=-]{32,128}$/, 'must be a SHA-256 digest'));

/** What travels with a request beside its form, and all that a cancellation needs. */
export const EnvelopeSchema = v.object({
  clientId: v.pipe(v.string(), v.regex(/^[\w-]{8,64}$/, 'must be 8 to 64 letters, digits or dashes, such as a UUID')),
  passcodeProof: ProofSchema,
  bodyId: v.optional(v.string()),
  /** Whether the sender believes that this is practice. A request is refused wherever that is not so. */
  practice: v.optional(v.boolean()),
});

export const ReceiptSchema = v.object({
  caseNumber: v.pipe(v.string(), v.nonEmpty()),
  targetBody: v.string(),
  status: v.picklist(CASE_STATUSES),
  token: v.pipe(v.string(), v.nonEmpty()),
});

export const CancelReplySchema = v.variant('cancelled', [
  v.object({ cancelled: v.literal(true) }),
  v.object({ cancelled: v.literal(false), ...ReceiptSchema.entries }),
]);

export const CaseEventSchema = v.object({
  sequence: v.number(),
  status: v.picklist(CASE_STATUSES),
  at: v.pipe(v.string(), v.isoTimestamp()),
  note: v.optional(v.string()),
  stage: v.optional(v.picklist(STAGES)),
  dueDate: v.optional(DaySchema),
});

export const CaseReplySchema = v.object({
  status: v.picklist(CASE_STATUSES),
  history: v.array(CaseEventSchema),
  result: v.optional(v.string()),
  /** Only in answer to a passcode. */
  token: v.optional(v.string()),
});

export const DocumentsReplySchema = v.object({ attachments: v.number() });

export const BodiesReplySchema = v.object({
  /** Whether every body is connected to the demo's stand-in, so that nothing is really filed. */
  practice: v.boolean(),
  checkedOn: DaySchema,
  bodies: v.array(v.object({ ...BodySchema.entries, connected: v.boolean() })),
});

export type Envelope = v.InferOutput<typeof EnvelopeSchema>;
export type Receipt = v.InferOutput<typeof ReceiptSchema>;
export type CancelReply = v.InferOutput<typeof CancelReplySchema>;
export type CaseEvent = v.InferOutput<typeof CaseEventSchema>;
export type CaseReply = v.InferOutput<typeof CaseReplySchema>;
