import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as http, type IncomingMessage } from 'node:http';
import { request as https } from 'node:https';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { ErrorReplySchema } from '@consumer-safety/core/api/error';
import { Refusal } from '@consumer-safety/core/api/refusal';
import type { Upload } from '@consumer-safety/service/uploads';
import * as v from 'valibot';

const SILENCE_LIMIT_MS = 25_000;

export interface Outgoing {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body: Iterable<string> | AsyncIterable<string | Buffer>;
}

export function asJson(fields: object): Outgoing {
  const text = JSON.stringify(fields);
  return {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-length': String(Buffer.byteLength(text)) },
    body: [text],
  };
}

/** Files pass through chunk by chunk. Their names are left behind: they can be personal, and the intake goes by content. */
export function asMultipart({ fields, files }: Upload, headers: Record<string, string> = {}): Outgoing {
  const boundary = randomUUID();
  async function* body(): AsyncGenerator<string | Buffer> {
    yield `--${boundary}\r\nContent-Disposition: form-data; name="request"\r\n\r\n${JSON.stringify(fields)}\r\n`;
    for await (const file of files) {
      yield `--${boundary}\r\nContent-Disposition: form-data; name="attachments"; filename="file"\r\nContent-Type: application/octet-stream\r\n\r\n`;
      yield* file;
      yield '\r\n';
    }
    yield `--${boundary}--\r\n`;
  }
  return {
    method: 'POST',
    headers: { ...headers, 'content-type': `multipart/form-data; boundary=${boundary}` },
    body: body(),
  };
}

// Not fetch, which keeps a copy of a streamed body in case it is redirected.
async function exchange(
  url: string,
  { method, headers, body }: Outgoing,
): Promise<{ reply: IncomingMessage; content: unknown }> {
  const call = (url.startsWith('https:') ? https : http)(url, { method, headers, timeout: SILENCE_LIMIT_MS });
  call.on('timeout', () => call.destroy());
  const answered = once(call, 'response') as Promise<[IncomingMessage]>;
  // An intake may refuse before it has read everything, and a refusal of ours may cut the sending short.
  const sent = pipeline(body, call).then(() => answered);
  const [reply] = await Promise.race([answered, sent]).catch((error: unknown) =>
    sent.then(() => Promise.reject(error)),
  );
  return { reply, content: await json(reply) };
}

/** Passes one call to an intake, and its answer back. Nothing of either is stored or logged. */
export async function relay<T>(url: string, outgoing: Outgoing, schema: v.GenericSchema<unknown, T>): Promise<T> {
  try {
    const { reply, content } = await exchange(url, outgoing);
    const status = reply.statusCode ?? 502;
    if (status < 300) return v.parse(schema, content);
    const { error } = v.parse(ErrorReplySchema, content);
    throw new Refusal(status, error.code, error.message, Number(reply.headers['retry-after']) || undefined);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    // A 5xx keeps the request queued on the phone, which is right whenever it may have arrived.
    throw new Refusal(502, 'intake_unreachable', "The body's intake did not answer. Try again.");
  }
}
