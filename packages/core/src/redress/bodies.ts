import * as v from 'valibot';
import { BilingualSchema, both } from '../values/language.ts';

const Phone = v.pipe(v.string(), v.regex(/^\d+(?:-\d+)*$/));

export const BodySchema = v.object({
  /** Lower-case letters only: a case number starts with it. */
  id: v.pipe(v.string(), v.regex(/^[a-z]+$/)),
  name: BilingualSchema,
  takes: BilingualSchema,
  doesNotTake: BilingualSchema,
  phone: v.optional(Phone),
  hours: v.optional(BilingualSchema),
  site: v.pipe(v.string(), v.startsWith('https://')),
  /** We have seen no official page that gives this address. */
  siteUnconfirmed: v.optional(v.literal(true)),
  /** Its statutory procedure, where we have read it. */
  procedure: v.optional(
    v.object({
      decidesInDays: v.number(),
      answerInDays: v.number(),
      silence: v.picklist(['accepts', 'refuses', 'not-stated']),
      article: v.string(),
    }),
  ),
});

export type Body = v.InferOutput<typeof BodySchema>;

/** The day of the statute texts that the directory and the legal periods were compared with. */
export const FACTS_CHECKED_ON = '2026-06-08';

/** Where a request goes when no specialist body fits. */
export const GENERAL_BODY_ID = 'kca';

export const INTERPRETER_PHONE = '043-880-5400';

export const BODIES: readonly Body[] = [
  {
    id: GENERAL_BODY_ID,
    name: both('한국소비자원', 'Korea Consumer Agency'),
    takes: both(
      '소비자와 사업자 사이의 거의 모든 분쟁. 1372 소비자상담센터의 상담이 첫 단계예요.',
      'Almost any dispute between a consumer and a business. The first step is counselling on 1372.',
    ),
    doesNotTake: both(
      '개인 간 거래, 임금, 사업용 구매, 국가나 지자체의 서비스, 소송 중인 사건. 폐업해 연락이 닿지 않는 사업자도 어려워요.',
      'Private deals, wages, business purchases, state or local government services, or a matter in court. It can do little about a business that has closed and cannot be reached.',
    ),
    phone: '1372',
    hours: both('대체로 평일 9~18시 (12~13시 제외)', 'Usually weekdays 9:00 to 18:00, closed 12:00 to 13:00'),
    site: 'https://www.kca.go.kr',
    procedure: {
      decidesInDays: 30,
      answerInDays: 15,
      silence: 'accepts',
      article: '소비자기본법 제58조, 제66조, 제67조',
    },
  },
  {
    id: 'crossborder',
    name: both('국제거래 소비자포털', 'Cross-Border Consumer Portal'),
    takes: both(
      '해외 직구나 외국 예약 사이트처럼 판매자가 외국에 있는 거래',
      'Deals with a seller abroad, such as a foreign shop or booking site',
    ),
    doesNotTake: both(
      '국내에 주소가 있는 판매자나 구매대행 업체는 1372가 맡아요.',
      'A seller or buying agent with a Korean address goes to 1372.',
    ),
    site: 'https://crossborder.kca.go.kr',
  },
  {
    id: 'fss',
    name: both('금융감독원', 'Financial Supervisory Service'),
    takes: both(
      '은행, 카드, 보험, 대출, 증권 회사와의 분쟁',
      'Disputes with a bank, card issuer, insurer, lender or securities firm',
    ),
    doesNotTake: both(
      '우체국 예금과 보험은 우체국의 분쟁조정위원회가 맡아요.',
      'Post office savings and insurance have a committee of their own.',
    ),
    phone: '1332',
    site: 'https://www.fss.or.kr',
    siteUnconfirmed: true,
    procedure: { decidesInDays: 90, answerInDays: 20, silence: 'refuses', article: '금융소비자보호법 제36조' },
  },
  {
    id: 'ecmc',
    name: both('전자문서·전자거래분쟁조정위원회', 'E-Commerce Mediation Committee'),
    takes: both(
      '온라인 거래 분쟁. 개인 간 중고 거래도 맡아요.',
      'Online deals, including second-hand ones between private people',
    ),
    doesNotTake: both(
      '사기는 수사가 필요해서 경찰에 신고해야 해요.',
      'Fraud needs an investigation, so it goes to the police.',
    ),
    phone: '1661-5714',
    site: 'https://www.ecmc.or.kr',
    procedure: { decidesInDays: 45, answerInDays: 15, silence: 'accepts', article: '전자문서법 제33조' },
  },
  {
    id: 'kcdrc',
    name: both('콘텐츠분쟁조정위원회', 'Content Dispute Resolution Committee'),
    takes: both('게임, 웹툰, 스트리밍 등 콘텐츠 이용 분쟁', 'Games, webtoons, streaming and other content'),
    doesNotTake: both('저작권 분쟁', 'Copyright disputes'),
    phone: '1588-2594',
    site: 'https://www.kcdrc.kr',
    procedure: {
      decidesInDays: 60,
      answerInDays: 5,
      silence: 'not-stated',
      article: '콘텐츠산업 진흥법 제30조, 제33조',
    },
  },
  {
    id: 'tdrc',
    name: both('통신분쟁조정위원회', 'Telecommunications Dispute Mediation Committee'),
    takes: both(
      '휴대전화와 인터넷의 계약, 요금, 품질, 앱 마켓 결제',
      'Mobile and internet contracts, bills and quality, and app-store payments',
    ),
    doesNotTake: both('기기 자체의 하자는 1372와 상담하세요.', 'For a defect in the device itself, ask 1372.'),
    site: 'https://www.tdrc.kr',
    procedure: {
      decidesInDays: 60,
      answerInDays: 14,
      silence: 'refuses',
      article: '전기통신사업법 제45조의5, 제45조의6',
    },
  },
  {
    id: 'kmedi',
    name: both('한국의료분쟁조정중재원', 'Korea Medical Dispute Mediation and Arbitration Agency'),
    takes: both(
      '진료나 수술로 생긴 피해. 한국소비자원도 맡으니 한 곳만 고르세요.',
      'Harm from medical treatment. The Korea Consumer Agency takes these too: choose one.',
    ),
    doesNotTake: both(
      '사망 등 중대한 사고가 아니면 병원이 14일 안에 응하지 않을 때 각하돼요.',
      'Unless the harm is grave, a case is dismissed if the hospital does not join within 14 days.',
    ),
    phone: '1670-2545',
    site: 'https://www.k-medi.or.kr',
    procedure: { decidesInDays: 90, answerInDays: 15, silence: 'accepts', article: '의료분쟁조정법 제33조, 제36조' },
  },
  {
    id: 'kids',
    name: both('한국의약품안전관리원', 'Korea Institute of Drug Safety and Risk Management'),
    takes: both('의약품 부작용 피해구제', 'Compensation for the side effects of a medicine'),
    doesNotTake: both(
      '진료 자체의 잘못은 의료분쟁조정중재원이 맡아요.',
      'A mistake in treatment goes to medical mediation.',
    ),
    phone: '1644-6223',
    site: 'https://nedrug.mfds.go.kr',
  },
  {
    id: 'kopico',
    name: both('개인정보분쟁조정위원회', 'Personal Information Dispute Mediation Committee'),
    takes: both('개인정보 유출이나 오남용', 'Leaks and misuse of personal data'),
    doesNotTake: both('해킹이나 스미싱 신고는 118이 받아요.', 'Report hacking or smishing on 118.'),
    phone: '1833-6972',
    site: 'https://www.kopico.go.kr',
    procedure: { decidesInDays: 60, answerInDays: 15, silence: 'accepts', article: '개인정보 보호법 제44조, 제47조' },
  },
  {
    id: 'katri',
    name: both('자동차안전·하자심의위원회', 'Motor Vehicle Safety and Defect Review Committee'),
    takes: both(
      '같은 하자가 되풀이되는 신차의 교환이나 환불. 인도받고 2년 안에 요구해야 해요.',
      'Exchange or refund of a new car with a recurring defect, demanded within two years of delivery',
    ),
    doesNotTake: both(
      '중고차, 계약서에 교환·환불 보장이 없는 차',
      'Used cars, or a contract without the exchange and refund guarantee',
    ),
    site: 'https://adr.katri.or.kr',
  },
  {
    id: 'hldcc',
    name: both('주택임대차분쟁조정위원회', 'Housing Lease Dispute Mediation Committee'),
    takes: both('주택의 보증금, 월세, 계약 기간, 수리', 'A home lease: deposit, rent, term and repairs'),
    doesNotTake: both('주택 임대차가 아닌 분쟁', 'Anything other than the lease of a home'),
    phone: '132',
    site: 'https://www.hldcc.or.kr',
    procedure: { decidesInDays: 60, answerInDays: 14, silence: 'refuses', article: '주택임대차보호법 제23조, 제26조' },
  },
];

/** Where counselling is the usual first step. At the other bodies a request starts the statutory clock. */
export function offersCounselling(bodyId: string): boolean {
  return bodyId === GENERAL_BODY_ID || bodyId === 'crossborder';
}

export function findBody(id: string | undefined): Body | undefined {
  return BODIES.find((body) => body.id === id);
}

export function bodyOrGeneral(id: string | undefined): Body {
  return findBody(id) ?? (findBody(GENERAL_BODY_ID) as Body);
}
