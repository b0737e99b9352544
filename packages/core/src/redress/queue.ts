import { Refusal } from '../api/refusal.ts';
import type { Envelope, Receipt } from '../api/requests.ts';
import { proofName, type RedressPorts, tokenName } from './ports.ts';
import type { StoredRequest } from './stored-request.ts';

const BACKOFF_MS = [30_000, 2 * 60_000, 10 * 60_000, 30 * 60_000];
const LONGEST_WAIT_MS = Math.max(...BACKOFF_MS);
// Retiring a client id needs no true proof, so a request whose proof is gone can still be cancelled.
const NO_PROOF = '0'.repeat(64);

type Sending = NonNullable<StoredRequest['sending']>;
type Queued = StoredRequest & { sending: Sending };

const isQueued = (request: StoredRequest | undefined): request is Queued =>
  request?.status === 'queued' && request.sending !== undefined;

/** Whether the answer says that this send did not file the request, and that sending it again would not either. */
function isFinal(error: unknown): error is Refusal {
  return (
    error instanceof Refusal &&
    error.status >= 400 &&
    error.status < 500 &&
    error.status !== 408 &&
    error.status !== 429
  );
}

/**
 * Takes a request from draft to filed, exactly once. Each step is written before it is acted on, and can be repeated
 * after a crash.
 */
export class Queue {
  readonly #ports: RedressPorts;

  constructor(ports: RedressPorts) {
    this.#ports = ports;
  }

  /** Resolves once the request is safely queued. A second tap finds it queued and changes nothing. */
  submit(
    localId: string,
    consented: { form: Record<string, unknown>; proof: string; bodyId: string; practice: boolean },
  ): Promise<void> {
    const { requests, secrets, now } = this.#ports;
    const { proof, ...fixed } = consented;
    return this.#ports.exclusively('submit', async () => {
      const request = await requests.get(localId);
      if (!request) throw new Error('The draft is not stored.');
      if (request.status !== 'draft') return;
      await secrets.set(proofName(request), proof);
      const sending = { failures: 0, nextTryAt: now(), unanswered: 0, cancelling: false };
      await requests.update(localId, (draft) =>
        draft?.status === 'draft'
          ? { ...draft, ...fixed, status: 'queued', sending, problem: undefined, updatedAt: now() }
          : draft,
      );
    });
  }

  /** Afterwards the request is a draft, or filed after all, or still queued until the intake can be asked. It is not sent again. */
  async cancel(localId: string): Promise<StoredRequest | undefined> {
    const request = await this.#ports.requests.get(localId);
    const marked = isQueued(request) && (await this.#amend(request, () => ({ cancelling: true })));
    if (marked) await this.#withBackoff(marked, () => this.#withdraw(marked));
    return this.#ports.requests.get(localId);
  }

  /** Sends what is due, or with `all` whatever is queued. Resolves to the wait until the next try, if one is needed. */
  sendDue(which: 'due' | 'all'): Promise<number | undefined> {
    const { requests, secrets, now } = this.#ports;
    // A clock that was set back would otherwise put the next try out of reach.
    const waitOf = ({ sending }: Queued): number =>
      sending.nextTryAt - now() > LONGEST_WAIT_MS ? 0 : Math.max(sending.nextTryAt - now(), 0);

    return this.#ports.exclusively('send', async () => {
      for (const request of await requests.all()) {
        if (isQueued(request) && (which === 'all' || waitOf(request) === 0)) {
          await this.#withBackoff(request, () =>
            request.sending.cancelling ? this.#withdraw(request) : this.#send(request),
          );
        }
        // A crash just after acceptance leaves the proof behind.
        if (request.caseNumber && (await secrets.get(proofName(request)))) await secrets.delete(proofName(request));
      }
      const waits = (await requests.all()).filter(isQueued).map(waitOf);
      return waits.length > 0 ? Math.min(...waits) : undefined;
    });
  }

  async #withBackoff(request: Queued, attempt: () => Promise<void>): Promise<void> {
    // Whatever went wrong, the request is still queued, and the answer is the same: try again later.
    await attempt().catch(() => undefined);
    await this.#amend(request, ({ failures }) => ({
      failures: failures + 1,
      nextTryAt: this.#ports.now() + (BACKOFF_MS[failures] ?? LONGEST_WAIT_MS),
    }));
  }

  /** Changes a request only while it is still this same queued one. */
  async #amend(
    request: Queued,
    change: (sending: Sending) => Partial<Sending>,
    rest: Partial<StoredRequest> = {},
  ): Promise<Queued | undefined> {
    const same = (each: StoredRequest | undefined): each is Queued =>
      isQueued(each) && each.clientId === request.clientId;
    const after = await this.#ports.requests.update(request.localId, (current) =>
      same(current) ? { ...current, ...rest, sending: { ...current.sending, ...change(current.sending) } } : current,
    );
    return same(after) ? after : undefined;
  }

  async #obstacle(request: Queued): Promise<StoredRequest['problem']> {
    for (const attachment of request.attachments) {
      if (!(await this.#ports.hasFile(attachment))) return { code: 'missing-file', message: attachment.label };
    }
    return (await this.#ports.backend.isPractice()) === request.practice ? undefined : { code: 'other-backend' };
  }

  async #send(request: Queued): Promise<void> {
    const proof = await this.#ports.secrets.get(proofName(request));
    const problem = proof ? await this.#obstacle(request) : ({ code: 'missing-passcode' } as const);
    const marked = await this.#amend(
      request,
      ({ cancelling, unanswered }) => (problem || cancelling ? {} : { unanswered: unanswered + 1 }),
      { problem },
    );
    if (!marked || !proof || problem || marked.sending.cancelling) return;

    const answer = await this.#ports.backend
      .submit({ ...request.form, ...envelopeOf(request, proof) }, request.attachments, request.localId)
      .catch((error: unknown) => {
        if (isFinal(error)) return error;
        throw error;
      });
    if (!(answer instanceof Refusal)) return this.#accept(request, answer);

    // An earlier send may still have arrived, so the way back to draft is that of a cancel.
    const refusal =
      answer.code === 'cancelled' ? {} : { problem: { code: 'refused' as const, message: answer.message } };
    const refused = await this.#amend(
      request,
      // A conflict shows that another phone filed it, so the intake must be asked for that case.
      ({ unanswered }) => ({ unanswered: answer.code === 'conflict' ? unanswered : unanswered - 1, cancelling: true }),
      refusal,
    );
    if (refused) await this.#withdraw(refused);
  }

  async #withdraw(request: Queued): Promise<void> {
    const { backend, secrets, requests, newId, now } = this.#ports;
    if (request.sending.unanswered > 0) {
      if ((await backend.isPractice()) !== request.practice) return;
      const reply = await backend
        .cancel(envelopeOf(request, (await secrets.get(proofName(request))) ?? NO_PROOF))
        .catch(async (error: unknown) => {
          // It stays queued, since a draft would be filed a second time. The person must learn why.
          if (isFinal(error))
            await this.#amend(request, () => ({}), {
              problem:
                error.code === 'conflict' ? { code: 'already-filed' } : { code: 'refused', message: error.message },
            });
          throw error;
        });
      if (!reply.cancelled) return this.#accept(request, reply);
    }
    await secrets.delete(proofName(request));
    await requests.update(request.localId, (current) =>
      isQueued(current) && current.clientId === request.clientId
        ? { ...current, status: 'draft', clientId: newId(), form: undefined, sending: undefined, updatedAt: now() }
        : current,
    );
  }

  async #accept(request: Queued, { caseNumber, token }: Receipt): Promise<void> {
    const { secrets, requests, now } = this.#ports;
    await secrets.set(tokenName(request), token);
    // The body's own first event, with sequence 1, replaces this one.
    const history = [{ sequence: 0, status: 'submitted' as const, at: new Date(now()).toISOString() }];
    await requests.update(request.localId, (current) =>
      isQueued(current)
        ? {
            ...current,
            status: 'submitted',
            caseNumber,
            history,
            sending: undefined,
            problem: undefined,
            updatedAt: now(),
          }
        : current,
    );
    await secrets.delete(proofName(request));
  }
}

function envelopeOf({ clientId, bodyId, practice }: StoredRequest, passcodeProof: string): Envelope {
  return { clientId, bodyId, practice, passcodeProof };
}
