import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, useColors } from './theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof space;
  padding?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap, padding, align, justify, fill, style, ...props }: FlexProps) {
  const layout: ViewStyle = {
    gap: gap && space[gap],
    padding: padding && space[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fill && { flex: 1 }, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: FlexProps & { wrap?: boolean }) {
  return <Column align="center" style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]} {...props} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().rule }} />;
}
