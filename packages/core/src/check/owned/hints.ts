import { startOf } from '../../search/sound.ts';
import { isHangul, stem } from '../../search/tokens.ts';

// A hint is found in the folded text of every notice that has its term, and spares the others being cut into words.

const BETWEEN_WORDS = '[^a-z0-9가-힣]*';

/** The letters that every form of a key starts with: the stem "fry" is not in "fries", nor "knife" in "knives". */
function spacedAnyhow(key: string): string {
  const letters = isHangul(key) ? key : stem(key).replace(/(?<=.)(?:y|fe?)$/, '');
  return [...letters].join(BETWEEN_WORDS);
}

/** A slip changes at most two letters in a row, and never the first. */
function withASlip(key: string): string[] {
  return Array.from({ length: key.length - 2 }, (_, at) => `${key.slice(0, at + 1)}.{1,3}${key.slice(at + 3)}`);
}

/** For any of the keys. A key is only letters and digits, so none needs escaping. */
export function spellingHint(keys: string[], allowsSlip: (key: string) => boolean): RegExp {
  return new RegExp(
    [...keys.map(spacedAnyhow), ...keys.filter((key) => !isHangul(key) && allowsSlip(key)).flatMap(withASlip)].join(
      '|',
    ),
  );
}

/** How a word may be spelled at its start, for each sound that it may start with. */
const STARTS: Record<string, [latin: string, hangul: string]> = {
  a: ['[aeiouwy]', '아-잏'],
  b: ['[bv]', '바-빟'],
  d: ['d', '다-딯'],
  g: ['g', '가-깋'],
  h: ['h', '하-힣'],
  k: ['[cgkqx]', '가-낗카-킿'],
  l: ['[lr]', '라-맇'],
  m: ['m', '마-밓'],
  n: ['n', '나-닣'],
  p: ['[bfpv]', '바-삫파-핗'],
  s: ['[cgjsz]|[dt](?![aeou])', '다-띻사-앃자-칳타-팋'],
  t: ['[dt]', '다-띻타-팋'],
};

/** For a word of this script that may start as one of the sounds does. Any sound can follow a silent gh or 으. */
export function startHint(sounds: string[], inHangul: boolean): RegExp {
  const starts = sounds.map((sound) => STARTS[startOf(sound)]).filter((start) => start !== undefined);
  return new RegExp(
    inHangul
      ? `(?<![가-힣])[으-읗${starts.map(([, hangul]) => hangul).join('')}]`
      : `(?<![a-z])(?:${['gh', ...starts.map(([latin]) => latin)].join('|')})`,
  );
}
