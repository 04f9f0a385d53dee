import { View } from 'react-native';
import {
  Camera,
  isScannedCode,
  useObjectOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

import type { QrScannerProps } from '../../components';
import { useScanner } from './useScanner';

// A new array would recreate the camera output.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function IosQrScanner({ onScan, style }: QrScannerProps) {
  const { device, isActive, reportCode } = useScanner(onScan);
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        reportCode(text);
      }
    },
  });

  if (!device) {
    return <View style={style} />;
  }
  return (
    <Camera
      device={device}
      isActive={isActive}
      outputs={[output]}
      style={style}
    />
  );
}
