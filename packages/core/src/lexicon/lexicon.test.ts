import { expect, test } from 'vitest';
import { labelItem } from './label.ts';
import { CONCEPTS, lineageOf } from './lexicon.ts';

const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index);

test('the lexicon has its promised size', () => {
  const count = (kind) => CONCEPTS.filter((concept) => concept.kind === kind).length;
  expect(count('product')).toBeGreaterThanOrEqual(1000);
  expect(count('hazard')).toBeGreaterThanOrEqual(100);
  expect(count('brand')).toBeGreaterThanOrEqual(300);
});

test('every concept has one id, both labels, and a broader concept that exists', () => {
  expect(repeated(CONCEPTS.map(({ id }) => id))).toEqual([]);
  expect(CONCEPTS.filter(({ label }) => !/[가-힣]/.test(label.ko) || !/^[a-z\d]/.test(label.en))).toEqual([]);
  expect(CONCEPTS.filter((concept) => concept.broader && lineageOf(concept).length < 2)).toEqual([]);
});

test('no two concepts of one kind claim the same name', () => {
  const claims = CONCEPTS.flatMap(({ kind, names }) => [
    ...new Set([...names.ko, ...names.en].map((name) => `${kind} ${name.replaceAll(' ', '')}`)),
  ]);
  expect(repeated(claims)).toEqual([]);
});

test.each([
  ['food', 'Nuttery Lane peanut butter cookies, 8 oz', 'Undeclared milk', 'cookie', 'undeclared allergen'],
  ['food', 'Frostvale brand frozen berries recalled due to norovirus', 'Norovirus', 'berries', 'norovirus'],
  [
    'food',
    'Alpenmoor powder',
    'The milk used to make this product tested positive for Salmonella',
    undefined,
    'salmonella',
  ],
  ['goods', 'Toy bus with lights', 'Choking: small parts come off', 'toy', 'choking'],
  ['goods', '접이식유모차', '낙상', 'stroller', 'fall hazard'],
  ['goods', 'Zorbulator', 'Other', undefined, undefined],
  [
    'medicines',
    'Vancomycin in 0.9% Sodium Chloride injection',
    'Lack of assurance of sterility',
    'vancomycin',
    'sterility',
  ],
  ['medicines', '새봄정5밀리그램', '용출 부적합', 'tablets', 'dissolution'],
])('%s: %s', (category, productName, hazard, product, hazardLabel) => {
  const labels = labelItem({ type: 'recall', category, title: productName, productName, hazard, tags: [] });
  expect([labels.productLabel?.en, labels.hazardLabel?.en]).toEqual([product, hazardLabel]);
});
