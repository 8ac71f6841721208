import { use } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MaxFontScaleContext, useFontScale } from './appearance';
import { insertEmailBreaks } from './insert-email-breaks';
import { fontFamilies, getMaxFontScale, typography, useColors, type ColorName } from './theme';

/** From this text size, most email addresses are wider than a phone. */
const MIN_EMAIL_BREAK_FONT_SCALE = 1.5;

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
  selectable,
  style,
  children,
  ...props
}: TextProps) {
  const colors = useColors();
  const defaultMaxScale = Math.min(use(MaxFontScaleContext), getMaxFontScale(variant));
  const isLarge = useFontScale() >= MIN_EMAIL_BREAK_FONT_SCALE;
  const content = isLarge && typeof children === 'string' ? insertEmailBreaks(children) : children;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? defaultMaxScale}
      // A copied address would keep the invisible breaks, and be invalid.
      selectable={content === children && selectable}
      style={[styles[variant], strong && styles.strong, { color: colors[color], textAlign: align }, style]}
      {...props}
    >
      {content}
    </NativeText>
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
