import { SearchReplySchema, SearchRequestSchema } from '@consumer-safety/core/api/search';
import { modelsForRow } from '@consumer-safety/core/content/list-row';
import { InvalidCursor, search } from '@consumer-safety/core/search/search';
import { wantedModel } from '@consumer-safety/core/search/wanted-model';
import type { Api } from '@consumer-safety/service/api';
import { badParameter } from '@consumer-safety/service/bad-parameter';
import type { Content } from '../services/content.ts';

export function addSearchRoute(api: Api, content: () => Promise<Content>): void {
  api.route(
    { path: '/search', summary: 'Search, or with no q the feed', query: SearchRequestSchema, reply: SearchReplySchema },
    async ({ query }) => {
      if (query.from && query.to && query.from > query.to) throw badParameter('from', 'must not be later than to');
      const { hits, ...rest } = await search((await content()).store, query).catch((error: unknown) => {
        throw error instanceof InvalidCursor ? badParameter('cursor', error.message) : error;
      });
      const wanted = wantedModel(rest.reading);
      // Rows are stored serialised, and only one whose models need another order is parsed.
      const rows = hits.map(({ row, models }) =>
        models && wanted?.(models)
          ? JSON.stringify({ ...JSON.parse(row), modelOrLot: modelsForRow(models, wanted) })
          : row,
      );
      return `{"items":[${rows.join(',')}],${JSON.stringify(rest).slice(1)}`;
    },
  );
}
