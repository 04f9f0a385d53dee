import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '../../../theme/tokens';
import { findDropIndex, getDisplacement } from '../dragOrder';
import { tileStyles } from './tile.styles';

export const DRAG_DELAY_MS = 300;
const LIFTED_SCALE = 1.08;

/** `pointer` is the finger's travel in points, and null once the tile is dropped. */
interface Drag {
  fromIndex: number;
  toIndex: number;
  pointer: { x: number; y: number } | null;
}

interface DraggableCellProps {
  index: number;
  tileCount: number;
  drag: SharedValue<Drag | null>;
  onDrop(toIndex: number): void;
  children: ReactNode;
}

function DraggableCell(props: DraggableCellProps) {
  const { index, tileCount, drag, onDrop, children } = props;
  const cellSize = useSharedValue(1);

  const pan = Gesture.Pan()
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => {
      drag.set({ fromIndex: index, toIndex: index, pointer: { x: 0, y: 0 } });
    })
    .onUpdate(({ translationX: x, translationY: y }) => {
      const offset = { x: x / cellSize.get(), y: y / cellSize.get() };
      const toIndex = findDropIndex(index, offset, tileCount);
      drag.set({ fromIndex: index, toIndex, pointer: { x, y } });
    })
    .onEnd((_event, isReleased) => {
      const toIndex = isReleased ? (drag.get()?.toIndex ?? index) : index;
      drag.set({ fromIndex: index, toIndex, pointer: null });
      if (toIndex !== index) {
        scheduleOnRN(onDrop, toIndex);
      }
    });

  const dragStyle = useAnimatedStyle(() => {
    const current = drag.get();
    const isDragged = current?.fromIndex === index;
    const pointer = isDragged ? current.pointer : null;
    const shift = current
      ? getDisplacement(index, current.fromIndex, current.toIndex)
      : { x: 0, y: 0 };
    // Without a drag the layout itself holds the order, so nothing animates.
    const timing = { duration: current ? durationsMs.fast : 0 };
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        {
          translateX:
            pointer?.x ?? withTiming(shift.x * cellSize.get(), timing),
        },
        {
          translateY:
            pointer?.y ?? withTiming(shift.y * cellSize.get(), timing),
        },
        { scale: withTiming(pointer ? LIFTED_SCALE : 1, timing) },
      ],
    };
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        onLayout={event => cellSize.set(event.nativeEvent.layout.width)}
        style={[tileStyles.cell, dragStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

interface ReorderableGridProps<Item> {
  items: Item[];
  renderTile(item: Item, index: number): ReactNode;
  /** Follows the items and does not move. */
  lastTile: ReactNode;
  onMove(itemId: string, toIndex: number): void;
}

/** A tile grid in which a long press lifts a tile and the others make room. */
export function ReorderableGrid<Item extends { id: string }>(
  props: ReorderableGridProps<Item>,
) {
  const { items, renderTile, lastTile, onMove } = props;
  const drag = useSharedValue<Drag | null>(null);

  // A dropped tile stays displaced until the saved order arrives.
  const orderKey = items.map(({ id }) => id).join();
  useLayoutEffect(() => drag.set(null), [drag, orderKey]);

  return (
    <View style={tileStyles.grid}>
      {items.map((item, index) => (
        <DraggableCell
          key={item.id}
          index={index}
          tileCount={items.length}
          drag={drag}
          onDrop={toIndex => onMove(item.id, toIndex)}
        >
          {renderTile(item, index)}
        </DraggableCell>
      ))}
      {lastTile && <View style={tileStyles.cell}>{lastTile}</View>}
    </View>
  );
}
