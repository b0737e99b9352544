import type { Recall } from '@consumer-safety/core/content/item';
import { Barcodes } from '../../kit/barcodes.ts';
import { jsonRows, valueAt } from '../../kit/json-rows.ts';
import { joinPresent, labelled, recordId, toResult, unlessEmpty } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import type { Bytes, RowResult } from '../../kit/source.ts';

export const ID = 'uk-fsa';

/** A link is a string in a list and an object in a single alert's reply. */
function links(fields: unknown, name: string): string[] {
  const values = [valueAt(fields, name) ?? []].flat().map((link) => valueAt(link, '@id') ?? link);
  return values.filter((link) => typeof link === 'string');
}

/** Any text can come as a list, often of duplicates. */
const said = (row: Row | undefined, name: string): string | undefined => joinPresent(' ', ...(row?.texts(name) ?? []));

function lotsOf(product: Row): string | undefined {
  const batches = product
    .rows('batchDescription')
    .map((batch) =>
      joinPresent(
        ', ',
        labelled('Batch', said(batch, 'batchCode')),
        labelled('Lot', said(batch, 'lotNumber')),
        labelled('Use by', said(batch, 'useByDescription') ?? said(batch, 'useByDate')),
        labelled('Best before', said(batch, 'bestBeforeDescription') ?? said(batch, 'bestBeforeDate')),
      ),
    );
  const details = [said(product, 'packSizeDescription'), labelled('Code', said(product, 'productCode')), ...batches];
  return joinPresent('; ', said(product, 'productName'), ...details);
}

function toRecall(fields: unknown): Recall {
  const row = new Row(fields);
  const title = said(row, 'title') ?? row.required('title');
  const products = row.rows('productDetails');
  const problems = row.rows('problem');
  const lots = joinPresent('\n', ...products.map(lotsOf));
  const allergens = problems.flatMap((problem) => problem.rows('allergen')).flatMap((each) => each.texts('label'));
  const status = [valueAt(fields, 'status', 'label'), ...links(fields, 'status')].join();
  const recalled =
    /recall/i.test(`${title} ${said(row, 'actionTaken')}`) ||
    links(fields, 'type').some((type) => type.endsWith('/PRIN'));
  return {
    // An update is an alert of its own, with a notation that ends in "-update-1".
    id: recordId(ID, row.required('notation')),
    sourceId: ID,
    type: 'recall',
    title,
    category: 'food',
    sourceBody: 'UK Food Standards Agency',
    sourceUrl: new Row({ alertURL: links(fields, 'alertURL')[0] }).address('alertURL'),
    publishedAt: row.day('created'),
    language: 'en',
    body: joinPresent('\n', said(row, 'description'), said(row, 'actionTaken')) ?? '',
    tags: unlessEmpty(allergens) ?? [],
    scope: 'overseas',
    country: 'GB',
    productName: joinPresent(', ', ...products.map((product) => said(product, 'productName'))) ?? title,
    maker: said(row.rows('reportingBusiness')[0], 'commonName'),
    modelOrLot: lots,
    hazard: joinPresent('\n', ...problems.map((problem) => said(problem, 'riskStatement'))),
    remedy: said(row, 'consumerAdvice'),
    ...new Barcodes()
      .addProse(lots)
      .addPossible(products.flatMap((product) => product.texts('productCode')))
      .fields(),
    noticeKind: recalled ? 'recall' : 'warning',
    withdrawn: /withdrawn/i.test(status) || undefined,
  };
}

/** A list of alerts, or the reply for one, whose `items` may be that alert itself. */
export async function* readAlerts(bytes: Bytes): AsyncGenerator<RowResult> {
  const single: unknown[] = [];
  const readEnvelope = (document: unknown): boolean =>
    valueAt(document, 'items', 'notation') !== undefined && single.push(valueAt(document, 'items')) > 0;
  for await (const [position, fields] of jsonRows(bytes, { path: ['items'], readEnvelope })) {
    yield toResult(position, () => toRecall(fields));
  }
  for (const fields of single) yield toResult('its one alert', () => toRecall(fields));
}
