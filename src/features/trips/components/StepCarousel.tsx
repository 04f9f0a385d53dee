import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Pager } from '../../../components';
import type { TimelineEntry } from '../../../domain/timeline';
import { getStepAuthorName } from '../../../domain/tripSummary';
import type { Step, Trip } from '../../../domain/types';
import { StepCard } from './StepCard';

const CARD_GAP = 10;
const CARD_WIDTH_FRACTION = 0.77;
const PHOTO_HEIGHT_FRACTION = 0.147;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function useStepCardSize() {
  const { width, height } = useWindowDimensions();
  const cardWidth = Math.round(width * CARD_WIDTH_FRACTION);
  return {
    cardWidth,
    sideMargin: (width - cardWidth) / 2,
    photoHeight: Math.round(height * PHOTO_HEIGHT_FRACTION),
  };
}

interface StepCarouselProps {
  trip: Trip;
  entries: TimelineEntry[];
  selectedIndex: number;
  renderStepStatus(step: Step): ReactNode;
  onSelect(stepId: string): void;
  onOpen(stepId: string): void;
}

export function StepCarousel({
  trip,
  entries,
  selectedIndex,
  renderStepStatus,
  onSelect,
  onOpen,
}: StepCarouselProps) {
  const { t } = useTranslation('trips');
  const { cardWidth, sideMargin, photoHeight } = useStepCardSize();

  function selectNeighbor(actionName: string) {
    const entry =
      entries[selectedIndex + (actionName === 'increment' ? 1 : -1)];
    if (entry) {
      onSelect(entry.step.id);
    }
  }

  return (
    <View>
      {/* A screen reader turns the cards through this control instead of a swipe. */}
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={t('view.steps')}
        aria-valuemin={1}
        aria-valuemax={entries.length}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={t('view.stepPosition', {
          current: selectedIndex + 1,
          total: entries.length,
        })}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={event =>
          selectNeighbor(event.nativeEvent.actionName)
        }
        style={StyleSheet.absoluteFill}
      />
      <Pager
        testID="step-pager"
        axis="x"
        items={entries}
        index={selectedIndex}
        interval={cardWidth + CARD_GAP}
        neighborCount={2}
        getKey={entry => entry.step.id}
        onSelect={entry => onSelect(entry.step.id)}
        pageStyle={{ marginHorizontal: sideMargin }}
        renderItem={entry => (
          <StepCard
            entry={entry}
            authorName={getStepAuthorName(trip, entry.step)}
            photoHeight={photoHeight}
            status={renderStepStatus(entry.step)}
            onOpen={onOpen}
          />
        )}
      />
    </View>
  );
}
