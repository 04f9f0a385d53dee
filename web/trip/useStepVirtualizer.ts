import { useWindowVirtualizer } from '@tanstack/react-virtual';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import type { TimelineEntry } from '../../src/domain/timeline';
import { spacing } from '../../src/theme/tokens';

const ESTIMATED_CARD_HEIGHT = { withMedia: 440, textOnly: 210 };

/** The current step is the one at this share of the uncovered window height. */
const READING_LINE_FRACTION = 0.4;
const OVERVIEW_SCROLL_OFFSET = 40;

/** Mounts only the cards near the viewport. `currentIndex` is null at the top of the page. */
export function useStepVirtualizer(entries: TimelineEntry[]) {
  const listRef = useRef<HTMLOListElement>(null);
  const [listTop, setListTop] = useState(0);
  const [coveredHeight, setCoveredHeight] = useState(0);
  const [currentIndex, setCurrentIndex] = useState<number | null>(null);

  const virtualizer = useWindowVirtualizer({
    count: entries.length,
    getItemKey: useCallback(
      (index: number) => entries[index]?.step.id ?? index,
      [entries],
    ),
    estimateSize: index =>
      entries[index]?.step.media.length
        ? ESTIMATED_CARD_HEIGHT.withMedia
        : ESTIMATED_CARD_HEIGHT.textOnly,
    gap: spacing.lg,
    overscan: 1,
    scrollMargin: listTop,
    scrollPaddingStart: coveredHeight,
  });

  useLayoutEffect(() => {
    const observer = new ResizeObserver(() => {
      const { top } = listRef.current!.getBoundingClientRect();
      setListTop(Math.round(top + window.scrollY));
      // TripPage.css sets this to the height of the fixed map or the sticky header.
      const { scrollPaddingTop } = getComputedStyle(document.documentElement);
      setCoveredHeight(parseFloat(scrollPaddingTop));
    });
    observer.observe(document.body);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    function findCurrentIndex(): number | null {
      const { scrollY, innerHeight } = window;
      if (scrollY < OVERVIEW_SCROLL_OFFSET) {
        return null;
      }
      if (scrollY + innerHeight >= document.body.scrollHeight - 1) {
        return virtualizer.options.count - 1;
      }
      const readingLine =
        coveredHeight + (innerHeight - coveredHeight) * READING_LINE_FRACTION;
      return (
        virtualizer.getVirtualItemForOffset(scrollY + readingLine)?.index ??
        null
      );
    }
    const updateCurrentIndex = () => setCurrentIndex(findCurrentIndex());
    updateCurrentIndex();
    window.addEventListener('scroll', updateCurrentIndex, { passive: true });
    return () => window.removeEventListener('scroll', updateCurrentIndex);
  }, [virtualizer, coveredHeight, entries]);

  return { listRef, virtualizer, listTop, currentIndex };
}
