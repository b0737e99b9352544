import { printedBarcode, toGtin } from '../values/barcode.ts';
import type { Phrase } from './match.ts';
import { isHangul, tokensOfWord } from './tokens.ts';

const LONGEST_RESPACED = 12;

/** The phrase that finds these words in a row. A last Korean word may go on, as 유모차 does in 유모차용. */
export function phraseOf(words: string[]): Phrase {
  const tokens: string[] = [];
  for (const word of words) tokens.push(...tokensOfWord(word));
  const last = words.at(-1) ?? '';
  if (!isHangul(last)) return { tokens };
  if (last.length === 1) return { tokens, open: true };
  tokens.pop();
  return { tokens };
}

/** The ways to space a Korean compound: 전기방석 is also written 전기 방석. */
function spacingsOf(word: string, gaps = 2): string[][] {
  const spacings = [[word]];
  if (gaps === 0 || word.length > LONGEST_RESPACED) return spacings;
  // A lone last syllable would match the start of any word that follows.
  for (let cut = 2; cut <= word.length - 2; cut++) {
    for (const rest of spacingsOf(word.slice(cut), gaps - 1)) spacings.push([word.slice(0, cut), ...rest]);
  }
  return spacings;
}

/** Every phrase that spells the same thing as these words. */
export function spellingsOf(words: string[]): Phrase[] {
  const [only = ''] = words;
  if (words.length === 1 && isHangul(only)) return spacingsOf(only).map(phraseOf);
  const gtin = toGtin(words.join(''));
  return gtin ? [phraseOf(words), phraseOf([printedBarcode(gtin)])] : [phraseOf(words)];
}
