import { expect, test } from 'vitest';
import { compareCells, readCell } from './comparison-cell.ts';

test('measurements, ratings and other text are told apart', () => {
  expect(['1,250', '7.1 g', '₩3,500'].map((text) => readCell(text).value)).toEqual([1250, 7.1, 3500]);
  expect(['매우 우수', '★★★☆☆', '3~5', undefined].map((text) => readCell(text).kind)).toEqual([
    'rating',
    'rating',
    'text',
    'text',
  ]);
});

test('a cell with no value sorts last both ways', () => {
  const sorted = (direction) => ['-', '10', '9'].sort((a, b) => compareCells(readCell(a), readCell(b), direction));
  expect([sorted('ascending'), sorted('descending')]).toEqual([
    ['9', '10', '-'],
    ['10', '9', '-'],
  ]);
});
