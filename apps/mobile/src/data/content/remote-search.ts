import { type SearchProvider, SearchReplySchema } from '@consumer-safety/core/api/search';
import { callApi } from '../api/client.ts';

export const remoteSearch: SearchProvider = {
  search: (request) => callApi('/search', SearchReplySchema, { params: request }),
};
