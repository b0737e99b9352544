import type { Recall } from '@consumer-safety/core/content/item';
import { csvRows } from '../../kit/csv-rows.ts';
import { KOREAN_OPEN_DATA } from '../../kit/licences.ts';
import { contentKey, joinPresent, recordId, toResult } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import type { RowResult, Source } from '../../kit/source.ts';
import { odcloudLive, type TableLines } from '../../portals/odcloud.ts';

const ID = 'kr-kotsa';
const COLUMNS = ['제작자', '차명', '생산기간(부터)', '생산기간(까지)', '리콜개시일', '리콜사유'];

function modelLine(row: Row): string {
  const built = joinPresent(
    ' ~ ',
    ...['생산기간(부터)', '생산기간(까지)'].map((column) => row.day(column) ?? undefined),
  );
  return built ? `${row.required('차명')} (${built})` : row.required('차명');
}

/** The file has a row for each model. Rows with the same maker, start date and reason are one recall. */
function toRecall(first: Row, rows: Row[]): Recall {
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
    hazard: reason,
    noticeKind: 'recall',
  };
}

async function* recordsOf(lines: TableLines): AsyncGenerator<RowResult> {
  const groups = new Map<string, { position: string; first: Row; rows: Row[] }>();
  for await (const line of lines) {
    if ('refused' in line) {
      yield line;
      continue;
    }
    const row = new Row(line.fields);
    // Tried alone first, so that one bad row does not take its whole recall with it.
    const alone = toResult(line.position, () => toRecall(row, [row]));
    if (!('item' in alone)) {
      yield alone;
      continue;
    }
    const group = groups.get(alone.item.id) ?? { position: line.position, first: row, rows: [] };
    group.rows.push(row);
    groups.set(alone.item.id, group);
  }
  for (const { position, first, rows } of groups.values()) {
    yield toResult(position, () => toRecall(first, rows), rows.length);
  }
}

export const krKotsa: Source = {
  id: ID,
  publisher: { ko: '한국교통안전공단', en: 'Korea Transportation Safety Authority' },
  homepage: 'https://www.car.go.kr',
  licence: KOREAN_OPEN_DATA,
  read: (bytes) => recordsOf(csvRows(bytes, COLUMNS)),
  live: odcloudLive({ id: '3048950', keyName: 'DATA_GO_KR_KEY_KOTSA', recordsOf }),
};
