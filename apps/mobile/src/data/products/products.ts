import { MATCH_REASONS } from '@consumer-safety/core/check/match-code';
import { RecallEntrySchema } from '@consumer-safety/core/check/recall-entry';
import { AttachmentSchema } from '@consumer-safety/core/redress/stored-request';
import { DaySchema } from '@consumer-safety/core/values/day';
import * as v from 'valibot';
import { defineStored } from '../storage/stored.ts';

export const ProductSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** Its barcode or certificate number. */
  code: v.optional(v.string()),
  purchaseDate: v.optional(DaySchema),
  receipt: v.optional(AttachmentSchema),
  /** `seen` once the person has been shown it in the app. Until then it has a card on Home. */
  matches: v.array(v.object({ ...RecallEntrySchema.entries, reason: v.picklist(MATCH_REASONS), seen: v.boolean() })),
  /** False if there was no recall index to check it against when it was saved. */
  checked: v.boolean(),
});

export type Product = v.InferOutput<typeof ProductSchema>;

/** What the person owns. It never leaves the device. */
export const products = defineStored<Product[]>({
  name: 'products.json',
  version: 1,
  schema: v.array(ProductSchema),
  empty: [],
});

export async function markSeen(id: string): Promise<void> {
  await products.update((all) =>
    all.map((product) =>
      product.id === id ? { ...product, matches: product.matches.map((match) => ({ ...match, seen: true })) } : product,
    ),
  );
}
