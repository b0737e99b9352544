import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { type ColorName, TYPE, useTheme } from './theme.ts';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  strong?: boolean;
  centered?: boolean;
  /** Marks a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function useTextStyle(variant: keyof typeof TYPE, color: ColorName = 'ink'): TextStyle {
  const { colors, textScale } = useTheme();
  const { fontSize, lineHeight, fontWeight } = TYPE[variant];
  return { fontSize: fontSize * textScale, lineHeight: lineHeight * textScale, fontWeight, color: colors[color] };
}

export const Text = memo(function Text({
  variant = 'body',
  color,
  strong,
  centered,
  level,
  style,
  ...rest
}: TextProps): ReactNode {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...(level && { role: 'heading' as const, 'aria-level': level })}
      style={[
        useTextStyle(variant, color),
        { flexShrink: 1 },
        strong && { fontWeight: '600' },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
});
