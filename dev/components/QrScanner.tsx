import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QrScannerProps } from '../../src/platform/components';

const scanListeners = new Set<QrScannerProps['onScan']>();

/** Acts as if a QR code containing `text` were held up to the camera. */
export function emitQrScan(text: string): void {
  scanListeners.forEach(listener => listener(text));
}

export function QrScanner({ onScan, style }: QrScannerProps) {
  useEffect(() => {
    scanListeners.add(onScan);
    return () => {
      scanListeners.delete(onScan);
    };
  }, [onScan]);
  return <View testID="qr-scanner" style={[styles.camera, style]} />;
}

const styles = StyleSheet.create({
  camera: { backgroundColor: '#232A36' },
});
