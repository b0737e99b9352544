import { unescape as percentDecode } from 'node:querystring';
import { isFaultOfReply, SourceFailure } from '../kit/failure.ts';
import type { RequestOptions } from '../kit/http.ts';
import { jsonRows, valueAt } from '../kit/json-rows.ts';
import { allRows, type Live, type Run } from '../kit/live.ts';
import { keyIn } from '../kit/settings.ts';
import { type Bytes, UnreadableInput } from '../kit/source.ts';
import { type XmlFields, xmlRows } from '../kit/xml-rows.ts';
import { type ErrorCodes, endsAt, portalError } from './error-codes.ts';
import { countIn, type Listing, type Rows, wholeList } from './listing.ts';
import { sniff } from './sniff.ts';

const HOST = 'apis.data.go.kr';
const PAGE_SIZE = 100;
const SUCCESS = '00';
const NO_ROWS = '03';
// The gateway sends its own envelope, which names the cause, with any of these.
const ERROR_STATUSES = [400, 401, 403, 404, 429, 500];
const MOVED = 'its path may have a new version number, which is a setting';

const ERRORS: ErrorCodes = {
  10: ['publisher', 'a parameter is wrong'],
  11: ['publisher', 'a parameter is missing'],
  12: ['publisher', `the service is unknown or retired: ${MOVED}`],
  20: ['refused', 'access is denied'],
  21: ['refused', 'the key is suspended'],
  22: ['quota', "the day's quota is spent", endsAt(24)],
  23: ['quota', 'there were too many requests in a second', () => 60_000],
  30: ['refused', 'the key is unknown, or its application for this dataset is not approved or not active yet'],
  31: ['refused', 'the key has expired'],
  32: ['refused', "this server's address is not registered for the key"],
  33: ['refused', 'the request must be signed'],
};

/** The portal shows older keys both percent-encoded and plain, and takes either only when it is encoded once. */
export function portalKey(run: Pick<Run<unknown>, 'key'>, name: string): string {
  return percentDecode(run.key(name) ?? '');
}

function checked(listing: Listing, result: unknown, now?: number): Listing {
  const code = String(result).padStart(2, '0');
  if (result === '' || (code !== SUCCESS && code !== NO_ROWS)) {
    throw portalError('data.go.kr', result === '' ? undefined : code, ERRORS, now);
  }
  return code === NO_ROWS ? { rows: [] } : listing;
}

function listingIn(document: unknown, now?: number): Listing {
  const reply = valueAt(document, 'response') ?? valueAt(document, 'OpenAPI_ServiceResponse') ?? document;
  // Rows come bare or each inside {item}, one row comes without its list, and none as an empty text.
  const rows = [valueAt(reply, 'body', 'items') || []]
    .flat()
    .flatMap((entry) => valueAt(entry, 'item') ?? entry)
    .filter((fields) => fields && Object.keys(fields).length > 0);
  const listing: Listing = {
    rows: rows.map((fields, index) => [`record ${index + 1}`, fields]),
    total: countIn(valueAt(reply, 'body', 'totalCount')),
  };
  const code = valueAt(reply, 'cmmMsgHeader', 'returnReasonCode') ?? valueAt(reply, 'header', 'resultCode');
  if (checked(listing, code, now) === listing && rows.length === 0 && listing.total === undefined) {
    throw new UnreadableInput('it reports success, and has neither rows nor a count in the known shape');
  }
  return listing;
}

/** Reads a reply in any of the gateway's shapes. JSON replies may follow one another in a file. */
export async function readDataGoKr(input: Bytes, xmlRow = 'item', now?: number): Promise<Listing> {
  const { format, bytes } = await sniff(input);
  if (format === 'xml') {
    const envelope: XmlFields = {};
    const rows = await allRows(xmlRows(bytes, { row: xmlRow, envelope }));
    const listing = { rows, total: countIn(envelope.totalCount) };
    return checked(listing, envelope.returnReasonCode ?? envelope.resultCode, now);
  }
  if (format !== 'json') throw new UnreadableInput('it is neither JSON nor XML, which data.go.kr publishes');
  const listings: Listing[] = [];
  // The rows have no one place, so none is streamed, and each document is taken whole.
  const readEnvelope = (document: unknown): boolean => listings.push(listingIn(document, now)) > 0;
  await allRows(jsonRows(bytes, { path: [], readEnvelope }));
  return { rows: listings.flatMap(({ rows }) => rows), total: listings[0]?.total };
}

export interface Operation {
  path: string;
  /** The environment variable that replaces `path`, whose version number changes every year or so. */
  setting: string;
  xmlRow?: string;
}

export async function askDataGoKr(
  run: Run<unknown>,
  operation: Operation,
  query: RequestOptions['query'],
): Promise<Listing> {
  try {
    return await listingAt(run, operation, query);
  } catch (error) {
    if (isFaultOfReply(error)) error.message += ` (${operation.setting})`;
    throw error;
  }
}

async function listingAt(
  run: Run<unknown>,
  { path, setting, xmlRow }: Operation,
  query: RequestOptions['query'],
): Promise<Listing> {
  const address = `https://${HOST}/${(keyIn(run.env, setting) ?? path).replace(/^(?:https?:\/\/[^/]+)?\//, '')}`;
  const reply = await run.http.get(address, { query, accept: ERROR_STATUSES });
  try {
    const listing = await readDataGoKr(reply, xmlRow, run.now());
    if (reply.status < 300) return listing;
  } catch (error) {
    if (reply.status < 300 || error instanceof SourceFailure) throw error;
  }
  const answered = `${HOST} answered with HTTP ${reply.status}`;
  if (reply.status === 429) throw new SourceFailure('quota', answered);
  if (reply.status === 401 || reply.status === 403) throw new SourceFailure('refused', `${answered}: check the key`);
  throw new SourceFailure('publisher', `${answered}: ${MOVED}`);
}

/** Every row of an operation. An old date is no sign of the end, since the lists are not in date order. */
export function allOf(run: Run<unknown>, keyName: string, operation: Operation): Promise<Rows> {
  const query = { serviceKey: portalKey(run, keyName), type: 'json', numOfRows: PAGE_SIZE };
  return wholeList(PAGE_SIZE, (pageNo) => askDataGoKr(run, operation, { ...query, pageNo }));
}

export function dataGoKrService(keyName: string): Pick<Live, 'contract' | 'hosts' | 'imageHosts' | 'keys' | 'quota'> {
  return {
    contract: 'described',
    hosts: [HOST],
    imageHosts: [],
    keys: { required: [keyName] },
    quota: { perDay: 2000, gapMs: 200 },
  };
}
