import { expect, test } from 'vitest';
import { certFamily, certKey, findCertNumbers } from './cert-number.ts';

test.each([
  ['cb999r001-9001', ['CB999R001-9001']],
  ['CB999R001-9001CB999H002-8012', ['CB999R001-9001', 'CB999H002-8012']],
  ['CB999R001-9001ACB999R001-9001B', ['CB999R001-9001A', 'CB999R001-9001B']],
  ['B999R011-8001A(온라인표기)', ['B999R011-8001A']],
  ['XL999008-16212<br>XL999008-16192ZZC', ['XL999008-16212', 'XL999008-16192ZZC']],
  ['R-R-abC-DEMO_1', ['R-R-abC-DEMO_1']],
  ['비대상 -<br>(인증모델:-)', []],
])('%s', (text, numbers) => {
  expect(findCertNumbers(text)).toEqual(numbers);
});

test('spellings share a key, and siblings a family', () => {
  expect(certKey('ｃｂ999r001 – 9001')).toBe(certKey('CB999R001-9001'));
  expect(certFamily('CB999R001-9001A')).toBe(certFamily('CB999R001-9001'));
  expect(certFamily('R-R-ABC-ONE')).not.toBe(certFamily('R-R-ABC-TWO'));
});
