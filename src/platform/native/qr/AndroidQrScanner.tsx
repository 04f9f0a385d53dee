import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { Camera, type CameraRef } from 'react-native-vision-camera';

import type { QrScannerProps } from '../../components';
import { decodeSnapshot } from './decodeSnapshot';
import { useScanner } from './useScanner';

const SNAPSHOT_INTERVAL_MS = 300;

/** Decodes preview snapshots, because the library's Android scanner links ML Kit. */
export function AndroidQrScanner({ onScan, style }: QrScannerProps) {
  const { device, isActive, reportCode } = useScanner(onScan);
  const cameraRef = useRef<CameraRef>(null);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const handleCode = useEffectEvent(reportCode);

  useEffect(() => {
    if (!isPreviewing) {
      return;
    }
    let isCancelled = false;
    let timer = setTimeout(scanPreview, SNAPSHOT_INTERVAL_MS);

    async function scanPreview() {
      // Rejects while the preview has no frame; the next attempt follows.
      const text = await cameraRef.current
        ?.takeSnapshot()
        .then(decodeSnapshot)
        .catch(() => null);
      if (isCancelled) {
        return;
      }
      timer = setTimeout(scanPreview, SNAPSHOT_INTERVAL_MS);
      if (text) {
        handleCode(text);
      }
    }

    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isPreviewing]);

  if (!device) {
    return <View style={style} />;
  }
  return (
    <Camera
      ref={cameraRef}
      device={device}
      isActive={isActive}
      implementationMode="compatible"
      onPreviewStarted={() => setIsPreviewing(true)}
      onPreviewStopped={() => setIsPreviewing(false)}
      style={style}
    />
  );
}
