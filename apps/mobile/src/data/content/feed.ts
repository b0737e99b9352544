import type { SearchRequest } from '@consumer-safety/core/api/search';
import type { Interest } from '@consumer-safety/core/content/vocabulary';

/** What Home lists. */
export function feedOf(interests: Interest[]): SearchRequest {
  return { type: ['recall', 'safety', 'prevention'], category: interests };
}
