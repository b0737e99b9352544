import type { ProductFacts } from '@consumer-safety/core/check/product-facts';
import type { Gtin } from '@consumer-safety/core/values/barcode';
import type { Lookup } from '../kit/lookup.ts';

export interface FactsLookup extends Lookup<ProductFacts> {
  /** The barcode as this service spells it, if it could know the product. */
  questionFor(gtin: Gtin): string | undefined;
}

export const FACTS_KEEP_HOURS = { found: 30 * 24, missing: 3 * 24 };
