import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { type Choice, Choices } from './chips.tsx';
import { steady } from './steady.tsx';
import { Text } from './text.tsx';
import { FieldNote } from './text-field.tsx';

interface ChoiceFieldProps<T> {
  label: string;
  choices: readonly Choice<T>[];
  value: T | undefined;
  hint?: string;
  error?: string;
  onChange(value: T): unknown;
  ref?: Ref<View>;
}

function Field<T>({ label, hint, error, ref, onChange, ...choices }: ChoiceFieldProps<T>): ReactNode {
  const note = error ?? hint;
  return (
    <View ref={ref} tabIndex={-1} style={{ gap: 4 }}>
      <Text variant="detail" strong aria-hidden>
        {label}
      </Text>
      <Choices<T | undefined> label={label} onChange={(value) => onChange(value as T)} {...choices} />
      {note && <FieldNote text={note} error={Boolean(error)} />}
    </View>
  );
}

export const ChoiceField = steady(Field) as typeof Field;
