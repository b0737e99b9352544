import type { ContentItem } from '@consumer-safety/core/content/item';
import { toListRow } from '@consumer-safety/core/content/list-row';
import { documentOf } from '@consumer-safety/core/search/document';
import { vocabularyWords } from '@consumer-safety/core/search/vocabulary';
import type { Entry } from './segment-builder.ts';

export function entryOf(item: ContentItem): Entry {
  const { fields, labels } = documentOf(item);
  const row = toListRow(item, labels);
  const models = item.type === 'recall' ? (item.modelOrLot ?? '') : '';
  return {
    fields,
    words: vocabularyWords(row).join(' '),
    row: JSON.stringify(row),
    models: /, |\n/.test(models) ? models : '',
  };
}
