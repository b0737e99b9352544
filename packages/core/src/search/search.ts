import type { QueryReading, SearchRequest } from '../api/search.ts';
import { correctionsOf } from './correct.ts';
import type { Match } from './match.ts';
import { asksOnlyRecalls, firstPageOf, pageOf, readCursor } from './page.ts';
import { type Span, spanOf } from './position.ts';
import { anywhere, highlightsOf } from './ranks.ts';
import { hasKind, type Term, understand } from './understand.ts';
import type { Vocabulary } from './vocabulary.ts';

export interface SearchIndex<Hit extends { position: number }> {
  /** The first `limit` matches in the span, from the highest position down. */
  find(match: Match, span: Span, limit: number): Hit[];
  vocabulary(): Vocabulary;
}

export interface SearchResult<Hit> {
  hits: Hit[];
  nextCursor: string | null;
  reading?: QueryReading;
}

const isTopic = (term: Term): boolean =>
  term.concepts.length > 0 && term.concepts.every(({ kind }) => kind === 'topic');

/** No recall notice says how a thing was bought or what its owner wants back. */
function aboutRecalls(terms: Term[]): Term[] {
  return terms.some((term) => hasKind(term, 'product') || hasKind(term, 'brand'))
    ? terms.filter((term) => !isTopic(term))
    : terms;
}

/** The text as typed, and then each correction of it. */
function* attemptsAt<Hit extends { position: number }>(
  index: SearchIndex<Hit>,
  text: string,
  withCases: boolean,
): Generator<Term[]> {
  const understood = understand(text);
  yield understood.terms;
  const occurs = (term: Term): boolean => index.find(anywhere(term), spanOf(undefined, undefined), 1).length > 0;
  yield* correctionsOf(text, understood, { occurs, vocabulary: index.vocabulary(), withCases });
}

/** One page of a search. Every term must match, and a correction is tried only where the text as typed finds nothing. */
export function search<Hit extends { position: number }>(
  index: SearchIndex<Hit>,
  request: SearchRequest,
): SearchResult<Hit> {
  const text = request.q?.trim() ?? '';
  const cursor = request.cursor === undefined ? undefined : readCursor(request.cursor);
  if (text === '') return pageOf(index, request, [], cursor ?? firstPageOf(0));

  const tried: string[] = [];
  let asTyped: QueryReading | undefined;
  let attempt = -1;
  for (const all of attemptsAt(index, text, !request.type?.length || request.type.includes('case'))) {
    const terms = asksOnlyRecalls(request) ? aboutRecalls(all) : all;
    const searched = terms.map((term) => term.text).join(' ');
    const corrected = ++attempt > 0;
    const read = (): QueryReading => ({ searched, corrected, highlights: highlightsOf(terms) });
    asTyped ??= read();
    if (terms.length === 0 || (cursor ? cursor.attempt !== attempt : tried.includes(searched))) continue;
    tried.push(searched);
    const { hits, nextCursor } = pageOf(index, request, terms, cursor ?? firstPageOf(attempt));
    if (cursor || hits.length > 0) return { hits, nextCursor, reading: corrected ? read() : asTyped };
  }
  return { hits: [], nextCursor: null, reading: asTyped };
}
