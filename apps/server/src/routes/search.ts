import { SearchReplySchema, SearchRequestSchema } from '@consumer-safety/core/api/search';
import { InvalidCursor } from '@consumer-safety/core/search/page';
import type { Api } from '@consumer-safety/service/api';
import { badParameter } from '@consumer-safety/service/bad-parameter';
import type { Content } from '../services/content.ts';
import { searchReply } from '../services/search-reply.ts';

export function addSearchRoute(api: Api, content: () => Promise<Content>): void {
  api.route(
    { path: '/search', summary: 'Search, or with no q the feed', query: SearchRequestSchema, reply: SearchReplySchema },
    async ({ query }) => {
      if (query.from && query.to && query.from > query.to) throw badParameter('from', 'must not be later than to');
      try {
        return searchReply(await (await content()).store.index(), query);
      } catch (error) {
        throw error instanceof InvalidCursor ? badParameter('cursor', error.message) : error;
      }
    },
  );
}
