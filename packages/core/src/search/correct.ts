import { byInitials, nearestName, onOtherLayout } from './respell.ts';
import { isHangul } from './tokens.ts';
import { hasKind, partsOf, splitAtNames, type Term, termOf, type Understanding, understand } from './understand.ts';
import type { Vocabulary } from './vocabulary.ts';

export interface Known {
  vocabulary: Vocabulary;
  /** Whether any record at all has the term. */
  occurs(term: Term): boolean;
  /** Whether harm cases are among the records asked for. */
  withCases: boolean;
}

const MAX_CORRECTED_TERMS = 8;

const wordsIn = (term: Term | undefined): string[] => term?.spellings[0] ?? [];
// A model number that is one character off is another model.
const isWord = (term: Term): boolean => term.concepts.length === 0 && !/\d/.test(term.text);

/** What looks like a particle may be a name's last syllable: 두바이 is Dubai. */
function inOtherScript(term: Term, vocabulary: Vocabulary): string | undefined {
  const [word = ''] = wordsIn(term);
  return vocabulary.soundAlike(word) ?? (term.text === word ? undefined : vocabulary.soundAlike(term.text));
}

function splitInTwo(word: string, vocabulary: Vocabulary): Term[] | undefined {
  const cuts = Array.from({ length: Math.max(word.length - 5, 0) }, (_, index) => [
    word.slice(0, index + 3),
    word.slice(index + 3),
  ]);
  const halves = cuts.find((parts) => parts.every((part) => vocabulary.has(part)));
  return halves && [termOf(halves)];
}

/** For a word that no record has. */
function respelled(term: Term, vocabulary: Vocabulary): Term[] | undefined {
  const [word = ''] = wordsIn(term);
  const listed =
    byInitials(term.text) ?? nearestName([term.text]) ?? (word === term.text ? undefined : nearestName([word]));
  if (listed) return [listed];
  const parts = isHangul(word) ? splitAtNames(word) : [];
  if (parts.length > 1) return parts;
  const other = inOtherScript(term, vocabulary) ?? vocabulary.nearest(word);
  return other ? [termOf([other])] : isHangul(word) ? undefined : splitInTwo(word, vocabulary);
}

function withSlipsMended(terms: Term[], { vocabulary, occurs }: Known): Term[] {
  const mended: Term[] = [];
  for (const [index, term] of terms.entries()) {
    if (!isWord(term) || occurs(term)) {
      mended.push(term);
      continue;
    }
    // The slip may be in one word of a longer name: "infant formla".
    const withPrevious = index > 0 && nearestName([...wordsIn(mended.at(-1)), ...wordsIn(term)]);
    if (withPrevious) mended.pop();
    mended.push(...(withPrevious ? [withPrevious] : (respelled(term, vocabulary) ?? [term])));
  }
  return understandAgain(mended);
}

/** A mended word may complete a name with its neighbour. */
function understandAgain(terms: Term[]): Term[] {
  return terms.some(({ spellings }) => spellings.length === 0)
    ? terms
    : understand(terms.map(({ text }) => text).join(' ')).terms;
}

/** Other readings of a text that found nothing, the likeliest first. */
export function* correctionsOf(text: string, { terms, sentence }: Understanding, known: Known): Generator<Term[]> {
  if (terms.length > MAX_CORRECTED_TERMS) return yield terms.filter((term) => term.concepts.length > 0);

  // Any few consonants are also a few Latin keys, and some record has those as an abbreviation.
  const retyped = terms.every((term) => isWord(term) && !byInitials(term.text)) && onOtherLayout(text);
  if (retyped && !terms.every(known.occurs)) yield understand(retyped).terms;

  const mended = withSlipsMended(terms, known);
  yield mended;
  // A word that the records do have may still be spaced otherwise, or be written in the other script, in those asked for.
  yield mended.flatMap(partsOf);
  yield mended.map((term) => {
    const alike = isWord(term) && inOtherScript(term, known.vocabulary);
    return alike ? { ...termOf([alike]), spellings: [[alike], ...term.spellings] } : term;
  });
  if (mended.length === 2 && mended.every(isWord)) yield [termOf([mended.flatMap(wordsIn).join('')])];
  // A year may be when the thing was bought or made, which few notices say.
  yield mended.filter(({ text }) => !/^(?:19|20)\d\d$|^년(?:식|형|산|도)?$/.test(text));
  // Two products that no notice names together were asked about side by side.
  if (mended.length > 1 && mended.every((term) => hasKind(term, 'product'))) {
    yield [
      {
        text: mended.map((term) => term.text).join(', '),
        spellings: [],
        concepts: mended.flatMap(({ concepts }) => concepts),
      },
    ];
  }
  // Harm cases are in Korean, so none has an English word that the lexicon cannot translate.
  if (known.withCases && mended.some((term) => hasKind(term, 'topic')))
    yield mended.filter((term) => !isWord(term) || isHangul(term.text));
  // No list of framing words is complete, so a sentence falls back on the things in it that we know.
  if (sentence) yield mended.filter((term) => !isWord(term));
  if (sentence) yield mended.filter((term) => hasKind(term, 'product') || hasKind(term, 'brand'));
}
