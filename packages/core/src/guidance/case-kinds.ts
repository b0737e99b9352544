import type { Category } from '../content/vocabulary.ts';
import type { Dispute } from './disputes.ts';
import type { Situation } from './situation.ts';

/** How to find published cases of one kind. Cases are in Korean, so these are too, whoever reads. */
export interface CaseKind {
  searches: string[];
  /** A search matches words anywhere in a case. To be of this kind, its title or opening has all of these, and its title the first. */
  signs: RegExp[];
  /** Each makes a case closer. */
  closer?: RegExp[];
  /** In a title, makes a case less close. */
  further?: RegExp;
  /** Where it has none, anything but medicine and finance, whose cases use the same words for other things. */
  categories?: Category[];
}

const MONEY_BACK = /철회|반품|취소|환불|환급|해지|해제|해약/;
const WITHDRAWAL = /철회|반품|변심/;
const DEFECT = /하자|불량|고장|결함|파손/;
const ONLINE = /전자상거래|인터넷 ?쇼핑|온라인|쇼핑몰|홈쇼핑|오픈마켓|인터넷으로/;
const ABROAD = /직구|구매 ?대행|배송 ?대행|해외 ?(?:구매|쇼핑|사이트|배송|숙|호텔)/;
const CLUB = /헬스|휘트니스|피트니스|필라테스|요가|체육|스포츠 ?센터|학원|수강|강의|PT/;

const BY_DISPUTE: Partial<Record<Dispute, CaseKind>> = {
  'not-delivered': {
    searches: ['전자상거래 배송 지연', '쇼핑몰 배송되지', '쇼핑몰 연락두절'],
    signs: [/(?:배송|인도).{0,6}(?:지연|되지|하지 않|받지 못|안 ?[되돼])|미배송|품절/, /구[입매]|주문|결제/],
    closer: [ONLINE, MONEY_BACK],
  },
  defect: { searches: ['하자 환급'], signs: [DEFECT, /구[입매]|제품|보증/], closer: [/환급|환불|교환/] },
  injury: {
    searches: ['폭발', '화재', '상해', '화상'],
    signs: [/폭발|화재|화상(?![품영담])|상해|부상|다[쳐쳤친]/, /제품|사용|구[입매]|제조/],
    closer: [/제품|사용/, /배상|보상|피해/],
  },
  food: {
    searches: ['식품 이물', '식중독', '식품 변질'],
    signs: [/이물|식중독|변질|부패|곰팡이|벌레|유통기한/],
    closer: [/배상|보상/],
    categories: ['food'],
  },
  gym: { searches: ['헬스장 해지'], signs: [CLUB, MONEY_BACK], closer: [/중도|위약금|해지/] },
  ongoing: {
    searches: ['해지 위약금', '중도 해지'],
    signs: [/해지|해약/],
    closer: [/중도|위약금/, /렌[탈털]|회원/],
    further: CLUB,
  },
  finance: {
    searches: ['신용카드', '은행'],
    signs: [/카드|은행|대출|예금|증권|펀드|보험/],
    closer: [/부당|부정|거절|거부|배상|보상/],
    categories: ['finance'],
  },
  telecom: {
    searches: ['요금', '위약금 인터넷', '휴대폰 개통'],
    signs: [/이동 ?(?:통신|전화)|통신사|휴대폰|인터넷/, /요금|위약금|약정|개통/],
    closer: [/요금/, /계약|가입|개통/],
    categories: ['telecom'],
  },
  content: { searches: ['게임 결제', '콘텐츠 환급'], signs: [/게임|콘텐츠|웹툰|음원/, /결제|환급|환불|철회|취소/] },
  medical: {
    searches: ['수술 손해배상', '수술 부작용'],
    signs: [/수술|시술|진[단료]|치료|임플란트/],
    closer: [/부작용|손상|과실|배상|악화/],
    categories: ['health'],
  },
  medicine: {
    searches: ['복용 부작용', '약 복용'],
    signs: [/복용/],
    closer: [/부작용|복용 후/],
    categories: ['health'],
  },
  car: {
    searches: ['차량 하자 교환', '자동차 하자 수리'],
    signs: [/자동차|차량|승용차|신차|중고차/, /하자|결함|꺼짐|고장|소음|누유/],
    closer: [/교환|환급/],
    categories: ['vehicles'],
  },
  parcel: { searches: ['택배 분실', '택배 파손'], signs: [/택배|소포/, /분실|파손|훼손|지연|부패|변질/] },
};

const BY_SALE = {
  abroad: { searches: ['직구'], signs: [ABROAD] },
  door: { searches: ['방문판매 청약철회'], signs: [/방문 ?판매|홍보관|노상/, MONEY_BACK], closer: [WITHDRAWAL] },
  phone: { searches: ['전화권유'], signs: [/전화 ?권유|텔레마케팅/], closer: [MONEY_BACK, /충동|철회/] },
  online: {
    searches: ['전자상거래 청약철회'],
    signs: [ONLINE, MONEY_BACK],
    closer: [WITHDRAWAL, /변심|거[절부]/],
    further: /하자|불량|손상|품질|흠집/,
  },
  shop: { searches: ['매장 환급', '백화점 환불'], signs: [/매장|백화점|대리점/, MONEY_BACK], closer: [/변심|교환/] },
  'prepaid-plan': {
    searches: ['상조 해지', '상조 철회'],
    signs: [/상조/, MONEY_BACK],
    categories: ['finance', 'other'],
  },
  'multi-level': { searches: ['다단계'], signs: [/다단계/], closer: [MONEY_BACK], categories: [] },
  closed: {
    searches: ['헬스장 폐업', '폐업 할부', '항변권'],
    signs: [/폐업|항변|휴업|영업 ?(?:중단|을 중단)/],
    closer: [CLUB, /헬스|필라테스|요가|[피휘]트니스/, /폐업/, /할부|항변/],
    categories: [],
  },
  claim: {
    searches: ['보험금 지급 거절', '보험금 지급 거부'],
    signs: [/보험금/, /거[절부]|부지급|삭감|지급 ?(?:요구|청구|여부)/],
    closer: [/거[절부]/],
    categories: ['finance'],
  },
  insurance: { searches: ['보험 청약철회', '보험 계약 취소'], signs: [/보험/, /철회|취소/], categories: ['finance'] },
  phishing: { searches: ['피싱', '전화사기', '스미싱'], signs: [/피싱|스미싱|전화 ?(?:금융)?사기/], categories: [] },
} satisfies Record<string, CaseKind>;

/** Undefined where the bodies publish no case of that kind, as for a lease or a deal between private people. */
export function caseKindOf(situation: Situation): CaseKind | undefined {
  const { dispute = 'cancel', seller, channel = 'online', contract, fraud } = situation;
  if (seller === 'private') return undefined;
  if (dispute === 'fraud') return fraud === 'shopping' ? undefined : BY_SALE.phishing;
  if (situation.closed) return BY_SALE.closed;
  if (situation.claim) return BY_SALE.claim;
  if (contract === 'distributor') return BY_SALE['multi-level'];
  if (contract === 'loan' || contract === 'investment') return undefined;
  if (contract) return BY_SALE[contract];
  if (dispute === 'cancel') return BY_SALE[seller === 'abroad' ? 'abroad' : channel];
  const kind = dispute === 'other' ? { searches: [], signs: [] } : BY_DISPUTE[dispute];
  if (!kind || seller !== 'abroad') return kind;
  return { ...kind, searches: ['직구', ...kind.searches], closer: [ABROAD, ABROAD, ...(kind.closer ?? [])] };
}
