import { isDrug } from '../lexicon/lexicon.ts';
import { anyOf } from '../search/any-of.ts';
import { isHangul } from '../search/tokens.ts';
import type { Term } from '../search/understand.ts';
import { modelsOf, type Named } from './names-of-recall.ts';
import { compareKinds, type KindAgreement } from './owned/compare-kinds.ts';
import { otherYearsTest } from './owned/model-year.ts';
import { finderOf, SPELLED, wordsOfNotice } from './owned/notice-words.ts';
import { type OwnedName, readOwnedName } from './owned/owned-name.ts';

export interface OwnedMatcher {
  (recall: Named): boolean;
  /** Is found in `namesOf` every recall that matches. A name that may match by its sound has none. */
  hint?: RegExp;
}

// A short sound is shared by many words, so it counts only beside something else that agrees.
const SURE_ENOUGH = { withBoth: 3, withItsKind: 4, atTheHead: 6, alone: 7, withItsModel: 9 };
// A shorter brand is also some notice's lot code or abbreviation.
const LONG_BRAND = 4;

const hasDigit = ({ text }: Term): boolean => /\d/.test(text);
/** Such as S580 or VM-20K, which no other brand is likely to use. */
const isModelCode = ({ text }: Term): boolean => /^(?=.*[a-z])(?=.*\d\d).{4,}$/.test(text);

/** A model's own name, as against a letter or a number that every make uses. */
const isName = ({ text }: Term): boolean => /^(?:[가-힣]{3,}|[a-z]{4,})$/.test(text);

/** A capacity or a count with its unit left off, which a notice may round or abbreviate. */
const mayBeSize = ({ text }: Term): boolean => /^\d+k?$/.test(text);

function surenessNeeded(kind: KindAgreement | undefined, atTheHead: boolean, hasMoreWords: boolean): number {
  if (kind === 'same') return atTheHead ? SURE_ENOUGH.withBoth : SURE_ENOUGH.withItsKind;
  if (kind === 'near' && atTheHead) return SURE_ENOUGH.withItsKind;
  return atTheHead && hasMoreWords ? SURE_ENOUGH.atTheHead : SURE_ENOUGH.alone;
}

function eitherOf(hints: (RegExp | undefined)[]): RegExp | undefined {
  return hints.every((hint) => hint !== undefined) ? anyOf(...hints) : undefined;
}

function matcherOf({ own, kinds, doubt }: OwnedName): OwnedMatcher {
  const [brand, ...models] = own.map((term, at) => ({ term, ...finderOf(own, at) }));
  if (!brand) return () => false;
  const wellKnown = brand.term.concepts.length > 0;
  const isShort = brand.term.text.length < (isHangul(brand.term.text) ? 2 : LONG_BRAND);
  const isVehicleMake = brand.term.concepts.some(({ categories }) => categories.includes('vehicles'));
  const isNamedCar = isVehicleMake && (models.length > 1 || models.some(({ term }) => isName(term)));
  // Two syllables alone are the start of many longer names: 테라 is not 테라젠.
  const needsWholeWord = !wellKnown && own.length + kinds.length === 1 && /^[가-힣]{2}$/.test(brand.term.text);
  const code = models.find(({ term }) => isModelCode(term));

  const matches: OwnedMatcher = (recall) => {
    const { title, maker = '' } = recall;
    const isForeign = !/[가-힣]/.test(maker + title);
    // A notice may name only the importer or the parent company.
    const mayLackMake = isNamedCar && !isForeign && recall.category === 'vehicles';
    if (!mayLackMake && !brand.mayBeIn(recall) && !code?.mayBeIn(recall)) return false;

    const { makerWords, headWords, names, all } = wordsOfNotice(recall);
    if (needsWholeWord) return names.includes(brand.term.text);
    // Models are often given in prose, which has a word for nearly every sound.
    const sureness = !isShort && brand.isSpelledIn(all) ? SPELLED : brand.findIn(names);
    if (!sureness) {
      if (mayLackMake) return models.every(({ findIn }) => findIn(all) >= SURE_ENOUGH.withItsKind);
      const coded = code !== undefined && models.every(({ findIn }) => findIn(all));
      return coded && (kinds.length === 0 || compareKinds(kinds, recall) !== 'other');
    }
    // A drug is known by its ingredient, whatever form and strength follow.
    if (brand.term.concepts.some(isDrug)) return brand.findIn(names) > 0;

    const found = models.map(({ term, findIn }) => ({ term, how: findIn(all) }));
    const missing = found.filter(({ how }) => !how).map(({ term }) => term);
    // A Korean word that the lexicon lacks cannot be in a foreign notice, so its absence says nothing.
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
    const atTheHead = brand.findIn(makerWords) > 0 || (!isShort && brand.findIn(headWords) > 0);

    if (doubt === 'plain word' && !atTheHead) return false;
    if (doubt === 'comes late' && kind !== 'same' && !hasModel) return false;
    if (!hasModel && sureness < surenessNeeded(kind, atTheHead, own.length + kinds.length > 1)) return false;

    // Another number is another model, unless it may be a size, the notice gives none or a small maker recalls that very kind.
    if (missing.some(hasDigit))
      return (
        kind === 'same' &&
        (!wellKnown || missing.filter(hasDigit).every(mayBeSize) || !/\d/.test(title + modelsOf(recall)))
      );
    if (kind === 'same') return true;
    // A brand with a model names one product, whatever the notice calls its kind.
    if (hasModel) return unexplained.length <= (wellKnown ? 0 : 1);
    if (models.length === 0 && kind === undefined) return true;
    // A well-known brand makes many things, so its name is not enough.
    if (wellKnown || kind === 'other' || (isShort && kind !== 'near')) return false;
    if (!atTheHead)
      return kind !== undefined && !isShort && unexplained.length === 0 && brand.findIn(names) >= SURE_ENOUGH.alone;
    if (isForeign) return unexplained.length === 0;
    // Owners shorten Korean names freely. That leaves a doubt only where the brand is the maker of many things.
    const endsAlike = ({ text }: Term): boolean => title.includes(text.slice(-2));
    return kind !== undefined || !brand.findIn(makerWords) || unexplained.every(endsAlike);
  };
  // A match without the brand has every model, so any one of their hints will do.
  const withoutBrand = isNamedCar || code ? [(code ?? models.find(({ hint }) => hint))?.hint] : [];
  matches.hint = eitherOf([brand.hint, ...withoutBrand]);
  return matches;
}

/**
 * Whether a recall may be of this very product. Undefined for a name that says only what kind of thing it is, such as
 * "milk": every recall of anyone's milk would raise an alert, and people would learn to ignore them.
 */
export function ownedMatcher(name: string): OwnedMatcher | undefined {
  const matchers = readOwnedName(name).map(matcherOf);
  if (matchers.length === 0) return undefined;
  const isOfOtherYears = otherYearsTest(name);
  const isOwned: OwnedMatcher = (recall) => !isOfOtherYears(recall) && matchers.some((matches) => matches(recall));
  isOwned.hint = eitherOf(matchers.map(({ hint }) => hint));
  return isOwned;
}
