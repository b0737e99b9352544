import type { Bytes } from '../kit/source.ts';

const OPENING_BYTES = 256;

export type Format = 'json' | 'xml' | 'html' | 'other';

function formatOf(opening: string): Format {
  if (/^[{[]/.test(opening)) return 'json';
  if (/^<(?:!doctype html|html|head|body|script|meta)\b/i.test(opening)) return 'html';
  return opening.startsWith('<') ? 'xml' : 'other';
}

/** Korean services answer in a format other than the one asked for, and mislabel it, so only the bytes can tell. */
export async function sniff(input: Bytes): Promise<{ format: Format; bytes: Bytes }> {
  const chunks = input[Symbol.asyncIterator]();
  let head = Buffer.alloc(0);
  while (head.length < OPENING_BYTES) {
    const { done, value } = await chunks.next();
    if (done) break;
    head = Buffer.concat([head, value]);
  }
  async function* bytes(): AsyncGenerator<Uint8Array> {
    yield head;
    yield* { [Symbol.asyncIterator]: () => chunks };
  }
  return { format: formatOf(head.subarray(0, OPENING_BYTES).toString().trimStart()), bytes: bytes() };
}
