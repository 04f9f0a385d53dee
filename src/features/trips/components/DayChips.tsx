import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '../../../components';
import type { Day } from '../../../domain/days';
import { formatDayLabel } from '../../../i18n/journalLabels';
import { spacing } from '../../../theme/tokens';

interface DayChipsProps {
  days: Day[];
  selectedIndex: number;
  onSelect(day: Day): void;
}

export function DayChips({ days, selectedIndex, onSelect }: DayChipsProps) {
  const listRef = useRef<FlashListRef<Day>>(null);
  const [initialIndex] = useState(selectedIndex);
  const isLoaded = useRef(false);
  const isMotionReduced = useReducedMotion();

  const centerSelectedChip = useCallback(() => {
    if (isLoaded.current) {
      void listRef.current?.scrollToIndex({
        index: selectedIndex,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
    }
  }, [selectedIndex, isMotionReduced]);

  useEffect(centerSelectedChip, [centerSelectedChip]);

  return (
    // A covered screen cannot scroll, and gets a new layout when it is shown.
    <View onLayout={centerSelectedChip}>
      <FlashList
        ref={listRef}
        horizontal
        data={days}
        keyExtractor={day => day.date}
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.chip,
              index === 0 && styles.firstChip,
              index === days.length - 1 && styles.lastChip,
            ]}
          >
            <Chip
              isFloating
              label={formatDayLabel(item)}
              isSelected={index === selectedIndex}
              onPress={() => onSelect(item)}
            />
          </View>
        )}
        initialScrollIndex={initialIndex}
        onLoad={() => {
          isLoaded.current = true;
          centerSelectedChip();
        }}
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 3, paddingVertical: spacing.xs },
  // `scrollToIndex` would scroll a padding of the list itself out of view.
  firstChip: { paddingLeft: spacing.md },
  lastChip: { paddingRight: spacing.md },
});
