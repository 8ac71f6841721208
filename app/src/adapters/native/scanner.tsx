import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannerProps } from '../../hooks/platform';

const barcodeSettings: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39', 'qr', 'datamatrix'],
};

export function Scanner({ onCode, onUnavailable }: ScannerProps) {
  const [permission, requestPermission] = useCameraPermissions({ get: false });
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
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={() => onUnavailable('no-camera')}
    />
  );
}
