import { type ContentItem, ContentItemSchema } from '@consumer-safety/core/content/item';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { RefusedRow, type RowResult } from './source.ts';

export function validRecord(candidate: unknown): ContentItem {
  const result = v.safeParse(ContentItemSchema, candidate, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const problem = issue.received === 'undefined' ? 'is missing' : `is wrong: ${issue.message.slice(0, 200)}`;
  throw new RefusedRow(`${v.getDotPath(issue) ?? 'the record'} ${problem}`);
}

/** Runs one row's mapping, so that a bad row costs only itself. */
export function toResult(position: string, build: () => ContentItem, rows = 1): RowResult {
  try {
    return { position, item: validRecord(build()), rows };
  } catch (error) {
    if (error instanceof RefusedRow) return { position, refused: error.message };
    throw error;
  }
}

/** An id from the publisher's own key, safe in an address. */
export function recordId(sourceId: string, key: string): string {
  return `${sourceId}-${key.replace(/[^\w.-]+/g, '-')}`;
}

/** A key for a row that has none. Spacing is left out, since publishers change it between editions. */
export function contentKey(...parts: (string | null | undefined)[]): string {
  return bytesToHex(sha256(utf8ToBytes(parts.join('|').replace(/\s/g, '')))).slice(0, 16);
}

export function unlessEmpty<T>(values: Iterable<T>): T[] | undefined {
  const distinct = [...new Set(values)];
  return distinct.length > 0 ? distinct : undefined;
}

/** The parts that exist, each once. */
export function joinPresent(separator: string, ...parts: (string | undefined | false)[]): string | undefined {
  return unlessEmpty(parts.filter(Boolean))?.join(separator);
}

export function labelled(label: string, value: string | undefined): string | undefined {
  return value && `${label}: ${value}`;
}
