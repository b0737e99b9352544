import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import { type Autosaved, changedIn, useAutosave } from '../storage/use-autosave.ts';
import { requestStore } from './request-store.ts';

export type Editable = Pick<StoredRequest, 'draft' | 'attachments' | 'bodyId'>;

export function useDraft(request: StoredRequest): Autosaved<Editable> {
  const { draft, attachments, bodyId } = request;
  return useAutosave<Editable>({ draft, attachments, bodyId }, async (now, written) => {
    // Another tab may have submitted it meanwhile, and what was consented to must not change.
    const after = await requestStore.update(request.localId, (stored = { ...request, ...written }) =>
      stored.status === 'draft'
        ? {
            ...stored,
            ...changedIn(now, written),
            draft: { ...stored.draft, ...changedIn(now.draft, written.draft) },
            updatedAt: Date.now(),
          }
        : stored,
    );
    return after?.status === 'draft';
  });
}
