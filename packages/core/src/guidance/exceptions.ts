import { type Bilingual, both } from '../values/language.ts';
import { type Fact, fact, law, practice } from './law.ts';
import { PERIODS, type PeriodId } from './periods.ts';

type Regime = 'online' | 'door' | 'instalments';
type Rule = [applies: Regime[], text: Bilingual];

const ALL: Regime[] = ['online', 'door', 'instalments'];

const REGIMES: Partial<Record<PeriodId, Regime>> = {
  online: 'online',
  door: 'door',
  phone: 'door',
  'multi-level': 'door',
  instalments: 'instalments',
};

const LATER_STARTS: Rule[] = [
  [
    ALL,
    both(
      '계약서를 받지 못했거나, 계약서에 주소가 없거나, 판매자가 이사했다면 주소를 알았거나 알 수 있었던 날부터 계산해요.',
      'If you got no contract, it had no address, or the seller moved, the period starts when you knew or could know the address.',
    ),
  ],
  [
    ['door', 'instalments'],
    both(
      '계약서에 철회 안내가 없었다면 철회할 수 있다는 것을 알았거나 알 수 있었던 날부터 계산해요.',
      'If the contract left out the right to withdraw, it starts when you knew or could know of that right.',
    ),
  ],
  [
    ALL,
    both(
      '판매자가 철회를 방해했다면 방해가 끝난 날부터 계산해요.',
      'If the seller obstructed your withdrawal, it starts when the obstruction ended.',
    ),
  ],
];

const BARS: Rule[] = [
  [
    ALL,
    both(
      '내 잘못으로 잃어버리거나 망가뜨렸을 때. 확인하려고 포장을 뜯은 것은 괜찮아요.',
      'You lost or damaged it. Opening the box to check does not count.',
    ),
  ],
  [['online', 'door'], both('써서 가치가 크게 떨어졌을 때*', 'Use has sharply lowered its value*')],
  [
    ['instalments'],
    both(
      '자동차, 설치한 에어컨이나 보일러처럼 법령이 정한 물건을 썼을 때*',
      'You used goods that the decree lists, such as a car or an installed air conditioner or boiler*',
    ),
  ],
  [ALL, both('시간이 지나 다시 팔기 어려울 때*', 'Time has made it hard to resell*')],
  [ALL, both('복제할 수 있는 물건의 포장을 뜯었을 때*', 'You broke the seal on goods that can be copied*')],
  [
    ['online'],
    both(
      '서비스나 디지털 콘텐츠가 이미 시작됐을 때. 나눌 수 있고 쓰지 않은 부분은 철회할 수 있어요.*',
      'A service or digital content has begun, apart from separable parts that are unused*',
    ),
  ],
  [
    ['online', 'door'],
    both(
      '주문 제작품이고 판매자의 손해가 크며, 미리 따로 안내받고 서면으로 동의했을 때',
      'It was made to order, the seller would lose heavily, and you were told separately and agreed in writing',
    ),
  ],
  [['instalments'], both('주문 제작품일 때', 'It was made to order')],
];

/** What an Act leaves out altogether, in another article than the period's own. */
const OUTSIDE_THE_ACT: Partial<Record<PeriodId, Fact>> = {
  online: fact(
    law('ecommerce', '3'),
    '개인에게서 샀거나, 가까운 가게에서 음식이나 생활용품을 배달시켰을 때',
    'You bought from a private person, or had food or daily goods delivered from a nearby shop',
  ),
  instalments: fact(
    practice('할부거래법의 적용 제외', 'Outside the Instalment Transactions Act'),
    '가공하지 않은 농수산물, 의약품, 보험, 증권, 부동산일 때',
    'It is unprocessed produce, a medicine, insurance, securities or real estate',
  ),
};

/** What the `*` on a bar means. */
export const UNLESS_MARKED = both(
  '* 판매자가 미리 분명히 표시했거나 써 볼 상품을 줬을 때만 해당돼요.',
  '* Only if the seller marked this clearly beforehand, or offered a sample.',
);

function applying(rules: Rule[], id: PeriodId): Fact[] {
  const regime = REGIMES[id];
  return rules.flatMap(([applies, text]) =>
    regime && applies.includes(regime) ? { text, source: PERIODS[id].source } : [],
  );
}

/** The cases in which this period starts later than it seems to. */
export function laterStartsOf(id: PeriodId): Fact[] {
  return applying(LATER_STARTS, id);
}

/** The cases in which a seller may refuse a withdrawal that is in time. */
export function barsTo(id: PeriodId): Fact[] {
  const outside = OUTSIDE_THE_ACT[id];
  return [...applying(BARS, id), ...(outside ? [outside] : [])];
}
