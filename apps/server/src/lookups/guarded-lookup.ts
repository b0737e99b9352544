import { SourceFailure } from '@consumer-safety/connectors/kit/failure';
import { createHttp } from '@consumer-safety/connectors/kit/http';
import type { Lookup } from '@consumer-safety/connectors/kit/lookup';
import { redact } from '@consumer-safety/connectors/kit/redact';
import { type Environment, keyIn, mirrorOf } from '@consumer-safety/connectors/kit/settings';
import type { ContentStore } from '../store/content-store.ts';
import { AnswerCache, type Answered } from './answer-cache.ts';
import { sharedRate } from './shared-rate.ts';

/** Longer than a person waits for it, so that a slow answer is in the cache when they try again. */
const REQUEST_SECONDS = 10;
const REPLY_BYTES = 1_000_000;
const MAX_WAITING = 50;
const FAILURES_BEFORE_REST = 3;
const REST_MS = 30_000;

export interface LookupSettings {
  store: ContentStore;
  env: Environment;
  now(): number;
  /** Ends the requests that are under way. */
  signal: AbortSignal;
  warn(line: string): void;
}

/** Asks a service through its cache and within its rate, and leaves it alone for a while when it keeps failing. */
export function guardedLookup<Answer>(
  lookup: Lookup<Answer>,
  { store, env, now, signal, warn }: LookupSettings,
): (question: string) => Promise<Answered<Answer>> {
  const key = (lookup.keyName && keyIn(env, lookup.keyName)) ?? '';
  const secrets = key ? [key] : [];
  const limits = { requestSeconds: REQUEST_SECONDS, replyBytes: REPLY_BYTES };
  const http = createHttp({ ...limits, hosts: lookup.hosts, mirror: mirrorOf(env, lookup.id), secrets, signal });
  const contact = keyIn(env, 'OPERATOR_EMAIL');
  const cache = new AnswerCache(store, lookup);
  const mayAsk = sharedRate(store, lookup, now);
  const waiting = new Map<string, Promise<Answered<Answer>>>();
  let failures = 0;
  let restUntil = 0;

  function noteFailure(error: unknown): void {
    const known = error instanceof SourceFailure ? error : undefined;
    if (signal.aborted || now() < restUntil || (++failures < FAILURES_BEFORE_REST && !known?.waitMs)) return;
    const restMs = known?.waitMs || REST_MS;
    restUntil = now() + restMs;
    // Any other error can quote the reply, and with it the code that a person asked about.
    const cause = known ? redact(known.message, secrets) : 'its reply is not in the known shape';
    warn(`${lookup.id} is not asked for ${Math.ceil(restMs / 1000)} s: ${cause}`);
  }

  async function askService(question: string): Promise<Answered<Answer>> {
    if (!(await mayAsk())) throw new Error(`${lookup.id} is at its rate`);
    try {
      const answer = await lookup.ask(question, { http, key, contact, now: now() });
      if (key && JSON.stringify(answer ?? '').includes(key)) throw new Error(`${lookup.id} echoed its key`);
      failures = 0;
      return { answer, at: now() };
    } catch (error) {
      noteFailure(error);
      throw error;
    }
  }

  return async (question) => {
    const known = (await cache.get(question, now())) ?? waiting.get(question);
    if (known) return known;
    if (now() < restUntil || waiting.size >= MAX_WAITING) throw new Error(`${lookup.id} is resting`);
    const asked = askService(question);
    waiting.set(question, asked);
    // The person does not wait for the cache's write, and if that fails the service is only asked again.
    void asked
      .then((answered) => cache.put(question, answered))
      .catch(() => undefined)
      .finally(() => waiting.delete(question));
    return asked;
  };
}
