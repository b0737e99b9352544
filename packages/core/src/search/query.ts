import type { Field, Match } from './match.ts';
import { spellingsOf } from './phrases.ts';
import { fold, isHangul, wordsOf } from './tokens.ts';

/** One thing that a result must mention: a word, or the parts of a code in their order. */
export type Term = string[];

export function termsOf(text: string): Term[] {
  return fold(text)
    .split(/\s+/)
    .flatMap((chunk) => {
      const words = wordsOf(chunk);
      return /\d/.test(chunk) && !words.some(isHangul) ? [words] : words.map((word) => [word]);
    });
}

function allIn(terms: Term[], fields: readonly Field[]): Match {
  return { all: terms.map((term) => ({ any: spellingsOf(term).map((phrase) => ({ phrase, fields })) })) };
}

/** From the best kind of match to the loosest. Each includes those before it. */
export function ranksOf(terms: Term[]): Match[] {
  return [allIn(terms, ['lead']), allIn(terms, ['lead', 'names']), allIn(terms, ['lead', 'names', 'details'])];
}
