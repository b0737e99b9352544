import { Refusal } from '@consumer-safety/core/api/refusal';
import type { CaseReply } from '@consumer-safety/core/api/requests';
import { attachmentTypeOf } from '@consumer-safety/core/redress/attachment';
import { Api } from '@consumer-safety/service/api';
import { EXCHANGE } from '@consumer-safety/service/exchange';
import { createHttpService, type Environment } from '@consumer-safety/service/http-service';
import { acceptUploads, readUpload, type Upload } from '@consumer-safety/service/uploads';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { caseByToken, openCase, proofIn } from './access.ts';
import { Capacity } from './capacity.ts';
import type { CaseFile } from './case-store.ts';
import { addDocuments } from './casework.ts';
import { Intake, type IntakeSettings } from './intake.ts';
import { sha256 } from './secrets.ts';

// Files wait in memory for their commit.
const MAX_HELD_BYTES = 1024 * 1024 * 1024;
// Each waits for scrypt, and more would outlast the relay's patience. Passcodes have a queue of their own, so that a
// flood of guesses cannot shut out new requests.
const MAX_WAITING = { filings: 200, passcodes: 100 };

async function readFiles({ files }: Upload, take: (bytes: number) => void): Promise<CaseFile[]> {
  const read: CaseFile[] = [];
  for await (const file of files) {
    const chunks: Buffer[] = [];
    for await (const chunk of file) {
      take(chunk.length);
      chunks.push(chunk);
    }
    const bytes = Buffer.concat(chunks);
    const type = attachmentTypeOf(bytes);
    if (!type)
      throw new Refusal(415, 'attachment_type', `attachments: file ${read.length + 1} is not a JPEG, PNG or PDF`);
    read.push({ bytes, type, digest: sha256(bytes) });
  }
  return read;
}

function inTurn<T>(queue: Capacity, work: () => Promise<T>): Promise<T> {
  return queue.use((take) => {
    take(1);
    return work();
  });
}

export async function createIntakeServer(settings: IntakeSettings, env: Environment): Promise<FastifyInstance> {
  const { store, practice } = settings;
  const intake = new Intake(settings);
  const app = await createHttpService(env);
  await acceptUploads(app);
  app.addHook('onClose', () => store.close());

  const memory = new Capacity(MAX_HELD_BYTES);
  const filings = new Capacity(MAX_WAITING.filings);
  const passcodes = new Capacity(MAX_WAITING.passcodes);

  const api = new Api(app, { title: 'Redress intake', version: '1' });
  api.route(EXCHANGE.submit, ({ request }) =>
    memory.use(async (take) => {
      const upload = await readUpload(request);
      const files = await readFiles(upload, take);
      return inTurn(filings, () => intake.submit(upload.fields, files));
    }),
  );
  api.route(EXCHANGE.cancel, ({ request }) => inTurn(filings, () => intake.cancel(request.body)));
  api.route(EXCHANGE.status, ({ params, request: { headers } }) => {
    const open = (): Promise<CaseReply> => openCase(settings, params.caseNumber ?? '', headers.authorization);
    return proofIn(headers.authorization) ? inTurn(passcodes, open) : open();
  });
  api.route(EXCHANGE.documents, async ({ params, request }) => {
    const { caseNumber } = await caseByToken(settings, params.caseNumber ?? '', request.headers.authorization);
    return memory.use(async (take) => ({
      attachments: await addDocuments(store, caseNumber, await readFiles(await readUpload(request), take)),
    }));
  });
  api.route(
    { path: '/health', summary: 'Answers while the cases can be read', reply: v.object({ practice: v.boolean() }) },
    async () => {
      await store.claimOf('');
      return { practice };
    },
  );
  return app;
}
