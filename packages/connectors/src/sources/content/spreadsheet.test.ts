import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { decodeBuffer } from 'encoding-sniffer';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { read } from '../../testing/read.ts';
import { NO_REAL_DATA, shared } from '../../testing/real-data.ts';
import { toCsv, toXlsx } from '../../testing/spreadsheets.ts';

const HEADER = ['id', 'type', 'title', 'category', 'scope', 'sourceBody', 'publishedAt', 'hazard', 'barcodes'];
const ROWS = [
  ['a-1', 'recall', '도담 "블록", 대형', 'goods', 'domestic', '한별시', '2030-01-05', '질식;\n삼킴', '8809999000013'],
  ['a-2', 'recall', '똠방 젤리', 'food', 'overseas', '한별시', '2030-02-25', '', '099999000030'],
];
const TABLE = [HEADER, ...ROWS];
const RECORDS = ROWS.map((cells) => {
  const fields = Object.fromEntries(HEADER.map((name, index) => [name, cells[index]]));
  return JSON.stringify({ ...fields, productName: fields.title, barcodes: [fields.barcodes] });
});
const CLEAN = (await read('content', RECORDS.join('\n'))).items;

const withColumn = (name, ...cells) =>
  TABLE.map((row, line) => row.map((cell, index) => (line > 0 && HEADER[index] === name ? cells[line - 1] : cell)));
const withHeader = (header) => [header, ...ROWS];
const readTable = (file) => read('content', Array.isArray(file) ? toCsv(file) : file, 4000);

test('the clean file has whole barcodes', () => {
  expect(CLEAN.map(({ barcodes }) => barcodes)).toEqual([['08809999000013'], ['00099999000030']]);
});

test.each(
  Object.entries({
    'UTF-8 with no mark': TABLE,
    'UTF-8 with a mark': `\uFEFF${toCsv(TABLE)}`,
    'Unicode text': Buffer.from(`\uFEFF${toCsv(TABLE, '\t')}`, 'utf16le'),
    'semicolons under a title with commas': `[붙임] 리콜, 회수, 판매중지 목록\r\n\r\n${toCsv(TABLE, ';')}`,
    'a line that names the separator': `sep=|\n${toCsv(TABLE, '|')}`,
    'empty rows, an empty first column, a repeated header': [HEADER, ROWS[0], [''], HEADER, ROWS[1]].map((row) => [
      '',
      ...row,
    ]),
    'another order, and columns of its own': TABLE.map((row, line) => [line ? String(line) : '연번', ...row].reverse()),
    'another case': withHeader(HEADER.map((name) => ` ${name.replace(/[A-Z]/, '_$&').toUpperCase()}`)),
    'Korean headers': withHeader([
      '관리번호',
      '유형*',
      '제 목',
      '분류',
      '국내/해외',
      '기관명',
      '공표일\n(필수)',
      '위해 내용',
      '바코드',
    ]),
    'Korean choices': withColumn('category', '공산품', ' 식품 '),
    'no-break spaces': toCsv(TABLE).replaceAll(' ', '\u00A0'),
    'decomposed Hangul': toCsv(TABLE).normalize('NFD'),
    'Korean dates': withColumn('publishedAt', '2030. 1. 5.', '2030년 2월 25일 (월)'),
    'short years and day counts': withColumn('publishedAt', '’30.1.5.', '47539'),
    'named months': withColumn('publishedAt', 'Saturday, January 5, 2030', '25 Feb 2030'),
    'American dates': withColumn('publishedAt', '1/5/2030', '2/25/2030 0:00'),
    'European dates': withColumn('publishedAt', '05.01.2030', '25.02.2030'),
    'barcodes as numbers': withColumn('barcodes', '8,809,999,000,013', '99999000030.00'),
    'barcodes with every digit in an exponent, or guarded': withColumn(
      'barcodes',
      '8.809999000013E+12',
      '="099999000030"',
    ),
    'barcodes with spaces for separators': withColumn('barcodes', '8 809 999 000 013', '99\u202F999\u202F000\u202F030'),
    'a workbook': await toXlsx({ 목록: [['리콜 목록'], [], ...TABLE] }),
    'a workbook with a cover and a sheet a month': await toXlsx({
      안내: [['작성 요령']],
      '1월': [HEADER, ROWS[0]],
      '2월': [HEADER, ROWS[1]],
    }),
  }),
)('%s gives the records of the clean file', async (_, file) => {
  const { items, refused } = await readTable(file);
  expect(refused).toEqual([]);
  expect(items).toEqual(CLEAN);
});

test.each([
  [withColumn('barcodes', '8.81E+12', ''), /^barcodes "8.81E\+12" .* digits Excel has dropped/],
  [withColumn('barcodes', '88,099,990,000,118,800,000,000,000', ''), /several codes/],
  [withColumn('publishedAt', '01/02/2030', ''), /"01\/02\/2030" does not show the order/],
  [withColumn('publishedAt', '2030. 2. 30.', ''), /not a date/],
  [withColumn('hazard', '01월 02일', ''), /what Excel makes of/],
  [withColumn('category', '완구', 'food'), /"완구" is not one of food \(식품\)/],
  [withColumn('scope', '', 'domestic'), /scope is missing/],
  [await toXlsx({ 목록: withColumn('barcodes', '88099990000138809', '') }), /digits Excel has dropped/],
  [await toXlsx({ 가: [HEADER, ROWS[1]], 나: [HEADER.with(2, '재목'), ROWS[0]] }), /sheet lacks the columns title/],
])('refuses one row with its cause (%#)', async (file, cause) => {
  const { items, refused } = await readTable(file);
  expect(items).toHaveLength(1);
  expect(refused).toMatchObject([{ refused: expect.stringMatching(cause) }]);
});

test('a refusal names the line on which its row starts', async () => {
  const file = `\r\n${toCsv(withColumn('category', '완구', '완구')).replace(';\n', ';\r\n')}`;
  expect((await readTable(file)).refused.map(({ position }) => position)).toEqual(['line 3', 'line 5']);
});

const WORKBOOK = await toXlsx({ 목록: TABLE });
function editedWorkbook(edit) {
  const parts = unzipSync(WORKBOOK);
  const sheet = 'xl/worksheets/sheet1.xml';
  return Buffer.from(zipSync({ ...parts, [sheet]: strToU8(edit(strFromU8(parts[sheet]))) }));
}
function withStatedSize(size) {
  const file = editedWorkbook((xml) => xml + ' '.repeat(100_000));
  const entry = file.lastIndexOf('xl/worksheets/sheet1.xml') - 46;
  file.writeUInt32LE(size, entry + 24);
  return file;
}

test.each([
  [withHeader(HEADER.with(2, 'name')), /no header has the columns title$/],
  [withHeader(HEADER.with(7, '바코드')), /two of its columns stand for barcodes/],
  [withHeader(HEADER.with(8, '바코트')), /"바코트" would be left out/],
  [Buffer.from(toCsv([HEADER, ROWS[1].with(2, 'Crème brûlée')]), 'latin1'), /not text in UTF-8, CP949/],
  [Buffer.from(toCsv([HEADER]), 'utf16le'), /UTF-16 with its mark/],
  ['', /it is empty/],
  ['<html><table></table></html>', /web page/],
  [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old \.xls/],
  [WORKBOOK.subarray(0, 900), /cut short/],
  [Buffer.from(zipSync({ 'a.csv': strToU8('a') })), /zip but no xlsx/],
  [withStatedSize(2 ** 30), /unpacks to more than the limit/],
  [withStatedSize(10), /damaged/],
  [editedWorkbook((xml) => xml.replace('r="I3"', 'r="XFD1048576"')), /more than the limit of 5000000 cells/],
])('refuses a file with its cause (%#)', async (file, cause) => {
  await expect(readTable(file)).rejects.toThrow(cause);
});

test('a comparison has a row for each product, and an id of its own making that a correction keeps', async () => {
  const table = (price) => [
    ['유형', '제목', '분류', '기관', '품목', '비교 제품', '가격', '평가 결과'],
    ['비교정보', '보리차 비교', '식품', '한별시', '보리차', '도담', price, '용량(ml): 500; 맛: 우수'],
    ['비교정보', '보리차 비교', '식품', '한별시', '보리차', '둥실', '', '용량(ml): 350\n향: 보통'],
  ];
  const { items } = await readTable(table('3,500원'));
  expect(items).toMatchObject([
    {
      criteria: ['용량(ml)', '맛', '향'],
      rows: [{ product: '도담', price: 3500, scores: { 맛: '우수' } }, { product: '둥실' }],
    },
  ]);
  expect((await readTable(table('3600'))).items[0].id).toBe(items[0].id);
});

test('any text survives any delimiter', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'가a ,;|\t"\n{'), maxLength: 20 }).map((inner) => `가${inner}나`);
  await fc.assert(
    fc.asyncProperty(text, text, fc.constantFrom(...',;|\t'), async (one, other, delimiter) => {
      const { items } = await readTable(toCsv(withColumn('title', one, other), delimiter));
      expect(items.map(({ title }) => title)).toEqual([one, other]);
    }),
    { seed: 1, numRuns: 60 },
  );
});

describe.skipIf(NO_REAL_DATA)("a publisher's file after a trip through Excel", () => {
  test.each([
    ['kr-kats', 'kats_domestic_recall_20230809.csv'],
    ['kr-kotsa', 'kotsa_vehicle_recalls_20231231.csv'],
  ])('%s', { timeout: 60_000 }, async (id, name) => {
    const published = readFileSync(shared(`data/import/${id}/${name}`));
    const rows = parse(decodeBuffer(published, { userEncoding: 'euc-kr' }), { relax_quotes: true });
    const american = rows.map((cells) => cells.map((cell) => cell.replace(/^(\d{4})-0?(\d+)-0?(\d+)$/, '$2/$3/$1')));
    const { items } = await read(id, published, 65_536);
    for (const file of [toCsv(american, ';'), await toXlsx({ Sheet1: rows })]) {
      expect((await read(id, file, 65_536)).items).toEqual(items);
    }
  });
});
