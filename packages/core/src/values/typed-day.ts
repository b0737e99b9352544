import { addDays, type Day, dayFromParts } from './day.ts';
import { REFUSED, type Reading, readingOf } from './reading.ts';
import { readWeekday } from './typed-weekday.ts';

const DAYS_AGO: Record<string, number> = {
  오늘: 0,
  today: 0,
  어제: 1,
  어저께: 1,
  yesterday: 1,
  그제: 2,
  그저께: 2,
  그끄저께: 3,
  내일: -1,
  tomorrow: -1,
  모레: -2,
};
const SPANS: Record<string, number> = {
  하루: 1,
  이틀: 2,
  사흘: 3,
  나흘: 4,
  닷새: 5,
  엿새: 6,
  이레: 7,
  일주일: 7,
  한주: 7,
  aweek: 7,
  열흘: 10,
  보름: 15,
};
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const VAGUE =
  /음력|작년|재작년|지난|저번|올해|이번|쯤|경$|무렵|초$|중순|말$|봄|여름|가을|겨울|엊그제|[달월년]전|last|month|year|about|around/;

function daysAgo(compact: string): number | undefined {
  const [, span = '', count, unit] = /^((\d{1,4})(일|days?|주일?|weeks?)|\D+)(?:전|ago)$/.exec(compact) ?? [];
  if (count) return Number(count) * (/주|week/.test(unit ?? '') ? 7 : 1);
  return [DAYS_AGO[compact], SPANS[span]].find((days) => typeof days === 'number');
}

/** The latest such date that is not in the future. 29 February can lie eight years back. */
function latest(month: number, date: number, today: Day): Day | undefined {
  const days = Array.from({ length: 9 }, (_, back) => dayFromParts(Number(today.slice(0, 4)) - back, month, date));
  return days.find((day) => day !== null && day <= today) ?? undefined;
}

function readNamedMonth(text: string, today: Day): Reading<Day> {
  const month = MONTHS.findIndex((name) => new RegExp(`(?:^|[^a-z])${name}`).test(text)) + 1;
  const numbers = text.match(/\d+/g) ?? [];
  const [date, ...others] = numbers.filter((number) => number.length <= 2);
  const year = numbers.find((number) => number.length === 4);
  if (month === 0) return REFUSED;
  if (!date || others.length > 0) return { kind: 'ask', choices: [] };
  return readingOf(year ? dayFromParts(Number(year), month, Number(date)) : latest(month, Number(date), today));
}

/** A date as people in Korea type it, in Korean or English. */
export function readDay(typed: string, today: Day): Reading<Day> {
  const thisYear = Number(today.slice(0, 4));
  const folded = typed.normalize('NFKC').toLowerCase();
  const byWeekday = readWeekday(folded.replace(/\s/g, ''), today);
  if (byWeekday) return byWeekday;

  const text = folded
    .replace(/\(\D{1,9}\)|[월화수목금토일]요일/g, '')
    .replace(/^\s*(작년|올해)(?=\s*\d+\s*월\s*\d)/, (_, word) => `${word === '올해' ? thisYear : thisYear - 1}년`)
    .trim();
  const compact = text.replace(/\s/g, '');

  const ago = daysAgo(compact);
  if (ago !== undefined) return readingOf(addDays(today, -ago));
  if (VAGUE.test(compact)) return { kind: 'ask', choices: [] };
  if (/[a-z]/.test(text)) return readNamedMonth(text, today);
  if (!/^\d[\d\s.,/년월일‐-―-]*$/.test(text)) return REFUSED;

  const parts = /^(\d{4}|\d\d)(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [a = 0, b = 0, c = 0] = parts.map(Number);
  const lengths = parts.map((part) => part.length);
  if (parts.length === 2)
    return lengths[0] === 4 || text.includes('년') ? { kind: 'ask', choices: [] } : readingOf(latest(a, b, today));
  if (parts.length !== 3) return REFUSED;
  if (lengths[2] === 4) return readingOf(dayFromParts(c, a, b), dayFromParts(c, b, a));
  if (lengths[0] === 4) return readingOf(dayFromParts(a, b, c));
  // Slashes with two-digit years are also how Americans and Europeans write a date.
  const yearLast =
    text.includes('/') && lengths[2] === 2 ? [dayFromParts(2000 + c, a, b), dayFromParts(2000 + c, b, a)] : [];
  const yearFirst = lengths[0] === 2 ? dayFromParts(2000 + a, b, c) : null;
  return readingOf(yearFirst, ...yearLast.filter((day) => day !== null && day <= today && day >= `${thisYear - 10}`));
}
