import type { Bytes } from './source.ts';

const HEAD_BYTES = 4096;

/** The first bytes, and the input again from its start. */
export async function peek(bytes: Bytes): Promise<[head: Buffer, whole: Bytes]> {
  const rest = bytes[Symbol.asyncIterator]();
  let head = Buffer.alloc(0);
  while (head.length < HEAD_BYTES) {
    const next = await rest.next();
    if (next.done) break;
    head = Buffer.concat([head, next.value]);
  }
  async function* whole(): Bytes {
    yield head;
    yield* { [Symbol.asyncIterator]: () => rest };
  }
  return [head.subarray(0, HEAD_BYTES), whole()];
}
