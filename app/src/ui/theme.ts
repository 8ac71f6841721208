import { palettes, type Palette } from '@aco/domain/palette';
import { PixelRatio, StyleSheet, useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';

export type ColorName = keyof Palette;
export type Tone = 'neutral' | 'accent' | 'good' | 'warn' | 'bad';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 4, md: 8, lg: 16 } as const;
export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 760;
export const MAX_FONT_SCALE = 2;
/** For bars that do not scroll, which would otherwise leave no room for the content. */
export const MAX_BAR_FONT_SCALE = 1.5;

export const fontFamilies = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold' } as const;

export const typography = {
  display: { fontFamily: fontFamilies.strong, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.strong, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.strong, fontSize: 17, lineHeight: 23, letterSpacing: -0.1 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'muted', background: 'sunken' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  good: { foreground: 'good', background: 'goodSoft' },
  warn: { foreground: 'warn', background: 'warnSoft' },
  bad: { foreground: 'bad', background: 'badSoft' },
};

export const useScheme = (): 'light' | 'dark' => (useColorScheme() === 'dark' ? 'dark' : 'light');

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

export type Breakpoint = 'compact' | 'medium' | 'wide';

export function useBreakpoint(): Breakpoint {
  const { width } = useWindowDimensions();
  if (width >= 900) return 'wide';
  return width >= 600 ? 'medium' : 'compact';
}

/** True on a phone in landscape. */
export const useIsShortWindow = (): boolean => useWindowDimensions().height < 500;
