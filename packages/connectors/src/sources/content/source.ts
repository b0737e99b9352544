import { peek } from '../../kit/peek.ts';
import { type Source, UnreadableInput } from '../../kit/source.ts';
import { readJsonLines } from './json-lines.ts';
import { readSpreadsheet } from './spreadsheet.ts';

const ID = 'content';

/** In CSV a quotation mark inside a cell is doubled, so no line of it starts as a JSON object does. */
function isJson(head: Buffer): boolean {
  const text = head.toString('latin1').replace(/^(?:\xEF\xBB\xBF|\xFF\xFE|\xFE\xFF)|\0/g, '');
  return /^\s*(?:$|\{|\[\s*[{\]])/.test(text) || /^\{ ?"\w/m.test(text);
}

export const content: Source = {
  id: ID,
  publisher: { ko: '기관에서 받은 자료', en: 'Files handed over by public bodies' },
  licence: { ko: '자료마다 표시된 기관의 조건에 따름', en: 'Under the terms of the body named on each item' },
  async *read(bytes) {
    const [head, whole] = await peek(bytes);
    if (head.length === 0) throw new UnreadableInput('it is empty');
    for await (const row of isJson(head) ? readJsonLines(whole, ID) : readSpreadsheet(whole, ID)) {
      yield 'item' in row && row.item.sourceId === ID ? { ...row, chosenId: true } : row;
    }
  },
};
