import type { Recall } from '@consumer-safety/core/content/item';
import { shorten } from '@consumer-safety/core/content/shorten';
import type { RecallCategory, Severity } from '@consumer-safety/core/content/vocabulary';
import { Barcodes } from '../../kit/barcodes.ts';
import { SourceFailure } from '../../kit/failure.ts';
import { jsonRows, valueAt } from '../../kit/json-rows.ts';
import { contentKey, joinPresent, labelled, recordId, toResult, unlessEmpty } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import { type Bytes, RefusedRow, type RowResult, type Source } from '../../kit/source.ts';
import { openFdaLive } from './live.ts';

const ID = 'us-fda';
const TITLE_LENGTH = 120;
const CATEGORIES: Record<string, RecallCategory> = {
  Food: 'food',
  Drugs: 'medicines',
  Biologics: 'medicines',
  Devices: 'devices',
  Cosmetics: 'cosmetics',
};
const SEVERITIES: Record<string, Severity> = { 'Class I': 'high', 'Class II': 'medium', 'Class III': 'low' };

/** A new row can lack its number for some weeks. */
function provisionalIdOf(row: Row): string {
  return recordId(ID, `${row.required('event_id')}-${contentKey(row.required('product_description'))}`);
}

function toRecall(row: Row): Recall {
  const description = row.required('product_description');
  const category = CATEGORIES[row.required('product_type')];
  if (!category) throw new RefusedRow(`product_type "${row.text('product_type')}" is not known`);
  const number = row.text('recall_number')?.toUpperCase();
  const publishedAt = row.day('report_date');
  const started = row.sideDay('recall_initiation_date');
  const [drug] = row.rows('openfda');
  const lots = joinPresent(' ', row.spaced('code_info'), row.spaced('more_code_info'));
  return {
    id: number ? recordId(ID, number) : provisionalIdOf(row),
    sourceId: ID,
    type: 'recall',
    title: shorten(description.replace(/\s+/g, ' '), TITLE_LENGTH),
    category,
    sourceBody: 'US FDA',
    publishedAt,
    // Mistyped years such as 0212 and 1930 occur.
    startedAt: started && started >= '1990' && started <= (publishedAt ?? started) ? started : undefined,
    language: 'en',
    body:
      joinPresent(
        '\n',
        labelled('Recall number', row.text('recall_number')),
        labelled('Distribution', row.text('distribution_pattern')),
        labelled('Quantity', row.text('product_quantity')),
      ) ?? '',
    tags: unlessEmpty([...(drug?.texts('brand_name') ?? []), ...(drug?.texts('generic_name') ?? [])]) ?? [],
    scope: 'overseas',
    country: 'US',
    productName: description,
    maker: row.text('recalling_firm'),
    modelOrLot: lots?.replaceAll('  ', ' '),
    hazard: row.text('reason_for_recall'),
    // openfda lists the codes of the whole product family, not only of the recalled pack.
    ...new Barcodes()
      .addProse(`${row.spaced('product_description')}. ${lots ?? ''}. ${row.text('reason_for_recall') ?? ''}`)
      .addPossible(drug?.texts('upc') ?? [])
      .fields(),
    severity: SEVERITIES[row.text('classification') ?? ''],
    noticeKind: 'recall',
  };
}

function readEnvelope(document: unknown): boolean {
  const code = valueAt(document, 'error', 'code');
  if (code === undefined || code === 'NOT_FOUND') return code === 'NOT_FOUND';
  throw new SourceFailure(
    'publisher',
    `it is an error from openFDA: ${code} ${valueAt(document, 'error', 'message') ?? ''}`,
  );
}

async function* read(bytes: Bytes): AsyncGenerator<RowResult> {
  for await (const [position, fields] of jsonRows(bytes, { path: ['results'], readEnvelope })) {
    let provisionalId: string | undefined;
    const result = toResult(position, () => {
      const row = new Row(fields);
      if (row.text('recall_number') && row.text('event_id')) provisionalId = provisionalIdOf(row);
      return toRecall(row);
    });
    yield 'item' in result ? { ...result, provisionalId } : result;
  }
}

export const usFda: Source = {
  id: ID,
  publisher: { ko: '미국 식품의약국(FDA)', en: 'US Food and Drug Administration' },
  homepage: 'https://open.fda.gov',
  licence: { ko: 'CC0. FDA가 이 앱을 보증하지는 않아요', en: 'CC0. The FDA does not endorse this app' },
  read,
  live: openFdaLive(read),
};
