import { PAGE_SIZE, type SearchRequest } from '../api/search.ts';
import { CONTENT_TYPES } from '../content/vocabulary.ts';
import { hasFacet, type Match } from './match.ts';
import { type Span, spanOf } from './position.ts';
import { ranksOf, termsOf } from './query.ts';
import { fold, wordsOf } from './tokens.ts';

export interface SearchIndex<Hit extends { position: number }> {
  /** The first `limit` matches in the span, from the highest position down. */
  find(match: Match, span: Span, limit: number): Promise<Hit[]>;
}

export interface SearchResult<Hit> {
  hits: Hit[];
  nextCursor: string | null;
  /** Whether one of a recall's models is what was asked for. Absent when nothing was. */
  isWanted?: (model: string) => boolean;
}

export class InvalidCursor extends Error {}

function readCursor(cursor: string | undefined, ranks: number): { rank: number; below: number } {
  if (cursor === undefined) return { rank: 0, below: Number.POSITIVE_INFINITY };
  const parts = /^(\d)-([0-9a-z]{1,11})$/.exec(cursor);
  if (!parts || Number(parts[1]) >= ranks) throw new InvalidCursor('must be the nextCursor of this same search');
  return { rank: Number(parts[1]), below: Number.parseInt(parts[2] ?? '', 36) };
}

function filtersOf({ type, category, scope }: SearchRequest): Match[] {
  return [
    ...(type?.length ? [hasFacet('type', type)] : []),
    ...(category?.length ? [hasFacet('category', category)] : []),
    ...(scope ? [hasFacet('scope', [scope])] : []),
  ];
}

/**
 * One page of a search. Best match lists rank after rank, each newest first, so a cursor is a rank and a position:
 * records that arrive between two pages make it neither skip nor repeat.
 */
export async function search<Hit extends { position: number }>(
  index: SearchIndex<Hit>,
  request: SearchRequest,
): Promise<SearchResult<Hit>> {
  const text = request.q?.trim() ?? '';
  const terms = termsOf(text);
  if (text !== '' && terms.length === 0) return { hits: [], nextCursor: null };

  const filters = filtersOf(request);
  const byText = terms.length > 0 ? ranksOf(terms) : [filters.pop() ?? hasFacet('type', CONTENT_TYPES)];
  const ranks = request.sort === 'relevance' ? byText : byText.slice(-1);
  const limit = request.limit ?? PAGE_SIZE;
  const span = spanOf(request.from, request.to);
  const start = readCursor(request.cursor, ranks.length);

  const found: { hit: Hit; rank: number }[] = [];
  for (const [rank, match] of ranks.entries()) {
    if (rank < start.rank || found.length > limit) continue;
    const better = ranks[rank - 1];
    const hits = await index.find(
      { all: [better ? { match, except: better } : match, ...filters] },
      rank === start.rank ? { ...span, below: Math.min(span.below, start.below) } : span,
      limit + 1 - found.length,
    );
    found.push(...hits.map((hit) => ({ hit, rank })));
  }

  const last = found.length > limit ? found[limit - 1] : undefined;
  const wanted = terms.map((term) => term.join(''));
  return {
    hits: found.slice(0, limit).map(({ hit }) => hit),
    nextCursor: last ? `${last.rank}-${last.hit.position.toString(36)}` : null,
    isWanted:
      terms.length > 0
        ? (model): boolean => {
            const compact = wordsOf(fold(model)).join('');
            return wanted.some((term) => compact.includes(term));
          }
        : undefined,
  };
}
