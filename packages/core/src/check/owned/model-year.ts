import { fold } from '../../search/tokens.ts';
import type { Named } from '../names-of-recall.ts';

// Owners give the model year or that of first registration, and notices that or the day of production.
const YEARS_BEFORE = 1;
const YEARS_AFTER = 2;

/** Only one that is marked as such. A bare number may be an engine's size, a plate, a model or the year of purchase. */
export const MODEL_YEAR = /(?<![^\s(])((?:19|20)?\d\d) ?년[식형]/g;

/** Two digits may be of either century. */
function yearsIn(name: string): number[] {
  return [...name.matchAll(MODEL_YEAR)]
    .map(([, digits]) => Number(digits))
    .flatMap((year) => (year < 100 ? [1900 + year, 2000 + year] : year));
}

/** Tells whether a notice is surely of other years than the vehicle with this name. */
export function otherYearsTest(name: string): (recall: Named) => boolean {
  const years = yearsIn(fold(name));
  return ({ vehicleYears }) => {
    if (!vehicleYears || years.length === 0) return false;
    const [first, last] = vehicleYears;
    return years.every((year) => year < first - YEARS_BEFORE || year > last + YEARS_AFTER);
  };
}
