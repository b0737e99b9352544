import type { QueryReading } from '../api/search.ts';

const compact = (text: string): string => text.toLowerCase().replace(/[\s()._/-]/g, '');

/** How much of what was searched for one of a recall's models has. Undefined where nothing was searched for. */
export function wantedModel(reading: QueryReading | undefined): ((model: string) => number) | undefined {
  if (!reading) return undefined;
  const wanted = reading.highlights.map(compact);
  return (model) => {
    const text = compact(model);
    return wanted.reduce((sum, word) => sum + (text.includes(word) ? word.length : 0), 0);
  };
}
