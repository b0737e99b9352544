import type { ContentItem } from '@consumer-safety/core/content/item';
import { type ListRow, otherBodies, toListRow } from '@consumer-safety/core/content/list-row';
import { jointDocumentOf } from '@consumer-safety/core/search/document';
import { vocabularyWords } from '@consumer-safety/core/search/vocabulary';
import { comparableModels } from '@consumer-safety/core/search/wanted-model';
import { rowTail } from './hit.ts';
import { CUT, type Entry } from './segment-builder.ts';

const inWords = (text: string): string => text.replaceAll(' ', ` ${CUT}`).replaceAll('\n', `\n${CUT}`);

/** A row's JSON, less its end, cut into few pieces that recur: what a whole source shares, each label, each word. */
function rowHead(row: ListRow): string {
  const {
    id,
    publishedAt,
    productLabel,
    hazardLabel,
    title,
    productName,
    maker,
    hazard,
    summary,
    modelOrLot: _,
    ...shared
  } = row;
  let head = `${JSON.stringify(shared).slice(0, -1)},"id":${JSON.stringify(id).replace(/^"(?:[^:]*:)?/, `$&${CUT}`)}`;
  for (const [name, value] of Object.entries({ publishedAt, productLabel, hazardLabel })) {
    if (value !== undefined) head += `${CUT},"${name}":${JSON.stringify(value)}`;
  }
  for (const [name, text] of Object.entries({ title, productName, maker, hazard, summary })) {
    if (text !== undefined) head += `${CUT},"${name}":${inWords(JSON.stringify(text))}`;
  }
  return head;
}

/** `others` are the notices of the same recall that this one is listed for. */
export function entryOf(item: ContentItem, others: ContentItem[] = []): Entry {
  const { fields, labels } = jointDocumentOf(item, others);
  const row = toListRow(item, labels);
  row.alsoBy = otherBodies(item, others);
  const models = (item.type === 'recall' && item.modelOrLot?.replaceAll(CUT, '')) || '';
  const comparable = comparableModels(models);
  return {
    fields,
    words: [row, ...others].flatMap((each) => vocabularyWords(each)).join(' '),
    listing: [rowHead(row), inWords(rowTail(row.modelOrLot)), comparable && inWords(models), inWords(comparable)],
  };
}
