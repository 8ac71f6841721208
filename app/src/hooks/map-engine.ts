import type { Position } from '@aco/domain/contact-links';
import type { Bounds } from '@aco/domain/geo';
import type {
  CircleLayerSpecification,
  GeoJSONSourceSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';
import type { ComponentType } from 'react';

export const MAX_MAP_ZOOM = 17;
export const MAP_FIT_PADDING = 44;

/** A GeoJSON source and the layers that draw it. `id` and `options` must not change while it is shown. */
export interface MapOverlay {
  id: string;
  geoJson: string;
  options?: Pick<GeoJSONSourceSpecification, 'cluster' | 'clusterRadius' | 'clusterMaxZoom' | 'clusterProperties'>;
  layers: (CircleLayerSpecification | LineLayerSpecification | SymbolLayerSpecification)[];
  onPress?: (press: MapPress) => void;
}

export interface MapPress {
  position: Position;
  /** The overlay's features within a touch target of `position`. */
  features: Feature[];
  source: {
    getClusterExpansionZoom(clusterId: number): Promise<number>;
    getClusterLeaves(clusterId: number, limit: number, offset: number): Promise<Feature[]>;
  };
}

export type MapCamera = ({ bounds: Bounds } | { center: Position; zoom?: number }) & { durationMs?: number };

export interface MapViewProps {
  /** The accessible name. */
  label: string;
  baseStyle: StyleSpecification;
  /** From bottom to top. */
  overlays: MapOverlay[];
  /** The view moves each time this is a new object. */
  camera: MapCamera;
  onMove?: (center: Position) => void;
  /** Called when the user starts to pan or zoom, but not when `camera` moves the view. */
  onUserMoveStart?: () => void;
  /** Called if no map can be drawn, as in a browser without WebGL. */
  onUnavailable: () => void;
}

/** A template has the placeholders `{z}`, `{x}` and `{y}`. */
export interface TileTemplate {
  template: string;
  maxZoom: number;
}

export interface TileLocations {
  /** A URL on the server. */
  remote: TileTemplate;
  /** A file name in `directory` of `device.files`. Null until an area is downloaded. */
  downloaded: (TileTemplate & { directory: string }) | null;
  isOffline: boolean;
}

export interface MapEngine {
  /** Fills its parent. */
  View: ComponentType<MapViewProps>;
  /** The tile URL through which `View` reads the streets. */
  resolveTiles: (locations: TileLocations) => TileTemplate;
}
