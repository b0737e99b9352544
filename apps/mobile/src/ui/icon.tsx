import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, fillOf, styleFor, TONES, type Tone, useTheme } from './theme.ts';

/** Import each from `lucide-react-native/icons/NAME`: the package's root would bundle them all. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** Always decoration: the control around it carries the label. */
export const Icon = memo(function Icon({ glyph: Shape, size = 22, color = 'ink', filled }: IconProps): ReactNode {
  const ink = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Shape size={size} color={ink} fill={filled ? ink : 'none'} />
    </View>
  );
});

export const IconPlate = memo(function IconPlate({
  glyph,
  tone = 'neutral',
  size = 44,
}: IconProps & { tone?: Tone }): ReactNode {
  return (
    <View style={[plateOf(size), fillOf(useTheme().colors[TONES[tone].fill])]}>
      <Icon glyph={glyph} size={size / 2} color={TONES[tone].ink} />
    </View>
  );
});

const plateOf = styleFor((size: number) => ({
  width: size,
  height: size,
  borderRadius: size / 3,
  alignItems: 'center',
  justifyContent: 'center',
}));
