import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { keysOfRecall } from '../check/match-code.ts';
import { caseExcerpt, isTitledByNumber } from '../content/case-text.ts';
import type { ContentItem } from '../content/item.ts';
import type { Labels } from '../content/labels.ts';
import { recallKey } from '../content/same-recall.ts';
import { labelConcepts, labelsOf } from '../lexicon/label.ts';
import { CONCEPTS, lineageOf } from '../lexicon/lexicon.ts';
import { printedBarcode } from '../values/barcode.ts';
import { certKey } from '../values/cert-number.ts';
import { type Field, facet } from './match.ts';
import { once } from './once.ts';
import { fold, tokenText } from './tokens.ts';

/** Raise it with any change to tokens, documents, labelling, list rows or the index's form: a store that was indexed otherwise reindexes itself. */
const FORMAT = 10;

/** A changed lexicon changes it too. */
export const indexVersion = once(
  (): string => `${FORMAT} ${bytesToHex(sha256(utf8ToBytes(JSON.stringify(CONCEPTS))))}`,
);

// A long product name goes on to list ingredients and packaging.
const LEAD_LENGTH = 70;

type Texts = (string | undefined)[];

export function textsOf(item: ContentItem): { lead: string; names: Texts; details: Texts } {
  switch (item.type) {
    case 'recall': {
      const barcodes = [...(item.barcodes ?? []), ...(item.possibleBarcodes ?? [])].map(printedBarcode);
      const codes = [
        ...barcodes,
        ...(item.otherCodes ?? []),
        ...(item.certNumbers ?? []).flatMap((n) => [n, certKey(n)]),
      ];
      const title = item.productName.startsWith(item.title.slice(0, -1)) ? undefined : item.title;
      return {
        lead: item.productName,
        names: [title, item.productName, item.maker, item.modelOrLot, ...codes],
        details: [item.hazard],
      };
    }
    case 'comparison':
      return { lead: item.productType, names: [item.title, ...item.rows.map((row) => row.product)], details: [] };
    case 'case':
      return {
        lead: isTitledByNumber(item.title) ? '' : item.title,
        names: [item.title, isTitledByNumber(item.title) ? caseExcerpt(item.summary ?? '').slice(0, 150) : undefined],
        details: [item.summary, item.counselling, item.outcome],
      };
    default: {
      const translations = Object.values(item.translations ?? {});
      const names = [item.title, ...translations.map(({ title }) => title)];
      return { lead: item.title, names, details: translations.map(({ body }) => body) };
    }
  }
}

// No query yields this token, so no phrase can run from one text into the next.
const joined = (texts: Texts): string => texts.flatMap((text) => (text ? tokenText(text) : [])).join(' 0x ');

/** What an index holds of a record: each field's tokens, and the labels for its list row. */
export function documentOf(item: ContentItem): { fields: Record<Field, string>; labels: Labels } {
  const { product, hazard } = labelConcepts(item);
  const { lead, names, details } = textsOf(item);
  // Whatever matches the lead must match the names too, or best match would list a record twice.
  const leadInNames = lead.length <= LEAD_LENGTH && names.includes(lead);
  const facets = [facet('type', item.type), facet('category', item.category)];
  if (item.type === 'recall')
    facets.push(facet('scope', item.scope), ...keysOfRecall(item).map((key) => facet('code', key)));
  facets.push(...[product, hazard].flatMap(lineageOf).map(({ id }) => facet('label', id)));
  const fields = {
    lead: tokenText(lead.slice(0, LEAD_LENGTH)),
    names: joined([leadInNames ? undefined : lead.slice(0, LEAD_LENGTH), ...names]),
    details: joined([...details, item.body, ...item.tags]),
    facets: facets.join(' '),
  };
  return { fields, labels: labelsOf({ product, hazard }) };
}

/** The document of a record that is listed for others too, which whatever finds one of them must find. */
export function jointDocumentOf(item: ContentItem, others: ContentItem[]): ReturnType<typeof documentOf> {
  const { fields, labels } = documentOf(item);
  for (const other of others) {
    const { names, details, facets } = documentOf(other).fields;
    fields.names += ` 0x ${names}`;
    fields.details = [fields.details, details].filter(Boolean).join(' 0x ');
    fields.facets = [...new Set(`${fields.facets} ${facets}`.split(' '))].join(' ');
  }
  return { fields, labels };
}

/** What the copies of one recall or harm case share. Boards repeat a case, with other spacing and punctuation. */
export function repeatKey(item: ContentItem): string | undefined {
  if (item.type === 'recall') return recallKey(item);
  if (item.type !== 'case') return undefined;
  return fold([item.title, item.summary, item.counselling, item.outcome].join('')).replace(/[^\p{L}\p{N}]/gu, '');
}
