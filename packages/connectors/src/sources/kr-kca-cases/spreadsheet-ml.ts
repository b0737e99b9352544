import { SaxesParser } from 'saxes';
import { type Bytes, MAX_NESTING, UnreadableInput } from '../../kit/source.ts';
import type { Sheet } from '../../kit/table/sheet.ts';
import { utf8Text } from '../../kit/utf8.ts';

const MAX_COLUMNS = 256;

const localName = (name: string): string => name.replace(/^.*:/, '');

/** The rows of a workbook in Excel 2003's XML format. */
export async function spreadsheetMlLines(bytes: Bytes): Promise<Sheet['lines']> {
  const parser = new SaxesParser();
  const lines: Sheet['lines'] = [];
  const open: string[] = [];
  let cells: string[] = [];
  let column = 0;
  let span = 1;

  const addText = (text: string): void => {
    if (open.includes('Data') && !open.includes('Comment')) cells[column] = (cells[column] ?? '') + text;
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('error', (error) => {
    throw new UnreadableInput(`it is cut short or is not XML: ${error.message}`);
  });
  parser.on('opentag', ({ name, attributes }) => {
    const tag = localName(name);
    if (open.length === 0 && tag !== 'Workbook') {
      throw new UnreadableInput(`it is XML of another kind: its root is <${name}>, not Excel's <Workbook>`);
    }
    if (open.push(tag) > MAX_NESTING)
      throw new UnreadableInput(`it nests deeper than the limit of ${MAX_NESTING} levels`);
    if (tag === 'Row') [cells, column] = [[], 0];
    if (tag !== 'Cell') return;
    // Excel leaves out empty cells, and numbers the one that follows them.
    column = Number(attributes['ss:Index'] ?? column + 1) - 1;
    span = Number(attributes['ss:MergeAcross'] ?? 0) + 1;
    if (!(column >= 0 && column < MAX_COLUMNS)) throw new UnreadableInput(`it has a cell past column ${MAX_COLUMNS}`);
  });
  parser.on('closetag', () => {
    const tag = open.pop();
    if (tag === 'Cell') column += span;
    if (tag === 'Row')
      lines.push({ position: `row ${lines.length + 1}`, cells: Array.from(cells, (cell = '') => cell) });
  });

  for await (const chunk of utf8Text(bytes)) parser.write(chunk);
  parser.close();
  return lines;
}
