import { SourceFailure } from '@consumer-safety/connectors/kit/failure';
import { idsIn, type Page } from '@consumer-safety/connectors/kit/live';
import type { Notes } from '../store/content-store.ts';
import type { LiveSource } from './source-pages.ts';

// A short list swings by this many in the ordinary way.
const ORDINARY_LOSS = 5;
const SHARP_LOSS = 0.5;
const SHARP_LOSS_WHERE_ABSENCE_WITHDRAWS = 0.1;
const SETTLED_AFTER_MS = 24 * 3_600_000;

interface KnownList {
  size: number;
  /** Kept only where absence means withdrawn. */
  ids?: string[];
  /** When it was first seen shrunken, if it still is. */
  shrunkAt?: number;
}

const sizeOf = ({ list, rows }: Page<unknown>): number =>
  list?.total ?? rows.filter((row) => !('withdraws' in row)).length;

/** What a source's lists held when they were last stored. */
export class KnownLists {
  readonly #source: LiveSource;
  readonly #lists: Map<string, KnownList>;

  static async of(source: LiveSource, notes: Notes): Promise<KnownLists> {
    return new KnownLists(source, await notes.all<KnownList>(`sync-list:${source.id}`));
  }

  private constructor(source: LiveSource, lists: Map<string, KnownList>) {
    this.#source = source;
    this.#lists = lists;
  }

  /**
   * The failure to report if the page's list has shrunk sharply. Where believing it would withdraw nothing, a list that
   * has stayed short for a day is believed, so that its new records are not kept out for good.
   */
  async shrinkage(page: Page<unknown>, notes: Notes, now: number): Promise<SourceFailure | undefined> {
    const known = page.list && this.#lists.get(page.list.name);
    if (!page.list || !known) return undefined;
    const size = sizeOf(page);
    const withdraws = this.#withdraws(page);
    const share = withdraws ? SHARP_LOSS_WHERE_ABSENCE_WITHDRAWS : SHARP_LOSS;
    const emptied = withdraws && size === 0 && known.size > 1;
    if (!emptied && known.size - size <= Math.max(ORDINARY_LOSS, known.size * share)) return undefined;

    const { shrunkAt = now } = known;
    if (!withdraws && size > 0 && now - shrunkAt >= SETTLED_AFTER_MS) return undefined;
    await this.#keep(page.list.name, { ...known, shrunkAt }, notes);
    return new SourceFailure(
      'shrunk',
      `its list "${page.list.name}" fell from ${known.size} records to ${size}. If that is right, run sync ${this.#source.id} --accept-shrink`,
    );
  }

  /** Notes what the page's list now holds, and returns the ids that have been withdrawn by leaving it. */
  async update(page: Page<unknown>, notes: Notes): Promise<string[]> {
    if (!page.list) return [];
    const { name } = page.list;
    const size = sizeOf(page);
    if (!this.#withdraws(page)) return this.#keep(name, { size }, notes).then(() => []);

    const before = this.#lists.get(name)?.ids ?? [];
    const present = new Set(idsIn(page.rows));
    // A refused row has no id, and could be any of those that seem to have left.
    const unsure = page.rows.some((row) => 'refused' in row);
    await this.#keep(name, { size, ids: [...new Set([...present, ...(unsure ? before : [])])] }, notes);
    const left = before.filter((id) => !present.has(id));
    if (left.length === 0) return [];
    const listed = new Set([...this.#lists.values()].flatMap(({ ids = [] }) => ids));
    return left.filter((id) => !listed.has(id));
  }

  #withdraws({ list }: Page<unknown>): boolean {
    return this.#source.live.absenceMeansWithdrawn === true && list?.total === undefined;
  }

  async #keep(name: string, list: KnownList, notes: Notes): Promise<void> {
    this.#lists.set(name, list);
    await notes.put(`sync-list:${this.#source.id}`, name, list);
  }
}
