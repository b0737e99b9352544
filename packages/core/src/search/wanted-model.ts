import type { QueryReading } from '../api/search.ts';

const compact = (text: string): string => text.toLowerCase().replace(/[\s()._/-]/g, '');

/** Whether one of a recall's models is what was searched for. Undefined where nothing was. */
export function wantedModel(reading: QueryReading | undefined): ((model: string) => boolean) | undefined {
  const wanted = reading?.highlights.map(compact);
  return (
    wanted &&
    ((model): boolean => {
      const text = compact(model);
      return wanted.some((word) => text.includes(word));
    })
  );
}
