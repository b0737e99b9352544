import type { SearchProvider } from '../api/search.ts';
import type { ContentItem } from '../content/item.ts';
import { otherBodies, toListRow } from '../content/list-row.ts';
import { groupNotices, inListingOrder } from '../content/same-recall.ts';
import { labelItem } from '../lexicon/label.ts';
import { jointDocumentOf } from './document.ts';
import { matches } from './evaluate.ts';
import type { Field } from './match.ts';
import { positionOfItem } from './position.ts';
import { type SearchIndex, search } from './search.ts';
import { Vocabulary, vocabularyWords } from './vocabulary.ts';
import { comparableModels, wantedModel, withModelFirst } from './wanted-model.ts';

interface Entry {
  position: number;
  item: ContentItem;
  /** The other notices of the same recall, which it is listed for. */
  others: ContentItem[];
  document?: Record<Field, string>;
}

/** Searches records held in memory by the same rules as the backend. Of one day's records, later ones list first. */
export function localSearch(items: readonly ContentItem[]): SearchProvider {
  const groups = groupNotices(items.filter((item) => item.type === 'recall')).map(inListingOrder);
  const listed = new Map<ContentItem | undefined, ContentItem[]>(groups.map(([first, ...others]) => [first, others]));
  const entries: Entry[] = items
    .map((item, arrival) => ({ item, others: listed.get(item) ?? [], position: positionOfItem(item, arrival) }))
    .filter(({ item }) => item.type !== 'recall' || listed.has(item))
    .sort((a, b) => b.position - a.position);
  let vocabulary: Vocabulary | undefined;

  const index: SearchIndex<Entry> = {
    find(match, { lowest, below }, limit) {
      const hits: Entry[] = [];
      for (const entry of entries) {
        if (hits.length === limit || entry.position < lowest) break;
        if (entry.position >= below) continue;
        // Analysed on first need: the feed's first page looks at only a few records.
        const document = entry.document ?? jointDocumentOf(entry.item, entry.others).fields;
        entry.document = document;
        if (matches((field) => document[field], match)) hits.push(entry);
      }
      return hits;
    },
    vocabulary() {
      if (!vocabulary) {
        vocabulary = new Vocabulary();
        for (const item of items) for (const word of vocabularyWords(item)) vocabulary.add(word);
      }
      return vocabulary;
    },
  };

  return {
    async search(request) {
      const { hits, ...rest } = search(index, request);
      const wanted = rest.reading && wantedModel(rest.reading);
      return {
        items: hits.map(({ item, others }) => {
          const row = { ...toListRow(item, labelItem(item)), alsoBy: otherBodies(item, others) };
          const models = (item.type === 'recall' && item.modelOrLot) || '';
          const first = wanted?.(comparableModels(models));
          return first ? { ...row, modelOrLot: withModelFirst(models, first) } : row;
        }),
        ...rest,
      };
    },
  };
}
