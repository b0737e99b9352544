import { hash } from 'node:crypto';
import type { RowResult } from './source.ts';

/**
 * A filter for the rows of one file or page, which refuses a row whose id an earlier, different row has. Letting the
 * later one win would silently lose a record, and change the store on every import.
 */
export function distinctIds(): (row: RowResult) => RowResult {
  const digests = new Map<string, string>();
  return (row) => {
    if (!('item' in row)) return row;
    const { position, item } = row;
    const digest = hash('sha1', JSON.stringify(item), 'base64');
    if (!digests.has(item.id)) digests.set(item.id, digest);
    if (digests.get(item.id) === digest) return row;
    return { position, refused: `an earlier row with other content has the same id, ${item.id}` };
  };
}
