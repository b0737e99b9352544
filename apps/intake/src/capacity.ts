import { Refusal } from '@consumer-safety/core/api/refusal';

const RETRY_SECONDS = 30;

/** Something that calls hold while they run. Past `limit` a call is refused at once, and the phone keeps it queued. */
export class Capacity {
  readonly #limit: number;
  #held = 0;

  constructor(limit: number) {
    this.#limit = limit;
  }

  /** What `work` takes is given back when it ends. */
  async use<T>(work: (take: (amount: number) => void) => Promise<T>): Promise<T> {
    let taken = 0;
    try {
      return await work((amount) => {
        if (this.#held + amount > this.#limit)
          throw new Refusal(503, 'busy', 'Too many requests are under way. Try again.', RETRY_SECONDS);
        this.#held += amount;
        taken += amount;
      });
    } finally {
      this.#held -= taken;
    }
  }
}
