import { convertHangulToQwerty, convertQwertyToHangul } from 'es-hangul';
import { allNames, keyOf, nameSpellings, strokesOf } from './concept-names.ts';
import { slipsAllowed } from './slips.ts';
import { fold, wordsOf } from './tokens.ts';
import { type Term, termOf } from './understand.ts';

/** What the same keys would have typed on the other keyboard layout, if that makes whole words. */
export function onOtherLayout(text: string): string | undefined {
  const typed = text.normalize('NFC').trim();
  if (/^[가-힣ㄱ-ㅣ ]+$/.test(typed)) return /[ㄱ-ㅣ]/.test(typed) ? convertHangulToQwerty(typed) : undefined;
  if (!/^[A-Za-z ]+$/.test(typed)) return undefined;
  try {
    // A phone capitalises the first letter by itself, and on most keys Shift changes nothing.
    const hangul = convertQwertyToHangul(typed.replace(/[^QWERTOP]/g, (letter) => letter.toLowerCase()));
    return /^[가-힣 ]+$/.test(hangul) ? hangul : undefined;
  } catch {
    // The library throws on keys that make no syllable.
    return undefined;
  }
}

/** Every concept whose name has these initial consonants: ㅇㅁㅊ is 유모차. */
export function byInitials(text: string): Term | undefined {
  if (!/^[ㄱ-ㅎ]{2,}$/.test(text)) return undefined;
  const names = allNames().filter(({ initials }) => initials === text);
  const labels = names.filter((name) => name.concept.kind === 'product' && name.text === name.concept.label.ko);
  const meant = labels.length > 0 ? labels : names;
  if (meant.length === 0) return undefined;
  return {
    text: meant.map((name) => name.text).join(', '),
    spellings: [],
    concepts: meant.map(({ concept }) => concept),
  };
}

/** The lexicon's name that these words are a slip or two away from. */
export function nearestName(words: string[]): Term | undefined {
  const strokes = strokesOf(keyOf(words));
  // A wrong vowel or final is one slip in Korean, and a word of two syllables has too many neighbours for that.
  const allowed = Math.max(slipsAllowed(strokes), /^[가-힣]{3}/.test(words.join('')) ? 1 : 0);
  const nearest = nameSpellings().nearest(strokes, allowed);
  const first = allNames()[Math.min(...nearest)];
  return first && termOf(wordsOf(fold(first.text)));
}
