import type { Bilingual } from '../values/language.ts';

export type ConceptKind = 'product' | 'hazard' | 'brand' | 'topic';

/** One thing that people and notices call by several names. */
export interface Concept {
  id: string;
  kind: ConceptKind;
  /** What a label shows. */
  label: Bilingual;
  /** Every name for it, the label's included: everyday and official, in the singular. */
  names: Bilingual<string[]>;
  /** The concept that this is a kind of. A search for the broader one also finds this. */
  broader?: string;
}
