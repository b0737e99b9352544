import { distance } from 'fastest-levenshtein';
import { perValue } from '../../search/per-value.ts';
import { slipsBetween } from '../../search/slips.ts';
import { skeletonOf, soundsApart, soundsOf, startOf } from '../../search/sound.ts';
import { fold, isHangul, stem, wordsOf } from '../../search/tokens.ts';
import { transliterates } from '../../search/transliteration.ts';
import type { Term } from '../../search/understand.ts';
import { modelsOf, type Named } from '../names-of-recall.ts';
import { spellingHint, startHint } from './hints.ts';

const FEWEST_SOUNDS = { letterForLetter: 3, alike: 4 };
const MOST_WORDS_AS_ONE = 3;
// A word this long is recognised with something added to it, and a longer one with a slip in it.
const LONG_WORD = 6;

/** How surely a term is in a text: 0 if it is not, `SPELLED`, or else about the number of its sounds that agree. */
export type Sureness = number;
export const SPELLED: Sureness = Number.POSITIVE_INFINITY;

const isLongWord = (key: string): boolean => key.length >= LONG_WORD && !/\d/.test(key);
const allowsSlip = (key: string): boolean => isLongWord(key) && key.length > LONG_WORD;

/** Whether some words in a row make this key, however they are spaced: "C.A.M.P.", "hair clips" and "Hairclips". */
function hasKey(words: string[], key: string): boolean {
  // Korean runs its words together, so one may start or end anywhere.
  if (isHangul(key)) return key.length > 1 ? words.some(isHangul) && words.join('').includes(key) : words.includes(key);
  const stemmed = stem(key);
  return words.some((first, start) => {
    if (first[0] !== key[0]) return false;
    if ((isLongWord(key) && first.startsWith(key)) || (allowsSlip(key) && slipsBetween(first, key) <= 1)) return true;
    let run = '';
    for (let at = start; at < words.length && run.length < key.length; at++) {
      run += words[at];
      if (stem(run) === stemmed || (isHangul(words[at] ?? '') && run.startsWith(key))) return true;
    }
    return false;
  });
}

// The notices use the same words over and over.
const heard = perValue(soundsOf);

/** Tells how well words in the other script have this sound: 디펜더 is Defender. Korean writes a name of two words as one. */
function soundFinder(sound: string, mayStart: RegExp): (words: string[]) => Sureness {
  const skeleton = skeletonOf(sound);
  const beginnings = perValue((word: string) =>
    mayStart.test(word) ? heard(word).filter((each) => skeleton.startsWith(skeletonOf(each))) : [],
  );
  return (words) => {
    let best = 0;
    for (let at = 0; at < words.length; at++) {
      for (const first of beginnings(words[at] as string)) {
        const pairs = heard(words[at + 1] ?? '').map((second) => first + second);
        best = Math.max(
          best,
          sound.length - soundsApart(sound, first),
          // Two words make a given sound by chance more often than one does.
          ...pairs.map((pair) => sound.length - 2 * soundsApart(sound, pair)),
        );
      }
    }
    return best >= FEWEST_SOUNDS.alike ? best : 0;
  };
}

/** Tells whether one to three words in a row are this one in the other script. */
function transliterationFinder(typed: string, sound: string, mayStart: RegExp): (words: string[]) => boolean {
  const skeleton = skeletonOf(sound);
  const startsAlike = perValue(
    (word: string) => mayStart.test(word) && heard(word).some((each) => startOf(each) === startOf(sound)),
  );
  const isTyped = perValue((run: string) => transliterates(typed, run));
  return (words) =>
    words.some((word, start) => {
      if (!startsAlike(word)) return false;
      let [run, runSound] = ['', ''];
      for (const next of words.slice(start, start + MOST_WORDS_AS_ONE)) {
        run += next;
        runSound += heard(next)[0];
        // These rule out nearly every word at a small part of the cost.
        if (runSound.length > sound.length + 3) return false;
        if (runSound.length >= sound.length - 3 && distance(skeletonOf(runSound), skeleton) <= 1 && isTyped(run))
          return true;
      }
      return false;
    });
}

/** A capital inside a word starts another, as in EKXBike. */
function spacedAndFolded(text: string): string {
  return fold(text.replace(/([a-z])(?=[A-Z])|([A-Z])(?=[A-Z][a-z]{2})/g, '$1$2 '));
}

export function wordsIn(text: string): string[] {
  return wordsOf(spacedAndFolded(text));
}

// A notice gives the brand as its maker, within the first words of its title, or after these.
const HEAD_WORDS = 3;
const BEFORE_A_BRAND = /\b(?:recalls|warns(?: consumers)? that)\b/i;

/** Works a value out once for each notice, since one notice is compared with every product in turn. */
function perNotice<T>(workOut: (recall: Named) => T): (recall: Named) => T {
  return perValue(workOut, new WeakMap());
}

const textsOf = perNotice((recall) => {
  const names = spacedAndFolded(`${recall.maker ?? ''} ${recall.title}`);
  return { names, all: `${names} ${fold(modelsOf(recall))}` };
});

type NoticeWords = Record<'makerWords' | 'headWords' | 'names' | 'all', string[]>;

export const wordsOfNotice = perNotice((recall): NoticeWords => {
  const headWords = recall.title.split(BEFORE_A_BRAND).flatMap((part) => wordsIn(part).slice(0, HEAD_WORDS));
  const names = wordsOf(textsOf(recall).names);
  return { makerWords: wordsIn(recall.maker ?? ''), headWords, names, all: [...names, ...wordsIn(modelsOf(recall))] };
});

export function hasName(words: string[], name: string): boolean {
  return hasKey(words, wordsIn(name).join(''));
}

interface Finder {
  /** Is found in the folded text of every notice that has the term. A term that may be found by its sound has none. */
  hint?: RegExp;
  /** A quick look, which is false only if the notice neither spells the term nor has its sound in its maker or title. */
  mayBeIn(recall: Named): boolean;
  isSpelledIn(words: string[]): boolean;
  findIn(words: string[]): Sureness;
}

/** Finds one of the terms, also where a notice closes it up with its neighbour. */
export function finderOf(terms: Term[], at: number): Finder {
  const { spellings, concepts } = terms[at] as Term;
  const [before = '', typed = '', after = ''] = [at - 1, at, at + 1].map((each) =>
    wordsIn(terms[each]?.text ?? '').join(''),
  );
  const names = concepts.flatMap(({ names: { ko, en }, clues }) => [
    ...ko,
    ...en,
    ...clues.filter((clue) => !isHangul(clue)),
  ]);
  const keys = new Set(
    [...spellings, ...names.map(wordsIn), [before, typed], [typed, after]].map((words) => words.join('')),
  );
  // An ampersand is no word, but Korean spells it out: 돌체앤가바나.
  const spoken = typed.replace(/(?<=..)앤드?(?=..)/, '');
  const sounds = concepts.length === 0 && !/\d/.test(typed) ? soundsOf(spoken) : [];
  const [sound = ''] = sounds;
  function isSpelledIn(words: string[]): boolean {
    for (const key of keys) if (hasKey(words, key)) return true;
    return false;
  }
  const mayStart = startHint(sounds, !isHangul(typed));
  const hasTransliteration = transliterationFinder(spoken, sound, mayStart);
  const soundFinders = sounds.map((each) => soundFinder(each, mayStart));
  function soundedIn(words: string[]): Sureness {
    if (sound.length >= FEWEST_SOUNDS.letterForLetter && hasTransliteration(words)) return sound.length;
    return Math.max(0, ...soundFinders.map((find) => find(words)));
  }
  const hint = spellingHint([...keys], allowsSlip);
  function mayBeIn(recall: Named): boolean {
    const texts = textsOf(recall);
    return (
      hint.test(texts.all) || (sounds.length > 0 && mayStart.test(texts.names) && soundedIn(wordsOf(texts.names)) > 0)
    );
  }
  return {
    hint: sounds.length === 0 ? hint : undefined,
    mayBeIn,
    isSpelledIn,
    findIn: (words) => (isSpelledIn(words) ? SPELLED : soundedIn(words)),
  };
}
