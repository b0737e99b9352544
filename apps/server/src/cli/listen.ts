import type { FastifyInstance } from 'fastify';

/** Starts the service and returns its address. A signal lets the requests in flight finish. */
export async function listen(app: FastifyInstance, { host, port }: { host: string; port: number }): Promise<string> {
  try {
    const address = await app.listen({ host, port });
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
    return address;
  } catch (cause) {
    await app.close();
    if ((cause as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${port} is in use. Choose another with --port.`, { cause });
  }
}
