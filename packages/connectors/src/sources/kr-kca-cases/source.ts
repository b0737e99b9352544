import { categoryFromText } from '@consumer-safety/core/content/case-category';
import type { HarmCase } from '@consumer-safety/core/content/item';
import { shorten } from '@consumer-safety/core/content/shorten';
import type { Category } from '@consumer-safety/core/content/vocabulary';
import { KOREAN_OPEN_DATA } from '../../kit/licences.ts';
import { contentKey, recordId, toResult } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import type { RowResult, Source } from '../../kit/source.ts';
import { wholeNumber } from '../../kit/table/excel-marks.ts';
import { odcloudLive, type TableLines } from '../../portals/odcloud.ts';
import { caseRows, columnOf } from './tables.ts';

const ID = 'kr-kca-cases';
const TITLE_LENGTH = 80;

/** The agency's own categories. The same column also holds loose names of products. */
const CATEGORIES: Record<string, Category> = {
  금융보험: 'finance',
  보건의료: 'health',
  의류세탁: 'goods',
  교육문화: 'education',
  가전생활용품: 'goods',
  식품: 'food',
  정보통신: 'telecom',
  자동차기계류: 'vehicles',
  관광운송: 'travel',
  주거시설: 'housing',
  레져스포츠: 'leisure',
  레저스포츠: 'leisure',
};

/** Each file numbers its rows from one, under a header of its own. */
const FILES = { 일련번호: 'redress', 사건번호: 'model', 번호: 'standard' };

function toCase(row: Row): HarmCase {
  const [summary, counselling] = [row.text('질문') ?? row.required('제목'), row.required('답변')];
  const title = row.text('제목') ?? shorten(summary, TITLE_LENGTH);
  const product = row.text('품목');
  const [column = '번호', file = 'standard'] = Object.entries(FILES).find(([name]) => row.text(name)) ?? [];
  const written = row.text(column);
  const number = written && wholeNumber(written);
  return {
    id: recordId(
      ID,
      `${file}-${number && /^[\w-]+$/.test(number) ? number : contentKey(number, summary, counselling)}`,
    ),
    sourceId: ID,
    type: 'case',
    title,
    category:
      CATEGORIES[product?.replace(/[^가-힣]/g, '') ?? ''] ??
      categoryFromText({ title: `${product ?? ''} ${title}`, summary, body: '' }),
    sourceBody: row.text('출처') ?? '한국소비자원',
    publishedAt: null,
    language: 'ko',
    body: '',
    tags: [...new Set([product ?? [], row.text('구분')?.split('_') ?? []].flat().filter(Boolean))],
    summary,
    counselling,
    outcomeType: file === 'redress' ? 'redress' : 'counselling',
  };
}

async function* recordsOf(lines: TableLines): AsyncGenerator<RowResult> {
  for await (const line of lines) {
    if ('refused' in line) {
      yield line;
      continue;
    }
    const named = Object.entries(line.fields).map(([header, cell]) => [columnOf(header) ?? header, cell]);
    yield toResult(line.position, () => toCase(new Row(Object.fromEntries(named))));
  }
}

export const krKcaCases: Source = {
  id: ID,
  publisher: { ko: '한국소비자원 상담·피해구제 사례', en: 'Korea Consumer Agency, counselling and redress cases' },
  homepage: 'https://www.kca.go.kr',
  licence: KOREAN_OPEN_DATA,
  hasNoRecalls: true,
  read: (bytes) => recordsOf(caseRows(bytes)),
  live: odcloudLive({ id: '15098335', keyName: 'DATA_GO_KR_KEY_CASES', recordsOf }),
};
