import { Refusal } from '@consumer-safety/core/api/refusal';
import type { CaseReply } from '@consumer-safety/core/api/requests';
import { readCaseNumber } from '@consumer-safety/core/redress/case-number';
import { LOCKOUT_MS, MAX_TRIES } from '@consumer-safety/core/redress/passcode';
import type { Case } from './case-store.ts';
import { statusOf } from './casework.ts';
import type { IntakeSettings } from './intake.ts';
import { hashProof, isProofOf, newToken, sha256 } from './secrets.ts';

const FORGET_TRIES_AFTER_MS = 24 * 3_600_000;

const unauthorised = (): Refusal => new Refusal(401, 'unauthorized', 'The case number or the passcode is wrong.');

/** Counted before the slow comparison, so that tries made at once cannot outrun the count. */
function spendTry({ store, now }: IntakeSettings, caseNumber: string): void {
  store.transaction(() => {
    const { count, lastAt } = store.triesOf(caseNumber);
    const lockLeftMs = count >= MAX_TRIES ? lastAt + LOCKOUT_MS - now() : 0;
    if (lockLeftMs > 0)
      throw new Refusal(429, 'locked', 'Too many wrong passcodes. Try again later.', Math.ceil(lockLeftMs / 1000));
    store.forgetTriesBefore(now() - FORGET_TRIES_AFTER_MS);
    store.setTries(caseNumber, (count % MAX_TRIES) + 1, now());
  });
}

/** A token is too long to guess, so its holder is never locked out. */
export function caseByToken({ store }: IntakeSettings, typedNumber: string, authorization = ''): Case {
  const { caseNumber } = readCaseNumber(typedNumber);
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const filed = token && store.caseOfToken(sha256(token)) === caseNumber && store.find(caseNumber);
  if (!filed) throw unauthorised();
  return filed;
}

export async function openCase(settings: IntakeSettings, typedNumber: string, authorization = ''): Promise<CaseReply> {
  const { store, proofCost, now } = settings;
  const replyOf = (filed: Case): CaseReply => ({
    status: statusOf(filed),
    history: filed.history,
    result: filed.result,
  });
  const proof = /^Passcode (\S+)$/i.exec(authorization)?.[1];
  if (!proof) return replyOf(caseByToken(settings, typedNumber, authorization));

  const { caseNumber } = readCaseNumber(typedNumber);
  spendTry(settings, caseNumber);
  const filed = store.find(caseNumber);
  // An unknown case takes as long to refuse as a wrong proof.
  const right = filed ? await isProofOf(filed.proofHash, proof) : await hashProof(proof, proofCost).then(() => false);
  if (!filed || !right) throw unauthorised();

  const token = newToken();
  store.transaction(() => {
    store.setTries(caseNumber, 0, now());
    store.addToken(sha256(token), caseNumber);
  });
  return { ...replyOf(filed), token };
}
