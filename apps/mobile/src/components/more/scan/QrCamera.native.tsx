import { Camera, CameraView } from 'expo-camera';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { obtainPermission } from '@/services/platform/permission';
import type { QrCameraProps } from './camera';

export function QrCamera({ active, onCode, onProblem }: QrCameraProps): ReactElement | null {
  const [allowed, setAllowed] = useState(false);

  useEffect(() => {
    obtainPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync).then(
      ({ granted, canAskAgain }) => {
        if (granted) setAllowed(true);
        else onProblem(canAskAgain ? 'refused' : 'blocked');
      },
      () => onProblem('unavailable'),
    );
  }, [onProblem]);

  if (!allowed || !active) return null;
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
