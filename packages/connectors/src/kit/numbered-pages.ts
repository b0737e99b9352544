import { idsIn, type Page } from './live.ts';
import type { RowResult } from './source.ts';

const DAY_MS = 86_400_000;

export interface Progress {
  /** The ids on the first page, when all that was new had last been read. */
  newest: string[];
  /** The page at which the walk to the end of the list goes on. Absent once it has got there. */
  next?: number;
  /** When that walk began. */
  walkedAt: number;
  /** Whether that walk is the first. */
  first: boolean;
}

export interface NumberedList {
  /** Pages are numbered from 1. */
  fetch(page: number): Promise<{ rows: RowResult[]; last: boolean; list?: Page<never>['list'] }>;
  /** How often the whole list is read again, for amendments. */
  walkEveryDays: number;
}

/**
 * Reads a list that grows at its head: first what is new since `progress`, then on towards the end. Rows that arrive
 * meanwhile only push others onto later pages, where they are read again.
 */
export async function* numberedPages(
  list: NumberedList,
  progress: Progress | undefined,
  now: number,
): AsyncGenerator<Page<Progress>> {
  const known = new Set(progress?.newest);
  const due = !progress || (progress.next === undefined && now - progress.walkedAt >= list.walkEveryDays * DAY_MS);
  const walkedAt = due ? now : progress.walkedAt;
  const first = !progress || (!due && progress.first);
  let newest: string[] | undefined;
  let next: number | undefined;
  let met = 0;

  for (let number = 1; ; number++) {
    const { last, ...page } = await list.fetch(number);
    const ids = idsIn(page.rows);
    newest ??= ids;
    met += ids.filter((id) => known.has(id)).length;
    // One known row proves nothing, since an amended row can rise above new ones. And where rows have been dropped, no
    // page need end among the known ones.
    const isPastTheNew = known.has(ids.at(-1) ?? '') || met > Math.max(known.size / 2, 1);
    if (!last && progress && !isPastTheNew) {
      yield page;
      continue;
    }
    // One page back, since rows that the publisher has dropped pull others onto earlier pages.
    const resumed = due ? 0 : progress.next && progress.next - 1;
    next = last || resumed === undefined ? undefined : Math.max(resumed, number + 1);
    yield { ...page, checkpoint: { newest, next, walkedAt, first }, caughtUp: true, backlog: !progress };
    break;
  }

  while (next !== undefined) {
    const { last, ...page } = await list.fetch(next);
    next = last ? undefined : next + 1;
    yield { ...page, checkpoint: { newest, next, walkedAt, first }, backlog: first };
  }
}
