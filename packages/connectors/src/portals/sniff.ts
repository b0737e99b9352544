import { peek } from '../kit/peek.ts';
import type { Bytes } from '../kit/source.ts';

type Format = 'json' | 'xml' | 'html' | 'other';

function formatOf(opening: string): Format {
  if (/^[{[]/.test(opening)) return 'json';
  if (/^<(?:!doctype html|html|head|body|script|meta)\b/i.test(opening)) return 'html';
  return opening.startsWith('<') ? 'xml' : 'other';
}

/** Korean services answer in a format other than the one asked for, and mislabel it, so only the bytes can tell. */
export async function sniff(input: Bytes): Promise<{ format: Format; bytes: Bytes }> {
  const [head, bytes] = await peek(input);
  return { format: formatOf(head.toString().trimStart()), bytes };
}
