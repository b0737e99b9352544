import { type Bytes, UnreadableInput } from './source.ts';
import { delimitedSheet } from './table/delimited-sheet.ts';
import { lossIn, putYearsFirst, restoredCell } from './table/excel-marks.ts';
import { MAX_LINES_ABOVE_HEADER, type Sheet } from './table/sheet.ts';
import { wholeInput } from './whole-input.ts';

const MAX_TABLE_MEGABYTES = 64;
const ZIP = '504b0304';
const COMPOUND_FILE = 'd0cf11e0';

export type CsvRow = { position: string } & ({ fields: Record<string, string> } | { refused: string });

/** The field that a header cell stands for, where a source knows more names than its required columns. */
export type ColumnNamer = (cell: string) => string | undefined;

export const headerKey = (cell: string): string => cell.normalize('NFKC').replace(/[\s\u200B\uFEFF]/g, '');

const isBlank = (cell: string): boolean => cell.trim() === '';

async function sheetsOf(file: Buffer, headerScore: (cells: string[]) => number): Promise<Sheet[]> {
  const signature = file.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE) {
    throw new UnreadableInput('it is an old .xls or .hwp file, or has a password. Save it as xlsx with no password');
  }
  if (signature !== ZIP) return [delimitedSheet(file, headerScore)];
  const { workbookSheets } = await import('./table/workbook-sheets.ts');
  return workbookSheets(file);
}

function* rowsUnder(header: string[], sheet: Sheet, isRead: (name: string) => boolean): Generator<CsvRow> {
  const twice = header.find((name, index) => isRead(name) && header.indexOf(name) !== index);
  if (twice) throw new UnreadableInput(`two of its columns stand for ${twice}`);
  const width = header.findLastIndex(Boolean) + 1;
  const read = header.flatMap((name, index) => (isRead(name) ? [index] : []));
  for (const line of sheet.lines) line.cells = line.cells.map(restoredCell);
  putYearsFirst(sheet.lines.map(({ cells }) => cells));

  for (const line of sheet.lines) {
    const { position, cells } = line;
    // Excel may leave out a row's empty last cells, but it ends every row with a line break.
    const needed = sheet.openEnded && line === sheet.lines.at(-1) ? width : Math.max(...read) + 1;
    const lost = read.find((index) => lossIn(cells[index] ?? ''));
    if (cells.length < needed || !cells.slice(header.length).every(isBlank)) {
      yield { position, refused: `it has ${cells.length} cells, and the header has ${width}` };
    } else if (lost !== undefined) {
      yield { position, refused: `${header[lost]} ${lossIn(cells[lost] ?? '')}` };
    } else {
      yield { position, fields: Object.fromEntries(header.map((name, index) => [name, cells[index] ?? ''])) };
    }
  }
}

/**
 * The rows of a table saved as CSV or xlsx, by the names in its header, which must have all of `columns`.
 * Titles above the header, empty rows, further columns and sheets that hold something else are passed over.
 */
export async function* csvRows(bytes: Bytes, columns: readonly string[], namer?: ColumnNamer): AsyncGenerator<CsvRow> {
  const spellings = new Map(columns.map((column) => [headerKey(column).toLowerCase(), column]));
  const known = (cell: string): string | undefined => spellings.get(headerKey(cell).toLowerCase()) ?? namer?.(cell);
  const lacking = (cells: string[]): string[] => {
    const names = cells.map(known);
    return columns.filter((column) => !names.includes(column));
  };
  const file = await wholeInput(bytes, MAX_TABLE_MEGABYTES, 'a table');
  const sheets = await sheetsOf(file, (cells) => columns.length - lacking(cells).length);

  let fewestMissing = columns;
  const nearMisses: CsvRow[] = [];
  for (const sheet of sheets) {
    const lines = sheet.lines.filter(({ cells }) => !cells.every(isBlank));
    const [best] = lines
      .slice(0, MAX_LINES_ABOVE_HEADER + 1)
      .map((line, index) => ({ ...line, index, missing: lacking(line.cells) }))
      .sort((one, other) => one.missing.length - other.missing.length);
    if (!best) continue;
    if (best.missing.length < fewestMissing.length) fewestMissing = best.missing;
    if (best.missing.length > 0) {
      if (best.missing.length <= columns.length / 2) {
        nearMisses.push({
          position: best.position,
          refused: `this sheet lacks the columns ${best.missing.join(', ')}`,
        });
      }
      continue;
    }
    const header = best.cells.map((cell) => known(cell) ?? headerKey(cell));
    const read = new Set(best.cells.map(known));
    // Lists that were pasted together, or laid out for printing, repeat their header.
    const body = lines
      .slice(best.index + 1)
      .filter(({ cells }) => headerKey(cells.join()) !== headerKey(best.cells.join()));
    yield* rowsUnder(header, { ...sheet, lines: body }, (name) => read.has(name));
  }
  if (fewestMissing.length > 0) {
    throw new UnreadableInput(`it is not this source's table: no header has the columns ${fewestMissing.join(', ')}`);
  }
  yield* nearMisses;
}
