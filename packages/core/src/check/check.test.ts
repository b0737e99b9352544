import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { checkDigit } from '../values/barcode.ts';
import { statusOn } from './certification.ts';
import { listsLot } from './lists-lot.ts';
import { matchCodes, outcomeOf } from './match-code.ts';
import { readCode } from './read-code.ts';

const GTIN = `0880999900001${checkDigit('880999900001')}`;

describe('reading a code', () => {
  test.each([
    `(01)${GTIN}(17)280200(10)AB-12`,
    `]d201${GTIN}1728020010AB-12\u001d21SERIAL`,
    `\u001d01${GTIN}10AB-12\u001d17280229`,
    `1728022901${GTIN}10AB-12`,
    `]d210AB-12\u001d01${GTIN}17280229`,
    `https://id.example.com/x/01/${GTIN}/10/AB%2D12?17=280229`,
  ])('GS1 data gives its product, lot and date: %j', (text) => {
    expect(readCode(text)).toMatchObject({ gtins: [GTIN], lot: 'AB-12', expiry: '2028-02-29' });
  });

  test('a wrong check digit is looked up anyway, and flagged', () => {
    expect(readCode('8801234567890')).toMatchObject({ kind: 'barcode', whole: false, maybePersonal: true });
  });

  test.each([
    'cb999r001-0001',
    'CB999R001 - 0001',
    'ＣＢ９９９Ｒ００１–０００１',
    'CB999R0010001',
    '인증번호: CB999R001-0001',
    'KC CB999R001 0001',
    'KC 안전확인 번호 cb999r0010001',
  ])('%s is a KC number', (text) => {
    expect(readCode(text)).toEqual({ kind: 'certificate', number: 'CB999R001-0001' });
  });

  test.each(['XH99999-99001', 'XH999999-99001A', 'XH99999-9001', 'B999R999-99001', 'CB999R9999-9001'])(
    '%s is found without its dash',
    (number) => {
      for (const gap of ['', ' ']) expect(readCode(number.replace('-', gap))).toEqual({ kind: 'certificate', number });
    },
  );

  test('nothing personal is kept in a reading', () => {
    expect(['00가0000', 'KMHAA00AAAA000000'].map(readCode)).toEqual(Array(2).fill({ kind: 'vehicle' }));
    expect(['010-0000-0000', '900101-1000000', '??'].map(readCode)).toEqual(Array(3).fill({ kind: 'nothing' }));
    expect(readCode('유모차 010-0000-0000')).toEqual({ kind: 'name', text: '유모차' });
  });
});

describe('matching', () => {
  const reasons = (text, recall) => matchCodes([readCode(text)], [recall]).map(({ reason }) => reason);

  test('any spelling of a recalled UPC-A matches', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[0135-9]\d{9}[1-9]$/), fc.constantFrom('', '0', '00'), (body, zeros) => {
        const upc = body + checkDigit(body);
        expect(reasons(zeros + upc, { barcodes: [`00${upc}`] })).toEqual(['code']);
      }),
      { seed: 1 },
    );
  });

  test('what is not certain is only possible', () => {
    const shippingCase = `1880999900001${checkDigit('1880999900001')}`;
    const inStore = `200000000001${checkDigit('200000000001')}`;
    expect(reasons(GTIN, { possibleBarcodes: [GTIN] })).toEqual(['doubtful-code']);
    expect(reasons(GTIN, { barcodes: [shippingCase] })).toEqual(['doubtful-code']);
    expect(reasons(inStore, { barcodes: [`0${inStore}`] })).toEqual(['in-store-code']);
    expect(reasons('CB999R001-0001', { certNumbers: ['CB999R001-0001A'] })).toEqual(['sibling-certificate']);
    expect(reasons('CB999R001-0001', { certNumbers: ['CB999R001-0002'] })).toEqual([]);
    expect(outcomeOf([{ reason: 'in-store-code' }], true)).toBe('possible');
  });

  test('an empty index never answers none', () => {
    expect([outcomeOf([], true), outcomeOf([], false)]).toEqual(['none', 'unavailable']);
  });
});

test.each([
  ['certified', '2030-01-02', 'certified'],
  ['certified', '2030-01-01', 'expired'],
  ['revoked', '2030-01-01', 'revoked'],
  ['unknown', undefined, 'unknown'],
])('a %s certificate valid until %s is %s on 2030-01-02', (status, validUntil, expected) => {
  expect(statusOn('2030-01-02', { status, validUntil })).toBe(expected);
});

test.each(['UPC 036000291452', '바코드 번호: 0 36000 29145 2'])('%s is read as its barcode', (typed) => {
  expect(readCode(typed)).toMatchObject({ kind: 'barcode', digits: '036000291452' });
});

test.each([
  ['Lots AB12, AB13', 'ab-12', true],
  ['제조번호:AB-12(2028)', 'AB12', true],
  ['Lots AB120 to AB125', 'AB12', false],
  ['Best before 2028', '8', false],
  ['Any lot', '(*', false],
])('%s lists lot %s: %s', (lots, lot, listed) => expect(listsLot(lots, lot)).toBe(listed));
