import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

const HEADERS = { 'access-control-allow-origin': '*', 'access-control-expose-headers': 'retry-after' };

/** No call relies on a cookie, so any page may read the API, such as the app under its development server. */
export async function allowAnyOrigin(app: FastifyInstance): Promise<void> {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(HEADERS);
    done();
  });
  // In a scope of its own the plugin answers only preflights. On every call it would take a twentieth of a search's time.
  await app.register(async (scope) => scope.register(cors));
}
