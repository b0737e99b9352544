import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { fillOf, TONES, type Tone, useTheme } from './theme.ts';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.badge, fillOf(useTheme().colors[TONES[tone].fill])]}>
      <Text variant="caption" strong color={TONES[tone].ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 6, paddingHorizontal: 7, paddingVertical: 2, maxWidth: '100%' },
});
