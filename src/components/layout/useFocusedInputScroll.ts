import { useRef, type RefObject } from 'react';
import {
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';

/** Leaves room for a field's message line. */
const BOTTOM_MARGIN = 40;

interface FocusedInputScroll {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  onLayout(event: LayoutChangeEvent): void;
}

/** Keeps the focused input visible when the keyboard shrinks a ScrollView. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const overflow = top + height + BOTTOM_MARGIN - layout.height;
        scrollRef.current?.scrollTo({ y: Math.max(overflow, 0) });
      },
    );
  }

  return { scrollRef, contentRef, onLayout };
}
