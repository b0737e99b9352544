import { CONTRACTS, SELLERS } from '@consumer-safety/core/guidance/situation';
import type { LetterFields } from '@consumer-safety/core/letters/letter';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../ui/button.tsx';
import { ChoiceField } from '../../../ui/choice-field.tsx';
import { strings } from './strings.ts';

interface DealChoiceProps {
  fields: LetterFields;
  onChange(change: Partial<LetterFields>): void;
}

/** Folded away for an ordinary purchase. Any other kind shows, since it may come from answers about another dispute. */
export function DealChoice({ fields: { sellerKind, contract }, onChange }: DealChoiceProps): ReactNode {
  const t = strings.useT();
  const deal = sellerKind === 'business' ? (contract ?? sellerKind) : sellerKind;
  const [open, setOpen] = useState(deal !== 'business');
  if (!open) return <Button small kind="plain" label={t('otherDeal')} onPress={() => setOpen(true)} />;
  return (
    <ChoiceField
      label={t('deal')}
      hint={t('dealHint')}
      choices={[...SELLERS, ...CONTRACTS].map((value) => ({ value, label: t(`deal-${value}`) }))}
      value={deal}
      onChange={(value) =>
        onChange({
          sellerKind: SELLERS.find((each) => each === value) ?? 'business',
          contract: CONTRACTS.find((each) => each === value),
        })
      }
    />
  );
}
