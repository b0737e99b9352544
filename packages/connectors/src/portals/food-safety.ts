import type { ContentItem } from '@consumer-safety/core/content/item';
import { SourceFailure } from '../kit/failure.ts';
import type { Http } from '../kit/http.ts';
import { jsonRows, valueAt } from '../kit/json-rows.ts';
import { allRows, type Live } from '../kit/live.ts';
import type { Row } from '../kit/row.ts';
import type { Bytes } from '../kit/source.ts';
import { type ErrorCodes, endsAt, portalError } from './error-codes.ts';
import { countIn, type Listing, recordsOf, wholeList } from './listing.ts';
import { sniff } from './sniff.ts';

export const FOOD_SAFETY_HOST = 'openapi.foodsafetykorea.go.kr';
const PAGE_SIZE = 1000;
const CLOSED_HOURS = { from: 9, to: 19 };

const ERRORS: ErrorCodes = {
  'INFO-100': ['refused', 'the key is unknown'],
  'INFO-110': ['refused', 'the account has not applied for this service'],
  'INFO-120': ['refused', 'the application for this service is not valid'],
  'INFO-400': ['refused', 'the key has no permission for this service'],
  'INFO-600': ['refused', 'the key has expired'],
  'INFO-300': ['quota', "the day's quota is spent", endsAt(24)],
  'INFO-310': ['refused', 'the trial key is spent'],
  'INFO-320': ['quota', "the hour's quota is spent", () => 3_600_000],
  'INFO-330': ['quota', "the day's downloads are spent", endsAt(24)],
  'INFO-500': ['quota', 'the key is busy with another request', () => 40_000],
  'INFO-700': ['quota', "today's changes are served only after 19:00 in Seoul", endsAt(CLOSED_HOURS.to)],
  'ERROR-310': ['publisher', 'there is no such service'],
  'ERROR-503': ['quota', 'the service is closed from 09:00 to 19:00 in Seoul', endsAt(CLOSED_HOURS.to)],
};

export async function readFoodSafety(input: Bytes, service: string, now?: number): Promise<Listing> {
  const { format, bytes } = await sniff(input);
  if (format === 'html') {
    throw new SourceFailure('refused', 'it is a web page and not JSON, which is how 식품안전나라 turns a key away');
  }
  let total: number | undefined;
  const readEnvelope = (document: unknown): boolean => {
    const code = valueAt(document, service, 'RESULT', 'CODE') ?? valueAt(document, 'RESULT', 'CODE');
    if (code === 'INFO-200') return true;
    if (code !== undefined && code !== 'INFO-000') throw portalError('식품안전나라', code, ERRORS, now);
    total = countIn(valueAt(document, service, 'total_count'));
    return false;
  };
  const rows = await allRows(jsonRows(bytes, { path: [service, 'row'], readEnvelope }));
  return { rows, total };
}

interface Request {
  key: string;
  service: string;
  /** Rows are numbered from 1, and both ends count. */
  rows: [first: number, last: number];
  filter?: string;
}

export async function askFoodSafety(
  http: Http,
  { key, service, rows, filter }: Request,
  now: number,
): Promise<Listing> {
  const path = [encodeURIComponent(key), service, 'json', ...rows, filter ?? []].flat().join('/');
  const listing = await readFoodSafety(await http.get(`https://${FOOD_SAFETY_HOST}/api/${path}`), service, now);
  // Some of its services count only as far as the last row that was asked for.
  return listing.total === rows[1] ? { rows: listing.rows } : listing;
}

/** These lists are a few pages long and not in date order, so every run reads one whole. */
export function foodSafetyLive(service: string, toRecord: (row: Row) => ContentItem): Omit<Live, 'contract'> {
  const keyName = `FOOD_SAFETY_KEY_${service}`;
  return {
    hosts: [FOOD_SAFETY_HOST],
    imageHosts: ['*.foodsafetykorea.go.kr'],
    keys: { required: [keyName] },
    everyMinutes: 120,
    closedHours: CLOSED_HOURS,
    quota: { perDay: 500, gapMs: 1000, sharedKey: 'food-safety' },
    // A full page can take 40 seconds.
    limits: { requestSeconds: 120 },
    async *pages({ http, key, now }) {
      const rows = await wholeList(PAGE_SIZE, (page) =>
        askFoodSafety(
          http,
          { key: key(keyName) ?? '', service, rows: [(page - 1) * PAGE_SIZE + 1, page * PAGE_SIZE] },
          now(),
        ),
      );
      yield { rows: recordsOf(rows, toRecord), list: { name: service } };
    },
  };
}
