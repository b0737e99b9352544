import { setTimeout as delay, setImmediate as nextTurn } from 'node:timers/promises';
import { SourceFailure } from './failure.ts';
import { redact } from './redact.ts';
import { type Bytes, UnreadableInput } from './source.ts';

const USER_AGENT = 'ConsumerSafetyInformation/0.1 (recall aggregator)';
const MAX_REDIRECTS = 5;
const MAX_WAITS = 2;
const CHUNK_BYTES = 65_536;
const CLOSED_CONNECTION = ['UND_ERR_SOCKET', 'ECONNRESET'];
const REDIRECTS = [301, 302, 303, 307, 308];

export interface RequestOptions {
  /** Added to the address, each value encoded once. Undefined ones are left out. */
  query?: Record<string, string | number | undefined>;
  headers?: Record<string, string>;
  /** Statuses outside 2xx whose reply the caller wants to read. Any other is a `SourceFailure`. */
  accept?: readonly number[];
}

/** A whole reply. It can be read again, and as `Bytes` it goes straight into a source's `read`. */
export interface Reply extends Bytes {
  status: number;
  headers: Headers;
  body: Buffer;
  text(): string;
  /** Throws `UnreadableInput` if it is not JSON. */
  json(): unknown;
}

export interface Http {
  /** Throws `SourceFailure`, whose message holds no key, and of the address only its host. */
  get(address: string, options?: RequestOptions): Promise<Reply>;
}

export interface HttpSettings {
  hosts: readonly string[];
  requestSeconds: number;
  replyBytes: number;
  /** Takes every request in place of the hosts, under the same path. See `mirrorOf`. */
  mirror?: URL;
  secrets?: readonly string[];
  /** A `Retry-After` up to this long is waited out. A longer one fails, with the wait in `waitMs`. */
  patienceSeconds?: number;
  /** Runs before every request sent, redirects included: the place to count and pace them. */
  beforeRequest?(): Promise<void>;
  signal?: AbortSignal;
}

export function isAmongHosts(url: URL, hosts: readonly string[]): boolean {
  const fits = (host: string): boolean =>
    host.startsWith('*.') ? `.${url.host}`.endsWith(host.slice(1)) : url.host === host;
  return /^https?:$/.test(url.protocol) && hosts.some(fits);
}

function retryAfterMs(headers: Headers): number | undefined {
  const value = headers.get('retry-after')?.trim() ?? '';
  const wait = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Number.isNaN(wait) ? undefined : Math.max(wait, 0);
}

function replyOf({ status, headers }: Response, body: Buffer): Reply {
  const text = (): string => new TextDecoder().decode(body);
  return {
    status,
    headers,
    body,
    text,
    json() {
      try {
        return JSON.parse(text());
      } catch {
        throw new UnreadableInput('it is not valid JSON, which this source publishes');
      }
    },
    async *[Symbol.asyncIterator]() {
      for (let at = 0; at < body.length; at += CHUNK_BYTES) {
        // Parsing a long reply must not keep other sources' replies and timers waiting.
        if (at > 0) await nextTurn();
        yield body.subarray(at, at + CHUNK_BYTES);
      }
    },
  };
}

function failureOf({ status, headers }: Reply, host: string): SourceFailure {
  const kind = status === 429 ? 'quota' : status === 401 || status === 403 ? 'refused' : 'publisher';
  return new SourceFailure(kind, `${host} answered with HTTP ${status}`, retryAfterMs(headers));
}

export function createHttp(settings: HttpSettings): Http {
  const { hosts, mirror, secrets = [], requestSeconds, replyBytes, patienceSeconds = 0, signal } = settings;

  function sentTo(url: URL): string {
    if (!mirror || url.origin === mirror.origin) return url.href;
    return `${mirror.origin}${mirror.pathname.replace(/\/$/, '')}${url.pathname}${url.search}`;
  }

  function allowed(address: string, from?: URL): URL {
    if (!URL.canParse(address, from?.href)) throw new SourceFailure('unreadable', 'it gave a link that is no address');
    const url = new URL(address, from);
    if (url.origin === mirror?.origin) return url;
    if (!isAmongHosts(url, hosts)) {
      const host = redact(url.host || url.protocol, secrets);
      throw new SourceFailure('refused', `it leads to ${host}, which is not one of this source's hosts`);
    }
    // A key must not follow a redirect out of https.
    if (from?.protocol === 'https:' && secrets.length > 0) url.protocol = 'https:';
    return url;
  }

  async function exchange(url: URL, headers?: Record<string, string>, isRetry = false): Promise<Reply> {
    await settings.beforeRequest?.();
    signal?.throwIfAborted();
    // Node 20 can collect an `AbortSignal.timeout` inside `AbortSignal.any` before it fires.
    const ending = new AbortController();
    const end = (): void => ending.abort();
    const timer = setTimeout(end, requestSeconds * 1000);
    signal?.addEventListener('abort', end);
    try {
      const response = await fetch(sentTo(url), {
        headers: { 'user-agent': USER_AGENT, ...headers },
        redirect: 'manual',
        signal: ending.signal,
      });
      const chunks: Uint8Array[] = [];
      let size = 0;
      for await (const chunk of response.body ?? []) {
        size += chunk.length;
        if (size > replyBytes) {
          throw new SourceFailure('too-large', `${url.host} sent more than the limit of ${replyBytes} bytes`);
        }
        chunks.push(chunk);
      }
      return replyOf(response, Buffer.concat(chunks));
    } catch (error) {
      signal?.throwIfAborted();
      if (error instanceof SourceFailure) throw error;
      if (ending.signal.aborted) {
        throw new SourceFailure('timeout', `${url.host} did not answer in full within ${requestSeconds} s`);
      }
      // The transport's own message can quote the address or a header, so only its code is passed on.
      const code = (error as { cause?: { code?: string } }).cause?.code ?? 'no reply';
      // A server may close a kept-alive connection just as the next request goes out on it.
      if (!isRetry && CLOSED_CONNECTION.includes(code)) return exchange(url, headers, true);
      throw new SourceFailure('unreachable', `${url.host} could not be reached, or broke off (${code})`);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', end);
    }
  }

  return {
    async get(address, { query = {}, headers, accept = [] } = {}) {
      let url = allowed(address);
      for (const [name, value] of Object.entries(query)) {
        if (value !== undefined) url.searchParams.append(name, String(value));
      }
      for (let redirects = 0, waits = 0; ; ) {
        const reply = await exchange(url, headers);
        if (reply.status < 300 || accept.includes(reply.status)) return reply;
        const location = reply.headers.get('location');
        if (location && REDIRECTS.includes(reply.status)) {
          if (++redirects > MAX_REDIRECTS) throw new SourceFailure('publisher', `${url.host} redirects in a circle`);
          url = allowed(location, url);
          continue;
        }
        const failure = failureOf(reply, url.host);
        const { waitMs = Number.POSITIVE_INFINITY } = failure;
        if (waitMs > patienceSeconds * 1000 || ++waits > MAX_WAITS) throw failure;
        await delay(waitMs, undefined, { signal });
      }
    },
  };
}
