import { expect, test } from 'vitest';
import { categoryFromText } from './case-category.ts';
import { caseExcerpt, isTitledByNumber, joinPrintedLines } from './case-text.ts';

test('a decision titled by its number is told from a real title', () => {
  expect(['분쟁조정 결정 2030일가1', '2030집단7', '2030년 항공권 환불'].map(isTitledByNumber)).toEqual([
    true,
    true,
    false,
  ]);
});

test('the excerpt starts at what happened', () => {
  const summary = '가. 신청인은 2030. 1. 2. 피신청인으로부터 소파(대금 : 10원,\n이하 ‘이 사건 소파’라 함)를 샀다.';
  expect(caseExcerpt(summary)).toBe('소파를 샀다.');
});

test('printed lines are joined, and list items are not', () => {
  expect(joinPrintedLines('소파를\n샀고\n나. 가죽이 터졌다.\n끝')).toBe('소파를 샀고\n나. 가죽이 터졌다.\n끝');
});

test.each([
  ['수술비 보험금 지급 거절', '', 'finance'],
  ['쇼핑몰에서 산 코트의 반품', '', 'online'],
  ['결정 2030일가1', '병원에서 수술을 받은 뒤 보험 처리', 'health'],
  ['결혼중개 가입비', '호텔에서 만났습니다', 'other'],
])('%s is filed under its subject', (title, summary, category) => {
  expect(categoryFromText({ title, summary, body: '' })).toBe(category);
});
