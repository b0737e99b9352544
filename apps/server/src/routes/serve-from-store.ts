import type { PreparedReplies } from '@consumer-safety/service/prepared-replies';
import type { FastifyReply } from 'fastify';
import type { ContentStore } from '../store/content-store.ts';

/** Serves what depends only on the store and on `key`, and keeps it until the store next changes. */
export async function serveFromStore(
  prepared: PreparedReplies,
  reply: FastifyReply,
  store: ContentStore,
  key: string,
  make: () => Promise<object>,
): Promise<Buffer> {
  return prepared.serve(reply, `${store.storeId} ${await store.generation()} ${key}`, make);
}
