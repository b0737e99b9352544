import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { steady } from './steady.tsx';
import { Text } from './text.tsx';
import { MARGIN, RADIUS, useTheme } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface ChipProps {
  label: string;
  selected: boolean;
  role: 'radio' | 'checkbox' | 'button';
  glyph?: Glyph;
  onPress(): unknown;
}

export const Chip = steady(function Chip({ label, selected, role, glyph, onPress }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const ink = selected ? 'onAccent' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: selected ? colors.accent : colors.fill }]}>
        {glyph && <Icon glyph={glyph} size={17} color={ink} />}
        <Text variant="detail" strong color={ink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

export interface Choice<T> {
  value: T;
  label: string;
}

interface ChoicesProps<T> {
  /** What is being chosen, for screen readers. */
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange(value: T): unknown;
  /** One line from edge to edge, as a filter above a list. Otherwise the chips wrap. */
  scrolls?: boolean;
}

function ChoiceChips<T>({ label, choices, value, onChange, scrolls }: ChoicesProps<T>): ReactNode {
  const group = (
    <Row role="radiogroup" aria-label={label} wrap={!scrolls} style={styles.group}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {group}
    </ScrollView>
  );
}

/** Chips of which one is chosen. */
export const Choices = steady(ChoiceChips) as typeof ChoiceChips;

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: 3, borderRadius: RADIUS.pill, maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
  },
  group: { rowGap: 2 },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { paddingHorizontal: MARGIN },
});
