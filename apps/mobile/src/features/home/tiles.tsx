import ChartColumn from 'lucide-react-native/icons/chart-column';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Scale from 'lucide-react-native/icons/scale';
import Stamp from 'lucide-react-native/icons/stamp';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNavigator } from '../../navigation/routes.ts';
import { IconPlate } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { strings } from './strings.ts';

const TILES = [
  { label: 'recalls', glyph: Megaphone, screen: 'Recalls' },
  { label: 'compare', glyph: ChartColumn, screen: 'Comparisons' },
  { label: 'safety', glyph: HeartPulse, screen: 'Safety' },
  { label: 'prevention', glyph: Umbrella, screen: 'Prevention' },
  { label: 'certification', glyph: Stamp, screen: 'Check' },
  { label: 'redress', glyph: HandCoins, screen: 'Redress' },
  { label: 'cases', glyph: Scale, screen: 'Cases' },
  { label: 'products', glyph: PackageSearch, screen: 'Products' },
] as const;

// What four columns need for the longest label, at the usual text size.
const FOUR_COLUMNS_WIDTH = 320;

export function Tiles(): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const { width, fontScale } = useWindowDimensions();
  const fourAcross = width >= FOUR_COLUMNS_WIDTH * fontScale * useTheme().textScale;
  return (
    <View style={styles.grid}>
      {TILES.map(({ label, glyph, screen }) => (
        <Touchable
          key={label}
          style={[styles.tile, { width: fourAcross ? '25%' : '50%' }]}
          onPress={() => navigator.navigate(screen)}
        >
          <IconPlate glyph={glyph} size={48} tone={label === 'recalls' ? 'danger' : 'accent'} />
          <Text variant="caption" centered style={styles.label}>
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 6, paddingVertical: 12 },
  tile: { alignItems: 'center', gap: 6, paddingVertical: 8 },
  label: { letterSpacing: -0.3 },
});
