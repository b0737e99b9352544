import { BARCODE_LABELS, type Gtin, hasBarcodeShape, padToGtin, readingsOf } from '../values/barcode.ts';
import { findCertNumbers } from '../values/cert-number.ts';
import { type Day, dayFromParts } from '../values/day.ts';
import { fitsResidentNumber, removePersonal } from '../values/personal-numbers.ts';

export interface BarcodeReading {
  kind: 'barcode';
  digits: string;
  gtins: Gtin[];
  /** False when the length or the check digit is wrong. It is looked up all the same. */
  whole: boolean;
  /** The same thirteen digits could be someone's resident number. */
  maybePersonal: boolean;
  lot?: string;
  expiry?: Day;
}

export type CodeReading =
  | BarcodeReading
  | { kind: 'certificate'; number: string }
  | { kind: 'name'; text: string }
  /** A plate or a VIN, which only the Automobile Recall Center can look up. */
  | { kind: 'vehicle' }
  | { kind: 'nothing' };

const FIXED_LENGTHS: Record<string, number> = {
  '01': 14,
  '11': 6,
  '12': 6,
  '13': 6,
  '15': 6,
  '16': 6,
  '17': 6,
  '20': 2,
};
const AFTER_LABEL = String.raw`(?:[\s:#.]|번호|(?:number|no|code)\b)*`;
const BARCODE_LABEL = new RegExp(String.raw`^\s*(?:${BARCODE_LABELS.join('|')})${AFTER_LABEL}(?=\d[\d\s-]{7,}$)`, 'i');
const KC_LABEL = new RegExp(String.raw`^(?:kc\b)?\s*(?:(?:안전)?(?:인증|확인|신고))?${AFTER_LABEL}`, 'i');
// With no dash, the digits are parted as most numbers of that form are.
const KC_PARTS = /^([A-Z]{2}\d{3}[A-Z]\d{3,4}|[A-Z]\d{3}[A-Z]\d{3,4}?|[A-Z]{2}\d{5,6}?) ?(\d{4,5}[A-Z]{0,3})$/i;
// The product's number need not come first. Fourteen digits or fewer are a plain barcode.
const FIRST_FIELD = /^(?:01\d{14}|1[1-7]\d{6}01\d{14})/;
const GROUP_SEPARATOR = '\u001d';

/** The fields of a GS1 code by application identifier: from a Digital Link, its printed form or its raw data. */
function gs1Fields(text: string): Map<string, string> {
  if (/^https?:\/\//i.test(text)) {
    const fields = text.slice(Math.max(text.search(/\/01\/\d{8,14}\b/), 0)).matchAll(/[/?&](\d\d)[/=]([^/?&#]+)/g);
    return new Map(
      [...fields].map(([, id = '', value = '']) => [
        id,
        value.replace(/%([2-7][0-9A-F])/gi, (_, hex) => String.fromCharCode(Number.parseInt(hex, 16))),
      ]),
    );
  }
  if (text.includes('(01)'))
    return new Map([...text.matchAll(/\((\d{2,4})\)([^(]+)/g)].map(([, id = '', value = '']) => [id, value.trim()]));

  const fields = new Map<string, string>();
  for (let rest of text.replace(/^\][A-Za-z]\d/, '').split(GROUP_SEPARATOR)) {
    while (rest.length > 2 && (fields.size > 0 || text.includes(GROUP_SEPARATOR) || FIRST_FIELD.test(rest))) {
      const end = 2 + (FIXED_LENGTHS[rest.slice(0, 2)] ?? rest.length);
      fields.set(rest.slice(0, 2), rest.slice(2, end));
      rest = rest.slice(end);
    }
  }
  return fields;
}

/** GS1 writes the end of a month as its day 00. */
function gs1Day(text = ''): Day | undefined {
  const [year = 0, month = 0, date = 0] = text.match(/\d\d/g)?.map(Number) ?? [];
  return (
    (date === 0 ? [31, 30, 29, 28] : [date]).map((each) => dayFromParts(2000 + year, month, each)).find(Boolean) ??
    undefined
  );
}

function barcode(digits: string, maybePersonal: boolean): BarcodeReading {
  const gtins = readingsOf(digits);
  return {
    kind: 'barcode',
    digits,
    gtins: gtins.length > 0 ? gtins : [padToGtin(digits)],
    whole: gtins.length > 0,
    maybePersonal,
  };
}

/** People type a KC number with its label, with spaces, or without its dash. */
function withItsDash(text: string): string {
  const bare = text.replace(KC_LABEL, '');
  return (KC_PARTS.test(bare) ? bare : bare.replace(/ /g, '')).replace(KC_PARTS, '$1-$2');
}

/** What a typed or scanned text is. Whatever is personal in it is left out of the reading. */
export function readCode(input: string): CodeReading {
  const text = input
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/[\u200b-\u200d]/g, '')
    .replace(BARCODE_LABEL, '')
    .trim();

  const gs1 = gs1Fields(text);
  const gtin = gs1.get('01') ?? '';
  if (hasBarcodeShape(gtin) && readingsOf(gtin).length > 0) {
    return { ...barcode(gtin, false), lot: gs1.get('10'), expiry: gs1Day(gs1.get('17') ?? gs1.get('15')) };
  }

  const { text: impersonal, removed } = removePersonal(text);
  const digits = text.replace(/[\s-]/g, '');
  const writtenAsResident = removed.includes('resident') && /^\d{6}\s*-\s*\d{7}$/.test(text);
  const isPhone = removed.includes('phone') && readingsOf(digits).length === 0;
  if (/^\d{8,14}$/.test(digits) && !writtenAsResident && !isPhone) return barcode(digits, fitsResidentNumber(digits));
  if (removed.includes('plate') || removed.includes('vin')) return { kind: 'vehicle' };

  const [number] = [
    ...findCertNumbers(impersonal),
    ...findCertNumbers(withItsDash(impersonal)),
    ...findCertNumbers(impersonal.toUpperCase()),
  ];
  if (number) return { kind: 'certificate', number };
  return /[\p{L}\d]/u.test(impersonal) ? { kind: 'name', text: impersonal } : { kind: 'nothing' };
}
