import type { SearchProvider } from '../api/search.ts';
import type { ContentItem } from '../content/item.ts';
import { toListRow } from '../content/list-row.ts';
import { documentOf } from './document.ts';
import type { Field, Match } from './match.ts';
import { positionOf } from './position.ts';
import { type SearchIndex, search } from './search.ts';

interface Entry {
  position: number;
  item: ContentItem;
  document?: Record<Field, string>;
}

function matches(document: Record<Field, string>, match: Match): boolean {
  if ('all' in match) return match.all.every((part) => matches(document, part));
  if ('any' in match) return match.any.some((part) => matches(document, part));
  if ('except' in match) return matches(document, match.match) && !matches(document, match.except);
  const needle = ` ${match.phrase.tokens.join(' ')}${match.phrase.open ? '' : ' '}`;
  return match.fields.some((field) => ` ${document[field]} `.includes(needle));
}

/** Searches records held in memory by the same rules as the backend. Of one day's records, later ones list first. */
export function localSearch(items: readonly ContentItem[]): SearchProvider {
  const entries: Entry[] = items
    .map((item, arrival) => ({ item, position: positionOf(item.publishedAt, arrival) }))
    .sort((a, b) => b.position - a.position);

  const index: SearchIndex<Entry> = {
    async find(match, { lowest, below }, limit) {
      const hits: Entry[] = [];
      for (const entry of entries) {
        if (hits.length === limit || entry.position < lowest) break;
        if (entry.position >= below) continue;
        // Analysed on first need: the feed's first page looks at only a few records.
        entry.document ??= documentOf(entry.item);
        if (matches(entry.document, match)) hits.push(entry);
      }
      return hits;
    },
  };

  return {
    async search(request) {
      const { hits, nextCursor, isWanted } = await search(index, request);
      return { items: hits.map(({ item }) => toListRow(item, isWanted)), nextCursor };
    },
  };
}
