import { createHash, timingSafeEqual } from 'node:crypto';
import { Refusal } from '@consumer-safety/core/api/refusal';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { type Metric, type Sample, toPrometheusText } from './prometheus-text.ts';

const MAX_ROUTES = 64;
const UNMATCHED = 'unmatched';
const STATUSES = ['2xx', '3xx', '4xx', '5xx', '429'];
const BOUNDS_MS = [1, 2.5, 5, 10, 25, 50, 100, 250, 1000, 5000, 30_000, Number.POSITIVE_INFINITY];

// A route's counters: one for each status, one for each bound, and the microseconds spent.
const FIRST_BOUND = STATUSES.length;
const MICROSECONDS = FIRST_BOUND + BOUNDS_MS.length;
const WIDTH = MICROSECONDS + 1;

/** Plain counters, since a metrics library keeps each thread's figures apart and a scrape reaches only one thread. */
export function allocateCounts(): SharedArrayBuffer {
  return new SharedArrayBuffer(MAX_ROUTES * WIDTH * BigUint64Array.BYTES_PER_ELEMENT);
}

function requestMetrics(counts: BigUint64Array, starts: Map<string, number>): Metric[] {
  const [requests, durations]: [Sample[], Sample[]] = [[], []];
  for (const [route, start] of starts) {
    const read = (offset: number): number => Number(Atomics.load(counts, start + offset));
    if (STATUSES.every((_, offset) => read(offset) === 0)) continue;
    requests.push(...STATUSES.map((status, offset) => ({ labels: { route, status }, value: read(offset) })));
    let total = 0;
    for (const [index, bound] of BOUNDS_MS.entries()) {
      total += read(FIRST_BOUND + index);
      const le = Number.isFinite(bound) ? String(bound / 1000) : '+Inf';
      durations.push({ suffix: '_bucket', labels: { route, le }, value: total });
    }
    durations.push({ suffix: '_sum', labels: { route }, value: read(MICROSECONDS) / 1e6 });
    durations.push({ suffix: '_count', labels: { route }, value: total });
  }
  return [
    { name: 'http_requests_total', type: 'counter', help: 'Replies, by route and status.', samples: requests },
    { name: 'http_request_duration_seconds', type: 'histogram', help: 'Time to reply.', samples: durations },
  ];
}

function processMetrics(): Metric[] {
  const { user, system } = process.cpuUsage();
  const one = (name: string, type: Metric['type'], help: string, value: number): Metric => ({
    name,
    type,
    help,
    samples: [{ value }],
  });
  return [
    one('process_cpu_seconds_total', 'counter', 'Processor time of all threads.', (user + system) / 1e6),
    one('process_resident_memory_bytes', 'gauge', 'Resident memory.', process.memoryUsage.rss()),
    one('process_start_time_seconds', 'gauge', 'When the process started.', performance.timeOrigin / 1000),
  ];
}

function mayRead({ headers, socket }: FastifyRequest, token: string | undefined): boolean {
  const digest = (text: string): Buffer => createHash('sha256').update(text).digest();
  if (token) return timingSafeEqual(digest(headers.authorization ?? ''), digest(`Bearer ${token}`));
  const isProxied = headers['x-forwarded-for'] ?? headers.forwarded;
  return !isProxied && /^(?:::1$|(?:::ffff:)?127\.)/.test(socket.remoteAddress ?? '');
}

export interface MetricsOptions {
  counts: SharedArrayBuffer;
  token?: string;
  /** The service's own figures, read at each scrape. */
  own?(): Promise<Metric[]>;
}

/** Counts by route pattern only, so that no query, id or case number can reach a label. */
export function addMetrics(app: FastifyInstance, { counts: buffer, token, own }: MetricsOptions): void {
  const counts = new BigUint64Array(buffer);
  // Every thread declares the same routes in the same order, so they agree on each one's place.
  const starts = new Map([[UNMATCHED, 0]]);
  app.addHook('onRoute', ({ url }) => {
    if (!starts.has(url)) starts.set(url, starts.size * WIDTH);
    if (starts.size > MAX_ROUTES) throw new Error(`Metrics have room for ${MAX_ROUTES} routes.`);
  });

  app.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    const start = starts.get(request.routeOptions.url ?? UNMATCHED) ?? 0;
    Atomics.add(counts, start + (statusCode === 429 ? STATUSES.length - 1 : Math.floor(statusCode / 100) - 2), 1n);
    Atomics.add(counts, start + FIRST_BOUND + BOUNDS_MS.findIndex((bound) => elapsedTime <= bound), 1n);
    Atomics.add(counts, start + MICROSECONDS, BigInt(Math.round(elapsedTime * 1000)));
    done();
  });

  app.get('/metrics', async (request, reply) => {
    if (!mayRead(request, token))
      throw new Refusal(401, 'unauthorized', 'Metrics need METRICS_TOKEN, or without one a call from this machine.');
    const metrics = [...requestMetrics(counts, starts), ...processMetrics(), ...((await own?.()) ?? [])];
    return reply.type('text/plain; version=0.0.4; charset=utf-8').send(toPrometheusText(metrics));
  });
}
