import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column } from './layout.tsx';
import { LongText } from './long-text.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';

export type Fact = [label: string, value: string | undefined | false];

const LONGEST_BESIDE = 60;

/** Labelled values. One that is absent is left out; a long one, or any at a large text size, goes under its label. */
export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  const enlarged = useTheme().textScale * useWindowDimensions().fontScale > 1.3;
  return (
    <Column gap={12}>
      {facts.map(([label, value]) => {
        if (!value) return null;
        const beside = !enlarged && value.length <= LONGEST_BESIDE;
        return (
          <Column key={label} gap={beside ? 12 : 2} style={beside && { flexDirection: 'row' }}>
            <Text color="muted" style={beside && { width: 104, flexShrink: 0 }}>
              {label}
            </Text>
            <Column style={beside && { flex: 1 }}>
              <LongText text={value} />
            </Column>
          </Column>
        );
      })}
    </Column>
  );
}
