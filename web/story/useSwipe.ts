import { type PointerEvent, useRef, useState } from 'react';

import type { Direction } from './storyNavigation';

const DRAG_THRESHOLD_PX = 10;
const SWIPE_THRESHOLD_PX = 50;
/** A tap within this share of the width, at either edge, turns the page. */
const EDGE_FRACTION = 0.3;

export interface Drag {
  direction: Direction;
  x: number;
  y: number;
}

/** Locks the movement to its dominant axis. */
function toDrag(x: number, y: number): Drag {
  return Math.abs(x) >= Math.abs(y)
    ? { direction: x < 0 ? 'next' : 'previous', x, y: 0 }
    : { direction: y < 0 ? 'nextDay' : 'previousDay', x: 0, y };
}

export function useSwipe(
  onMove: (direction: Direction) => void,
  onCenterTap: () => void,
) {
  const start = useRef<{ x: number; y: number } | null>(null);
  const [drag, setDrag] = useState<Drag | null>(null);

  function cancelDrag(): void {
    start.current = null;
    setDrag(null);
  }

  function measureDrag(event: PointerEvent): Drag | null {
    return (
      start.current &&
      toDrag(event.clientX - start.current.x, event.clientY - start.current.y)
    );
  }

  function handlePointerDown(event: PointerEvent): void {
    // A second finger starts a pinch, which is the browser's.
    if (event.isPrimary && event.button === 0) {
      start.current = { x: event.clientX, y: event.clientY };
      event.currentTarget.setPointerCapture(event.pointerId);
    } else {
      cancelDrag();
    }
  }

  function handlePointerMove(event: PointerEvent): void {
    const movement = measureDrag(event);
    if (movement && Math.hypot(movement.x, movement.y) > DRAG_THRESHOLD_PX) {
      setDrag(movement);
    }
  }

  function handleTap(widthFraction: number): void {
    if (widthFraction < EDGE_FRACTION) {
      onMove('previous');
    } else if (widthFraction > 1 - EDGE_FRACTION) {
      onMove('next');
    } else {
      onCenterTap();
    }
  }

  function handlePointerUp(event: PointerEvent): void {
    const movement = measureDrag(event);
    cancelDrag();
    if (movement && Math.hypot(movement.x, movement.y) > SWIPE_THRESHOLD_PX) {
      onMove(movement.direction);
    } else if (movement && !drag) {
      handleTap(event.clientX / event.currentTarget.clientWidth);
    }
  }

  return {
    drag,
    pointerHandlers: {
      onPointerDown: handlePointerDown,
      onPointerMove: handlePointerMove,
      onPointerUp: handlePointerUp,
      onPointerCancel: cancelDrag,
    },
  };
}
