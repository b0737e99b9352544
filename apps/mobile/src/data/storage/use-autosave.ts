import { useEffect, useRef, useState } from 'react';
import { onForegroundChange } from '../../platform/foreground.ts';

export interface Autosaved<T> {
  value: T;
  saving: 'untouched' | 'saved' | 'failed';
  edit(change: (value: T) => Partial<T>): void;
  /** Resolves once all that was typed is on disk. */
  save(): Promise<void>;
}

/** The entries that differ from those before. Writing only these keeps what another tab has typed meanwhile. */
export function changedIn<T extends object>(after: T, before: T): Partial<T> {
  return Object.fromEntries(
    Object.entries(after).filter(([name, value]) => value !== before[name as keyof T]),
  ) as Partial<T>;
}

/**
 * Something being typed. Every change is written at once, and changes made during a write go into the next. `write`
 * gets the value and the one that it last wrote, and resolves to whether the change was taken.
 */
export function useAutosave<T extends object>(first: T, write: (now: T, written: T) => Promise<boolean>): Autosaved<T> {
  const [value, setValue] = useState(first);
  const [saving, setSaving] = useState<Autosaved<T>['saving']>('untouched');
  const state = useRef({ value, written: value, unsaved: false, writes: Promise.resolve() }).current;

  const [save] = useState(() => (): Promise<void> => {
    const turn = state.writes.then(async () => {
      if (!state.unsaved) return;
      state.unsaved = false;
      try {
        const now = state.value;
        const taken = await write(now, state.written);
        state.written = now;
        setSaving(taken ? 'saved' : 'failed');
      } catch (error) {
        state.unsaved = true;
        setSaving('failed');
        throw error;
      }
    });
    state.writes = turn.catch(() => undefined);
    return turn;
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
