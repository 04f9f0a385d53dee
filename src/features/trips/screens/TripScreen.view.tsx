import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, useIsNarrow } from '../../../components';
import type { TileSource } from '../../../components/map';
import { findEntryIndex, type Timeline } from '../../../domain/timeline';
import { countTripDays, getTripPhase } from '../../../domain/tripSummary';
import type { Step, Trip } from '../../../domain/types';
import {
  formatTripDates,
  formatTripTotals,
  joinLabels,
} from '../../../i18n/journalLabels';
import { DayChips } from '../components/DayChips';
import { EmptyTripCard } from '../components/EmptyTripCard';
import { StepCarousel } from '../components/StepCarousel';
import { TripBanner } from '../components/TripBanner';
import { TripHeader } from '../components/TripHeader';
import { TripMap } from '../components/TripMap';
import { TripMenu } from '../components/TripMenu';
import type { TripMenuItem } from '../tripMenuItems';
import type { TripNotice } from '../tripNotice';

export interface TripViewProps {
  trip: Trip;
  timeline: Timeline;
  today: string;
  tiles: TileSource | null;
  /** Without it the map shows the whole route. */
  selectedStepId?: string;
  notice: TripNotice | null;
  menuItems: TripMenuItem[];
  isAuthor: boolean;
  isOffline: boolean;
  isRefreshing: boolean;
  renderStepStatus(step: Step): ReactNode;
  onSelectStep(stepId: string): void;
  onOpenStep(stepId: string): void;
  onAddStep?(): void;
  onShare(): void;
  onMenuSelect(item: TripMenuItem): void;
  onRetry(): void;
  onOpenUpdateGuide(): void;
  onBack(): void;
}

export function TripView(props: TripViewProps) {
  const { trip, timeline, today, notice, onAddStep } = props;
  const { t } = useTranslation('trips');
  const isNarrow = useIsNarrow();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const requestedIndex = findEntryIndex(timeline, props.selectedStepId);
  const defaultIndex =
    getTripPhase(trip, today) === 'running' ? timeline.entries.length - 1 : 0;
  const selectedIndex = requestedIndex === -1 ? defaultIndex : requestedIndex;
  const entry = timeline.entries[selectedIndex];

  const totals = {
    dayCount: countTripDays(trip, today),
    stepCount: timeline.entries.length,
    distanceKm: timeline.distanceKm,
  };
  const summary = formatTripTotals(
    isNarrow ? { ...totals, dayCount: 0 } : totals,
  );

  function renderHeader(showRoute: () => void) {
    return (
      <>
        <TripHeader
          title={trip.title}
          subtitle={props.isRefreshing ? t('view.refreshing') : summary}
          onBack={props.onBack}
          onShowRoute={showRoute}
          onShare={props.isAuthor ? props.onShare : undefined}
          onOpenMenu={() => setIsMenuOpen(true)}
        />
        {notice && (
          <TripBanner
            isFloating
            isCompact={isNarrow}
            notice={notice}
            onRetry={props.onRetry}
            onOpenUpdateGuide={props.onOpenUpdateGuide}
          />
        )}
      </>
    );
  }

  return (
    <Screen>
      <TripMap
        timeline={timeline}
        tiles={props.tiles}
        isOffline={props.isOffline}
        selectedStep={entry?.step}
        isStepFocused={requestedIndex !== -1}
        renderHeader={renderHeader}
        onOpenStep={props.onOpenStep}
        onAddStep={entry && onAddStep}
      >
        {entry ? (
          <>
            <DayChips
              days={timeline.days}
              selectedIndex={entry.dayIndex}
              onSelect={day => props.onSelectStep(day.steps[0].id)}
            />
            <StepCarousel
              trip={trip}
              entries={timeline.entries}
              selectedIndex={selectedIndex}
              renderStepStatus={props.renderStepStatus}
              onSelect={props.onSelectStep}
              onOpen={props.onOpenStep}
            />
          </>
        ) : (
          <EmptyTripCard isAuthor={props.isAuthor} onAddStep={onAddStep} />
        )}
      </TripMap>{' '}
      <TripMenu
        trip={trip}
        subtitle={joinLabels(
          formatTripDates(trip, today),
          formatTripTotals(totals),
        )}
        items={props.menuItems}
        isOpen={isMenuOpen}
        onSelect={props.onMenuSelect}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
