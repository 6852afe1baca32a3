import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet, type TextStyle } from 'react-native';
import { createStore } from 'zustand/vanilla';

const lightColors = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  surfaceMuted: '#EAECF0',
  surfaceRaised: '#FFFFFF',
  separator: '#E3E6EB',
  text: '#12151B',
  textSecondary: '#5B6372',
  accent: '#2457E6',
  onAccent: '#FFFFFF',
  success: '#12733F',
  warning: '#965504',
  danger: '#C82828',
  violet: '#7440D6',
  teal: '#0B7285',
  orange: '#B8460B',
  pink: '#BE2A6E',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#0C0E12',
  surface: '#171A21',
  surfaceMuted: '#242832',
  surfaceRaised: '#3A404E',
  separator: '#272B35',
  text: '#F1F3F7',
  textSecondary: '#9BA3B2',
  accent: '#84A6FF',
  onAccent: '#0C0E12',
  success: '#56D08E',
  warning: '#F2B94F',
  danger: '#FF8080',
  violet: '#BFA0FF',
  teal: '#5AD0E0',
  orange: '#FF9D66',
  pink: '#FF8FC0',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
/** Forms and cards stop growing at this width. */
export const MAX_CONTENT_WIDTH = 680;
/** Bottom padding that lets scrolling content clear the floating transfer bar. */
export const FLOATING_BAR_CLEARANCE = 88;
export const MAX_FONT_SCALE = 2;
export const MONO_FONT_FAMILY = 'JetBrainsMono';
export const FLOATING_SHADOW = '0 6px 24px rgba(12, 14, 18, 0.18)';

export const radii = { tile: 10, field: 12, button: 14, card: 16, sheet: 26 };

export const typography = {
  largeTitle: { fontSize: 32, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 20, fontWeight: '700', letterSpacing: -0.3 },
  body: { fontSize: 16 },
  bodyStrong: { fontSize: 16, fontWeight: '600' },
  label: { fontSize: 13, fontWeight: '600' },
  metadata: { fontSize: 13, fontVariant: ['tabular-nums'] },
  badge: { fontSize: 11, fontWeight: '600' },
  mono: { fontFamily: MONO_FONT_FAMILY, fontSize: 15 },
  monoSmall: { fontFamily: MONO_FONT_FAMILY, fontSize: 13 },
} satisfies Record<string, TextStyle>;

/** Returns the six-digit hexadecimal `color` with an alpha channel. */
export function getTint(color: string, opacity = 0.13): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

function getSystemTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? darkTheme : lightTheme;
}

// One subscription serves every component, so that all of them change together.
const themeStore = createStore(getSystemTheme);
Appearance.addChangeListener(() => themeStore.setState(getSystemTheme(), true));

export function useTheme(): Theme {
  return useSyncExternalStore(themeStore.subscribe, themeStore.getState);
}

/** Returns a hook that selects the style sheet of the current color scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(lightColors));
  const darkStyles = StyleSheet.create(getStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
