import { isDrug } from '../lexicon/lexicon.ts';
import { isHangul } from '../search/tokens.ts';
import type { Term } from '../search/understand.ts';
import { modelsOf, type Named } from './match-name.ts';
import { compareKinds } from './owned/compare-kinds.ts';
import { finderOf, SPELLED, wordsOfNotice } from './owned/notice-words.ts';
import { type OwnedName, readOwnedName } from './owned/owned-name.ts';

type Matcher = (recall: Named) => boolean;

// A short sound is shared by many words, so it counts only beside something else that agrees.
const SURE_ENOUGH = { withItsKind: 4, atTheHead: 6, alone: 7, withItsModel: 9 };
// A shorter brand is also some notice's lot code or abbreviation.
const LONG_BRAND = 4;
// A notice gives the brand as its maker, or within the first words of its title.
const HEAD_WORDS = 3;

const hasDigit = ({ text }: Term): boolean => /\d/.test(text);
/** Such as S580 or VM-20K, which no other brand is likely to use. */
const isModelCode = ({ text }: Term): boolean => /^(?=.*[a-z])(?=.*\d\d).{4,}$/.test(text);

function matcherOf({ own, kinds, doubt }: OwnedName): Matcher {
  const [brand, ...models] = own.map((term, at) => ({ term, findIn: finderOf(own, at) }));
  if (!brand) return () => false;
  const wellKnown = brand.term.concepts.length > 0;
  const isShort = brand.term.text.length < (isHangul(brand.term.text) ? 2 : LONG_BRAND);
  const hasCode = models.some(({ term }) => isModelCode(term));

  return (recall) => {
    const { title, maker = '' } = recall;
    const { makerWords, titleWords, names, all } = wordsOfNotice(recall);
    // Models are often given in prose, which has a word for nearly every sound.
    const sureness = !isShort && brand.findIn(all) === SPELLED ? SPELLED : brand.findIn(names);
    if (!sureness) {
      // A notice may name only the importer or the parent company.
      const coded = hasCode && models.every(({ findIn }) => findIn(all));
      return coded && (kinds.length === 0 || compareKinds(kinds, recall) !== 'other');
    }
    // A drug is known by its ingredient, whatever form and strength follow.
    if (brand.term.concepts.some(isDrug)) return brand.findIn(names) > 0;

    const found = models.map(({ term, findIn }) => ({ term, how: findIn(all) }));
    const missing = found.filter(({ how }) => !how).map(({ term }) => term);
    // A Korean word that the lexicon lacks cannot be in a foreign notice, so its absence says nothing.
    const isForeign = !/[가-힣]/.test(maker + title);
    const unexplained = missing.filter(({ text }) => !(isForeign && isHangul(text)));
    let kind = kinds.length > 0 ? compareKinds(kinds, recall) : undefined;
    // Such a word may be what really names the kind.
    if (kind === 'other' && unexplained.length < missing.length) kind = 'unknown';
    // A number, a sound or the second word of a brand is in too many notices to make up for another doubt.
    const hasModel = found.some(
      ({ term, how }) =>
        how > 0 &&
        how + sureness >= SURE_ENOUGH.withItsModel &&
        (sureness === SPELLED || /\D/.test(term.text)) &&
        (kind !== 'other' || (how === SPELLED && (wellKnown || hasDigit(term)))),
    );
    const atTheHead = brand.findIn(makerWords) > 0 || (!isShort && brand.findIn(titleWords.slice(0, HEAD_WORDS)) > 0);

    if (doubt === 'plain word' && !atTheHead) return false;
    if (doubt === 'comes late' && kind !== 'same' && !hasModel) return false;
    const support =
      kind === 'same' ? 'withItsKind' : atTheHead && own.length + kinds.length > 1 ? 'atTheHead' : 'alone';
    if (!hasModel && sureness < SURE_ENOUGH[support]) return false;

    // Another number is another model, unless the notice gives none or a small maker recalls that very kind.
    if (missing.some(hasDigit)) return kind === 'same' && (!wellKnown || !/\d/.test(title + modelsOf(recall)));
    if (kind === 'same') return true;
    // A brand with a model names one product, whatever the notice calls its kind.
    if (hasModel) return unexplained.length <= (wellKnown ? 0 : 1);
    if (models.length === 0 && kind === undefined) return true;
    // A well-known brand makes many things, so its name is not enough.
    if (wellKnown || !atTheHead || (isShort && kind !== 'near')) return false;
    return kind !== 'other' && (unexplained.length === 0 || (kind !== undefined && !isForeign));
  };
}

/**
 * Whether a recall may be of this very product. Undefined for a name that says only what kind of thing it is, such as
 * "milk": every recall of anyone's milk would raise an alert, and people would learn to ignore them.
 */
export function ownedMatcher(name: string): Matcher | undefined {
  const matchers = readOwnedName(name).map(matcherOf);
  return matchers.length > 0 ? (recall) => matchers.some((matches) => matches(recall)) : undefined;
}
