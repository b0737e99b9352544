import { type Bilingual, both } from '../values/language.ts';
import type { Situation } from './situation.ts';

export type ChoiceQuestionId =
  | 'start'
  | 'danger'
  | 'battery'
  | 'fraud'
  | 'problem'
  | 'gym'
  | 'finance'
  | 'sector'
  | 'car'
  | 'parcel'
  | 'channel'
  | 'plan'
  | 'payment'
  | 'who';

export interface Option {
  /** Unique among all questions. */
  id: string;
  label: Bilingual;
  detail?: Bilingual;
  sets: Situation;
  /** The question that narrows this answer down. Without one, `nextQuestion` asks whatever the advice still needs. */
  next?: ChoiceQuestionId;
}

export interface ChoiceQuestion {
  title: Bilingual;
  options: Option[];
}

type Wording = [ko: string, en: string];

function option(id: string, label: Wording, sets: Situation, next?: ChoiceQuestionId, detail?: Wording): Option {
  return { id, label: both(...label), detail: detail && both(...detail), sets, next };
}

const SWOLLEN: Wording = ['배터리가 부풀었거나 너무 뜨거워요', 'A battery is swollen or very hot'];

/** Danger and fraud come first, since they cannot wait for the rest. */
export const QUESTIONS: Record<ChoiceQuestionId, ChoiceQuestion> = {
  start: {
    title: both('어떤 일이 있었나요?', 'What happened?'),
    options: [
      option('danger', ['다쳤거나 위험해요', 'Someone is hurt or in danger'], {}, 'danger'),
      option('fraud', ['사기를 당한 것 같아요', 'I think it was a scam'], { dispute: 'fraud' }, 'fraud'),
      option('cancel', ['산 것을 취소하고 싶어요', 'I want to cancel a purchase'], { dispute: 'cancel' }, 'channel', [
        '반품, 방문판매, 상조',
        'A return, a doorstep sale, a prepaid plan',
      ]),
      option('problem', ['물건에 문제가 있어요', 'Something is wrong with the goods'], {}, 'problem', [
        '고장, 미배송, 음식, 자동차',
        'Faulty, never came, food, a car',
      ]),
      option('gym', ['헬스장·학원을 환불받고 싶어요', 'A gym or a course'], { dispute: 'gym' }, 'gym', [
        '중도 해지, 폐업',
        'Leaving early, or it closed',
      ]),
      option('finance', ['보험·은행·카드 문제예요', 'Insurance, a bank or a card'], { dispute: 'finance' }, 'finance'),
      option('sector', ['다른 문제예요', 'Something else'], {}, 'sector', [
        '통신, 렌탈, 게임, 병원, 택배, 전월세',
        'Phone, rentals, games, hospital, parcel, housing',
      ]),
    ],
  },
  danger: {
    title: both('급한 상황이 아니라면 골라 주세요', 'If it is not an emergency, which is it?'),
    options: [
      option('hot-battery', SWOLLEN, { dispute: 'defect', danger: 'battery' }, 'battery'),
      option(
        'injury',
        ['제품 때문에 다쳤거나 불이 났어요', 'A product caused an injury or a fire'],
        { dispute: 'injury' },
        'channel',
      ),
      option('food-illness', ['음식을 먹고 탈이 났어요', 'Food made someone ill'], { dispute: 'food' }, 'channel'),
      option('treatment', ['진료나 수술이 잘못됐어요', 'Treatment went wrong'], { dispute: 'medical' }),
      option('side-effect', ['약의 부작용이 생겼어요', 'A medicine had a side effect'], { dispute: 'medicine' }),
    ],
  },
  battery: {
    title: both('환불은 그다음이에요', 'The refund comes after that'),
    options: [option('made-safe', ['조치했어요. 계속할게요', 'Done, carry on'], {}, 'channel')],
  },
  fraud: {
    title: both('어떤 사기였나요?', 'What kind of scam?'),
    options: [
      option('phishing', ['전화나 문자에 속아 돈을 보냈어요', 'A call or message tricked me into paying'], {
        fraud: 'phishing',
      }),
      option('fake-seller', ['물건값을 받고 판매자가 사라졌어요', 'A seller took the money and vanished'], {
        fraud: 'shopping',
      }),
      option('hacking', ['수상한 문자를 받았거나 해킹당했어요', 'A suspicious text, or I was hacked'], {
        fraud: 'hacking',
      }),
    ],
  },
  problem: {
    title: both('어떤 문제인가요?', 'What is wrong?'),
    options: [
      option('swollen-battery', SWOLLEN, { dispute: 'defect', danger: 'battery' }, 'battery'),
      option(
        'defect',
        ['고장 났거나 광고와 달라요', 'It is faulty, or not as advertised'],
        { dispute: 'defect' },
        'channel',
      ),
      option('not-delivered', ['물건이 오지 않아요', 'It never came'], { dispute: 'not-delivered' }, 'channel'),
      option(
        'food',
        ['음식이 상했거나 이물질이 나왔어요', 'Bad food, or something in it'],
        { dispute: 'food' },
        'channel',
      ),
      option('car', ['자동차에 하자가 있어요', 'A car has a defect'], { dispute: 'car' }, 'car'),
    ],
  },
  gym: {
    title: both('왜 그만두게 됐나요?', 'Why is it ending?'),
    options: [
      option('leaving', ['내 사정으로 그만두려고 해요', 'I want to leave'], { closed: false }),
      option('closed', ['업체가 문을 닫았어요', 'It closed or stopped serving'], { closed: true }),
    ],
  },
  finance: {
    title: both('어느 쪽에 가까운가요?', 'Which is closest?'),
    options: [
      option('claim', ['보험금을 주지 않아요', 'An insurer will not pay'], { claim: true }),
      option('bank', ['은행·카드·증권 회사와 다툼이 있어요', 'A dispute with a bank, card or securities firm'], {}),
      option('insurance', ['막 가입한 보험을 철회하고 싶어요', 'Withdraw from a new policy'], {
        contract: 'insurance',
      }),
      option('loan', ['막 받은 대출을 철회하고 싶어요', 'Withdraw from a new loan'], { contract: 'loan' }),
      option('investment', ['투자 상품을 철회하고 싶어요', 'Withdraw from an investment'], { contract: 'investment' }),
      option('post-finance', ['우체국 예금이나 보험이에요', 'Post office savings or insurance'], { postOffice: true }),
    ],
  },
  sector: {
    title: both('어느 분야인가요?', 'What is it about?'),
    options: [
      option('telecom', ['휴대전화·인터넷 요금과 계약', 'A phone or internet contract'], { dispute: 'telecom' }),
      option(
        'ongoing',
        ['렌탈, 회원권 등 계속되는 계약 해지', 'Ending a rental, membership or other running contract'],
        {
          dispute: 'ongoing',
        },
      ),
      option('content', ['게임, 웹툰, 스트리밍', 'Games, webtoons or streaming'], { dispute: 'content' }),
      option('medical', ['병원 진료나 수술', 'Medical treatment'], { dispute: 'medical' }),
      option('parcel', ['택배 분실이나 파손', 'A lost or damaged parcel'], { dispute: 'parcel' }, 'parcel'),
      option('lease', ['전세, 월세, 보증금', 'A home lease or its deposit'], { dispute: 'lease' }),
      option('privacy', ['개인정보 유출', 'A leak of personal data'], { dispute: 'privacy' }),
      option(
        'service',
        ['여행, 세탁, 이사 등 다른 서비스', 'Travel, laundry, moving or another service'],
        { dispute: 'other' },
        'channel',
      ),
      option('not-consumer', ['임금, 관공서, 사업용 구매', 'Wages, a public service or a business purchase'], {
        dispute: 'not-consumer',
      }),
    ],
  },
  car: {
    title: both('새 차이고, 같은 하자가 되풀이되나요?', 'Is it a new car whose defect keeps coming back?'),
    options: [
      option('new-car', ['네, 인도받은 지 2년이 안 됐어요', 'Yes, delivered under two years ago'], { newCar: true }),
      option('other-car', ['아니요', 'No'], { newCar: false }),
    ],
  },
  parcel: {
    title: both('어디에서 배송했나요?', 'Who carried it?'),
    options: [
      option('courier', ['민간 택배사', 'A private courier'], {}),
      option('post', ['우체국', 'The post office'], { postOffice: true }),
    ],
  },
  channel: {
    title: both('어떻게 샀나요?', 'How was it bought?'),
    options: [
      option('online', ['국내 온라인 쇼핑', 'Online, from a seller in Korea'], { channel: 'online' }, undefined, [
        '홈쇼핑, 국내 구매대행 포함',
        'TV shopping and Korean buying agents too',
      ]),
      option('door', ['방문판매', 'Door-to-door'], { channel: 'door' }, undefined, [
        '길에서 이끌려 간 매장, 홍보관 포함',
        'Or led from the street into their premises',
      ]),
      option('phone', ['판매자의 권유 전화', 'A sales call'], { channel: 'phone' }),
      option('shop', ['매장', 'In a shop'], { channel: 'shop' }),
      option('abroad', ['해외 직구', 'From a seller abroad'], { channel: 'online', seller: 'abroad' }, undefined, [
        '외국 쇼핑몰이나 예약 사이트',
        'A foreign shop or booking site',
      ]),
      option('private', ['개인 간 중고 거래', 'From a private person'], { channel: 'online', seller: 'private' }),
      option('plan', ['상조나 다단계', 'A prepaid plan, or multi-level marketing'], {}, 'plan'),
    ],
  },
  plan: {
    title: both('어떤 계약인가요?', 'Which contract?'),
    options: [
      option('prepaid-plan', ['상조 등 미리 나눠 내는 계약', 'A prepaid funeral, wedding or travel plan'], {
        contract: 'prepaid-plan',
      }),
      option('multi-level', ['다단계 판매원에게서 샀어요', 'Bought from a multi-level seller'], {
        contract: 'multi-level',
      }),
      option('distributor', ['다단계 판매원으로 가입해서 샀어요', 'Bought as a multi-level distributor'], {
        contract: 'distributor',
      }),
    ],
  },
  payment: {
    title: both('어떻게 결제했나요?', 'How was it paid for?'),
    options: [
      option('once', ['한 번에 냈어요', 'All at once'], { payment: 'once' }, undefined, [
        '일시불, 현금, 계좌이체, 2개월 할부',
        'Card, cash or transfer, or in just two payments',
      ]),
      option('card-instalments', ['카드 할부예요', 'Card instalments'], { payment: 'card-instalments' }, undefined, [
        '3개월 이상',
        'Three months or more',
      ]),
      option('other-instalments', ['다른 할부예요', 'Other instalments'], { payment: 'other-instalments' }, undefined, [
        '판매자나 캐피탈사에 3회 이상',
        'Three or more, to the seller or a lender',
      ]),
      option('payment-unknown', ['잘 모르겠어요', 'I am not sure'], {}),
    ],
  },
  who: {
    title: both('누구의 일인가요?', 'Who is this for?'),
    options: [
      option('self', ['제 일이에요', 'For me'], { forParent: false }),
      option('parent', ['부모님이나 가족의 일이에요', 'For a parent or relative'], { forParent: true }),
    ],
  },
};
