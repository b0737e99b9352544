import { createContext, type ReactNode, useContext, useDeferredValue, useState } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';

const SetTyping = createContext<((typing: boolean) => void) | undefined>(undefined);

/**
 * For a long form: a key shows in its field first, and the rest follows. The owner's state, and so any button outside
 * this, has each key at once. What is inside catches up at a touch or on leaving the field, but not on Enter, so no
 * field in here may submit.
 */
export function TypingFirst({ children }: { children: ReactNode }): ReactNode {
  const [typing, setTyping] = useState(false);
  const following = useDeferredValue(children);
  return (
    <View style={styles.fill} onTouchStart={() => setTyping(false)}>
      <SetTyping value={setTyping}>{typing ? following : children}</SetTyping>
    </View>
  );
}

type Field = Pick<TextInputProps, 'value' | 'onChangeText' | 'onBlur'>;

/** A field's props, with what was typed standing in for a `value` that has not yet followed. */
export function useTypingFirst({ value, onChangeText, onBlur }: Field): Field {
  const setTyping = useContext(SetTyping);
  const [typed, setTyped] = useState<{ text: string }>();
  const isAhead = useDeferredValue(typed) !== typed;
  if (!setTyping) return { value, onChangeText, onBlur };
  return {
    value: isAhead ? typed?.text : value,
    onChangeText(text) {
      setTyped({ text });
      setTyping(true);
      onChangeText?.(text);
    },
    onBlur(event) {
      setTyping(false);
      onBlur?.(event);
    },
  };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
