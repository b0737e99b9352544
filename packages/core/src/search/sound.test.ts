import { expect, test } from 'vitest';
import { soundOf, soundsApart, soundsOf } from './sound.ts';

const areAlike = ([korean, latin]) =>
  soundsOf(latin).some((sound) => Number.isFinite(soundsApart(soundOf(korean), sound)));
const pairs = (text) => text.split(' ').map((pair) => pair.split('='));

test('a word sounds the same in both scripts', () => {
  const same = pairs(
    '디펜더=defender 아이폰=iphone 이지라이프=easylife 모스키노=moschino 프록슨=proxxon 도브=dove 클럽=club 제네시스=genesis 올로파타딘=olopatadine',
  );
  expect(same.filter((pair) => !areAlike(pair))).toEqual([]);
});

test('another first sound, or a b for a p, is another word', () => {
  expect(pairs('햇반=letsvan 아이폰=aibon 바나나=panama 다이소=tyson').filter(areAlike)).toEqual([]);
});
