import {
  localProductFacts,
  ProductFactsFileSchema,
  type ProductFactsProvider,
} from '@consumer-safety/core/check/product-facts';
import * as v from 'valibot';
import { BULK_TIMEOUT_MS, callApi } from '../api/client.ts';
import { defineStored } from '../storage/stored.ts';

const refreshed = defineStored({
  name: 'product-facts.json',
  version: 1,
  schema: v.nullable(ProductFactsFileSchema),
  empty: null,
});

export async function syncProductFacts(): Promise<void> {
  const file = await callApi('/product-facts', ProductFactsFileSchema, { timeoutMs: BULK_TIMEOUT_MS });
  await refreshed.update(() => file);
}

/** The file as last refreshed, or else as bundled. */
export const savedProductFacts: ProductFactsProvider = {
  async find(gtin) {
    const file =
      (await refreshed.read()) ??
      v.parse(v.nullable(ProductFactsFileSchema), (await import('../bundled/productFacts.json')).default);
    return localProductFacts(file ?? {}).find(gtin);
  },
};
