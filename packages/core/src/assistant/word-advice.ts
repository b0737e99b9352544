import { type Advice, adviceFor } from '../guidance/advice.ts';
import type { Dispute } from '../guidance/disputes.ts';
import { evidenceFor } from '../guidance/evidence.ts';
import { FACTS, stated } from '../guidance/facts.ts';
import { gymRefund } from '../guidance/gym-refund.ts';
import { cite } from '../guidance/law.ts';
import type { Office } from '../guidance/offices.ts';
import { PERIODS, type PeriodId } from '../guidance/periods.ts';
import type { Situation } from '../guidance/situation.ts';
import { isMismatch, type Period, periodIdsFor } from '../guidance/withdrawal.ts';
import { INTERPRETER_PHONE } from '../redress/bodies.ts';
import type { Day } from '../values/day.ts';
import { type Bilingual, both, type Language } from '../values/language.ts';
import type { Action } from './help.ts';

type Part = Bilingual | false | undefined;

const OPENINGS: Partial<Record<Dispute, Bilingual>> = {
  medical: both(
    '과실이 있는지나 소송 결과는 제가 판단할 수 없어요. 증상은 먼저 진료를 받아 확인하세요.',
    'I cannot judge fault or predict a result. Have the symptom examined first.',
  ),
  medicine: both(
    '증상이 있다면 먼저 의사나 약사와 상담하세요. 처방받은 약은 혼자 판단해 끊지 마세요.',
    'If there are symptoms, see a doctor or pharmacist first. Do not stop a prescribed medicine on your own.',
  ),
  car: both(
    '주행 중 위험할 수 있는 증상이면 운행을 멈추고 점검받으세요.',
    'If the fault could be dangerous on the road, stop driving and have it checked.',
  ),
  content: both('먼저 앱 마켓이나 게임사에 취소를 요청하세요.', 'Ask the app store or the publisher first.'),
  food: both(
    '식품과 이물, 포장을 버리지 마세요. 신고는 1399에 하고, 신고로는 환불이 되지 않으니 환불은 판매자나 1372에 요청하세요.',
    'Do not throw out the food, the object or the pack. Report it on 1399. A report brings no refund: ask the seller or 1372 for that.',
  ),
  defect: both(
    '먼저 판매자에게 수리나 교환, 환불을 글로 요구하세요.',
    'First ask the seller, in writing, for a repair, an exchange or a refund.',
  ),
};

const HOW_BOUGHT = both(
  `어떻게 사셨나요? 온라인은 보통 ${PERIODS.online.length.days}일, 방문판매나 전화 권유는 ${PERIODS.door.length.days}일 안에 철회할 수 있고, 매장 구매는 달라요. 받은 날도 알려 주시면 기한을 계산해 드릴게요.`,
  `How did you buy it? Online you normally have ${PERIODS.online.length.days} days to withdraw, at the door or by a sales call ${PERIODS.door.length.days}, and a shop is different. Tell me the day it arrived too, and I will count the deadline.`,
);
const TELL_NOW = both(
  '지금 판매자에게 서면으로 알리세요. 상담이나 피해구제를 신청해도 기간은 멈추지 않아요.',
  'Send the seller written notice now: a complaint does not stop the clock.',
);
const EXCEPTIONS = both(
  '확인하려고 포장을 뜯은 것은 괜찮지만, 이미 쓰거나 먹은 것과 주문 제작품 등은 예외일 수 있어요. 계약서를 받지 못했거나 판매자가 철회를 방해했다면 기간이 더 늦게 시작돼요.',
  'Opening it to check is no bar, though there are exceptions, such as what was used up or made to order. The period starts later if you got no contract, or the seller obstructed you.',
);
const PLAN_LATER = both('그 뒤에도 해지할 수 있지만 일부가 공제돼요.', 'You can cancel later too, with a deduction.');
const GYM_RULE = both(
  '환급액은 낸 돈에서 이용한 날의 요금과 총액의 10%를 뺀 금액으로 어림해요. 업체 사정이면 10%를 더해요.',
  'As an estimate, the refund is what you paid, less the days used, less 10% of the total. The 10% is added where the business is at fault.',
);
const IF_FRAUD = both('사기였다면 경찰에 신고하세요.', 'If it was fraud, go to the police.');
const INTERPRETER = both('', `For an interpreter, call ${INTERPRETER_PHONE}.`);

const inBoth = (word: (language: Language) => string): Bilingual => both(word('ko'), word('en'));

function rule(id: PeriodId): Bilingual {
  const { name, length, terms, source } = PERIODS[id];
  const span =
    'days' in length
      ? both(`${length.days}일`, `${length.days} days`)
      : both(`${length.months}개월`, `${length.months} months`);
  return both(
    `${name.ko}: 보통 ${span.ko} 안에 철회할 수 있어요(${cite(source, 'ko')}). ${terms.ko}`,
    `${name.en}: you normally have ${span.en} to withdraw (${cite(source, 'en')}). ${terms.en}`,
  );
}

function lastDay({ id, start, sendBy, limit, holidaysKnown, state }: Period, several: boolean): Part[] {
  const { name } = PERIODS[id];
  return [
    both(
      `${start}에 받았다면 ${several ? `${name.ko}의 철회 ` : ''}마지막 날은 ${limit}이에요.`,
      `If you received it on ${start}, the last day ${several ? `to withdraw (${name.en}) ` : ''}is ${limit}.`,
    ),
    !holidaysKnown &&
      both(
        '그해의 공휴일은 알지 못해 미루지 않은 날짜예요.',
        'I do not have that year’s holidays, so the day is not moved.',
      ),
    sendBy !== limit &&
      both(
        `주말이나 공휴일 때문에 미뤄진 날이니, 되도록 ${sendBy}까지 보내세요.`,
        `A weekend or a public holiday moves it on, so aim to send it by ${sendBy}.`,
      ),
    state === 'passed' &&
      both(
        '이미 지났어도 방법이 있을 수 있으니 1372와 상담해 보세요.',
        'Though that has passed, there may still be a way: ask 1372.',
      ),
  ];
}

function estimate({ amount, totalDays, usedDays, closed }: Situation): Part {
  if (!amount || !totalDays || usedDays === undefined) return undefined;
  const { used, penalty, refund } = gymRefund(amount, totalDays, usedDays, closed);
  const won = (sum: number): string => sum.toLocaleString('en-US');
  const sum = `${won(amount)} − ${won(used)} ${closed ? '+' : '−'} ${won(penalty)}`;
  const whole = refund > 0 ? `${sum} = ${won(refund)}` : `${sum} → 0`;
  return both(`예상 환급액은 ${whole}원이에요. 어림한 금액이에요.`, `As an estimate only: ${whole} won.`);
}

function contactsOf({ phone, site }: Office): string {
  const contacts = [phone, site?.replace(/^https:\/\/(?:www\.)?/, '')].filter(Boolean).join(', ');
  return contacts && ` (${contacts})`;
}

function whereToGo({ body, reason, also }: Advice): Part[] {
  return [
    both(
      `맡는 곳: ${body.name.ko}${contactsOf(body)}. ${reason.ko}`,
      `Go to: ${body.name.en}, ${body.name.ko}${contactsOf(body)}. ${reason.en}`,
    ),
    also?.id !== 'food' &&
      also &&
      inBoth((language) => `${also.name[language]} (${also.phone}): ${also.takes[language].replace(/\.?$/, '.')}`),
  ];
}

function toKeep(situation: Situation): Bilingual {
  const items = evidenceFor(situation).slice(0, 3);
  return inBoth((language) =>
    [both('모아 두세요:', 'Keep:')[language], ...items.map(({ text }) => `· ${text[language]}`)].join('\n'),
  );
}

function withdrawing(situation: Situation, { withdrawal: { lead }, facts }: Advice): Part[][] {
  const ids = periodIdsFor(situation).filter((id) => !isMismatch(id));
  const ofGoods = !situation.contract || situation.contract === 'multi-level';
  return [
    lead ? lastDay(lead, ids.length > 1) : [],
    ...ids.map((id) => [rule(id), id === 'prepaid-plan' && PLAN_LATER]),
    [TELL_NOW, ...facts.filter((id) => id.endsWith('-refund')).map((id) => FACTS[id].text)],
    [ofGoods && EXCEPTIONS, INTERPRETER],
  ];
}

function otherwise(situation: Situation, advice: Advice): Part[][] {
  const { dispute = 'other', seller } = situation;
  // The effects of a withdrawal are beside the point here.
  const facts = advice.facts.filter((id) => !/-refund$|sent-in-time$|^subscription$/.test(id));
  const mismatch = dispute === 'defect' ? periodIdsFor(situation).find(isMismatch) : undefined;
  const where = [
    ...whereToGo(advice),
    seller === 'private' && dispute !== 'fraud' && IF_FRAUD,
    advice.takesRequests && INTERPRETER,
  ];
  // Where a letter comes first, the body is the fallback.
  const bodyFirst = advice.first === 'body' && !facts.includes('shop');
  const running = advice.first === 'withdrawal' ? advice.withdrawal.lead : undefined;
  return [
    running ? [...lastDay(running, true), TELL_NOW] : [],
    [!running && OPENINGS[dispute], dispute === 'gym' && estimate(situation)],
    bodyFirst ? where : [],
    ...facts.map((id) => [stated(id)]),
    [dispute === 'gym' && GYM_RULE, mismatch && rule(mismatch)],
    bodyFirst ? [] : where,
    [toKeep(situation)],
  ];
}

function actionsFor(situation: Situation, { body, also, first, takesRequests }: Advice): Action[] {
  const phones = [body.phone, also?.phone].flatMap((phone) => (phone ? (`tel:${phone}` as const) : []));
  const site = body.site && (!body.phone || !takesRequests) ? [body.site as Action] : [];
  const tool = situation.dispute === 'gym' ? 'gym' : first === 'withdrawal' ? 'deadline' : undefined;
  return ['advice', ...(tool ? ([tool] as const) : []), ...phones, ...site];
}

/** What the guide's rules say of a situation, as a reply. */
export function wordAdvice(situation: Situation, language: Language, today: Day): { text: string; actions: Action[] } {
  const { dispute, channel, contract } = situation;
  const withdraws = (dispute === 'cancel' || contract) && periodIdsFor(situation).length > 0;
  if (dispute === 'cancel' && !channel && !withdraws)
    return { text: HOW_BOUGHT[language], actions: ['guide', 'tel:1372'] };
  const advice = adviceFor(situation, today);
  const text = (withdraws ? withdrawing(situation, advice) : otherwise(situation, advice))
    .map((parts) => parts.flatMap((part) => (part ? part[language] : '') || []).join(' '))
    .filter(Boolean)
    .join('\n\n');
  return { text, actions: actionsFor(situation, advice) };
}
