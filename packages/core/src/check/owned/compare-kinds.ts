import type { Concept } from '../../lexicon/concept.ts';
import { lineageOf } from '../../lexicon/lexicon.ts';
import { mentionsIn } from '../../lexicon/mentions.ts';
import type { Named } from '../names-of-recall.ts';
import { areOfOneFamily } from './families.ts';
import { hasName, wordsIn } from './notice-words.ts';
import { DESCRIBES } from './owned-name.ts';

/** `near` may be the same thing in other words. `unknown` is a notice that names no kind which the lexicon has. */
export type KindAgreement = 'same' | 'near' | 'unknown' | 'other';

// Food and goods are too wide for two of them to be taken for each other.
const NARROW_CATEGORIES = ['cosmetics', 'medicines', 'devices', 'vehicles'];
const SHORTEST_SHARED_WORD = 4;

// The milk in "recalled due to undeclared milk" is not the product.
const REASON = /\b(?:due to|because of|may contain)\b/i;

/** One country's supplement is another's medicine. */
function mayBeIn(kind: Concept, category: Named['category']): boolean {
  const isSupplement = lineageOf(kind).some(({ id }) => id === 'product-dietary-supplement');
  return kind.categories.includes(category) || (isSupplement && category === 'medicines');
}

function areNear(kind: Concept, other: Concept): boolean {
  const [category = ''] = kind.categories;
  return (
    lineageOf(kind).at(-1) === lineageOf(other).at(-1) ||
    areOfOneFamily(kind, other) ||
    (NARROW_CATEGORIES.includes(category) && other.categories[0] === category)
  );
}

/** Whether a notice is about the kind of thing that its reader owns. */
export function compareKinds(kinds: Concept[], { title, category }: Named): KindAgreement {
  const [product = ''] = title.split(REASON);
  const words = wordsIn(product);
  const mentions = mentionsIn(product, 'product', () => true);
  const named = mentions.map(({ concept }) => concept);
  const names = kinds.flatMap(({ names: { ko, en } }) => [...ko, ...en]);
  const isSame = (kind: Concept): boolean =>
    named.some((other) => lineageOf(kind).includes(other) || lineageOf(other).includes(kind));
  if (kinds.some(isSame) || names.some((name) => hasName(words, name))) return 'same';

  const sharesWord = names
    .flatMap(wordsIn)
    .some((word) => word.length >= SHORTEST_SHARED_WORD && !DESCRIBES.has(word) && hasName(words, word));
  if (sharesWord || kinds.some((kind) => named.some((other) => areNear(kind, other)))) return 'near';
  // "Capsule" or "roll" says too little to rule a kind out.
  const namesAKind = mentions.some(({ concept, clue }) => !clue && !concept.general);
  return !namesAKind && kinds.some((kind) => mayBeIn(kind, category)) ? 'unknown' : 'other';
}
