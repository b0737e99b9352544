import type { ContentItem } from '@consumer-safety/core/content/item';
import { MODEL_SEPARATOR, toListRow } from '@consumer-safety/core/content/list-row';
import { documentOf } from '@consumer-safety/core/search/document';
import { vocabularyWords } from '@consumer-safety/core/search/vocabulary';
import { rowTail } from './hit.ts';
import type { Entry } from './segment-builder.ts';

export function entryOf(item: ContentItem): Entry {
  const { fields, labels } = documentOf(item);
  const row = toListRow(item, labels);
  const tail = rowTail(row.modelOrLot);
  row.modelOrLot = undefined;
  const models = item.type === 'recall' ? (item.modelOrLot ?? '') : '';
  return {
    fields,
    words: vocabularyWords(row).join(' '),
    listing: [JSON.stringify(row).slice(0, -1), tail, MODEL_SEPARATOR.test(models) ? models : ''],
  };
}
