import { pipeline, Readable } from 'node:stream';
import { CsvError, type Info, parse } from 'csv-parse';
import { DecodeStream } from 'encoding-sniffer';
import { type Bytes, MAX_ROW_LENGTH, UnreadableInput } from './source.ts';

const MAX_LINES_ABOVE_HEADER = 20;

export type CsvRow = { position: string } & ({ fields: Record<string, string> } | { refused: string });

const headerKey = (cell: string): string => cell.normalize('NFKC').replace(/\s/g, '');

async function* cellsByLine(bytes: Bytes): AsyncGenerator<{ record: string[]; info: Info }> {
  const parser = parse({ info: true, relax_column_count: true, relax_quotes: true, max_record_size: MAX_ROW_LENGTH });
  // Node's own decoder misreads the syllables that CP949 adds to EUC-KR.
  const decoder = new DecodeStream({ defaultEncoding: 'euc-kr' });
  try {
    // A failure at any stage destroys the parser with it, and so surfaces in this loop.
    yield* pipeline(Readable.from(bytes), decoder, parser, () => {});
  } catch (error) {
    throw error instanceof CsvError ? new UnreadableInput(`it is cut short or is not CSV: ${error.message}`) : error;
  }
}

/** Streams a Korean body's CSV. Titles above the header, empty rows and further columns are passed over. */
export async function* csvRows(bytes: Bytes, columns: readonly string[]): AsyncGenerator<CsvRow> {
  let header: string[] | undefined;
  let missing = columns;
  let garbled = false;
  for await (const { record, info } of cellsByLine(bytes)) {
    if (record.every((cell) => cell.trim() === '')) continue;
    const position = `line ${info.lines}`;
    const keys = record.map(headerKey);
    const lacks = columns.filter((column) => !keys.includes(column));
    if (lacks.length === 0) {
      header = keys;
    } else if (!header) {
      garbled ||= record.some((cell) => cell.includes('\uFFFD'));
      if (lacks.length < missing.length) missing = lacks;
      if (info.records > MAX_LINES_ABOVE_HEADER) break;
    } else if (record.length < header.length || record.slice(header.length).some(Boolean)) {
      yield { position, refused: `it has ${record.length} cells, and the header has ${header.length}` };
    } else if (record.some((cell) => cell.includes('\uFFFD'))) {
      yield { position, refused: 'it has bytes that are not text in the encoding of the header' };
    } else {
      yield { position, fields: Object.fromEntries(header.map((name, index) => [name, record[index] ?? ''])) };
    }
  }
  if (header) return;
  throw new UnreadableInput(
    garbled && missing === columns
      ? 'it is not CP949 text: it has another encoding or is not CSV. Save it as CP949, or as "CSV UTF-8" with a byte-order mark'
      : `it is not this source's comma-separated table: no header has the columns ${missing.join(', ')}`,
  );
}
