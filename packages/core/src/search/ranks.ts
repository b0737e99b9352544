import type { Concept } from '../lexicon/concept.ts';
import { type Field, hasFacet, type Match, type Phrase } from './match.ts';
import { phraseOf, spellingsOf } from './phrases.ts';
import { fold, isHangul, wordsOf } from './tokens.ts';
import { hasKind, type Term } from './understand.ts';

const LEAD: Field[] = ['lead'];
const NAMES: Field[] = ['names'];
const ANYWHERE: Field[] = ['names', 'details'];

/** A phrase, and its tokens with a space on either side of each. */
type Spelled = [phrase: Phrase, text: string];

const spell = (phrase: Phrase): Spelled => [phrase, ` ${phrase.tokens.join(' ')} `];

/** Whatever has "baby stroller" also has "stroller", and a phrase less is a quicker search. */
function withPhrase(phrases: Spelled[], added: Spelled): Spelled[] {
  if (phrases.some(([, text]) => added[1].includes(text))) return phrases;
  return [...phrases.filter(([, text]) => !text.includes(added[1])), added];
}

interface ConceptWords {
  phrases: Spelled[];
  highlights: string[];
}

const wordsByConcept = new Map<Concept, ConceptWords>();

function wordsOfConcept(concept: Concept): ConceptWords {
  let known = wordsByConcept.get(concept);
  if (!known) {
    const names = [...concept.names.ko, ...concept.names.en];
    const phrases = names
      .map((name) => wordsOf(fold(name)))
      // One syllable is found inside too many other words. Records with that name are still found by their label.
      .filter((words) => words.join('').length > 1)
      .flatMap((words) => (words.length > 1 && words.every(isHangul) ? [words, [words.join('')]] : [words]))
      .map((words) => spell(phraseOf(words)))
      .reduce(withPhrase, []);
    known = { phrases, highlights: names.filter(({ length }) => length > 1).map((name) => name.toLowerCase()) };
    wordsByConcept.set(concept, known);
  }
  return known;
}

function typedPhrases({ spellings }: Term): Phrase[] {
  return ([] as Phrase[]).concat(...spellings.map(spellingsOf));
}

function phrasesOf({ concepts }: Term, typed: Phrase[]): Phrase[] {
  if (concepts.length === 0) return typed;
  const named = ([] as Spelled[]).concat(...concepts.map((concept) => wordsOfConcept(concept).phrases));
  return typed
    .map(spell)
    .reduce(withPhrase, named)
    .map(([phrase]) => phrase);
}

/** How well a record must match this term at each rank. Each level includes those before it. */
function levelsOf(term: Term, besideProduct: boolean, ofRecalls: boolean): [Match, Match, Match, Match] {
  const typed = typedPhrases(term);
  const phrases = phrasesOf(term, typed);
  const within = (fields: Field[]): Match => ({ phrases, fields });
  const labelling = term.concepts.filter(({ kind }) => kind === 'product' || kind === 'hazard');
  const label =
    labelling.length > 0
      ? hasFacet(
          'label',
          labelling.map(({ id }) => id),
        )
      : undefined;
  const orLabel = (fields: Field[]): Match => (label ? { any: [label, within(fields)] } : within(fields));
  if (label && hasKind(term, 'product')) {
    // A notice's prose mentions many other products in passing, so there only the very word that was typed counts.
    const mentioned: Match = ofRecalls
      ? { any: [orLabel(NAMES), { phrases: typed, fields: ANYWHERE }] }
      : orLabel(ANYWHERE);
    return [{ all: [label, within(LEAD)] }, orLabel(LEAD), orLabel(NAMES), mentioned];
  }
  const best = besideProduct ? orLabel(NAMES) : within(LEAD);
  return [best, best, orLabel(NAMES), orLabel(ANYWHERE)];
}

/** From the best kind of match to the loosest: the product is the thing itself, is named first, is named, is mentioned. */
export function ranksOf(terms: Term[], ofRecalls: boolean): Match[] {
  const hasProduct = terms.some((term) => hasKind(term, 'product'));
  const levels = terms.map((term) => levelsOf(term, hasProduct, ofRecalls));
  return (hasProduct ? ([0, 1, 2, 3] as const) : ([1, 2, 3] as const)).map((rank) => ({
    all: levels.map((each) => each[rank]),
  }));
}

/** Only the last of the ranks, which is all that a list by date needs. */
export function loosestOf(terms: Term[], ofRecalls: boolean): Match[] {
  return [{ all: terms.map((term) => levelsOf(term, false, ofRecalls)[3]) }];
}

export function inNames(term: Term): Extract<Match, { phrases: Phrase[] }> {
  return { phrases: phrasesOf(term, typedPhrases(term)), fields: NAMES };
}

export function anywhere(term: Term): Match {
  return { phrases: phrasesOf(term, typedPhrases(term)), fields: ANYWHERE };
}

/** Every word that may be why a record matched, in lower case. */
export function highlightsOf(terms: Term[]): string[] {
  const names = new Set<string>();
  for (const { text, spellings, concepts } of terms) {
    names.add(text.toLowerCase());
    for (const words of spellings) names.add(words.join(' '));
    for (const concept of concepts) for (const name of wordsOfConcept(concept).highlights) names.add(name);
  }
  return [...names];
}
