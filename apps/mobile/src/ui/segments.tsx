import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Choice } from './chips.tsx';
import { Text } from './text.tsx';
import { MARGIN, themedStyles, useStyles } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface SegmentsProps<T> {
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange(value: T): unknown;
}

/** Two or three views of one list, underlined across the top of a screen. */
export function Segments<T>({ label, choices, value, onChange }: SegmentsProps<T>): ReactNode {
  const styles = useStyles(sheet);
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={chosen}
            style={[styles.segment, chosen && styles.chosen]}
            onPress={() => onChange(choice.value)}
          >
            <Text strong={chosen} color={chosen ? 'ink' : 'muted'} centered>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const sheet = themedStyles((colors) => ({
  segments: {
    flexDirection: 'row',
    marginBottom: 8,
    paddingHorizontal: MARGIN,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  chosen: { borderBottomColor: colors.ink },
}));
