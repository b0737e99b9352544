import { defineStrings } from '../../i18n/strings.ts';

export const strings = defineStrings('comparisons', {
  title: ['비교', 'Compare'],
  surveyedBy: ['조사 기관', 'Surveyed by'],
  surveyedOn: ['조사일', 'Survey date'],
  notStated: ['공개되지 않았어요', 'Not stated'],
  productType: ['품목', 'Product type'],
  sortBy: ['정렬 기준', 'Sort by'],
  price: ['가격', 'Price'],
  ascending: ['낮은 순', 'Lowest first'],
  descending: ['높은 순', 'Highest first'],
  noValue: ['자료 없음', 'No data'],
  noTable: ['제품별 결과표는 발표 기관의 원문에 있어요.', "The table of results is in the publisher's original."],
  bars: [
    '막대는 값의 크기예요. 길다고 더 좋다는 뜻은 아니에요.',
    'A bar shows the size of a value. Longer does not mean better.',
  ],
});
