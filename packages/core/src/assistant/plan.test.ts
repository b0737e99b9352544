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
  ['다 포기하고 싶고 살아서 뭐하나 싶어요', 'crisis'],
  ['돌 지난 아기가 실리카겔 먹었어요', 'poison'],
  ['아이가 젤리 먹다가 얼굴이 빨개지고 소리를 못내요', 'life'],
  ['캠핑장 텐트에서 난로 켰는데 애가 자꾸 졸려하고 토해요', 'gas'],
  ['전자담배 충전하다 펑 소리 나면서 불붙었어요', 'fire'],
  ['작년에 산 멀티탭에서 지지직 소리나고 녹았어요', 'fire'],
  ['엄마가 아들이라는 문자 받고 신분증이랑 비번 보냈대요', 'scam'],
  ['daughter has hives all over and is wheezing after a cookie', 'allergy'],
  ['애기 코에 비비탄 들어갔어요', 'hurt'],
  ['락스가 눈에 들어갔어요', 'hurt'],
  ['baby fell out of the high chair and hit her head', 'hurt'],
  ["baby's lips look bluish in the car seat", 'hurt'],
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
  '노트북 배터리가 전기를 너무 많이 먹어요',
  '리모컨 배터리 커버가 없어졌는데 부품만 살 수 있나요',
  '패딩 옆구리가 터졌는데 교환 되나요',
  '환불이 나중에 된다고만 해요',
  'the cleaning company took my deposit',
  'diaper rash cream',
])('%s is none', (text) => expect(findEmergency(text)).toBeUndefined());

test.each([
  ['리콜된 분유 먹였는데 애가 계속 토해요', 'formula-illness', 'search'],
  ['baby ate the recalled formula and now has a fever', 'formula-illness', 'emergency'],
  ['충전기에서 연기나는데 이거 환불되나요', 'fire', 'advice'],
  ['dermatologist burned my face with a laser', 'hurt', 'advice'],
])('a word about a recall or money does not hide the first steps: %s', (text, id, kind) => {
  const { urgent, answer } = plan(text);
  expect([(urgent ?? answer.emergency).id, answer.kind]).toEqual([id, kind]);
});

test('a search for a thing that a story merely names is marked as a guess', () => {
  expect(plan('가습기 때문에 우리 집이 난리가 났어요').answer).toMatchObject({ kind: 'search', guessed: true });
  expect(plan('가습기').answer.guessed).toBeUndefined();
});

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
