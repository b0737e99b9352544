import type { QueryReading } from '../api/search.ts';
import { modelsForRow } from '../content/list-row.ts';

const SEPARATOR = /, |\n/;

const compact = (text: string): string => text.toLowerCase().replace(/[\s()._/-]+/g, '');

/** A recall's models as they are compared, a line each. Empty where it has only one. */
export function comparableModels(modelOrLot: string): string {
  const models = modelOrLot.split(SEPARATOR);
  return models.length > 1 ? models.map(compact).join('\n') : '';
}

/** Returns the function that says which of the `comparableModels` has most of what was searched for. */
export function wantedModel(reading: QueryReading): (comparable: string) => number {
  let wanted: string[] | undefined;
  return (comparable) => {
    wanted ??= reading.highlights.map(compact);
    const present = wanted.filter((word) => comparable.includes(word));
    const scoreOf = (text: string): number =>
      present.reduce((sum, word) => sum + (text.includes(word) ? word.length : 0), 0);
    const highest = present.reduce((sum, { length }) => sum + length, 0);
    let first = 0;
    for (let index = 0, start = 0, best = 0; best < highest && start < comparable.length; index++) {
      const end = comparable.indexOf('\n', start) + 1 || comparable.length;
      const score = scoreOf(comparable.slice(start, end));
      if (score > best) [first, best] = [index, score];
      start = end;
    }
    return first;
  };
}

/** A row's models with this one first, so that the cut never hides it. */
export function withModelFirst(modelOrLot: string, index: number): string {
  const models = modelOrLot.split(SEPARATOR);
  return modelsForRow([...models.splice(index, 1), ...models].join(', '));
}
