import { fold } from '../../search/tokens.ts';
import type { Named } from '../names-of-recall.ts';

// Owners give the model year or that of first registration, and notices that or the day of production.
const YEARS_BEFORE = 1;
const YEARS_AFTER = 2;

const YEAR = /(?<![^\s(])((?:19|20)\d\d)(?=년|[\s)]|$)|(?<![^\s(])(\d\d)(?= ?년[식형])/g;
// A used car is older than the year in which it was bought.
const OF_A_PURCHASE = /구[입매]|중고|인수|[\s년에]산|샀|bought|purchas|used|second.?hand|since/;

/** Two digits may be of either century. */
function yearsIn(name: string): number[] {
  if (OF_A_PURCHASE.test(name)) return [];
  return [...name.matchAll(YEAR)].flatMap(([, whole, short]) =>
    whole ? [Number(whole)] : [1900 + Number(short), 2000 + Number(short)],
  );
}

/** Tells whether a notice is surely of other years than the vehicle with this name. */
export function otherYearsTest(name: string): (recall: Named) => boolean {
  const years = yearsIn(fold(name));
  return ({ vehicleYears, title, modelOrLot = '' }) => {
    if (!vehicleYears || years.length === 0) return false;
    const [first, last] = vehicleYears;
    // The number may be a model, as in "Peugeot 2008", and a title that was shortened may have named it.
    const mayBeModel = (year: number): boolean => title.endsWith('…') || `${title} ${modelOrLot}`.includes(`${year}`);
    return years.every((year) => (year < first - YEARS_BEFORE || year > last + YEARS_AFTER) && !mayBeModel(year));
  };
}
