import { getBounds, type Bounds } from '@aco/domain/geo';
import type { Palette } from '@aco/domain/palette';
import { isOnRoute } from '@aco/domain/tour-stops';
import type { Feature } from 'geojson';
import { useMemo } from 'react';
import type { CustomerRef } from '../../core/customers/find-customer';
import type { StopDetail } from '../../core/tours/tour-detail';
import type { MapOverlay, MapPress } from '../../hooks/map-engine';
import { useTexts } from '../../i18n';
import { useColors } from '../../ui';
import { createFitCamera, MapCanvas } from '../../widgets/map/map-canvas';
import { createMarkerText, createPointFeature, findPressedMarker, serializeFeatures } from '../../widgets/map/markers';
import type { BaseMapState } from '../../widgets/map/use-base-map';
import { tourTexts } from './texts';

function createRouteFeatures(stops: StopDetail[]): Feature[] {
  const markers = stops.flatMap(({ customer, state, pin }, index) => {
    if (!pin) return [];
    // Stops at one position share the marker of the first.
    const stacked = stops.filter((stop) => stop.pin?.lat === pin.lat && stop.pin.lng === pin.lng);
    const label = `${index + 1}${stacked.length > 1 ? '+' : ''}`;
    return stacked[0]?.customer === customer ? [createPointFeature(pin, { customer, state, label, index })] : [];
  });
  const coordinates = stops.filter(isOnRoute).map(({ pin }) => [pin.lng, pin.lat]);
  const line: Feature = { type: 'Feature', geometry: { type: 'LineString', coordinates }, properties: {} };
  return coordinates.length > 1 ? [line, ...markers] : markers;
}

function createRouteOverlay(stops: StopDetail[], colors: Palette): MapOverlay {
  const source = 'route';
  return {
    id: source,
    geoJson: serializeFeatures(createRouteFeatures(stops)),
    layers: [
      {
        id: 'route-line',
        type: 'line',
        source,
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colors.accent, 'line-width': 3 },
      },
      {
        id: 'route-stops',
        layout: { 'circle-sort-key': ['-', 0, ['get', 'index']] },
        type: 'circle',
        source,
        filter: ['has', 'label'],
        paint: {
          'circle-radius': 13,
          'circle-color': ['match', ['get', 'state'], 'visited', colors.good, 'skipped', colors.muted, colors.accent],
          'circle-stroke-color': colors.surface,
          'circle-stroke-width': 2,
        },
      },
      {
        id: 'route-numbers',
        type: 'symbol',
        source,
        filter: ['has', 'label'],
        // Where markers overlap, the earlier stop is on top and only its number is drawn.
        layout: { ...createMarkerText(['get', 'label']), 'text-allow-overlap': false, 'text-padding': 1 },
        paint: { 'text-color': colors.onAccent },
      },
    ],
  };
}

/** Null if no stop has a pin. */
export const getStopBounds = (stops: StopDetail[]): Bounds | null => getBounds(stops.flatMap(({ pin }) => pin ?? []));

interface RouteMapProps {
  baseMap: BaseMapState;
  stops: StopDetail[];
  bounds: Bounds;
  onOpenStop: (ref: CustomerRef) => void;
}

export function RouteMap({ baseMap, stops, bounds, onOpenStop }: RouteMapProps) {
  const t = useTexts(tourTexts);
  const colors = useColors();
  const [west, south, east, north] = bounds;
  const camera = useMemo(() => createFitCamera([west, south, east, north]), [west, south, east, north]);

  const overlays = useMemo(() => {
    function handlePress(press: MapPress) {
      const marker = findPressedMarker(press);
      if (marker) onOpenStop(String(marker.properties.customer));
    }
    return [{ ...createRouteOverlay(stops, colors), onPress: handlePress }];
  }, [stops, colors, onOpenStop]);

  return <MapCanvas label={t('mapLabel')} baseMap={baseMap} overlays={overlays} camera={camera} />;
}
