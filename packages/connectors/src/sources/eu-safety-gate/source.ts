import type { Recall } from '@consumer-safety/core/content/item';
import type { NoticeKind, RecallCategory } from '@consumer-safety/core/content/vocabulary';
import type { Day } from '@consumer-safety/core/values/day';
import { Barcodes } from '../../kit/barcodes.ts';
import { joinPresent, labelled, recordId, toResult, unlessEmpty } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import { type Bytes, type RowResult, type Source, UnreadableInput } from '../../kit/source.ts';
import { type XmlFields, xmlRows } from '../../kit/xml-rows.ts';
import { dayFirst } from './day-first.ts';
import { safetyGateLive } from './live.ts';

const ID = 'eu-safety-gate';
const CATEGORIES: Record<string, RecallCategory> = { Cosmetics: 'cosmetics', 'Motor vehicles': 'vehicles' };

/** The field has lost its line breaks, so each measure runs straight into the next label. */
function measuresOf(text = ''): string[] {
  const measures = text.matchAll(/Category of measure\(s\): *(.*?)(?=Date of entry|Type of economic|Category of|$)/gs);
  return [...measures].map(([, measure = '']) => measure.trim()).filter(Boolean);
}

function noticeKindOf(measures: string[]): NoticeKind {
  if (measures.some((measure) => /recall/i.test(measure))) return 'recall';
  const offSale = /withdraw|\bban\b|remov|reject|destr|stop|seiz|prohibit|suspen/i;
  return measures.some((measure) => offSale.test(measure)) ? 'sales-ban' : 'warning';
}

/** The addendum is prose, in which the number that an alert duplicates comes after the verb, and mistyped zeros occur. */
function withdrawnIds(addendum = ''): string[] {
  const notes = addendum.matchAll(
    /((?:[A-Z]+\d*\/\d+\/\d\d[\s,:]*(?:and )?)+)(?:has been |have been |was |were |is )?withdrawn/g,
  );
  const numbers = [...notes].flatMap(([, list = '']) => list.match(/[A-Z]+\d*\/\d+\/\d\d/g) ?? []);
  return numbers.map((number) => recordId(ID, number.replace(/\/0+(\d{5})\//, '/$1/')));
}

function toRecall(row: Row, reportDay: Day): Recall {
  const [brand, name, product] = [row.text('brand'), row.text('name'), row.text('product')];
  const productName = joinPresent(' – ', product, name) ?? row.required('product');
  const category = row.text('category');
  const measures = measuresOf(row.text('measures'));
  return {
    id: recordId(ID, row.required('caseNumber')),
    sourceId: ID,
    type: 'recall',
    title: brand && !productName.toLowerCase().includes(brand.toLowerCase()) ? `${brand} ${productName}` : productName,
    category: CATEGORIES[category ?? ''] ?? 'goods',
    sourceBody: 'EU Safety Gate',
    sourceUrl: row.address('reference'),
    publishedAt: dayFirst(row.text('publicationDate')) ?? reportDay,
    language: 'en',
    body:
      joinPresent(
        '\n',
        row.text('description'),
        labelled('Country of origin', row.text('countryOfOrigin')),
        labelled('Notified by', row.text('notifyingCountry')),
        labelled('Recall code', row.text('companyRecallCode')),
        labelled('Recall page', row.text('URLrecall')),
      ) ?? '',
    imageUrl: row.address('picture'),
    tags: category ? [category] : [],
    scope: 'overseas',
    country: 'EU',
    productName,
    maker: brand,
    modelOrLot: joinPresent(
      '\n',
      row.text('type_numberOfModel'),
      labelled('Batch', row.text('batchNumber')),
      labelled('Produced', row.text('productionDates')),
    ),
    hazard: joinPresent(': ', row.text('riskType'), row.text('danger')),
    remedy: unlessEmpty(measures)?.join('\n'),
    ...new Barcodes().addField(row.spaced('barcode')).addProse(row.spaced('description')).fields(),
    severity: row.text('level') === 'Serious risk' ? 'high' : undefined,
    noticeKind: noticeKindOf(measures),
  };
}

async function* read(bytes: Bytes): AsyncGenerator<RowResult> {
  const report: XmlFields = {};
  const listed = new Set<string>();
  let withdrawn: string[] | undefined;
  for await (const [position, fields] of xmlRows(bytes, {
    root: 'Safety-Gate',
    row: 'notifications',
    envelope: report,
  })) {
    const reportDay = dayFirst(report.report_date);
    if (!reportDay) throw new UnreadableInput('its report_date is missing, or is not a date written day/month/year');
    yield toResult(position, () => {
      const recall = toRecall(new Row(fields), reportDay);
      listed.add(recall.id);
      withdrawn ??= withdrawnIds(report.report_addendum);
      return withdrawn.includes(recall.id) ? { ...recall, withdrawn: true } : recall;
    });
  }
  for (const id of withdrawnIds(report.report_addendum)) if (!listed.has(id)) yield { withdraws: id };
}

export const euSafetyGate: Source = {
  id: ID,
  publisher: { ko: '유럽연합 Safety Gate', en: 'European Commission, Safety Gate' },
  homepage: 'https://ec.europa.eu/safety-gate-alerts',
  licence: { ko: '© European Union, CC BY 4.0 (사진 제외)', en: '© European Union, CC BY 4.0 (photos excluded)' },
  read,
  live: safetyGateLive(read),
};
