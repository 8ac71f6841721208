import type { Position } from '@aco/domain/contact-links';
import { getDistanceKm } from '@aco/domain/geo';
import { useRef, useState } from 'react';
import type { CustomerRef } from '../../core/customers/find-customer';
import type { MapCustomer } from '../../core/map/pins';
import { savePin } from '../../core/map/save-pin';
import { useAccount } from '../../hooks/account';
import { useAction } from '../../hooks/use-action';
import { useTexts } from '../../i18n';
import { useToast } from '../../ui';
import type { BaseMapState } from '../../widgets/map/use-base-map';
import { mapTexts } from './texts';
import { TOWN_ZOOM, type MapCameraState } from './use-map-camera';

const STREET_ZOOM = 16;
const MIN_MOVE_KM = 0.002;
const MAX_POSITION_ERROR_METERS = 200;

interface ActivePlacement {
  ref: CustomerRef;
  hint: 'adjustHint' | 'moveHint' | 'locationHint';
  /** The map's initial centre unless the user's position is precise. Saving it would make a guess an exact pin. */
  unconfirmedCenter: Position | null;
}

export type PinPlacement = ReturnType<typeof usePinPlacement>;

/** "Set pin here": proposes the user's position, lets the user move the map, and stores nothing until `save`. */
export function usePinPlacement(customer: MapCustomer | null, baseMap: BaseMapState, cameraState: MapCameraState) {
  const t = useTexts(mapTexts);
  const account = useAccount();
  const showToast = useToast();
  const [active, setActive] = useState<ActivePlacement | null>(null);
  const positionRef = useRef<Position | null>(null);
  if (active && active.ref !== customer?.ref) setActive(null);

  const start = useAction(async () => {
    if (!customer) return;
    const userPosition = await cameraState.locateUser();
    const isPrecise = userPosition !== null && userPosition.accuracyMeters <= MAX_POSITION_ERROR_METERS;
    if (!isPrecise && baseMap.isUnavailable) return showToast({ message: t('noLocation') });

    const center = userPosition ?? customer.pin;
    if (center) {
      positionRef.current = center;
      cameraState.setCamera({ center, zoom: baseMap.hasStreets ? STREET_ZOOM : TOWN_ZOOM });
    }
    const locatedHint = baseMap.isUnavailable ? 'locationHint' : 'adjustHint';
    setActive({
      ref: customer.ref,
      hint: isPrecise ? locatedHint : 'moveHint',
      unconfirmedCenter: isPrecise ? null : positionRef.current,
    });
  });

  const save = useAction(async () => {
    if (!active) return;
    const position = positionRef.current;
    if (!position || (active.unconfirmedCenter && getDistanceKm(active.unconfirmedCenter, position) < MIN_MOVE_KM)) {
      return showToast({ message: t('moveFirst') });
    }
    const result = await savePin(account, active.ref, position);
    showToast(result.ok ? { message: t('pinSaved') } : { message: t(result.error), tone: 'bad' });
    if (result.ok) setActive(null);
  });

  function handleMapMove(center: Position) {
    positionRef.current = center;
  }

  return { hint: active?.hint ?? null, start, save, cancel: () => setActive(null), handleMapMove };
}
