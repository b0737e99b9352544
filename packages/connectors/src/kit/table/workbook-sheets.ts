import { text } from 'node:stream/consumers';
import readWorkbook from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { UnreadableInput } from '../source.ts';
import { MEGABYTE } from '../whole-input.ts';
import { MAX_CELLS, type Sheet } from './sheet.ts';

const MAX_UNPACKED_MEGABYTES = 128;
const MAX_PARTS = 2000;
const EXCEL_DIGITS = 15;

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills in every row and cell up to the farthest one, so one far cell costs as much as a full sheet. */
function areaOf(xml: string): number {
  let [lastRow, rows, columns] = [0, 0, 0];
  for (const [tag] of xml.matchAll(/<(?:[\w.-]+:)?(?:c|row)\s(?:[^<>"']|"[^<"]*"|'[^<']*')*>/g)) {
    for (const [, letters = '', digits] of tag.matchAll(/[\s:]r\s*=\s*["']([^\d"']*)([^"']*)/g)) {
      lastRow = Math.max(lastRow, Number(digits));
      if (letters === '' || tag.endsWith('/>')) continue;
      rows = Math.max(rows, Number(digits));
      columns = Math.max(columns, columnNumber(letters));
    }
  }
  return Math.max(lastRow, rows * columns);
}

/** An xlsx is a zip, and the reader unpacks whatever it is given. yauzl stops at a part that outgrows its stated size. */
async function checkLimits(file: Buffer): Promise<void> {
  const zip = await yauzl.fromBufferPromise(file, { lazyEntries: true });
  if (zip.entryCount > MAX_PARTS) throw new UnreadableInput(`it has more than the limit of ${MAX_PARTS} parts`);
  let [size, area, isWorkbook] = [0, 0, false];
  for await (const entry of zip.eachEntry()) {
    if (!/\.xml(?:\.rels)?$/.test(entry.fileName)) continue;
    isWorkbook ||= entry.fileName === 'xl/workbook.xml';
    size += entry.uncompressedSize;
    if (size > MAX_UNPACKED_MEGABYTES * MEGABYTE) {
      throw new UnreadableInput(`it unpacks to more than the limit of ${MAX_UNPACKED_MEGABYTES} MB`);
    }
    area += areaOf(await text(await zip.openReadStreamPromise(entry)));
    if (!(area <= MAX_CELLS)) throw new UnreadableInput(`its sheets span more than the limit of ${MAX_CELLS} cells`);
  }
  if (!isWorkbook) throw new UnreadableInput('it is a zip but no xlsx workbook. Unpack it, or save it as xlsx');
}

function cellText(cell: unknown): string {
  // The reader gives a date cell's wall-clock time as UTC.
  if (cell instanceof Date) return cell.toISOString().slice(0, 19).replace('T00:00:00', '').replace('T', ' ');
  if (typeof cell !== 'number') return String(cell ?? '');
  // Excel has replaced a longer number's last digits with zeros, which the exponent form owns up to.
  if (Math.abs(cell) >= 10 ** EXCEL_DIGITS) return cell.toExponential(EXCEL_DIGITS - 1).toUpperCase();
  return String(Number(cell.toPrecision(EXCEL_DIGITS)));
}

export async function workbookSheets(file: Buffer): Promise<Sheet[]> {
  try {
    await checkLimits(file);
    const sheets = await readWorkbook(new Blob([new Uint8Array(file)]), { trim: false });
    return sheets.map(({ sheet, data }) => ({
      lines: data.map((cells, index) => ({
        position: sheets.length > 1 ? `sheet "${sheet}", row ${index + 1}` : `row ${index + 1}`,
        cells: cells.map(cellText),
      })),
    }));
  } catch (error) {
    if (error instanceof UnreadableInput) throw error;
    throw new UnreadableInput(`it is cut short or is a damaged xlsx workbook: ${(error as Error).message}`);
  }
}
