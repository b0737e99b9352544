import { alertFor, checkWaitingProducts, recheckProducts } from '../products/watch-products.ts';
import { syncProductFacts } from './product-facts.ts';
import { installBundledIndex, syncRecallIndex } from './recall-index.ts';

/** The part of a sync that needs no connection. */
export async function prepareCheckData(): Promise<void> {
  await installBundledIndex();
  await checkWaitingProducts();
}

export async function syncCheckData(storeId: string): Promise<void> {
  await Promise.all([
    syncRecallIndex(storeId, { onInstalled: recheckProducts, onRecalls: alertFor }),
    syncProductFacts(),
  ]);
}
