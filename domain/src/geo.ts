import type { Position } from './contact-links';

export type Bounds = [west: number, south: number, east: number, north: number];

const EARTH_RADIUS_KM = 6_371;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const getPathLengthKm = (path: readonly Position[]): number =>
  path.reduce((total, position, index) => total + getDistanceKm(path[index - 1] ?? position, position), 0);

/** Null if `positions` is empty. */
export function getBounds(positions: readonly Position[]): Bounds | null {
  if (positions.length === 0) return null;
  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions.map(({ lng }) => lng);
  return [Math.min(...longitudes), Math.min(...latitudes), Math.max(...longitudes), Math.max(...latitudes)];
}

export const expandBounds = ([west, south, east, north]: Bounds, degrees: number): Bounds => [
  Math.max(west - degrees, -180),
  Math.max(south - degrees, -90),
  Math.min(east + degrees, 180),
  Math.min(north + degrees, 90),
];

export const containsPosition = ([west, south, east, north]: Bounds, { lat, lng }: Position): boolean =>
  lng >= west && lng <= east && lat >= south && lat <= north;
