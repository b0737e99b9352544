import { type Bytes, UnreadableInput } from './source.ts';

export const MEGABYTE = 1024 * 1024;

/** For formats that cannot be read a piece at a time. `what` names the format in the message. */
export async function wholeInput(bytes: Bytes, megabytes: number, what: string): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of bytes) {
    size += chunk.length;
    if (size > megabytes * MEGABYTE) throw new UnreadableInput(`it is over the limit of ${megabytes} MB for ${what}`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
