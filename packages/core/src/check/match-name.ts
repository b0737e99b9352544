import { matches } from '../search/evaluate.ts';
import type { Phrase } from '../search/match.ts';
import { inNames } from '../search/ranks.ts';
import { tokenText } from '../search/tokens.ts';
import { type Term, understand } from '../search/understand.ts';
import { MODEL_YEAR } from './owned/model-year.ts';

/** A size, a count or a model year: an owner adds them, and a notice words them otherwise or not at all. */
const MEASURE =
  /^(?:(?:19|20)\d\d|\d+(?:[./]\d+)*\s?(?:m?[gl]|kg|oz|lbs?|mah|cc|[cm]m|ct|pack|pcs|inch)|spf\d*|\d|년[식형]?|개입?|단계?|인치|호|구|밀리그램|팩|봉|매)$/;

export function termsOf(name: string): Term[] {
  return understand(name.replace(MODEL_YEAR, ' ')).terms.filter((term) => !MEASURE.test(term.text));
}

/** Both read the result of `namesOf`. */
export interface NameMatcher {
  /** Is found in all that match, and passes over nearly all others without the cost of tokens. */
  hint: RegExp;
  isNamed(names: string): boolean;
}

/** The letters that a phrase's longest word has in any form: the stem "fry" is not in "fries", nor "knife" in "knives". */
function lettersOf({ tokens }: Phrase): string {
  return tokens.map((token) => token.replace(/(?<=..)(?:y|fe?)$/, '')).sort((a, b) => b.length - a.length)[0] ?? '';
}

const shortest = (texts: string[]): number => Math.min(...texts.map(({ length }) => length));

/** Tells whether a recall names all that this text does. Undefined for a text that names nothing. */
export function nameMatcher(name: string): NameMatcher | undefined {
  const conditions = termsOf(name).map(inNames);
  const letters = conditions.map(({ phrases }) => phrases.map(lettersOf));
  // A token is only letters or digits, so none needs escaping.
  const hints = letters.sort((a, b) => shortest(b) - shortest(a)).map((each) => new RegExp(each.join('|')));
  const [hint] = hints;
  return (
    hint && {
      hint,
      isNamed(names) {
        if (!hints.every((each) => each.test(names))) return false;
        const tokens = tokenText(names);
        return matches(() => tokens, { all: conditions });
      },
    }
  );
}
