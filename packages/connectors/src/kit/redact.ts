import { unescape as percentDecode } from 'node:querystring';

// A message can quote a part of a key: a parser shows where it stopped, and long texts are cut short.
const TELLING_LENGTH = 8;

function spellingsOf(secret: string): string[] {
  const plain = percentDecode(secret);
  const encoded = [secret, plain].map((text) => encodeURIComponent(text));
  return [secret, plain, plain.replaceAll('+', ' '), ...encoded];
}

/** A JSON value less any whole key in its texts. A short key, such as the trial key `sample`, could be any word. */
export function withoutSecrets<T>(value: T, secrets: readonly string[]): T {
  const json = JSON.stringify(value);
  const spellings = secrets.flatMap(spellingsOf).filter((text) => text.length >= TELLING_LENGTH && json.includes(text));
  if (spellings.length === 0) return value;
  return JSON.parse(json, (_, each) =>
    typeof each === 'string' ? spellings.reduce((text, spelling) => text.replaceAll(spelling, ''), each) : each,
  );
}

/** Hides the secrets, and any telling part of one, whether as given, percent-encoded or decoded. */
export function redact(text: string, secrets: readonly string[]): string {
  const lower = text.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
  const hidden = new Uint8Array(text.length);
  for (const spelling of new Set(secrets.flatMap(spellingsOf).map((each) => each.toLowerCase()))) {
    if (spelling === '') continue;
    const length = Math.min(TELLING_LENGTH, spelling.length);
    for (let start = 0; start + length <= spelling.length; start++) {
      const part = spelling.slice(start, start + length);
      for (let at = lower.indexOf(part); at >= 0; at = lower.indexOf(part, at + 1)) hidden.fill(1, at, at + length);
    }
  }
  return text
    .split('')
    .map((unit, at) => (hidden[at] ? (hidden[at - 1] ? '' : '[key]') : unit))
    .join('');
}
