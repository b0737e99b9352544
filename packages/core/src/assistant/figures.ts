import { MAX_TERM_DAYS, type Situation } from '../guidance/situation.ts';
import { MAX_AMOUNT } from '../redress/vocabulary.ts';
import type { Day } from '../values/day.ts';
import { valueIn } from '../values/reading.ts';
import { readDay } from '../values/typed-day.ts';
import { readSpan } from '../values/typed-span.ts';
import { readWon } from '../values/won.ts';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\\b';
const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
const DATES = new RegExp(
  [
    '(?:\\d{2,4}년 ?|작년 ?|올해 ?)?\\d\\d?월 ?\\d\\d?일',
    '\\b(?:\\d{4}|\\d\\d)[-.] ?\\d\\d?[-.] ?\\d\\d?\\b|\\b(?:\\d{4}/)?\\d\\d?/\\d\\d?(?:/\\d{2,4})?\\b',
    `\\d\\d?(?:st|nd|rd|th)? (?:of )?${MONTH},?(?: \\d{4})?|\\b${MONTH} \\d\\d?(?:st|nd|rd|th)?\\b(?:,? \\d{4})?`,
    '(?<![지저])(?:지난|저번|(?:지?지난|저?저번) ?주|\\d ?주 ?전) ?[월화수목금토일]요일|이번 ?주 ?[월화수목금토일]요일(?=에? ?(?:받았|도착했|왔|샀|계약했))',
    `last (?:week,? (?:on )?)?${WEEKDAY}|${WEEKDAY},? (?:(?:of )?last week|\\d weeks? ago)`,
    '어제|그저께|그제|yesterday|오늘(?= ?(?:받|도착|왔|샀|계약))|(?<=(?:arrived|delivered|it|came|signed) )today',
    '(?:\\d+ ?[일주]|이틀|사흘|나흘|닷새|열흘|일주일|보름) ?(?:전|됐)|(?:\\d+ (?:days?|weeks?)|a week) ago',
  ].join('|'),
  'gi',
);
const ARRIVED = {
  before: /(?:deliver|receiv|arriv|got|came|받은 ?지)\D{0,24}$/i,
  after: /^\D{0,8}(?:받|도착|수령|배송|왔)/,
};
const ORDERED = { before: /(?:order(?:ed)?|paid|bought)\D{0,16}$/i, after: /^\D{0,4}(?:주문|결제)/ };
const BOUGHT = {
  before: /(?:bought|purchased|signed|joined|ordered|paid|(?:산|구[입매]한|계약한|가입한) ?지)\D{0,40}$/i,
  after: /^\D{0,24}?(?:샀|산 |구[입매]|계약|가입|등록|주문|결제|bought|purchased|signed)/i,
};
const LATER_STEP = {
  before:
    /(?:(?:보낸|반품한|취소한|신청한|요청한) ?지|(?:returned|cancell?ed|sent|asked|called|broke|stopped|noticed)\D{0,16}) ?$/i,
  after: /^\D{0,3}(?:(?:반품|취소|신청|요청|전화|연락|문의|보[냈내])\S{0,2}[했냈는]|고장|망가|깨[졌져])/,
};
// A reply to "when did it arrive?" has next to nothing but the date.
const SHORT_REPLY_LETTERS = 8;

/** The day that a message says the goods or the contract arrived. The day of an online order, a return or a fault is not it. */
export function receivedIn(text: string, online: boolean, today: Day): Day | undefined {
  const dates = [...text.matchAll(DATES)].flatMap(({ 0: typed, index }) => {
    const beside = ({ before, after }: typeof ARRIVED): boolean =>
      before.test(text.slice(0, index)) || after.test(text.slice(index + typed.length));
    const day = valueIn(readDay(typed.replace('됐', '전'), today));
    const bought = beside(BOUGHT) || text.length - typed.length <= SHORT_REPLY_LETTERS;
    return beside(LATER_STEP) ? [] : { day, arrived: beside(ARRIVED), ordered: beside(ORDERED), bought };
  });
  const arrival = dates.find(({ arrived, ordered }) => arrived && !ordered) ?? dates.findLast(({ arrived }) => arrived);
  const only = dates.length === 1 && dates[0]?.bought && !(online && dates[0]?.ordered) ? dates[0] : undefined;
  return (arrival ?? only)?.day;
}

const SUMS = /₩ ?[\d,]+|\d[\d,.]* ?(?:[만천백] ?)*(?:\d+천 ?)?(?:원|won|krw)|\d+ ?만(?: ?\d천)?/gi;
const SPANS = /(?:\d+|[한두세네] ?(?=달))[ -]?(?:년|개월|달|주|일|years?|months?|weeks?|days?)/gi;
const USED =
  /^ ?(?:정도|밖에|만|간|동안|째|을|를)? ?(?:안 ?)?(?:다[녔니닌]|이용|사용|썼|쓰|지났|나[갔가]|했|됐|in\b|used)/;

/** A price, where a message has exactly one sum and it is not monthly. */
export function amountIn(text: string): number | undefined {
  const [sum, ...others] = text.match(SUMS) ?? [];
  if (!sum || others.length > 0 || /(?<![개\d])월 ?\d+ ?만|매[달월]|달에|a month|per month|monthly/i.test(text))
    return undefined;
  const amount = valueIn(readWon(sum));
  return amount && amount <= MAX_AMOUNT ? amount : undefined;
}

/** A membership's length and the time used, where a message says plainly which is which. */
export function termIn(text: string): Pick<Situation, 'totalDays' | 'usedDays'> {
  const undated = text.replace(DATES, '').replace(/\d+ ?개월 ?할부/g, '');
  const spans = [...undated.matchAll(SPANS)].map(({ 0: typed, index }) => ({
    days: valueIn(readSpan(typed)),
    used:
      USED.test(undated.slice(index + typed.length)) ||
      /(?:used|went|attended|after|been going)(?: it)?(?: for)?(?: only)? $/i.test(undated.slice(0, index)),
  }));
  const [totalDays, usedDays] = [false, true].map((used) => spans.find((span) => span.used === used)?.days);
  const plain = spans.length === 2 && totalDays && usedDays && usedDays <= totalDays && totalDays <= MAX_TERM_DAYS;
  return plain ? { totalDays, usedDays } : {};
}
