import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '../i18n/common.ts';
import { Button, IconButton } from './button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { COLUMN_WIDTH, MARGIN, themedStyles, useStyles } from './theme.ts';

// The web's dialog gives the focus to the first element that has any tabindex, even -1.
const NEVER_FOCUSED = (Platform.OS === 'web' ? null : -1) as -1;

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A dialog at the foot of the screen, open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles(sheet);
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={NEVER_FOCUSED} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <Row style={styles.bar}>
            <Text variant="title" level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton glyph={X} color="muted" label={common.useT()('close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm(): unknown;
  onClose(): void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  destructive,
  onConfirm,
  ...frame
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...frame}>
      <Text color="muted">{message}</Text>
      <Column gap={8}>
        <Button
          kind={destructive ? 'danger' : 'main'}
          label={confirmLabel}
          onPress={() => {
            frame.onClose();
            return onConfirm();
          }}
        />
        <Button kind="quiet" label={common.useT()('cancel')} onPress={frame.onClose} />
      </Column>
    </Sheet>
  );
}

const sheet = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '90%',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.raised,
  },
  bar: { paddingLeft: MARGIN, paddingRight: 10, paddingTop: 14, paddingBottom: 4 },
  title: { flex: 1 },
  content: { paddingHorizontal: MARGIN, paddingBottom: MARGIN, gap: 16 },
}));
