import { randomFillSync } from 'node:crypto';
import { Refusal } from '@consumer-safety/core/api/refusal';
import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

// A mobile carrier puts thousands of people behind one address.
const REQUESTS_PER_MINUTE = 12_000;
const WINDOW_SECONDS = 60;
const SLOT_BITS = 20;
const SEEDS = 2;

/** Two seeds, and then the second at which each slot's window began, and its count. */
export function allocateRates(): SharedArrayBuffer {
  const buffer = new SharedArrayBuffer((SEEDS + 2 * 2 ** SLOT_BITS) * Uint32Array.BYTES_PER_ELEMENT);
  new Uint32Array(buffer).set(randomFillSync(new Uint32Array(SEEDS)));
  return buffer;
}

function slotOf(address: string, seed: number): number {
  let hash = seed;
  for (let at = 0; at < address.length; at++)
    hash = Math.imul(hash ^ (hash >>> 15) ^ address.charCodeAt(at), 0x9e3779b1);
  return SEEDS + 2 * (hash >>> (32 - SLOT_BITS));
}

/**
 * Counts one request in a table of fixed size that holds no address. An address has two slots and is judged by the
 * emptier, so that sharing one with a heavy client does not shut it out.
 */
export function countRequest(table: Uint32Array, address: string, now: number): { current: number; ttl: number } {
  const second = Math.floor(now / 1000);
  const least = { current: Number.POSITIVE_INFINITY, ttl: 0 };
  for (let turn = 0; turn < SEEDS; turn++) {
    const slot = slotOf(address, table[turn] as number);
    const began = Atomics.load(table, slot);
    const isOver = second >= began + WINDOW_SECONDS || second < began - 1;
    if (isOver && Atomics.compareExchange(table, slot, began, second) === began) Atomics.store(table, slot + 1, 0);
    const count = Atomics.add(table, slot + 1, 1) + 1;
    if (count < least.current) {
      least.current = count;
      least.ttl = ((isOver ? second : began) + WINDOW_SECONDS) * 1000 - now;
    }
  }
  return least;
}

function requestsPerMinute(setting: string | undefined): number | undefined {
  if (setting === 'off') return undefined;
  if (!setting) return REQUESTS_PER_MINUTE;
  if (!/^[1-9]\d*$/.test(setting)) throw new Error('RATE_LIMIT must be "off" or a number of requests a minute.');
  return Number(setting);
}

export async function limitRate(
  app: FastifyInstance,
  setting: string | undefined,
  rates: SharedArrayBuffer,
): Promise<void> {
  const max = requestsPerMinute(setting);
  if (!max) return;
  const table = new Uint32Array(rates);
  class SharedStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (address, done) => done(null, countRequest(table, address, Date.now()));
    child = (): FastifyRateLimitStore => this;
  }
  await app.register(rateLimit, {
    max,
    timeWindow: WINDOW_SECONDS * 1000,
    store: SharedStore,
    // A CDN would hand one client's figures to the next.
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(429, 'rate_limited', `Too many requests: the limit is ${max} a minute. Try again in ${after}.`),
  });
}
