import { BodiesReplySchema } from '@consumer-safety/core/api/requests';
import { BODIES, FACTS_CHECKED_ON } from '@consumer-safety/core/redress/bodies';
import type { Api } from '@consumer-safety/service/api';
import { EXCHANGE } from '@consumer-safety/service/exchange';
import { acceptUploads, readUpload } from '@consumer-safety/service/uploads';
import { asJson, asMultipart, relay } from '../redress/relay.ts';
import { caseUrl, routed } from '../redress/routing.ts';

export async function addRedressRoutes(api: Api, addresses: Map<string, string>, practice: boolean): Promise<void> {
  api.route(
    { path: '/bodies', summary: 'The redress bodies, and which are connected', reply: BodiesReplySchema },
    async () => ({
      practice,
      checkedOn: FACTS_CHECKED_ON,
      bodies: BODIES.map((body) => ({ ...body, connected: addresses.has(body.id) })),
    }),
  );

  api.route(EXCHANGE.cancel, async ({ request }) => {
    const { address, fields } = routed(addresses, practice, request.body);
    return relay(`${address}/requests/cancel`, asJson(fields), EXCHANGE.cancel.reply);
  });

  api.route(EXCHANGE.status, async ({ params, request }) => {
    const headers = { authorization: request.headers.authorization ?? '' };
    return relay(caseUrl(addresses, params.caseNumber), { method: 'GET', headers, body: [] }, EXCHANGE.status.reply);
  });

  await api.app.register(async (uploads) => {
    await acceptUploads(uploads);
    api.route(
      EXCHANGE.submit,
      async ({ request }) => {
        const upload = await readUpload(request);
        const { address, fields } = routed(addresses, practice, upload.fields);
        const outgoing = request.isMultipart() ? asMultipart({ ...upload, fields }) : asJson(fields);
        return relay(`${address}/requests`, outgoing, EXCHANGE.submit.reply);
      },
      uploads,
    );

    api.route(
      EXCHANGE.documents,
      async ({ params, request }) => {
        const outgoing = asMultipart(await readUpload(request), { authorization: request.headers.authorization ?? '' });
        return relay(`${caseUrl(addresses, params.caseNumber)}/documents`, outgoing, EXCHANGE.documents.reply);
      },
      uploads,
    );
  });
}
