/** What typed text was taken to mean. `ask` has the meanings to choose from, or none where only the person can say. */
export type Reading<T> = { kind: 'read'; value: T } | { kind: 'ask'; choices: T[] } | { kind: 'refused' };

export const REFUSED = { kind: 'refused' } as const;

/** One meaning is read, and several are asked about. */
export function readingOf<T>(...meanings: (T | null | undefined)[]): Reading<T> {
  const choices = [...new Set(meanings)].filter((value) => value !== null && value !== undefined);
  const [value] = choices;
  if (value === undefined) return REFUSED;
  return choices.length === 1 ? { kind: 'read', value } : { kind: 'ask', choices };
}

export function valueIn<T>(reading: Reading<T>): T | undefined {
  return reading.kind === 'read' ? reading.value : undefined;
}
