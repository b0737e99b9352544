import { hash } from 'node:crypto';
import { RecallChangesRequestSchema, RecallChangesSchema } from '@consumer-safety/core/api/recall-changes';
import { Refusal } from '@consumer-safety/core/api/refusal';
import { SnapshotReplySchema } from '@consumer-safety/core/api/snapshot';
import type { Api } from '@consumer-safety/service/api';
import { PreparedReplies } from '@consumer-safety/service/prepared-replies';
import pLimit from 'p-limit';
import type { Roster } from '../aggregator/roster.ts';
import type { Content } from '../services/content.ts';
import { recallChanges } from '../services/recall-changes.ts';
import { snapshotOf } from '../services/snapshot.ts';
import { recallSources } from '../services/source-statuses.ts';
import { serveFromStore } from './serve-from-store.ts';

const PREPARED_BYTES = 32 * 1024 * 1024;
const MOST_WAITING = 200;
const RETRY_SECONDS = 10;

/** What a phone keeps for use offline. The replies are large, and the same for everyone. */
export function addOfflineRoutes(api: Api, content: () => Promise<Content>, roster: Roster): void {
  const prepared = new PreparedReplies(PREPARED_BYTES);
  // One at a time, so that however many different pages are asked for, searches keep their turn.
  const inTurn = pLimit(1);

  api.route(
    {
      path: '/recalls/changes',
      summary: 'New and amended recalls, for the index on a phone',
      query: RecallChangesRequestSchema,
      reply: RecallChangesSchema,
      errors: { 503: '`busy`: too many different pages are being made. See Retry-After.' },
    },
    async ({ query: { since, only }, reply }) => {
      const { store } = await content();
      // A source can fail or grow stale while the records stay as they are.
      const sources = hash('sha1', JSON.stringify(await recallSources(store, roster)));
      return serveFromStore(prepared, reply, store, `changes ${since} ${only} ${sources}`, () => {
        if (inTurn.activeCount + inTurn.pendingCount >= MOST_WAITING)
          throw new Refusal(503, 'busy', 'Too many pages are being made. Try again.', RETRY_SECONDS);
        return inTurn(() => recallChanges(store, roster, since, only === 'index'));
      });
    },
  );

  api.route(
    {
      path: '/snapshot',
      summary: 'The newest whole records of every kind, for reading offline',
      reply: SnapshotReplySchema,
    },
    async ({ reply }) => {
      const { store } = await content();
      return serveFromStore(prepared, reply, store, 'snapshot', () => snapshotOf(store));
    },
  );
}
