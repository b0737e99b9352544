import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readSpan } from './typed-span.ts';

test.each([
  ['1년', 365],
  ['１２개월', 365],
  ['6 months', 183],
  ['두 달 10일', 71],
  ['3개월간', 91],
  ['1 year and 2 weeks', 379],
  ['73', 73],
])('%s is %i days', (text, value) => expect(readSpan(text)).toEqual({ kind: 'read', value }));

test('a small bare number is asked about, unless days are expected', () => {
  expect(readSpan('12')).toEqual({ kind: 'ask', choices: [12, 365] });
  expect(readSpan('12', true)).toEqual({ kind: 'read', value: 12 });
});

test.each(['', '-5', '1.5년', '10회', '3~4개월'])('%j is refused', (text) =>
  expect(readSpan(text).kind).toBe('refused'),
);

test('whatever is read is a whole number of days', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789 년달일주-.', '개월', 'days', '두') });
  fc.assert(
    fc.property(text, (typed) => {
      const { value = 0 } = readSpan(typed);
      expect(Number.isInteger(value) && value >= 0).toBe(true);
    }),
    { seed: 1 },
  );
});
