import fc from 'fast-check';
import { expect, test } from 'vitest';
import { soundsOf } from '../../search/sound.ts';
import { termOf } from '../../search/understand.ts';
import { startHint } from './hints.ts';
import { finderOf, wordsOfNotice } from './notice-words.ts';

const joined = (pieces, maxLength) =>
  fc.array(fc.constantFrom(...pieces), { minLength: 1, maxLength }).map((chosen) => chosen.join(''));
const hasItsOwnStart = (word, inHangul) => soundsOf(word).every((sound) => startHint([sound], inHangul).test(word));

test('every word passes the hint for its own sound', () => {
  const latin = joined([...'abcdefghijklmnopqrstuvwxyz', 'gh', 'ch', 'sch', 'ph', 'tion', 'ea'], 4);
  fc.assert(
    fc.property(latin, (word) => hasItsOwnStart(word, false)),
    { seed: 1, numRuns: 20_000 },
  );
  const syllables = Array.from({ length: 11_172 }, (_, at) => String.fromCharCode(0xac00 + at));
  const words = syllables.flatMap((first) => ['', '스', '라', '아'].map((second) => first + second));
  expect(words.filter((word) => !hasItsOwnStart(word, true))).toEqual([]);
});

test('the quick look passes over no notice that has the term, in any form or with a slip', () => {
  const word = joined(['volt', 'mo', 'th', 'kni', 'fe', 'ves', 'y', 'ies', 's', '2'], 4);
  const edit = fc.tuple(fc.nat(12), fc.constantFrom('', ' ', '.', 'x', 'É', 'swap'), fc.nat(1));
  const edited = (text, [at, put, cut]) =>
    put === 'swap'
      ? text.slice(0, at) + text.charAt(at + 1) + text.charAt(at) + text.slice(at + 2)
      : text.slice(0, at) + put + text.slice(at + cut);
  fc.assert(
    fc.property(word, fc.constantFrom('', 's', 'es', 'Pro'), edit, (typed, ending, change) => {
      const { mayBeIn, findIn } = finderOf([termOf([typed], [])], 0);
      const recall = { title: 'Kettle', modelOrLot: edited(typed, change) + ending };
      fc.pre(findIn(wordsOfNotice(recall).all) > 0);
      return mayBeIn(recall);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test.each([
  ['knife', 'Pipwick knives', true],
  ['볼트모트', 'EKXVoltmot lamp', true],
  ['voltmot', '볼트모트 전등', true],
  ['볼트모트', 'Pipwick vase', false],
  ['voltmoth', 'Pipwick vase', false],
])('the quick look for %s in "%s" is %s', (typed, title, passes) => {
  expect(finderOf([termOf([typed], [])], 0).mayBeIn({ title })).toBe(passes);
});
