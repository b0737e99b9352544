import { allocateShared } from '@consumer-safety/service/shared';
import { listen } from '../cli/listen.ts';
import { createServer } from '../server.ts';
import { openStore } from '../store/open-store.ts';
import type { ThreadData } from './messages.ts';
import { ServingThreads } from './serving-threads.ts';

export interface StartOptions extends ThreadData {
  host: string;
  port: number;
  threads: number;
  threadScript: URL;
}

/** Returns the server's address once every thread answers on it. */
export async function startServer({ host, port, threads, threadScript, ...options }: StartOptions): Promise<string> {
  const data = { ...options, shared: allocateShared() };
  const store = await openStore(data.dataDir);
  // The main thread goes first, so that a wrong setting is reported once.
  const app = await createServer({ ...data, env: process.env, now: Date.now, store }).catch(async (error: unknown) => {
    await store.close();
    throw error;
  });
  const others = new ServingThreads(threadScript, threads - 1, data, store);
  let closed: Promise<void> | undefined;
  app.addHook('preClose', async () => {
    closed = others.close();
  });
  app.addHook('onClose', async () => closed);
  await others.ready;
  const address = await listen(app, { host, port });
  await others.join(app.server);
  return address;
}
