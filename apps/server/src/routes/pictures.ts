import { setTimeout as delay } from 'node:timers/promises';
import { Refusal } from '@consumer-safety/core/api/refusal';
import { PICTURE_WIDTHS } from '@consumer-safety/core/content/picture';
import type { Api } from '@consumer-safety/service/api';
import { isUnchanged, tagOf } from '@consumer-safety/service/validators';
import * as v from 'valibot';
import type { Pictures } from '../pictures/pictures.ts';
import type { Content } from '../services/content.ts';

// The fetch goes on, so the picture is there the next time.
const PATIENCE_MS = 10_000;

const PictureRequestSchema = v.object({
  width: v.optional(
    v.pipe(v.number(), v.integer(), v.values(PICTURE_WIDTHS, `must be one of ${PICTURE_WIDTHS.join(', ')}`)),
    640,
  ),
  v: v.optional(v.pipe(v.string(), v.maxLength(20), v.description("A list row's `picture`. Only caches heed it."))),
  fallback: v.optional(v.pipe(v.picklist(['none']), v.description('Answer 204 in place of the placeholder.'))),
});

export function addPictureRoute(api: Api, content: () => Promise<Content>, pictures: Pictures): void {
  let drawn: Promise<Buffer> | undefined;
  const placeholder = (): Promise<Buffer> =>
    (drawn ??= import('../pictures/resize.ts').then((resize) => resize.placeholder()));
  api.app.addHook('preClose', async () => pictures.close());
  api.route(
    {
      path: '/items/:id/image',
      summary: "A record's picture, resized, or a grey placeholder",
      query: PictureRequestSchema,
      mediaType: 'image/webp',
      reply: v.unknown(),
      errors: { 404: 'No record has this id.' },
    },
    async ({ params, query, reply }) => {
      const item = await (await content()).store.get(params.id ?? '');
      if (!item) throw new Refusal(404, 'not_found', 'No record has this id.');
      const width = PICTURE_WIDTHS.find((each) => each === query.width) ?? 640;
      const picture = await Promise.race([pictures.get(item, width), delay(PATIENCE_MS, undefined, { ref: false })]);
      reply.header('cache-control', picture ? 'public, max-age=604800, stale-if-error=604800' : 'public, max-age=60');
      if (!picture && query.fallback) return void reply.status(204);
      const bytes = picture ?? (await placeholder());
      return isUnchanged(reply, tagOf(bytes)) ? undefined : bytes;
    },
  );
}
