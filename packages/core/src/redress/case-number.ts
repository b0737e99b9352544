import { findBody } from './bodies.ts';

// Crockford's alphabet has no letter that reads as a digit.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CASE_NUMBER_BYTES = 12;

const grouped = (bodyId: string, code: string): string => [bodyId, ...(code.match(/.{1,4}/g) ?? [])].join('-');

/** The body's id, then 60 random bits. */
export function newCaseNumber(bodyId: string, random: Uint8Array): string {
  return grouped(bodyId, [...random].map((byte) => ALPHABET[byte % ALPHABET.length]).join(''));
}

/** A typed case number with its body's id in lower case, and what a person may have copied wrongly put right. */
export function readCaseNumber(typed: string): { caseNumber: string; bodyId?: string } {
  const text = typed
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .trim();
  const [, prefix = '', rest = ''] = /^([a-z]+)[\s-]+(.+)$/i.exec(text) ?? [];
  const bodyId = findBody(prefix.toLowerCase())?.id;
  if (!bodyId) return { caseNumber: text };
  const code = rest.replace(/[\s-]/g, '').toUpperCase().replaceAll('O', '0').replace(/[IL]/g, '1');
  // A body's own intake may number its cases in another form.
  const ours = code.length === CASE_NUMBER_BYTES && /^(?:\w{4}[\s-]*){3}$/.test(rest);
  return { caseNumber: ours ? grouped(bodyId, code) : `${bodyId}-${rest}`, bodyId };
}
