import type { Position } from '@aco/domain/contact-links';
import { containsPosition, expandBounds, type Bounds } from '@aco/domain/geo';
import { useEffect, useEffectEvent, useState } from 'react';
import type { MapCamera } from '../../hooks/map-engine';
import { usePlatform, type DevicePosition } from '../../hooks/platform';
import { createFitCamera } from '../../widgets/map/map-canvas';

export const TOWN_ZOOM = 10;
export const CAMERA_DURATION_MS = 400;
const REGION_ZOOM = 9;
const NEARBY_DEGREES = 0.3;
const EUROPE_BOUNDS: Bounds = [-10, 36, 28, 60];

export type MapCameraState = ReturnType<typeof useMapCamera>;

/**
 * Starts on `initialPin`, or else on all of `pinBounds`. In the latter case it then moves to the user's position,
 * if that is known and near the pins, and the map has not been moved yet.
 */
export function useMapCamera(pinBounds: Bounds | null, initialPin: Position | null) {
  const platform = usePlatform();
  const createOverview = () => createFitCamera(pinBounds ?? EUROPE_BOUNDS);
  const [initialCamera] = useState(() => (initialPin ? { center: initialPin, zoom: TOWN_ZOOM } : createOverview()));
  const [camera, setCamera] = useState<MapCamera>(initialCamera);
  const [userPosition, setUserPosition] = useState<Position | null>(null);
  const [isMovedByUser, setMovedByUser] = useState(false);

  const handleFirstPosition = useEffectEvent((position: Position | null) => {
    setUserPosition(position);
    if (!position || initialPin || isMovedByUser || camera !== initialCamera) return;
    if (pinBounds && !containsPosition(expandBounds(pinBounds, NEARBY_DEGREES), position)) return;
    setCamera({ center: position, zoom: REGION_ZOOM, durationMs: CAMERA_DURATION_MS });
  });

  useEffect(() => {
    platform.locate().then(
      (position) => handleFirstPosition(position),
      (error) => platform.device.reportFault(error),
    );
  }, [platform]);

  async function locateUser(): Promise<DevicePosition | null> {
    const position = await platform.locate();
    setUserPosition(position);
    return position;
  }

  const showAllPins = () => setCamera({ ...createOverview(), durationMs: CAMERA_DURATION_MS });
  const markMovedByUser = () => setMovedByUser(true);
  return { camera, setCamera, showAllPins, markMovedByUser, userPosition, locateUser };
}
