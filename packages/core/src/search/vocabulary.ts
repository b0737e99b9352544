import { distance } from 'fastest-levenshtein';
import { strokesOf } from './concept-names.ts';
import { Spellings, slipsAllowed } from './slips.ts';
import { skeletonOf, soundOf, soundsOf } from './sound.ts';
import { fold, isHangul, wordsOf } from './tokens.ts';
import { transliterates } from './transliteration.ts';

const keyOf = (inHangul: boolean, sound: string): string => (inHangul ? `${skeletonOf(sound)}*` : skeletonOf(sound));

/** What a record gives the vocabulary. */
export function vocabularyWords({ title, maker = '' }: { title: string; maker?: string }): string[] {
  return wordsOf(fold(`${title} ${maker}`)).filter((word) => /^(?:[a-z]{3,20}|[가-힣]{2,8})$/.test(word));
}

/** The words of the records' own names, for recognising brands and drugs that the lexicon does not list. */
export class Vocabulary {
  readonly #counts = new Map<string, number>();
  readonly #byFirstStroke = new Map<string | undefined, Spellings<string>>();
  /** Each is one text, "word sound word sound": every serving thread holds this, and objects would double its size. */
  readonly #bySkeleton = new Map<string, string>();

  add(text: string, count = 1): void {
    const known = this.#counts.get(text);
    this.#counts.set(text, (known ?? 0) + count);
    if (known !== undefined) return;
    const strokes = strokesOf(text);
    const spellings = this.#byFirstStroke.get(strokes[0]) ?? new Spellings();
    this.#byFirstStroke.set(strokes[0], spellings);
    spellings.add(strokes, text);
    // Only a ch gives a second reading that is worth its memory here.
    for (const sound of text.includes('ch') ? soundsOf(text) : [soundOf(text)]) {
      const key = keyOf(isHangul(text), sound);
      const others = this.#bySkeleton.get(key);
      this.#bySkeleton.set(key, (others ? [others, text, sound] : [text, sound]).join(' '));
    }
  }

  has(text: string): boolean {
    return this.#counts.has(text);
  }

  /** The most frequent of the words nearest in spelling. */
  nearest(text: string): string | undefined {
    const strokes = strokesOf(text);
    return this.#byFirstStroke.get(strokes[0])?.nearest(strokes, slipsAllowed(strokes)).sort(this.#commonestFirst)[0];
  }

  /** The word that this one is in the other script. Of several, the nearest in sound. */
  soundAlike(text: string): string | undefined {
    const sound = soundOf(text);
    if (sound.length < 4 || skeletonOf(sound).length < 2) return undefined;
    const pairs = this.#bySkeleton.get(keyOf(!isHangul(text), sound))?.split(' ') ?? [];
    const near: { word: string; apart: number }[] = [];
    for (let at = 0; at < pairs.length; at += 2) {
      const apart = distance(sound, pairs[at + 1] as string);
      if (apart <= sound.length / 2) near.push({ word: pairs[at] as string, apart });
    }
    return near
      .sort((a, b) => a.apart - b.apart || this.#commonestFirst(a.word, b.word))
      .find(({ word }) => transliterates(text, word))?.word;
  }

  readonly #commonestFirst = (a: string, b: string): number =>
    (this.#counts.get(b) ?? 0) - (this.#counts.get(a) ?? 0) || (a < b ? -1 : 1);
}
