import type { ContentItem } from '@consumer-safety/core/content/item';
import { findCertNumbers } from '@consumer-safety/core/values/cert-number';
import { dayInSeoul } from '@consumer-safety/core/values/day';
import { Barcodes } from '../kit/barcodes.ts';
import { type Cells, cellFields } from '../kit/cells/cell-fields.ts';
import { nameKey } from '../kit/cells/choices.ts';
import { contentRecord } from '../kit/content-record.ts';
import { asMarkdown } from '../kit/markdown.ts';
import { contentKey, unlessEmpty } from '../kit/record.ts';
import { plainText } from '../kit/row.ts';
import { type FeedSettings, isSyndicated, isTable } from './feed-settings.ts';

const IDENTITY = ['title', 'productName', 'maker', 'modelOrLot', 'publishedAt'];
const NOT_PROSE = ['id', 'rows', 'translations'];

/** The publisher's word for a choice as ours. In a list, the first word that `values` knows decides; `*` is any other. */
function translated(text: string, words: Record<string, string>): string {
  const pairs = Object.entries(words);
  const known = text.split('\n').map((word) => pairs.find(([from]) => from !== '*' && nameKey(from) === nameKey(word)));
  return known.find(Boolean)?.[1] ?? words['*'] ?? text;
}

/** A Korean body's morning is still the day before in UTC. */
function onSeoulDay(text: string): string {
  if (/^1\d{9}(?:\d{3})?$/.test(text)) return dayInSeoul(Number(text.padEnd(13, '0')));
  const instant = /\d:\d\d.*(?:Z|GMT|UTC?|\+00:?00)$/.test(text) ? Date.parse(text) : Number.NaN;
  return Number.isNaN(instant) ? text : dayInSeoul(instant);
}

/** A link that is no web address is left out, and costs the record nothing else. */
function absolute(link: string | undefined, base: string): string | undefined {
  const url = link?.trim() && URL.canParse(link, base) ? new URL(link.replaceAll('&amp;', '&'), base) : undefined;
  return url && /^https?:$/.test(url.protocol) ? url.href : undefined;
}

function tidied(cells: Cells, feed: FeedSettings): Cells {
  const tidy: Cells = {};
  for (const [field, text] of Object.entries(cells)) {
    if (text) tidy[field] = isTable(feed) || NOT_PROSE.includes(field) ? text : plainText(text).replaceAll('  ', ' ');
  }
  for (const [field, words] of Object.entries(feed.values))
    if (words) tidy[field] = translated(tidy[field] ?? '', words);
  if (tidy.publishedAt && feed.scope === 'domestic') tidy.publishedAt = onSeoulDay(tidy.publishedAt);
  return { ...tidy, sourceUrl: absolute(tidy.sourceUrl, feed.url), imageUrl: absolute(tidy.imageUrl, feed.url) };
}

/** A notice in prose names its codes only there. */
function withCodesInProse(item: ContentItem): ContentItem {
  if (item.type !== 'recall') return item;
  const prose = [item.title, item.modelOrLot, item.body].join('\n');
  const found = new Barcodes().addProse(prose).fields();
  const barcodes = unlessEmpty([...(item.barcodes ?? []), ...(found.barcodes ?? [])]);
  const possible = [...(item.possibleBarcodes ?? []), ...(found.possibleBarcodes ?? [])];
  return {
    ...item,
    barcodes,
    possibleBarcodes: unlessEmpty(possible.filter((code) => !barcodes?.includes(code))),
    certNumbers: unlessEmpty([...(item.certNumbers ?? []), ...findCertNumbers(prose)]),
  };
}

/** Whatever a row says, its record belongs to this feed and has an id that no other source can have. */
export function feedRecord(sourceId: string, feed: FeedSettings, cells: Cells): ContentItem {
  const { id, ...fields } = cellFields(tidied(cells, feed)) as Cells;
  const key =
    id && /^[\w.-]{1,80}$/.test(id) ? id : contentKey(...(id ? [id] : IDENTITY.map((field) => fields[field])));
  const { type, category, scope, noticeKind, outcomeType, language } = feed;
  const item = contentRecord({
    ...{ type, category, scope, noticeKind, outcomeType, language },
    country: feed.country ?? ((fields.scope ?? scope) === 'domestic' ? 'KR' : undefined),
    sourceBody: feed.name.ko,
    title: fields.productName,
    productName: fields.title,
    ...fields,
    id: `${sourceId}--${key}`,
    sourceId,
  });
  const isArticle = item.type === 'safety' || item.type === 'prevention';
  return isArticle && isSyndicated(feed) ? { ...item, body: asMarkdown(item.body) } : withCodesInProse(item);
}
