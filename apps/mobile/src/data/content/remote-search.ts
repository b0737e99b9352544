import { type SearchProvider, SearchReplySchema } from '@consumer-safety/core/api/search';
import { getJson } from '../api/client.ts';

export const remoteSearch: SearchProvider = {
  search: (request) => getJson('/search', SearchReplySchema, { params: request }),
};
