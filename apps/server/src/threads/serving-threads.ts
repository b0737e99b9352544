import { once } from 'node:events';
import type { Server } from 'node:net';
import { Worker } from 'node:worker_threads';
import type { ContentStore } from '../store/content-store.ts';
import { allocateMeetings, closeTogether } from './close-together.ts';
import type { FromThread, ThreadData, ToThread } from './messages.ts';
import { allocateConnectionCounts, shareConnections } from './share-connections.ts';

// A request's objects die young, so V8's default of eight times this room buys no speed. The lower the limit on old
// objects, the less garbage V8 lets pile up among them. A thread keeps about 35 MB, since the index is not among them.
const resourceLimits = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 512 };

const tell = (worker: Worker, message: ToThread): void => worker.postMessage(message);

function heard(worker: Worker, kind: FromThread['kind']): Promise<void> {
  return new Promise((resolve) => worker.on('message', (message: FromThread) => message.kind === kind && resolve()));
}

/**
 * Threads that serve beside the main one. Unlike processes they share one copy of the search index, and they accept
 * from the main thread's own socket. A thread's error is left unhandled, and so ends the process as any crash does.
 */
export class ServingThreads {
  readonly ready: Promise<unknown>;
  readonly #workers: Worker[];

  constructor(script: URL, count: number, workerData: ThreadData, store: ContentStore) {
    this.#workers = Array.from({ length: count }, () => new Worker(script, { workerData, resourceLimits }));
    for (const worker of this.#workers) {
      worker.on('message', async (message: FromThread) => {
        if (message.kind !== 'segment') return;
        // Catching up first lets go of the segments that this one replaces.
        const buffer = await store
          .generation()
          .then(() => store.segments.get(message.segment))
          .catch(() => undefined);
        tell(worker, { kind: 'segment', id: message.segment.id, buffer });
      });
    }
    this.ready = Promise.all(this.#workers.map((worker) => heard(worker, 'ready')));
  }

  async join(server: Server): Promise<void> {
    // Node 20 has no `reusePort`, and no public way to read the descriptor.
    const { fd } = (server as Server & { _handle: { fd: number } })._handle;
    const connectionCounts = allocateConnectionCounts(this.#workers.length + 1);
    shareConnections(server, connectionCounts, this.#workers.length);
    const meetings = allocateMeetings(this.#workers.length + 1);
    closeTogether(server, meetings);
    for (const [thread, worker] of this.#workers.entries())
      tell(worker, { kind: 'listen', fd, connectionCounts, meetings, thread });
    await Promise.all(this.#workers.map((worker) => heard(worker, 'listening')));
  }

  /** Each finishes what it has in flight. */
  async close(): Promise<void> {
    for (const worker of this.#workers) tell(worker, { kind: 'close' });
    await Promise.all(this.#workers.map((worker) => once(worker, 'exit')));
  }
}
