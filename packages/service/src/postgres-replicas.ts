import type { Reads } from './database.ts';

const CHECK_EVERY_MS = 10_000;

/**
 * Reads from the first replica that is well, and otherwise from the primary. A replica is well if it answers, and has
 * replayed what the primary had written one check earlier: one that has stopped would hide every new recall.
 */
export class Replicas implements Reads {
  readonly #primary: Reads;
  readonly #all: Reads[];
  readonly #timer: NodeJS.Timeout;
  #well: Reads[] = [];
  #written?: string;

  constructor(primary: Reads, replicas: Reads[]) {
    this.#primary = primary;
    // Each list starts somewhere else, which spreads the servers over the replicas.
    const first = Math.floor(Math.random() * replicas.length);
    this.#all = [...replicas.slice(first), ...replicas.slice(0, first)];
    this.#timer = setInterval(() => void this.check(), CHECK_EVERY_MS).unref();
  }

  rows: Reads['rows'] = (sql, ...values) => this.#read((from) => from.rows(sql, ...values));
  row: Reads['row'] = (sql, ...values) => this.#read((from) => from.row(sql, ...values));

  /** While the primary is away its last position stands, so the replicas go on serving. */
  async check(): Promise<void> {
    const earlier = this.#written;
    const [latest = earlier] =
      (await this.#primary.row<[string]>('SELECT pg_current_wal_flush_lsn()').catch(() => undefined)) ?? [];
    this.#written = latest;
    const answers = await Promise.all(
      this.#all.map((replica) =>
        replica
          .row<[boolean | null]>('SELECT pg_last_wal_replay_lsn() >= ?', earlier ?? latest ?? null)
          .catch(() => undefined),
      ),
    );
    this.#well = this.#all.filter((_, index) => answers[index]?.[0]);
  }

  close(): void {
    clearInterval(this.#timer);
  }

  #read<T>(query: (sql: Reads) => Promise<T>): Promise<T> {
    const [replica] = this.#well;
    if (!replica) return query(this.#primary);
    return query(replica).catch(() => {
      this.#well = this.#well.filter((each) => each !== replica);
      return this.#read(query);
    });
  }
}
