import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon, IconPlate } from './icon.tsx';
import { Column } from './layout.tsx';
import { steady } from './steady.tsx';
import { Text } from './text.tsx';
import type { Tone } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface MenuRowProps {
  label: string;
  detail?: string;
  glyph: Glyph;
  tone?: Tone;
  onPress(): unknown;
}

export const MenuRow = steady(function MenuRow({ label, detail, glyph, tone, onPress }: MenuRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconPlate glyph={glyph} tone={tone} size={40} />
      <Column style={styles.texts}>
        <Text strong>{label}</Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      <Icon glyph={ChevronRight} size={20} color="muted" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 8 },
  texts: { flex: 1 },
});
