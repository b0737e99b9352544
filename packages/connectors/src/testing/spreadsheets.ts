import writeWorkbook from 'write-excel-file/node';

export const toCsv = (rows, delimiter = ',') =>
  rows
    .map((cells) => cells.map((cell) => (/[",;\t|\r\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell)))
    .map((cells) => `${cells.join(delimiter)}\r\n`)
    .join('');

/** What Excel makes of a CSV cell when it opens the file. */
function asExcelCell(text) {
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return { value: new Date(text), type: Date, format: 'yyyy"년" m"월" d"일"' };
  return /^\d+$/.test(text) ? Number(text) : text || null;
}

/** `sheets` has each sheet's rows by its name. */
export const toXlsx = (sheets) =>
  writeWorkbook(
    Object.entries(sheets).map(([sheet, rows]) => ({ sheet, data: rows.map((cells) => cells.map(asExcelCell)) })),
  ).toBuffer();
