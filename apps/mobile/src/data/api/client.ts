import { ErrorReplySchema } from '@consumer-safety/core/api/error';
import { Refusal } from '@consumer-safety/core/api/refusal';
import * as v from 'valibot';
import { apiAddress } from '../../platform/api-address';

const TIMEOUT_MS = 5000;
/** For large downloads that no screen is waiting on. */
export const BULK_TIMEOUT_MS = 120_000;

export type QueryParams = Record<string, string | number | readonly string[] | undefined>;

/** An answer that is neither the reply nor our own form of error, such as a proxy's page, is a failure and no refusal. */
export function readAnswer<T>(
  schema: v.GenericSchema<unknown, T>,
  status: number,
  text: string,
  retryAfter: string | null,
): T {
  const body: unknown = JSON.parse(text);
  if (status >= 200 && status < 300) return v.parse(schema, body);
  const { error } = v.parse(ErrorReplySchema, body);
  throw new Refusal(status, error.code, error.message, Number(retryAfter) || undefined);
}

interface CallOptions {
  params?: QueryParams;
  timeoutMs?: number;
  headers?: Record<string, string>;
  /** Posted as JSON. */
  body?: object;
}

export function apiUrl(path: string, params: QueryParams = {}): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(params)) {
    for (const each of [value ?? []].flat()) query.append(name, String(each));
  }
  const text = query.toString();
  return `${apiAddress()}${path}${text && `?${text}`}`;
}

/** The time limit covers the whole reply, since a server can hang after its headers. */
export async function callApi<T>(
  path: string,
  schema: v.GenericSchema<unknown, T>,
  { params, timeoutMs = TIMEOUT_MS, headers, body }: CallOptions = {},
): Promise<T> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeoutMs);
  try {
    const reply = await fetch(apiUrl(path, params), {
      signal: abort.signal,
      credentials: 'omit',
      headers,
      ...(body && { method: 'POST', body: JSON.stringify(body), headers: { 'content-type': 'application/json' } }),
    });
    return readAnswer(schema, reply.status, await reply.text(), reply.headers.get('retry-after'));
  } finally {
    clearTimeout(timer);
  }
}
