import type { SearchProvider } from '../api/search.ts';
import { isTitledByNumber } from '../content/case-text.ts';
import type { ListRow } from '../content/list-row.ts';
import type { Concept } from '../lexicon/concept.ts';
import { isHangul } from '../search/tokens.ts';
import { splitAtNames, understand } from '../search/understand.ts';
import type { Bilingual } from '../values/language.ts';
import { type CaseKind, caseKindOf } from './case-kinds.ts';
import type { Situation } from './situation.ts';

const SHOWN = 3;
const CANDIDATES = 30;
const MAX_TERMS = 3;
// One case about the same thing outweighs every other likeness.
const SAME_THING = 5;

export interface SimilarCase {
  row: ListRow;
  /** What the case is about in the lexicon's words, for a reader who has no Korean. */
  about: Bilingual[];
}

/** Topics that say what is wanted or what went wrong, and so are no use for telling one purchase from another. */
const NOT_A_THING =
  /^topic-(?:refund|terminate|cancel|withdrawal|penalty|exchange|repair|compensation|defect|instalment|credit-card|online-shop|door-to-door|telemarketing|overseas-purchase|closed-down|second-hand|unreachable|delivery|damaged|lost|delay|change-of-mind|side-effect|minor|membership|home-shopping)$/;

interface Named {
  concept: Concept;
  /** The words that named it. */
  text: string;
}

function namedIn(text: string): Named[] {
  const named = understand(text)
    .terms.flatMap((term) => (term.concepts.length === 0 && isHangul(term.text) ? splitAtNames(term.text) : term))
    .flatMap((term) => {
      const concept = term.concepts.find(({ kind }) => kind === 'product' || kind === 'topic');
      return concept ? { concept, text: term.text } : [];
    });
  return named.filter(({ concept }, index) => named.findIndex((each) => each.concept === concept) === index);
}

const conceptsIn = (text: string): Concept[] => namedIn(text).map(({ concept }) => concept);

/** The things that a text names, of those in the lexicon. */
export function thingsIn(text: string): Named[] {
  return namedIn(text)
    .filter(({ concept }) => !NOT_A_THING.test(concept.id))
    .slice(0, MAX_TERMS);
}

function headlineOf({ title, summary = '' }: ListRow): string {
  return isTitledByNumber(title) ? summary : title;
}

function fitsCategory({ category }: ListRow, { categories }: CaseKind): boolean {
  if (!categories) return category !== 'health' && category !== 'finance';
  return categories.length === 0 || categories.includes(category);
}

/** 0 for a case that is not of this kind. */
function likeness(row: ListRow, kind: CaseKind, things: Concept[]): number {
  const headline = headlineOf(row);
  const opening = `${headline} ${row.summary ?? ''}`;
  if (!kind.signs.every((sign) => sign.test(opening))) return 0;
  const named = new Set(conceptsIn(headline).map(({ id }) => id));
  const same = things.filter(({ id }) => named.has(id)).length;
  // A kind with no signs of its own has only the thing to go by.
  if (kind.signs.length === 0 ? same === 0 : !fitsCategory(row, kind)) return 0;
  if (same === 0 && !kind.signs[0]?.test(headline)) return 0;
  const weigh = (sign: RegExp): number => (sign.test(headline) ? 2 : sign.test(opening) ? 1 : 0);
  const score = [...kind.signs, ...(kind.closer ?? [])].reduce((sum, sign) => sum + weigh(sign), same * SAME_THING);
  // A decision's opening is longer than a title, so it meets more signs by chance.
  return score * (isTitledByNumber(row.title) ? 0.7 : 1) * (kind.further?.test(headline) ? 0.6 : 1);
}

/** Boards post one case again under a title that differs in a bracket or a word. */
function isRepeat(a: ListRow, b: ListRow): boolean {
  const bare = (text = ''): string => text.replace(/\(.*?\)|\[.*?\]|[^가-힣]/g, '');
  const opening = bare(a.summary).slice(0, 25);
  return bare(headlineOf(a)) === bare(headlineOf(b)) || (opening !== '' && bare(b.summary).startsWith(opening));
}

/** Up to three published cases of the same kind, those about the same thing first. None is better than an unlike one. */
export async function findSimilarCases(situation: Situation, provider: SearchProvider): Promise<SimilarCase[]> {
  const kind = caseKindOf(situation);
  if (!kind) return [];
  // Only the lexicon's own names leave the phone, never the person's words.
  const things = thingsIn(situation.product ?? '').map(({ concept }) => concept);
  const topic = kind.searches[0]?.split(' ')[0] ?? '';
  const names = things.map(({ label }) => label.ko);
  const searches = new Set([...names.map((name) => `${name} ${topic}`.trim()), ...names, ...kind.searches]);
  const replies = await Promise.all(
    [...searches].map((q) => provider.search({ q, type: ['case'], sort: 'relevance', limit: CANDIDATES })),
  );
  const ranked = replies
    .flatMap(({ items }) => items)
    .map((row) => ({ row, score: likeness(row, kind, things) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);

  const rows: ListRow[] = [];
  for (const { row } of ranked) if (rows.length < SHOWN && !rows.some((kept) => isRepeat(kept, row))) rows.push(row);
  return rows.map((row) => ({
    row,
    about: conceptsIn(headlineOf(row))
      .slice(0, 4)
      .map(({ label }) => label),
  }));
}
