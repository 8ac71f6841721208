import { View } from 'react-native';
import { createStyles } from '../../ui';

const HEAD_SIZE = 28;

/** A pin whose tip is at the centre of its parent. Not an `Icon`, whose tip would move with the text size. */
export function PlacementPin() {
  const styles = useStyles();
  return (
    <View style={styles.upperHalf}>
      <View style={styles.head} />
      <View style={styles.needle} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  upperHalf: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderWidth: 9,
    borderRadius: HEAD_SIZE / 2,
    borderColor: colors.ink,
    backgroundColor: colors.surface,
  },
  needle: { width: 3, height: 18, marginTop: -1, backgroundColor: colors.ink },
}));
