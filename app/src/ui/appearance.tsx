import { createContext, use, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

interface Appearance {
  scheme: 'light' | 'dark';
  /** The device's text size, from 1 to `MAX_FONT_SCALE`. */
  fontScale: number;
}

export const MAX_FONT_SCALE = 2;
/** For bars that do not scroll, which would otherwise leave no room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;

const AppearanceContext = createContext<Appearance>({ scheme: 'light', fontScale: 1 });

/** Limits the growth of every `Text` and input below it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** The app's only subscription to the colour scheme, so that all components change in the same render. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const appearance = useMemo<Appearance>(() => ({ scheme, fontScale }), [scheme, fontScale]);
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

export const useScheme = () => use(AppearanceContext).scheme;

export const useFontScale = () => use(AppearanceContext).fontScale;
