import { categoryFromText } from '@consumer-safety/core/content/case-category';
import type { ContentItem } from '@consumer-safety/core/content/item';
import { GUIDES_SOURCE_ID, SAMPLE_SOURCE_ID } from '@consumer-safety/core/content/vocabulary';
import { findCertNumbers } from '@consumer-safety/core/values/cert-number';
import { Barcodes } from './barcodes.ts';
import { unlessEmpty, validRecord } from './record.ts';
import { RefusedRow } from './source.ts';

/** Every step leaves its own result as it is, so that importing an export changes nothing. */
export function contentRecord(fields: Record<string, unknown>): ContentItem {
  const defaults = { publishedAt: null, language: 'ko', body: '', tags: [] };
  // Text that was copied from a web page brings its no-break spaces.
  const spaced = JSON.parse(JSON.stringify(fields).replaceAll('\u00A0', ' '));
  const item = validRecord({ ...defaults, ...spaced, alsoIn: undefined });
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
