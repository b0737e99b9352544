import * as v from 'valibot';
import { both } from '../values/language.ts';
import { law, SourceSchema, WordingSchema } from './law.ts';

const Count = v.pipe(v.number(), v.integer(), v.minValue(1));

export const PeriodRuleSchema = v.object({
  name: WordingSchema,
  length: v.union([v.object({ days: Count }), v.object({ months: Count })]),
  /** The answer that it is counted from. */
  from: v.picklist(['received', 'contracted']),
  terms: WordingSchema,
  source: SourceSchema,
});

export type PeriodRule = v.InferOutput<typeof PeriodRuleSchema>;

const FROM_THE_LATER = both(
  '계약서를 받은 날부터, 물건이 더 늦게 왔다면 그날부터 계산해요.',
  'Counted from the day the contract arrived, or the goods if they came later.',
);

const NOT_AS_DESCRIBED = {
  name: both('광고나 계약과 다를 때', 'Not as advertised or agreed'),
  length: { months: 3 },
  from: 'received',
  terms: both(
    '다르다는 것을 알았거나 알 수 있었던 날부터 30일이라는 기한도 있어요. 둘 중 이른 날에 맞추는 것이 좋아요.',
    'There is also a limit of 30 days from when you knew, or could have known. It is wiser to go by the earlier of the two.',
  ),
} as const;

/** The statutory withdrawal periods. A longer one in the contract wins. */
export const PERIODS = {
  online: {
    name: both('온라인·홈쇼핑 구매', 'Online or TV shopping'),
    length: { days: 7 },
    from: 'received',
    terms: FROM_THE_LATER,
    source: law('ecommerce', '17'),
  },
  door: {
    name: both('방문판매', 'Door-to-door sale'),
    length: { days: 14 },
    from: 'received',
    terms: FROM_THE_LATER,
    source: law('doorToDoor', '8'),
  },
  phone: {
    name: both('전화 권유 판매', 'Sales call'),
    length: { days: 14 },
    from: 'received',
    terms: both(
      `${FROM_THE_LATER.ko} 광고를 보고 내가 먼저 전화했다면 7일일 수 있어요.`,
      `${FROM_THE_LATER.en} If you rang them after an advert, it may be 7 days.`,
    ),
    source: law('doorToDoor', '8'),
  },
  instalments: {
    name: both('할부 구매', 'Instalment purchase'),
    length: { days: 7 },
    from: 'received',
    terms: both(
      '2개월 이상 3회 이상 나눠 내고, 가격이 10만 원(신용카드는 20만 원) 이상일 때예요. 판매자와 카드사 모두에 서면으로 알려요.',
      'For three or more payments over two or more months, on a price of ₩100,000 or more (₩200,000 by credit card). Write to both the seller and the card company.',
    ),
    source: law('instalments', '8'),
  },
  'multi-level': {
    name: both('다단계판매로 구입', 'Bought through multi-level marketing'),
    length: { days: 14 },
    from: 'received',
    terms: FROM_THE_LATER,
    source: law('doorToDoor', '17'),
  },
  distributor: {
    name: both('다단계판매원으로 구입', 'Bought as a multi-level distributor'),
    length: { months: 3 },
    from: 'contracted',
    terms: both(
      '계약한 날부터 계산해요. 서면으로 알려요.',
      'Counted from the day of the contract. Give notice in writing.',
    ),
    source: law('doorToDoor', '17'),
  },
  'prepaid-plan': {
    name: both('상조 등 선불식 할부', 'Prepaid funeral, wedding or travel plan'),
    length: { days: 14 },
    from: 'received',
    terms: both(
      '계약서를 받은 날부터 계산해요. 서면으로 알려요. 계약서를 받지 못했다면 계약일부터 3개월이에요.',
      'Counted from the day the contract arrived. Give notice in writing. If you got no contract, it is 3 months from signing.',
    ),
    source: law('instalments', '24'),
  },
  insurance: {
    name: both('보험', 'Insurance'),
    length: { days: 15 },
    from: 'received',
    terms: both(
      '보험증권을 받은 날부터 15일과 청약한 날부터 30일 중 먼저 오는 날까지예요. 일부 보험은 제외돼요.',
      'The earlier of 15 days from getting the policy and 30 days from applying. Some policies are excluded.',
    ),
    source: law('finance', '46'),
  },
  'insurance-application': {
    name: both('보험, 청약일 기준', 'Insurance, from the application'),
    length: { days: 30 },
    from: 'contracted',
    terms: both(
      '청약한 날부터 30일이 증권을 받은 날부터 15일보다 먼저 와요. 일부 보험은 제외돼요.',
      'The 30 days from applying end before the 15 from getting the policy. Some policies are excluded.',
    ),
    source: law('finance', '46'),
  },
  loan: {
    name: both('대출', 'Loan'),
    length: { days: 14 },
    from: 'received',
    terms: both(
      '계약 서류를 받은 날부터, 대출금이 더 늦게 나왔다면 그날부터 계산해요. 원금과 이자, 비용도 갚아야 해요.',
      'Counted from the day the papers arrived, or the money if later. The principal, interest and costs must be repaid too.',
    ),
    source: law('finance', '46'),
  },
  investment: {
    name: both('일부 투자 상품과 자문', 'Some investment products, and advice'),
    length: { days: 7 },
    from: 'received',
    terms: both(
      '계약 서류를 받은 날부터 계산해요. 법령이 정한 상품만 해당돼요.',
      'Counted from the day the papers arrived. Only products that the decree lists are covered.',
    ),
    source: law('finance', '46'),
  },
  'online-mismatch': { ...NOT_AS_DESCRIBED, source: law('ecommerce', '17') },
  'door-mismatch': { ...NOT_AS_DESCRIBED, source: law('doorToDoor', '8') },
} satisfies Record<string, PeriodRule>;

export type PeriodId = keyof typeof PERIODS;

/** The least price for the Instalment Transactions Act's withdrawal, and for stopping the payments. */
export const LEAST_INSTALMENT_PRICE = { 'card-instalments': 200_000, 'other-instalments': 100_000 };
