import { Refusal } from '@consumer-safety/core/api/refusal';
import { BodiesReplySchema, EnvelopeSchema } from '@consumer-safety/core/api/requests';
import { BODIES, FACTS_CHECKED_ON, findBody, GENERAL_BODY_ID } from '@consumer-safety/core/redress/bodies';
import { readCaseNumber } from '@consumer-safety/core/redress/case-number';
import { type Api, parseOrRefuse } from '@consumer-safety/service/api';
import { badParameter } from '@consumer-safety/service/bad-parameter';
import { EXCHANGE } from '@consumer-safety/service/exchange';
import { acceptUploads, readUpload } from '@consumer-safety/service/uploads';
import { asJson, asMultipart, relay } from '../redress/relay.ts';

export async function addRedressRoutes(api: Api, addresses: Map<string, string>, practice: boolean): Promise<void> {
  function addressOf(bodyId: string): string {
    const body = findBody(bodyId);
    if (!body) throw badParameter('bodyId', 'is not in /bodies');
    const address = addresses.get(bodyId);
    if (!address)
      throw new Refusal(
        409,
        'not_connected',
        `${body.name.en} is not connected, and nothing was filed. Contact it at ${body.site}`,
      );
    return address;
  }

  /** Names the mode and the body outright, so that the intake can refuse what is not meant for it. */
  function routed(fields: unknown): { address: string; fields: object } {
    const { bodyId = GENERAL_BODY_ID, ...envelope } = parseOrRefuse(EnvelopeSchema, fields);
    if ((envelope.practice ?? practice) !== practice)
      throw new Refusal(409, 'wrong_mode', `This server takes only ${practice ? 'practice' : 'real'} requests.`);
    return { address: addressOf(bodyId), fields: { ...(fields as object), bodyId, practice } };
  }

  function caseUrl(typed = ''): string {
    // With a mistyped prefix, no body may be shown the proof.
    const { caseNumber, bodyId } = readCaseNumber(typed);
    if (!bodyId || !/^[\p{L}\d][\p{L}\d _-]{0,99}$/u.test(caseNumber))
      throw new Refusal(401, 'unauthorized', 'The case number or the passcode is wrong.');
    return `${addressOf(bodyId)}/requests/${encodeURIComponent(caseNumber)}`;
  }

  api.route(
    { path: '/bodies', summary: 'The redress bodies, and which are connected', reply: BodiesReplySchema },
    async () => ({
      practice,
      checkedOn: FACTS_CHECKED_ON,
      bodies: BODIES.map((body) => ({ ...body, connected: addresses.has(body.id) })),
    }),
  );

  api.route(EXCHANGE.cancel, async ({ request }) => {
    const { address, fields } = routed(request.body);
    return relay(`${address}/requests/cancel`, asJson(fields), EXCHANGE.cancel.reply);
  });

  api.route(EXCHANGE.status, async ({ params, request }) => {
    const headers = { authorization: request.headers.authorization ?? '' };
    return relay(caseUrl(params.caseNumber), { method: 'GET', headers, body: [] }, EXCHANGE.status.reply);
  });

  await api.app.register(async (uploads) => {
    await acceptUploads(uploads);
    api.route(
      EXCHANGE.submit,
      async ({ request }) => {
        const upload = await readUpload(request);
        const { address, fields } = routed(upload.fields);
        const outgoing = request.isMultipart() ? asMultipart({ ...upload, fields: { ...fields } }) : asJson(fields);
        return relay(`${address}/requests`, outgoing, EXCHANGE.submit.reply);
      },
      uploads,
    );

    api.route(
      EXCHANGE.documents,
      async ({ params, request }) => {
        const outgoing = asMultipart(await readUpload(request), { authorization: request.headers.authorization ?? '' });
        return relay(`${caseUrl(params.caseNumber)}/documents`, outgoing, EXCHANGE.documents.reply);
      },
      uploads,
    );
  });
}
