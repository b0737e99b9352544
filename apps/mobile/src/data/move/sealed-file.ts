import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { randomBytes } from '../../platform/random.ts';

// Version 1: this mark, a salt, a nonce, then the content under XChaCha20-Poly1305 with a key from scrypt.
const MARK = utf8ToBytes('CSMOVE1\n');
const SALT_BYTES = 16;
const NONCE_BYTES = 24;
// Some seconds in a phone's JavaScript, which is bearable once in a phone's life.
const COST = { N: 2 ** 15, r: 8, p: 1, dkLen: 32 };

export class UnopenableFile extends Error {
  readonly reason: 'other-file' | 'passphrase';

  constructor(reason: UnopenableFile['reason']) {
    super(reason);
    this.reason = reason;
  }
}

const keyOf = (passphrase: string, salt: Uint8Array): Promise<Uint8Array> =>
  scryptAsync(utf8ToBytes(passphrase.normalize('NFKC')), salt, COST);

export async function seal(content: Uint8Array, passphrase: string): Promise<Uint8Array<ArrayBuffer>> {
  const [salt, nonce] = [randomBytes(SALT_BYTES), randomBytes(NONCE_BYTES)];
  return concatBytes(
    MARK,
    salt,
    nonce,
    xchacha20poly1305(await keyOf(passphrase, salt), nonce).encrypt(content),
  ) as Uint8Array<ArrayBuffer>;
}

export async function unseal(file: Uint8Array, passphrase: string): Promise<Uint8Array> {
  if (!MARK.every((byte, index) => file[index] === byte)) throw new UnopenableFile('other-file');
  const nonceAt = MARK.length + SALT_BYTES;
  const key = await keyOf(passphrase, file.subarray(MARK.length, nonceAt));
  try {
    return xchacha20poly1305(key, file.subarray(nonceAt, nonceAt + NONCE_BYTES)).decrypt(
      file.subarray(nonceAt + NONCE_BYTES),
    );
  } catch {
    throw new UnopenableFile('passphrase');
  }
}
