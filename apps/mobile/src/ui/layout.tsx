import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text.tsx';
import { fillOf, MARGIN, RADIUS, styleFor, TONES, type Tone, useTheme } from './theme.ts';

interface GroupProps extends ViewProps {
  gap?: number;
  /** Keeps the screen's side margins. */
  inset?: boolean;
}

export function Column({ gap = 0, inset, style, ...rest }: GroupProps): ReactNode {
  return <View style={[gapOf(gap), inset && styles.inset, style]} {...rest} />;
}

export function Row({ gap = 8, wrap, style, ...rest }: GroupProps & { wrap?: boolean }): ReactNode {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

/** A filled block, for what must be read first. */
export function Block({ tone = 'neutral', gap = 8, style, ...rest }: GroupProps & { tone?: Tone }): ReactNode {
  return <Column gap={gap} style={[styles.block, fillOf(useTheme().colors[TONES[tone].fill]), style]} {...rest} />;
}

export function Section({ title, gap = 8, children }: { title: string; gap?: number; children: ReactNode }): ReactNode {
  return (
    <Column gap={gap}>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

/** The grey band between the parts of a long screen. */
export function Band(): ReactNode {
  return <View style={{ height: 10, backgroundColor: useTheme().colors.fill }} />;
}

const gapOf = styleFor((gap: number) => ({ gap }));
const styles = StyleSheet.create({
  inset: { paddingHorizontal: MARGIN },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  block: { borderRadius: RADIUS.block, padding: 16 },
});
