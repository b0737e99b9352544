import type { Recall } from '@consumer-safety/core/content/item';
import { csvRows } from '../../kit/csv-rows.ts';
import { KOREAN_OPEN_DATA } from '../../kit/licences.ts';
import { contentKey, joinPresent, recordId } from '../../kit/record.ts';
import type { Row } from '../../kit/row.ts';
import type { RowResult, Source } from '../../kit/source.ts';
import { vehicleYears } from '../../kit/vehicle-years.ts';
import { type Group, groupedRecalls } from '../../portals/grouped-recalls.ts';
import type { Rows } from '../../portals/listing.ts';
import { odcloudLive, type TableLines } from '../../portals/odcloud.ts';

const ID = 'kr-kotsa';
const COLUMNS = ['제작자', '차명', '생산기간(부터)', '생산기간(까지)', '리콜개시일', '리콜사유'];

function productionDays(row: Row): (string | undefined)[] {
  return ['생산기간(부터)', '생산기간(까지)'].map((column) => row.day(column) ?? undefined);
}

function modelLine(row: Row): string {
  const built = joinPresent(' ~ ', ...productionDays(row));
  return built ? `${row.required('차명')} (${built})` : row.required('차명');
}

/** The file has a row for each model. Rows with the same maker, start date and reason are one recall. */
function toRecall(rows: Group): Recall {
  const [first] = rows;
  const [maker, reason, day] = [first.required('제작자'), first.required('리콜사유'), first.day('리콜개시일')];
  const models = [...new Set(rows.map((row) => row.required('차명')))].sort();
  return {
    id: recordId(ID, contentKey(maker, day, reason)),
    sourceId: ID,
    type: 'recall',
    title: models.length > 1 ? `${models[0]} 등 ${models.length}개 차종` : first.required('차명'),
    category: 'vehicles',
    sourceBody: '한국교통안전공단',
    publishedAt: day,
    language: 'ko',
    body: '',
    tags: [],
    scope: 'domestic',
    country: 'KR',
    productName: models.join(', '),
    maker,
    modelOrLot: joinPresent('\n', ...rows.map(modelLine).sort()),
    vehicleYears: vehicleYears(rows.map((row) => productionDays(row).join('~'))),
    hazard: reason,
    noticeKind: 'recall',
  };
}

async function* recordsOf(lines: TableLines): AsyncGenerator<RowResult> {
  const rows: Rows = [];
  for await (const line of lines) {
    if ('refused' in line) yield line;
    else rows.push([line.position, line.fields]);
  }
  yield* groupedRecalls(rows, toRecall);
}

export const krKotsa: Source = {
  id: ID,
  publisher: { ko: '한국교통안전공단', en: 'Korea Transportation Safety Authority' },
  homepage: 'https://www.car.go.kr',
  licence: KOREAN_OPEN_DATA,
  read: (bytes) => recordsOf(csvRows(bytes, COLUMNS)),
  live: odcloudLive({ id: '3048950', keyName: 'DATA_GO_KR_KEY_KOTSA', recordsOf }),
};
