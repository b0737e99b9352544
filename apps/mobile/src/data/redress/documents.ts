import { Refusal } from '@consumer-safety/core/api/refusal';
import { DocumentsReplySchema } from '@consumer-safety/core/api/requests';
import { tokenName } from '@consumer-safety/core/redress/ports';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import { ports } from './ports.ts';
import { changeRequest } from './request-store.ts';
import { upload } from './upload.ts';

export type Unsent = NonNullable<StoredRequest['problem']>;

/**
 * Sends a case's unsent documents, and resolves to why not if they were refused. With no answer it rejects, and can be
 * repeated: the intake does not add a file that it already has.
 */
export async function sendDocuments(
  request: StoredRequest,
  consents: Record<string, unknown> | undefined,
): Promise<Unsent | undefined> {
  const { localId, caseNumber = '', documents = [], history } = request;
  const attachments = documents.filter(({ sent }) => !sent);
  const token = await ports.secrets.get(tokenName(request));
  if (!token) return { code: 'no-access' };
  if ((await ports.backend.isPractice()) !== request.practice) return { code: 'other-backend' };
  for (const each of attachments)
    if (!(await ports.hasFile(each))) return { code: 'missing-file', message: each.label };

  try {
    const path = `/requests/${encodeURIComponent(caseNumber)}/documents`;
    await upload({ localId, path, fields: { consents }, attachments, token }, DocumentsReplySchema);
  } catch (error) {
    if (!(error instanceof Refusal) || error.status >= 500) throw error;
    return error.status === 401 ? { code: 'no-access' } : { code: 'refused', message: error.message };
  }
  const sent = { at: Date.now(), afterSequence: history.at(-1)?.sequence ?? 0, consents };
  await changeRequest(localId, (current) => ({
    ...current,
    documents: current.documents?.map((each) =>
      attachments.some(({ file }) => file === each.file) ? { ...each, sent } : each,
    ),
  }));
  return undefined;
}
