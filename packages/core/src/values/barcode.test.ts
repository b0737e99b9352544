import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkDigit, expandUpcE, isInStoreCode, printedBarcode, toGtin } from './barcode.ts';

test('a UPC-A is one code with 12, 13 or 14 digits', () => {
  expect(['036000291452', '0036000291452', '00036000291452'].map(toGtin)).toEqual(Array(3).fill('00036000291452'));
  expect(printedBarcode('00036000291452')).toBe('036000291452');
});

test('a wrong check digit, a wrong length and all zeros are no code', () => {
  expect(['8801234567890', '88012345678', '0000000000000', ''].map(toGtin)).toEqual(Array(4).fill(undefined));
});

test.each([
  ['0425261', '04210000526'],
  ['0123453', '01230000045'],
  ['0123454', '01234000005'],
  ['0123457', '01234500007'],
])('UPC-E %s expands to %s', (short, long) => {
  expect(expandUpcE(short + checkDigit(long))).toBe(`00${long}${checkDigit(long)}`);
});

test('in-store codes are told by their prefix', () => {
  expect(['02001234567893', '00212345678909', '08801234567893'].map(isInStoreCode)).toEqual([true, true, false]);
});

test('any one wrong digit is caught', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[1-9]\d{11}$/), fc.nat(12), fc.integer({ min: 1, max: 9 }), (body, place, by) => {
      const digits = [...(body + checkDigit(body))];
      expect(toGtin(digits.join(''))).toBeDefined();
      digits[place] = String((Number(digits[place]) + by) % 10);
      expect(toGtin(digits.join(''))).toBeUndefined();
    }),
    { seed: 1 },
  );
});
