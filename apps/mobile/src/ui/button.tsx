import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { steady } from './steady.tsx';
import { Text } from './text.tsx';
import { type ColorName, RADIUS, useTheme } from './theme.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

const KINDS = {
  main: { ink: 'onAccent', fill: 'accent' },
  tinted: { ink: 'accent', fill: 'accentSoft' },
  quiet: { ink: 'ink', fill: 'fill' },
  plain: { ink: 'accent', fill: undefined },
  danger: { ink: 'ground', fill: 'danger' },
} satisfies Record<string, { ink: ColorName; fill?: ColorName }>;

interface ButtonProps extends TouchableProps {
  label: string;
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  small?: boolean;
  busy?: boolean;
}

export const Button = steady(function Button({
  label,
  kind = 'main',
  glyph,
  small,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { ink, fill } = KINDS[kind];
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, !small && styles.large, fill && { backgroundColor: colors[fill] }, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {glyph && !busy && <Icon glyph={glyph} size={small ? 18 : 20} color={ink} />}
      <Text variant={small ? 'detail' : 'heading'} strong centered color={ink}>
        {label}
      </Text>
    </Touchable>
  );
});

interface IconButtonProps extends TouchableProps {
  label: string;
  glyph: Glyph;
  color?: ColorName;
  filled?: boolean;
}

export const IconButton = steady(function IconButton({
  label,
  glyph,
  color,
  filled,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.icon, style]} {...rest}>
      <Icon glyph={glyph} size={24} color={color} filled={filled} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  large: { minHeight: 54, borderRadius: RADIUS.block },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
