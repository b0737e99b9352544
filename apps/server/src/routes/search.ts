import { SearchReplySchema, SearchRequestSchema } from '@consumer-safety/core/api/search';
import { search } from '@consumer-safety/core/search/search';
import type { Api } from '@consumer-safety/service/api';
import { badParameter } from '@consumer-safety/service/bad-parameter';
import { PreparedReplies } from '@consumer-safety/service/prepared-replies';
import type { Content } from '../services/content.ts';
import { searchReply } from '../services/search-reply.ts';
import { joinBatch } from './batch.ts';
import { serveFromStore } from './serve-from-store.ts';

const PREPARED_FEED_BYTES = 4 * 1024 * 1024;

export function addSearchRoute(api: Api, content: () => Promise<Content>): void {
  const feeds = new PreparedReplies(PREPARED_FEED_BYTES);

  api.route(
    { path: '/search', summary: 'Search, or with no q the feed', query: SearchRequestSchema, reply: SearchReplySchema },
    async ({ query, reply }) => {
      if (query.from && query.to && query.from > query.to) throw badParameter('from', 'must not be later than to');
      await joinBatch();
      const { store } = await content();
      const answer = (): Promise<Buffer> =>
        store
          .index()
          .then((index) => search(index, query))
          .then(searchReply);
      // What a person typed is kept in no cache, ours or a CDN's.
      return query.q ? answer() : serveFromStore(feeds, reply, store, JSON.stringify(query), answer);
    },
  );
}
