import { palettes, type Palette } from '@aco/domain/palette';
import { PixelRatio, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';
import { MAX_FONT_SCALE, useScheme } from './appearance';

export type ColorName = keyof Palette;
export type Tone = 'neutral' | 'accent' | 'good' | 'warn' | 'bad';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 4, md: 8, lg: 16, round: 999 } as const;
export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 760;

export const fontFamilies = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold' } as const;

export const typography = {
  display: { fontFamily: fontFamilies.strong, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.strong, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.strong, fontSize: 17, lineHeight: 23, letterSpacing: -0.1 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** Keeps an amount in the millions, or a long word of a title, on one line of a phone. */
const MAX_FONT_SIZE = 35;

export const getMaxFontScale = (variant: keyof typeof typography): number =>
  MAX_FONT_SIZE / typography[variant].fontSize;

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'muted', background: 'sunken' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  good: { foreground: 'good', background: 'goodSoft' },
  warn: { foreground: 'warn', background: 'warnSoft' },
  bad: { foreground: 'bad', background: 'badSoft' },
};

export const useColors = (): Palette => palettes[useScheme()];

/** Builds the light and dark style sheets once, and returns the hook that selects between them. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** A growing child of a wrapping row. The row wraps before the child gets narrower than `minWidth` at 100% text size. */
export const createFlexStyle = (minWidth: number) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: minWidth * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE),
});

type Breakpoint = 'compact' | 'medium' | 'wide';

export function useBreakpoint(): Breakpoint {
  const { width } = useWindowDimensions();
  if (width >= 900) return 'wide';
  return width >= 600 ? 'medium' : 'compact';
}

/** True on a phone in landscape. */
export const useIsShortWindow = (): boolean => useWindowDimensions().height < 500;

export function useIsLandscapePhone(): boolean {
  const breakpoint = useBreakpoint();
  return useIsShortWindow() && breakpoint === 'medium';
}
