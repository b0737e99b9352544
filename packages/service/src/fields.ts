import { Refusal } from '@consumer-safety/core/api/refusal';
import { badParameter } from './bad-parameter.ts';

/** The limit on what the sender wrote. It leaves out `bodyId` and `practice`, which the relay adds on the way. */
export const MAX_WRITTEN_BYTES = 64 * 1024;
const ROUTING_BYTES = 128;
/** The most that is read as fields. */
export const MAX_FIELDS_BYTES = MAX_WRITTEN_BYTES + ROUTING_BYTES;
const MAX_DEPTH = 8;

export type Fields = Record<string, unknown>;

export function fieldsTooLarge(): Refusal {
  return new Refusal(413, 'payload_too_large', `The fields must be ${MAX_WRITTEN_BYTES / 1024} KB or less.`);
}

function isDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner));
}

/** A request's fields, from JSON as bytes, as text or already parsed. `name` is what a refusal calls them. */
export function readFields(sent: unknown, name: string): Fields {
  let value = sent;
  try {
    if (Buffer.isBuffer(value)) value = new TextDecoder('utf-8', { fatal: true }).decode(value);
  } catch {
    throw badParameter(name, 'must be encoded as UTF-8');
  }
  try {
    if (typeof value === 'string') value = JSON.parse(value.replace(/^\uFEFF/, ''));
  } catch {
    throw badParameter(name, 'is not JSON');
  }
  if (typeof value !== 'object' || value === null || Array.isArray(value))
    throw badParameter(name, 'must be a JSON object');
  if (isDeeperThan(MAX_DEPTH, value)) throw badParameter(name, `may be nested at most ${MAX_DEPTH} deep`);
  // Measured as the relay would write them, so that an intake takes whatever the server has taken.
  const written = JSON.stringify({ ...value, bodyId: undefined, practice: undefined });
  if (Buffer.byteLength(written) > MAX_WRITTEN_BYTES) throw fieldsTooLarge();
  return value as Fields;
}
