import { REFUSED, type Reading, readingOf } from './reading.ts';

const UNITS: [RegExp, number][] = [
  [/^(?:년|years?|yrs?)$/, 365],
  [/^(?:개월|달|months?|mos?)$/, 365 / 12],
  [/^(?:주일?|weeks?|wks?)$/, 7],
  [/^(?:일|days?)$/, 1],
];
const COUNT_WORDS = ['한', '두', '세', '네', '다섯', '여섯', '일곱', '여덟', '아홉', '열'];
const LONGEST_COUNT_OF_MONTHS = 36;

/** A length of time, such as `1년`, `두 달 10일` or `3 months`, in days. A small bare number may be days or months. */
export function readSpan(typed: string, bareIsDays = false): Reading<number> {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/([가-힣]{1,2}) ?(?=달|주)/g, (whole, word) => String(COUNT_WORDS.indexOf(word) + 1 || whole))
    .replace(/[\s-](?=\D)|\s|,|and|간$/g, '');
  if (/^\d{1,4}$/.test(text)) {
    const count = Number(text);
    return readingOf(count, bareIsDays || count > LONGEST_COUNT_OF_MONTHS ? null : Math.round((count * 365) / 12));
  }
  if (!/^(?:\d{1,4}[가-힣a-z]{1,6}){1,3}$/.test(text)) return REFUSED;
  let days = 0;
  for (const [, count, unit = ''] of text.matchAll(/(\d+)(\D+)/g)) {
    const length = UNITS.find(([name]) => name.test(unit))?.[1];
    if (!length) return REFUSED;
    days += Number(count) * length;
  }
  return readingOf(Math.round(days));
}
