import { MAX_ATTACHMENTS } from '@consumer-safety/core/redress/attachment';
import { filesOf, newRequest, type StoredRequest } from '@consumer-safety/core/redress/stored-request';
import { newId } from '../../platform/random.ts';
import { copyAttachment } from '../storage/kept-attachments.ts';
import { ports } from './ports.ts';

/** The redress request that follows this counselling: the one already begun, or a new draft with all that was written. */
export function redressAfter(counselling: StoredRequest): Promise<StoredRequest> {
  return ports.exclusively('follow-up', async () => {
    const { caseNumber = '', bodyId, draft } = counselling;
    const begun = (await ports.requests.all()).find((each) => each.draft.earlierCase === caseNumber);
    if (begun) return begun;
    const ids = { localId: newId(), clientId: newId() };
    const request = newRequest(ids, bodyId, { ...draft, kind: 'redress', earlierCase: caseNumber }, Date.now());
    // Copies, so that deleting either request leaves the other's files.
    for (const attachment of filesOf(counselling).slice(0, MAX_ATTACHMENTS)) {
      if (await ports.hasFile(attachment)) request.attachments.push(await copyAttachment(attachment));
    }
    await ports.requests.update(request.localId, () => request);
    return request;
  });
}
