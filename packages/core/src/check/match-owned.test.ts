import { expect, test } from 'vitest';
import { confirmReads } from './confirm-reads.ts';
import { ownedMatcher } from './match-owned.ts';

test.each([
  ['Voltmoth 보조배터리 10000mAh', { title: 'Voltmoth Power Banks recalled' }, true],
  ['voltmoth VM20K', { title: 'Battery', maker: 'Voltmoth', modelOrLot: 'VM-20K' }, true],
  ['현대 아반떼 2021년식', { title: 'Passenger car – Elantra', maker: 'Hyundai' }, true],
  ['볼트모트 보조배터리', { title: 'Voltmot Power Banks recalled' }, true],
  ['Voltmoth 번쩍이', { title: 'Voltmoth Sparkler' }, true],
  ['볼트모', { title: 'Voltmo desk lamp' }, false],
  ['Voltmoth Ember 20', { title: 'Voltmoth Ember 35' }, false],
  ['Voltmoth power bank', { title: 'Voltmoth desk lamp' }, false],
  ['현대 아반떼', { title: '쏘나타', maker: '현대자동차(주)' }, false],
])('%s', (name, recall, matched) => expect(ownedMatcher(name)(recall)).toBe(matched));

test('a kind of thing is not a product to watch', () => {
  expect(['우유', 'wireless earphones', '아기 유모차'].map(ownedMatcher)).toEqual([undefined, undefined, undefined]);
});

test('a scan needs two equal reads, more than any other code has', () => {
  const confirm = confirmReads();
  const frames = [['036000291452', '8801234567893'], ['https://example.com', '8801234567890'], ['0036000291452']];
  expect(frames.map(confirm)).toEqual([undefined, undefined, '0036000291452']);
});
