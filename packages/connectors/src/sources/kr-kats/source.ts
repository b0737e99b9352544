import type { Recall } from '@consumer-safety/core/content/item';
import { findCertNumbers } from '@consumer-safety/core/values/cert-number';
import { csvRows } from '../../kit/csv-rows.ts';
import { KOREAN_OPEN_DATA } from '../../kit/licences.ts';
import { contentKey, joinPresent, labelled, recordId, toResult, unlessEmpty } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import type { RowResult, Source } from '../../kit/source.ts';
import { odcloudLive, type TableLines } from '../../portals/odcloud.ts';
import { repairShiftedRow } from './repair.ts';

const ID = 'kr-kats';
const COLUMNS = [
  '인증번호',
  '모델명',
  '제품명',
  '브랜드명',
  '리콜종류',
  '리콜사업자명',
  '리콜방법',
  '위해유형',
  '등록일',
];
const IDENTITY = ['인증번호', '모델명', '제품명', '브랜드명', '리콜사업자명'];

function toRecall(row: Row, repeats: Map<string, number>): Recall {
  const model = row.text('모델명')?.replaceAll('\n', ', ');
  const productName = row.text('제품명') ?? row.required('모델명');
  const publishedAt = row.day('등록일');
  // The file has no row id, and a few products have several rows that differ only in their other columns.
  const key = contentKey(...IDENTITY.map((column) => row.text(column)), publishedAt);
  const repeat = (repeats.get(key) ?? 0) + 1;
  repeats.set(key, repeat);
  const numbers = row.text('인증번호') ?? '';
  return {
    id: recordId(ID, repeat > 1 ? `${key}-${repeat}` : key),
    sourceId: ID,
    type: 'recall',
    title: joinPresent(' · ', model, productName) ?? productName,
    category: 'goods',
    sourceBody: '국가기술표준원',
    publishedAt,
    language: 'ko',
    body:
      joinPresent(
        '\n',
        labelled('브랜드', row.text('브랜드명')),
        labelled('제조사', row.text('제조사명')),
        labelled('제조국', row.text('제조국가명')?.split('>').at(-1)),
        labelled('리콜 종류', row.text('리콜종류')),
        labelled('인증 표시', numbers.replaceAll('\n', ' ') || undefined),
      ) ?? '',
    tags:
      unlessEmpty([row.text('브랜드명'), row.text('법정제품분류')?.split('>').at(-1)].flatMap((tag) => tag || [])) ??
      [],
    scope: 'domestic',
    country: 'KR',
    productName,
    maker: row.text('리콜사업자명') ?? row.text('제조사명') ?? row.text('브랜드명'),
    modelOrLot: model,
    hazard: row.text('위해유형'),
    // The publisher removed the commas between the remedies.
    remedy: row.text('리콜방법')?.replace(/(교환|수거|수리|환불|파기)(?=[가-힣]{2})/g, '$1, '),
    certNumbers: unlessEmpty(findCertNumbers(numbers)),
    noticeKind: 'recall',
  };
}

async function* recordsOf(lines: TableLines): AsyncGenerator<RowResult> {
  const repeats = new Map<string, number>();
  for await (const line of lines) {
    yield 'refused' in line
      ? line
      : toResult(line.position, () => toRecall(new Row(repairShiftedRow(line.fields)), repeats));
  }
}

export const krKats: Source = {
  id: ID,
  publisher: { ko: '국가기술표준원', en: 'Korean Agency for Technology and Standards' },
  homepage: 'https://www.safetykorea.kr',
  licence: KOREAN_OPEN_DATA,
  read: (bytes) => recordsOf(csvRows(bytes, COLUMNS)),
  live: odcloudLive({ id: '15040696', keyName: 'DATA_GO_KR_KEY_KATS', recordsOf }),
};
