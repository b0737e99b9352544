import type { Recall } from '@consumer-safety/core/content/item';

const YEAR = '((?:19|20)\\d\\d)';
const DATE = `${YEAR}(?:\\d{4}|(?:[-.]\\d\\d?){2})?`;
const PERIOD = new RegExp(`^${DATE} ?[-–~] ?${DATE}$`);

/** The first and last year of a text that is one period with both its ends, and nothing else. */
function yearsOf(period = ''): number[] {
  const [from = 0, to = 0] = PERIOD.exec(period)?.slice(1).map(Number) ?? [];
  return from > 0 && from <= to ? [from, to] : [];
}

/** The years that a notice's periods span. Undefined if any is missing or unclear, since that one could be any year. */
export function vehicleYears(periods: (string | undefined)[]): Recall['vehicleYears'] {
  const years = periods.map(yearsOf);
  if (years.length === 0 || years.some(({ length }) => length === 0)) return undefined;
  return [Math.min(...years.flat()), Math.max(...years.flat())];
}
