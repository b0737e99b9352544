import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, type Ref, useCallback } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '../i18n/common.ts';
import { IconButton } from './button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { MARGIN, themedStyles, useStyles } from './theme.ts';

interface ScreenProps {
  title: string;
  /** A tab has a large title, no back button, and the tab bar beneath it. */
  tab?: boolean;
  /** Takes the title's place in the bar. */
  bar?: ReactNode;
  actions?: ReactNode;
  /** The main action, pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, tab, bar, actions, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles(sheet);
  const t = common.useT();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  useFocusEffect(useCallback(() => navigation.setOptions({ title }), [navigation, title]));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        role="main"
        style={[
          styles.screen,
          { paddingTop: top, paddingBottom: tab ? 0 : bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <Row gap={2} style={[styles.bar, tab && styles.tabBar]}>
          {!tab && <IconButton glyph={ChevronLeft} label={t('back')} onPress={navigation.goBack} />}
          {bar ?? (
            <Text variant={tab ? 'title' : 'heading'} level={1} numberOfLines={2} style={styles.title}>
              {title}
            </Text>
          )}
          {actions}
        </Row>
        <View style={styles.screen}>{children}</View>
        {footer && (
          <Column inset gap={4} style={styles.footer}>
            {footer}
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

interface PageProps {
  children: ReactNode;
  /** For rows that keep their own margins. */
  edgeToEdge?: boolean;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling content. */
export function Page({ children, edgeToEdge, ref }: PageProps): ReactNode {
  const styles = useStyles(sheet);
  return (
    <ScrollView
      ref={ref}
      // A page of plain text has no control for a keyboard to reach, and must still scroll.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, !edgeToEdge && styles.inset]}
    >
      {children}
    </ScrollView>
  );
}

const sheet = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  bar: { minHeight: 56, paddingLeft: 6, paddingRight: 10, paddingVertical: 4 },
  tabBar: { paddingLeft: MARGIN },
  title: { flex: 1, minWidth: 0 },
  footer: { paddingTop: 8, paddingBottom: 12 },
  page: { paddingTop: 8, paddingBottom: 32 },
  inset: { paddingHorizontal: MARGIN, gap: 24 },
}));
