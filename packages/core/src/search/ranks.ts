import type { Concept } from '../lexicon/concept.ts';
import { type Field, hasFacet, type Match, type Phrase } from './match.ts';
import { phraseOf, spellingsOf } from './phrases.ts';
import { fold, isHangul, wordsOf } from './tokens.ts';
import { hasKind, type Term } from './understand.ts';

const LEAD: Field[] = ['lead'];
const NAMES: Field[] = ['names'];
const ANYWHERE: Field[] = ['names', 'details'];

const phrasesByConcept = new Map<Concept, Phrase[]>();

function phrasesOfConcept(concept: Concept): Phrase[] {
  let phrases = phrasesByConcept.get(concept);
  if (!phrases) {
    const names = [...concept.names.ko, ...concept.names.en].map((name) => wordsOf(fold(name)));
    // One syllable is found inside too many other words. Records with that name are still found by their label.
    const distinctive = names.filter((words) => words.join('').length > 1);
    phrases = distinctive
      .flatMap((words) => (words.length > 1 && words.every(isHangul) ? [words, [words.join('')]] : [words]))
      .map(phraseOf);
    phrasesByConcept.set(concept, phrases);
  }
  return phrases;
}

function phrasesOf({ spellings, concepts }: Term): Phrase[] {
  const phrases = [...spellings.flatMap(spellingsOf), ...concepts.flatMap(phrasesOfConcept)];
  const spelled = [...new Map(phrases.map((phrase) => [` ${phrase.tokens.join(' ')} `, phrase]))];
  // Whatever has "baby stroller" also has "stroller", and a phrase less is a quicker search.
  return spelled
    .filter(([text]) => !spelled.some(([other]) => other !== text && text.includes(other)))
    .map(([, phrase]) => phrase);
}

/** How well a record must match this term at each rank. Each level includes those before it. */
function levelsOf(term: Term, besideProduct: boolean, ofRecalls: boolean): [Match, Match, Match, Match] {
  const phrases = phrasesOf(term);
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
    const typed = term.spellings.flatMap(spellingsOf);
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

export function inNames(term: Term): Extract<Match, { phrases: Phrase[] }> {
  return { phrases: phrasesOf(term), fields: NAMES };
}

export function anywhere(term: Term): Match {
  return { phrases: phrasesOf(term), fields: ANYWHERE };
}

/** Every word that may be why a record matched, in lower case. */
export function highlightsOf(terms: Term[]): string[] {
  const names = terms.flatMap(({ text, spellings, concepts }) => [
    text,
    ...spellings.map((words) => words.join(' ')),
    ...concepts.flatMap((concept) => [...concept.names.ko, ...concept.names.en].filter(({ length }) => length > 1)),
  ]);
  return [...new Set(names.map((name) => name.toLowerCase()))];
}
