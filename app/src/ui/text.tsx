import { use } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MaxFontScaleContext } from './appearance';
import { fontFamilies, getMaxFontScale, typography, useColors, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  strong?: boolean;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'ink',
  strong,
  align,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const defaultMaxScale = Math.min(use(MaxFontScaleContext), getMaxFontScale(variant));
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? defaultMaxScale}
      style={[styles[variant], strong && styles.strong, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

/** A formatted number: tabular, right-aligned and never truncated. */
export function Figure({ style, ...props }: Omit<TextProps, 'numberOfLines'>) {
  return <Text align="right" style={[styles.figure, style]} {...props} />;
}

const styles = StyleSheet.create({
  ...typography,
  strong: { fontFamily: fontFamilies.strong },
  figure: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
