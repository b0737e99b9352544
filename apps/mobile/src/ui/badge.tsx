import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text.tsx';
import { TONES, type Tone, useTheme } from './theme.ts';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const backgroundColor = useTheme().colors[TONES[tone].fill];
  return (
    <View
      style={{
        backgroundColor,
        borderRadius: 6,
        paddingHorizontal: 7,
        paddingVertical: 2,
        maxWidth: '100%',
      }}
    >
      <Text variant="caption" strong color={TONES[tone].ink}>
        {label}
      </Text>
    </View>
  );
}
