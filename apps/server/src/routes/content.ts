import { HealthReplySchema, type Mode } from '@consumer-safety/core/api/health';
import { ItemReplySchema } from '@consumer-safety/core/api/items';
import { Refusal } from '@consumer-safety/core/api/refusal';
import { SnapshotReplySchema } from '@consumer-safety/core/api/snapshot';
import { SourcesReplySchema } from '@consumer-safety/core/api/sources';
import { withOtherNotices } from '@consumer-safety/core/content/same-recall';
import { labelItem } from '@consumer-safety/core/lexicon/label';
import type { Api } from '@consumer-safety/service/api';
import type { Roster } from '../aggregator/roster.ts';
import type { Content } from '../services/content.ts';
import { snapshotOf } from '../services/snapshot.ts';
import { sourceStatuses } from '../services/source-statuses.ts';

export function addContentRoutes(api: Api, content: () => Promise<Content>, mode: Mode, roster: Roster): void {
  api.route(
    { path: '/health', summary: 'The mode and the store, once ready', reply: HealthReplySchema },
    async ({ reply }) => {
      const { store, sample } = await content();
      reply.header('cache-control', 'no-store');
      return { mode, storeId: store.storeId, sample };
    },
  );

  api.route(
    {
      path: '/items/:id',
      summary: 'One whole record',
      reply: ItemReplySchema,
      errors: { 404: 'No record has this id.' },
    },
    async ({ params }) => {
      const { store } = await content();
      const item = await store.get(params.id ?? '');
      if (!item) throw new Refusal(404, 'not_found', 'No record has this id.');
      const whole = item.type === 'recall' ? withOtherNotices(item, await store.noticesOf(item)) : item;
      return { ...whole, ...labelItem(item) };
    },
  );

  api.route(
    {
      path: '/snapshot',
      summary: 'The newest whole records of every kind, for reading offline',
      reply: SnapshotReplySchema,
    },
    async () => snapshotOf((await content()).store),
  );

  api.route(
    { path: '/sources', summary: 'Every known source, loaded or not', reply: SourcesReplySchema },
    async () => ({
      sources: await sourceStatuses((await content()).store, roster),
    }),
  );
}
