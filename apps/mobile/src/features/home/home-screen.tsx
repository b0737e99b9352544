import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactNode } from 'react';
import { useFeed } from '../../data/content/feed.ts';
import { usePreferences } from '../../data/preferences.ts';
import { common } from '../../i18n/common.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Band, Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { MARGIN, RADIUS, themedStyles, useStyles } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { ItemListView } from '../content/item-list.tsx';
import { HomeGuidance } from '../guidance/home-guidance.tsx';
import { AlertCards } from '../products/alert-cards.tsx';
import { strings } from './strings.ts';
import { Tiles } from './tiles.tsx';

const Header = memo(function Header({ tailored }: { tailored: boolean }): ReactNode {
  const t = strings.useT();
  const styles = useStyles(sheet);
  const navigator = useNavigator();
  return (
    <>
      <Column inset gap={12} style={styles.top}>
        <AlertCards />
        <Touchable style={styles.search} onPress={() => navigator.navigate('Search')}>
          <Icon glyph={Search} color="muted" />
          <Text color="muted">{t('search')}</Text>
        </Touchable>
        <Touchable style={styles.scan} onPress={() => navigator.navigate('Check')}>
          <Column gap={2} style={styles.grow}>
            <Text variant="heading" color="onAccent">
              {t('scanTitle')}
            </Text>
            <Text variant="detail" color="onAccent">
              {t('scanHint')}
            </Text>
          </Column>
          <Icon glyph={ScanBarcode} size={36} color="onAccent" />
        </Touchable>
        <HomeGuidance />
      </Column>
      <Tiles />
      <Band />
      <Row style={styles.feedTitle}>
        <Text variant="title" level={2} style={styles.grow}>
          {t(tailored ? 'forYou' : 'latest')}
        </Text>
        <IconButton
          glyph={SlidersHorizontal}
          color="muted"
          label={t('editInterests')}
          onPress={() => navigator.navigate('Tabs', { screen: 'Settings' })}
        />
      </Row>
    </>
  );
});

export function HomeScreen(): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const { interests } = usePreferences();
  const feed = useFeed(interests);
  return (
    <Screen
      tab
      title={common.t('appName')}
      actions={
        <Button small kind="plain" glyph={MessageCircle} label={t('chat')} onPress={() => navigator.navigate('Chat')} />
      }
    >
      <ItemListView list={feed} header={<Header tailored={interests.length > 0} />} />
    </Screen>
  );
}

const sheet = themedStyles((colors) => ({
  top: { paddingTop: 4 },
  grow: { flex: 1 },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: RADIUS.block,
    backgroundColor: colors.fill,
  },
  scan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 18,
    borderRadius: RADIUS.block,
    backgroundColor: colors.accent,
  },
  feedTitle: { paddingLeft: MARGIN, paddingRight: 10, paddingTop: 14 },
}));
