import { expect, test } from 'vitest';
import { countryNamed, countryOfAddress } from './countries.ts';
import { guessCategory } from './guess-category.ts';

test.each([
  ['장난감 자동차', '', '', 'goods'],
  ['식품 보관 용기', '', '', 'goods'],
  ['귀걸이', '니켈 알레르기 유발', '', 'goods'],
  ['Voltmoth X1', '단추형 전지 섭취 위험', '', 'goods'],
  ['Hanbyeol 카시트', '', 'https://www.nhtsa.gov/recalls', 'goods'],
  ['Hanbyeol E5', '', 'https://www.nhtsa.gov/recalls', 'vehicles'],
  ['Hanbyeol E5', '일부 차량에서 시동이 꺼짐', '', 'vehicles'],
  ['Mossvale 훈제 연어', '', '', 'food'],
  ['Mossvale Smoked Salmon', '', '', 'food'],
  ['Mossvale Original', '알레르기 유발 성분(우유) 미표시', '', 'food'],
  ['Dewleaf 미백 크림', '수은 검출', '', 'cosmetics'],
  ['가온정 10mg', '', '', 'medicines'],
  ['Gaonex', '니트로사민 불순물', '', 'medicines'],
  ['Onsemi 인공호흡기', '', '', 'devices'],
])('%s (%s %s) is in %s', (productName, hazard, sourceUrl, category) => {
  expect(guessCategory({ productName, hazard, sourceUrl })).toBe(category);
});

test('knows a country by its Korean name, or by the host of its notice', () => {
  const names = ['영국', '독일', '호주', '유럽연합(EU)', '베트남', '프랑스', '러시아', '도담토이', undefined];
  expect(names.map(countryNamed)).toEqual(['GB', 'DE', 'AU', 'EU', 'VN', 'FR', 'RU', undefined, undefined]);
  const addresses = [
    'https://www.cpsc.gov/a',
    'https://www.gov.uk/a',
    'https://ec.europa.eu',
    'https://example.org',
    'x',
  ];
  expect(addresses.map(countryOfAddress)).toEqual(['US', 'GB', 'EU', undefined, undefined]);
});
