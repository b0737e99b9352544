import { PRACTICE_CODES } from '@consumer-safety/core/check/practice-codes';
import type { ProductFactsFile } from '@consumer-safety/core/check/product-facts';

const PRODUCTS = [
  { barcode: '8801234567893', name: 'Rice snack', brand: 'Sample Foods' },
  // The same snack with a wrong check digit, to show that such a code is still looked up.
  { barcode: '8801234567890', name: 'Rice snack', brand: 'Sample Foods' },
  { barcode: PRACTICE_CODES.recalledFormula, name: '구름아기 조제분유 1단계', brand: '구름유업' },
  { barcode: PRACTICE_CODES.recalledToy, name: '도담 자석블록 48조각', brand: '도담토이' },
];

export const SAMPLE_PRODUCT_FACTS: ProductFactsFile = Object.fromEntries(
  PRODUCTS.map((product) => [product.barcode, { ...product, source: '연습용 예시 (Practice sample)' }]),
);
