import { REFUSED, type Reading, readingOf } from './reading.ts';

const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]{1,64}@(?:[\p{L}\d](?:[\p{L}\d-]*[\p{L}\d])?\.)+\p{L}{2,}$/u;
/** Numbers on which a person can be reached: mobile, Seoul, the regions, internet phones and relay numbers. */
const KOREAN =
  /^(010(?=\d{8}$)|01[16-9]|02(?=[1-9])|0(?:3[1-3]|4[1-4]|5[1-5]|6[1-4])(?=[1-9])|070(?=\d{8}$)|050\d)(\d{3,4})(\d{4})$/;

/** A phone number or an e-mail address, in one spelling. */
export function readContact(typed: string): Reading<string> {
  const text = typed.normalize('NFKC').trim();
  if (text.includes('@'))
    return text.length <= 254 && EMAIL.test(text) && !text.includes('..') ? readingOf(text) : REFUSED;
  const number = text.replace(/[\s.()‐-―−-]/g, '').replace(/^(?:\+|00)820?/, '0');
  if (/^\+[1-9]\d{6,14}$/.test(number)) return readingOf(number);
  return readingOf(KOREAN.exec(number)?.slice(1).join('-'));
}
