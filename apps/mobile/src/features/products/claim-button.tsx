import type { RecallEntry } from '@consumer-safety/core/check/recall-entry';
import type { ReactNode } from 'react';
import type { Product } from '../../data/products/products.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { claimDraft, claimStrings } from './claim-draft.ts';

export function ClaimButton({ product, recall }: { product: Product; recall: RecallEntry }): ReactNode {
  const navigator = useNavigator();
  const open = (): void =>
    navigator.push('RequestForm', { unlisted: { draft: claimDraft(product, recall), evidence: product.receipt } });
  return <Button small kind="quiet" label={claimStrings.useT()('start')} onPress={open} />;
}
