import { View } from 'react-native';
import { createStyles, useColors, type ColorName } from './theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** Clamped to the range 0 to 1. */
  value: number;
  /** The position of a reference tick, from 0 to 1. */
  marker?: number;
  color?: ColorName;
}

const toPercent = (fraction: number) => Math.min(Math.max(fraction, 0), 1) * 100;

export function ProgressBar({ label, value, marker, color = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const percent = toPercent(value);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      {marker !== undefined && <View style={[styles.marker, { left: `${toPercent(marker)}%` }]} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { alignSelf: 'stretch', height: 8, borderRadius: 4, backgroundColor: colors.rule },
  fill: { height: 8, borderRadius: 4 },
  marker: { position: 'absolute', top: -4, width: 2, height: 16, marginLeft: -1, backgroundColor: colors.ink },
}));
