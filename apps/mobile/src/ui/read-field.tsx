import type { Reading } from '@consumer-safety/core/values/reading';
import type { ReactNode } from 'react';
import { defineStrings } from '../i18n/strings.ts';
import { Choices } from './chips.tsx';
import { Column } from './layout.tsx';
import { TextField, type TextFieldProps } from './text-field.tsx';

const strings = defineStrings('readField', {
  readAs: ['이렇게 읽었어요: {{value}}', 'Read as {{value}}'],
  which: ['어느 쪽인가요?', 'Which do you mean?'],
});

interface ReadFieldProps<T> extends TextFieldProps {
  reading: Reading<T>;
  show(value: T): string;
  /** What choosing one of several meanings types, where its bare value would be ambiguous again. */
  textOf?(value: T): string;
}

/** A field for a date or an amount in the person's own words. It echoes what was understood, and never rewrites the text unasked. */
export function ReadField<T extends string | number>({
  reading,
  show,
  textOf = String,
  hint,
  error,
  ...field
}: ReadFieldProps<T>): ReactNode {
  const t = strings.useT();
  const choices = reading.kind === 'ask' ? reading.choices : [];
  const asks = choices.length > 0;
  const note = reading.kind === 'read' ? t('readAs', { value: show(reading.value) }) : asks ? t('which') : hint;
  return (
    <Column gap={4}>
      <TextField
        autoCorrect={false}
        autoCapitalize="none"
        hint={note}
        error={error && asks ? t('which') : error}
        {...field}
      />
      {asks && (
        <Choices<T | undefined>
          label={t('which')}
          value={undefined}
          choices={choices.map((value) => ({ value, label: show(value) }))}
          onChange={(value) => field.onChangeText?.(textOf(value as T))}
        />
      )}
    </Column>
  );
}
