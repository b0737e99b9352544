import { STATUS_CODES } from 'node:http';
import { Refusal } from '@consumer-safety/core/api/refusal';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import { MAX_FIELDS_BYTES } from './uploads.ts';

export type Environment = Record<string, string | undefined>;

// A mobile carrier puts thousands of people behind one address.
const REQUESTS_PER_MINUTE = 12_000;
const SLOWEST_UPLOAD_MS = 15 * 60_000;
// An id of 200 Korean syllables, percent-encoded.
const MAX_PARAMETER_LENGTH = 2000;

function requestsPerMinute(setting: string | undefined): number | undefined {
  if (setting === 'off') return undefined;
  if (!setting) return REQUESTS_PER_MINUTE;
  if (!/^[1-9]\d*$/.test(setting)) throw new Error('RATE_LIMIT must be "off" or a number of requests a minute.');
  return Number(setting);
}

function sendError(reply: FastifyReply, error: FastifyError | Refusal): void {
  const status = error instanceof Refusal ? error.status : (error.statusCode ?? 500);
  const known = error instanceof Refusal || status < 500;
  // A message can quote what a person sent, so only where it happened is logged.
  const clientLeft = error.code === 'ECONNRESET' || error.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (!known && !clientLeft)
    process.stderr.write(`${error.name} ${error.code ?? ''}\n${error.stack?.match(/^ +at .*$/gm)?.join('\n')}\n`);
  if (error instanceof Refusal && error.retryAfterSeconds) reply.header('retry-after', error.retryAfterSeconds);
  const code =
    error instanceof Refusal ? error.code : (STATUS_CODES[status] ?? 'error').toLowerCase().replace(/\W+/g, '_');
  void reply
    .status(status)
    .header('cache-control', 'no-store')
    .send({ error: { code, message: known ? error.message : 'The server failed. Try again.' } });
}

/** A Fastify instance that logs no request, answers every error in one form, and limits each client's rate. */
export async function createHttpService(env: Environment): Promise<FastifyInstance> {
  const app = Fastify({
    trustProxy: env.TRUST_PROXY || false,
    routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH },
    bodyLimit: MAX_FIELDS_BYTES,
    requestTimeout: SLOWEST_UPLOAD_MS,
    forceCloseConnections: 'idle',
    frameworkErrors: (error, _request, reply) => sendError(reply, error),
  });
  app.setErrorHandler((error: FastifyError, _request, reply) => sendError(reply, error));
  app.setNotFoundHandler((_request, reply) =>
    sendError(reply, new Refusal(404, 'not_found', 'There is no such path.')),
  );

  const max = requestsPerMinute(env.RATE_LIMIT);
  if (max) {
    await app.register(rateLimit, {
      max,
      timeWindow: 60_000,
      errorResponseBuilder: (_request, { after }) =>
        new Refusal(429, 'rate_limited', `Too many requests. Try again in ${after}.`),
    });
  }
  return app;
}
