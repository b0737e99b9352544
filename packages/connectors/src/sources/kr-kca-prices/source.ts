import { addDays, type Day, dayInSeoul, weekdayOf } from '@consumer-safety/core/values/day';
import { type CsvRow, csvRows } from '../../kit/csv-rows.ts';
import { allRows, type Live, type Run } from '../../kit/live.ts';
import { type Source, UnreadableInput } from '../../kit/source.ts';
import type { XmlFields } from '../../kit/xml-rows.ts';
import { askDataGoKr, dataGoKrService, type Operation, portalKey } from '../../portals/data-go-kr.ts';
import { COLUMNS, comparisonsOf, ID } from './comparisons.ts';
import { kindOf } from './kinds.ts';

const KEY = 'DATA_GO_KR_KEY_PRICES';
const SERVICE = 'B551919/ProductPriceInfoService';
const PRODUCTS: Operation = { path: `${SERVICE}/getProductInfoSvc.do`, setting: 'KCA_PRICES_PRODUCTS_PATH' };
const SHOPS: Operation = {
  path: `${SERVICE}/getStoreInfoSvc.do`,
  setting: 'KCA_PRICES_SHOPS_PATH',
  xmlRow: 'iros.openapi.service.vo.entpInfoVO',
};
const PRICES: Operation = {
  path: `${SERVICE}/getProductPriceInfoSvc`,
  setting: 'KCA_PRICES_PRICES_PATH',
  xmlRow: 'iros.openapi.service.vo.goodPriceVO',
};
const FRIDAY = 5;
const WEEKS_BACK = 6;
const PROBES = 3;

interface Progress {
  survey: Day;
  /** The kinds of product that are stored for that survey. */
  done: string[];
}

async function rowsOf(run: Run<Progress>, operation: Operation, query: Record<string, string>): Promise<XmlFields[]> {
  return (await askDataGoKr(run, operation, query)).rows.map(([, fields]) => fields as XmlFields);
}

/** Products or shops, by id. The two lists spell the key's parameter with a capital, and the prices do not. */
async function namesOf(run: Run<Progress>, list: Operation, id: string, name: string): Promise<Map<string, string>> {
  const rows = await rowsOf(run, list, { ServiceKey: portalKey(run, KEY) });
  const names = new Map(rows.flatMap((row) => (row[id] && row[name] ? [[row[id], row[name]] as const] : [])));
  if (names.size === 0) throw new UnreadableInput(`its list has no rows with ${id} and ${name}`);
  return names;
}

function pricesOf(run: Run<Progress>, goodId: string, day: Day): Promise<XmlFields[]> {
  return rowsOf(run, PRICES, { serviceKey: portalKey(run, KEY), goodInspectDay: day.replaceAll('-', ''), goodId });
}

/** Surveys fall on every second Friday, and any other day is empty. A product can be missing from one. */
async function latestSurvey(run: Run<Progress>, ids: string[]): Promise<Day> {
  const yesterday = addDays(dayInSeoul(run.now()), -1);
  const friday = addDays(yesterday, -((weekdayOf(yesterday) + 7 - FRIDAY) % 7));
  const probes = ids.filter((_, index) => index % Math.ceil(ids.length / PROBES) === 0);
  for (let week = 0; week < WEEKS_BACK; week++) {
    const day = addDays(friday, -7 * week);
    for (const id of probes) if ((await pricesOf(run, id, day)).length > 0) return day;
  }
  throw new UnreadableInput(`it has no prices in the known shape for any of the last ${WEEKS_BACK} Fridays`);
}

const live: Live<Progress> = {
  ...dataGoKrService(KEY),
  everyMinutes: 24 * 60,
  staleAfterHours: 21 * 24,
  async *pages(run) {
    const products = await namesOf(run, PRODUCTS, 'goodId', 'goodName');
    const shops = await namesOf(run, SHOPS, 'entpId', 'entpName');
    const survey = await latestSurvey(run, [...products.keys()]);
    const kinds = new Map([...products].map(([id, name]) => [id, kindOf(name).name.replace(/\s/g, '')]));
    let done = run.checkpoint?.survey === survey ? run.checkpoint.done : [];

    for (const kind of new Set(kinds.values())) {
      if (done.includes(kind)) continue;
      const lines: CsvRow[] = [];
      for (const [id, 상품명] of products) {
        if (kinds.get(id) !== kind) continue;
        for (const { goodPrice = '', entpId = '' } of await pricesOf(run, id, survey)) {
          // No price was found in this shop.
          if (goodPrice === '0') continue;
          const fields = { 상품명, 조사일: survey, 판매가격: goodPrice, 판매업소: shops.get(entpId) ?? '' };
          lines.push({ position: `product ${id} in shop ${entpId}`, fields });
        }
      }
      done = [...done, kind];
      yield { rows: await allRows(comparisonsOf(lines)), checkpoint: { survey, done } };
    }
  },
};

export const krKcaPrices: Source = {
  id: ID,
  publisher: { ko: '참가격 (한국소비자원)', en: 'Korea Consumer Agency price survey' },
  homepage: 'https://www.price.go.kr',
  licence: { ko: '공공누리 제1유형 (출처 표시)', en: 'Korea Open Government License, type 1 (attribution)' },
  hasNoRecalls: true,
  read: (bytes) => comparisonsOf(csvRows(bytes, COLUMNS)),
  live,
};
