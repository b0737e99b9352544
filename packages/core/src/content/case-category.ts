import { isTitledByNumber } from './case-text.ts';
import type { HarmCase } from './item.ts';
import type { Category } from './vocabulary.ts';

// In a tie the earlier category wins: insurance for an operation is about insurance, a coat bought online about online shopping.
const SIGNS: [Category, RegExp][] = [
  [
    'finance',
    /보험|신용카드|카드사|카드대금|카드 ?분실|연회비|부정사용|대출|은행|예금|적금|증권|펀드|주식|투자|채무|연체|보증인|상조|할부금|대인배상|대물배상|리볼빙/g,
  ],
  [
    'health',
    /병원|의원|의료진|진료|수술|시술|진단|오진|치과|임플란트|성형|[내외안]과\]|산부인과|한의원|한방|마취|투약|합병증|검진|분만|치료비|산후조리원|요양/g,
  ],
  [
    'online',
    /전자상거래|(?:인터넷|온라인) ?쇼핑|쇼핑몰|오픈마켓|소셜커머스|구매대행|배송대행|직구|홈쇼핑|통신판매|SNS|모바일 ?상품권|기프티콘/g,
  ],
  [
    'telecom',
    /이동통신|이동전화|휴대폰|휴대전화|핸드폰|스마트폰|초고속 ?인터넷|인터넷 ?(?:서비스|요금|약정)|통신사|통신요금|로밍|소액결제|IPTV|유료방송|결합상품|게임|아이템|단말기/g,
  ],
  [
    'travel',
    /여행|항공|수하물|숙박|호텔|펜션|콘도|렌터카|렌트카|택배|운송|이사(?:화물|업체| ?계약| ?중| ?후)|포장이사|이삿짐|고속버스|열차|크루즈/g,
  ],
  ['leisure', /헬스|휘트니스|피트니스|요가|필라테스|골프|수영장|체육|스포츠 ?센터|캠핑|공연|놀이공원|스키|PT/g],
  ['education', /학원|수강|교습|학습지|교재|강의|유학|어학|자격증|과외|도서|잡지|독서실|유치원/g],
  ['housing', /아파트|분양|주택|임대차|인테리어|누수|보일러|새시|창호|도배|고시원|부동산|리모델링|방수 ?공사/g],
  ['vehicles', /자동차|중고차|차량|신차|타이어|엔진|정비|견인|오토바이|이륜|주유소/g],
  ['cosmetics', /화장품|염모제|샴푸/g],
  ['devices', /의료기기|보청기|의족|휠체어/g],
  ['food', /식품|음식|식중독|우유|음료|유통기한|분유|과자|홍삼/g],
  [
    'goods',
    /세탁|의류|신발|운동화|구두|부츠|가방|원피스|점퍼|코트|바지|가구|소파|침대|매트|냉장고|에어컨|정수기|TV|노트북|컴퓨터|가전|안마의자|시계|품질보증/g,
  ],
];

// A sign in the title outweighs any number in the story.
const TITLE_SCORE = 8;
// One passing mention in the story is not enough to file a case under it.
const LEAST_EVIDENCE = 2;

/** The category that a case's own words point to, or `other` where they don't. */
export function categoryFromText({
  title,
  summary = '',
  body,
}: Pick<HarmCase, 'title' | 'summary' | 'body'>): Category {
  const story = `${summary.slice(0, 600)} ${body.slice(0, 300)}`;
  let best: Category = 'other';
  // A case that is titled by its number has nothing but its story to go by.
  let bestScore = isTitledByNumber(title) ? 0 : LEAST_EVIDENCE - 1;
  for (const [category, signs] of SIGNS) {
    const inTitle = title.match(signs) ? TITLE_SCORE : 0;
    const score = inTitle || Math.min(story.match(signs)?.length ?? 0, TITLE_SCORE - 1);
    if (score > bestScore) [best, bestScore] = [category, score];
  }
  return best;
}
