import { expect, test } from 'vitest';
import { findEmergency } from './emergencies.ts';
import { planAnswer } from './plan.ts';

const plan = (text, previous) => planAnswer(text, 'ko', '2027-01-06', previous);

test.each([
  ['애가 건전지를 삼킨 것 같아요', 'battery-swallowed'],
  ['리콜된 장난감 건전지를 아기가 방금 먹었어요', 'battery-swallowed'],
  ['I think my son ate a coin cell', 'battery-swallowed'],
  ['구슬자석두개꿀꺽했어요', 'object-swallowed'],
  ['toddler put orbeez up her nose', 'object-swallowed'],
  ['락스를 물인 줄 알고 마셨어요', 'poison'],
  ['염색하고 얼굴이 퉁퉁 부었어요', 'allergy'],
  ['워터비즈 먹고 토해요', 'object-swallowed'],
  ['보조베터리가 부풀었어요', 'battery-swollen'],
  ['kid swalowed a watch battery', 'battery-swallowed'],
  ['집에서 가스 냄새가 나요', 'gas'],
  ['아기가 숨을 안 쉬어요', 'life'],
  ["my dad isn't breathing", 'life'],
  ['분유 먹고 애가 축 처져요', 'formula-illness'],
  ['브레이크가 안 들어요', 'car'],
  ['전동킥보드에 불났어요', 'fire'],
  ['my laptop battery is bulging', 'battery-swollen'],
  ['보이스피싱 당해서 송금했어요', 'scam'],
  ["the salesman won't leave my house", 'threat'],
  ['I want to die', 'crisis'],
])('%s is an emergency', (text, id) => {
  const { answer } = plan(text);
  expect(answer).toMatchObject({ kind: 'emergency', emergency: { id } });
  expect(Math.max(answer.emergency.steps.ko.length, answer.emergency.steps.en.length)).toBeLessThanOrEqual(3);
});

test.each([
  '건전지 장난감 리콜 있나요',
  'button battery toy recall',
  'choking hazard toys',
  '자석을 삼키면 왜 위험해요',
  '피곤해 죽겠다',
  'smoked salmon',
  '작년에 전기장판에 불났는데 배상 되나요',
])('%s is none', (text) => expect(findEmergency(text)).toBeUndefined());

test.each([
  ['recall on baby formula', 'baby formula'],
  ['제 번호는 010-0000-0000이고 저희 딸 생일에 받은 나들 유모차 리콜됐나요', '나들 유모차'],
  ['my neighbour gave us her old high chair last spring, was it ever recalled?', 'high chair'],
])('only the product leaves the phone: %s', (text, q) => {
  expect(plan(text).answer).toEqual({ kind: 'search', search: { q, type: ['recall'], sort: 'relevance', limit: 3 } });
});

test('a follow-up narrows the last search', () => {
  expect(plan('해외는?', plan('분유').answer).answer.search).toMatchObject({ q: '분유', scope: 'overseas' });
});

test('a long message about nothing that we know sends nothing', () => {
  expect(plan('오늘 날씨가 좋아서 공원에 산책을 다녀오려고 합니다').answer).toEqual({ kind: 'unknown' });
});

test('help uses the figures in the question, in its language', () => {
  expect(plan('I got an online order on 25 Dec 2026, last day to return it?')).toMatchObject({
    language: 'en',
    answer: { text: expect.stringContaining('2027-01-04') },
  });
  expect(plan('요가 6개월 90만원 내고 0일 다녔는데 환불').answer.text).not.toContain('예상');
});

test('a code goes to the check, and a VIN to no one', () => {
  expect(plan('cb999r001-0001 인증 맞나요').answer).toEqual({ kind: 'code', code: 'CB999R001-0001' });
  expect(plan('KMHAA00AAAA000000 리콜')).toMatchObject({ answer: { id: 'own-car' }, kept: '리콜' });
});
