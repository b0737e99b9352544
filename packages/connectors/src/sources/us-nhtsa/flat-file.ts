import { pipeline, Readable } from 'node:stream';
import { CsvError, type Info, parse } from 'csv-parse';
import { joinPresent, toResult } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import { type Bytes, MAX_ROW_LENGTH, type RowResult, UnreadableInput } from '../../kit/source.ts';
import { utf8Text } from '../../kit/utf8.ts';
import { vehicleYears } from '../../kit/vehicle-years.ts';
import { toRecall } from './campaign.ts';

/** The file has no header. New columns are added on the right. */
const COLUMNS = {
  CAMPNO: 1,
  MAKETXT: 2,
  MODELTXT: 3,
  YEARTXT: 4,
  COMPNAME: 6,
  MFGNAME: 7,
  POTAFF: 11,
  RCDATE: 15,
  DESC_DEFECT: 19,
  CONEQUENCE_DEFECT: 20,
  CORRECTIVE_ACTION: 21,
  DO_NOT_DRIVE: 27,
  PARK_OUTSIDE: 28,
};
const UNKNOWN_YEAR = '9999';

interface Group {
  position: string;
  first: Row;
  rows: number;
  makes: Set<string>;
  yearsByModel: Map<string, Set<string>>;
}

/** NHTSA quotes no cell, and its texts have stray quotation marks. Excel quotes those cells when it saves the file. */
const unquoted = (cell: string): string => /^"((?:[^"]|"")*)"$/.exec(cell)?.[1]?.replaceAll('""', '"') ?? cell;

async function* lines(bytes: Bytes): AsyncGenerator<{ record: string[]; info: Info }> {
  const parser = parse({
    delimiter: '\t',
    quote: false,
    // Left to itself the parser keeps to the first line's ending, and joins the rows that have another.
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    max_record_size: MAX_ROW_LENGTH,
  });
  try {
    // A failure at any stage destroys the parser with it, and so surfaces in this loop.
    yield* pipeline(Readable.from(utf8Text(bytes)), parser, () => {});
  } catch (error) {
    throw error instanceof CsvError ? new UnreadableInput(`it is not NHTSA's flat file: ${error.message}`) : error;
  }
}

function recordOf({ position, first, rows, makes, yearsByModel }: Group): RowResult {
  const models = [...yearsByModel].map(([model, years]) =>
    joinPresent(' ', model, ...[...years].filter((year) => year !== UNKNOWN_YEAR).sort()),
  );
  const periods = [...yearsByModel.values()].flatMap((years) => [...years].map((year) => `${year}-${year}`));
  return toResult(
    position,
    () =>
      toRecall({
        number: first.required('CAMPNO'),
        receivedOn: first.day('RCDATE'),
        manufacturer: first.required('MFGNAME'),
        // It is a path with no spaces, which a title could not wrap.
        component: first.text('COMPNAME')?.replace(/\s*:\s*/g, ', '),
        makes: joinPresent(', ', ...makes),
        models: joinPresent(', ', ...models),
        modelYears: vehicleYears(periods),
        // Every row repeats the count of the whole campaign.
        affected: first.text('POTAFF'),
        defect: first.text('DESC_DEFECT'),
        consequence: first.text('CONEQUENCE_DEFECT'),
        remedy: first.text('CORRECTIVE_ACTION'),
        doNotDrive: first.text('DO_NOT_DRIVE'),
        parkOutside: first.text('PARK_OUTSIDE'),
      }),
    rows,
  );
}

/** The unzipped FLAT_RCL files: a row for each campaign, model, year and part, with a campaign's rows not always together. */
export async function* readFlatFile(bytes: Bytes): AsyncGenerator<RowResult> {
  const groups = new Map<string, Group>();
  for await (const { record: cells, info } of lines(bytes)) {
    const position = `line ${info.lines}`;
    const record = cells.map(unquoted);
    const number = record[COLUMNS.CAMPNO]?.trim() ?? '';
    if (record.length <= COLUMNS.CORRECTIVE_ACTION + 1 || !/^\d\d[A-Z]\w+$/i.test(number)) {
      yield {
        position,
        refused: "it is not a row of NHTSA's flat file, with its campaign number in the second column",
      };
      continue;
    }
    const row = new Row(Object.fromEntries(Object.entries(COLUMNS).map(([name, column]) => [name, record[column]])));
    const group = groups.get(number) ?? { position, first: row, rows: 0, makes: new Set(), yearsByModel: new Map() };
    groups.set(number, group);
    group.rows++;
    const [make, year] = [row.text('MAKETXT'), row.text('YEARTXT')];
    const model = joinPresent(' ', make, row.text('MODELTXT')) ?? '';
    const years = group.yearsByModel.get(model) ?? new Set<string>();
    if (make) group.makes.add(make);
    years.add(year ?? UNKNOWN_YEAR);
    group.yearsByModel.set(model, years);
  }
  for (const group of groups.values()) yield recordOf(group);
}
