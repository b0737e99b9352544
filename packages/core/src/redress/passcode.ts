import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const LABEL = 'consumer-safety passcode v1\n';

export const MAX_TRIES = 5;
export const LOCKOUT_MS = 10 * 60_000;

export function isPasscode(text: string): boolean {
  const { length } = [...text.normalize('NFKC')];
  return length >= 6 && length <= 12;
}

/** As secret as the passcode itself. Normalised, so that another phone's keyboard gives the same proof. */
export function proofOf(passcode: string): string {
  return bytesToHex(sha256(utf8ToBytes(LABEL + passcode.normalize('NFKC'))));
}
