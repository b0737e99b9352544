import { byInitials, nearestName } from '../search/respell.ts';
import { isHangul } from '../search/tokens.ts';
import { hasKind, splitAtNames, type Term, understand } from '../search/understand.ts';

const MAX_SENT_TERMS = 4;
const MAX_UNLISTED_ALONE = 2;

export interface Subject {
  /** All of a message that may leave the phone. */
  query: string;
  /** Whether the lexicon knows a product or a brand in it. */
  known: boolean;
  corrected: boolean;
}

const NOT_THE_SUBJECT =
  /^(?:model|모델명?|해외|국내|overseas|abroad|domestic|korean?|hazard|label|all|recal+s?|re+call?)$/;
const isThing = (term: Term): boolean => hasKind(term, 'product') || hasKind(term, 'brand');
const isCode = ({ text }: Term): boolean => /\d/.test(text) && /[a-z]/.test(text) && !/^\d+[a-z]{1,3}$/.test(text);
const textOf = (terms: Term[]): string =>
  terms
    .slice(0, MAX_SENT_TERMS)
    .map(({ text }) => text)
    .join(' ');

function mended(term: Term): Term[] {
  if (term.concepts.length > 0 || isCode(term)) return [term];
  const listed = byInitials(term.text) ?? nearestName([term.text]);
  if (listed && isThing(listed))
    return [listed.spellings.length > 0 ? listed : { ...listed, text: listed.text.split(', ')[0] ?? '' }];
  const parts = isHangul(term.text) ? splitAtNames(term.text) : [];
  return parts.some(isThing) ? parts : [term];
}

/** The products that a message is about. Words that we don't know are kept only where they look like a brand or a model. */
export function productSubject(text: string): Subject {
  const typed = understand(text).terms.filter((term) => !NOT_THE_SUBJECT.test(term.text));
  const terms = typed.some((term) => hasKind(term, 'product')) ? typed : typed.flatMap(mended);
  const known = terms.some(isThing);
  const isUnlistedBrand = (term: Term, index: number): boolean => {
    const next = terms[index + 1];
    return (
      term.concepts.length === 0 &&
      next !== undefined &&
      (hasKind(next, 'product') || isCode(next) || /^\d/.test(next.text)) &&
      text.toLowerCase().includes(`${term.text} ${next.text.slice(0, 2)}`)
    );
  };
  const kept = known
    ? terms.filter((term, index) => isThing(term) || isCode(term) || isUnlistedBrand(term, index))
    : terms.length <= MAX_UNLISTED_ALONE
      ? terms
      : terms.filter(isCode);
  return { query: textOf(kept), known, corrected: known && !typed.some(isThing) };
}

/** What to look for among harm cases: only words of the lexicon. */
export function caseSubject(text: string): string {
  return textOf(
    understand(text)
      .terms.filter((term) => hasKind(term, 'topic') || hasKind(term, 'product'))
      .slice(0, 2),
  );
}
