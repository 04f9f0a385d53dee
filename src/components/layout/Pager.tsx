import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '../../theme/tokens';

/** The drag distance, in points, that decides between the two axes. */
const AXIS_THRESHOLD = 12;
/** A drag that starts this near the left edge is the system's back gesture. */
const SWIPE_BACK_EDGE_WIDTH = 20;
/** A released drag counts as if it had continued for this long. */
const MOMENTUM_SEC = 0.25;
/** A drag of this fraction of a page turns it without any momentum. */
const TURN_FRACTION = 0.25;
const OVERSCROLL_DAMPING = 0.25;
const TIMING = { duration: durationsMs.slow, easing: Easing.out(Easing.cubic) };

type Axis = 'x' | 'y';

interface PageProps {
  axis: Axis;
  index: number;
  position: SharedValue<number>;
  interval: number;
  isCurrent: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Page(props: PageProps) {
  const { axis, index, position, interval, isCurrent } = props;
  const offsetStyle = useAnimatedStyle(() => {
    const offset = (index - position.value) * interval;
    return {
      transform: [
        axis === 'x' ? { translateX: offset } : { translateY: offset },
      ],
    };
  });
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[
        isCurrent ? styles.currentPage : StyleSheet.absoluteFill,
        props.style,
        offsetStyle,
      ]}
    >
      {props.children}
    </Animated.View>
  );
}

interface PagerProps<Item> {
  axis: Axis;
  items: readonly Item[];
  index: number;
  /** The distance in points between the origins of two pages. */
  interval: number;
  /** How many pages stay mounted on each side of `index`. */
  neighborCount?: number;
  getKey(item: Item): string;
  renderItem(item: Item, isCurrent: boolean, index: number): ReactNode;
  onSelect(item: Item): void;
  /** Names the pan gesture and its view. */
  testID: string;
  style?: StyleProp<ViewStyle>;
  pageStyle?: StyleProp<ViewStyle>;
  /** An overlay that stays in place while the pages move. */
  children?: ReactNode;
}

/**
 * Turns one page per swipe and mounts a constant number of pages. The current
 * page gives the pager its size. A virtualized list cannot do this job: it
 * estimates the offsets of unmounted items, so it snaps wrongly after a jump.
 */
export function Pager<Item>({
  axis,
  items,
  index,
  interval,
  neighborCount = 1,
  getKey,
  renderItem,
  onSelect,
  testID,
  style,
  pageStyle,
  children,
}: PagerProps<Item>) {
  const position = useSharedValue(index);
  const dragStartPosition = useSharedValue(index);
  const lastIndex = items.length - 1;
  const currentItem = items[index];
  const currentKey = currentItem && getKey(currentItem);
  const previousKey = useRef(currentKey);

  useLayoutEffect(() => {
    if (previousKey.current === currentKey) {
      // Only the index of the same page changed, by an insertion or removal.
      position.value = index;
      return;
    }
    previousKey.current = currentKey;
    if (Math.abs(position.value - index) > 1) {
      position.value = clamp(position.value, index - 1, index + 1);
    }
    position.value = withTiming(index, TIMING);
  }, [currentKey, index, position]);

  function selectIndex(targetIndex: number) {
    const item = items[targetIndex];
    if (item) {
      onSelect(item);
    }
  }

  const pan = Gesture.Pan()
    .withTestId(testID)
    .onStart(() => {
      dragStartPosition.value = position.value;
    })
    .onUpdate(event => {
      const distance = axis === 'x' ? event.translationX : event.translationY;
      const dragged = dragStartPosition.value - distance / interval;
      const bounded = clamp(dragged, 0, lastIndex);
      position.value = bounded + (dragged - bounded) * OVERSCROLL_DAMPING;
    })
    .onEnd(event => {
      const distance =
        axis === 'x'
          ? event.translationX + event.velocityX * MOMENTUM_SEC
          : event.translationY + event.velocityY * MOMENTUM_SEC;
      const isTurn = Math.abs(distance) > interval * TURN_FRACTION;
      const direction = isTurn ? -Math.sign(distance) : 0;
      const targetIndex = clamp(index + direction, 0, lastIndex);
      position.value = withTiming(targetIndex, TIMING);
      if (targetIndex !== index) {
        scheduleOnRN(selectIndex, targetIndex);
      }
    });
  const range: [number, number] = [-AXIS_THRESHOLD, AXIS_THRESHOLD];
  const gesture =
    axis === 'x'
      ? pan
          .activeOffsetX(range)
          .failOffsetY(range)
          .hitSlop({ left: -SWIPE_BACK_EDGE_WIDTH })
      : pan.activeOffsetY(range).failOffsetX(range);

  const firstIndex = Math.max(0, index - neighborCount);
  const mountedItems = items.slice(firstIndex, index + neighborCount + 1);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID={testID} style={style}>
        {mountedItems.map((item, offset) => (
          <Page
            key={getKey(item)}
            axis={axis}
            index={firstIndex + offset}
            position={position}
            interval={interval}
            isCurrent={item === currentItem}
            style={pageStyle}
          >
            {renderItem(item, item === currentItem, firstIndex + offset)}
          </Page>
        ))}
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ currentPage: { flexGrow: 1 } });
