import { SourceFailure } from '@consumer-safety/connectors/kit/failure';
import { untilHour } from '@consumer-safety/connectors/kit/seoul-clock';
import { type Day, dayInSeoul } from '@consumer-safety/core/values/day';
import type { Notes } from '../store/content-store.ts';

/** The kind of note that holds a source's requests of the day, by source id. */
const REQUESTS = 'sync-requests';
// The rest is kept for the day's new records.
const SHARE_FOR_OLD_RECORDS = 0.8;

/** Counts a source's requests. Only the holder of the source's lease uses it. */
export class DailyQuota {
  readonly #notes: Notes;
  readonly #sourceId: string;
  readonly #perDay: number | undefined;

  constructor(notes: Notes, sourceId: string, perDay: number | undefined) {
    this.#notes = notes;
    this.#sourceId = sourceId;
    this.#perDay = perDay;
  }

  /** Counted before the request is sent, so that a crash cannot lose it. */
  async spendOne(now: number): Promise<void> {
    if (this.#perDay === undefined) return;
    const day = dayInSeoul(now);
    const used = await this.#usedOn(day);
    if (used >= this.#perDay) {
      throw new SourceFailure('quota', `its ${this.#perDay} requests for today are spent`, untilHour(24, now));
    }
    await this.#notes.put(REQUESTS, this.#sourceId, { day, used: used + 1 });
  }

  async allowsOldRecords(now: number): Promise<boolean> {
    return this.#perDay === undefined || (await this.#usedOn(dayInSeoul(now))) < this.#perDay * SHARE_FOR_OLD_RECORDS;
  }

  async #usedOn(day: Day): Promise<number> {
    const counted = await this.#notes.get<{ day: Day; used: number }>(REQUESTS, this.#sourceId);
    return counted?.day === day ? counted.used : 0;
  }
}
