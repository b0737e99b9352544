import { HealthReplySchema } from '@consumer-safety/core/api/health';
import { CancelReplySchema, CaseReplySchema, ReceiptSchema } from '@consumer-safety/core/api/requests';
import type { RedressPorts } from '@consumer-safety/core/redress/ports';
import * as v from 'valibot';
import { keptFiles } from '../../platform/kept-files';
import { withLock } from '../../platform/lock';
import { newId } from '../../platform/random.ts';
import { secrets } from '../../platform/secrets';
import { callApi } from '../api/client.ts';
import { defineStored } from '../storage/stored.ts';
import { requestStore } from './request-store.ts';
import { upload } from './upload.ts';

// The backend waits on the body's intake.
const RELAY_TIMEOUT_MS = 30_000;

export const ports: RedressPorts = {
  now: () => Date.now(),
  newId,
  exclusively: (name, work) => withLock(`redress-${name}`, work),
  requests: requestStore,
  tries: defineStored({
    name: 'tracking-tries.json',
    version: 1,
    schema: v.object({ failures: v.number(), lockedUntil: v.number() }),
    empty: { failures: 0, lockedUntil: 0 },
  }),
  secrets,
  hasFile: async ({ file, sizeBytes }) => (await keptFiles.size(file)) === sizeBytes,
  backend: {
    isPractice: async () => (await callApi('/health', HealthReplySchema)).mode === 'demo',
    submit: (fields, attachments, localId) =>
      upload({ localId, path: '/requests', fields, attachments }, ReceiptSchema),
    cancel: (body) => callApi('/requests/cancel', CancelReplySchema, { body, timeoutMs: RELAY_TIMEOUT_MS }),
    status: (caseNumber, authorization) =>
      callApi(`/requests/${encodeURIComponent(caseNumber)}`, CaseReplySchema, {
        headers: { authorization },
        timeoutMs: RELAY_TIMEOUT_MS,
      }),
  },
};
