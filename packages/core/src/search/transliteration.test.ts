import { expect, test } from 'vitest';
import { transliterates } from './transliteration.ts';

const pairs = (text) => text.split(' ').map((pair) => pair.split('='));
const fits = ([hangul, latin]) => transliterates(hangul, latin);

test('Korean writes a Latin word letter for letter', () => {
  const same = pairs(
    '디펜더=defender 아이폰=iphone 모스키노=moschino 첼로=cello 플래시=flash 샤워=shower 메이플=maple 핑크=pink 맥스=max 다이슨=dyson 두바이=dubai 케어=care',
  );
  expect(same.filter((pair) => !fits(pair))).toEqual([]);
});

test('a word that only sounds near is another word', () => {
  expect(
    pairs('신라면=cinnamon 스팸=sbm 참이슬=sammys 챔프=jamp 메로나=melon 하림=harm 바다=bad').filter(fits),
  ).toEqual([]);
});

test('either script may come first', () => {
  expect([transliterates('volt', '볼트'), transliterates('moth', '볼트')]).toEqual([true, false]);
});
