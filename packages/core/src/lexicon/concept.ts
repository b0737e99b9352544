import type { RecallCategory } from '../content/vocabulary.ts';
import type { Bilingual } from '../values/language.ts';

export type ConceptKind = 'product' | 'hazard' | 'brand' | 'topic' | 'trait';

/** One thing that people and notices call by several names. */
export interface Concept {
  id: string;
  kind: ConceptKind;
  /** What a label shows. */
  label: Bilingual;
  /** True synonyms: a search for one is a search for all. */
  names: Bilingual<string[]>;
  /** Words too common to search for, which mean this only as a notice's product name, as its whole hazard, or in a product that someone owns. */
  clues: string[];
  /** The id of the concept that this is a kind of. A search for that one also finds this. */
  broader?: string;
  /** The recalls that it may label, or that a brand is known for. */
  categories: readonly RecallCategory[];
  /** Labels a recall only where nothing more telling does. */
  general: boolean;
}

export interface Section extends Pick<Concept, 'kind'> {
  /** A line for each concept: `Korean names|English names<broader`. The first of each is the label, and `~` marks a clue. */
  lines: string;
  categories?: readonly RecallCategory[];
  general?: boolean;
}

const idOf = (kind: ConceptKind, english: string): string => `${kind}-${english.replace(/[^a-z\d]+/g, '-')}`;

export function conceptsIn({ kind, lines, categories = [], general = false }: Section): Concept[] {
  return lines
    .trim()
    .split('\n')
    .map((line) => {
      const [korean = '', english = '', broader] = line.split(/[|<]/);
      const [ko, en] = [korean.split(','), english.split(',')];
      const isName = (name: string): boolean => !name.startsWith('~');
      const first = (names: string[]): string => names[0]?.replace('~', '') ?? '';
      return {
        id: idOf(kind, first(en)),
        kind,
        label: { ko: first(ko), en: first(en) },
        names: { ko: ko.filter(isName), en: en.filter(isName) },
        clues: [...ko, ...en].filter((name) => !isName(name)).map((name) => name.slice(1)),
        broader: broader && idOf(kind, broader),
        categories,
        general,
      };
    });
}
