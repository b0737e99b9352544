import { type ReactNode, type Ref, useId } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Column } from './layout.tsx';
import { steady } from './steady.tsx';
import { Text, useTextStyle } from './text.tsx';
import { RADIUS, themedStyles, useStyles, useTheme } from './theme.ts';
import { useTypingFirst } from './typing-first.tsx';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Guidance, or how the typed text was read. An error takes its place. */
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export const TextField = steady(function TextField({
  label,
  hint,
  error,
  multiline,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles(sheet);
  const noteId = useId();
  const { fontSize, color } = useTextStyle('body');
  const note = error ?? hint;
  return (
    <Column gap={6}>
      <Text variant="detail" strong aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        multiline={multiline}
        placeholderTextColor={useTheme().colors.muted}
        style={[styles.input, { fontSize, color }, multiline && styles.multiline, Boolean(error) && styles.invalid]}
        {...input}
        {...useTypingFirst(input)}
      />
      {note ? <FieldNote id={noteId} text={note} error={Boolean(error)} /> : null}
    </Column>
  );
});

export function FieldNote({ id, text, error }: { id?: string; text: string; error: boolean }): ReactNode {
  return (
    <Text id={id} variant="detail" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
      {text}
    </Text>
  );
}

const sheet = themedStyles((colors) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.fill,
  },
  multiline: { minHeight: 132, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
}));
