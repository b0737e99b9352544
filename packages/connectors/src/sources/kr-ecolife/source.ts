import type { Recall } from '@consumer-safety/core/content/item';
import type { NoticeKind } from '@consumer-safety/core/content/vocabulary';
import { isFaultOfReply } from '../../kit/failure.ts';
import { valueAt } from '../../kit/json-rows.ts';
import { KOREAN_API_TERMS } from '../../kit/licences.ts';
import { allRows, type Live, type Run } from '../../kit/live.ts';
import { numberedPages, type Progress } from '../../kit/numbered-pages.ts';
import { joinPresent, labelled, recordId, toResult } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import type { Bytes, RowResult, Source } from '../../kit/source.ts';
import { type XmlFields, xmlRows } from '../../kit/xml-rows.ts';
import { portalError } from '../../portals/error-codes.ts';
import { countIn, type Listing, lastPageTest, type Rows, recordsOf } from '../../portals/listing.ts';

const ID = 'kr-ecolife';
const HOST = 'ecolife.mcee.go.kr';
const KEY = 'ECOLIFE_KEY';
const HOUSEHOLD_CHEMICALS = '07';
const PAGE_SIZE = 20;

/** Every row is a breach of the rules, but not every breach leads to a recall. */
function kindOf(action = ''): NoticeKind {
  if (action.includes('회수')) return 'recall';
  return /금지|중지|중단/.test(action) ? 'sales-ban' : 'warning';
}

function toRecall(row: Row): Recall {
  const productName = row.required('prdt_nm');
  const action = row.text('action_cn');
  return {
    id: recordId(ID, row.required('prdt_mstr_no')),
    sourceId: ID,
    type: 'recall',
    title: productName,
    category: 'goods',
    sourceBody: row.text('origin_instt') ?? '초록누리',
    publishedAt: row.day('action_de'),
    language: 'ko',
    body:
      joinPresent('\n', labelled('조치', action), labelled('조치 기관', row.text('act_org')), row.text('etc_info')) ??
      '',
    imageUrl: row.address('prdt_photo_url'),
    tags: row.texts('prdtarm'),
    scope: 'domestic',
    country: 'KR',
    productName,
    maker: row.text('mnfctur_nm'),
    modelOrLot: row.text('modl_nm'),
    hazard: row.text('violt_cn'),
    noticeKind: kindOf(action),
  };
}

/** The error codes are not published, so a reply without rows counts only if it says plainly that all is well. */
async function readReply(bytes: Bytes): Promise<Listing> {
  const envelope: XmlFields = {};
  const rows = await allRows(xmlRows(bytes, { row: 'row', envelope }));
  const total = countIn(envelope.count);
  if (rows.length > 0 || (total !== undefined && /^0*$/.test(envelope.resultcode ?? ''))) return { rows, total };
  throw portalError('초록누리', envelope.resultcode, {});
}

async function ask(run: Run<Progress>, query: Record<string, string | number>): Promise<Listing> {
  const common = { AuthKey: run.key(KEY), prdtarmCd: HOUSEHOLD_CHEMICALS, PageCount: PAGE_SIZE };
  return readReply(await run.http.get(`https://${HOST}/openapi/ServiceSvl`, { query: { ...common, ...query } }));
}

/** The list does not say what was wrong or what was ordered. That takes a call for each product, made once. */
async function withDetails(run: Run<Progress>, [position, fields]: Rows[number]): Promise<RowResult> {
  const listed = toResult(position, () => toRecall(new Row(fields)));
  if (!('item' in listed)) return listed;
  const { id, title, publishedAt } = listed.item;
  const stored = await run.stored(id);
  if (stored?.type === 'recall' && stored.hazard && stored.title === title && stored.publishedAt === publishedAt) {
    return { ...listed, item: stored };
  }
  const prdtMstrNo = String(valueAt(fields, 'prdt_mstr_no'));
  const { rows } = await ask(run, { ServiceName: 'violtProductDetail', prdtMstrNo, PageNum: 1 });
  const details = rows.find(([, each]) => valueAt(each, 'prdt_mstr_no') === prdtMstrNo)?.[1] ?? {};
  const given = Object.entries(details).filter(([, value]) => value);
  return toResult(position, () => toRecall(new Row({ ...(fields as object), ...Object.fromEntries(given) })));
}

const live: Live<Progress> = {
  contract: 'described',
  hosts: [HOST],
  imageHosts: [HOST, 'ecolife.me.go.kr'],
  keys: { required: [KEY] },
  everyMinutes: 360,
  quota: { perDay: 5000, gapMs: 300 },
  pages(run) {
    const isLast = lastPageTest(PAGE_SIZE);
    async function fetch(page: number): Promise<{ rows: RowResult[]; last: boolean; failure?: Error }> {
      const listing = await ask(run, { ServiceName: 'violtProductList', PageNum: page });
      const rows: RowResult[] = [];
      let failure: Error | undefined;
      for (const row of listing.rows) {
        try {
          rows.push(await withDetails(run, row));
        } catch (error) {
          // One product whose details always fail must not keep the rest of the list out.
          if (!isFaultOfReply(error)) throw error;
          failure = error;
          rows.push(...recordsOf([row], toRecall));
        }
      }
      const list = page === 1 ? { list: { name: ID, total: listing.total } } : {};
      return { rows, last: isLast(listing, page), failure, ...list };
    }
    // The order of the list is not documented, so all of it is read every day.
    return numberedPages({ fetch, walkEveryDays: 1 }, run.checkpoint, run.now());
  },
};

export const krEcolife: Source = {
  id: ID,
  publisher: { ko: '초록누리 (기후에너지환경부)', en: 'Ecolife (Ministry of Climate, Energy and Environment)' },
  homepage: `https://${HOST}`,
  licence: KOREAN_API_TERMS,
  async *read(bytes) {
    yield* recordsOf((await readReply(bytes)).rows, toRecall);
  },
  live,
};
