import { hash } from 'node:crypto';
import { HealthReplySchema, type Mode } from '@consumer-safety/core/api/health';
import { ItemReplySchema } from '@consumer-safety/core/api/items';
import { Refusal } from '@consumer-safety/core/api/refusal';
import { SourcesReplySchema } from '@consumer-safety/core/api/sources';
import { withOtherNotices } from '@consumer-safety/core/content/same-recall';
import { labelItem } from '@consumer-safety/core/lexicon/label';
import type { Api } from '@consumer-safety/service/api';
import { PreparedReplies } from '@consumer-safety/service/prepared-replies';
import type { InferOutput } from 'valibot';
import type { Roster } from '../aggregator/roster.ts';
import type { Content } from '../services/content.ts';
import { sourceStatuses } from '../services/source-statuses.ts';
import { serveFromStore } from './serve-from-store.ts';

const PREPARED_BYTES = 4 * 1024 * 1024;

export function addContentRoutes(api: Api, content: () => Promise<Content>, mode: Mode, roster: Roster): void {
  const prepared = new PreparedReplies(PREPARED_BYTES);

  api.route({ path: '/health', summary: 'The mode and the store, once ready', reply: HealthReplySchema }, async () => {
    const { store, sample } = await content();
    return { mode, storeId: store.storeId, sample };
  });

  api.route(
    {
      path: '/items/:id',
      summary: 'One whole record',
      reply: ItemReplySchema,
      errors: { 404: 'No record has this id.' },
    },
    async ({ params: { id = '' }, reply }) => {
      const { store } = await content();
      return serveFromStore(prepared, reply, store, id, async () => {
        const item = await store.get(id);
        if (!item) throw new Refusal(404, 'not_found', 'No record has this id.');
        const whole = item.type === 'recall' ? withOtherNotices(item, await store.noticesOf(item)) : item;
        return { ...whole, ...labelItem(item) } satisfies InferOutput<typeof ItemReplySchema>;
      });
    },
  );

  api.route(
    { path: '/sources', summary: 'Every known source, loaded or not', reply: SourcesReplySchema },
    async ({ reply }) => {
      const json = Buffer.from(JSON.stringify({ sources: await sourceStatuses((await content()).store, roster) }));
      // Freshness changes with the clock, so only the compression is spared.
      return prepared.serve(reply, `sources ${hash('sha1', json)}`, async () => json);
    },
  );
}
