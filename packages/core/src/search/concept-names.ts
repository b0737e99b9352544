import { disassemble, getChoseong } from 'es-hangul';
import type { Concept } from '../lexicon/concept.ts';
import { CONCEPTS } from '../lexicon/lexicon.ts';
import { once } from './once.ts';
import { Spellings } from './slips.ts';
import { fold, isHangul, stem, wordsOf } from './tokens.ts';

export interface Name {
  text: string;
  /** Without spaces, case or plural endings. */
  key: string;
  /** The key as it is typed, key by key. */
  strokes: string;
  initials?: string;
  concept: Concept;
}

export function keyOf(words: string[]): string {
  return stem(words.map(stem).join(''));
}

export function strokesOf(key: string): string {
  return /[ㄱ-힣]/.test(key) ? disassemble(key) : key;
}

const namesByKey = once(() => {
  const byKey = new Map<string, { text: string; concept: Concept }[]>();
  for (const concept of CONCEPTS) {
    for (const text of [...concept.names.ko, ...concept.names.en]) {
      const key = keyOf(wordsOf(fold(text)));
      byKey.set(key, [...(byKey.get(key) ?? []), { text, concept }]);
    }
  }
  return byKey;
});

/** Every name of every concept, in the lexicon's order. */
export const allNames = once((): Name[] =>
  [...namesByKey()].flatMap(([key, names]) =>
    names.map((name) => ({
      ...name,
      key,
      strokes: strokesOf(key),
      initials: isHangul(key) ? getChoseong(key) : undefined,
    })),
  ),
);

/** Each name's place in `allNames`. */
export const nameSpellings = once((): Spellings<number> => {
  const spellings = new Spellings<number>();
  for (const [place, { strokes }] of allNames().entries()) spellings.add(strokes, place);
  return spellings;
});

/** One name can be a product and a topic at once. */
export function conceptsNamed(key: string): Concept[] {
  const names = namesByKey().get(key);
  return names ? [...new Set(names.map(({ concept }) => concept))] : [];
}
