import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';
import { TARGET } from './theme.ts';
import { toastFailure } from './toast.tsx';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** If it returns a promise that rejects, the person is told and can retry. */
  onPress(): unknown;
}

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Touchable({ style, role = 'button', onPress, disabled, ...rest }: TouchableProps): ReactNode {
  async function press(): Promise<void> {
    try {
      await onPress();
    } catch {
      toastFailure(press);
    }
  }
  // On the web a Pressable takes the space bar only as a button, but people tick a box with it too.
  const spaceBar = (role === 'checkbox' || role === 'radio' || role === 'tab') && {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      void press();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, disabled ? styles.disabled : pressed && styles.pressed, style]}
      {...spaceBar}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.6 },
});
