import type { QueryReading } from '../api/search.ts';
import { MODEL_SEPARATOR, modelsForRow } from '../content/list-row.ts';

const MAX_MODELS_COMPARED = 2000;

const compact = (text: string): string => text.toLowerCase().replace(/[\s()._/-]+/g, '');

/**
 * Returns the function that gives a row's models with the one that was searched for first, so that the cut never hides
 * it. That function gives undefined where the publisher's order will do.
 */
export function wantedModelFirst(reading: QueryReading | undefined): (modelOrLot: string) => string | undefined {
  let wanted: string[] | undefined;
  return (modelOrLot) => {
    if (!reading) return undefined;
    wanted ??= reading.highlights.map(compact);
    const whole = compact(modelOrLot);
    const present = wanted.filter((word) => whole.includes(word));
    if (present.length === 0) return undefined;
    const scoreOf = (text: string): number =>
      present.reduce((sum, word) => sum + (text.includes(word) ? word.length : 0), 0);
    const highest = scoreOf(whole);
    const models = modelOrLot.split(MODEL_SEPARATOR);
    let [first, best] = [0, 0];
    for (let index = 0; index < Math.min(models.length, MAX_MODELS_COMPARED) && best < highest; index++) {
      const score = scoreOf(compact(models[index] as string));
      if (score > best) [first, best] = [index, score];
    }
    return first > 0 ? modelsForRow([...models.splice(first, 1), ...models].join(', ')) : undefined;
  };
}
