import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { Refusal } from '@consumer-safety/core/api/refusal';
import type { FastifyError, FastifyReply } from 'fastify';
import { fieldsTooLarge } from './fields.ts';
import { SAFE_HEADERS } from './safe-headers.ts';

const CLIENT_LEFT = new Set(['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE']);

function refusalFor(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') return fieldsTooLarge();
  const status = error.statusCode ?? 500;
  if (status === 414) return new Refusal(414, 'uri_too_long', 'No id or case number is this long.');
  const code = (STATUS_CODES[status] ?? 'error').toLowerCase().replace(/\W+/g, '_');
  if (status < 500) return new Refusal(status, code, error.message.slice(0, 300));
  // A message can quote what a person sent, so only where it happened is logged.
  if (!CLIENT_LEFT.has(error.code))
    process.stderr.write(`${error.name} ${error.code ?? ''}\n${error.stack?.match(/^ +at .*$/gm)?.join('\n')}\n`);
  return new Refusal(status, code, 'The server failed. Try again.');
}

export function sendError(reply: FastifyReply, error: FastifyError | Refusal): void {
  const { status, code, message, retryAfterSeconds } = refusalFor(error);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  void reply.status(status).headers(SAFE_HEADERS).send({ error: { code, message } });
}

const UNREADABLE: Record<string, [number, string, string]> = {
  HPE_HEADER_OVERFLOW: [431, 'headers_too_large', 'The address and headers must be 16 KB or less.'],
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'request_timeout', 'The request took too long to arrive.'],
};

/** For what never became a request, so that it too is refused in the one form. */
export function refuseConnection(error: NodeJS.ErrnoException, socket: Socket): void {
  const [status, code, message] = UNREADABLE[error.code ?? ''] ?? [
    400,
    'bad_request',
    'This is not valid HTTP. Percent-encode the address as UTF-8.',
  ];
  const body = JSON.stringify({ error: { code, message } });
  const headers = {
    ...SAFE_HEADERS,
    'content-type': 'application/json',
    'content-length': body.length,
    connection: 'close',
  };
  const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  if (socket.writable) socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${head.join('')}\r\n${body}`);
  socket.destroy();
}
