import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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

/** Our own, since the library's has a fixed height that large text outgrows. */
export function TabBar({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactNode {
  const styles = useStyles(sheet);
  const t = common.useT();
  const insets = useSafeAreaInsets();
  const current = state.routes[state.index]?.name;
  if (!usePreferences().onboarded && current === 'Home') return null;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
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
