import type { Position } from '@aco/domain/contact-links';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { CustomerRef } from '../../core/customers/find-customer';
import type { MapPress } from '../../hooks/map-engine';
import { usePlatform } from '../../hooks/platform';
import { useAction } from '../../hooks/use-action';
import { useTexts } from '../../i18n';
import { Column, IconButton, space, useColors, useToast } from '../../ui';
import { MapCanvas } from '../../widgets/map/map-canvas';
import type { BaseMapState } from '../../widgets/map/use-base-map';
import { DownloadAreaButton } from './download-area-button';
import { createPinOverlay, createRingOverlay } from './pin-overlays';
import { PlacementPin } from './placement-pin';
import { resolvePinPress } from './resolve-pin-press';
import { mapTexts } from './texts';
import { CAMERA_DURATION_MS, TOWN_ZOOM, type MapCameraState } from './use-map-camera';

const SELECTION_RADIUS = 24;
const USER_RADIUS = 7;

interface CustomerMapProps {
  baseMap: BaseMapState;
  cameraState: MapCameraState;
  pinGeoJson: string;
  selectedPin: Position | null;
  /** Shows a pin that is fixed at the centre, under which the user moves the map. */
  isPlacing: boolean;
  onMove: (center: Position) => void;
  /** These two must keep their identity, because a change rebuilds the overlays. */
  onSelect: (ref: CustomerRef) => void;
  onOpenStack: (refs: CustomerRef[]) => void;
}

export function CustomerMap(props: CustomerMapProps) {
  const { pinGeoJson, selectedPin, isPlacing, onSelect, onOpenStack } = props;
  const { camera, setCamera, showAllPins, markMovedByUser, userPosition, locateUser } = props.cameraState;
  const t = useTexts(mapTexts);
  const colors = useColors();
  const showToast = useToast();
  const { device } = usePlatform();

  const overlays = useMemo(() => {
    async function handlePress(press: MapPress) {
      const target = await resolvePinPress(press);
      if (target?.kind === 'customer') onSelect(target.ref);
      if (target?.kind === 'stack') onOpenStack(target.refs);
      if (target?.kind === 'cluster') setCamera({ ...target, durationMs: CAMERA_DURATION_MS });
    }
    const onPress = (press: MapPress) => void handlePress(press).catch((error) => device.reportFault(error));
    return [
      createRingOverlay('selection', isPlacing ? null : selectedPin, colors.accent, SELECTION_RADIUS),
      { ...createPinOverlay(pinGeoJson, colors), onPress: isPlacing ? undefined : onPress },
      createRingOverlay('user', userPosition, colors.good, USER_RADIUS),
    ];
  }, [pinGeoJson, selectedPin, userPosition, isPlacing, colors, device, onSelect, onOpenStack, setCamera]);

  const goToUser = useAction(async () => {
    const center = await locateUser();
    if (center) setCamera({ center, zoom: TOWN_ZOOM, durationMs: CAMERA_DURATION_MS });
    else showToast({ message: t('noLocation') });
  });

  return (
    <MapCanvas
      label={t('mapLabel')}
      baseMap={props.baseMap}
      overlays={overlays}
      camera={camera}
      onMove={props.onMove}
      onUserMoveStart={markMovedByUser}
    >
      {props.baseMap.hasStreets && (
        <Column style={styles.download}>
          <DownloadAreaButton />
        </Column>
      )}
      {isPlacing ? (
        <PlacementPin />
      ) : (
        <Column gap="sm" style={styles.controls}>
          <IconButton variant="secondary" icon="maximize" label={t('showAll')} onPress={showAllPins} />
          <IconButton
            variant="secondary"
            icon="locate-fixed"
            label={t('myLocation')}
            loading={goToUser.isRunning}
            onPress={goToUser.run}
          />
        </Column>
      )}
    </MapCanvas>
  );
}

const styles = StyleSheet.create({
  download: { position: 'absolute', left: space.md, top: space.md },
  controls: { position: 'absolute', right: space.md, bottom: space.md },
});
