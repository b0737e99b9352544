import type { Field, Match } from './match.ts';

/** Evaluates a match on one record's tokens, as the store's index does on all of them. */
export function matches(tokensIn: (field: Field) => string, match: Match): boolean {
  if ('all' in match) return match.all.every((part) => matches(tokensIn, part));
  if ('any' in match) return match.any.some((part) => matches(tokensIn, part));
  if ('except' in match) return matches(tokensIn, match.match) && !matches(tokensIn, match.except);
  return match.fields.some((field) => {
    const tokens = ` ${tokensIn(field)} `;
    return match.phrases.some((phrase) => tokens.includes(` ${phrase.tokens.join(' ')}${phrase.open ? '' : ' '}`));
  });
}
