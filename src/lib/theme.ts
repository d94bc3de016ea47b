import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

/** Colours that are the same in both themes. */
const fixedColors = {
  accent: '#FFD500',
  onAccent: '#1C1C1E',
  switchThumb: '#FFFFFF',
  overlayLine: '#FFFFFF',
  overlayHalo: 'rgba(255, 213, 0, 0.32)',
  solar: '#FFD500',
  dcdc: '#2FA38A',
  generator: '#F08A3C',
  alternator: '#9B7FE0',
  other: '#A9A59A',
  draw: '#7FB0EA',
  bandIn3Hours: '#FFB347',
  bandIn6Hours: '#F59468',
};

const lightColors = {
  ...fixedColors,
  background: '#FAF6E9',
  backgroundGlow: '#FBEDB8',
  surface: '#FFFDF7',
  surfaceMuted: '#F1ECDA',
  surfaceRaised: '#FFFDF7',
  highlight: '#FFF0A8',
  border: '#EAE2CC',
  cardBorder: '#FFFFFF',
  controlTrack: '#D9D2BD',
  scrim: 'rgba(20, 15, 5, 0.38)',
  textPrimary: '#1C1C1E',
  textSecondary: '#66645E',
  accentText: '#806000',
  accentTint: '#FFF3C4',
  success: '#1F7A37',
  successTint: '#E3F5E7',
  info: '#0055B3',
  infoTint: '#E5F1FF',
  warning: '#8F4E00',
  warningTint: '#FFEBD2',
  danger: '#B22921',
  dangerTint: '#FFEBE9',
  chartStroke: '#B88700',
  chartWindow: '#FFD500',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...fixedColors,
  background: '#14130F',
  backgroundGlow: '#232838',
  surface: '#211F18',
  surfaceMuted: '#2F2C22',
  surfaceRaised: '#4A4535',
  highlight: '#3A3310',
  border: '#3A362A',
  cardBorder: '#2F2C22',
  controlTrack: '#575241',
  scrim: 'rgba(0, 0, 0, 0.6)',
  textPrimary: '#F7F3E6',
  textSecondary: '#B0AB9B',
  accentText: '#FFD500',
  accentTint: '#3A3310',
  success: '#6FD68C',
  successTint: '#1B3323',
  info: '#8FBEFF',
  infoTint: '#182A42',
  warning: '#FFB866',
  warningTint: '#3D2A10',
  danger: '#FF8A80',
  dangerTint: '#40201D',
  chartStroke: '#FFD500',
  chartWindow: '#8A7408',
};

/** Colours of the illustrations. */
export const artworkColors = {
  sunLight: '#FFE566',
  sunDeep: '#FFC400',
  moon: '#F6EDC4',
  cloud: '#FFFFFF',
  cloudShade: '#ECEBE6',
  overcast: '#C9CCD2',
  overcastShade: '#A9AEB8',
  cellLight: '#48689B',
  cellDeep: '#16233D',
  frame: '#ECE8DC',
  frameEdge: '#B9B4A4',
  metal: '#8F8A7A',
  groundShadow: 'rgba(120, 100, 50, 0.14)',
  casing: '#2B3A57',
  leaf: '#5E9B6B',
  charge: '#6FD68C',
  timber: '#B07A4A',
  canvas: '#F08A3C',
  canvasShade: '#C96A24',
};

/** A tone pairs a text colour with the tint that it has 4.5:1 contrast on. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  solid: { foreground: 'onAccent', background: 'accent' },
  success: { foreground: 'success', background: 'successTint' },
  info: { foreground: 'info', background: 'infoTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 } as const;
export const radii = { tile: 12, control: 16, card: 20, sheet: 28, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** Above this font scale, fixed headers stop growing and decoration makes room for text. */
export const LARGE_FONT_SCALE = 1.3;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semiBold, bold } = fontFamilies;

export const typography = {
  headline: { fontFamily: bold, fontSize: 58, lineHeight: 66, letterSpacing: -2.4 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  metric: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.7 },
  cardTitle: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  small: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

type Theme = {
  isDark: boolean;
  colors: ThemeColors;
  shadows: { card: string; control: string; accent: string };
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0px 6px 18px rgba(140, 122, 75, 0.09)',
    control: '0px 1px 4px rgba(140, 122, 75, 0.22)',
    accent: '0px 4px 12px rgba(217, 160, 0, 0.25)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: {
    card: '0px 6px 18px rgba(0, 0, 0, 0.2)',
    control: '0px 1px 4px rgba(0, 0, 0, 0.3)',
    accent: '0px 4px 12px rgba(0, 0, 0, 0.3)',
  },
};

/** `App` provides the system's theme, so that no text or icon subscribes to it separately. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
