import { CameraView, useCameraPermissions, type BarcodePoint, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';
import type { ScannerProps } from '../../hooks/platform';

const barcodeSettings: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39', 'qr', 'datamatrix'],
};

/**
 * The preview crops the camera's frame, but the whole frame is decoded. Both platforms give `cornerPoints` in the
 * preview's layout coordinates. It may be empty, and iOS omits it for Code 39, although its type does not say so.
 */
function isOutsidePreview(cornerPoints: BarcodePoint[] | undefined, preview: LayoutRectangle | null): boolean {
  if (!cornerPoints?.length || !preview) return false;
  const centerX = cornerPoints.reduce((sum, { x }) => sum + x, 0) / cornerPoints.length;
  const centerY = cornerPoints.reduce((sum, { y }) => sum + y, 0) / cornerPoints.length;
  return centerX < 0 || centerX > preview.width || centerY < 0 || centerY > preview.height;
}

export function Scanner({ onCode, onUnavailable }: ScannerProps) {
  const [permission, requestPermission] = useCameraPermissions({ get: false });
  const [previewLayout, setPreviewLayout] = useState<LayoutRectangle | null>(null);
  const handleUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    requestPermission().then(
      ({ granted }) => {
        if (!granted) handleUnavailable('denied');
      },
      () => handleUnavailable('no-camera'),
    );
  }, [requestPermission]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={barcodeSettings}
      onLayout={({ nativeEvent }) => setPreviewLayout(nativeEvent.layout)}
      onBarcodeScanned={({ data, cornerPoints }) => {
        if (!isOutsidePreview(cornerPoints, previewLayout)) onCode(data);
      }}
      onMountError={() => onUnavailable('no-camera')}
    />
  );
}
