import * as v from 'valibot';
import { type Gtin, padToGtin } from '../values/barcode.ts';

export const ProductFactsSchema = v.object({
  barcode: v.pipe(v.string(), v.regex(/^\d{8,14}$/, 'must be 8 to 14 digits')),
  name: v.optional(v.string()),
  brand: v.optional(v.string()),
  imageUrl: v.optional(v.string()),
  /** Who the facts are from, and as of when. */
  source: v.optional(v.string()),
  /** The source's own page, which its licence may require a link to. */
  sourceUrl: v.optional(v.pipe(v.string(), v.regex(/^https:\/\/\S+$/, 'must be an https address'))),
  updatedAt: v.optional(v.string()),
});

/** The form of `productFacts.json`: keyed by barcode. */
export const ProductFactsFileSchema = v.record(v.string(), ProductFactsSchema);

export type ProductFacts = v.InferOutput<typeof ProductFactsSchema>;
export type ProductFactsFile = v.InferOutput<typeof ProductFactsFileSchema>;

export interface ProductFactsProvider {
  /** A missing record is not an error. */
  find(gtin: Gtin): Promise<ProductFacts | undefined>;
}

export function localProductFacts(file: ProductFactsFile): ProductFactsProvider {
  const byGtin = new Map(Object.values(file).map((facts) => [padToGtin(facts.barcode), facts]));
  return { find: async (gtin) => byGtin.get(gtin) };
}
