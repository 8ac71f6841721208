import type { Position } from '@aco/domain/contact-links';
import type { Palette } from '@aco/domain/palette';
import type { FilterSpecification } from '@maplibre/maplibre-react-native';
import { MAX_MAP_ZOOM, type MapOverlay } from '../../hooks/map-engine';
import { createMarkerText, createPointFeature, serializeFeatures } from '../../widgets/map/markers';

const BADGE_OFFSET: [number, number] = [14, -14];

const isCluster: FilterSpecification = ['has', 'point_count'];
const isPin: FilterSpecification = ['!', ['has', 'point_count']];
const isOverdueCluster: FilterSpecification = ['all', ['has', 'point_count'], ['>', ['get', 'overdue'], 0]];
const isOverduePin: FilterSpecification = ['all', ['!', ['has', 'point_count']], ['>', ['get', 'overdue'], 0]];

/** An overdue pin, and a cluster that contains one, carry an exclamation mark as well as the colour. */
export function createPinOverlay(geoJson: string, colors: Palette): MapOverlay {
  const source = 'pins';
  const stroke = { 'circle-stroke-color': colors.surface, 'circle-stroke-width': 2 };
  const textPaint = { 'text-color': colors.onAccent };
  return {
    id: source,
    geoJson,
    options: {
      cluster: true,
      clusterRadius: 44,
      // Pins at one position stay a cluster at every zoom, and open as a list.
      clusterMaxZoom: MAX_MAP_ZOOM,
      // The iOS library does not accept the short form of the reducer.
      clusterProperties: {
        overdue: [
          ['+', ['accumulated'], ['get', 'overdue']],
          ['get', 'overdue'],
        ],
      },
    },
    layers: [
      {
        id: 'clusters',
        type: 'circle',
        source,
        filter: isCluster,
        paint: {
          ...stroke,
          'circle-color': colors.accent,
          'circle-radius': ['step', ['get', 'point_count'], 15, 10, 17, 100, 19, 1_000, 22],
        },
      },
      {
        id: 'cluster-counts',
        type: 'symbol',
        source,
        filter: isCluster,
        layout: createMarkerText(['to-string', ['get', 'point_count']]),
        paint: textPaint,
      },
      {
        id: 'cluster-badges',
        type: 'circle',
        source,
        filter: isOverdueCluster,
        paint: { ...stroke, 'circle-color': colors.bad, 'circle-radius': 7, 'circle-translate': BADGE_OFFSET },
      },
      {
        id: 'cluster-marks',
        type: 'symbol',
        source,
        filter: isOverdueCluster,
        layout: { ...createMarkerText('!'), 'text-size': 11, 'text-padding': 0 },
        paint: { ...textPaint, 'text-translate': BADGE_OFFSET },
      },
      {
        id: 'pins',
        type: 'circle',
        source,
        filter: isPin,
        paint: {
          ...stroke,
          'circle-color': ['case', ['>', ['get', 'overdue'], 0], colors.bad, colors.accent],
          'circle-radius': 9,
        },
      },
      {
        id: 'pin-marks',
        type: 'symbol',
        source,
        filter: isOverduePin,
        layout: createMarkerText('!'),
        paint: textPaint,
      },
    ],
  };
}

/** A ring at `position`, or nothing if it is null. */
export function createRingOverlay(id: string, position: Position | null, color: string, radius: number): MapOverlay {
  const paint = {
    'circle-radius': radius,
    'circle-color': color,
    'circle-opacity': 0.2,
    'circle-stroke-color': color,
    'circle-stroke-width': 3,
  };
  return {
    id,
    geoJson: serializeFeatures(position ? [createPointFeature(position)] : []),
    layers: [{ id, type: 'circle', source: id, paint }],
  };
}
