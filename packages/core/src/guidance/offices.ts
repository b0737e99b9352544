import * as v from 'valibot';
import { BodySchema } from '../redress/bodies.ts';
import { both } from '../values/language.ts';

/** Somewhere to call or report to, with which the app files nothing. */
export const OfficeSchema = v.partial(BodySchema, ['site']);

export type Office = v.InferOutput<typeof OfficeSchema>;

export const OFFICES = {
  police: {
    id: 'police',
    name: both('경찰', 'The police'),
    takes: both('보이스피싱과 사칭 사기', 'Voice phishing and impersonation'),
    doesNotTake: both(
      '계좌 지급정지는 거래 은행에도 바로 요청해야 해요.',
      'Ask your own bank for the freeze too, at once.',
    ),
    phone: '112',
  },
  cybercrime: {
    id: 'cybercrime',
    name: both('경찰청 사이버범죄 신고시스템', 'Police cybercrime reporting (ECRM)'),
    takes: both('가짜 쇼핑몰과 중고 거래 사기', 'Fake shops and second-hand fraud'),
    doesNotTake: both(
      '연락이 되는 판매자와의 환불 다툼은 1372나 조정 기관이 맡아요.',
      'A quarrel over a refund with a seller who still answers is for 1372 or a mediation body.',
    ),
    phone: '182',
    site: 'https://ecrm.police.go.kr',
  },
  kisa: {
    id: 'kisa',
    name: both('한국인터넷진흥원', 'Korea Internet & Security Agency'),
    takes: both('스미싱, 해킹, 개인정보 침해 신고', 'Reports of smishing, hacking and misuse of personal data'),
    doesNotTake: both(
      '이미 돈을 보냈다면 112와 은행이 먼저예요.',
      'If you have sent money, call 112 and your bank first.',
    ),
    phone: '118',
    site: 'https://privacy.kisa.or.kr',
  },
  food: {
    id: 'food',
    name: both('부정·불량식품 신고', 'Unsafe food hotline'),
    takes: both(
      '상한 식품이나 이물질 신고. 신고로 환불을 받지는 못해요.',
      'Reports of bad food. A report brings no refund.',
    ),
    doesNotTake: both('환불과 배상', 'Refunds and compensation'),
    phone: '1399',
    site: 'https://www.foodsafetykorea.go.kr',
  },
  productSafety: {
    id: 'productsafety',
    name: both('제품안전정보센터', 'Product Safety Information Center'),
    takes: both('위험하거나 인증받지 않은 제품 신고', 'Reports of unsafe or uncertified goods'),
    doesNotTake: both('환불과 배상', 'Refunds and compensation'),
    phone: '1670-4920',
  },
  post: {
    id: 'post',
    name: both('우편고객만족센터', 'Korea Post customer centre'),
    takes: both('우체국 우편과 소포의 분실, 파손, 지연', 'Lost, damaged or late post office mail and parcels'),
    doesNotTake: both('민간 택배는 1372가 맡아요.', 'A private courier goes to 1372.'),
    phone: '1588-1300',
  },
  postFinance: {
    id: 'postfinance',
    name: both('우체국예금·보험분쟁조정위원회', 'Postal Savings and Insurance Dispute Committee'),
    takes: both(
      '우체국 예금과 보험의 분쟁. 연락처는 확인하지 못했으니 우체국 창구에 물어보세요.',
      'Disputes over post office savings and insurance. We have no confirmed number for it: ask at a post office.',
    ),
    doesNotTake: both('다른 금융회사는 금융감독원이 맡아요.', 'Other firms go to the Financial Supervisory Service.'),
  },
  legalAid: {
    id: 'legalaid',
    name: both('대한법률구조공단', 'Korea Legal Aid Corporation'),
    takes: both('무료 법률 상담', 'Free legal advice'),
    doesNotTake: both('소비자 피해구제 신청', 'Requests for consumer redress'),
    phone: '132',
    site: 'https://www.klac.or.kr',
  },
} satisfies Record<string, Office>;
