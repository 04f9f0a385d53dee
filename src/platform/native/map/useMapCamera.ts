import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '../../../theme/tokens';
import type { MapCamera, MapPadding } from '../../components';
import {
  computeCameraTarget,
  subtractPadding,
  type CameraTarget,
  type Size,
} from './geometry';

export interface CameraMove extends CameraTarget {
  /** The area inside the padding. */
  frame: Size;
  durationMs: number;
}

/** Calls `moveCamera` for each new `camera`, once the map is laid out and ready. */
export function useMapCamera(
  camera: MapCamera,
  padding: MapPadding,
  moveCamera: (move: CameraMove) => void,
) {
  const [size, setSize] = useState<Size | null>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const hasMovedRef = useRef(false);
  const isMotionReduced = useReducedMotion();

  const applyCamera = useEffectEvent((nextCamera: MapCamera) => {
    if (!size) {
      return;
    }
    const frame = subtractPadding(size, padding);
    const isAnimated = hasMovedRef.current && !isMotionReduced;
    hasMovedRef.current = true;
    moveCamera({
      ...computeCameraTarget(nextCamera, frame),
      frame,
      durationMs: isAnimated ? durationsMs.slow : 0,
    });
  });

  const canMove = isMapReady && size !== null;
  useEffect(() => {
    if (canMove) {
      applyCamera(camera);
    }
  }, [camera, canMove]);

  return {
    size,
    handleLayout: (event: LayoutChangeEvent) =>
      setSize(event.nativeEvent.layout),
    handleMapReady: () => setIsMapReady(true),
  };
}
