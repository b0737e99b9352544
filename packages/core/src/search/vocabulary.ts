import { strokesOf } from './concept-names.ts';
import { Spellings, slipsAllowed } from './slips.ts';
import { skeletonOf, soundOf, soundsApart } from './sound.ts';
import { fold, isHangul, wordsOf } from './tokens.ts';

interface Word {
  text: string;
  sound: string;
  count: number;
}

const commonestFirst = (a: Word, b: Word): number => b.count - a.count || (a.text < b.text ? -1 : 1);

function push<K>(groups: Map<K, Word[]>, key: K, word: Word): void {
  // Most groups stay small, and pushing would leave each with room for sixteen more.
  groups.set(key, groups.get(key)?.concat(word) ?? [word]);
}

/** What a record gives the vocabulary. */
export function vocabularyWords({ title, maker = '' }: { title: string; maker?: string }): string[] {
  return wordsOf(fold(`${title} ${maker}`)).filter((word) => /^(?:[a-z]{3,20}|[가-힣]{2,8})$/.test(word));
}

/** The words of the records' own names, for recognising brands and drugs that the lexicon does not list. */
export class Vocabulary {
  readonly #words = new Map<string, Word>();
  readonly #byFirstStroke = new Map<string | undefined, Spellings<Word>>();
  readonly #bySkeleton = new Map<string, Word[]>();

  add(text: string, count = 1): void {
    const known = this.#words.get(text);
    if (known) {
      known.count += count;
      return;
    }
    const word = { text, sound: soundOf(text), count };
    this.#words.set(text, word);
    const strokes = strokesOf(text);
    const spellings = this.#byFirstStroke.get(strokes[0]) ?? new Spellings();
    this.#byFirstStroke.set(strokes[0], spellings);
    spellings.add(strokes, word);
    push(this.#bySkeleton, `${isHangul(text)}${skeletonOf(word.sound)}`, word);
  }

  has(text: string): boolean {
    return this.#words.has(text);
  }

  /** The most frequent of the words nearest in spelling. */
  nearest(text: string): string | undefined {
    const strokes = strokesOf(text);
    return this.#byFirstStroke.get(strokes[0])?.nearest(strokes, slipsAllowed(strokes)).sort(commonestFirst)[0]?.text;
  }

  /** The word in the other script that sounds most like this one. */
  soundAlike(text: string): string | undefined {
    const sound = soundOf(text);
    if (sound.length < 4 || skeletonOf(sound).length < 2) return undefined;
    const candidates = this.#bySkeleton.get(`${!isHangul(text)}${skeletonOf(sound)}`) ?? [];
    return best(candidates, (word) => soundsApart(sound, word.sound), sound.length)[0];
  }
}

function best(words: Word[], distanceTo: (word: Word) => number, allowed: number): string[] {
  return words
    .map((word) => ({ word, apart: distanceTo(word) }))
    .filter(({ apart }) => apart <= allowed)
    .sort((a, b) => a.apart - b.apart || commonestFirst(a.word, b.word))
    .map(({ word }) => word.text);
}
