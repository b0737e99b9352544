import { Refusal } from '@consumer-safety/core/api/refusal';
import {
  CancelReplySchema,
  CaseReplySchema,
  DocumentsReplySchema,
  EnvelopeSchema,
  ReceiptSchema,
} from '@consumer-safety/core/api/requests';
import { formSchema } from '@consumer-safety/core/redress/form-schema';
import type { JsonSchema } from '@valibot/to-json-schema';
import type { SchemaDescription, SchemaObjectDescription } from 'yup';
import { jsonSchemaOf, type Operation } from './api.ts';

function fromYup(description: SchemaDescription | SchemaObjectDescription): JsonSchema {
  const type = description.type as 'string' | 'number' | 'boolean' | 'object';
  if (!('fields' in description)) {
    const limit = (name: string): number | undefined =>
      description.tests.find((test) => test.name === name)?.params?.[name] as number | undefined;
    const range = type === 'string' ? { maxLength: limit('max') } : { minimum: limit('min'), maximum: limit('max') };
    return { type, ...range, enum: description.oneOf.length > 0 ? (description.oneOf as string[]) : undefined };
  }
  const fields = Object.entries(description.fields) as [string, SchemaDescription][];
  return {
    type,
    properties: Object.fromEntries(fields.map(([name, field]) => [name, fromYup(field)])),
    required: fields.filter(([, field]) => !field.optional).map(([name]) => name),
  };
}

const envelope = jsonSchemaOf(EnvelopeSchema);
const request: JsonSchema = { allOf: [envelope, fromYup(formSchema.describe())] };
const attachments: JsonSchema = {
  type: 'array',
  maxItems: 5,
  items: { type: 'string', format: 'binary' },
  description: 'JPEG, PNG or PDF, each 10 MB or less',
};
const UNAUTHORISED = 'The proof or token is wrong, or there is no such case: the answer is the same.';

export const unauthorised = (): Refusal =>
  new Refusal(401, 'unauthorized', 'The case number or the passcode is wrong.');

/** The calls that an intake answers and the backend relays. */
export const EXCHANGE = {
  submit: {
    method: 'POST',
    path: '/requests',
    summary: 'File a request. Repeating it with the same clientId gives the same case.',
    body: {
      'application/json': request,
      'multipart/form-data': { type: 'object', properties: { request, attachments }, required: ['request'] },
    },
    reply: ReceiptSchema,
    errors: {
      400: 'A field is wrong; the message names it.',
      409: '`conflict`: this clientId has another proof or content. `cancelled`: it was retired. `wrong_mode`, `wrong_body`, `not_connected`: it cannot be delivered here.',
      413: 'A file or the fields are too large.',
      415: 'A file is not a JPEG, PNG or PDF.',
    },
  },
  cancel: {
    method: 'POST',
    path: '/requests/cancel',
    summary: 'Retire a clientId for good or, if it has already made a case, return that case.',
    body: { 'application/json': envelope },
    reply: CancelReplySchema,
    errors: { 409: 'The clientId has a case with another proof.' },
  },
  status: {
    path: '/requests/:caseNumber',
    summary: 'A case, given `Authorization: Bearer <token>` or `Authorization: Passcode <proof>`.',
    reply: CaseReplySchema,
    errors: {
      401: UNAUTHORISED,
      429: '`locked`: five wrong proofs lock a case number for ten minutes. See Retry-After.',
    },
  },
  documents: {
    method: 'POST',
    path: '/requests/:caseNumber/documents',
    summary:
      'Add files to an open case, given `Authorization: Bearer <token>`. A file that it already has is not added again.',
    body: { 'multipart/form-data': { type: 'object', properties: { attachments } } },
    reply: DocumentsReplySchema,
    errors: { 401: UNAUTHORISED, 409: 'The case has ended, or has too many files.' },
  },
} satisfies Record<string, Operation<unknown, unknown>>;
