import { expandBounds, type Bounds } from '@aco/domain/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapCamera, MapViewProps } from '../../hooks/map-engine';
import { usePlatform } from '../../hooks/platform';
import { createStyles, LoadingState, radius, space, Text } from '../../ui';
import type { BaseMapState } from './use-base-map';

/** Keeps a single pin from being shown at the maximum zoom. */
const FIT_MARGIN_DEGREES = 0.02;

export const createFitCamera = (bounds: Bounds): MapCamera => ({ bounds: expandBounds(bounds, FIT_MARGIN_DEGREES) });

interface MapCanvasProps extends Omit<MapViewProps, 'baseStyle' | 'onUnavailable'> {
  baseMap: BaseMapState;
  /** Controls, positioned absolutely over the map. */
  children?: ReactNode;
}

/** The base map with `overlays` and the credits that its data's licences require. It fills its parent. */
export function MapCanvas({ baseMap, children, ...viewProps }: MapCanvasProps) {
  const styles = useStyles();
  const { map } = usePlatform();
  if (!baseMap.style) return <LoadingState />;
  return (
    <View style={styles.frame}>
      <map.View {...viewProps} baseStyle={baseMap.style} onUnavailable={baseMap.markUnavailable} />
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2} style={styles.credits}>
        {baseMap.hasStreets ? '© OpenStreetMap · GeoNames' : '© GeoNames · Natural Earth'}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.sunken },
  credits: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: space.xs,
    borderTopRightRadius: radius.sm,
    backgroundColor: colors.surface,
  },
}));
