import type { Server } from 'node:net';

// A thread that is stuck must not keep the others from ever closing.
const PATIENCE_MS = 10_000;

/** How many threads have yet to reach each of the two meetings. */
export function allocateMeetings(threads: number): Int32Array {
  return new Int32Array(new SharedArrayBuffer(2 * Int32Array.BYTES_PER_ELEMENT)).fill(threads);
}

function meet(meetings: Int32Array, meeting: number): void {
  Atomics.sub(meetings, meeting, 1);
  Atomics.notify(meetings, meeting);
  for (let awaited = Atomics.load(meetings, meeting); awaited > 0; awaited = Atomics.load(meetings, meeting)) {
    if (Atomics.wait(meetings, meeting, awaited, PATIENCE_MS) === 'timed-out') return;
  }
}

/**
 * Every thread closes the same descriptor. The first frees its number, so a later one could close whatever had taken
 * that number since, such as a request on its way to an intake. So all of them stand still until all have closed it.
 */
export function closeTogether(server: Server, meetings: Int32Array): void {
  const close = server.close.bind(server);
  server.close = (done) => {
    meet(meetings, 0);
    close(done);
    meet(meetings, 1);
    return server;
  };
}
