import type { Category } from '@consumer-safety/core/content/vocabulary';
import { categoryOfProduct } from '../../portals/guess-category.ts';

/** Kinds of everyday goods. After a colon come other words that a name can end in. */
const KINDS: [Category, string][] = [
  [
    'food',
    `라면:탕면,짜파게티,너구리 컵라면:사발면,큰컵,왕뚜껑 국수:소면,중면,칼국수 당면 스파게티:파스타 밀가루 부침가루 튀김가루
    시리얼:푸로스트,푸라이트,스페셜K,그래놀라,첵스 식빵 빵:호떡,카스테라 즉석밥:햇반,오뚜기밥 즉석국:북엇국,미역국,곰탕,육개장 죽
    스프:수프 카레 짜장 만두:교자 두부 콩나물 달걀:계란,유정란 햄:스팸,리챔 소시지:비엔나,후랑크 베이컨 어묵 맛살 참치 김치 단무지
    우유 두유 치즈 버터 마가린 발효유:요구르트,요거트 분유 이유식 생수:삼다수,샘물 콜라 사이다 주스 커피 커피믹스:모카골드 녹차 맥주 소주
    막걸리 간장 된장 고추장 쌈장 식초 소금:천일염 설탕 물엿:올리고당 식용유:콩기름,카놀라유,포도씨유,올리브유 참기름 케첩:케찹
    마요네즈:마요네스 소스 잼 꿀 견과류:땅콩,아몬드,호두 초콜릿:초코바 사탕:캔디 껌 과자:스낵,칩,깡,크래커,쿠키,파이 아이스크림
    쇠고기:소고기,한우 돼지고기:삼겹살,목살 닭고기 쌀`,
  ],
  ['cosmetics', '샴푸 린스:컨디셔너 바디워시 바디로션 핸드워시 비누 염모제:염색약 선크림 핸드크림 클렌징폼:폼클렌징'],
  [
    'goods',
    `치약 칫솔 구강청결제:가그린 면도기:면도날 생리대 기저귀 물티슈 화장지:휴지 미용티슈 키친타월:키친타올 세탁세제 주방세제 섬유유연제 표백제:락스
    세정제 탈취제 방향제 살충제 습기제거제 고무장갑 위생백:지퍼백 랩 호일 종이컵 건전지 부탄가스 마스크`,
  ],
];

export interface Kind {
  name: string;
  category: Category;
}

const BY_WORD = KINDS.flatMap(([category, list]) =>
  list.split(/\s+/).flatMap((entry) => {
    const words = entry.split(/[:,]/);
    return words.map((word) => ({ word, kind: { name: words[0] ?? word, category } }));
  }),
);

/**
 * What a product is compared with. The survey's file gives no category, so the name decides, by the word that ends last
 * in it: in Korean the last noun is the thing itself. A product of no known kind stands alone.
 */
export function kindOf(product: string): Kind {
  const name = product.replace(/\([^()]*\)\s*$/, '').trim();
  const [last] = BY_WORD.map(({ word, kind }) => {
    // One syllable is inside too many other words.
    const start = word.length > 1 || name.endsWith(word) ? name.lastIndexOf(word) : -1;
    return { kind, start, end: start + word.length };
  })
    .filter(({ start }) => start >= 0)
    .sort((a, b) => b.end - a.end || a.start - b.start);
  return last?.kind ?? { name: name || product, category: categoryOfProduct(name) ?? 'other' };
}
