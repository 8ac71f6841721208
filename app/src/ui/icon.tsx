import { memo } from 'react';
import { View } from 'react-native';
import { useFontScale } from './appearance';
import { icons, type IconName } from './icons';
import { useColors, type ColorName } from './theme';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Icons grow with the text, but must still fit a touch target. */
const MAX_ICON_SCALE = 1.3;

/** Decorative: the control or text beside it supplies the accessible name. */
export const Icon = memo(function Icon({ name, color = 'ink', size = 20 }: IconProps) {
  const colors = useColors();
  const scale = Math.min(useFontScale(), MAX_ICON_SCALE);
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={Math.round(size * scale)} strokeWidth={size < 18 ? 2.25 : 1.75} />
    </View>
  );
});
