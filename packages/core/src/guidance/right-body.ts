import { bodyOrGeneral, GENERAL_BODY_ID } from '../redress/bodies.ts';
import { type Bilingual, both } from '../values/language.ts';
import type { Dispute } from './disputes.ts';
import { OFFICES, type Office } from './offices.ts';
import type { Situation } from './situation.ts';

export interface RightBody {
  body: Office;
  reason: Bilingual;
  /** Whether the app's form can be addressed to it. */
  takesRequests: boolean;
  /** Worth telling as well. It is no second mediation. */
  also?: Office;
}

const filed = (id: string, ko: string, en: string): RightBody => ({
  body: bodyOrGeneral(id),
  reason: both(ko, en),
  takesRequests: true,
});
const told = (body: Office, ko: string, en: string): RightBody => ({
  body,
  reason: both(ko, en),
  takesRequests: false,
});

const FRAUD = {
  phishing: told(OFFICES.police, '범죄라서 경찰이 맡아요. 빠를수록 좋아요.', 'It is a crime, and every minute counts.'),
  shopping: told(
    OFFICES.cybercrime,
    '돈만 받고 사라진 것은 범죄라서 조정이 아니라 수사가 필요해요.',
    'Taking the money and vanishing is a crime, which needs an investigation and not mediation.',
  ),
  hacking: told(
    OFFICES.kisa,
    '링크를 열거나 돈을 보내기 전에 먼저 물어보세요.',
    'Ask them before you open a link or pay anything.',
  ),
};

const SPECIALISTS: Partial<Record<Dispute, RightBody>> = {
  finance: filed(
    'fss',
    '금융회사와의 분쟁은 전문 기관이 따로 있어요.',
    'A dispute with a financial firm has its own body.',
  ),
  telecom: filed(
    'tdrc',
    '통신 계약과 요금은 전문 기관이 따로 있어요.',
    'Phone and internet contracts have their own body.',
  ),
  content: filed('kcdrc', '게임과 콘텐츠는 전문 기관이 따로 있어요.', 'Games and other content have their own body.'),
  medical: filed('kmedi', '의료사고는 전문 기관이 따로 있어요.', 'Harm from treatment has its own body.'),
  medicine: filed('kids', '약의 부작용은 보상 제도가 따로 있어요.', 'A medicine’s side effects have their own scheme.'),
  privacy: {
    ...filed('kopico', '개인정보 분쟁은 전문 기관이 따로 있어요.', 'Disputes over personal data have their own body.'),
    also: OFFICES.kisa,
  },
};

const REPORTS: Partial<Record<Dispute, Office>> = { food: OFFICES.food, injury: OFFICES.productSafety };

/** One body, by asking in turn: a crime? a consumer matter? a business? abroad? a specialist sector? */
export function rightBodyFor({ dispute, fraud, seller, postOffice, newCar, danger }: Situation): RightBody {
  if (dispute === 'fraud') return FRAUD[fraud ?? 'shopping'];
  if (dispute === 'not-consumer')
    return told(
      OFFICES.legalAid,
      '임금, 관공서의 서비스, 사업용 구매는 소비자 분쟁이 아니에요. 어디로 가야 할지 무료로 상담받으세요.',
      'Wages, public services and business purchases are not consumer disputes. Free advice can tell you where to go.',
    );
  if (dispute === 'lease')
    return filed('hldcc', '집 임대차는 전문 기관이 따로 있어요.', 'A home lease has its own body.');
  if (seller === 'private')
    return filed(
      'ecmc',
      '상대가 사업자가 아니라서 한국소비자원은 맡지 않아요.',
      'The other side is not a business, so the Korea Consumer Agency cannot take it.',
    );
  if (seller === 'abroad')
    return filed('crossborder', '판매자가 외국에 있기 때문이에요.', 'The seller is outside Korea.');
  if (postOffice)
    return told(
      dispute === 'finance' ? OFFICES.postFinance : OFFICES.post,
      '우체국은 국가기관이라 창구가 따로 있어요.',
      'The post office is part of the state, so it has its own channel.',
    );
  if (newCar)
    return filed(
      'katri',
      '신차의 교환과 환불은 중재 제도가 따로 있어요.',
      'A new car’s exchange or refund has its own arbitration.',
    );
  return (
    (dispute && SPECIALISTS[dispute]) ?? {
      ...filed(
        GENERAL_BODY_ID,
        '국내 사업자와의 분쟁이기 때문이에요. 합의를 권고할 수 있지만 명령하지는 못해요.',
        'It is a dispute with a business in Korea. The agency can recommend a settlement, but cannot order one.',
      ),
      also: danger === 'battery' ? OFFICES.productSafety : dispute && REPORTS[dispute],
    }
  );
}
