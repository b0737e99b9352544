import { setImmediate } from 'node:timers/promises';
import { type RecallChanges, toColumns } from '@consumer-safety/core/api/recall-changes';
import { belongsInIndex, type RecallEntry, toEntry } from '@consumer-safety/core/check/recall-entry';
import type { Recall } from '@consumer-safety/core/content/item';
import { sameNewsAs } from '@consumer-safety/core/content/same-recall';
import type { Roster } from '../aggregator/roster.ts';
import type { ContentStore } from '../store/content-store.ts';
import { recallSources } from './source-statuses.ts';

// Small enough that a slow phone does not stall on one page.
const RECORDS_PER_PAGE = 4000;
// Other requests get their turn between reads.
const RECORDS_PER_READ = 200;

async function newsOf(store: ContentStore, recall: Recall): Promise<RecallEntry> {
  const sameNews = sameNewsAs(recall, await store.noticesOf(recall));
  return { ...toEntry(recall, 'news'), sameNews: sameNews.length > 0 ? sameNews : undefined };
}

export async function recallChanges(
  store: ContentStore,
  roster: Roster,
  since: number,
  onlyIndex: boolean,
): Promise<RecallChanges> {
  // Read first, so that the sources never claim to be newer than the records that go with them.
  const sources = await recallSources(store, roster);
  const entries: RecallEntry[] = [];
  let [revision, more] = [since, true];
  for (let read = 0; more && read < RECORDS_PER_PAGE; read += RECORDS_PER_READ) {
    if (read > 0) await setImmediate();
    const changes = await store.changesSince(revision, RECORDS_PER_READ);
    for (const { item } of changes) {
      if (item.type !== 'recall') continue;
      if (!onlyIndex) entries.push(await newsOf(store, item));
      else if (belongsInIndex(item)) entries.push(toEntry(item, 'index'));
    }
    revision = changes.at(-1)?.revision ?? revision;
    more = changes.length === RECORDS_PER_READ;
  }
  // A recall that was amended between two reads was met twice, and the later one holds.
  const latest = new Map(entries.map((entry) => [entry.id, entry]));
  return { storeId: store.storeId, revision, more, sources, recalls: toColumns([...latest.values()]) };
}

/** The whole recall index, as the pages of a first load. */
export async function* wholeIndex(store: ContentStore, roster: Roster): AsyncGenerator<RecallChanges> {
  for (let page: RecallChanges | undefined; page?.more !== false; ) {
    page = await recallChanges(store, roster, page?.revision ?? 0, true);
    yield page;
  }
}
