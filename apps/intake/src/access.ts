import { Refusal } from '@consumer-safety/core/api/refusal';
import type { CaseReply } from '@consumer-safety/core/api/requests';
import { readCaseNumber } from '@consumer-safety/core/redress/case-number';
import { LOCKOUT_MS, MAX_TRIES } from '@consumer-safety/core/redress/passcode';
import { unauthorised } from '@consumer-safety/service/exchange';
import type { Case, Cases } from './case-store.ts';
import { statusOf } from './casework.ts';
import type { IntakeSettings } from './intake.ts';
import { hashProof, isProofOf, newToken, sha256 } from './secrets.ts';

const FORGET_TRIES_AFTER_MS = 24 * 3_600_000;

/** What could be no body's case number is not worth counting, and a database may not be able to store it. */
function caseNumberIn(typed: string): string {
  const { caseNumber } = readCaseNumber(typed);
  if (!/^\P{C}{1,100}$/u.test(caseNumber)) throw unauthorised();
  return caseNumber;
}

async function unlockedTries(cases: Cases, caseNumber: string, now: number): Promise<number> {
  const { count, lastAt } = await cases.triesOf(caseNumber);
  const lockLeftMs = count >= MAX_TRIES ? lastAt + LOCKOUT_MS - now : 0;
  if (lockLeftMs > 0)
    throw new Refusal(429, 'locked', 'Too many wrong passcodes. Try again later.', Math.ceil(lockLeftMs / 1000));
  return count % MAX_TRIES;
}

/** Counted before the slow comparison, so that tries made at once cannot outrun the count. */
async function spendTry({ store, now }: IntakeSettings, caseNumber: string): Promise<void> {
  // Guesses at a locked case are refused without a turn at writing, so they cannot hold up new requests.
  await unlockedTries(store, caseNumber, now());
  await store.transaction(async (cases) => {
    const spent = await unlockedTries(cases, caseNumber, now());
    await cases.forgetTriesBefore(now() - FORGET_TRIES_AFTER_MS);
    await cases.setTries(caseNumber, spent + 1, now());
  });
}

/** A token is too long to guess, so its holder is never locked out. */
export async function caseByToken({ store }: IntakeSettings, typedNumber: string, authorization = ''): Promise<Case> {
  const caseNumber = caseNumberIn(typedNumber);
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const filed = token && (await store.caseOfToken(sha256(token))) === caseNumber && (await store.find(caseNumber));
  if (!filed) throw unauthorised();
  return filed;
}

export function proofIn(authorization = ''): string | undefined {
  return /^Passcode (\S+)$/i.exec(authorization)?.[1];
}

export async function openCase(settings: IntakeSettings, typedNumber: string, authorization = ''): Promise<CaseReply> {
  const { store, proofCost, now } = settings;
  const replyOf = (filed: Case): CaseReply => ({
    status: statusOf(filed),
    history: filed.history,
    result: filed.result,
  });
  const proof = proofIn(authorization);
  if (!proof) return replyOf(await caseByToken(settings, typedNumber, authorization));

  const caseNumber = caseNumberIn(typedNumber);
  await spendTry(settings, caseNumber);
  const filed = await store.find(caseNumber);
  // An unknown case takes as long to refuse as a wrong proof.
  const right = filed ? await isProofOf(filed.proofHash, proof) : await hashProof(proof, proofCost).then(() => false);
  if (!filed || !right) throw unauthorised();

  const token = newToken();
  await store.transaction(async (cases) => {
    await cases.setTries(caseNumber, 0, now());
    await cases.addToken(sha256(token), caseNumber);
  });
  return { ...replyOf(filed), token };
}
