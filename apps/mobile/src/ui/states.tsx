import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { common } from '../i18n/common.ts';
import { Button } from './button.tsx';
import { type Glyph, IconPlate } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { themedStyles, useStyles } from './theme.ts';

const SKELETON_WIDTHS = ['82%', '64%', '74%', '58%'] as const;

export function LoadingState(): ReactNode {
  const styles = useStyles(sheet);
  return (
    <Column inset gap={28} role="progressbar" aria-label={common.useT()('loading')} style={styles.loading}>
      {SKELETON_WIDTHS.map((width) => (
        <Row key={width} gap={14}>
          <View style={styles.plate} />
          <Column gap={8} style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, { width: '40%' }]} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  /** What to do next. */
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ glyph, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <Column inset gap={12} style={useStyles(sheet).empty}>
      <IconPlate glyph={glyph} size={60} />
      <Column gap={4} role="status">
        <Text variant="heading" level={2} centered>
          {title}
        </Text>
        <Text variant="detail" color="muted" centered>
          {hint}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export function ErrorState({ onRetry, hint }: { onRetry(): unknown; hint?: string }): ReactNode {
  const t = common.useT();
  return (
    <EmptyState glyph={CloudOff} title={t('loadFailed')} hint={hint ?? t('loadFailedHint')}>
      <Button small kind="tinted" label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const sheet = themedStyles((colors) => ({
  loading: { paddingVertical: 16 },
  plate: { width: 44, height: 44, borderRadius: 15, backgroundColor: colors.fill },
  lines: { flex: 1 },
  line: { height: 14, borderRadius: 7, backgroundColor: colors.fill },
  empty: { alignItems: 'center', paddingVertical: 36 },
}));
