import { matches } from '../search/evaluate.ts';
import { inNames } from '../search/ranks.ts';
import { fold, tokenText } from '../search/tokens.ts';
import { type Term, understand } from '../search/understand.ts';
import type { RecallEntry } from './recall-entry.ts';

export type Named = Pick<RecallEntry, 'title' | 'maker' | 'modelOrLot' | 'category'>;

// Past this a notice lists lots and serial numbers, not models. A Korean vehicle notice can list ninety models, though.
const MODELS_LENGTH = { abroad: 400, korean: 6000 };
/** A size, a count or a model year: an owner adds them, and a notice words them otherwise or not at all. */
const MEASURE =
  /^(?:(?:19|20)\d\d|\d+(?:[./]\d+)*\s?(?:m?[gl]|kg|oz|lbs?|mah|[cm]m|ct|pack|pcs|inch)|spf\d*|\d|년식?|개입?|단계?|인치|호|구|밀리그램|팩|봉|매)$/;

export function termsOf(name: string): Term[] {
  return understand(name).terms.filter((term) => !MEASURE.test(term.text));
}

export function modelsOf({ maker = '', modelOrLot = '' }: Named): string {
  return modelOrLot.slice(0, /[가-힣]/.test(maker) ? MODELS_LENGTH.korean : MODELS_LENGTH.abroad);
}

/** Whether a recall names all that this text does. */
export function nameMatcher(name: string): (recall: Named) => boolean {
  const terms = termsOf(name);
  const conditions = terms.map(inNames);
  // The first letters of any spelling rule out nearly every recall, without the cost of tokens.
  const starts = conditions.map((match) => [
    ...new Set(match.phrases.map(({ tokens }) => tokens[0]?.slice(0, 3) ?? '')),
  ]);
  return (recall) => {
    const text = `${recall.maker ?? ''} ${recall.title} ${modelsOf(recall)}`;
    const folded = fold(text);
    if (terms.length === 0 || !starts.every((each) => each.some((start) => folded.includes(start)))) return false;
    const tokens = tokenText(text);
    return matches(() => tokens, { all: conditions });
  };
}
