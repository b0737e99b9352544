import type { Recall } from '@consumer-safety/core/content/item';
import { findCertNumbers } from '@consumer-safety/core/values/cert-number';
import { Barcodes } from '../../kit/barcodes.ts';
import { KOREAN_API_TERMS } from '../../kit/licences.ts';
import { joinPresent, labelled, recordId, toResult, unlessEmpty } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import type { Source } from '../../kit/source.ts';
import { safetyKoreaLive, safetyKoreaRows } from '../../portals/safety-korea.ts';

const ID = 'kr-safetykorea';

function toRecall(row: Row): Recall {
  const model = row.text('recallModelName')?.replace(/,\s*$/, '');
  const productName = row.text('recallProductName') ?? row.text('productItemName') ?? row.required('recallModelName');
  const brand = row.text('recallBrandName');
  return {
    id: recordId(ID, row.required('recallUid')),
    sourceId: ID,
    type: 'recall',
    title: joinPresent(' · ', model, productName) ?? productName,
    category: 'goods',
    sourceBody: '국가기술표준원',
    publishedAt: row.day('publishDate'),
    startedAt: row.sideDay('recallStaDate'),
    language: 'ko',
    body:
      joinPresent(
        '\n',
        labelled('브랜드', brand),
        labelled('제조사', row.text('makerName')),
        labelled('제조국', row.text('makingCntryName')?.split('>').at(-1)),
        labelled('리콜 종류', row.text('recallTypeName')),
        labelled('문의', row.text('recallInqryTel')),
      ) ?? '',
    tags: unlessEmpty([brand, row.text('categoryName')?.split('>').at(-1)?.trim()].flatMap((tag) => tag || [])) ?? [],
    scope: 'domestic',
    country: 'KR',
    productName,
    maker: row.text('recallCmpnyName') ?? row.text('makerName') ?? brand,
    modelOrLot: model,
    // In the foreign list, accidentCaseDscr is the advice and publishActionDscr the action taken.
    hazard: joinPresent('\n', row.text('harmDscr'), row.text('accidentCaseDscr')),
    remedy: joinPresent('\n', row.text('publishActionDscr'), row.text('recallMeans')),
    ...new Barcodes().addField(row.spaced('barcodeNum')).fields(),
    certNumbers: unlessEmpty(findCertNumbers(row.text('certNum') ?? '')),
    noticeKind: 'recall',
  };
}

export const krSafetyKorea: Source = {
  id: ID,
  publisher: { ko: '제품안전정보센터 국내 리콜 (국가기술표준원)', en: 'Safety Korea, domestic recalls (KATS)' },
  homepage: 'https://www.safetykorea.kr',
  licence: KOREAN_API_TERMS,
  async *read(bytes) {
    for await (const [position, fields] of safetyKoreaRows(bytes)) {
      yield toResult(position, () => toRecall(new Row(fields)));
    }
  },
  live: safetyKoreaLive('recall/recallList.json', toRecall),
};
