import type { Concept } from '../../lexicon/concept.ts';
import { CONCEPTS, isDrug } from '../../lexicon/lexicon.ts';
import { fold, isHangul, wordsOf } from '../../search/tokens.ts';
import { hasKind, partsOf, type Term, termOf } from '../../search/understand.ts';
import { termsOf } from '../match-name.ts';

/** The name that an owner typed, taken apart. */
export interface OwnedName {
  /** What singles the product out: its brand, which people put first, and then its line and model. */
  own: Term[];
  /** What kind of thing it is. */
  kinds: Concept[];
  /** Why the brand may be none: it is an ordinary word, as in "Apple charger", or an unknown one after the kind. */
  doubt?: 'plain word' | 'comes late';
}

const TRAITS = CONCEPTS.filter(({ kind }) => kind === 'trait').flatMap(({ names }) => [...names.ko, ...names.en]);

export const DESCRIBES = new Set([
  ...TRAITS,
  ...`kid men women big large small mini electric digital smart fresh dried whole sliced mixed roasted ground sweet
   hot dark white black blue red green pink yellow grey gray brown silver gold plastic metal glass steel leather
   cotton led usb kitchen bathroom outdoor garden home house travel set pack liquid chip raw natural plush
   inflatable wheat greek phone rain winter summer bath car pet 대형 소형 미니 유선 전기 전동 스마트 국산 흰색 검정 주방 욕실 가정용 캠핑 세트 여아
   남아 차량용 스프레이 우리집 거실 안방 회사 엄마 아빠 첫째 둘째 새 여름 겨울`.split(/\s+/),
]);

const only = (term: Term, keep: (concept: Concept) => boolean): Term => ({
  ...term,
  concepts: term.concepts.filter(keep),
});
const isKind = (term: Term): boolean =>
  hasKind(term, 'product') && !hasKind(term, 'brand') && !term.concepts.some(isDrug);
const describes = (term: Term): boolean => DESCRIBES.has(term.text) && !hasKind(term, 'brand');

/** A first word that a search would drop or read as a kind of thing, but that stands where a brand does. */
function plainWordBrand(name: string, terms: Term[]): Term | undefined {
  const [word = '', ...rest] = wordsOf(fold(name));
  const listed = CONCEPTS.find(({ kind, clues }) => kind === 'brand' && clues.includes(word));
  if (listed && isHangul(word)) return termOf([word], [listed]);
  const [first, ...others] = terms;
  if (isHangul(word) || (first?.text === word && !isKind(first))) return undefined;
  // An owner translates the kind and leaves the brand as it is printed.
  const latin = [word, ...rest].slice(0, rest.findIndex(isHangul) + 1);
  if (latin.length > 0 && !/\d/.test(latin.join('')) && (latin.length > 1 || !/^(?:led|usb|tv)$/.test(word)))
    return termOf(latin, []);
  const categories = first?.text === word ? first.concepts.flatMap((concept) => concept.categories) : undefined;
  const isOfAnotherSort = ({ concepts }: Term): boolean =>
    concepts.every((concept) => !concept.categories.some((category) => categories?.includes(category)));
  return categories && others.length > 0 && others.every(isOfAnotherSort) ? termOf([word], []) : undefined;
}

function sorted(terms: Term[]): OwnedName {
  return {
    own: terms
      .filter((term) => !isKind(term) && !describes(term))
      // 타이레놀 is one maker's acetaminophen, and a word for a hazard or a topic is here only a word.
      .map((term) => only(term, hasKind(term, 'brand') ? ({ kind }) => kind === 'brand' : isDrug)),
    kinds: terms.filter(isKind).flatMap(({ concepts }) => concepts.filter(({ kind }) => kind === 'product')),
  };
}

/** The ways to read a name. None, if it says only what kind of thing it is. */
export function readOwnedName(name: string): OwnedName[] {
  const terms = termsOf(name).filter((term) => !describes(term));
  const first = terms.findIndex((term) => !isKind(term));
  // A brand may hold the name of a kind by chance, as 서울우유 does, and is taken apart only when it is all there is.
  const plain = sorted(terms.flatMap((term, at) => (at === first ? [term] : partsOf(term))));
  const readings = [
    first > 0 && plain.own[0]?.concepts.length === 0 ? { ...plain, doubt: 'comes late' as const } : plain,
  ];
  if (terms.length === 1) readings.push(sorted(terms.flatMap(partsOf)));

  const brand = plainWordBrand(name, terms);
  if (brand) {
    const rest = sorted(terms.filter(({ text }) => !brand.spellings[0]?.includes(text)).flatMap(partsOf));
    readings.push({
      own: [brand, ...rest.own],
      kinds: rest.kinds,
      doubt: brand.concepts.length === 0 ? 'plain word' : undefined,
    });
  }
  return readings.filter(({ own }) => own.length > 0);
}
