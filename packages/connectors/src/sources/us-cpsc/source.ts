import type { Recall } from '@consumer-safety/core/content/item';
import { Barcodes } from '../../kit/barcodes.ts';
import { SourceFailure } from '../../kit/failure.ts';
import { jsonRows, valueAt } from '../../kit/json-rows.ts';
import { joinPresent, labelled, recordId, toResult } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import type { Bytes, RowResult, Source } from '../../kit/source.ts';
import { cpscLive } from './live.ts';

const ID = 'us-cpsc';

function toRecall(row: Row): Recall {
  const all = (list: string, field = 'Name'): string[] => row.rows(list).flatMap((entry) => entry.text(field) ?? []);
  const title = row.required('Title');
  // A retailer's "name" is a sentence about where it was sold, so it is no stand-in for the maker.
  const [firm] = ['Manufacturers', 'Importers', 'Distributors'].flatMap((list) => all(list));
  const barcodes = all('ProductUPCs', 'UPC').reduce((codes, upc) => codes.addField(upc), new Barcodes());
  return {
    // RecallID has been reused.
    id: recordId(ID, row.required('RecallNumber')),
    sourceId: ID,
    type: 'recall',
    title,
    category: 'goods',
    sourceBody: 'US CPSC',
    sourceUrl: row.address('URL'),
    // LastPublishDate moves when the archive is republished.
    publishedAt: row.day('RecallDate'),
    language: 'en',
    body:
      joinPresent(
        '\n',
        labelled('Injuries', joinPresent(' ', ...all('Injuries'))),
        labelled('Sold at', joinPresent(' ', ...all('Retailers'))),
        labelled('Contact', row.text('ConsumerContact')),
      ) ?? '',
    imageUrl: row.rows('Images')[0]?.address('URL'),
    tags: [],
    scope: 'overseas',
    country: 'US',
    productName: joinPresent(', ', ...all('Products')) ?? title,
    maker: firm?.replace(/, of [A-Z].*$/, ''),
    // The models are named only in the description.
    modelOrLot: joinPresent('\n', ...all('Products', 'Model'), row.text('Description')),
    hazard: joinPresent('\n', ...all('Hazards')),
    remedy: joinPresent('\n', ...all('Remedies')),
    ...barcodes.addProse(row.spaced('Description')).fields(),
    noticeKind: 'recall',
    jointUrl: all('Inconjunctions', 'URL').find((url) => /^https?:\/\/[\w.-]+\.(?:canada|gc)\.ca\/\S+$/.test(url)),
  };
}

async function* read(bytes: Bytes): AsyncGenerator<RowResult> {
  for await (const [position, fields] of jsonRows(bytes, { path: [] })) {
    // The service reports its own failure as one fake recall.
    if (valueAt(fields, 'RecallID') === 0) {
      throw new SourceFailure('publisher', `it is an error from the CPSC: ${valueAt(fields, 'Title')}`);
    }
    yield toResult(position, () => toRecall(new Row(fields)));
  }
}

export const usCpsc: Source = {
  id: ID,
  publisher: { ko: '미국 소비자제품안전위원회(CPSC)', en: 'US Consumer Product Safety Commission' },
  homepage: 'https://www.cpsc.gov/Recalls',
  licence: {
    ko: '퍼블릭 도메인. CPSC가 이 앱을 보증하지는 않아요',
    en: 'Public domain. The CPSC does not endorse this app',
  },
  read,
  live: cpscLive(read),
};
