import { ErrorReplySchema } from '@consumer-safety/core/api/error';
import * as v from 'valibot';
import { apiAddress } from '../../platform/api-address';

const TIMEOUT_MS = 5000;
/** For large downloads that no screen is waiting on. */
export const BULK_TIMEOUT_MS = 120_000;

export type QueryParams = Record<string, string | number | readonly string[] | undefined>;

/** The backend answered, with an error. Any other failure means that it could not be reached or understood. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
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
export async function getJson<T>(
  path: string,
  schema: v.GenericSchema<unknown, T>,
  { params, timeoutMs = TIMEOUT_MS }: { params?: QueryParams; timeoutMs?: number } = {},
): Promise<T> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeoutMs);
  try {
    const reply = await fetch(apiUrl(path, params), { signal: abort.signal, credentials: 'omit' });
    const body: unknown = await reply.json();
    if (reply.ok) return v.parse(schema, body);
    const { error } = v.parse(ErrorReplySchema, body);
    throw new ApiError(reply.status, error.code, error.message);
  } finally {
    clearTimeout(timer);
  }
}
