import type { Concept } from '../lexicon/concept.ts';
import { toGtin } from '../values/barcode.ts';
import { conceptsNamed, keyOf } from './concept-names.ts';
import { isFiller, isParticle, isVerb, stemsOf } from './filler.ts';
import { fold, isHangul, wordsOf } from './tokens.ts';

const LONGEST_NAME_IN_WORDS = 4;
const MAX_TERMS = 24;

/** One thing that every result must mention. */
export interface Term {
  /** As it is shown to the person. */
  text: string;
  /** Each is the words of one way to write it. */
  spellings: string[][];
  concepts: Concept[];
}

export interface Understanding {
  terms: Term[];
  /** Whether words that only frame a question were left out. */
  sentence: boolean;
}

export function termOf(words: string[], concepts = conceptsNamed(keyOf(words))): Term {
  return { text: words.join(' '), spellings: [words], concepts };
}

/** A pack prints its barcode in groups. */
function withBarcodesJoined(text: string): string {
  return text.replace(/\b\d[\d ]{11,18}\d\b/g, (groups) => {
    const digits = groups.replaceAll(' ', '');
    return digits.length >= 12 && toGtin(digits) ? groups.replace(/ +/g, '-') : groups;
  });
}

/** A word, or the parts of a code such as PB-1000X, which belong together. */
function chunksOf(text: string): Term[] {
  return text.split(/\s+/).flatMap((typed) =>
    (fold(typed).match(/[가-힣]+|[^가-힣]+/g) ?? []).flatMap((part, index) => {
      const words = wordsOf(part);
      if (index > 0 && isHangul(part) && isParticle(part)) return [];
      // Folding turns lone jamo into other code points, and 초성 must still be shown and looked up as typed.
      if (/^[ㄱ-ㅣ]+$/.test(typed)) return [{ text: typed, spellings: [words], concepts: [] }];
      if (!/\d/.test(part)) return words.map((word) => termOf([word], []));
      return [{ ...termOf(words, []), text: part.replace(/^\W+|\W+$/g, '') }];
    }),
  );
}

/** The concept that these chunks name, with or without a particle on the last. */
function named(chunks: Term[]): Term | undefined {
  const words = chunks.flatMap(({ spellings }) => spellings[0] ?? []);
  const last = words.at(-1) ?? '';
  const endings = [last, ...(isHangul(last) ? stemsOf(last) : [])];
  return endings.map((ending) => termOf([...words.slice(0, -1), ending])).find(({ concepts }) => concepts.length > 0);
}

function longestName(text: string, atLeast: number): Term | undefined {
  for (let length = text.length; length >= atLeast; length--) {
    const term = termOf([text.slice(0, length)]);
    if (term.concepts.length > 0) return term;
  }
  return undefined;
}

/** Korean typed with no spaces, taken apart at the names that we know. What lies between them is kept as words. */
export function splitAtNames(word: string): Term[] {
  const terms: Term[] = [];
  let between = '';
  for (let at = 0; at <= word.length; ) {
    const name = longestName(word.slice(at, at + 14), 2);
    if (!name && at < word.length) {
      between += word[at++];
      continue;
    }
    if (between.length > 1 && !isFiller(between) && !isVerb(between) && !isParticle(between))
      terms.push(termOf([between], []));
    if (name) terms.push(name);
    between = '';
    at += name?.text.length ?? 1;
  }
  return terms;
}

/** A Korean word that names no concept as it stands. */
function koreanTerms(word: string, alone: boolean): Term[] {
  const beforeQuestion = /^(.{2,}?)(?:리콜|회수)/.exec(word)?.[1];
  if (beforeQuestion) return understand(beforeQuestion).terms;
  if (isVerb(word)) {
    const start = longestName(word, 2);
    if (start || !alone) return start ? [start] : [];
  }
  const [stem = word] = stemsOf(word).filter(({ length }) => length > 1);
  // What looks like a particle may be the noun's own last syllable, so the word as typed is what is shown.
  return [{ text: word.length - stem.length > 1 ? stem : word, spellings: [[stem]], concepts: [] }];
}

/** Reduces what was typed, a word or a whole sentence in either language, to the things that it is about. */
export function understand(text: string): Understanding {
  const chunks = chunksOf(withBarcodesJoined(text));
  const terms: Term[] = [];
  let sentence = false;
  for (let at = 0; at < chunks.length; ) {
    const chunk = chunks[at] as Term;
    const lengths = Array.from(
      { length: Math.min(LONGEST_NAME_IN_WORDS, chunks.length - at) },
      (_, index) => index + 1,
    ).reverse();
    const length = lengths.find((each) => named(chunks.slice(at, at + each)));
    const filler =
      (length ?? 1) === 1 && isFiller(chunk.text) && (!length || !isHangul(chunk.text) || chunk.text.length < 3);
    let found = [chunk];
    if (filler) found = [];
    else if (length) found = [named(chunks.slice(at, at + length)) as Term];
    else if (isHangul(chunk.text)) found = koreanTerms(chunk.text, chunks.length === 1);
    sentence ||= found.length === 0;
    terms.push(...found);
    at += length ?? 1;
  }
  const distinct = [...new Map(terms.map((term) => [term.concepts[0]?.id ?? term.text, term])).values()];
  // With nothing else to go by, the framing words are themselves what was asked for.
  return { terms: (distinct.length > 0 ? distinct : chunks).slice(0, MAX_TERMS), sentence };
}

export function hasKind({ concepts }: Term, kind: Concept['kind']): boolean {
  return concepts.some((concept) => concept.kind === kind);
}
