import { dayFromParts } from './day.ts';

export type PersonalKind = 'email' | 'resident' | 'card' | 'phone' | 'plate' | 'vin';

const GAP = '[\\s.\\-–—)]{0,3}';
const PLATE_LETTERS = '가나다라마거너더러머버서어저고노도로모보소오조구누두루무부수우주바사아자배하허호';

/** A birth date and a digit for sex and century. Numbers issued since 2020 have no check digit to test. */
export function fitsResidentNumber(digits: string): boolean {
  const parts = /^\d\d(\d\d)(\d\d)[1-8]\d{6}$/.exec(digits);
  return parts !== null && dayFromParts(2000, Number(parts[1]), Number(parts[2])) !== null;
}

const digitsOf = (text: string): string => text.replace(/\D/g, '');

const PATTERNS: [PersonalKind, RegExp, ((found: string) => boolean)?][] = [
  ['email', /[^\s@]{1,64}@[\w-]+(?:\.[\w-]+)+/g],
  ['card', /(?<![\w-])(?:\d{4}[ -]?){3}\d{3,4}(?![\w-])|(?<![\w-])\d{4}[ -]\d{6}[ -]\d{4,5}(?![\w-])/g],
  [
    'resident',
    /(?<![\dA-Za-z])\d{6}\s?[-–—]?\s?[1-8][\d*]{6}(?!\d)/g,
    (found) => fitsResidentNumber(digitsOf(found.replaceAll('*', '0'))),
  ],
  [
    'phone',
    new RegExp(
      `(?<![\\dA-Za-z])(?:(?:\\+|00)82${GAP}0?|\\(?0)(?:1[016-9]|2|[3-6][1-5]|70|50\\d)${GAP}\\d{3,4}${GAP}\\d{4}(?!\\d)|\\+\\d(?:${GAP}\\d){7,14}`,
      'g',
    ),
    (found) => !/^0[1-9]\d{10,}$/.test(found),
  ],
  ['plate', new RegExp(`(?<![\\dA-Za-z])\\d{2,3} ?[${PLATE_LETTERS}] ?\\d{4}(?!\\d)`, 'g')],
  ['vin', /(?<![\dA-Za-z])[A-HJ-NPR-Z\d]{13}\d{4}(?![\dA-Za-z])/gi, (found) => /[A-Z].*[A-Z]/i.test(found)],
];

/** The text with personal numbers and addresses taken out, and which kinds there were. */
export function removePersonal(text: string): { text: string; removed: PersonalKind[] } {
  const removed = new Set<PersonalKind>();
  let rest = text.replace(/[！-～]/g, (wide) => wide.normalize('NFKC')).normalize('NFC');
  for (const [kind, pattern, confirm] of PATTERNS) {
    rest = rest.replace(pattern, (found) => {
      if (confirm && !confirm(found)) return found;
      removed.add(kind);
      return ' ';
    });
  }
  return { text: rest.replace(/\s+/g, ' ').trim(), removed: [...removed] };
}
