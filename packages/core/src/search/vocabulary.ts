import { distance } from 'fastest-levenshtein';
import { strokesOf } from './concept-names.ts';
import { skeletonOf, soundOf } from './sound.ts';
import { fold, isHangul, wordsOf } from './tokens.ts';

interface Word {
  text: string;
  strokes: string;
  sound: string;
  count: number;
}

/** How many slips of the finger a word of this many strokes may have and still be recognised. */
export function slipsAllowed({ length }: string): number {
  return length < 5 ? 0 : length < 10 ? 1 : 2;
}

/** Two neighbours typed in the wrong order are one slip. */
export function slipsBetween(typed: string, known: string): number {
  const edits = distance(typed, known);
  if (edits !== 2 || typed.length !== known.length) return edits;
  const at = [...typed].findIndex((letter, index) => letter !== known[index]);
  return `${typed.slice(0, at)}${typed[at + 1]}${typed[at]}${typed.slice(at + 2)}` === known ? 1 : 2;
}

function push<K>(groups: Map<K, Word[]>, key: K, word: Word): void {
  const group = groups.get(key);
  if (group) group.push(word);
  else groups.set(key, [word]);
}

/** What a record gives the vocabulary. */
export function vocabularyWords({ title, maker = '' }: { title: string; maker?: string }): string[] {
  return wordsOf(fold(`${title} ${maker}`)).filter((word) => /^(?:[a-z]{3,20}|[가-힣]{2,8})$/.test(word));
}

/** The words of the records' own names, for recognising brands and drugs that the lexicon does not list. */
export class Vocabulary {
  readonly #words = new Map<string, Word>();
  readonly #byShape = new Map<string, Word[]>();
  readonly #bySkeleton = new Map<string, Word[]>();

  add(text: string, count = 1): void {
    const known = this.#words.get(text);
    if (known) {
      known.count += count;
      return;
    }
    const word = { text, strokes: strokesOf(text), sound: soundOf(text), count };
    this.#words.set(text, word);
    push(this.#byShape, `${word.strokes[0]}${word.strokes.length}`, word);
    push(this.#bySkeleton, `${isHangul(text)}${skeletonOf(word.sound)}`, word);
  }

  has(text: string): boolean {
    return this.#words.has(text);
  }

  /** The most frequent of the words nearest in spelling. */
  nearest(text: string): string | undefined {
    const strokes = strokesOf(text);
    const allowed = slipsAllowed(strokes);
    const candidates = [-2, -1, 0, 1, 2].flatMap(
      (more) => (Math.abs(more) <= allowed && this.#byShape.get(`${strokes[0]}${strokes.length + more}`)) || [],
    );
    return best(candidates, (word) => slipsBetween(strokes, word.strokes), allowed)[0];
  }

  /** The word in the other script that sounds most like this one. */
  soundAlike(text: string): string | undefined {
    const sound = soundOf(text);
    if (sound.length < 4 || skeletonOf(sound).length < 2) return undefined;
    const candidates = this.#bySkeleton.get(`${!isHangul(text)}${skeletonOf(sound)}`) ?? [];
    return best(candidates, (word) => distance(sound, word.sound), Math.floor(sound.length / 3.5))[0];
  }
}

function best(words: Word[], distanceTo: (word: Word) => number, allowed: number): string[] {
  return words
    .map((word) => ({ word, apart: distanceTo(word) }))
    .filter(({ apart }) => apart <= allowed)
    .sort((a, b) => a.apart - b.apart || b.word.count - a.word.count || (a.word.text < b.word.text ? -1 : 1))
    .map(({ word }) => word.text);
}
