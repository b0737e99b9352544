import { disassemble } from 'es-hangul';
import { isHangul } from './tokens.ts';

const JAMO_SOUNDS: Record<string, string> = Object.fromEntries(
  Object.entries({
    k: 'ㄱㄲㅋ',
    n: 'ㄴ',
    t: 'ㄷㄸㅌ',
    l: 'ㄹ',
    m: 'ㅁ',
    p: 'ㅂㅃㅍ',
    s: 'ㅅㅆㅈㅉㅊ',
    a: 'ㅏㅑ',
    e: 'ㅐㅔㅒㅖㅓㅕ',
    o: 'ㅗㅛ',
    u: 'ㅜㅠ',
    i: 'ㅣ',
  }).flatMap(([sound, letters]) => [...letters].map((letter) => [letter, sound])),
);

// Korean spelling does not tell f from p, v from b, r from l or z from j, and writers differ on voicing.
const LATIN_SOUNDS: [RegExp, string][] = [
  [/ph/g, 'p'],
  [/ch(?=[lr])|ck|q/g, 'k'],
  [/sch|sh|ch|c(?=[eiy])|ti(?=on)|ts|tz|[zj]/g, 's'],
  [/x/g, 'ks'],
  [/ng(?![aeiouy])/g, 'n'],
  [/gh|h/g, ''],
  [/g(?=e\b)/g, 's'],
  [/[cg]/g, 'k'],
  [/d/g, 't'],
  [/[bfv]/g, 'p'],
  [/e$/, ''],
  [/y/g, 'i'],
  [/w/g, 'u'],
];

/** How a word sounds, in letters coarse enough that its Korean and its Latin spelling come out nearly the same. */
export function soundOf(word: string): string {
  const sounds = isHangul(word)
    ? [...word]
        .flatMap((syllable) =>
          [...disassemble(syllable)].map((jamo, place) =>
            jamo === 'ㅇ' && place > 0 ? 'n' : (JAMO_SOUNDS[jamo] ?? ''),
          ),
        )
        .join('')
    : LATIN_SOUNDS.reduce((text, [pattern, sound]) => text.replace(pattern, sound), word).replaceAll('r', 'l');
  return sounds.replace(/(.)\1+/g, '$1');
}

/** Vowels, and an r that may or may not be spoken, are where the two spellings differ most. */
export function skeletonOf(sound: string): string {
  return sound.replace(/[aeioul]/g, '').replace(/(.)\1+/g, '$1');
}
