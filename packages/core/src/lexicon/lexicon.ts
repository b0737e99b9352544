import { RECALL_CATEGORIES } from '../content/vocabulary.ts';
import { type Concept, conceptsIn, type Section } from './concept.ts';
import { BRANDS } from './data/brands.ts';
import { CHILDREN } from './data/children.ts';
import { CLOTHING } from './data/clothing.ts';
import { COSMETICS } from './data/cosmetics.ts';
import { DEVICES } from './data/devices.ts';
import { ELECTRICAL } from './data/electrical.ts';
import { FOOD } from './data/food.ts';
import { DOSAGE_FORMS } from './data/forms.ts';
import { GENERAL_HAZARDS } from './data/general-hazards.ts';
import { HAZARDS } from './data/hazards.ts';
import { HOUSEHOLD } from './data/household.ts';
import { MEDICINE_HAZARDS } from './data/medicine-hazards.ts';
import { DRUGS, MEDICINES } from './data/medicines.ts';
import { TOPICS } from './data/topics.ts';
import { TOYS } from './data/toys.ts';
import { TRAITS } from './data/traits.ts';
import { VEHICLE_BRANDS } from './data/vehicle-brands.ts';
import { VEHICLES } from './data/vehicles.ts';

const DRUG_SECTION: Section = { kind: 'product', lines: DRUGS, categories: ['medicines'] };

const SECTIONS: Section[] = [
  ...[CHILDREN, TOYS, ELECTRICAL, HOUSEHOLD, CLOTHING].map(
    (lines): Section => ({ kind: 'product', lines, categories: ['goods'] }),
  ),
  { kind: 'product', lines: FOOD, categories: ['food'] },
  { kind: 'product', lines: COSMETICS, categories: ['cosmetics', 'medicines'] },
  { kind: 'product', lines: MEDICINES, categories: ['medicines'] },
  DRUG_SECTION,
  { kind: 'product', lines: DOSAGE_FORMS, categories: ['medicines'], general: true },
  { kind: 'product', lines: DEVICES, categories: ['devices'] },
  { kind: 'product', lines: VEHICLES, categories: ['vehicles', 'goods'] },
  { kind: 'hazard', lines: HAZARDS, categories: RECALL_CATEGORIES },
  { kind: 'hazard', lines: MEDICINE_HAZARDS, categories: ['medicines', 'cosmetics'] },
  { kind: 'hazard', lines: GENERAL_HAZARDS, categories: RECALL_CATEGORIES, general: true },
  { kind: 'brand', lines: VEHICLE_BRANDS, categories: ['vehicles'] },
  { kind: 'brand', lines: BRANDS },
  { kind: 'topic', lines: TOPICS },
  { kind: 'trait', lines: TRAITS },
];

export const CONCEPTS: readonly Concept[] = SECTIONS.flatMap(conceptsIn);

const byId = new Map(CONCEPTS.map((concept) => [concept.id, concept]));

const drugIds = new Set(conceptsIn(DRUG_SECTION).map(({ id }) => id));

/** Whether it is an active ingredient, rather than a class or a form of medicine. */
export const isDrug = ({ id }: Concept): boolean => drugIds.has(id);

/** The concept, and all that it is a kind of. */
export function lineageOf(concept: Concept | undefined): Concept[] {
  return concept ? [concept, ...lineageOf(byId.get(concept.broader ?? ''))] : [];
}
