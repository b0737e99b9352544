import { addDays, type Day, dayFromParts } from '@consumer-safety/core/values/day';
import { RefusedRow } from './source.ts';
import { wholeNumber } from './table/excel-marks.ts';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const EXCEL_DAY_ZERO = '1899-12-30';
// Korean public documents shorten the year with an apostrophe.
const SHORT_YEAR = /^['’‘`](?=\d\d\s*[-./년])/;
const NAMED_MONTH =
  /^(?:[a-z]{3,9},?\s+(?=\d\d?\s|[a-z]))??(?:(?<before>\d\d?)[\s.-]+(?<month>[a-z]{3,9})|(?<first>[a-z]{3,9})\.?\s+(?<after>\d\d?)(?:st|nd|rd|th)?)[\s.,-]+(?<year>\d{4}|(?<=-)\d\d)(?![\d:])/i;

// As Java writes them: "토, 05 1월 2030 09:00:00 KST" under a Korean locale, and "Sat Jan 05 09:00:00 KST 2030".
const KOREAN_MONTH = /^(?:\S+, )?(\d\d?) (\d\d?)월 (\d{4})/;
const TIME_BEFORE_YEAR = / \d\d:\d\d:\d\d \S+(?= \d{4}$)/;

export function yearFirstDay(text: string): Day | null {
  const parts =
    /^(\d{4})(\d\d)(\d\d)(?:\d{4}|\d{6}|[ T]\d.*)?$/.exec(text) ??
    /^(\d{4})\s*[-./년]\s*(\d\d?)\s*[-./월]\s*(\d\d?)(?!\d)/.exec(text);
  return parts && dayFromParts(Number(parts[1]), Number(parts[2]), Number(parts[3]));
}

function namedMonthDay(text: string): Day | null {
  const { before, month, first, after, year } = NAMED_MONTH.exec(text)?.groups ?? {};
  if (!year) return null;
  const number = MONTHS.indexOf((month ?? first ?? '').slice(0, 3).toLowerCase()) + 1;
  // Excel's own rule for a year of two digits.
  const century = year.length === 4 ? 0 : Number(year) < 30 ? 2000 : 1900;
  return dayFromParts(century + Number(year), number, Number(before ?? after));
}

/** Only where day and month cannot be swapped. */
function yearLastDay(text: string): Day | null {
  const [first = 0, second = 0, year = 0] = /^(\d\d?)[-./](\d\d?)[-./](\d{4})\b/.exec(text)?.slice(1).map(Number) ?? [];
  const days = new Set([dayFromParts(year, first, second), dayFromParts(year, second, first)].filter(Boolean));
  return days.size === 1 ? ([...days][0] ?? null) : null;
}

/** The day that a field names, in any spelling that has only one meaning. Otherwise it refuses the row. */
export function writtenDay(name: string, written: string): Day {
  const text = written
    .normalize('NFKC')
    .trim()
    .replace(SHORT_YEAR, '20')
    .replace(KOREAN_MONTH, '$3-$2-$1')
    .replace(TIME_BEFORE_YEAR, '');
  // A date cell that has lost its format shows Excel's count of days. These run from 1982 to 2064.
  const count = /^[345]\d{4}(?:\.\d+)?$/.test(text) && addDays(EXCEL_DAY_ZERO, Number.parseInt(text, 10));
  const day = count || yearFirstDay(wholeNumber(text)) || namedMonthDay(text) || yearLastDay(text);
  if (day) return day;
  const shown = `"${written.slice(0, 40)}"`;
  throw new RefusedRow(
    /^\d\d?\s*[-./]\s*\d\d?\s*[-./]\s*\d{2,4}\b/.test(text)
      ? `${name} ${shown} does not show the order of its day, month and year. Write it as YYYY-MM-DD`
      : `${name} is not a date written year, month, day: ${shown}`,
  );
}
