import { distance } from 'fastest-levenshtein';
import { skeletonOf, soundOf } from '../search/sound.ts';
import { fold, isHangul } from '../search/tokens.ts';
import { hasKind, type Term } from '../search/understand.ts';
import { matcherOf, type Named, termsOf } from './match-name.ts';

type Matcher = (recall: Named) => boolean;

const DESCRIBES = new Set(
  `baby kids kid child children childrens infant toddler adult men mens women womens big large small mini portable wireless cordless electric digital smart
   organic fresh frozen dried whole sliced mixed roasted smoked ground sweet hot dark white black blue red green pink yellow grey gray brown silver gold
   wooden plastic metal glass steel stainless leather cotton folding led usb bluetooth kitchen bathroom outdoor garden home house travel set pack liquid
   아기 유아 유아용 아동 아동용 어린이 어린이용 성인 남성 여성 대형 소형 미니 휴대용 무선 유선 전기 전동 스마트 유기농 냉동 국산 흰색 검정 원목 접이식 주방 욕실 가정용 캠핑 세트`.split(
    /\s+/,
  ),
);

// A short sound is shared by many words, so it counts only beside something else that agrees.
const SHORTEST_SOUND = { supported: 4, alone: 9 };
const SHORTEST_LONE_BRAND = 4;

const isUnlisted = (term: Term): boolean => term.concepts.length === 0 && !DESCRIBES.has(term.text);
const isKorean = ({ title, maker = '' }: Named): boolean => /[가-힣]/.test(maker + title);

const soundsByWord = new Map<string, { sound: string; skeleton: string }>();

function heard(word: string): { sound: string; skeleton: string } {
  let known = soundsByWord.get(word);
  if (!known) {
    const sound = soundOf(word);
    known = { sound, skeleton: skeletonOf(sound) };
    soundsByWord.set(word, known);
  }
  return known;
}

/** Whether a notice has, in Latin letters, a name that its owner wrote in Hangul: 디펜더 is Defender. */
function soundMatcher(word: string): Matcher {
  const sound = soundOf(word);
  if (sound.length < SHORTEST_SOUND.supported) return () => false;
  const skeleton = skeletonOf(sound);
  const isAlike = (other: string): boolean =>
    skeletonOf(other) === skeleton && distance(other, sound) <= sound.length / 3;
  return ({ title, maker = '' }) => {
    const words = fold(`${maker} ${title}`).match(/[a-z]+/g) ?? [];
    return words.some((latin, at) => {
      const first = heard(latin);
      // Korean writes a name of two words as one.
      return (
        skeleton.startsWith(first.skeleton) &&
        (isAlike(first.sound) || isAlike(first.sound + heard(words[at + 1] ?? '').sound))
      );
    });
  };
}

function termMatcher(term: Term): Matcher {
  const spelled = matcherOf([term]);
  if (!isUnlisted(term) || !isHangul(term.text)) return spelled;
  const sounded = soundMatcher(term.text);
  return (recall) => spelled(recall) || sounded(recall);
}

/**
 * Whether a recall may be of this very product. Undefined for a name that says only what kind of thing it is, such as
 * "milk": every recall of anyone's milk would raise an alert, and people would learn to ignore them.
 */
export function ownedMatcher(name: string): Matcher | undefined {
  const terms = termsOf(name).filter(({ text }) => !DESCRIBES.has(text));
  const singlesOut = (term: Term): boolean => hasKind(term, 'brand') || isUnlisted(term);
  const own = terms
    .filter(singlesOut)
    .map((term) => ({ term, isIn: termMatcher(term), isSpelledIn: matcherOf([term]) }));
  const kinds = terms.filter((term) => !singlesOut(term)).map(termMatcher);
  const [first] = own;
  if (!first) return undefined;

  return (recall) => {
    // People put the brand first.
    if (!first.isIn(recall)) return false;
    const missing = own.filter(({ isIn }) => !isIn(recall)).map(({ term }) => term);
    const found = own.length - missing.length;
    const ofThatKind = kinds.some((isIn) => isIn(recall));
    const bySoundAlone = !ofThatKind && !own.some(({ isSpelledIn }) => isSpelledIn(recall));
    if (bySoundAlone && soundOf(first.term.text).length < SHORTEST_SOUND.alone) return false;
    // A brand with a model names one product, whatever the notice calls its kind.
    if (missing.length === 0) return found > 1 || kinds.length === 0 || ofThatKind;
    // Another number is another model.
    if (missing.some(({ text }) => /\d/.test(text))) return false;
    // A Korean word that the lexicon lacks cannot be in a foreign notice, so its absence says nothing.
    const untranslated = !isKorean(recall) && missing.every(({ text }) => isHangul(text));
    // A well-known brand makes many things, so its name is not enough.
    if (!isUnlisted(first.term)) return untranslated && (found > 1 || ofThatKind);
    if (untranslated) return ofThatKind || (!bySoundAlone && first.term.text.length >= SHORTEST_LONE_BRAND);
    return missing.length === 1 && (found > 1 || ofThatKind);
  };
}
