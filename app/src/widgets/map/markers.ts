import type { Position } from '@aco/domain/contact-links';
import { getDistanceKm } from '@aco/domain/geo';
import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';
import type { MapPress } from '../../hooks/map-engine';
import { fontFamilies } from '../../ui';

type SymbolLayout = NonNullable<SymbolLayerSpecification['layout']>;

interface Marker {
  position: Position;
  properties: Record<string, unknown>;
}

export const createPointFeature = ({ lat, lng }: Position, properties = {}): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties,
});

export const serializeFeatures = (features: Feature[]): string =>
  JSON.stringify({ type: 'FeatureCollection', features });

/** The text inside a marker. It is always drawn, and its padding keeps town names off the marker. */
export const createMarkerText = (text: SymbolLayout['text-field']): SymbolLayout => ({
  'text-field': text,
  'text-font': [fontFamilies.strong],
  'text-size': 13,
  'text-padding': 4,
  'text-allow-overlap': true,
});

/** The point feature that is nearest to the press. */
export function findPressedMarker(press: MapPress): Marker | undefined {
  const markers = press.features.flatMap(({ geometry, properties }): Marker[] => {
    if (geometry.type !== 'Point') return [];
    const [lng = 0, lat = 0] = geometry.coordinates;
    return [{ position: { lat, lng }, properties: properties ?? {} }];
  });
  const getDistance = ({ position }: Marker) => getDistanceKm(position, press.position);
  return markers.sort((first, second) => getDistance(first) - getDistance(second))[0];
}
