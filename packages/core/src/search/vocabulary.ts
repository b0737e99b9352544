import { distance } from 'fastest-levenshtein';
import { strokesOf } from './concept-names.ts';
import { Spellings, slipsAllowed } from './slips.ts';
import { skeletonOf, soundOf, soundsOf } from './sound.ts';
import { fold, isHangul, wordsOf } from './tokens.ts';
import { transliterates } from './transliteration.ts';

interface Word {
  text: string;
  count: number;
}

/** One way to say a word. */
interface Heard {
  word: Word;
  sound: string;
}

const commonestFirst = (a: Word, b: Word): number => b.count - a.count || (a.text < b.text ? -1 : 1);

function push(groups: Map<string, Heard[]>, key: string, heard: Heard): void {
  // Most groups stay small, and pushing would leave each with room for sixteen more.
  groups.set(key, groups.get(key)?.concat(heard) ?? [heard]);
}

/** What a record gives the vocabulary. */
export function vocabularyWords({ title, maker = '' }: { title: string; maker?: string }): string[] {
  return wordsOf(fold(`${title} ${maker}`)).filter((word) => /^(?:[a-z]{3,20}|[가-힣]{2,8})$/.test(word));
}

/** The words of the records' own names, for recognising brands and drugs that the lexicon does not list. */
export class Vocabulary {
  readonly #words = new Map<string, Word>();
  readonly #byFirstStroke = new Map<string | undefined, Spellings<Word>>();
  readonly #bySkeleton = new Map<string, Heard[]>();

  add(text: string, count = 1): void {
    const known = this.#words.get(text);
    if (known) {
      known.count += count;
      return;
    }
    const word = { text, count };
    this.#words.set(text, word);
    const strokes = strokesOf(text);
    const spellings = this.#byFirstStroke.get(strokes[0]) ?? new Spellings();
    this.#byFirstStroke.set(strokes[0], spellings);
    spellings.add(strokes, word);
    // Only a ch gives a second reading that is worth its memory here.
    for (const sound of text.includes('ch') ? soundsOf(text) : [soundOf(text)])
      push(this.#bySkeleton, `${isHangul(text)}${skeletonOf(sound)}`, { word, sound });
  }

  has(text: string): boolean {
    return this.#words.has(text);
  }

  /** The most frequent of the words nearest in spelling. */
  nearest(text: string): string | undefined {
    const strokes = strokesOf(text);
    return this.#byFirstStroke.get(strokes[0])?.nearest(strokes, slipsAllowed(strokes)).sort(commonestFirst)[0]?.text;
  }

  /** The word that this one is in the other script. Of several, the nearest in sound. */
  soundAlike(text: string): string | undefined {
    const sound = soundOf(text);
    if (sound.length < 4 || skeletonOf(sound).length < 2) return undefined;
    const candidates = this.#bySkeleton.get(`${!isHangul(text)}${skeletonOf(sound)}`) ?? [];
    return candidates
      .map((heard) => ({ word: heard.word, apart: distance(sound, heard.sound) }))
      .filter(({ apart }) => apart <= sound.length / 2)
      .sort((a, b) => a.apart - b.apart || commonestFirst(a.word, b.word))
      .map(({ word }) => word.text)
      .find((other) => (isHangul(text) ? transliterates(text, other) : transliterates(other, text)));
  }
}
