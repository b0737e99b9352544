import { createHash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

/** scrypt's N. With p = 2 this is about a tenth of a second and 32 MB. */
export const PROOF_COST = 2 ** 15;

export function sha256(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex');
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

function derive(proof: string, salt: string, cost: number): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(proof, salt, 32, { N: cost, p: 2, maxmem: 64 * 1024 * 1024 }, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

export async function hashProof(proof: string, cost: number): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  return ['scrypt', cost, salt, (await derive(proof, salt, cost)).toString('hex')].join('$');
}

export async function isProofOf(hash: string, proof: string): Promise<boolean> {
  const [, cost, salt = '', key = ''] = hash.split('$');
  return timingSafeEqual(await derive(proof, salt, Number(cost)), Buffer.from(key, 'hex'));
}
