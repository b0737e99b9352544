import * as v from 'valibot';
import { CaseEventSchema } from '../api/requests.ts';
import { SituationSchema } from '../guidance/situation.ts';
import { DaySchema } from '../values/day.ts';
import { ATTACHMENT_TYPES } from './attachment.ts';
import { CASE_STATUSES } from './case-status.ts';
import { CHANNELS, PAYMENTS, REQUEST_KINDS } from './vocabulary.ts';

const Typed = v.optional(v.string(), '');

/** The form as the person typed it, valid or not. It has no passcode and no consent. */
export const DraftSchema = v.object({
  kind: v.optional(v.picklist(REQUEST_KINDS), 'counselling'),
  seller: Typed,
  product: Typed,
  purchaseDate: Typed,
  amount: Typed,
  channel: v.optional(v.picklist(CHANNELS)),
  deliveryDate: Typed,
  payment: v.optional(v.picklist(PAYMENTS)),
  description: Typed,
  desiredOutcome: Typed,
  applicantName: Typed,
  contact: Typed,
  /** Absent until the person ticks or clears the box. */
  forAnother: v.optional(v.boolean()),
  onBehalfOf: Typed,
  earlierCase: Typed,
  hasHealthDetails: v.optional(v.boolean(), false),
  /** The answers to the guide's questions, where they started this draft. They stay on the phone. */
  answers: v.optional(SituationSchema),
  /** The day on which each date was typed, since 어제 means another day tomorrow. */
  typedOn: v.optional(v.object({ purchaseDate: v.optional(DaySchema), deliveryDate: v.optional(DaySchema) }), {}),
});

export const AttachmentSchema = v.object({
  /** Its name in the app's own storage. It is relative, because iOS moves that folder on an update. */
  file: v.pipe(v.string(), v.regex(/^[\w-]+\.\w+$/)),
  label: v.string(),
  mime: v.picklist(ATTACHMENT_TYPES),
  sizeBytes: v.number(),
});

const DocumentSchema = v.object({
  ...AttachmentSchema.entries,
  /** Once the body has it. `afterSequence` is the case's last event by then. */
  sent: v.optional(
    v.object({ at: v.number(), afterSequence: v.number(), consents: v.optional(v.record(v.string(), v.unknown())) }),
  ),
});

const SendingSchema = v.object({
  failures: v.number(),
  nextTryAt: v.number(),
  /** Sends that got no clear answer. While there is one, the request may have arrived. */
  unanswered: v.number(),
  cancelling: v.boolean(),
});

export const StoredRequestSchema = v.object({
  localId: v.pipe(v.string(), v.regex(/^[\w-]+$/)),
  clientId: v.string(),
  /** `prepared` is ready for the person to file with a body that is not connected. */
  status: v.picklist(['draft', 'queued', 'prepared', ...CASE_STATUSES]),
  bodyId: v.string(),
  /** Fixed when the person submits. The request then goes to no backend of the other kind. */
  practice: v.boolean(),
  draft: DraftSchema,
  attachments: v.array(AttachmentSchema),
  /** Files for the body that came after the filing. */
  documents: v.optional(v.array(DocumentSchema)),
  /** The form as consented to. Every try sends exactly this. */
  form: v.optional(v.record(v.string(), v.unknown())),
  sending: v.optional(SendingSchema),
  problem: v.optional(
    v.object({
      code: v.picklist(['refused', 'missing-file', 'missing-passcode', 'other-backend', 'no-access', 'already-filed']),
      message: v.optional(v.string()),
    }),
  ),
  caseNumber: v.optional(v.string()),
  /** The person filed it themselves, and keeps its timeline. */
  selfTracked: v.optional(v.boolean()),
  history: v.array(CaseEventSchema),
  result: v.optional(v.string()),
  refreshedAt: v.optional(v.number()),
  updatedAt: v.number(),
});

export type Draft = v.InferOutput<typeof DraftSchema>;
export type Attachment = v.InferOutput<typeof AttachmentSchema>;
export type StoredRequest = v.InferOutput<typeof StoredRequestSchema>;

export function newRequest(
  ids: { localId: string; clientId: string },
  bodyId: string,
  draft: Partial<Draft>,
  now: number,
): StoredRequest {
  return {
    ...ids,
    status: 'draft',
    bodyId,
    practice: false,
    draft: v.parse(DraftSchema, draft),
    attachments: [],
    history: [],
    updatedAt: now,
  };
}

/** Every file of the app's storage that belongs to it. */
export function filesOf({ attachments, documents = [] }: StoredRequest): Attachment[] {
  return [...attachments, ...documents];
}
