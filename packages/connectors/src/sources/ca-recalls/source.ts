import type { Recall } from '@consumer-safety/core/content/item';
import { Barcodes } from '../../kit/barcodes.ts';
import { jsonRows } from '../../kit/json-rows.ts';
import { joinPresent, recordId, toResult } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import type { Bytes, RowResult, Source } from '../../kit/source.ts';
import { categoryOf, isCancelled, noticeKindOf, severityOf } from './classify.ts';
import { canadaLive } from './live.ts';

const ID = 'ca-recalls';
const BODIES: Record<string, string> = { TC: 'Transport Canada', CFIA: 'Canadian Food Inspection Agency' };

/** A vehicle's title is only a number and, at best, a make. */
function vehicleNames(row: Row, title: string): Pick<Recall, 'title' | 'productName' | 'maker' | 'body'> | undefined {
  const [heading, make] = /^(Transport Canada Recall - \w+) -\s*(.*)$/.exec(title)?.slice(1) ?? [];
  if (!heading) return undefined;
  const [kind, by] = row.text('Product')?.split(/ recalled by ?/) ?? [];
  const maker = make || by || undefined;
  const productName = joinPresent(' ', maker, kind || row.text('Category')) ?? heading;
  return { title: joinPresent(': ', productName, row.text('Issue')) ?? heading, productName, maker, body: heading };
}

function toRecall(row: Row): Recall {
  const branch = row.text('Organization') ?? '';
  const title = row.text('Title') ?? row.required('Product');
  const severity = severityOf(row.text('Recall class') ?? '');
  const remedy = row.text('What you should do');
  const category = row.text('Category') ?? '';
  return {
    id: recordId(ID, row.required('NID')),
    sourceId: ID,
    type: 'recall',
    title,
    productName: row.text('Product') ?? title,
    body: '',
    ...vehicleNames(row, title),
    category: categoryOf(branch, category, title),
    sourceBody: BODIES[branch] ?? 'Health Canada',
    sourceUrl: row.address('URL'),
    publishedAt: row.day('Last updated'),
    language: 'en',
    tags: category.split(' - ').filter(Boolean),
    scope: 'overseas',
    country: 'CA',
    hazard: row.text('Issue')?.replace(/^(?:Medical devices|Consumer products|Food|Other)$/, '') || undefined,
    // The file drops the breaks between the items of a list.
    remedy: remedy?.replace(/(\b[a-z]{2,}[.:)]*)(?=[A-Z][a-z]+[ ,])/g, '$1\n'),
    ...new Barcodes().addProse(`${title}\n${row.spaced('Product') ?? ''}`).fields(),
    severity,
    noticeKind: noticeKindOf(branch, title, severity !== undefined),
    withdrawn: isCancelled(title) || undefined,
  };
}

async function* read(bytes: Bytes): AsyncGenerator<RowResult> {
  for await (const [position, fields] of jsonRows(bytes, { path: [] })) {
    yield toResult(position, () => toRecall(new Row(fields)));
  }
}

export const caRecalls: Source = {
  id: ID,
  publisher: { ko: '캐나다 보건부', en: 'Health Canada' },
  homepage: 'https://recalls-rappels.canada.ca/en',
  licence: {
    ko: 'Contains information licensed under the Open Government Licence – Canada',
    en: 'Contains information licensed under the Open Government Licence – Canada',
  },
  read,
  live: canadaLive(read),
};
