import { Readable } from 'node:stream';
import type { Cells } from '../kit/cells/cell-fields.ts';
import { csvRows, headerKey } from '../kit/csv-rows.ts';
import { declaredText, WRONG_ENCODING } from '../kit/declared-text.ts';
import { SourceFailure } from '../kit/failure.ts';
import { type FeedEntry, feedEntries } from '../kit/feed-entries.ts';
import { jsonRows, valueAt } from '../kit/json-rows.ts';
import { type Bytes, UnreadableInput } from '../kit/source.ts';
import { type XmlFields, xmlRows } from '../kit/xml-rows.ts';
import { FIELD_NAMES, fieldOfColumn } from '../sources/content/columns.ts';
import { type FeedSettings, isSyndicated, isTable } from './feed-settings.ts';

const MAX_XML_MEGABYTES = 20;

/** A feed's row as texts by the name of the record's field; undefined where the row lacks the field altogether. */
export type FeedRow = { position: string } & ({ cells: Cells } | { refused: string });

function textOf(value: unknown): string | undefined {
  if (value === undefined) return undefined;
  if (Array.isArray(value) && value.every((each) => typeof each !== 'object')) return value.join('\n');
  return value !== null && typeof value === 'object' ? JSON.stringify(value) : String(value ?? '');
}

function mapped(row: unknown, fields: Cells): Cells {
  const read = (from: string): unknown => valueAt(row, from) ?? valueAt(row, ...from.split('.'));
  return Object.fromEntries(Object.entries(fields).map(([field, from = '']) => [field, textOf(read(from))]));
}

const SAME_NAMES = Object.fromEntries(FIELD_NAMES.map((name) => [name, name]));

function checkSuccess({ success }: FeedSettings, read: (field: string) => unknown): void {
  const value = success && textOf(read(success.field));
  if (!success || success.is.includes(value ?? '')) return;
  const answer = value === undefined ? `with no ${success.field}` : `with ${success.field} "${value.slice(0, 80)}"`;
  throw new SourceFailure('publisher', `it answered ${answer}, where ${success.is.join(' or ')} means success`);
}

function entryCells(entry: FeedEntry, feed: FeedSettings): Cells {
  const html = entry.content ?? entry.summary;
  return {
    // Boards written in Java put the visitor's session into every link.
    id: (entry.id ?? entry.link)?.replace(/;jsessionid=[^?#]*/i, ''),
    title: entry.title,
    sourceUrl: entry.link?.replace(/;jsessionid=[^?#]*/i, ''),
    publishedAt: entry.published ?? entry.updated,
    body: html,
    imageUrl: entry.image ?? html?.match(/<img\s(?:[^<>]*?\s)?src=["']([^"'<>]+)/i)?.[1],
    tags: textOf(entry.categories),
    ...mapped(entry, feed.fields),
  };
}

async function* fromJson(bytes: Bytes, feed: FeedSettings): AsyncGenerator<[string, unknown]> {
  const path = feed.rows?.split('.') ?? [];
  const alone: [string, unknown][] = [];
  const readEnvelope = (document: unknown): boolean => {
    checkSuccess(feed, (field) => valueAt(document, ...field.split('.')));
    if (!feed.success) return false;
    // JSON that was made from XML has an empty text for no records, and a bare object for one.
    const rows = valueAt(document, ...path);
    if (path.at(-1) === 'item' && rows && typeof rows === 'object' && !Array.isArray(rows))
      alone.push(['record 1', rows]);
    return alone.length > 0 || path.some((_, depth) => valueAt(document, ...path.slice(0, depth + 1)) === '');
  };
  yield* jsonRows(bytes, { path, readEnvelope });
  yield* alone;
}

async function* fromXml(bytes: Bytes, feed: FeedSettings): AsyncGenerator<[string, unknown]> {
  const path = feed.rows?.split('.') ?? [];
  const envelope: XmlFields = Object.create(null);
  let count = 0;
  const text = await declaredText(bytes, MAX_XML_MEGABYTES);
  if (text.includes('\uFFFD')) throw new UnreadableInput(WRONG_ENCODING);
  for await (const row of xmlRows(Readable.from([Buffer.from(text)]), {
    root: path[0] ?? '',
    row: path.at(-1) ?? '',
    envelope,
  })) {
    count++;
    yield row;
  }
  checkSuccess(feed, (field) => envelope[field.split('.').at(-1) ?? '']);
  if (count === 0 && !feed.success) {
    throw new UnreadableInput(`it has no <${path.at(-1)}>, and without "success" that cannot be told from an error`);
  }
}

/** A table's columns may be named as in the content format, and `fields` names the others. */
async function* fromTable(bytes: Bytes, feed: FeedSettings): AsyncGenerator<FeedRow> {
  const named = Object.entries(feed.fields).map(([field, column = '']) => [field, headerKey(column)] as const);
  const columns = [...new Set(named.map(([, column]) => column))];
  const unnamed = (header: string): string | undefined => {
    const field = fieldOfColumn(header);
    return named.some(([taken]) => taken === field) ? undefined : field;
  };
  const hasTitle = feed.fields.title ?? feed.fields.productName;
  for await (const line of csvRows(bytes, hasTitle ? columns : [...columns, 'title'], unnamed)) {
    if ('refused' in line) yield line;
    else yield { position: line.position, cells: mapped(line.fields, { ...SAME_NAMES, ...Object.fromEntries(named) }) };
  }
}

export async function* feedRows(bytes: Bytes, feed: FeedSettings): AsyncGenerator<FeedRow> {
  if (isTable(feed)) return yield* fromTable(bytes, feed);
  if (isSyndicated(feed)) {
    for await (const [position, entry] of feedEntries(bytes)) yield { position, cells: entryCells(entry, feed) };
    return;
  }
  const unseen = new Map(Object.entries(feed.fields));
  let count = 0;
  for await (const [position, row] of (feed.format === 'xml' ? fromXml : fromJson)(bytes, feed)) {
    const cells = mapped(row, { ...SAME_NAMES, ...feed.fields });
    for (const field of unseen.keys()) if (cells[field] !== undefined) unseen.delete(field);
    count++;
    yield { position, cells };
  }
  // Without its key every record would come in again under another id.
  if (count > 0 && unseen.has('id'))
    throw new UnreadableInput(`no record has "${unseen.get('id')}", which fields.id names`);
}
