import { fold, isHangul, stem, wordsOf } from '../search/tokens.ts';
import type { Concept } from './concept.ts';
import { CONCEPTS } from './lexicon.ts';

export interface Mention {
  concept: Concept;
  clue: boolean;
  start: number;
  end: number;
}

interface Node {
  next: Map<string, Node>;
  ends: { concept: Concept; clue: boolean }[];
}

/** English by the word and Korean by the syllable, since Korean notices space their words any way or not at all. */
function unitsOf(text: string): string[] {
  const units: string[] = [];
  for (const word of wordsOf(fold(text))) units.push(...(isHangul(word) ? word : [stem(word)]));
  return units;
}

function treeOf(kind: Concept['kind']): Node {
  const root: Node = { next: new Map(), ends: [] };
  for (const concept of CONCEPTS.filter((each) => each.kind === kind)) {
    for (const name of [...concept.names.ko, ...concept.names.en, ...concept.clues]) {
      // A single syllable is inside too many other words.
      if (name.length === 1) continue;
      let node = root;
      for (const unit of unitsOf(name)) {
        const next = node.next.get(unit) ?? { next: new Map(), ends: [] };
        node.next.set(unit, next);
        node = next;
      }
      node.ends.push({ concept, clue: concept.clues.includes(name) });
    }
  }
  return root;
}

const trees = new Map<Concept['kind'], Node>();

/** The names in a text, in order. A name inside a longer one does not count. */
export function mentionsIn(text: string, kind: Concept['kind'], accept: (mention: Mention) => boolean): Mention[] {
  const root = trees.get(kind) ?? treeOf(kind);
  trees.set(kind, root);
  const units = unitsOf(text);
  const mentions: Mention[] = [];
  for (let start = 0; start < units.length; start++) {
    let longest: Mention | undefined;
    let node = root.next.get(units[start] as string);
    for (let end = start + 1; node; node = node.next.get(units[end++] ?? '')) {
      if (node.ends.length > 0)
        longest =
          node.ends.map((found) => ({ concept: found.concept, clue: found.clue, start, end })).find(accept) ?? longest;
    }
    if (longest && longest.end > (mentions.at(-1)?.end ?? 0)) mentions.push(longest);
  }
  return mentions;
}
