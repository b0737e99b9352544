import { addDays, type Day, dayInSeoul, daysBetween } from '@consumer-safety/core/values/day';
import { SourceFailure } from './failure.ts';
import type { Page, Run } from './live.ts';
import { historyYears } from './settings.ts';

// A publisher's day can be ahead of Seoul's, and a few date a notice by the day that it takes effect.
const DAYS_AHEAD = 7;
const WALK_EVERY_MS = 30 * 86_400_000;

/** The days from `from` up to, but not including, `before`. */
export interface Window {
  from: Day;
  before: Day;
}

export interface WindowProgress {
  /** The day on which the recent windows were last read to their end. */
  readOn: Day;
  /** The date of the newest record that they held. */
  newest?: Day;
  /** What remains of the walk into the past. */
  walk?: Window;
  walkedAt: number;
  /** How far back a walk has ever set out to go. */
  oldest: Day;
}

export interface DatedList {
  fetch(window: Window, recent: boolean): AsyncIterable<Pick<Page<never>, 'rows' | 'list'>>;
  windowDays: number;
  /** How many days before the last run are read again each time, since rows appear later than their date. */
  overlapDays: number;
  /** The publisher has nothing older. */
  earliest: Day;
  /** How far back the monthly walk goes after the first. By default, all the way. */
  rewalkDays?: number;
}

const later = (one: Day, other: Day): Day => (one > other ? one : other);

/** The later half first. Undefined for a single day. */
export function halves({ from, before }: Window): [Window, Window] | undefined {
  const middle = addDays(from, Math.floor(daysBetween(from, before) / 2));
  return middle === from
    ? undefined
    : [
        { from: middle, before },
        { from, before: middle },
      ];
}

function* newestFirst({ from, before }: Window, days: number): Generator<Window> {
  for (let end = before; end > from; end = addDays(end, -days))
    yield { from: later(from, addDays(end, -days)), before: end };
}

/** Reads a list that is asked for by date: first the recent days, then on into the past, which it walks again monthly. */
export async function* dayWindows(
  list: DatedList,
  { checkpoint: last, now, env }: Pick<Run<WindowProgress>, 'checkpoint' | 'now' | 'env'>,
): AsyncGenerator<Page<WindowProgress>> {
  const today = dayInSeoul(now());
  const since = last && last.readOn < today ? last.readOn : today;
  const recent = { from: addDays(since, -list.overlapDays), before: addDays(today, DAYS_AHEAD) };

  let newest: Day | undefined;
  for (const window of newestFirst(recent, list.windowDays)) {
    for await (const page of list.fetch(window, true)) {
      for (const row of page.rows) if ('item' in row) newest = later(row.item.publishedAt ?? '', newest ?? '');
      yield page;
    }
  }
  if (newest === undefined && last?.newest && last.newest >= recent.from) {
    throw new SourceFailure(
      'shrunk',
      `it lists nothing since ${recent.from}, though it had a record of ${last.newest}`,
    );
  }

  const oldest = later(list.earliest, `${Number(today.slice(0, 4)) - historyYears(env)}-01-01`);
  const walkBackTo = (from: Day): Pick<WindowProgress, 'walk' | 'walkedAt'> => ({
    walk: { from, before: recent.from },
    walkedAt: now(),
  });
  const rewalk = last && !last.walk && now() - last.walkedAt >= WALK_EVERY_MS;
  const progress: WindowProgress =
    last && last.oldest <= oldest
      ? { ...last, readOn: today, newest }
      : { readOn: today, newest, oldest, ...walkBackTo(oldest) };
  if (rewalk && !progress.walk) {
    Object.assign(progress, walkBackTo(list.rewalkDays ? later(oldest, addDays(today, -list.rewalkDays)) : oldest));
  }
  const withRest = (rest?: Window): WindowProgress => ({
    ...progress,
    walk: rest && rest.from < rest.before ? rest : undefined,
  });
  yield { rows: [], checkpoint: withRest(progress.walk), caughtUp: true };

  const { walk } = progress;
  for (const window of walk ? newestFirst(walk, list.windowDays) : []) {
    yield* list.fetch(window, false);
    yield { rows: [], checkpoint: withRest(walk && { from: walk.from, before: window.from }) };
  }
}
