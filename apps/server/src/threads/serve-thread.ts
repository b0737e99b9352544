// What each serving thread but the main one runs.
import { type MessagePort, parentPort, workerData } from 'node:worker_threads';
import { createServer } from '../server.ts';
import type { SegmentSource } from '../store/index/segment-cache.ts';
import { openStore } from '../store/open-store.ts';
import { closeTogether } from './close-together.ts';
import type { FromThread, ThreadData, ToThread } from './messages.ts';
import { shareConnections } from './share-connections.ts';

const port = parentPort as MessagePort;
const data = workerData as ThreadData;
const tell = (message: FromThread): void => port.postMessage(message);

const fromMainThread: SegmentSource = (segment) =>
  new Promise((resolve, reject) => {
    port.on('message', function hear(message: ToThread) {
      if (message.kind !== 'segment' || message.id !== segment.id) return;
      port.off('message', hear);
      if (message.buffer) resolve(message.buffer);
      else reject(new Error('The main thread could not load the search index.'));
    });
    tell({ kind: 'segment', segment });
  });

const store = await openStore(data.dataDir, process.env, fromMainThread);
const app = await createServer({ ...data, env: process.env, now: Date.now, store });
await app.ready();
port.on('message', async (message: ToThread) => {
  if (message.kind === 'listen') {
    shareConnections(app.server, message.connectionCounts, message.thread);
    closeTogether(app.server, message.meetings);
    // Node takes the descriptor in preference to the address, which only keeps Fastify from opening a second socket.
    const socket = { fd: message.fd, host: '127.0.0.1' };
    await app.listen(socket);
    tell({ kind: 'listening' });
  } else if (message.kind === 'close') {
    await app.close();
    process.exit();
  }
});
tell({ kind: 'ready' });
