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
  const chunks: Term[] = [];
  for (const typed of text.split(/\s+/)) {
    for (const [index, part] of (fold(typed).match(/[가-힣]+|[^가-힣]+/g) ?? []).entries()) {
      if (index > 0 && isHangul(part) && isParticle(part)) continue;
      const words = isHangul(part) ? [part] : wordsOf(part);
      // Folding turns lone jamo into other code points, and 초성 must still be shown and looked up as typed.
      if (/^[ㄱ-ㅣ]+$/.test(typed)) chunks.push({ text: typed, spellings: [words], concepts: [] });
      else if (/\d/.test(part)) chunks.push({ text: part.replace(/^\W+|\W+$/g, ''), spellings: [words], concepts: [] });
      else for (const word of words) chunks.push(termOf([word], []));
    }
  }
  return chunks;
}

/** The concept that these words name, with or without a particle on the last. */
function named(words: string[]): Term | undefined {
  const whole = termOf(words);
  if (whole.concepts.length > 0) return whole;
  const last = words.at(-1) ?? '';
  if (!isHangul(last)) return undefined;
  return stemsOf(last)
    .map((stem) => termOf([...words.slice(0, -1), stem]))
    .find(({ concepts }) => concepts.length > 0);
}

/** The name of most chunks that starts at this one. */
function nameAt(chunks: Term[], at: number): { term: Term; length: number } | undefined {
  let name: { term: Term; length: number } | undefined;
  let words: string[] = [];
  for (let length = 1; length <= LONGEST_NAME_IN_WORDS && at + length <= chunks.length; length++) {
    words = words.concat(chunks[at + length - 1]?.spellings[0] ?? []);
    const term = named(words);
    if (term) name = { term, length };
  }
  return name;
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

/** A compound's parts, or else itself. A name in its middle is there by chance, as 스프 is in 에스프레소. */
export function partsOf(term: Term): Term[] {
  if (term.concepts.length > 0 || !isHangul(term.text)) return [term];
  const parts = splitAtNames(term.text);
  const stem = term.spellings[0]?.[0] ?? term.text;
  const isAtAnEnd = ({ text, concepts }: Term): boolean =>
    concepts.length > 0 && (stem.startsWith(text) || stem.endsWith(text) || term.text.endsWith(text));
  return parts.some(isAtAnEnd) ? parts : [term];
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
    const { term: name, length } = nameAt(chunks, at) ?? {};
    const filler =
      (length ?? 1) === 1 && isFiller(chunk.text) && (!length || !isHangul(chunk.text) || chunk.text.length < 3);
    let found = [chunk];
    if (filler) found = [];
    else if (name) found = [name];
    else if (isHangul(chunk.text)) found = koreanTerms(chunk.text, chunks.length === 1);
    sentence ||= found.length === 0;
    terms.push(...found);
    at += length ?? 1;
  }
  const distinct =
    terms.length > 1 ? [...new Map(terms.map((term) => [term.concepts[0]?.id ?? term.text, term])).values()] : terms;
  // With nothing else to go by, the framing words are themselves what was asked for.
  return { terms: (distinct.length > 0 ? distinct : chunks).slice(0, MAX_TERMS), sentence };
}

export function hasKind({ concepts }: Term, kind: Concept['kind']): boolean {
  return concepts.some((concept) => concept.kind === kind);
}
