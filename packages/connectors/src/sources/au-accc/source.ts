import type { Recall } from '@consumer-safety/core/content/item';
import type { RecallCategory } from '@consumer-safety/core/content/vocabulary';
import type { HTMLElement } from 'node-html-parser';
import { Barcodes } from '../../kit/barcodes.ts';
import { type FeedEntry, feedEntries } from '../../kit/feed-entries.ts';
import { parseHtml } from '../../kit/html.ts';
import { allRows } from '../../kit/live.ts';
import { joinPresent, labelled, recordId, toResult } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import { type Bytes, RefusedRow, type RowResult, type Source, UnreadableInput } from '../../kit/source.ts';

const ID = 'au-accc';
const HOST = 'www.productsafety.gov.au';
const CATEGORIES: [RegExp, RecallCategory][] = [
  [/^(?:cosmetics|make-?up|skin ?care|hair ?care products)/i, 'cosmetics'],
  [/^food(?: (?:and|&) grocer\w+)?$/i, 'food'],
  [/\b(?:motorbikes|motorcycles|quad bikes|(?<!toy )vehicles?|caravans|trailers|tyres)\b/i, 'vehicles'],
];

function toRecall(entry: FeedEntry, html: HTMLElement): Recall {
  const block = (name: string): string | undefined =>
    html.querySelector(`.field--name-field-psa-recall-${name} .field__item`)?.innerHTML;
  const [action, contact] = block('consumer-action')?.split(/<h\d[^>]*>\s*Contact\b[^<]*<\/h\d>/i) ?? [];
  const row = new Row({
    ...entry,
    action,
    contact,
    product: block('product-desc'),
    defects: block('product-defects'),
    hazards: block('hazards'),
    image: html.querySelector('img')?.getAttribute('src'),
  });
  const title = row.required('title');
  const hazard = joinPresent('\n', row.text('hazards'), row.text('defects'));
  if (!hazard && !row.text('product')) throw new RefusedRow('its description has none of the known blocks');
  const tags = row.texts('categories');
  // There is no field for the firm. Its name, where given, is the first line under "Contact".
  const [firm = ''] = row.text('contact')?.split('\n') ?? [];
  return {
    id: recordId(ID, row.required('id')),
    sourceId: ID,
    type: 'recall',
    title,
    category: CATEGORIES.find(([pattern]) => tags.some((tag) => pattern.test(tag)))?.[1] ?? 'goods',
    sourceBody: 'ACCC',
    sourceUrl: row.address('link'),
    // The time is always midnight, and its zone means nothing.
    publishedAt: row.day('published'),
    language: 'en',
    body: labelled('Contact', row.text('contact')) ?? '',
    imageUrl: row.address('image'),
    tags,
    scope: 'overseas',
    country: 'AU',
    productName: title,
    maker: /^[^:@/]{2,80}$/.test(firm) && !/\d{4}/.test(firm) ? firm : undefined,
    modelOrLot: row.text('product'),
    hazard,
    remedy: row.text('action'),
    ...new Barcodes().addProse(row.spaced('product')).fields(),
    noticeKind: 'recall',
  };
}

async function* read(bytes: Bytes): AsyncGenerator<RowResult> {
  for await (const [position, entry] of feedEntries(bytes)) {
    const html = await parseHtml(entry.summary ?? '');
    yield toResult(position, () => toRecall(entry, html));
  }
}

export const auAccc: Source = {
  id: ID,
  publisher: { ko: '호주 경쟁소비자위원회(ACCC)', en: 'Australian Competition and Consumer Commission' },
  homepage: `https://${HOST}`,
  licence: { ko: '© Commonwealth of Australia (ACCC)', en: '© Commonwealth of Australia (ACCC)' },
  read,
  live: {
    contract: 'real-replies',
    hosts: [HOST],
    imageHosts: [HOST],
    everyMinutes: 180,
    // The feed holds only the latest notices, and ignores a page number.
    async *pages({ http }) {
      const rows = await allRows(read(await http.get(`https://${HOST}/rss/feed.xml/psa_recall`)));
      if (rows.length === 0)
        throw new UnreadableInput('its feed is empty, as the site makes a feed that it does not know');
      yield { rows, list: { name: 'latest notices' } };
    },
  },
};
