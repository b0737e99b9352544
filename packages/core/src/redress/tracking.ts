import { Refusal } from '../api/refusal.ts';
import type { CaseReply } from '../api/requests.ts';
import { readCaseNumber } from './case-number.ts';
import { CASE_STATUSES, type CaseStatus, hasEnded, mayFollow } from './case-status.ts';
import { LOCKOUT_MS, MAX_TRIES } from './passcode.ts';
import { type RedressPorts, tokenName } from './ports.ts';
import { newRequest, type StoredRequest } from './stored-request.ts';

const REFRESH_EVERY_MS = 15 * 60_000;

export type AddResult =
  | { kind: 'added'; localId: string }
  | { kind: 'wrong' | 'no-body'; triesLeft: number }
  | { kind: 'locked'; until: number };

const lastSequence = ({ history }: Pick<CaseReply, 'history'>): number =>
  Math.max(0, ...history.map(({ sequence }) => sequence));
const isCaseStatus = (status: string): status is CaseStatus => CASE_STATUSES.some((each) => each === status);

/** A repeated or late answer changes nothing, and no answer moves a case backward. */
function withAnswer(request: StoredRequest, answer: CaseReply, now: number): StoredRequest {
  const seen = { ...request, refreshedAt: now, problem: undefined };
  if (!isCaseStatus(request.status) || lastSequence(answer) <= lastSequence(request)) return seen;
  if (answer.status !== request.status && !mayFollow(request.status, answer.status)) return seen;
  const history = [...new Map(answer.history.map((event) => [event.sequence, event])).values()].sort(
    (a, b) => a.sequence - b.sequence,
  );
  return { ...seen, status: answer.status, history, result: answer.result, updatedAt: now };
}

/** Follows filed cases. */
export class Tracking {
  readonly #ports: RedressPorts;

  constructor(ports: RedressPorts) {
    this.#ports = ports;
  }

  /** The cases that are open and were not asked about in the last 15 minutes. */
  async due(): Promise<StoredRequest[]> {
    const waited = ({ refreshedAt }: StoredRequest): boolean =>
      refreshedAt === undefined || Math.abs(this.#ports.now() - refreshedAt) >= REFRESH_EVERY_MS;
    return (await this.#ports.requests.all()).filter(
      (request) => request.caseNumber && !request.selfTracked && !hasEnded(request.status) && waited(request),
    );
  }

  /** Resolves to the request if the body had news of it. */
  async refresh(request: StoredRequest): Promise<StoredRequest | undefined> {
    const { backend, secrets, requests, now } = this.#ports;
    const report = async (code: 'no-access' | 'other-backend'): Promise<undefined> => {
      await requests.update(request.localId, (current) => current && { ...current, problem: { code } });
    };
    if (!request.caseNumber || request.selfTracked) return undefined;
    const token = await secrets.get(tokenName(request));
    if (!token) return report('no-access');
    if ((await backend.isPractice()) !== request.practice) return report('other-backend');

    try {
      const answer = await backend.status(request.caseNumber, `Bearer ${token}`);
      let known = 0;
      const after = await requests.update(request.localId, (current) => {
        known = Math.max(1, current ? lastSequence(current) : 0);
        return current && withAnswer(current, answer, now());
      });
      return after && lastSequence(after) > known ? after : undefined;
    } catch (error) {
      if (error instanceof Refusal && error.status === 401) return report('no-access');
      throw error;
    }
  }

  /** When tracking opens again, if it is locked now. */
  async lockedUntil(): Promise<number | undefined> {
    const { tries, now } = this.#ports;
    let { lockedUntil } = await tries.read();
    // A clock that was set back must not lengthen the lock.
    if (lockedUntil > now() + LOCKOUT_MS)
      ({ lockedUntil } = await tries.update((old) => ({ ...old, lockedUntil: now() + LOCKOUT_MS })));
    return lockedUntil > now() ? lockedUntil : undefined;
  }

  /** Adds a case by its number and passcode. A failure of the network throws, and costs no try. */
  add(typedNumber: string, proof: string): Promise<AddResult> {
    const { backend } = this.#ports;
    return this.#ports.exclusively('track', async () => {
      const until = await this.lockedUntil();
      if (until) return { kind: 'locked', until };
      const { caseNumber, bodyId } = readCaseNumber(typedNumber);
      // No body could be asked about it, so the proof goes nowhere.
      if (!bodyId) return this.#spendTry('no-body');
      const practice = await backend.isPractice();
      try {
        const answer = await backend.status(caseNumber, `Passcode ${proof}`);
        return { kind: 'added', localId: await this.#keep({ caseNumber, bodyId, practice }, answer) };
      } catch (error) {
        const lockedThere = error instanceof Refusal && error.code === 'locked';
        if (!(error instanceof Refusal) || (error.status !== 401 && !lockedThere)) throw error;
        const waitMs = error.retryAfterSeconds ? Math.min(error.retryAfterSeconds * 1000, LOCKOUT_MS) : LOCKOUT_MS;
        return this.#spendTry('wrong', lockedThere ? waitMs : undefined);
      }
    });
  }

  /** `lockedThereMs` is given where the intake has locked the case already. */
  async #spendTry(kind: 'wrong' | 'no-body', lockedThereMs?: number): Promise<AddResult> {
    const { tries, now } = this.#ports;
    const after = await tries.update(({ failures }) =>
      lockedThereMs || failures + 1 >= MAX_TRIES
        ? { failures: 0, lockedUntil: now() + (lockedThereMs ?? LOCKOUT_MS) }
        : { failures: failures + 1, lockedUntil: 0 },
    );
    return after.lockedUntil
      ? { kind: 'locked', until: after.lockedUntil }
      : { kind, triesLeft: MAX_TRIES - after.failures };
  }

  async #keep(found: { caseNumber: string; bodyId: string; practice: boolean }, answer: CaseReply): Promise<string> {
    const { requests, secrets, tries, newId, now } = this.#ports;
    const known = (await requests.all()).find(
      ({ caseNumber, selfTracked }) => caseNumber === found.caseNumber && !selfTracked,
    );
    const request = known ?? {
      ...newRequest({ localId: newId(), clientId: newId() }, found.bodyId, {}, now()),
      ...found,
      status: 'submitted' as const,
    };
    if (answer.token) await secrets.set(tokenName(request), answer.token);
    await requests.update(request.localId, (current = request) => withAnswer(current, answer, now()));
    await tries.update(() => ({ failures: 0, lockedUntil: 0 }));
    return request.localId;
  }
}
