import type { Comparison } from '@consumer-safety/core/content/item';
import type { Day } from '@consumer-safety/core/values/day';
import { wonIn } from '../../kit/cells/cell-fields.ts';
import type { CsvRow } from '../../kit/csv-rows.ts';
import { contentKey, recordId, toResult } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import { RefusedRow, type RowResult } from '../../kit/source.ts';
import { type Kind, kindOf } from './kinds.ts';

export const ID = 'kr-kca-prices';
export const COLUMNS = ['상품명', '조사일', '판매가격', '판매업소'];

const NOTE = '가격은 조사한 매장들의 중간값이에요. 할인 가격이 들어 있고, 1+1 행사는 반영하지 않았어요.';

// The first that fits counts: 이마트24 is a convenience store.
const SHOPS: [RegExp, string][] = [
  [/^(?:GS25|CU|세븐일레븐|이마트24|미니스톱)/i, '편의점'],
  [/슈퍼|더프레시|에브리데이|익스프레스/, '슈퍼마켓'],
  [/백화점/, '백화점'],
  [/마트|홈플러스|농협|하나로/, '대형마트'],
  [/시장$/, '전통시장'],
];

/** A pack's unit, how many of the base unit it is, and the amount that a unit price is for. */
const UNITS: Record<string, [times: number, per: number, label: string]> = {
  g: [1, 100, '100g당(원)'],
  kg: [1000, 100, '100g당(원)'],
  ml: [1, 100, '100ml당(원)'],
  l: [1000, 100, '100ml당(원)'],
  개: [1, 1, '1개당(원)'],
  개입: [1, 1, '1개당(원)'],
};

interface Price {
  product: string;
  day: Day;
  won: number;
  shop?: string;
}

function toPrice(row: Row): Price {
  const won = wonIn('판매가격', row.required('판매가격'));
  if (won === 0) throw new RefusedRow('판매가격 is 0');
  const day = row.day('조사일');
  if (!day) throw new RefusedRow('조사일 is missing');
  const shop = SHOPS.find(([pattern]) => pattern.test(row.text('판매업소') ?? ''))?.[1];
  return { product: row.required('상품명'), day, won, shop };
}

/** A price that some shop really asks. A mean would follow one mistyped price. */
function middle(prices: Price[]): number {
  return prices.map(({ won }) => won).sort((a, b) => a - b)[Math.floor((prices.length - 1) / 2)] ?? 0;
}

function productRow(product: string, prices: Price[]): Comparison['rows'][number] {
  const price = middle(prices);
  const numbers: Record<string, number> = {};
  const [, amount = '', unit = ''] = /\(([\d,.]+) ?([a-z가-힣]+)\)$/.exec(product.toLowerCase()) ?? [];
  const [times = 0, per = 0, label = ''] = Object.hasOwn(UNITS, unit) ? (UNITS[unit] ?? []) : [];
  const size = Number(amount.replaceAll(',', '')) * times;
  if (size > 0) numbers[label] = Math.round((price * per) / size);
  for (const [, shop] of SHOPS) {
    const there = prices.filter((each) => each.shop === shop);
    if (there.length > 0) numbers[`${shop}(원)`] = middle(there);
  }
  numbers['조사 매장(곳)'] = prices.length;
  const scores = Object.entries(numbers).map(([name, number]) => [name, number.toLocaleString('en-US')]);
  return { product, scores: Object.fromEntries(scores), price };
}

const CRITERIA = [
  ...new Set(Object.values(UNITS).map(([, , label]) => label)),
  ...['대형마트', '슈퍼마켓', '편의점', '백화점', '전통시장'].map((shop) => `${shop}(원)`),
  '조사 매장(곳)',
];

/** One id for each kind, so that a new survey replaces the last. */
function toComparison({ name, category }: Kind, all: Price[]): Comparison {
  const day = [...new Set(all.map((price) => price.day))].sort().at(-1) ?? '';
  const prices = all.filter((price) => price.day === day);
  const rows = [...new Set(prices.map(({ product }) => product))].sort().map((product) =>
    productRow(
      product,
      prices.filter((price) => price.product === product),
    ),
  );
  return {
    id: recordId(ID, contentKey(name)),
    sourceId: ID,
    type: 'comparison',
    title: `${name} 가격 비교`,
    category,
    sourceBody: '한국소비자원 참가격',
    sourceUrl: 'https://www.price.go.kr',
    publishedAt: day,
    language: 'ko',
    body: NOTE,
    tags: [],
    productType: name,
    surveyDate: day,
    criteria: CRITERIA.filter((criterion) => rows.some(({ scores }) => criterion in scores)),
    rows,
  };
}

/** The survey has a row for each product in each shop. They become a table for each kind of product. */
export async function* comparisonsOf(lines: AsyncIterable<CsvRow> | Iterable<CsvRow>): AsyncGenerator<RowResult> {
  const kinds = new Map<string, Kind>();
  const groups = new Map<string, { position: string; kind: Kind; prices: Price[] }>();
  for await (const line of lines) {
    if ('refused' in line) {
      yield line;
      continue;
    }
    try {
      const price = toPrice(new Row(line.fields));
      const kind = kinds.get(price.product) ?? kindOf(price.product);
      kinds.set(price.product, kind);
      const key = kind.name.replace(/\s/g, '');
      const group = groups.get(key) ?? { position: line.position, kind, prices: [] };
      group.prices.push(price);
      groups.set(key, group);
    } catch (error) {
      if (!(error instanceof RefusedRow)) throw error;
      yield { position: line.position, refused: error.message };
    }
  }
  for (const { position, kind, prices } of groups.values()) {
    yield toResult(position, () => toComparison(kind, prices), prices.length);
  }
}
