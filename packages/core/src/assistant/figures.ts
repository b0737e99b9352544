import { countPeriod } from '../guidance/count-period.ts';
import { gymRefund } from '../guidance/gym-refund.ts';
import type { Day } from '../values/day.ts';
import type { Bilingual } from '../values/language.ts';
import { valueIn } from '../values/reading.ts';
import { readDay } from '../values/typed-day.ts';
import { readWon } from '../values/won.ts';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const DATE = new RegExp(
  `(?:\\d{2,4}년 ?)?\\d\\d?월 ?\\d\\d?일|\\d{4}[-./] ?\\d\\d?[-./] ?\\d\\d?|\\d\\d?(?:st|nd|rd|th)? ${MONTH},?(?: \\d{4})?|\\b${MONTH} \\d\\d?(?:st|nd|rd|th)?(?:,? \\d{4})?|오늘|어제|그저께|yesterday|today|\\d+ ?일 전|\\d+ days ago`,
  'i',
);
const WITHDRAWAL_DAYS: Record<string, number> = { online: 7, door: 14 };

function lastDay(days: number, text: string, today: Day): Bilingual | undefined {
  const start = valueIn(readDay(DATE.exec(text)?.[0] ?? '', today));
  if (!start) return undefined;
  const { sendBy, limit, holidaysKnown } = countPeriod(start, { days });
  const note = !holidaysKnown
    ? { ko: ' 그해의 공휴일은 반영하지 못했어요.', en: " That year's holidays are not counted." }
    : sendBy === limit
      ? { ko: '', en: '' }
      : {
          ko: ` ${days}일째가 주말이나 공휴일이라 미뤄진 날짜예요.`,
          en: ` Day ${days} falls on a weekend or a public holiday, so the limit moves on.`,
        };
  return {
    ko: `${start}에 받았다면 마지막 날은 ${limit}이에요.${note.ko}`,
    en: `If you received it on ${start}, the last day is ${limit}.${note.en}`,
  };
}

function gymEstimate(text: string): Bilingual | undefined {
  const paid = valueIn(readWon(/[\d,.]+ ?[만천]? ?(?:\d+천)? ?(?:원|won)|\d+만/.exec(text)?.[0] ?? ''));
  const [, count, unit] = /(\d+) ?-?(년|개월|year|month)/.exec(text) ?? [];
  const usedDays = Number(/(\d+) ?(?:일|days)/.exec(text)?.[1]);
  if (!paid || !Number(count) || !usedDays) return undefined;
  const { used, penalty, refund } = gymRefund(
    paid,
    Math.round(Number(count) * (/년|year/.test(unit ?? '') ? 365 : 365 / 12)),
    usedDays,
  );
  const sum = `${[paid, used, penalty].map((won) => won.toLocaleString('en-US')).join(' − ')} = ${refund.toLocaleString('en-US')}`;
  return { ko: `예상 환급액은 ${sum}원이에요. 어림한 금액이에요.`, en: `As an estimate only: ${sum} won.` };
}

/** The date or the sum that the question's own figures give, for the answers that have one. */
export function figureFor(helpId: string, text: string, today: Day): Bilingual | undefined {
  const days = WITHDRAWAL_DAYS[helpId];
  if (days) return lastDay(days, text, today);
  return helpId === 'gym' ? gymEstimate(text) : undefined;
}
