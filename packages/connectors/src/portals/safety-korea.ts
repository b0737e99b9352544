import type { ContentItem } from '@consumer-safety/core/content/item';
import { addDays, dayInSeoul } from '@consumer-safety/core/values/day';
import type { Http } from '../kit/http.ts';
import { jsonRows, valueAt } from '../kit/json-rows.ts';
import { allRows, type Live } from '../kit/live.ts';
import type { Row } from '../kit/row.ts';
import type { Bytes } from '../kit/source.ts';
import { type ErrorCodes, portalError } from './error-codes.ts';
import { type Rows, recordsOf } from './listing.ts';

export const SAFETY_KOREA_HOST = 'www.safetykorea.kr';
export const SAFETY_KOREA_KEY = 'SAFETY_KOREA_KEY';

const ERRORS: ErrorCodes = {
  4000: ['refused', 'the key is unknown'],
  4001: ['refused', "this server's address is not registered for the key"],
  4005: ['publisher', 'a parameter is wrong'],
};
/** The specification cuts a list at this length, though longer ones have been seen. */
const MAX_LIST_LENGTH = 1000;
const FIRST_MONTH = '2003-01';
const WALK_EVERY_MS = 30 * 86_400_000;

function readEnvelope(document: unknown): boolean {
  const code = String(valueAt(document, 'resultCode'));
  if (code !== '2000' && code !== '2004') throw portalError('제품안전정보센터', code, ERRORS);
  return code === '2004';
}

export function safetyKoreaRows(bytes: Bytes): AsyncIterable<Rows[number]> {
  return jsonRows(bytes, { path: ['resultData'], readEnvelope });
}

export async function askSafetyKorea(
  http: Http,
  key: string,
  path: string,
  [conditionKey, conditionValue]: [field: string, value: string],
): Promise<Rows> {
  const reply = await http.get(`https://${SAFETY_KOREA_HOST}/openapi/api/${path}`, {
    query: { conditionKey, conditionValue },
    headers: { AuthKey: key },
  });
  return allRows(safetyKoreaRows(reply));
}

interface Progress {
  /** The month of the last run that read all that was new. */
  newest: string;
  /** The month at which the walk back in time goes on. Absent once it has reached the first. */
  next?: string;
  walkedAt: number;
}

const monthBefore = (month: string): string => addDays(`${month}-01`, -1).slice(0, 7);

function daysOf(month: string): string[] {
  return Array.from({ length: 31 }, (_, index) => addDays(`${month}-01`, index)).filter((day) => day.startsWith(month));
}

/** The service has no paging and no ranges, but a date matches by its start, so a month serves as a page. */
export function safetyKoreaLive(path: string, toRecord: (row: Row) => ContentItem): Live<Progress> {
  return {
    contract: 'described',
    hosts: [SAFETY_KOREA_HOST],
    imageHosts: ['*.safetykorea.kr'],
    keys: { required: [SAFETY_KOREA_KEY] },
    everyMinutes: 120,
    quota: { perDay: 1000, gapMs: 500 },
    async *pages({ http, key, checkpoint, now }) {
      const published = (period: string): Promise<Rows> =>
        askSafetyKorea(http, key(SAFETY_KOREA_KEY) ?? '', path, ['publishDate', period.replaceAll('-', '')]);
      async function rowsOf(month: string): Promise<Rows> {
        const rows = await published(month);
        if (rows.length !== MAX_LIST_LENGTH) return rows;
        const byDay: Rows = [];
        for (const day of daysOf(month)) byDay.push(...(await published(day)));
        return byDay;
      }

      const newest = dayInSeoul(now()).slice(0, 7);
      // A notice can be entered weeks after its date.
      const recent = monthBefore(checkpoint?.newest ?? newest);
      const due = !checkpoint || (!checkpoint.next && now() - checkpoint.walkedAt >= WALK_EVERY_MS);
      const walkedAt = due ? now() : checkpoint.walkedAt;
      for (let month: string | undefined = newest; month; ) {
        const page = { rows: recordsOf(await rowsOf(month), toRecord), list: { name: month } };
        const caughtUp: boolean = month === recent;
        const following: string | undefined = caughtUp && !due ? checkpoint?.next : monthBefore(month);
        const next: string | undefined = following && following >= FIRST_MONTH ? following : undefined;
        yield month > recent ? page : { ...page, caughtUp, checkpoint: { newest, next, walkedAt } };
        month = next;
      }
    },
  };
}
