import { CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import type { QrCameraProps } from './camera';

export function QrCamera({ onCode, onProblem }: QrCameraProps): ReactElement | null {
  const [permission] = useCameraPermissions({ request: true });

  useEffect(() => {
    if (permission && !permission.granted)
      onProblem(permission.canAskAgain ? 'refused' : 'blocked');
  }, [permission, onProblem]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      testID="camera"
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={() => onProblem('unavailable')}
    />
  );
}
