import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readContact } from './contact.ts';
import { addDays } from './day.ts';
import { readDay } from './typed-day.ts';
import { readWon } from './won.ts';

const read = (value) => ({ kind: 'read', value });

describe('dates', () => {
  const today = '2026-03-10';
  const spellings =
    '2026.1.5|2026. 1. 5.|2026-01-05|2026/1/5|20260105|260105|26.1.5|2026년 1월 5일|26년1월5일|2026.1.5(월)|２０２６．１．５|Jan 5, 2026|5th January 2026|1월 5일|1/5|올해 1월 5일';
  test.each(spellings.split('|'))('%s', (text) => expect(readDay(text, today)).toEqual(read('2026-01-05')));

  test.each(
    Object.entries({
      오늘: 0,
      어제: 1,
      그저께: 2,
      '3일 전': 3,
      '사흘 전': 3,
      '나흘 전': 4,
      '일주일 전': 7,
      '보름 전': 15,
      '2 weeks ago': 14,
    }),
  )('%s is %i days back', (text, days) => expect(readDay(text, today)).toEqual(read(addDays(today, -days))));

  // Today is a Tuesday.
  test.each(
    Object.entries({
      '지난주 금요일': '2026-03-06',
      '저번 주 월요일': '2026-03-02',
      '지지난주 금요일': '2026-02-27',
      '2주 전 금요일': '2026-02-27',
      '이번 주 월요일': '2026-03-09',
      '다음 주 수요일': '2026-03-18',
      '지난 월요일': '2026-03-09',
      '지난 화요일': '2026-03-03',
      'Last Friday': '2026-03-06',
      'last tues': '2026-03-03',
      'Monday of last week': '2026-03-02',
      'last week on Thursday': '2026-03-05',
      '3월 6일 금요일': '2026-03-06',
      'Fri, Mar 6': '2026-03-06',
    }),
  )('%s is %s', (text, day) => expect(readDay(text, today)).toEqual(read(day)));

  test.each([
    ['last Monday', today, ['2026-03-02', '2026-03-09']],
    ['지난주 일요일', today, ['2026-03-01', '2026-03-08']],
    ['지난주 금요일', '2026-03-15', ['2026-03-06', '2026-03-13']],
    ['last month', today, []],
  ])('%s, said on %s, is asked about', (text, day, choices) => {
    const reading = readDay(text, day);
    expect([reading.kind, [...reading.choices].sort()]).toEqual(['ask', choices]);
  });

  test('a date with no year is never in the future', () => {
    expect([readDay('12월 25일', today), readDay('2/29', today)]).toEqual([read('2025-12-25'), read('2024-02-29')]);
  });

  test('what is ambiguous is asked, and what is no date is refused', () => {
    expect(readDay('01/05/2026', today)).toEqual({ kind: 'ask', choices: ['2026-01-05', '2026-05-01'] });
    for (const text of ['작년 봄', '음력 1월 5일', '2026년 1월']) expect(readDay(text, today).kind).toBe('ask');
    for (const text of ['2026.2.30', '2026.13.1', '', 'constructor', '5'])
      expect(readDay(text, today).kind).toBe('refused');
  });
});

describe('amounts', () => {
  const spellings =
    '35000|35,000원|₩35,000|￦３５，０００|\\35,000|3만5천|3만 5천원|3만5000원|3.5만|삼만오천원|금 삼만오천원정|KRW 35,000|35k won';
  test.each(spellings.split('|'))('%s', (text) => expect(readWon(text)).toEqual(read(35_000)));

  test.each(
    Object.entries({
      0: 0,
      만원: 1e4,
      만오천원: 15_000,
      백만원: 1e6,
      '1천5백만': 15e6,
      '1억 2천만원': 12e7,
      이십오만: 250_000,
      '1.1만': 11_000,
    }),
  )('%s is %i', (text, won) => expect(readWon(text)).toEqual(read(won)));

  test('what is ambiguous is asked, and what is no amount is refused', () => {
    expect(readWon('3만5')).toEqual({ kind: 'ask', choices: [35_000, 30_005] });
    expect(readWon('1억 2천')).toEqual({ kind: 'ask', choices: [120_000_000, 100_002_000] });
    for (const text of ['35.000', '3~4만원', '월 3만원', '$29.99', '200위안']) expect(readWon(text).kind).toBe('ask');
    for (const text of ['-5000', '1e5', '', '원', '35,00', '3만2만', '29.99'])
      expect(readWon(text).kind).toBe('refused');
  });

  test('any amount reads the same with commas and with 만', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: 10, max: 9999 }), (man, rest) => {
        const won = man * 10_000 + rest;
        expect([readWon(`${won.toLocaleString('en-US')}원`), readWon(`${man}만 ${rest}원`)]).toEqual([
          read(won),
          read(won),
        ]);
      }),
      { seed: 1 },
    );
  });
});

describe('contacts', () => {
  test.each([
    '01000000000',
    '+82 10-0000-0000',
    '+82 (0)10 0000 0000',
    '0082.10.0000.0000',
    '０１０–００００–００００',
  ])('%s', (text) => expect(readContact(text)).toEqual(read('010-0000-0000')));

  test.each(['02-100-0000', '031-1000-0000', '070-0000-0000', '0505-000-0000', '+442000000000', 'nobody@example.com'])(
    '%s stays as it is',
    (text) => expect(readContact(text)).toEqual(read(text)),
  );

  test.each(['010-000-0000', '1588-0000', '060-000-0000', '1372', 'nobody@example', 'a b@example.com', ''])(
    '%s is refused',
    (text) => expect(readContact(text).kind).toBe('refused'),
  );
});
