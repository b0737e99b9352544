import type { Bilingual, Language } from '../values/language.ts';
import { cite, type Fact, fact, law, practice } from './law.ts';

/** What the app says of the law beyond the periods. Each is general information, with what it rests on. */
export const FACTS = {
  'sent-in-time': fact(
    law('ecommerce', '17'),
    '서면으로 한 철회는 보낸 날에 효력이 생겨요.',
    'A written withdrawal takes effect on the day it is sent.',
  ),
  'door-sent-in-time': fact(
    law('doorToDoor', '8'),
    '서면으로 한 철회는 보낸 날에 효력이 생겨요.',
    'A written withdrawal takes effect on the day it is sent.',
  ),
  'online-refund': fact(
    law('ecommerce', '18'),
    '판매자는 물건을 돌려받고 3영업일 안에 환급해야 해요. 반품비는 단순 변심이면 내가, 광고와 다르면 판매자가 내요. 위약금은 없어요.',
    'The seller must refund within 3 business days of getting the goods back. You pay for the return if you changed your mind, and the seller if it was not as described. There is no penalty.',
  ),
  'door-refund': fact(
    law('doorToDoor', '9'),
    '판매자는 물건을 돌려받고 3영업일 안에 환급해야 해요. 반품비는 판매자가 내고, 위약금은 없어요.',
    'The seller must refund within 3 business days of getting the goods back, and pays for the return. There is no penalty.',
  ),
  'late-refund': fact(
    law('ecommerce', '18'),
    '온라인 구매를 철회했다면 판매자는 물건을 돌려받고 3영업일 안에 환급해야 하고, 늦으면 연 15%의 지연이자를 더해야 해요.',
    'After you withdraw from an online order, the seller must refund within 3 business days of getting the goods back, and owes 15% a year on a late refund.',
  ),
  'not-started': fact(
    law('ecommerce', '17'),
    '철회 기간은 물건을 받은 날부터 계산해요. 받기 전에도 철회를 알릴 수 있어요.',
    'The withdrawal period runs from delivery, and you can give notice before then.',
  ),
  shop: fact(
    practice('소비자 관련 법률에 규정 없음', 'The consumer statutes provide none'),
    '매장에서 일시불로 산 물건은 단순 변심으로 철회할 권리가 따로 정해져 있지 않은 것으로 보여요. 매장의 환불 방침을 확인해 보세요. 하자가 있다면 별개예요.',
    'For goods paid for at once in a shop, there seems to be no general right to change your mind. Ask about the shop’s own policy. A defect is a separate matter.',
  ),
  'small-instalments': fact(
    law('instalments', '8'),
    '가격이 10만 원(신용카드는 20만 원)보다 낮으면 할부 구매의 철회 규정은 적용되지 않아요.',
    'The withdrawal rule for instalments does not cover a price under ₩100,000, or ₩200,000 by credit card.',
  ),
  private: fact(
    law('ecommerce', '3'),
    '개인끼리의 거래에는 7일 철회가 적용되지 않아요.',
    'The 7-day withdrawal does not apply between private people.',
  ),
  abroad: fact(
    practice('판매자의 약관에 따라 다름', 'Depends on the seller’s terms'),
    '외국 판매자에게는 한국의 7일 철회가 적용되지 않을 수 있어요. 판매자의 반품 기한을 바로 확인하세요.',
    'Korea’s 7-day withdrawal may not apply to a seller abroad. Check the seller’s own return period now.',
  ),
  chargeback: fact(
    practice('국제 카드사 규약', 'A card-network rule'),
    '카드로 냈다면 카드사에 차지백(결제 취소)을 문의하세요. 기한은 보통 거래일부터 120일 안팎이에요.',
    'If you paid by card, ask the issuer about a chargeback. The limit is often about 120 days from the transaction.',
  ),
  'end-any-time': fact(
    law('doorToDoor', '31'),
    '한 달 이상 이어지는 계약은 언제든 해지할 수 있어요. 위약금이 붙을 수 있어요.',
    'A contract of a month or more can be ended at any time. A penalty may apply.',
  ),
  'withdraw-instead': fact(
    law('instalments', '8'),
    '할부로 계약하고 계약서를 받은 지 7일이 안 됐다면, 해지 대신 청약철회를 할 수 있는지 먼저 확인하세요.',
    'If you got an instalment contract less than 7 days ago, first check whether you can withdraw from it instead.',
  ),
  'counts-on-arrival': fact(
    law('civil', '111'),
    '해지는 상대에게 도착한 날부터 효력이 생겨요. 지금 날짜가 남게 글로 알리세요.',
    'Ending a contract counts from the day the notice arrives, so give it now, dated and in writing.',
  ),
  'stop-instalments': fact(
    law('instalments', '16'),
    '물건이나 서비스를 받지 못했거나 계약을 해지했다면, 카드사에 서면으로 알리고 남은 할부금을 내지 않을 수 있어요(할부항변권). 3회 이상 나눠 내고 가격이 20만 원(카드가 아니면 10만 원) 이상이어야 하며, 이미 낸 할부금은 해당되지 않아요. 알리지 않고 연체하지는 마세요.',
    'If you were not supplied or the contract has ended, you can give the card company written notice and stop the instalments (할부항변권). There must be three or more payments and a price of ₩200,000 or more (₩100,000 with another lender), and it covers only what you have not yet paid. Do not stop paying without notice.',
  ),
  'gym-yardstick': fact(
    practice('1372 소비자상담센터가 안내하는 기준', 'The yardstick that the 1372 consumer line gives'),
    '어림한 금액이에요. 업체가 이용한 날을 할인 전 가격으로 계산해 다툼이 생기는 일이 많아요.',
    'This is an estimate. Gyms often count the days used at the list price, and that is the usual quarrel.',
  ),
  'defect-limit': fact(
    law('civil', '582'),
    '산 물건의 하자는 발견한 날부터 6개월 안에 책임을 물어야 해요.',
    'A claim for a defect in goods must be made within 6 months of finding it.',
  ),
  'injury-limit': fact(
    law('productLiability', '7'),
    '제품 결함으로 입은 피해는 손해와 책임자를 안 날부터 3년, 제품이 공급된 날부터 10년 안에 청구해요.',
    'Harm from a defective product is claimed within 3 years of knowing the harm and who is liable, and 10 years of supply.',
  ),
  'medical-limit': fact(
    law('medical', '27'),
    '의료분쟁 조정은 피해를 안 날부터 3년, 의료행위가 끝난 날부터 10년 안에 신청해요.',
    'Apply for medical mediation within 3 years of knowing the harm, and 10 years of the treatment.',
  ),
  'new-car': fact(
    law('vehicles', '47-2'),
    '인도 후 1년, 20,000km 안에 중대한 하자는 2번, 그 밖의 하자는 3번 고치고도 재발하거나 수리가 모두 30일을 넘으면 교환이나 환불을 요구할 수 있어요. 중대한 하자는 1번, 그 밖의 하자는 2번 고친 뒤 재발했을 때 제작사에 하자재발 통보를 꼭 하세요.',
    'An exchange or refund can be demanded for a defect that, within a year and 20,000 km, recurs after two repairs (three if it is not major), or repairs of over 30 days in all. You must notify the maker (하자재발 통보) when it recurs after the first repair (the second if it is not major).',
  ),
  'recall-repair': fact(
    law('vehicles', '31-2'),
    '리콜 발표 1년 전부터(결함 조사가 더 먼저 시작됐다면 그때부터) 내 돈으로 고친 비용은 제작사에 보상을 청구할 수 있어요.',
    'The maker repays a repair that you paid for from a year before the recall was announced, or from the start of the investigation if earlier.',
  ),
  'small-claims': fact(
    practice('소액사건심판규칙 제1조의2', 'Small Claims Rules, article 1-2'),
    '3,000만 원 이하의 청구는 소액사건으로 재판받을 수 있어요.',
    'A claim of up to ₩30,000,000 can go to court as a small claim.',
  ),
  minor: fact(
    law('civil', '5'),
    '보호자 동의 없이 미성년자가 한 계약은 취소할 수 있는 경우가 있어요.',
    'A minor’s contract made without a guardian’s consent may be cancellable.',
  ),
  subscription: fact(
    law('ecommerce', '13'),
    '구독을 무료에서 유료로 바꾸거나 요금을 올리려면 미리 동의를 받아야 해요.',
    'A business needs your consent before a free subscription turns paid, or its price rises.',
  ),
  'post-cap': fact(
    law('postal', '135-2'),
    '분실 배상 한도는 등기 소포 50만 원, 등기 통상 10만 원이에요.',
    'Compensation for a loss is capped at ₩500,000 for a registered parcel, and ₩100,000 for a registered letter.',
  ),
  'freeze-papers': fact(
    practice('통신사기피해환급법 시행령 제3조', 'Decree of the Telecom Fraud Refund Act, article 3'),
    '전화로 지급정지를 요청했다면 3영업일 안에 은행에 서류를 내세요.',
    'After asking for a freeze by phone, take the papers to the bank within 3 business days.',
  ),
  'no-freeze': fact(
    law('phishing', '2'),
    '물건 거래를 가장한 사기는 계좌 지급정지가 안 될 수 있어요.',
    'Where a fraud was dressed as a sale, the account may not be frozen.',
  ),
  'one-body': fact(
    law('consumers', '35'),
    '한 곳에만 신청하세요. 같은 일을 다른 분쟁조정 기관에도 내면 먼저 낸 사건이 끝날 수 있어요.',
    'Apply to one body only. Filing the same matter with a second can end the first case.',
  ),
} satisfies Record<string, Fact>;

export type FactId = keyof typeof FACTS;

/** A fact as running text, with its article where it has one. */
export function stated(id: FactId): Bilingual {
  const { text, source } = FACTS[id];
  const inLanguage = (language: Language): string =>
    'act' in source ? `${text[language]} (${cite(source, language)})` : text[language];
  return { ko: inLanguage('ko'), en: inLanguage('en') };
}
