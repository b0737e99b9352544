import type { ContentItem } from '@consumer-safety/core/content/item';
import { isFaultOfReply, SourceFailure } from '../kit/failure.ts';
import { allRows, type Page, type Run } from '../kit/live.ts';
import { type NumberedList, numberedPages, type Progress } from '../kit/numbered-pages.ts';
import type { Row } from '../kit/row.ts';
import { type Bytes, UnreadableInput } from '../kit/source.ts';
import { type XmlFields, xmlRows } from '../kit/xml-rows.ts';
import { type ErrorCodes, portalError } from './error-codes.ts';
import { countIn, type Listing, lastPageTest, recordsOf } from './listing.ts';

export const CONSUMER24_HOST = 'www.consumer.go.kr';
export const CONSUMER24_API = `https://${CONSUMER24_HOST}/openapi`;
export const CONSUMER24_PAGE_SIZE = 100;

const SUCCESS = '00';
const NO_ROWS = '30';
const ERRORS: ErrorCodes = {
  40: ['publisher', 'a parameter is wrong or missing'],
  41: ['publisher', "the page size is too large, or the day's quota is spent"],
  50: ['refused', 'the key is unknown, or belongs to another list'],
  51: ['refused', 'the account is unknown'],
};

/** The envelope that the recall, contents and certification APIs share. */
export async function readConsumer24(bytes: Bytes): Promise<Listing> {
  const envelope: XmlFields = {};
  const rows = await allRows(xmlRows(bytes, { row: 'content', envelope }));
  if (envelope.code !== SUCCESS && envelope.code !== NO_ROWS) throw portalError('소비자24', envelope.code, ERRORS);
  const total = countIn(envelope.allCnt);
  if (envelope.code === SUCCESS && rows.length === 0 && total === undefined) {
    throw new UnreadableInput('it reports success, and has neither rows nor a count in the known shape');
  }
  return { rows, total };
}

export interface Consumer24List {
  /** The list's `cntntsId`. */
  id: string;
  keyName: string;
  walkEveryDays: number;
}

export type ListsProgress = Record<string, Progress | undefined>;

/** The other lists have keys of their own, and would get through. */
const concernsOneList = (error: unknown): error is UnreadableInput =>
  isFaultOfReply(error) || (error instanceof SourceFailure && error.kind === 'refused');

/** Reads what is new in every list that has a key, and only then the older rows of each. */
export async function* consumer24Pages(
  run: Run<ListsProgress>,
  path: string,
  lists: Consumer24List[],
  toRecord: (row: Row) => ContentItem,
): AsyncGenerator<Page<ListsProgress>> {
  let checkpoint = run.checkpoint ?? {};
  let failed = false;

  function pagesOf({ id, keyName, walkEveryDays }: Consumer24List): AsyncGenerator<Page<Progress>> {
    const isLast = lastPageTest(CONSUMER24_PAGE_SIZE);
    const fetch: NumberedList['fetch'] = async (pageNo) => {
      // There is no date filter, since one would drop the third of the rows that have no date.
      const query = { serviceKey: run.key(keyName), cntntsId: id, pageNo, cntPerPage: CONSUMER24_PAGE_SIZE };
      const listing = await readConsumer24(await run.http.get(`${CONSUMER24_API}/${path}`, { query }));
      return {
        rows: recordsOf(listing.rows, toRecord),
        last: isLast(listing, pageNo),
        list: pageNo === 1 ? { name: id, total: listing.total ?? listing.rows.length } : undefined,
      };
    };
    return numberedPages({ fetch, walkEveryDays }, checkpoint[id], run.now());
  }

  async function* advance(
    { id, keyName }: Consumer24List,
    pages: AsyncGenerator<Page<Progress>>,
  ): AsyncGenerator<Page<ListsProgress>> {
    try {
      for (let next = await pages.next(); !next.done; next = await pages.next()) {
        const { caughtUp, checkpoint: progress = checkpoint[id], ...page } = next.value;
        checkpoint = { ...checkpoint, [id]: progress };
        yield { ...page, checkpoint };
        if (caughtUp) return;
      }
    } catch (error) {
      if (!concernsOneList(error)) throw error;
      failed = true;
      error.message = `list ${id} (${keyName}): ${error.message}`;
      yield { rows: [], failure: error };
    }
  }

  const readers = lists.filter(({ keyName }) => run.key(keyName)).map((list) => [list, pagesOf(list)] as const);
  for (const [list, pages] of readers) yield* advance(list, pages);
  if (!failed) yield { rows: [], caughtUp: true };
  for (const [list, pages] of readers) yield* advance(list, pages);
}
