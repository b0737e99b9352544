import type { FactsLookup } from './facts-lookup.ts';
import { foodSafetyFacts } from './food-safety.ts';
import { openFoodFacts } from './open-food-facts.ts';

/** Where both know a product, the maker's own report counts. */
export const FACTS_LOOKUPS: readonly FactsLookup[] = [foodSafetyFacts, openFoodFacts];
