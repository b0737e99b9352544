import Trash from 'lucide-react-native/icons/trash';
import { Fragment, type ReactNode, useState } from 'react';
import { type Product, products } from '../../data/products/products.ts';
import { formatDay } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { keptFiles } from '../../platform/kept-files';
import { Button, IconButton } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { RecallHit } from '../check/recall-hit.tsx';
import { dotted } from '../content/describe.ts';
import { ClaimButton } from './claim-button.tsx';
import { strings } from './strings.ts';

export function ProductSection({ product, checking }: { product: Product; checking: boolean }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const navigator = useNavigator();
  const [showsAll, setShowsAll] = useState(false);
  const [confirming, setConfirming] = useState(false);
  const { name, code, purchaseDate, receipt, checked } = product;
  const matches = [...product.matches].sort((a, b) => Number(a.withdrawn ?? false) - Number(b.withdrawn ?? false));

  async function remove(): Promise<void> {
    await products.update((all) => all.filter(({ id }) => id !== product.id));
    if (receipt) await keptFiles.remove(receipt.file);
  }

  return (
    <Column gap={10}>
      <Row>
        <Column style={{ flex: 1 }}>
          <Text variant="title" level={2}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {dotted(code, purchaseDate && formatDay(purchaseDate, language), receipt && t('hasReceipt'))}
          </Text>
        </Column>
        <IconButton glyph={Trash} color="muted" label={t('remove', { name })} onPress={() => setConfirming(true)} />
      </Row>
      {matches.length === 0 && (
        <Text role="status" color={checked || checking ? 'muted' : 'caution'}>
          {t(checking ? 'checking' : checked ? 'none' : 'unchecked')}
        </Text>
      )}
      {matches.slice(0, showsAll ? undefined : 1).map((match) => (
        <Fragment key={match.id}>
          <RecallHit hit={match} />
          {!match.withdrawn && <ClaimButton product={product} recall={match} />}
        </Fragment>
      ))}
      {!showsAll && matches.length > 1 && (
        <Button small kind="quiet" label={t('showAll', { number: matches.length })} onPress={() => setShowsAll(true)} />
      )}
      <Button
        small
        kind="plain"
        label={t('searchOnline')}
        onPress={() => navigator.push('Search', { q: name, type: 'recall' })}
      />
      {confirming && (
        <ConfirmSheet
          destructive
          title={t('remove', { name })}
          message={t('removeHint')}
          confirmLabel={t('delete')}
          onConfirm={remove}
          onClose={() => setConfirming(false)}
        />
      )}
    </Column>
  );
}
