import { deepStrictEqual as equal, ok } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { CancelReplySchema, CaseReplySchema, type Receipt, ReceiptSchema } from '@consumer-safety/core/api/requests';
import { MAX_ATTACHMENT_BYTES } from '@consumer-safety/core/redress/attachment';
import { MAX_TRIES, proofOf } from '@consumer-safety/core/redress/passcode';
import { dayInSeoul } from '@consumer-safety/core/values/day';
import * as v from 'valibot';

const PROOF = proofOf('right-one');
const WRONG_PROOF = proofOf('wrong-one');
const PDF = new Blob(['%PDF-1.4\n%%EOF\n']);

export function testRequest(changes: object = {}): Record<string, unknown> {
  return {
    clientId: randomUUID(),
    passcodeProof: PROOF,
    kind: 'counselling',
    seller: 'Conformance test',
    product: 'Conformance test',
    purchaseDate: dayInSeoul(Date.now() - 86_400_000),
    amount: 35_000,
    channel: 'online',
    description: 'This request comes from the conformance suite. 실제 신청이 아닙니다.',
    desiredOutcome: 'None',
    applicantName: 'Conformance test',
    contact: 'nobody@example.com',
    consents: { collection: true, provision: true },
    ...changes,
  };
}

/** What any intake must do, as named checks against its address. They file test cases there. */
export function conformanceChecks(address: string, bodyId: string): Record<string, () => Promise<void>> {
  const base = address.replace(/\/+$/, '');
  const fresh = (changes: object = {}): Record<string, unknown> => testRequest({ bodyId, ...changes });

  function post(
    path: string,
    fields: object,
    files: Blob[] = [],
    headers: Record<string, string> = {},
  ): Promise<Response> {
    if (files.length === 0)
      return fetch(base + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(fields),
      });
    const body = new FormData();
    body.append('request', JSON.stringify(fields));
    for (const each of files) body.append('attachments', each, 'evidence.pdf');
    return fetch(base + path, { method: 'POST', body, headers });
  }
  async function read<T>(schema: v.GenericSchema<unknown, T>, answer: Promise<Response>): Promise<T> {
    const reply = await answer;
    ok(reply.ok, `expected success, got ${reply.status}`);
    return v.parse(schema, await reply.json());
  }
  const file = (fields: object, files?: Blob[]): Promise<Receipt> =>
    read(ReceiptSchema, post('/requests', fields, files));
  const status = (caseNumber: string, authorization: string): Promise<Response> =>
    fetch(`${base}/requests/${caseNumber}`, { headers: { authorization } });
  const codeOf = async (answer: Promise<Response>): Promise<number> => (await answer).status;

  return {
    async 'files a request, whose number starts with the id of its body'() {
      const { caseNumber, token } = await file(fresh(), [PDF]);
      ok(caseNumber.startsWith(`${bodyId}-`), caseNumber);
      const { history } = await read(CaseReplySchema, status(caseNumber, `Bearer ${token}`));
      equal(
        history.map((event) => [event.sequence, event.status]),
        [[1, 'submitted']],
      );
    },
    async 'makes one case of fifty concurrent posts of one client id'() {
      const request = fresh();
      const receipts = await Promise.all(Array.from({ length: 50 }, () => file(request)));
      equal(new Set(receipts.map(({ caseNumber }) => caseNumber)).size, 1);
    },
    async 'refuses a used client id with another proof or content'() {
      const request = fresh();
      await file(request);
      equal(await codeOf(post('/requests', { ...request, passcodeProof: WRONG_PROOF })), 409);
      equal(await codeOf(post('/requests', { ...request, amount: 1 })), 409);
      equal(await codeOf(post('/requests', request, [PDF])), 409);
    },
    async 'refuses what breaks the limits of the form'() {
      const wrong = [
        { amount: 100_000_001 },
        { purchaseDate: '2999-01-01' },
        { description: 'too short' },
        { contact: '1372' },
        { consents: { collection: true, provision: false } },
        { hasHealthDetails: true },
      ];
      for (const change of wrong) equal(await codeOf(post('/requests', fresh(change))), 400, JSON.stringify(change));
    },
    async 'checks attachments by content, size and number'() {
      equal(await codeOf(post('/requests', fresh(), [new Blob(['not a PDF'], { type: 'application/pdf' })])), 415);
      equal(await codeOf(post('/requests', fresh(), [new Blob([PDF, new Uint8Array(MAX_ATTACHMENT_BYTES)])])), 413);
      equal(await codeOf(post('/requests', fresh(), Array(6).fill(PDF))), 400);
    },
    async 'retires a cancelled client id, or returns its case'() {
      const [unsent, sent] = [fresh(), fresh()];
      equal(await read(CancelReplySchema, post('/requests/cancel', unsent)), { cancelled: true });
      equal(await codeOf(post('/requests', unsent)), 409);
      const { caseNumber } = await file(sent);
      const reply = await read(CancelReplySchema, post('/requests/cancel', sent));
      equal(reply.cancelled || reply.caseNumber, caseNumber);
    },
    async 'gives a token for the passcode, and keeps earlier tokens valid'() {
      const { caseNumber, token } = await file(fresh());
      const second = (await read(CaseReplySchema, status(caseNumber, `Passcode ${PROOF}`))).token;
      equal(
        [await codeOf(status(caseNumber, `Bearer ${token}`)), await codeOf(status(caseNumber, `Bearer ${second}`))],
        [200, 200],
      );
      equal(await codeOf(status((await file(fresh())).caseNumber, `Bearer ${token}`)), 401);
    },
    async 'gives fifty concurrent wrong passcodes five tries, whether or not the case exists'() {
      const { caseNumber, token } = await file(fresh());
      for (const number of [caseNumber, `${bodyId}-${randomUUID()}`]) {
        const codes = await Promise.all(
          Array.from({ length: 50 }, () => codeOf(status(number, `Passcode ${WRONG_PROOF}`))),
        );
        equal(codes.sort(), [...Array(MAX_TRIES).fill(401), ...Array(50 - MAX_TRIES).fill(429)]);
      }
      ok(
        Number((await status(caseNumber, `Passcode ${PROOF}`)).headers.get('retry-after')) > 0,
        'no Retry-After while locked',
      );
      equal(await codeOf(status(caseNumber, `Bearer ${token}`)), 200);
    },
    async 'takes further documents once each, and only with a token'() {
      const { caseNumber, token } = await file(fresh());
      const send = (authorization: string): Promise<Response> =>
        post(`/requests/${caseNumber}/documents`, {}, [PDF], { authorization });
      equal(await codeOf(send('Bearer wrong')), 401);
      await send(`Bearer ${token}`);
      equal(await (await send(`Bearer ${token}`)).json(), { attachments: 1 });
    },
  };
}
