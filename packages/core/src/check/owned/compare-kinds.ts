import type { Concept } from '../../lexicon/concept.ts';
import { lineageOf } from '../../lexicon/lexicon.ts';
import { mentionsIn } from '../../lexicon/mentions.ts';
import type { Named } from '../match-name.ts';
import { hasName, wordsIn } from './notice-words.ts';
import { DESCRIBES } from './owned-name.ts';

/** `near` may be the same thing in other words. `unknown` is a notice that names no kind which the lexicon has. */
export type KindAgreement = 'same' | 'near' | 'unknown' | 'other';

// Food and goods are too wide for two of them to be taken for each other.
const NARROW_CATEGORIES = ['cosmetics', 'medicines', 'devices', 'vehicles'];
const SHORTEST_SHARED_WORD = 4;

function areNear(kind: Concept, other: Concept): boolean {
  const [category = ''] = kind.categories;
  return (
    lineageOf(kind).at(-1) === lineageOf(other).at(-1) ||
    (NARROW_CATEGORIES.includes(category) && other.categories[0] === category)
  );
}

/** Whether a notice is about the kind of thing that its reader owns. */
export function compareKinds(kinds: Concept[], { title, category }: Named): KindAgreement {
  const words = wordsIn(title);
  const named = mentionsIn(title, 'product', () => true).map(({ concept }) => concept);
  const names = kinds.flatMap(({ names: { ko, en } }) => [...ko, ...en]);
  const isSame = (kind: Concept): boolean =>
    named.some((other) => lineageOf(kind).includes(other) || lineageOf(other).includes(kind));
  if (kinds.some(isSame) || names.some((name) => hasName(words, name))) return 'same';

  const sharesWord = names
    .flatMap(wordsIn)
    .some((word) => word.length >= SHORTEST_SHARED_WORD && !DESCRIBES.has(word) && hasName(words, word));
  if (sharesWord || kinds.some((kind) => named.some((other) => areNear(kind, other)))) return 'near';
  return named.length === 0 && kinds.some(({ categories }) => categories.includes(category)) ? 'unknown' : 'other';
}
