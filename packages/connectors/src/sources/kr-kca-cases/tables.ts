import { Readable } from 'node:stream';
import { type CsvRow, csvRows, headerKey } from '../../kit/csv-rows.ts';
import { type Bytes, UnreadableInput } from '../../kit/source.ts';
import { delimitedSheet } from '../../kit/table/delimited-sheet.ts';
import { MAX_LINES_ABOVE_HEADER } from '../../kit/table/sheet.ts';
import { wholeInput } from '../../kit/whole-input.ts';
import { sniff } from '../../portals/sniff.ts';
import { spreadsheetMlLines } from './spreadsheet-ml.ts';

const MAX_MEGABYTES = 64;
const REQUIRED = ['질문', '답변'];
const STANDARD_ANSWERS = ['번호', '품목명', '구분', '질문', '답변'];

/** The headers of the agency's three files, less the English that some have in brackets. */
const COLUMNS: [RegExp, string][] = [
  [/^일련번호$/, '일련번호'],
  [/^사건번호$/, '사건번호'],
  [/^(?:번호|연번|순번)$/, '번호'],
  [/^품목명?$/, '품목'],
  [/^(?:사건)?제목$/, '제목'],
  [/^(?:질문|질의|문의)(?:내용)?$|^사건내용$/, '질문'],
  [/^답변(?:내용)?$/, '답변'],
];

export function columnOf(header: string): string | undefined {
  return COLUMNS.find(([pattern]) => pattern.test(headerKey(header).replace(/\(.*\)$/, '')))?.[1];
}

async function* workbookRows(bytes: Bytes): AsyncGenerator<CsvRow> {
  const lines = (await spreadsheetMlLines(bytes)).filter(({ cells }) => cells.some((cell) => cell.trim()));
  let header: string[] | undefined;
  for (const { position, cells } of lines) {
    const names = cells.map((cell) => columnOf(cell) ?? headerKey(cell));
    if (REQUIRED.every((name) => names.includes(name))) header = names;
    else if (header) yield { position, fields: Object.fromEntries(header.map((name, at) => [name, cells[at] ?? ''])) };
  }
  if (!header)
    throw new UnreadableInput(`it is not this source's table: no header has the columns ${REQUIRED.join(', ')}`);
}

/** Only the middle of the standard answers' header is documented, so its other columns are known by their places. */
function placesIn(file: Buffer): Map<string, string | undefined> {
  const fits = (cells: string[]): boolean =>
    cells.length === STANDARD_ANSWERS.length &&
    [1, 2].every((at) => headerKey(cells[at] ?? '') === STANDARD_ANSWERS[at]);
  const { lines } = delimitedSheet(file, (cells) => Number(fits(cells)));
  const header = lines.slice(0, MAX_LINES_ABOVE_HEADER + 1).find(({ cells }) => fits(cells))?.cells ?? [];
  return new Map(header.map((cell, at) => [cell, columnOf(STANDARD_ANSWERS[at] ?? '')]));
}

export async function* caseRows(input: Bytes): AsyncGenerator<CsvRow> {
  const file = await wholeInput(input, MAX_MEGABYTES, 'a table');
  const { format, bytes } = await sniff(Readable.from([file]));
  if (format === 'xml') return yield* workbookRows(bytes);
  try {
    yield* csvRows(bytes, REQUIRED, columnOf);
  } catch (error) {
    const places = /no header has/.test(String(error)) && !file.includes(0) ? placesIn(file) : undefined;
    if (!places?.size) throw error;
    yield* csvRows(Readable.from([file]), REQUIRED, (cell) => places.get(cell));
  }
}
