import { PAGE_SIZE, type QueryReading, type SearchRequest } from '../api/search.ts';
import { CONTENT_TYPES } from '../content/vocabulary.ts';
import { correctionsOf } from './correct.ts';
import { hasFacet, type Match } from './match.ts';
import { type Span, spanOf } from './position.ts';
import { anywhere, highlightsOf, ranksOf } from './ranks.ts';
import { hasKind, type Term, understand } from './understand.ts';
import type { Vocabulary } from './vocabulary.ts';

export interface SearchIndex<Hit extends { position: number }> {
  /** The first `limit` matches in the span, from the highest position down. */
  find(match: Match, span: Span, limit: number): Promise<Hit[]>;
  vocabulary(): Promise<Vocabulary>;
}

export interface SearchResult<Hit> {
  hits: Hit[];
  nextCursor: string | null;
  reading?: QueryReading;
}

export class InvalidCursor extends Error {}

/** Where a page starts: in which reading of the text, at which rank, and below which position. */
interface Cursor {
  attempt: number;
  rank: number;
  below: number;
}

function readCursor(cursor: string): Cursor {
  const parts = /^(\d{1,2})-(\d)-([0-9a-z]{1,11})$/.exec(cursor);
  if (!parts) throw new InvalidCursor('must be the nextCursor of this same search');
  return { attempt: Number(parts[1]), rank: Number(parts[2]), below: Number.parseInt(parts[3] ?? '', 36) };
}

const asksOnlyRecalls = ({ type }: SearchRequest): boolean => type?.join() === 'recall';

function filtersOf({ type, category, scope }: SearchRequest): Match[] {
  return [
    ...(type?.length ? [hasFacet('type', type)] : []),
    ...(category?.length ? [hasFacet('category', category)] : []),
    ...(scope ? [hasFacet('scope', [scope])] : []),
  ];
}

/** Best match lists rank after rank, each newest first, so records that arrive between two pages shift nothing. */
async function pageOf<Hit extends { position: number }>(
  index: SearchIndex<Hit>,
  request: SearchRequest,
  terms: Term[],
  start: Cursor,
): Promise<SearchResult<Hit>> {
  const filters = filtersOf(request);
  const byText =
    terms.length > 0 ? ranksOf(terms, asksOnlyRecalls(request)) : [filters.pop() ?? hasFacet('type', CONTENT_TYPES)];
  const ranks = request.sort === 'relevance' ? byText : byText.slice(-1);
  const limit = request.limit ?? PAGE_SIZE;
  const span = spanOf(request.from, request.to);
  if (start.rank >= ranks.length) throw new InvalidCursor('must be the nextCursor of this same search');

  // Most searches have less than a page of results, and then the loosest rank tells at once whether any has none.
  const nothing =
    ranks.length > 1 && (await index.find({ all: [...ranks.slice(-1), ...filters] }, span, 1)).length === 0;
  const found: { hit: Hit; rank: number }[] = [];
  for (const [rank, match] of ranks.entries()) {
    if (nothing || rank < start.rank || found.length > limit) continue;
    const better = ranks[rank - 1];
    const hits = await index.find(
      { all: [better ? { match, except: better } : match, ...filters] },
      rank === start.rank ? { ...span, below: Math.min(span.below, start.below) } : span,
      limit + 1 - found.length,
    );
    found.push(...hits.map((hit) => ({ hit, rank })));
  }
  const last = found.length > limit ? found[limit - 1] : undefined;
  return {
    hits: found.slice(0, limit).map(({ hit }) => hit),
    nextCursor: last ? `${start.attempt}-${last.rank}-${last.hit.position.toString(36)}` : null,
  };
}

/** The text as typed, and then each correction of it. */
async function* attemptsAt<Hit extends { position: number }>(
  index: SearchIndex<Hit>,
  text: string,
  onlyRecalls: boolean,
): AsyncGenerator<Term[]> {
  // No recall notice says how a thing was bought or what its owner wants back.
  const relevant = (terms: Term[]): Term[] => {
    const isTopic = (term: Term): boolean =>
      hasKind(term, 'topic') && term.concepts.every(({ kind }) => kind === 'topic');
    return onlyRecalls && terms.some((term) => hasKind(term, 'product') || hasKind(term, 'brand'))
      ? terms.filter((term) => !isTopic(term))
      : terms;
  };
  const understood = understand(text);
  yield relevant(understood.terms);
  const occurs = async (term: Term): Promise<boolean> =>
    (await index.find(anywhere(term), spanOf(undefined, undefined), 1)).length > 0;
  for await (const terms of correctionsOf(text, understood, { occurs, vocabulary: await index.vocabulary() }))
    yield relevant(terms);
}

/** One page of a search. Every term must match, and a correction is tried only where the text as typed finds nothing. */
export async function search<Hit extends { position: number }>(
  index: SearchIndex<Hit>,
  request: SearchRequest,
): Promise<SearchResult<Hit>> {
  const text = request.q?.trim() ?? '';
  const cursor = request.cursor === undefined ? undefined : readCursor(request.cursor);
  const top = { rank: 0, below: Number.POSITIVE_INFINITY };
  if (text === '') return pageOf(index, request, [], cursor ?? { attempt: 0, ...top });

  const tried = new Set<string>();
  let asTyped: QueryReading | undefined;
  let attempt = -1;
  for await (const terms of attemptsAt(index, text, asksOnlyRecalls(request))) {
    const searched = terms.map((term) => term.text).join(' ');
    const reading = { searched, corrected: ++attempt > 0, highlights: highlightsOf(terms) };
    asTyped ??= reading;
    if (terms.length === 0 || (cursor ? cursor.attempt !== attempt : tried.has(searched))) continue;
    tried.add(searched);
    const page = await pageOf(index, request, terms, cursor ?? { attempt, ...top });
    if (cursor || page.hits.length > 0) return { ...page, reading };
  }
  return { hits: [], nextCursor: null, reading: asTyped };
}
