import type { SearchRequest } from '@consumer-safety/core/api/search';
import { search } from '@consumer-safety/core/search/search';
import { wantedModelFirst } from '@consumer-safety/core/search/wanted-model';
import type { ContentStore } from '../store/content-store.ts';
import { Hit } from '../store/index/hit.ts';

/** A `SearchReply` as JSON, put together from rows that are stored serialised. */
export async function searchReply(store: ContentStore, request: SearchRequest): Promise<Buffer> {
  const { hits, nextCursor, reading } = await search(store, request);
  const rest = JSON.stringify({ nextCursor, reading });
  return Hit.serialise('{"items":[', hits, `],${rest.slice(1)}`, wantedModelFirst(reading));
}
