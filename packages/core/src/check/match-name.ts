import { matches } from '../search/evaluate.ts';
import { inNames } from '../search/ranks.ts';
import { fold, tokenText } from '../search/tokens.ts';
import { hasKind, type Term, understand } from '../search/understand.ts';
import type { RecallEntry } from './recall-entry.ts';

type Named = Pick<RecallEntry, 'title' | 'maker' | 'modelOrLot'>;

// Past this a notice lists lots and serial numbers, not models. A Korean vehicle notice can list ninety models, though.
const MODELS_LENGTH = { abroad: 400, korean: 6000 };
/** A size, a count or a model year: an owner adds them, and a notice words them otherwise or not at all. */
const MEASURE =
  /^(?:(?:19|20)\d\d|\d+(?:\.\d+)?\s?(?:m?[gl]|kg|oz|lbs?|mah|[cm]m|ct|pack|pcs|inch)|\d|년식?|개입?|단계|인치|호)$/;
const DESCRIBES = new Set(
  `baby kids kid child children childrens infant toddler adult men mens women womens big large small mini portable wireless cordless electric digital smart
   organic fresh frozen dried whole sliced mixed roasted smoked ground sweet hot dark white black blue red green pink yellow grey gray brown silver gold
   wooden plastic metal glass steel stainless leather cotton folding led usb bluetooth kitchen bathroom outdoor garden home house travel set pack liquid
   아기 유아 유아용 아동 아동용 어린이 어린이용 성인 남성 여성 대형 소형 미니 휴대용 무선 유선 전기 전동 스마트 유기농 냉동 국산 흰색 검정 원목 접이식 주방 욕실 가정용 캠핑 세트`.split(
    /\s+/,
  ),
);

function termsOf(name: string): Term[] {
  return understand(name).terms.filter((term) => !MEASURE.test(term.text));
}

function matcherOf(terms: Term[]): (recall: Named) => boolean {
  const conditions = terms.map(inNames);
  // The first letters of any spelling rule out nearly every recall, without the cost of tokens.
  const starts = conditions.map((match) => [
    ...new Set(match.phrases.map(({ tokens }) => tokens[0]?.slice(0, 3) ?? '')),
  ]);
  return ({ title, maker = '', modelOrLot = '' }) => {
    const text = `${maker} ${title} ${modelOrLot.slice(0, /[가-힣]/.test(maker) ? MODELS_LENGTH.korean : MODELS_LENGTH.abroad)}`;
    const folded = fold(text);
    if (terms.length === 0 || !starts.every((each) => each.some((start) => folded.includes(start)))) return false;
    const tokens = tokenText(text);
    return matches(() => tokens, { all: conditions });
  };
}

/** Whether a recall names all that this text does. */
export function nameMatcher(name: string): (recall: Named) => boolean {
  return matcherOf(termsOf(name));
}

const singlesOut = (term: Term): boolean =>
  hasKind(term, 'brand') || (term.concepts.length === 0 && !DESCRIBES.has(term.text));

/**
 * Whether a recall may be of this very product. Undefined for a name that says only what kind of thing it is, such as
 * "milk": every recall of anyone's milk would raise an alert, and people would learn to ignore them.
 */
export function ownedMatcher(name: string): ((recall: Named) => boolean) | undefined {
  const terms = termsOf(name);
  const [own, kinds] = [
    terms.filter(singlesOut),
    terms.filter((term) => !singlesOut(term) && !DESCRIBES.has(term.text)),
  ];
  if (own.length === 0) return undefined;
  // A brand with a model names one product, whatever the notice calls its kind.
  return matcherOf(own.length > 1 ? own : [...own, ...kinds]);
}
