const KC_STEM = String.raw`[A-Z]{2}\d{5,6}|[A-Z]{1,2}\d{3}[A-Z]\d{3,5}`;
// Publishers run numbers together, so a suffix stops as soon as what follows can start the next number.
const KC_NUMBER = new RegExp(
  String.raw`(?:${KC_STEM})-\d{4,5}(?:[A-Z]{0,3}?(?=(?:${KC_STEM})-)|[A-Z]{1,3}(?![A-Z])|)`,
  'gi',
);
const RADIO_NUMBER = /\b(?:R-[CRI]|(?:KCC|MSIP|R)-[A-Z]{3})-\w{3}-[\w-]{1,14}/g;

/** The KC and radio numbers in a text. KC numbers become upper case; a radio number's case is part of it. */
export function findCertNumbers(text: string): string[] {
  const kc = (text.match(KC_NUMBER) ?? []).map((number) => number.toUpperCase());
  return [...new Set([...kc, ...(text.match(RADIO_NUMBER) ?? [])])];
}

/** What two spellings of one number share, whatever their case, spaces and dashes. */
export function certKey(number: string): string {
  return number
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/** What a KC certificate shares with its siblings, which differ only in their closing letters. */
export function certFamily(number: string): string {
  const key = certKey(number);
  return /^[A-Z]{1,2}\d{3}/.test(key) ? key.replace(/[A-Z]{1,3}$/, '') : key;
}
