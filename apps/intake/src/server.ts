import { buffer } from 'node:stream/consumers';
import { Refusal } from '@consumer-safety/core/api/refusal';
import { attachmentTypeOf } from '@consumer-safety/core/redress/attachment';
import { Api } from '@consumer-safety/service/api';
import { EXCHANGE } from '@consumer-safety/service/exchange';
import { createHttpService, type Environment } from '@consumer-safety/service/http-service';
import { acceptUploads, readUpload } from '@consumer-safety/service/uploads';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { caseByToken, openCase } from './access.ts';
import type { CaseFile } from './case-store.ts';
import { addDocuments } from './casework.ts';
import { Intake, type IntakeSettings } from './intake.ts';
import { sha256 } from './secrets.ts';

// Files wait in memory for their commit.
const MAX_HELD_BYTES = 1024 * 1024 * 1024;

export async function createIntakeServer(settings: IntakeSettings, env: Environment): Promise<FastifyInstance> {
  const intake = new Intake(settings);
  const app = await createHttpService(env);
  await acceptUploads(app);
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  app.addHook('onClose', async () => settings.store.close());

  let heldBytes = 0;
  async function withUpload<T>(
    request: FastifyRequest,
    use: (fields: Record<string, unknown>, files: CaseFile[]) => Promise<T>,
  ): Promise<T> {
    if (heldBytes > MAX_HELD_BYTES) throw new Refusal(503, 'busy', 'Too many uploads are under way. Try again.', 30);
    const upload = await readUpload(request);
    const files: CaseFile[] = [];
    try {
      for await (const file of upload.files) {
        const bytes = await buffer(file);
        const type = attachmentTypeOf(bytes);
        if (!type)
          throw new Refusal(415, 'attachment_type', `attachments: file ${files.length + 1} is not a JPEG, PNG or PDF`);
        files.push({ bytes, type, digest: sha256(bytes) });
        heldBytes += bytes.length;
      }
      return await use(upload.fields, files);
    } finally {
      for (const { bytes } of files) heldBytes -= bytes.length;
    }
  }

  const api = new Api(app, { title: 'Redress intake', version: '1' });
  api.route(EXCHANGE.submit, ({ request }) => withUpload(request, (fields, files) => intake.submit(fields, files)));
  api.route(EXCHANGE.cancel, ({ request }) => intake.cancel(request.body));
  api.route(EXCHANGE.status, ({ params, request }) =>
    openCase(settings, params.caseNumber ?? '', request.headers.authorization),
  );
  api.route(EXCHANGE.documents, async ({ params, request }) => {
    const { caseNumber } = await caseByToken(settings, params.caseNumber ?? '', request.headers.authorization);
    return withUpload(request, async (_fields, files) => ({
      attachments: await addDocuments(settings.store, caseNumber, files),
    }));
  });
  return app;
}
