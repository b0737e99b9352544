import { type ReactNode, useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Text } from './text.tsx';
import { COLUMN_WIDTH, RADIUS, TARGET, themedStyles, useStyles } from './theme.ts';

export interface ToastAction {
  label: string;
  run(): unknown;
}

export interface ToastMessage {
  text: string;
  action?: ToastAction;
}

function ToastBody({ text1, isVisible, props }: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const styles = useStyles(sheet);
  // The library keeps a hidden toast mounted off screen, where a keyboard and a screen reader would still find it.
  if (!isVisible) return null;
  const { action } = props;
  return (
    <View role="alert" style={styles.toast}>
      <Text variant="detail" color="ground" style={styles.text}>
        {text1}
      </Text>
      {action && (
        <Pressable
          role="button"
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.run();
          }}
        >
          <Text variant="detail" strong color="accentSoft">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const CONFIG = { plain: (params: ToastConfigParams<{ action?: ToastAction }>) => <ToastBody {...params} /> };

export function ToastHost({ message }: { message: ToastMessage }): ReactNode {
  useEffect(() => {
    const { text, action } = message;
    Toast.show({ type: 'plain', text1: text, props: { action }, visibilityTime: action ? 8000 : 3500 });
  }, [message]);
  // High enough to clear the tab bar and a screen's main button.
  return <Toast type="plain" config={CONFIG} position="bottom" bottomOffset={useSafeAreaInsets().bottom + 88} />;
}

const sheet = themedStyles((colors) => ({
  toast: {
    width: '90%',
    maxWidth: COLUMN_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.block,
    backgroundColor: colors.ink,
  },
  text: { flex: 1, padding: 12 },
  action: { minHeight: TARGET, paddingHorizontal: 12, justifyContent: 'center' },
}));
