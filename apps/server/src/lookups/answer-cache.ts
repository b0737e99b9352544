import { hash } from 'node:crypto';
import type { Lookup } from '@consumer-safety/connectors/kit/lookup';
import type { ContentStore } from '../store/content-store.ts';

const HOUR_MS = 3_600_000;
export const CACHE_SLOTS = 20_000;

export interface Answered<Answer> {
  answer?: Answer;
  at: number;
}

/**
 * A service's answers, in the store. Each question has one of a fixed number of slots and replaces what is there, so the
 * cache cannot grow and needs no sweeping. It is no log of what was asked: a slot holds a digest of its question, and
 * its time only to the hour.
 */
export class AnswerCache<Answer> {
  readonly #store: ContentStore;
  readonly #lookup: Lookup<Answer>;
  readonly #kind: string;

  constructor(store: ContentStore, lookup: Lookup<Answer>) {
    this.#store = store;
    this.#lookup = lookup;
    this.#kind = `answer:${lookup.id}`;
  }

  async get(question: string, now: number): Promise<Answered<Answer> | undefined> {
    const { slot, digest } = this.#placeOf(question);
    const kept = await this.#store.notes.get<Answered<Answer> & { digest: string }>(this.#kind, slot);
    if (kept?.digest !== digest) return undefined;
    const hours = this.#lookup.keepHours[kept.answer ? 'found' : 'missing'];
    return now < kept.at + hours * HOUR_MS ? { answer: kept.answer, at: kept.at } : undefined;
  }

  put(question: string, { answer, at }: Answered<Answer>): Promise<void> {
    const { slot, digest } = this.#placeOf(question);
    return this.#store.notes.put(this.#kind, slot, { digest, answer, at: at - (at % HOUR_MS) });
  }

  #placeOf(question: string): { slot: string; digest: string } {
    const digest = hash('sha256', `${this.#store.storeId} ${question}`, 'hex').slice(0, 24);
    return { slot: String(Number.parseInt(digest.slice(0, 8), 16) % CACHE_SLOTS), digest };
  }
}
