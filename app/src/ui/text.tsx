import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fontFamilies, MAX_FONT_SCALE, typography, useColors, type ColorName } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  strong?: boolean;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'ink', strong, align, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], strong && styles.strong, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

/** Keeps an amount in the millions on one line of a phone. */
const MAX_DISPLAY_FIGURE_SCALE = 1.25;

/** A formatted number: tabular, right-aligned and never truncated. */
export function Figure({ style, ...props }: Omit<TextProps, 'numberOfLines'>) {
  const maxScale = props.variant === 'display' ? MAX_DISPLAY_FIGURE_SCALE : MAX_FONT_SCALE;
  return <Text align="right" maxFontSizeMultiplier={maxScale} style={[styles.figure, style]} {...props} />;
}

const styles = StyleSheet.create({
  ...typography,
  strong: { fontFamily: fontFamilies.strong },
  figure: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
