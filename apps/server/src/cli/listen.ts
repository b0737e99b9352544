import type { FastifyInstance } from 'fastify';

/** Starts the service and returns its address. A signal lets the requests in flight finish. */
export async function listen(app: FastifyInstance, { host, port }: { host: string; port: number }): Promise<string> {
  try {
    const address = await app.listen({ host, port });
    let closing: Promise<unknown> | undefined;
    // A signal often comes twice: from the terminal or the supervisor, and again from npx, which passes it on.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= app.close()));
    return address;
  } catch (cause) {
    await app.close();
    if ((cause as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${port} is in use. Choose another with --port.`, { cause });
  }
}
