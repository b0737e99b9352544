import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { markSeen, products } from '../../data/products/products.ts';
import { useStored } from '../../data/storage/stored.ts';
import { common } from '../../i18n/common.ts';
import { defineStrings } from '../../i18n/strings.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Block, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { ClaimButton } from './claim-button.tsx';

const strings = defineStrings('alerts', {
  match: ['내 제품에 리콜 공고가 나왔어요', 'A recall names one of your products'],
  possible: ['내 제품일 수 있는 리콜이 나왔어요', 'A recall may be of one of your products'],
  open: ['대상인지 확인하기', 'See whether yours is covered'],
});

/** Stays at the top of Home until the person dismisses it. */
export function AlertCards(): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  return useStored(products)?.map((product) => {
    const recall = product.matches.find(({ seen, withdrawn }) => !seen && !withdrawn);
    if (!recall) return null;
    return (
      <Block key={product.id} tone="danger" role="alert">
        <Row>
          <Icon glyph={BellRing} color="danger" />
          <Text strong color="danger" style={{ flex: 1 }}>
            {t(recall.reason === 'code' ? 'match' : 'possible')}
          </Text>
          <IconButton
            glyph={X}
            color="muted"
            label={common.t('close')}
            style={{ margin: -10 }}
            onPress={() => markSeen(product.id)}
          />
        </Row>
        <Text variant="heading">{product.name}</Text>
        <Text variant="detail" numberOfLines={2}>
          {recall.title}
        </Text>
        <Button small kind="danger" label={t('open')} onPress={() => navigator.navigate('Products')} />
        <ClaimButton product={product} recall={recall} />
      </Block>
    );
  });
}
