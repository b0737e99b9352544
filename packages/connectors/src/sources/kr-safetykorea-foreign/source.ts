import type { Recall } from '@consumer-safety/core/content/item';
import { Barcodes } from '../../kit/barcodes.ts';
import { csvRows } from '../../kit/csv-rows.ts';
import { KOREAN_API_TERMS } from '../../kit/licences.ts';
import { contentKey, joinPresent, labelled, recordId, toResult } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import type { Source } from '../../kit/source.ts';
import { countryNamed, countryOfAddress } from '../../portals/countries.ts';
import { guessCategory } from '../../portals/guess-category.ts';
import { safetyKoreaLive, safetyKoreaRows } from '../../portals/safety-korea.ts';
import { sniff } from '../../portals/sniff.ts';

const ID = 'kr-safetykorea-foreign';

/** The columns of the public data portal's file, and the API's names for them. */
const FIELDS = {
  리콜모델명: 'recallModelName',
  리콜제품명: 'recallProductName',
  리콜브랜드명: 'recallBrandName',
  제조사명: 'makerName',
  제조사국가명: 'makingCntryName',
  안전기준위반내용: 'violateDscr',
  사고사례내용: 'accidentCaseDscr',
  공표문조치내용: 'publishActionDscr',
  공표문리콜대상제품내용: 'recallProductDscr',
  공표일자: 'publishDate',
};

function toRecall(row: Row, key = row.required('fRecallUid')): Recall {
  const model = row.text('recallModelName');
  const brand = row.text('recallBrandName');
  const productName = row.text('recallProductName') ?? row.required('recallModelName');
  const hazard = row.text('violateDscr');
  const sourceUrl = row.address('recallUrl');
  const description = row.text('recallProductDscr');
  return {
    id: recordId(ID, key),
    sourceId: ID,
    type: 'recall',
    title: joinPresent(' · ', brand, productName) ?? productName,
    category: guessCategory({ productName, hazard, sourceUrl }),
    sourceBody: row.text('recallPblshOrgnName') ?? '국가기술표준원',
    sourceUrl,
    publishedAt: row.day('publishDate'),
    language: 'ko',
    body: joinPresent('\n', description, labelled('제조국', row.text('makingCntryName')?.split('>').at(-1))) ?? '',
    imageUrl: row.address('imageUrl'),
    tags: brand ? [brand] : [],
    scope: 'overseas',
    country: countryNamed(row.text('recallPblshCntryName')) ?? countryOfAddress(sourceUrl),
    productName,
    maker: row.text('makerName') ?? brand,
    modelOrLot: model,
    hazard,
    // In the domestic list, accidentCaseDscr is the hazard.
    remedy: joinPresent('\n', row.text('accidentCaseDscr'), row.text('publishActionDscr') ?? row.text('recallMeans')),
    ...new Barcodes().addProse(description).fields(),
    noticeKind: 'recall',
  };
}

/** The file has no row id, so the whole row is its key. */
function fromFile(cells: Record<string, string>): Recall {
  const row = new Row(Object.fromEntries(Object.entries(FIELDS).map(([column, name]) => [name, cells[column]])));
  const parts = Object.values(FIELDS).map((name) => (name === 'publishDate' ? row.day(name) : row.text(name)));
  return toRecall(row, contentKey(...parts));
}

export const krSafetyKoreaForeign: Source = {
  id: ID,
  publisher: { ko: '제품안전정보센터 해외 리콜 (국가기술표준원)', en: 'Safety Korea, foreign recalls (KATS)' },
  homepage: 'https://www.safetykorea.kr',
  licence: KOREAN_API_TERMS,
  async *read(input) {
    const { format, bytes } = await sniff(input);
    if (format === 'json') {
      for await (const [position, fields] of safetyKoreaRows(bytes)) {
        yield toResult(position, () => toRecall(new Row(fields)));
      }
      return;
    }
    for await (const line of csvRows(bytes, Object.keys(FIELDS))) {
      yield 'refused' in line ? line : toResult(line.position, () => fromFile(line.fields));
    }
  },
  live: safetyKoreaLive('recall/fRecallList.json', toRecall),
};
