import { memo } from 'react';
import { View } from 'react-native';
import { icons, type IconName } from './icons';
import { useColors, type ColorName } from './theme';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it supplies the accessible name. */
export const Icon = memo(function Icon({ name, color = 'ink', size = 20 }: IconProps) {
  const colors = useColors();
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={size < 18 ? 2.25 : 1.75} />
    </View>
  );
});
