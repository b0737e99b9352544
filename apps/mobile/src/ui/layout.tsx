import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text.tsx';
import { MARGIN, RADIUS, TONES, type Tone, useTheme } from './theme.ts';

interface GroupProps extends ViewProps {
  gap?: number;
  /** Keeps the screen's side margins. */
  inset?: boolean;
}

export function Column({ gap = 0, inset, style, ...rest }: GroupProps): ReactNode {
  return <View style={[{ gap }, inset && { paddingHorizontal: MARGIN }, style]} {...rest} />;
}

export function Row({ gap = 8, wrap, style, ...rest }: GroupProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...rest}
    />
  );
}

/** A filled block, for what must be read first. */
export function Block({ tone = 'neutral', gap = 8, style, ...rest }: GroupProps & { tone?: Tone }): ReactNode {
  const backgroundColor = useTheme().colors[TONES[tone].fill];
  return <Column gap={gap} style={[{ backgroundColor, borderRadius: RADIUS.block, padding: 16 }, style]} {...rest} />;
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
