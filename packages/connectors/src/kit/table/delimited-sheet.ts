import { isUtf8 } from 'node:buffer';
import { CsvError, type Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { decodeBuffer } from 'encoding-sniffer';
import { MAX_ROW_LENGTH, UnreadableInput } from '../source.ts';
import { countCells } from './count-cells.ts';
import { MAX_CELLS, MAX_LINES_ABOVE_HEADER, type Sheet } from './sheet.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const HEAD_LENGTH = 65_536;
const LENIENT: Options = {
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  skip_empty_lines: true,
  max_record_size: MAX_ROW_LENGTH,
};

/** Counting marks is fooled by titles and prose. The right delimiter is the one that gives the expected header. */
function delimiterOf(text: string, headerScore: (cells: string[]) => number): string {
  const head = text.slice(0, HEAD_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const lines = parse(head, {
      ...LENIENT,
      delimiter,
      skip_records_with_error: true,
      skip_records_with_empty_values: true,
      to: MAX_LINES_ABOVE_HEADER + 1,
    });
    return Math.max(0, ...lines.map(headerScore));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] as string;
}

/** CSV and its kin, in what Excel writes in Korea: CP949, UTF-8, or UTF-16 with its byte-order mark. */
export function delimitedSheet(file: Buffer, headerScore: (cells: string[]) => number): Sheet {
  const isUnicode = isUtf8(file);
  // A byte-order mark outranks this label. Node's own decoder misreads the syllables that CP949 adds to EUC-KR.
  const text = decodeBuffer(file, { userEncoding: isUnicode ? 'utf-8' : 'euc-kr' });
  if (text.slice(0, HEAD_LENGTH).includes('\0') || (!isUnicode && text.includes('\uFFFD'))) {
    throw new UnreadableInput(
      'it is not text in UTF-8, CP949, or UTF-16 with its mark. Save it as "CSV UTF-8" or xlsx',
    );
  }
  if (/^\s*<(?:!doctype|html|table|meta|\?xml)/i.test(text)) {
    throw new UnreadableInput('it is a web page or XML, not a table. If Excel opens it, save it as xlsx');
  }

  const lines: Sheet['lines'] = [];
  let lineBefore = 0;
  try {
    const delimiter = delimiterOf(text, headerScore);
    if (countCells(text, delimiter) > MAX_CELLS)
      throw new UnreadableInput(`it has more than the limit of ${MAX_CELLS} cells`);
    parse(text, {
      ...LENIENT,
      delimiter,
      on_record: (cells, info) => {
        lines.push({ position: `line ${lineBefore + info.empty_lines + 1}`, cells });
        // A cell can span lines, and the parser's own count is of a record's end.
        lineBefore += cells.join().split(/\r\n?|\n/).length;
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? new UnreadableInput(`it is cut short or is not CSV: ${error.message}`) : error;
  }
  return { lines, openEnded: !/[\r\n]$/.test(text) };
}
