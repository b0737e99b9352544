import type { FastifyInstance } from 'fastify';

// Under the 30 seconds that supervisors commonly wait before they kill.
const GRACE_MS = 25_000;
const SWEEP_MS = 50;

/** Makes `close` wait for the requests in flight and no longer: a kept-alive connection would otherwise hold it open. */
export function drainOnClose(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS).unref();
    const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    app.server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}
