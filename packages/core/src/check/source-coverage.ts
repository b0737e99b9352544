import type { SourceStatus } from '../api/sources.ts';

/** A status that a phone has kept goes on ageing with no connection. */
export function isStale({ stale, staleAt }: Pick<SourceStatus, 'stale' | 'staleAt'>, now: number): boolean {
  return stale === true || (staleAt !== undefined && now >= Date.parse(staleAt));
}

/** Sources that are only set up give a check nothing to search. */
export function holdRecalls(sources: Pick<SourceStatus, 'records'>[]): boolean {
  return sources.some(({ records }) => records > 0);
}
