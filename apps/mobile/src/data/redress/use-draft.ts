import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import { useEffect, useRef, useState } from 'react';
import { onForegroundChange } from '../../platform/foreground.ts';
import { requestStore } from './request-store.ts';

export type Editable = Pick<StoredRequest, 'draft' | 'attachments' | 'bodyId'>;

export interface DraftEditor {
  value: Editable;
  saving: 'untouched' | 'saved' | 'failed';
  edit(change: (value: Editable) => Partial<Editable>): void;
  /** Resolves once all that was typed is on disk. */
  save(): Promise<void>;
}

/** The entries that differ from those before. */
function changedIn<T extends object>(after: T, before: T): Partial<T> {
  return Object.fromEntries(
    Object.entries(after).filter(([name, value]) => value !== before[name as keyof T]),
  ) as Partial<T>;
}

/** A draft being typed. Every change is written at once, and changes made during a write go into the next. */
export function useDraft(request: StoredRequest): DraftEditor {
  const [value, setValue] = useState<Editable>({
    draft: request.draft,
    attachments: request.attachments,
    bodyId: request.bodyId,
  });
  const [saving, setSaving] = useState<DraftEditor['saving']>('untouched');
  const state = useRef({ value, written: value, unsaved: false, writes: Promise.resolve() }).current;

  const [save] = useState(() => (): Promise<void> => {
    const write = state.writes.then(async () => {
      if (!state.unsaved) return;
      state.unsaved = false;
      try {
        const { value: now, written } = state;
        // Another tab may have edited other fields meanwhile, or submitted it, and what was consented to must not change.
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
        state.written = now;
        setSaving(after?.status === 'draft' ? 'saved' : 'failed');
      } catch (error) {
        state.unsaved = true;
        setSaving('failed');
        throw error;
      }
    });
    state.writes = write.catch(() => undefined);
    return write;
  });

  useEffect(() => onForegroundChange(() => void save().catch(() => undefined)), [save]);

  return {
    value,
    saving,
    save,
    edit(change) {
      state.value = { ...state.value, ...change(state.value) };
      state.unsaved = true;
      setValue(state.value);
      save().catch(() => undefined);
    },
  };
}
