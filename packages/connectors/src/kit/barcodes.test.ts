import { checkDigit } from '@consumer-safety/core/values/barcode';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Barcodes } from './barcodes.ts';

const code = (body) => body + checkDigit(body);
const gtin = (digits) => digits.padStart(14, '0');
const [EAN, OTHER, UPC] = [code('400999900001'), code('500999900002'), code('09999900003')];
const spacedUpc = UPC.replace(/^(.)(.{5})(.{5})/, '$1 $2 $3 ');

test.each([
  [EAN + OTHER, [EAN, OTHER]],
  [`${EAN}; ${OTHER}.`, [EAN, OTHER]],
  [EAN.replace(/^(.)(.{6})/, '$1 $2 '), [EAN]],
  [`${UPC} ${EAN}${OTHER}`, [UPC, EAN, OTHER]],
  ['X0023ABCDE', undefined],
  ['0000000000000', undefined],
])('the field %s', (text, codes) => {
  expect(new Barcodes().addField(text).fields().barcodes).toEqual(codes?.map(gtin));
});

test.each([
  `UPC ${UPC}`,
  `UPC_${UPC}`,
  `UPC ${spacedUpc.replaceAll(' ', '- ')}`,
  `UPC# ${spacedUpc} Item 12`,
  `UPC Code: ${spacedUpc.replaceAll(' ', '-')}, 12 oz`,
  `cookies 10 oz. ${spacedUpc}`,
  `UDI-DI: 00${UPC}`,
])('the prose %s', (text) => expect(new Barcodes().addProse(text).fields().barcodes).toEqual([gtin(UPC)]));

test('a code that lost its outer digits is only possible', () => {
  for (const digits of [UPC.slice(1), UPC.slice(0, -1), UPC.slice(1, -1)]) {
    const found = new Barcodes().addProse(`UPC ${digits}, keep cold`).fields();
    expect(found.barcodes).toBeUndefined();
    expect(found.possibleBarcodes).toContain(gtin(UPC));
  }
});

test('lots and drug codes are no barcodes', () => {
  expect(new Barcodes().addProse(`Lot ${UPC}`).addProse('UPC 99999-0593-4').fields()).toEqual({});
});

test('any number of glued EAN-13s comes apart', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.stringMatching(/^[3-9]\d{11}$/), { minLength: 1, maxLength: 12 }), (bodies) => {
      expect(new Barcodes().addField(bodies.map(code).join('')).fields().barcodes).toEqual(bodies.map(code).map(gtin));
    }),
    { seed: 1 },
  );
});
