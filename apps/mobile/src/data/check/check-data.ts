import { alertFor, recheckProducts } from '../products/watch-products.ts';
import { syncProductFacts } from './product-facts.ts';
import { syncRecallIndex } from './recall-index.ts';

export { installBundledIndex } from './recall-index.ts';

export async function syncCheckData(storeId: string): Promise<void> {
  await Promise.all([
    syncRecallIndex(storeId, { onInstalled: recheckProducts, onRecalls: alertFor }),
    syncProductFacts(),
  ]);
}
