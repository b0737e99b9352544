import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { usePreferences } from '../data/preferences.ts';
import { common } from '../i18n/common.ts';
import { Icon } from '../ui/icon.tsx';
import { Text } from '../ui/text.tsx';
import { themedStyles, useStyles } from '../ui/theme.ts';
import { Touchable } from '../ui/touchable.tsx';

const TABS = [
  { name: 'Home', label: 'home', glyph: House },
  { name: 'Bookmarks', label: 'bookmarks', glyph: Bookmark },
  { name: 'Requests', label: 'requests', glyph: FileText },
  { name: 'Settings', label: 'settings', glyph: Settings },
] as const;

// The Tab key would never get past an endless list. So on the web the bar comes first in the page, and is drawn last.
export const TAB_BAR_PLACE = Platform.OS === 'web' ? 'top' : 'bottom';
const DRAWN_LAST: object = Platform.OS === 'web' ? { order: 1 } : {};

/** Our own, since the library's has a fixed height that large text outgrows. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles(sheet);
  const t = common.useT();
  const current = state.routes[state.index]?.name;
  if (!usePreferences().onboarded && current === 'Home') return null;
  return (
    <View role="navigation" style={[styles.bar, DRAWN_LAST, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, glyph }) => {
          const color = name === current ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === current}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon glyph={glyph} color={color} />
              <Text
                variant="caption"
                color={color}
                strong={name === current}
                centered
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const sheet = themedStyles((colors) => ({
  bar: { backgroundColor: colors.ground, borderTopWidth: 1, borderTopColor: colors.line },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  label: { fontSize: 12, lineHeight: 16 },
}));
