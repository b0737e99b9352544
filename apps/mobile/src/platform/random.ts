import { getRandomBytes } from 'expo-crypto';

export const randomBytes = getRandomBytes;

/** A version 4 UUID. The browser's own `randomUUID` is missing without https. */
export function newId(): string {
  const bytes = [...randomBytes(16)].map((byte, index) =>
    index === 6 ? 0x40 | (byte & 0x0f) : index === 8 ? 0x80 | (byte & 0x3f) : byte,
  );
  const hex = bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
