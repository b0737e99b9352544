import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CONCEPTS } from '../lexicon/lexicon.ts';
import { confirmReads } from './confirm-reads.ts';
import { ownedMatcher } from './match-owned.ts';
import { namesOf } from './names-of-recall.ts';
import { FAMILIES } from './owned/families.ts';
import { otherYearsTest } from './owned/model-year.ts';

test.each([
  ['Voltmoth 보조배터리 10000mAh', { title: 'Voltmoth Power Banks recalled' }, true],
  ['voltmoth VM20K', { title: 'Battery', maker: 'Voltmoth', modelOrLot: 'VM-20K' }, true],
  ['현대 아반떼 2021년식', { title: 'Passenger car – Elantra', maker: 'Hyundai' }, true],
  ['현대 아반떼 1600cc', { title: '아반떼 (CN7)', maker: '현대자동차(주)' }, true],
  ['현대 아반떼 21년식', { title: '아반떼 (CN7)', maker: '현대자동차(주)' }, true],
  ['현대 아반떼 (2021년형)', { title: '아반떼 (CN7)', maker: '현대자동차(주)' }, true],
  ['볼트모트 보조배터리', { title: 'Voltmot Power Banks recalled' }, true],
  ['Voltmoth 번쩍이', { title: 'Voltmoth Sparkler' }, true],
  ['볼트모', { title: 'Voltmo desk lamp' }, false],
  ['Voltmoth Ember 20', { title: 'Voltmoth Ember 35' }, false],
  ['Voltmoth power bank', { title: 'Voltmoth desk lamp' }, false],
  ['Voltmoth 머리핀', { title: 'Voltmoth Hairclips' }, true],
  ['Volt Moth 보조배터리', { title: 'VoltMoth power bank' }, true],
  ['voltmoth 보조배터리', { title: 'V.O.L.T.M.O.T.H. recalls power banks' }, true],
  ['Voltmoth 새우튀김', { title: 'Voltmoth breaded shrimp' }, true],
  ['Voltmoth 바디로션', { title: 'Voltmoth hand cream' }, true],
  ['Voltmoth 보조배터리', { title: 'Voltmoth Zorbulator', category: 'goods' }, true],
  ['Voltmoth 보조배터리', { title: 'Voltmoth Zorbulator', category: 'food' }, false],
  ['Voltmoth VM20K 보조배터리', { title: 'Voltmoth power banks' }, true],
  ['Nuttery Lane milk', { title: 'Nuttery Lane frozen shrimp' }, false],
  ['Waffle 선글라스', { title: 'Waffle sunglasses' }, true],
  ['Waffle 선글라스', { title: 'Sunglasses with a waffle pattern' }, false],
  ['메트포르민 서방정 500mg', { title: 'Metformin hydrochloride extended-release tablets' }, true],
  ['메트포르민정', { title: 'Metformin tablets' }, true],
  ['타이레놀', { title: 'Voltmoth acetaminophen tablets' }, false],
  ['대상 고추장', { title: 'Daesang brand gochujang' }, true],
  ['벤츠 E클래스', { title: 'E 300 4MATIC', maker: '메르세데스벤츠코리아(주)' }, true],
  ['벤츠 E클래스', { title: 'Passenger car – S-Class', maker: 'Mercedes-Benz' }, false],
  ['벤틀리 볼트모스', { title: '볼트모스 W12', maker: '들녘모터스(주)', category: 'vehicles' }, true],
  ['벤틀리 볼트모스', { title: 'Light trailer', maker: 'Voltmoth Boats', category: 'vehicles' }, false],
  ['Voltmoth 아기침대', { title: 'Voltmoth baby loungers' }, true],
  ['Voltmoth 우유', { title: 'Voltmoth ice cream recalled due to undeclared milk' }, false],
  ['볼트사이드 보조배터리', { title: 'Volt Side power bank' }, true],
  ['새봄맥스 철분제', { title: '새봄맥스액', category: 'medicines' }, true],
  ['들녘', { title: '새봄정', maker: '(주)들녘바이오텍' }, false],
  ['들녘', { title: '들녘 쌀과자' }, true],
  ['Fjordmoth 쪽쪽이', { title: 'Fjørdmoth soother' }, true],
  ['Voltmoth 영양제', { title: 'Voltmoth Deep Calm capsule', category: 'medicines' }, true],
  [
    'Voltmoth 난로',
    { title: 'The agency warns consumers that Voltmoth Zorbulators may ignite', category: 'goods' },
    true,
  ],
  ['볼트모트 인형', { title: 'Plush toy – Green dragon of Voltmot' }, true],
  ['벨킨 보조배터리 20000', { title: 'Belkin power bank 20K' }, true],
  ['볼트앤모트 의자', { title: 'Volt & Mot dining chairs' }, true],
  ['새봄뜰 쌍테', { title: '새봄뜰 쌍꺼풀 테이프', maker: '들녘상사' }, true],
  ['들녘허브 박하', { title: '들녘허브천마', maker: '(주)들녘허브' }, false],
  ['삼성 냉장고', { title: 'Samsung washing machines' }, false],
  ['현대 아반떼', { title: '쏘나타', maker: '현대자동차(주)' }, false],
])('%s', (name, recall, matched) => {
  const matches = ownedMatcher(name);
  expect(matches(recall)).toBe(matched);
  if (matched && matches.hint) expect(namesOf(recall)).toMatch(matches.hint);
});

test.each([
  ['현대 볼트모스 2015년식', [2021, 2022], false],
  ['현대 볼트모스 15년식', [2021, 2022], false],
  ['현대 볼트모스 (2025년형)', [2021, 2022], false],
  ['현대 볼트모스 2020년식', [2021, 2022], true],
  ['현대 볼트모스 24년식', [2021, 2022], true],
  ['현대 볼트모스 98년식', [1997, 1999], true],
  ['현대 볼트모스', [2021, 2022], true],
  ['현대 볼트모스 2015년식', undefined, true],
  ['현대 볼트모스 21년식 26년식', [2021, 2022], true],
  ['Hyundai Voltmoth 2008', [2021, 2022], true],
])("a car's year rules out only a notice that is clearly of others: %s, %j", (name, vehicleYears, matched) => {
  const recall = { title: '볼트모스 Voltmoth, 2008', maker: '현대', category: 'vehicles' };
  expect(ownedMatcher(name)(recall)).toBe(true);
  expect(ownedMatcher(name)({ ...recall, vehicleYears })).toBe(matched);
});

test.each(['현대 볼트모스 2026년 중고', 'Hyundai Voltmoth, bought 2026', '볼트모스 (2081)', '볼트모스 2000'])(
  '%s gives no model year',
  (name) => expect(otherYearsTest(name)({ title: '볼트모스', vehicleYears: [2011, 2012] })).toBe(false),
);

test('every member of a family is the label of a kind', () => {
  expect(FAMILIES.flat().filter((name) => !CONCEPTS.some(({ label }) => label.en === name))).toEqual([]);
});

test('a kind of thing is not a product to watch', () => {
  expect(
    ['우유', 'wireless earphones', '아기 유모차', '감기약', 'LED 스탠드 조명', '거실 소파'].filter(ownedMatcher),
  ).toEqual([]);
});

test('any typed text can be compared with any notice, and a name finds itself', () => {
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[a-e가-갛0-9 -]{0,20}$/));
  fc.assert(
    fc.property(text, text, fc.stringMatching(/^Zq[a-z]{4,9}$/), (name, title, brand) => {
      ownedMatcher(name)?.({ title });
      expect(ownedMatcher(`${brand} 유모차`)({ title: `${brand} stroller ${title}` })).toBe(true);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a scan needs two equal reads, more than any other code has', () => {
  const confirm = confirmReads();
  const frames = [['036000291452', '8801234567893'], ['https://example.com', '8801234567890'], ['0036000291452']];
  expect(frames.map(confirm)).toEqual([undefined, undefined, '0036000291452']);
});
