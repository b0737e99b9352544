import PackageSearch from 'lucide-react-native/icons/package-search';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactNode, useEffect, useState } from 'react';
import { useIndexSources } from '../../data/check/recall-index.ts';
import { type Product, products } from '../../data/products/products.ts';
import { checkProduct } from '../../data/products/watch-products.ts';
import { useStored } from '../../data/storage/stored.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { notifications } from '../../platform/notifications';
import { Button, IconButton } from '../../ui/button.tsx';
import { Section } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { EmptyState, LoadingState } from '../../ui/states.tsx';
import { Coverage, StaleSources } from '../check/coverage.tsx';
import { AddProductSheet } from './add-product-sheet.tsx';
import { ProductSection } from './product-section.tsx';
import { strings } from './strings.ts';

export function ProductsScreen({ route }: ScreenProps<'Products'>): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const owned = useStored(products);
  const sources = useIndexSources();
  const given = route.params?.unlisted;
  const [adding, setAdding] = useState(given);
  const [checking, setChecking] = useState<string>();
  useEffect(() => setAdding(given), [given]);

  async function save(product: Product): Promise<void> {
    setChecking(product.id);
    await products.update((all) => [product, ...all]);
    setAdding(undefined);
    // Either can fail without harm: the product then shows as unchecked, and an alert still gets its card on Home.
    void Promise.allSettled([
      checkProduct(product, true).finally(() => setChecking(undefined)),
      notifications.askPermission(),
    ]);
  }

  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton glyph={ScanBarcode} color="accent" label={t('scan')} onPress={() => navigator.push('Check')} />
      }
      footer={<Button label={t('add')} onPress={() => setAdding({})} />}
    >
      <Page>
        {!owned && <LoadingState />}
        {owned?.length === 0 && <EmptyState glyph={PackageSearch} title={t('emptyTitle')} hint={t('emptyHint')} />}
        {owned?.map((product) => (
          <ProductSection key={product.id} product={product} checking={checking === product.id} />
        ))}
        <Notice text={t('covers')} />
        {Boolean(owned?.length) && sources.length > 0 && (
          <Section title={t('sources')}>
            <StaleSources sources={sources} />
            <Coverage sources={sources} />
          </Section>
        )}
      </Page>
      {adding && <AddProductSheet start={adding} onSave={save} onClose={() => setAdding(undefined)} />}
    </Screen>
  );
}
