import { useRef, useSyncExternalStore } from 'react';
import { useCameraDevice } from 'react-native-vision-camera';

import { lifecycle } from '../device';

const REPEAT_INTERVAL_MS = 3000;

/** `reportCode` drops repeats, since a code in view is decoded in every frame. */
export function useScanner(onScan: (text: string) => void) {
  const device = useCameraDevice('back');
  const isActive = useSyncExternalStore(
    lifecycle.subscribe,
    lifecycle.isForeground,
  );
  const lastScanRef = useRef({ text: '', timeMs: 0 });

  function reportCode(text: string) {
    const lastScan = lastScanRef.current;
    const timeMs = Date.now();
    lastScanRef.current = { text, timeMs };
    if (
      text !== lastScan.text ||
      timeMs - lastScan.timeMs > REPEAT_INTERVAL_MS
    ) {
      onScan(text);
    }
  }

  return { device, isActive, reportCode };
}
