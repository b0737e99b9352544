import { type RecallChanges, toColumns } from '@consumer-safety/core/api/recall-changes';
import { belongsInIndex, toEntry } from '@consumer-safety/core/check/recall-entry';
import type { Roster } from '../aggregator/roster.ts';
import type { ContentStore } from '../store/content-store.ts';
import { recallSources } from './source-statuses.ts';

// Small enough that neither this server nor a slow phone stalls on one page.
const RECORDS_PER_PAGE = 4000;

export async function recallChanges(
  store: ContentStore,
  roster: Roster,
  since: number,
  onlyIndex: boolean,
): Promise<RecallChanges> {
  // Read first, so that the sources never claim to be newer than the records that go with them.
  const sources = await recallSources(store, roster);
  const changes = await store.changesSince(since, RECORDS_PER_PAGE);
  return {
    storeId: store.storeId,
    revision: changes.at(-1)?.revision ?? since,
    more: changes.length === RECORDS_PER_PAGE,
    sources,
    recalls: toColumns(
      changes.flatMap(({ item }) =>
        item.type === 'recall' && (!onlyIndex || belongsInIndex(item))
          ? toEntry(item, onlyIndex ? 'index' : 'news')
          : [],
      ),
    ),
  };
}

/** The whole recall index, as the pages of a first load. */
export async function* wholeIndex(store: ContentStore, roster: Roster): AsyncGenerator<RecallChanges> {
  for (let page: RecallChanges | undefined; page?.more !== false; ) {
    page = await recallChanges(store, roster, page?.revision ?? 0, true);
    yield page;
  }
}
