import type { Article, Comparison, ContentItem, HarmCase, Recall } from '@consumer-safety/core/content/item';
import { SAMPLE_SOURCE_ID, type Scope } from '@consumer-safety/core/content/vocabulary';
import { addDays, type Day } from '@consumer-safety/core/values/day';
import { CASES } from './cases.ts';
import { DOMESTIC_RECALLS, OVERSEAS_RECALLS, type SampleRecall } from './recalls.ts';

type Common = Pick<ContentItem, 'id' | 'sourceId' | 'sourceBody' | 'publishedAt' | 'language' | 'body' | 'tags'>;

function common(key: string, today: Day, daysAgo: number | null): Common {
  return {
    id: `sample-${key}`,
    sourceId: SAMPLE_SOURCE_ID,
    sourceBody: '예시소비자원',
    publishedAt: daysAgo === null ? null : addDays(today, -daysAgo),
    language: 'ko',
    body: '',
    tags: [],
  };
}

function recalls(rows: SampleRecall[], scope: Scope, today: Day): Recall[] {
  const issuer =
    scope === 'domestic'
      ? { sourceBody: '예시제품안전청', country: 'KR' }
      : { sourceBody: 'Example Safety Agency', country: 'US', language: 'en' };
  return rows.map(([daysAgo, category, productName, maker, hazard, more], index) => ({
    ...common(`${scope}-${index + 1}`, today, daysAgo),
    ...issuer,
    type: 'recall',
    title: productName,
    category,
    scope,
    productName,
    maker,
    hazard,
    ...more,
  }));
}

function comparison(
  head: Common,
  productType: string,
  criteria: string[],
  rows: [string, number, ...string[]][],
): Comparison {
  return {
    ...head,
    type: 'comparison',
    title: `${productType} ${rows.length}종 비교`,
    category: 'goods',
    productType,
    surveyDate: head.publishedAt ? addDays(head.publishedAt, -30) : undefined,
    criteria,
    rows: rows.map(([product, price, ...cells]) => ({
      product,
      price,
      scores: Object.fromEntries(criteria.map((criterion, index) => [criterion, cells[index] ?? ''])),
    })),
  };
}

function comparisons(today: Day): Comparison[] {
  return [
    comparison(
      common('comparison-1', today, 9),
      '무선 청소기',
      ['흡입 성능', '내구 품질', '소음'],
      [
        ['쓱싹 V3', 329_000, '매우 우수', '우수', '보통'],
        ['말끔 라이트', 149_000, '보통', '양호', '우수'],
        ['바람결 프로', 590_000, '매우 우수', '매우 우수', '양호'],
        ['티끌 미니', 89_000, '미흡', '보통', '양호'],
      ],
    ),
    comparison(
      common('comparison-2', today, 40),
      '가습기',
      ['가습량(mL/h)', '소음(dB)', '연간 전기요금(원)'],
      [
        ['촉촉 초음파', 59_000, '260', '37', '4,000'],
        ['이슬 가열식', 139_000, '480', '44', '73,000'],
        ['숲속 기화식', 219_000, '350', '49', '3,000'],
      ],
    ),
  ];
}

function notes(today: Day): Article[] {
  const note = (
    key: string,
    daysAgo: number,
    type: Article['type'],
    category: Article['category'],
    title: string,
    body: string,
  ): Article => ({
    ...common(key, today, daysAgo),
    type,
    category,
    title,
    body,
  });
  return [
    note(
      'safety-1',
      4,
      'safety',
      'food',
      '도시락은 두 시간 안에 드세요',
      '실온에 오래 둔 도시락은 식중독을 일으킬 수 있어요.\n\n- 만든 뒤 **1~2시간** 안에 드세요.\n- 남은 것은 0~5도에서 보관하세요.',
    ),
    note(
      'safety-2',
      16,
      'safety',
      'goods',
      '서랍장은 벽에 고정하세요',
      '아이가 서랍을 밟고 오르면 서랍장이 넘어질 수 있어요.\n\n1. 고정 장치로 벽에 붙이세요.\n2. 무거운 물건은 아래 칸에 넣으세요.',
    ),
    note(
      'prevention-1',
      7,
      'prevention',
      'online',
      '택배 주소 확인 문자를 조심하세요',
      '주소가 틀렸다며 링크를 누르게 하는 문자가 늘고 있어요. 링크 대신 **주문한 쇼핑몰**에서 배송을 조회하세요.',
    ),
    note(
      'prevention-2',
      18,
      'prevention',
      'finance',
      '원금 보장을 내세운 투자 권유',
      '높은 수익과 원금 보장을 함께 약속하면 의심하세요. 돈을 보내기 전에 [1332](tel:1332)에 물어보세요.',
    ),
  ];
}

function cases(today: Day): HarmCase[] {
  return CASES.map(([category, outcomeType, title, summary, answer], index) => ({
    ...common(`case-${index + 1}`, today, 20 * (index + 1)),
    type: 'case',
    category,
    outcomeType,
    title,
    summary,
    ...answer,
  }));
}

/** The demo's content. Every brand and body in it is invented. */
export function sampleItems(today: Day): ContentItem[] {
  return [
    ...recalls(OVERSEAS_RECALLS, 'overseas', today),
    ...recalls(DOMESTIC_RECALLS, 'domestic', today),
    ...comparisons(today),
    ...notes(today),
    ...cases(today),
  ];
}
