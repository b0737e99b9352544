import type { Server } from 'node:net';

const LONGEST_PAUSE_MS = 1;

export function allocateConnectionCounts(threads: number): Int32Array {
  return new Int32Array(new SharedArrayBuffer(threads * Int32Array.BYTES_PER_ELEMENT));
}

/**
 * Whichever thread is awake would accept a whole burst, such as a proxy's pool, and keep it while the others idle. So
 * one that is ahead pauses until the one with the fewest has taken the next.
 */
export function shareConnections(server: Server, counts: Int32Array, thread: number): void {
  server.on('connection', (socket) => {
    socket.once('close', () => Atomics.sub(counts, thread, 1));
    const own = Atomics.add(counts, thread, 1) + 1;
    Atomics.notify(counts, thread);
    const fewest = Math.min(...counts);
    const behind = counts.indexOf(fewest);
    if (own > fewest + 1 && behind >= 0) Atomics.wait(counts, behind, fewest, LONGEST_PAUSE_MS);
  });
}
