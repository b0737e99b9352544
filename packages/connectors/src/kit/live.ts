import type { Contract } from '@consumer-safety/core/api/sources';
import type { ContentItem } from '@consumer-safety/core/content/item';
import type { Http } from './http.ts';
import type { Environment, KeyNames } from './settings.ts';
import type { RowResult } from './source.ts';

export interface Limits {
  /** For one request, to its last byte. */
  requestSeconds: number;
  /** Of one reply, once decompressed. */
  replyBytes: number;
  /** A run that lasts longer stops, and the next one goes on from its checkpoint. */
  runMinutes: number;
}

const DEFAULT_LIMITS: Limits = { requestSeconds: 60, replyBytes: 20_000_000, runMinutes: 15 };

export const limitsOf = (live: Live): Limits => ({ ...DEFAULT_LIMITS, ...live.limits });

export interface Quota {
  /** Requests in a day, counted across runs and servers. The day turns at midnight in Seoul. */
  perDay?: number;
  /** The least time between two requests. */
  gapMs?: number;
  /** Sources that name the same key here run one at a time, for a publisher that allows a key one request at once. */
  sharedKey?: string;
}

export interface Run<Checkpoint> {
  http: Http;
  /** That of the last page stored, by this source's previous run, however it ended. Undefined at first. */
  checkpoint: Checkpoint | undefined;
  now(): number;
  /** One of the source's `keys`, trimmed; undefined if it is not set. */
  key(name: string): string | undefined;
  /** For settings that are no secret, such as a path whose version number changes. */
  env: Environment;
  /** The record as it is stored now, which can spare a call for its details. */
  stored(id: string): Promise<ContentItem | undefined>;
}

export interface Page<Checkpoint> {
  rows: RowResult[];
  /** JSON, stored once the rows are. Where it is left out, the previous one stays. */
  checkpoint?: Checkpoint;
  /**
   * Names the list that the rows belong to, so that a run in which it has shrunk sharply fails before it is written.
   * Give the publisher's `total` where the list spans pages. Without one, the page must be the whole list.
   */
  list?: { name: string; total?: number };
  /**
   * The newest records are all in, so the source is fresh even if its time or quota ends among the older ones. A run
   * that reaches its end need not say so.
   */
  caughtUp?: boolean;
  /** The rows were there before their list was first read, so an undated one is not new. */
  backlog?: boolean;
  /** A part of the source failed, such as the key of one category. The run goes on, and ends as this failure. */
  failure?: Error;
}

/** How a source is kept fresh from its publisher's service. */
export interface Live<Checkpoint = unknown> {
  contract: Contract;
  /** Every host that it may ask or be redirected to, as `URL.host` spells it. `*.example.org` takes in subdomains. */
  hosts: readonly string[];
  /** The hosts of its records' `imageUrl`, written likewise. */
  imageHosts: readonly string[];
  keys?: KeyNames;
  everyMinutes: number;
  /** Hours of the day in Seoul in which the service refuses, such as 9 to 19. No scheduled run starts in them. */
  closedHours?: { from: number; to: number };
  /** How long after its last success the source counts as stale: by default three intervals, and at least two days. */
  staleAfterHours?: number;
  quota?: Quota;
  limits?: Partial<Limits>;
  /** Whether a record that leaves a whole `list` has been taken back. Most lists just drop what is old. */
  absenceMeansWithdrawn?: boolean;
  /**
   * Fetches pages, newest first. Each is stored before the next is asked for. Throw `SourceFailure` for a publisher's
   * error, also one sent with HTTP 200, and `UnreadableInput` for a reply of an unknown shape.
   */
  pages(run: Run<Checkpoint>): AsyncIterable<Page<Checkpoint>>;
}

/** `Array.fromAsync`, which Node 20 lacks. */
export async function allRows<Row>(stream: AsyncIterable<Row>): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const row of stream) rows.push(row);
  return rows;
}

export function idsIn(rows: RowResult[]): string[] {
  return rows.flatMap((row) => ('item' in row ? row.item.id : []));
}

/** The rows as ones that add a missing record, and leave a stored one as it is. */
export function asSummaries(rows: RowResult[]): RowResult[] {
  return rows.map((row) => ('item' in row ? { ...row, summary: true } : row));
}
