import { decodeBuffer } from 'encoding-sniffer';
import type { Bytes } from './source.ts';
import { wholeInput } from './whole-input.ts';

export const WRONG_ENCODING = 'its text is not in the encoding that it declares (UTF-8, where it declares none)';

/** A feed's XML, in the encoding that it declares. */
export async function declaredText(bytes: Bytes, megabytes: number): Promise<string> {
  return decodeBuffer(await wholeInput(bytes, megabytes, 'a feed'), { defaultEncoding: 'utf-8' });
}
