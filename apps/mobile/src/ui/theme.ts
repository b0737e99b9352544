import { perValue } from '@consumer-safety/core/search/per-value';
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

const light = {
  ground: '#FFFFFF',
  raised: '#FFFFFF',
  fill: '#F2F4F7',
  line: '#E1E5EB',
  outline: '#7D8896',
  ink: '#171C24',
  muted: '#5B6675',
  accent: '#1D5BD6',
  accentSoft: '#E9F0FE',
  onAccent: '#FFFFFF',
  danger: '#C0271D',
  dangerSoft: '#FDEEEC',
  caution: '#855000',
  cautionSoft: '#FFF4DB',
  scrim: '#171C2499',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#14171C',
  raised: '#1B1F26',
  fill: '#22272F',
  line: '#2F3540',
  outline: '#7D8896',
  ink: '#F1F3F6',
  muted: '#A3ADBB',
  accent: '#86AEFF',
  accentSoft: '#1A2A47',
  onAccent: '#0D1B36',
  danger: '#FF9088',
  dangerSoft: '#3A1E1D',
  caution: '#F5C266',
  cautionSoft: '#352A12',
  scrim: '#000000B3',
};

export const PALETTES = { light, dark };

export const TYPE = {
  display: { fontSize: 26, lineHeight: 35, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  detail: { fontSize: 14, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const;

export const MARGIN = 20;
export const TARGET = 44;
export const RADIUS = { control: 12, block: 16, pill: 999 };
/** On a tablet or a desktop the app stays one readable column. */
export const COLUMN_WIDTH = 680;

export type Tone = 'neutral' | 'accent' | 'danger' | 'caution';

export const TONES: Record<Tone, { ink: ColorName; fill: ColorName }> = {
  neutral: { ink: 'muted', fill: 'fill' },
  accent: { ink: 'accent', fill: 'accentSoft' },
  danger: { ink: 'danger', fill: 'dangerSoft' },
  caution: { ink: 'caution', fill: 'cautionSoft' },
};

export interface Theme {
  colors: Colors;
  textScale: number;
}

export const ThemeContext = createContext<Theme>({ colors: light, textScale: 1 });

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export type ThemedStyles<T> = (colors: Colors) => T;

/** Styles that depend on the palette. Each palette's sheet is made once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: ThemedStyles<T>): ThemedStyles<T> {
  return perValue((colors) => StyleSheet.create(build(colors)));
}

/** A style that takes one of a few values. On the web it becomes a class, where an inline one is converted at every draw. */
export function styleFor<Value, Style extends TextStyle>(build: (value: Value) => Style): (value: Value) => Style {
  return perValue((value) => StyleSheet.create({ style: build(value) }).style);
}

export const fillOf = styleFor((backgroundColor: string) => ({ backgroundColor }));

export function useStyles<T>(styles: ThemedStyles<T>): T {
  return styles(useTheme().colors);
}
