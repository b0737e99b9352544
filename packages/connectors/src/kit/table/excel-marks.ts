import { dayFromParts } from '@consumer-safety/core/values/day';

const ERROR_VALUE = /^#(?:NAME\?|N\/A|VALUE!|REF!|DIV\/0!|NUM!|NULL!)$/;
const EXPONENT = /^([1-9])(?:[.,](\d+))?E\+(\d\d)$/i;
const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const MADE_A_DATE = new RegExp(`^(?:\\d\\d월 \\d\\d일|\\d\\d?-${MONTH})$`);
const YEAR_LAST = /^(\d\d?)([./-])(\d\d?)\2(\d{4})((?: .*)?)$/;

/** Undoes what Excel, or an export meant for it, did to a cell without losing anything. */
export function restoredCell(cell: string): string {
  const trimmed = cell.trim();
  // A workbook's reader gives such cells as empty, too.
  if (ERROR_VALUE.test(trimmed)) return '';
  const [, first, rest = '', exponent] = EXPONENT.exec(trimmed) ?? [];
  if (first && rest.length === Number(exponent)) return first + rest;
  return /^="([^"]*)"$/.exec(trimmed)?.[1] ?? /^'(\d{7,})$/.exec(trimmed)?.[1] ?? cell;
}

/** The digits of a code that was formatted as a number, with separators or decimals. Any other text stays as it is. */
export function wholeNumber(text: string): string {
  const plain = text.normalize('NFKC');
  const digits = /^(\d+|\d{1,3}(?:[,.\s]\d{3}){1,4})(?:[.,]00?)?$/.exec(plain)?.[1];
  return digits?.replace(/\D/g, '') ?? text;
}

/** Why a restored cell no longer says what was typed, if it does not. */
export function lossIn(cell: string): string | undefined {
  const cure = 'Format the column as text, and enter or import it again';
  if (EXPONENT.test(cell.trim())) return `"${cell}" is a number whose last digits Excel has dropped. ${cure}`;
  if (MADE_A_DATE.test(cell.trim()))
    return `"${cell}" is what Excel makes of a code like 1-2, or of a date with no year. ${cure}`;
  return undefined;
}

/**
 * Excel outside Korea writes dates with the year last, all in one order. Rewrites them year first, if a number
 * over twelve shows which order that is.
 */
export function putYearsFirst(rows: string[][]): void {
  const dates = rows.flatMap((cells) =>
    cells.flatMap((cell, index) => {
      const parts = YEAR_LAST.exec(cell.trim());
      return parts ? [{ cells, index, first: Number(parts[1]), second: Number(parts[3]), year: Number(parts[4]) }] : [];
    }),
  );
  const columns = new Set(dates.map(({ index }) => index));
  for (const column of columns) {
    const own = dates.filter(({ index }) => index === column);
    // Among other values, such as lots, these are the publisher's own words.
    if (own.length < rows.filter((cells) => /\d/.test(cells[column] ?? '')).length) continue;
    const dayFirst = own.some(({ first }) => first > 12);
    if (dayFirst === own.some(({ second }) => second > 12)) continue;
    for (const { cells, first, second, year } of own) {
      const day = dayFirst ? dayFromParts(year, second, first) : dayFromParts(year, first, second);
      if (day) cells[column] = day;
    }
  }
}
