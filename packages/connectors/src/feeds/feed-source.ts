import { unescape as percentDecode } from 'node:querystring';
import { nameKey } from '../kit/cells/choices.ts';
import { allRows, idsIn, type Live, type Page, type Run } from '../kit/live.ts';
import { numberedPages, type Progress } from '../kit/numbered-pages.ts';
import { toResult } from '../kit/record.ts';
import { type Bytes, type RowResult, type Source, UnreadableInput } from '../kit/source.ts';
import { feedRecord } from './feed-record.ts';
import { feedRows } from './feed-rows.ts';
import { type FeedSettings, isTable } from './feed-settings.ts';

const MAX_PAGES = 2000;
const NOT_FOUND = 404;
const PAGE_GAP_MS = 500;
const UNSTATED_LICENCE = { ko: '기관의 이용 조건에 따름', en: "Under the publisher's own terms" };

async function* readAll(id: string, feed: FeedSettings, bytes: Bytes): AsyncGenerator<RowResult> {
  for await (const row of feedRows(bytes, feed)) {
    yield 'refused' in row ? row : toResult(row.position, () => feedRecord(id, feed, row.cells));
  }
}

function isWanted(row: RowResult, { titleHas }: FeedSettings): boolean {
  return !titleHas || !('item' in row) || titleHas.some((word) => nameKey(row.item.title).includes(nameKey(word)));
}

async function fetchRows(id: string, feed: FeedSettings, run: Run<Progress>, page = 1): Promise<RowResult[]> {
  const url = new URL(feed.url);
  if (feed.pageParameter) url.searchParams.set(feed.pageParameter, String(page));
  const key = (feed.key && run.key(feed.key.env)) ?? '';
  const reply = await run.http.get(url.href, {
    // The public data portal shows each key both encoded and decoded, and people copy either.
    query: feed.key?.query ? { [feed.key.query]: percentDecode(key) } : {},
    headers: feed.key?.header ? { [feed.key.header]: key } : {},
    // WordPress, for one, answers so past the last page.
    accept: page > 1 ? [NOT_FOUND] : [],
  });
  if (reply.status === NOT_FOUND) return [];
  const rows = await allRows(readAll(id, feed, reply));
  const [first] = rows;
  if (first && 'refused' in first && idsIn(rows).length === 0) {
    throw new UnreadableInput(`none of its rows is a record. At ${first.position}, ${first.refused}`);
  }
  return rows;
}

async function* pagesOf(id: string, feed: FeedSettings, run: Run<Progress>): AsyncGenerator<Page<Progress>> {
  if (!feed.pageParameter) {
    const isWhole = feed.wholeList ?? isTable(feed);
    yield { rows: await fetchRows(id, feed, run), list: isWhole ? { name: 'all' } : undefined };
    return;
  }
  let before = { page: 0, ids: '' };
  const fetch = async (page: number): Promise<{ rows: RowResult[]; last: boolean }> => {
    const rows = await fetchRows(id, feed, run, page);
    const ids = idsIn(rows).join();
    // Past the end, some services give their last page again.
    const last = rows.length === 0 || (before.page === page - 1 && before.ids === ids) || page >= MAX_PAGES;
    before = { page, ids };
    return { rows, last };
  };
  yield* numberedPages({ fetch, walkEveryDays: 7 }, run.checkpoint, run.now());
}

export function feedSource(id: string, feed: FeedSettings): Source {
  const { host, origin } = new URL(feed.url);
  const hosts = [host, ...feed.hosts];
  const live: Live<Progress> = {
    contract: 'described',
    hosts,
    imageHosts: [...hosts, ...feed.imageHosts],
    keys: feed.key && { required: [feed.key.env] },
    everyMinutes: feed.everyMinutes,
    quota: { perDay: feed.requestsPerDay, gapMs: feed.pageParameter ? PAGE_GAP_MS : undefined },
    limits: { requestSeconds: feed.timeoutSeconds },
    absenceMeansWithdrawn: feed.absenceMeansWithdrawn,
    async *pages(run) {
      // Filtered last, since paging must see every row to know where it is.
      for await (const page of pagesOf(id, feed, run))
        yield { ...page, rows: page.rows.filter((row) => isWanted(row, feed)) };
    },
  };
  return {
    id,
    publisher: feed.name,
    // The feed's own address may hold a key in its path.
    homepage: feed.homepage ?? origin,
    licence: feed.licence ?? UNSTATED_LICENCE,
    hasNoRecalls: feed.type !== 'recall' && !feed.fields.type,
    async *read(bytes) {
      for await (const row of readAll(id, feed, bytes)) if (isWanted(row, feed)) yield row;
    },
    live,
  };
}
