import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countCells } from './count-cells.ts';
import { delimitedSheet } from './delimited-sheet.ts';
import { MAX_CELLS } from './sheet.ts';

const sheetOf = (text) => delimitedSheet(Buffer.from(text), () => 0);

function cellsParsed(text) {
  try {
    return sheetOf(text).lines.flatMap(({ cells }) => cells).length;
  } catch {
    return undefined;
  }
}

test('the count is that of the parser, whatever the quotes and line breaks', () => {
  const text = fc.string({ unit: fc.constantFrom('a', '가', ' ', ',', ';', '"', '""', '\n', '\r'), maxLength: 24 });
  fc.assert(
    fc.property(text, (table) => {
      const parsed = cellsParsed(table);
      fc.pre(parsed !== undefined);
      expect(countCells(table, ',')).toBe(parsed);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('a table with too many cells is refused before it is parsed', () => {
  // Parsing would stop at the first row, which is too long, and name that as the cause.
  expect(() => sheetOf(`${'a'.repeat(4_100_000)}\n${'a,b\n'.repeat(MAX_CELLS / 2)}`)).toThrow(/limit of 5000000 cells/);
});
