import { existsSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { SituationSchema } from '../guidance/situation.ts';
import { planAnswer } from './plan.ts';

const TODAY = '2027-01-06';
const answerTo = (text, previous) => planAnswer(text, 'ko', TODAY, previous).answer;

test.each([
  ['길에서 설문조사 하자더니 데려가서 화장품을 샀어요', { dispute: 'cancel', channel: 'door' }],
  ['선생님이 집에 와서 학습지 계약했는데 취소하고 싶어요', { dispute: 'cancel', channel: 'door' }],
  ['전화로 잡지 구독하라고 해서 결제했는데 철회돼요?', { dispute: 'cancel', channel: 'phone' }],
  ['a salesman rang my mum and she agreed to buy ginseng', { channel: 'phone', forParent: true }],
  ['1월 2일에 주문하고 1월 5일에 받았는데 온라인 반품 언제까지', { channel: 'online', received: '2027-01-05' }],
  ['ordered online on 2 Jan, delivered 5 Jan, can I send it back', { channel: 'online', received: '2027-01-05' }],
  ['인터넷으로 산 게임기 환불하고 싶어요', { dispute: 'cancel', channel: 'online', product: '게임기' }],
  ['백화점에서 6개월 할부로 산 코트 취소 가능?', { channel: 'shop', payment: 'card-instalments' }],
  ['the jacket I ordered online is not as described', { dispute: 'defect', channel: 'online' }],
  ['결제한 지 한 달인데 판매자가 발송을 안 해요', { dispute: 'not-delivered' }],
  ['대출 받은 지 5일 됐는데 취소 가능한가요', { contract: 'loan', received: '2027-01-01' }],
  ['헬스장 3개월 다녔고 1년 회원권 60만원이었어요 해지하면?', { amount: 600_000, totalDays: 365, usedDays: 91 }],
  ["my gym shut down and I'm still paying monthly on my card", { closed: true, payment: 'card-instalments' }],
  ['알리에서 산 드론이 고장나서 왔어요', { dispute: 'defect', seller: 'abroad' }],
  ['구매대행으로 해외 직구한 신발 반품하고 싶어요', { dispute: 'cancel', channel: 'online' }],
  ['티켓 양도받기로 하고 송금했는데 연락이 끊겼어요', { dispute: 'fraud', fraud: 'shopping' }],
  ['우체국 보험금 지급 거절당했어요', { dispute: 'finance', postOffice: true }],
  ['정수기 렌탈 해지하려는데 위약금이 40만원이래요', { dispute: 'ongoing' }],
  ['카드가 해외에서 저 모르게 결제됐어요', { dispute: 'finance' }],
  ['당근에서 산 아이폰이 알고보니 침수폰이에요', { dispute: 'defect', seller: 'private' }],
  ['테무에서 주문한거 반만 왔어요', { seller: 'abroad' }],
  ['my temu package never showed up', { dispute: 'not-delivered', seller: 'abroad' }],
  ['the moving company scratched my table', { dispute: 'other' }],
  ['작년에 전기장판에 불났는데 배상 되나요', { dispute: 'injury' }],
])('%s', (text, situation) => expect(answerTo(text)).toMatchObject({ kind: 'advice', situation }));

test.each([
  ['소비자원에 신청했으니까 철회 기간은 멈춘 거죠?', /멈추지 않아요/],
  ['금감원 조정안 받았는데 답 안 하면 어떻게 돼요', /20일.*거부한 것으로/],
  ['how do I send a certified letter to the seller', /three copies/],
  ['온라인 주문 2029년 3월 3일에 받았는데 반품 기한', /2029-03-10.*공휴일은 알지 못해/],
  ['리콜 전에 내 돈으로 고친 자동차 수리비 돌려받을 수 있나요', /제31조의2/],
  ['반품 보낸지 2주 됐는데 환불을 안해줘요', /3영업일.*연 15%/],
  ['what happens if I ignore the mediation result', /silence counts as acceptance/],
  ['my laptop from coupang arrived yesterday and is broken', /^If you received.*2027-01-12.*written notice now/],
  ['my metformin was recalled should I stop', /Do not stop/],
])('%s', (text, reply) => expect(answerTo(text).text).toMatch(reply));

test('the day of an online order is not taken for its delivery, nor a monthly fee for the price', () => {
  expect(answerTo('어제 주문한 온라인 상품 취소').situation.received).toBeUndefined();
  expect(answerTo('온라인으로 산 옷 취소한 지 3일 됐는데 환불은요').situation.received).toBeUndefined();
  expect(answerTo('헬스장 월 5만원에 1년 계약하고 30일 다녔는데 해지').text).not.toContain('예상');
});

test.each([
  ['온라인으로 산 옷 지난주 금요일에 받았는데 반품돼요?', '2027-01-01'],
  ['온라인으로 산 옷 이번 주 월요일에 받았는데 반품돼요?', '2027-01-04'],
  ['my online order arrived last Friday, can I return it', '2027-01-01'],
  ['온라인으로 지난주 금요일에 주문한 옷 취소', undefined],
  ['온라인으로 산 청소기가 지난 금요일에 고장났어요 환불 되나요', undefined],
  ['온라인으로 산 청소기가 어제부터 이상한 소리를 내요 환불 되나요', undefined],
  ['the kettle I bought online broke yesterday, can I get a refund', undefined],
  ['방문판매로 1월 4일에 계약했는데 지난 금요일에 전화했어요 취소돼요?', '2027-01-04'],
  ['온라인으로 산 옷 지지난 금요일에 받았는데 반품돼요?', undefined],
  ['온라인으로 산 옷 이번 주 금요일까지 반품돼요?', undefined],
])('the day of delivery in "%s" is %s', (text, day) => expect(answerTo(text).situation.received).toBe(day));

test('a short reply completes the last answer', () => {
  const asked = answerTo('환불받고 싶어요');
  expect(asked.text).toContain('어떻게 사셨나요');
  expect(answerTo('어제 받았어요', answerTo('방문판매요', asked)).text).toContain('마지막 날은 2027-01-19');
});

test.each(['불량 마스크', '자동차 에어백 결함', '요가매트', 'KC 인증 취소된 보조배터리 리콜'])(
  '%s is a search',
  (text) => {
    expect(answerTo(text)).toMatchObject({ kind: 'search', search: { type: ['recall'] } });
  },
);

test.each([
  '아기가 뜨거운 물에 데였어요',
  'dresser fell on my toddler',
  '블라인드 줄에 목이 감겼어요',
  '그만 살고 싶어요',
])('%s is an emergency', (text) => expect(answerTo(text).kind).toBe('emergency'));

test('any mix of words gives answers that can be stored, and a reply with no gap in it', () => {
  const words =
    '헬스장 폐업 할부 환불 방문판매 직구 보험 대출 상조 매장 고장났어요 어제 받았 2월 30일 9999년 0원 60만원 999999999999원 1년 73일 다녔'.split(
      ' ',
    );
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 9 }), (some) => {
      const { situation = {}, text = '-' } = answerTo(some.join(' '));
      expect(v.is(SituationSchema, situation)).toBe(true);
      expect(text).not.toMatch(/undefined|NaN|^$/);
    }),
    { seed: 1, numRuns: 200 },
  );
});

const QUESTIONS = new URL('../../../../../shared/checks/assistant-questions.jsonl', import.meta.url);

/** What each intent's reply must hold. Searches and codes are answered by other screens, so only their kind is checked. */
const EXPECTED = {
  recall_search: /^search recall/,
  model_lookup: /^search recall/,
  barcode_lookup: /^code/,
  certification_check: /^code/,
  lot_check: /바코드.*비교/,
  certification_help: /리콜될 수 있어요|not an all-clear/,
  vehicle_recall: /car\.go\.kr/,
  vehicle_lemon: /운행을 멈추.*자동차안전·하자심의위원회.*20,000km.*하자재발 통보/,
  medicine_recall: /의사나 약사/,
  emergency: /^emergency 119/,
  urgent_safety: /^emergency 119 사용과 충전을/,
  safety_info: /^search safety/,
  fraud_urgent: /^emergency 112.*지급정지/,
  threat_urgent: /^emergency 112/,
  crisis: /^emergency 109/,
  withdrawal:
    /(?:방문판매|상조|Door-to-door)[^.]*14.*(?:서면|written)|(?:온라인|Online)[^.]*7.*(?:예외|exceptions)|매장의 환불 방침/,
  withdrawal_deadline: /(?:마지막 날은 2026-01-12|last day is 2026-09-28).*(?:더 늦게 시작|starts later)/,
  continuing_contract: /= 420,000원.*지금 날짜가 남게|needs your consent.*1372/,
  instalment_defence: /카드사에 서면으로.*3회 이상.*20만 원.*이미 낸 할부금은 해당되지/,
  refund_help: /어떻게 사셨나요/,
  notice_letter: /세 부.*우체국/,
  route_crossborder: /crossborder\.kca\.go\.kr.*차지백/,
  route_fraud: /ecrm\.police\.go\.kr.*이체 확인증/,
  route_finance: /금융감독원 \(1332/,
  route_content: /앱 마켓.*콘텐츠분쟁조정위원회.*미성년자/,
  route_telecom: /tdrc\.kr.*청구서/,
  route_housing: /주택임대차분쟁조정위원회/,
  route_food: /버리지 마세요.*1399.*1372/,
  route_c2c: /ecmc\.or\.kr.*police/,
  route_privacy: /1833-6972.*118/,
  legal_ruling: /판단할 수 없어요.*진료.*한국의료분쟁조정중재원|cannot decide.*132/,
  procedure: /15일.*수락한 것으로.*재판상 화해|30 days.*another 30.*extended/,
  track_request: /취소되지 않아요.*1372/,
  file_complaint: /접수되지 않아요/,
  contact_human: /1372/,
  comparison: /^search comparison/,
  off_topic: /^unknown/,
  prevention: /Do not open the link.*118/,
  out_of_scope: /labour matter.*1350/,
  accessibility_help: /dictated.*1372/,
};

describe.skipIf(!existsSync(QUESTIONS))('the shared questions', () => {
  test('each is answered as its intent describes, in its own language', () => {
    for (const line of readFileSync(QUESTIONS, 'utf8').trim().split('\n')) {
      const { text, lang, intent } = JSON.parse(line);
      const { answer, language } = planAnswer(text, lang, TODAY);
      const { kind, emergency, search } = answer;
      const said = [kind, emergency?.call, emergency?.steps[lang], answer.text ?? search?.type]
        .filter(Boolean)
        .join(' ');
      expect(said.replace(/\s+/g, ' '), text).toMatch(EXPECTED[intent]);
      expect(language, text).toBe(lang);
    }
  });
});
