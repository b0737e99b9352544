import { once } from '@consumer-safety/core/search/once';
import { useRef, useState } from 'react';

interface Focusable {
  focus(): void;
}

export interface Fields {
  /** A control's error, once the person has left it or tried to submit, and its ref. */
  of(name: string): { error?: string; ref(control: Focusable | null): void };
  leave(name: string): void;
  /** Shows every error and focuses the first. True if there is none. */
  check(): boolean;
}

type Checked = [name: string, message: string | false | undefined][];

/** `checked` is in the order of the page. A field with no message has no error. As a function, it runs only once an error may show. */
export function useFields(checked: Checked | (() => Checked)): Fields {
  const errors = once(() =>
    (Array.isArray(checked) ? checked : checked()).filter((error): error is [string, string] => Boolean(error[1])),
  );
  const controls = useRef(new Map<string, Focusable | null>()).current;
  const [shown, setShown] = useState<string[] | 'all'>([]);
  return {
    of: (name) => ({
      error: shown === 'all' || shown.includes(name) ? errors().find(([field]) => field === name)?.[1] : undefined,
      ref: (control) => void controls.set(name, control),
    }),
    leave: (name) => setShown((names) => (names === 'all' ? names : [...names, name])),
    check() {
      setShown('all');
      const [first] = errors();
      if (first) controls.get(first[0])?.focus();
      return !first;
    },
  };
}
