import { Refusal } from '../api/refusal.ts';
import { PAGE_SIZE, type SearchRequest } from '../api/search.ts';
import { CONTENT_TYPES } from '../content/vocabulary.ts';
import { hasFacet, type Match } from './match.ts';
import { spanOf } from './position.ts';
import { loosestOf, ranksOf } from './ranks.ts';
import type { SearchIndex, SearchResult } from './search.ts';
import type { Term } from './understand.ts';

const invalidCursor = (): Refusal =>
  new Refusal(400, 'bad_parameter', 'cursor: must be the nextCursor of this same search');

/** Where a page starts: in which reading of the text, at which rank, and below which position. */
export interface Cursor {
  attempt: number;
  rank: number;
  below: number;
}

export function readCursor(cursor: string): Cursor {
  const parts = /^(\d{1,2})-(\d)-([0-9a-z]{1,11})$/.exec(cursor);
  if (!parts) throw invalidCursor();
  return { attempt: Number(parts[1]), rank: Number(parts[2]), below: Number.parseInt(parts[3] ?? '', 36) };
}

export const firstPageOf = (attempt: number): Cursor => ({ attempt, rank: 0, below: Number.POSITIVE_INFINITY });

export const asksOnlyRecalls = ({ type }: SearchRequest): boolean => type?.length === 1 && type[0] === 'recall';

function filtersOf({ type, category, scope }: SearchRequest): Match[] {
  const filters: Match[] = [];
  if (type?.length) filters.push(hasFacet('type', type));
  if (category?.length) filters.push(hasFacet('category', category));
  if (scope) filters.push(hasFacet('scope', [scope]));
  return filters;
}

/** Best match lists rank after rank, each newest first, so records that arrive between two pages shift nothing. */
export function pageOf<Hit extends { position: number }>(
  index: SearchIndex<Hit>,
  request: SearchRequest,
  terms: Term[],
  start: Cursor,
): SearchResult<Hit> {
  const filters = filtersOf(request);
  const ranked = request.sort === 'relevance' ? ranksOf : loosestOf;
  const ranks =
    terms.length > 0 ? ranked(terms, asksOnlyRecalls(request)) : [filters.pop() ?? hasFacet('type', CONTENT_TYPES)];
  const limit = request.limit ?? PAGE_SIZE;
  const span = spanOf(request.from, request.to);
  if (start.rank >= ranks.length) throw invalidCursor();

  function find(rank: number, onEarlierPages: Match | undefined, below: number): Hit[] {
    const match = ranks[rank] as Match;
    const all = [onEarlierPages ? { match, except: onEarlierPages } : match, ...filters];
    return index.find({ all }, { lowest: span.lowest, below: Math.min(span.below, below) }, limit + 1);
  }

  const hits = find(start.rank, start.rank > 0 ? ranks[start.rank - 1] : undefined, start.below);
  const rankOfHit = hits.map(() => start.rank);
  const lastRank = ranks.length - 1;
  if (hits.length <= limit && start.rank < lastRank) {
    const onEarlierPages = Number.isFinite(start.below) ? ranks[start.rank] : undefined;
    const isNew = (hit: Hit): boolean => !hits.some(({ position }) => position === hit.position);
    // Each rank includes those before it, so the loosest tells whether those between can add anything.
    const loosest = find(lastRank, onEarlierPages, span.below);
    for (let rank = start.rank + 1; rank <= lastRank && hits.length <= limit && loosest.some(isNew); rank++) {
      for (const hit of (rank === lastRank ? loosest : find(rank, onEarlierPages, span.below)).filter(isNew)) {
        hits.push(hit);
        rankOfHit.push(rank);
      }
    }
  }
  const last = hits.length > limit ? hits[limit - 1] : undefined;
  return {
    hits: hits.slice(0, limit),
    nextCursor: last ? `${start.attempt}-${rankOfHit[limit - 1]}-${last.position.toString(36)}` : null,
  };
}
