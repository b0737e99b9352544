import fc from 'fast-check';
import { expect, test } from 'vitest';
import { removePersonal } from './personal-numbers.ts';

test.each([
  ['010-0000-0000', 'phone'],
  ['０１０ ００００ ００００', 'phone'],
  ['+82 10 0000 0000', 'phone'],
  ['(02) 000-0000', 'phone'],
  ['900101-1000000', 'resident'],
  ['9001011000000', 'resident'],
  ['0000 0000 0000 0000', 'card'],
  ['00가0000', 'plate'],
  ['KMHAA00AAAA000000', 'vin'],
  ['nobody@example.com', 'email'],
])('%s is removed', (personal, kind) => {
  expect(removePersonal(`분유 ${personal} 리콜`)).toEqual({ text: '분유 리콜', removed: [kind] });
});

test.each([
  'CB999R001-0001',
  'HU999506-24001A',
  '036000291452',
  '8809999000013',
  'PB-1000X 2026-01-05',
  '35,000원 1372',
])('%s stays', (text) => expect(removePersonal(text)).toEqual({ text, removed: [] }));

test('no mobile number survives, however it is spaced or glued to Korean', () => {
  const gap = fc.constantFrom('', ' ', '-', '.', ' - ');
  const four = fc.stringMatching(/^\d{4}$/);
  fc.assert(
    fc.property(gap, four, gap, four, (a, middle, b, last) => {
      expect(removePersonal(`번호는010${a}${middle}${b}${last}입니다`).text).toBe('번호는 입니다');
    }),
    { seed: 1 },
  );
});
