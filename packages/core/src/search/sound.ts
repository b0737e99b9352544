import { disassembleCompleteCharacter } from 'es-hangul';
import { distance } from 'fastest-levenshtein';
import { isHangul } from './tokens.ts';

function bySpelling(letters: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.entries(letters).flatMap(([sound, all]) => [...all].map((one) => [one, sound])));
}

const JAMO_SOUNDS = bySpelling({
  g: 'ㄱ',
  k: 'ㄲㅋ',
  n: 'ㄴ',
  d: 'ㄷ',
  t: 'ㄸㅌ',
  l: 'ㄹ',
  m: 'ㅁ',
  b: 'ㅂ',
  p: 'ㅃㅍ',
  s: 'ㅅㅆㅈㅉㅊ',
  h: 'ㅎ',
  a: 'ㅏㅑ',
  e: 'ㅐㅔㅒㅖㅓㅕ',
  o: 'ㅗㅛ',
  u: 'ㅜㅠ',
  i: 'ㅣ',
});
const FINAL_SOUNDS = { ...JAMO_SOUNDS, ...bySpelling({ t: 'ㅅ', n: 'ㅇ' }) };

type Spelling = [RegExp, string][];

const AS_IN_ENGLISH: Spelling = [
  [/ch(?=[lr])/g, 'k'],
  [/sch|ch|g(?=[eiy])|ti(?=on)/g, 's'],
  [/e[ea]/g, 'i'],
  [/oo/g, 'u'],
  [/e$/, ''],
];
const LETTER_BY_LETTER: Spelling = [[/ch/g, 'k']];
// Korean spelling does not tell f from p, v from b, r from l or z from j.
const LATIN_SOUNDS: Spelling = [
  [/ph|f/g, 'p'],
  [/sh|c(?=[eiy])|[zj]/g, 's'],
  [/x+/g, 'ks'],
  [/ng(?![aeiouy])/g, 'n'],
  [/gh(?![aeiou])/g, ''],
  [/[cq]/g, 'k'],
  [/v/g, 'b'],
  [/y/g, 'i'],
  [/w/g, 'u'],
  [/r/g, 'l'],
];
const UNVOICED: Record<string, string> = { b: 'p', d: 't', g: 'k' };

function soundOfSyllable(syllable: string): string {
  const { choseong = '', jungseong = '', jongseong = '' } = disassembleCompleteCharacter(syllable) ?? {};
  return [...choseong, ...jungseong]
    .map((jamo) => JAMO_SOUNDS[jamo] ?? '')
    .concat([...jongseong].map((jamo) => FINAL_SOUNDS[jamo] ?? ''))
    .join('');
}

function evened(sounds: string): string {
  return (
    sounds
      .replace(/(?<=.)h/g, '')
      .replace(/(.)\1+/g, '$1')
      // Korean keeps b apart from p only at the start of a syllable.
      .replace(/[bdg](?![aeioul])/g, (voiced) => UNVOICED[voiced] ?? voiced)
      .replace(/t+s/g, 's')
      // The long i and a of English take two syllables in Korean: 라이프, 메이플.
      .replace(/ai/g, 'i')
      .replace(/ei/g, 'a')
      .replace(/(.)\1+/g, '$1')
  );
}

function spoken(word: string, spelling: Spelling): string {
  return evened([...spelling, ...LATIN_SOUNDS].reduce((text, [pattern, sound]) => text.replace(pattern, sound), word));
}

/** How a word sounds, in letters coarse enough that its Korean and its Latin spelling come out nearly the same. */
export function soundOf(word: string): string {
  return isHangul(word) ? evened([...word].map(soundOfSyllable).join('')) : spoken(word, AS_IN_ENGLISH);
}

/** That, and how a name that is not English may be read: Moschino is 모스키노. */
export function soundsOf(word: string): string[] {
  return isHangul(word) ? [soundOf(word)] : [...new Set([soundOf(word), spoken(word, LETTER_BY_LETTER)])];
}

/** Two spellings of a word start alike, with any vowel standing for any other. */
export function startOf(sound: string): string {
  const first = sound.slice(0, 1);
  return 'aeiou'.includes(first) ? 'a' : first;
}

// Vowels, and an r that may or may not be spoken, are where the two spellings differ most.
const UNSTEADY = new Set('aeioul');

export function skeletonOf(sound: string): string {
  let skeleton = startOf(sound);
  let last = skeleton;
  for (let at = 1; at < sound.length; at++) {
    const letter = sound[at] as string;
    if (letter === last || UNSTEADY.has(letter)) continue;
    skeleton += letter;
    last = letter;
  }
  return skeleton;
}

/** How far apart two sounds are, or Infinity where they cannot be one word in two scripts. */
export function soundsApart(sound: string, other: string): number {
  const skeleton = skeletonOf(sound);
  if (skeleton !== skeletonOf(other)) return Number.POSITIVE_INFINITY;
  const apart = distance(sound, other);
  // The more consonants agree, the less the vowels need to.
  const share = skeleton.length >= 4 ? 2.5 : 3;
  return apart < Math.max(sound.length, other.length) / share ? apart : Number.POSITIVE_INFINITY;
}
