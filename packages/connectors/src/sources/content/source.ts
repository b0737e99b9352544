import { categoryFromText } from '@consumer-safety/core/content/case-category';
import type { ContentItem } from '@consumer-safety/core/content/item';
import { GUIDES_SOURCE_ID, SAMPLE_SOURCE_ID } from '@consumer-safety/core/content/vocabulary';
import { findCertNumbers } from '@consumer-safety/core/values/cert-number';
import { Barcodes } from '../../kit/barcodes.ts';
import { toResult, unlessEmpty, validRecord } from '../../kit/record.ts';
import { type Bytes, MAX_ROW_LENGTH, RefusedRow, type Source, UnreadableInput } from '../../kit/source.ts';
import { utf8Text } from '../../kit/utf8.ts';

const ID = 'content';

async function* lines(bytes: Bytes): AsyncGenerator<string> {
  let open = '';
  for await (const text of utf8Text(bytes)) {
    const parts = (open + text).split(/\r\n|\n|\r(?!$)/);
    open = parts.pop() ?? '';
    if (open.length > MAX_ROW_LENGTH) throw new UnreadableInput(`a line is over ${MAX_ROW_LENGTH} characters long`);
    yield* parts;
  }
  yield open;
}

function fieldsOf(line: string): Record<string, unknown> {
  let fields: unknown;
  try {
    fields = JSON.parse(line);
  } catch {
    throw new RefusedRow('it is not JSON: the content format has one whole JSON object on each line');
  }
  if (typeof fields !== 'object' || fields === null || Array.isArray(fields)) {
    throw new RefusedRow('it is not an object: the content format has one JSON object on each line');
  }
  // Null and an empty text are how other programs write a field that has no value.
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null && value !== ''));
}

/** Every step leaves its own result as it is, so that importing an export changes nothing. */
function toRecord(line: string): ContentItem {
  const defaults = { sourceId: ID, publishedAt: null, language: 'ko', body: '', tags: [] };
  const item = validRecord({ ...defaults, ...fieldsOf(line) });
  if (item.sourceId === GUIDES_SOURCE_ID || item.sourceId === SAMPLE_SOURCE_ID) {
    throw new RefusedRow(`sourceId "${item.sourceId}" is kept for the app's own content`);
  }
  if (item.type === 'case' && item.category === 'other') return { ...item, category: categoryFromText(item) };
  if (item.type !== 'recall') return item;

  const found = (item.barcodes ?? []).reduce((codes, text) => codes.addField(text), new Barcodes()).fields();
  const numbers = item.certNumbers?.flatMap((text) => unlessEmpty(findCertNumbers(text)) ?? text);
  return {
    ...item,
    barcodes: found.barcodes,
    possibleBarcodes: unlessEmpty([...(item.possibleBarcodes ?? []), ...(found.possibleBarcodes ?? [])]),
    otherCodes: unlessEmpty([...(item.otherCodes ?? []), ...(found.otherCodes ?? [])]),
    certNumbers: unlessEmpty(numbers ?? []),
  };
}

export const content: Source = {
  id: ID,
  publisher: { ko: '기관에서 받은 자료', en: 'Files handed over by public bodies' },
  licence: { ko: '자료마다 표시된 기관의 조건에 따름', en: 'Under the terms of the body named on each item' },
  async *read(bytes) {
    let number = 0;
    for await (const line of lines(bytes)) {
      number++;
      if (line.trim() !== '') yield toResult(`line ${number}`, () => toRecord(line));
    }
  },
};
