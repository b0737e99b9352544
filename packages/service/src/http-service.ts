import { Refusal } from '@consumer-safety/core/api/refusal';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyRequest } from 'fastify';
import { drainOnClose } from './drain.ts';
import { refuseConnection, sendError } from './errors.ts';
import { MAX_FIELDS_BYTES, readFields } from './fields.ts';
import { addMetrics } from './metrics.ts';
import type { Metric } from './prometheus-text.ts';
import { limitRate } from './rate-limit.ts';
import { SAFE_HEADERS } from './safe-headers.ts';
import { allocateShared, type Shared } from './shared.ts';

export type Environment = Record<string, string | undefined>;

const SLOWEST_UPLOAD_MS = 15 * 60_000;
// An id of 200 Korean syllables, percent-encoded.
const MAX_PARAMETER_LENGTH = 2000;

export interface ServiceOptions {
  /** Needed only where the service runs on several threads. */
  shared?: Shared;
  metrics?(): Promise<Metric[]>;
}

/**
 * A Fastify instance that logs no request, answers every error in one form, limits each client's rate, serves
 * `/metrics`, and on `close` finishes what is in flight.
 */
export async function createHttpService(
  env: Environment,
  { shared = allocateShared(), metrics }: ServiceOptions = {},
): Promise<FastifyInstance> {
  // These look like a switch or a count of hops, but would be read as addresses.
  if (/^(?:true|false|yes|on|off|\d+)$/i.test(env.TRUST_PROXY ?? ''))
    throw new Error('TRUST_PROXY must list the addresses of your proxies, such as 127.0.0.1,10.0.0.0/8.');
  const app = Fastify({
    trustProxy: env.TRUST_PROXY || false,
    routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH },
    bodyLimit: MAX_FIELDS_BYTES,
    requestTimeout: SLOWEST_UPLOAD_MS,
    forceCloseConnections: 'idle',
    // A request that is already on an open connection is answered, with `Connection: close`.
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => sendError(reply, error),
    clientErrorHandler: refuseConnection,
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SAFE_HEADERS);
    done();
  });
  app.addContentTypeParser(
    ['application/json', 'text/plain'],
    { parseAs: 'buffer' },
    async (_request: FastifyRequest, body: Buffer) => readFields(body, 'body'),
  );
  app.setErrorHandler((error: FastifyError, _request, reply) => sendError(reply, error));
  await limitRate(app, env.RATE_LIMIT, shared.rates);
  app.setNotFoundHandler({ preHandler: app.hasDecorator('rateLimit') ? app.rateLimit() : [] }, (_request, reply) =>
    sendError(reply, new Refusal(404, 'not_found', 'There is no such path.')),
  );
  addMetrics(app, { counts: shared.counts, token: env.METRICS_TOKEN, own: metrics });
  drainOnClose(app);
  return app;
}
