import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map as BrowserMap, MapMouseEvent, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  MAP_FIT_PADDING,
  MAX_MAP_ZOOM,
  type MapCamera,
  type MapEngine,
  type MapOverlay,
  type MapViewProps,
} from '../../hooks/map-engine';
import { MIN_TARGET_SIZE } from '../../ui';
import { loadMapLibre, resolveTiles, STYLESHEET_URL } from './load-maplibre';

const HIT_RADIUS = MIN_TARGET_SIZE / 2;

function mergeStyle(baseStyle: StyleSpecification, overlays: MapOverlay[]): StyleSpecification {
  const sources = { ...baseStyle.sources };
  for (const { id, geoJson, options } of overlays) {
    sources[id] = { type: 'geojson', data: JSON.parse(geoJson) as FeatureCollection, ...options };
  }
  return { ...baseStyle, sources, layers: [...baseStyle.layers, ...overlays.flatMap(({ layers }) => layers)] };
}

type MapContent = Pick<MapViewProps, 'baseStyle' | 'overlays'>;

const serializeLayout = (overlays: MapOverlay[]) =>
  JSON.stringify(overlays.map(({ id, options, layers }) => [id, options, layers]));

/** `setStyle` clones and compares the features of every source, so a change of data alone goes to its own source. */
function updateContent(map: BrowserMap, { baseStyle, overlays }: MapContent, previous: MapContent | null): void {
  const isSameLayout =
    previous?.baseStyle === baseStyle && serializeLayout(previous.overlays) === serializeLayout(overlays);
  if (!isSameLayout || !overlays.every(({ id }) => map.getSource(id))) {
    map.setStyle(mergeStyle(baseStyle, overlays));
    return;
  }
  for (const [index, { id, geoJson }] of overlays.entries()) {
    if (geoJson === previous.overlays[index]?.geoJson) continue;
    void map.getSource<GeoJSONSource>(id)?.setData(JSON.parse(geoJson) as FeatureCollection);
  }
}

function moveCamera(map: BrowserMap, camera: MapCamera): void {
  const duration = camera.durationMs ?? 0;
  // A panel may have changed the container's size in the same render, and a later resize would end the animation.
  map.resize();
  if ('bounds' in camera) map.fitBounds(camera.bounds, { padding: MAP_FIT_PADDING, duration, linear: true });
  else map.easeTo({ center: camera.center, zoom: camera.zoom ?? map.getZoom(), duration });
}

function dispatchPress({ target: map, point, lngLat }: MapMouseEvent, overlays: MapOverlay[]): void {
  const hits = map.queryRenderedFeatures([
    [point.x - HIT_RADIUS, point.y - HIT_RADIUS],
    [point.x + HIT_RADIUS, point.y + HIT_RADIUS],
  ]);
  for (const { id, onPress } of overlays) {
    const features = hits.filter((feature) => feature.source === id);
    const source = map.getSource<GeoJSONSource>(id);
    if (source && features.length > 0) onPress?.({ features, position: lngLat, source });
  }
}

/** Creates an empty map, which is removed when `signal` aborts. Rejects if the browser has no WebGL. */
async function createMap(container: HTMLElement, signal: AbortSignal): Promise<BrowserMap> {
  const library = await loadMapLibre();
  signal.throwIfAborted();
  const map = new library.Map({
    container,
    style: { version: 8, sources: {}, layers: [] },
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
  });
  signal.addEventListener('abort', () => map.remove());
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // A tile that fails to load is ordinary offline.
  map.on('error', (event) => 'tile' in event || console.error(event.error));
  await map.once('style.load');
  return map;
}

function MapView({ label, baseStyle, overlays, camera, onMove, onUserMoveStart, onUnavailable }: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const contentRef = useRef<MapContent>(null);
  const [map, setMap] = useState<BrowserMap | null>(null);
  const handleClick = useEffectEvent((event: MapMouseEvent) => dispatchPress(event, overlays));
  const handleMove = useEffectEvent((movedMap: BrowserMap) => onMove?.(movedMap.getCenter().wrap()));
  const handleUserMoveStart = useEffectEvent(() => onUserMoveStart?.());
  const handleFailure = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!containerRef.current) return;
    const abortController = new AbortController();
    createMap(containerRef.current, abortController.signal).then(
      (createdMap) => {
        createdMap.on('click', (event) => handleClick(event));
        createdMap.on('movestart', (event) => event.originalEvent && handleUserMoveStart());
        createdMap.on('moveend', () => handleMove(createdMap));
        setMap(createdMap);
      },
      () => abortController.signal.aborted || handleFailure(),
    );
    return () => abortController.abort();
  }, []);

  useEffect(() => {
    if (!map) return;
    updateContent(map, { baseStyle, overlays }, contentRef.current);
    contentRef.current = { baseStyle, overlays };
  }, [map, baseStyle, overlays]);
  useEffect(() => void (map && moveCamera(map, camera)), [map, camera]);
  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);

  return (
    <>
      <link rel="stylesheet" href={STYLESHEET_URL} />
      <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />
    </>
  );
}

export const mapEngine: MapEngine = { View: MapView, resolveTiles };
