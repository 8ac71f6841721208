import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
  type CameraRef,
  type GeoJSONSourceRef,
  type InitialViewState,
  type LngLat,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState } from 'react';
import {
  MAP_FIT_PADDING,
  MAX_MAP_ZOOM,
  type MapCamera,
  type MapEngine,
  type MapOverlay,
  type MapViewProps,
} from '../../hooks/map-engine';
import { getDirectory } from './files';

const toPosition = ([lng, lat]: LngLat) => ({ lat, lng });
const toPadding = (size: number) => ({ top: size, right: size, bottom: size, left: size });

function toViewState(camera: MapCamera): InitialViewState {
  if ('bounds' in camera) return { bounds: camera.bounds, padding: toPadding(MAP_FIT_PADDING) };
  return { center: [camera.center.lng, camera.center.lat], zoom: camera.zoom };
}

function Overlay({ id, geoJson, options, layers, onPress }: MapOverlay) {
  const sourceRef = useRef<GeoJSONSourceRef>(null);
  return (
    <GeoJSONSource
      ref={sourceRef}
      id={id}
      data={geoJson}
      {...options}
      onPress={
        onPress &&
        (({ nativeEvent: { features, lngLat } }) => {
          if (sourceRef.current) onPress({ features, position: toPosition(lngLat), source: sourceRef.current });
        })
      }
    >
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
}

function MapView({ label, baseStyle, overlays, camera, onMove, onUserMoveStart, onUnavailable }: MapViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState(() => toViewState(camera));
  const [isLoaded, setLoaded] = useState(false);

  useEffect(() => {
    // The camera is attached to the map only once the style has loaded.
    if (isLoaded)
      void cameraRef.current?.setStop({
        ...toViewState(camera),
        duration: camera.durationMs ?? 0,
        easing: camera.durationMs ? 'ease' : undefined,
      });
  }, [camera, isLoaded]);

  return (
    <NativeMap
      accessibilityLabel={label}
      mapStyle={baseStyle}
      // A SurfaceView does not follow screen transitions.
      androidView="texture"
      // The credits are drawn by the caller.
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setLoaded(true)}
      onDidFailLoadingMap={onUnavailable}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onUserMoveStart?.()}
      onRegionDidChange={({ nativeEvent }) => onMove?.(toPosition(nativeEvent.center))}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={MAX_MAP_ZOOM} />
      {overlays.map((overlay) => (
        <Overlay key={overlay.id} {...overlay} />
      ))}
    </NativeMap>
  );
}

export const mapEngine: MapEngine = {
  View: MapView,

  // A source has one URL and no fallback. MapLibre reads file:// URLs, and draws nothing for a missing file.
  resolveTiles({ remote, downloaded, isOffline }) {
    if (!isOffline || !downloaded) return remote;
    // Appended as text, because a path join would percent-encode the placeholders.
    const directoryUri = getDirectory(downloaded.directory).uri.replace(/\/$/, '');
    return { template: `${directoryUri}/${downloaded.template}`, maxZoom: downloaded.maxZoom };
  },
};
