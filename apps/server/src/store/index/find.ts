import type { Match } from '@consumer-safety/core/search/match';
import type { Span } from '@consumer-safety/core/search/position';
import { cursorFor } from './cursor-for.ts';
import { Hit } from './hit.ts';
import type { Segment } from './segment.ts';

export interface LiveSegment {
  segment: Segment;
  /** Its records that no longer count. */
  removed: Set<number>;
}

/** Takes the segments oldest first. */
export function liveSegments(segments: Segment[]): LiveSegment[] {
  return segments.map((segment, index) => ({ segment, removed: segment.removedBy(segments.slice(index + 1)) }));
}

/** The first `limit` matches in the span, from the highest position down. */
export function findIn(segments: LiveSegment[], match: Match, span: Span, limit: number): Hit[] {
  let hits: Hit[] = [];
  for (const { segment, removed } of segments) {
    // Once the page is full, only what would get onto it is worth looking for.
    const end = segment.firstBelow(hits[limit - 1]?.position ?? span.lowest);
    const start = segment.firstBelow(span.below);
    const cursor = start < end ? cursorFor(segment, match) : undefined;
    if (!cursor) continue;
    const own: Hit[] = [];
    for (let record = cursor.seek(start); record < end; record = cursor.seek(record + 1)) {
      if (cursor.accepts(record) && !removed.has(record) && own.push(new Hit(segment, record)) === limit) break;
    }
    hits = hits.length === 0 ? own : [...hits, ...own].sort((a, b) => b.position - a.position).slice(0, limit);
  }
  return hits;
}
