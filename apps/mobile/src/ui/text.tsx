import { perValue } from '@consumer-safety/core/search/per-value';
import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet, type TextStyle } from 'react-native';
import { type ColorName, styleFor, TYPE, useTheme } from './theme.ts';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  strong?: boolean;
  centered?: boolean;
  /** Marks a heading for screen readers. */
  level?: 1 | 2 | 3;
}

function sizeOf(variant: keyof typeof TYPE, textScale: number): TextStyle {
  const { fontSize, lineHeight, fontWeight } = TYPE[variant];
  return { fontSize: fontSize * textScale, lineHeight: lineHeight * textScale, fontWeight };
}

export function useTextStyle(variant: keyof typeof TYPE, color: ColorName = 'ink'): TextStyle {
  const { colors, textScale } = useTheme();
  return { ...sizeOf(variant, textScale), color: colors[color] };
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'ink',
  strong,
  centered,
  level,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors, textScale } = useTheme();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...(level && { role: 'heading' as const, 'aria-level': level })}
      style={[
        sizes(textScale)(variant),
        ink(colors[color]),
        strong && styles.strong,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
});

const sizes = perValue((textScale: number) =>
  styleFor((variant: keyof typeof TYPE) => ({ ...sizeOf(variant, textScale), flexShrink: 1 })),
);
const ink = styleFor((color: string) => ({ color }));
const styles = StyleSheet.create({ strong: { fontWeight: '600' }, centered: { textAlign: 'center' } });
