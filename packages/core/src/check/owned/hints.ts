import { startOf } from '../../search/sound.ts';
import { isHangul, stem } from '../../search/tokens.ts';

// A hint is found in the folded text of every notice that has its term, and spares the others being cut into words.

const BETWEEN_WORDS = '[^a-z0-9가-힣]*';

/** Runs of a key's letters, one of which is in every form of it that is recognised. */
function runsOf(key: string, allowsSlip: boolean): string[] {
  if (isHangul(key)) return [key];
  // The stem "fry" is not in "fries", nor "knife" in "knives".
  const start = stem(key).replace(/(?<=.)(?:y|fe?)$/, '');
  const half = Math.floor(key.length / 2);
  // One slip leaves a half whole. The letter between them is left out, since it may be swapped with a neighbour.
  return allowsSlip ? [start, key.slice(0, half), key.slice(half + 1)] : [start];
}

/** For any of the keys, however it is spaced. A key is only letters and digits, so none needs escaping. */
export function spellingHint(keys: string[], allowsSlip: (key: string) => boolean): RegExp {
  const runs = keys.flatMap((key) => runsOf(key, allowsSlip(key)));
  return new RegExp(runs.map((run) => [...run].join(BETWEEN_WORDS)).join('|'));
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
