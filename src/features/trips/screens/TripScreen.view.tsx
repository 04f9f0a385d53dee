import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  FontScaleLimit,
  Screen,
  Scrim,
  useIsNarrow,
} from '../../../components';
import type { TileSource } from '../../../components/map';
import {
  findEntryIndex,
  findStopIndex,
  type Timeline,
} from '../../../domain/timeline';
import { countTripDays, getTripPhase } from '../../../domain/tripSummary';
import type { Step, Trip } from '../../../domain/types';
import {
  formatTripDates,
  formatTripTotals,
  joinLabels,
} from '../../../i18n/journalLabels';
import { colors, spacing } from '../../../theme/tokens';
import { DayChips } from '../components/DayChips';
import { EmptyTripCard } from '../components/EmptyTripCard';
import { JourneyMap } from '../components/JourneyMap';
import { StepCarousel } from '../components/StepCarousel';
import { TripBanner } from '../components/TripBanner';
import { TripHeader } from '../components/TripHeader';
import { TripMenu } from '../components/TripMenu';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapPadding } from '../hooks/useMapPadding';
import type { TripMenuItem } from '../tripMenuItems';
import type { TripNotice } from '../tripNotice';
import { styles } from './TripScreen.styles';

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
  const insets = useSafeAreaInsets();
  const screenHeight = useWindowDimensions().height;
  const [addButtonWidth, setAddButtonWidth] = useState(0);
  const isNarrow = useIsNarrow();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // An estimate until the first layout, so that the map starts near its final frame.
  const [bottomHeight, setBottomHeight] = useState(screenHeight / 3);

  const requestedIndex = findEntryIndex(timeline, props.selectedStepId);
  const defaultIndex =
    getTripPhase(trip, today) === 'running' ? timeline.entries.length - 1 : 0;
  const selectedIndex = requestedIndex === -1 ? defaultIndex : requestedIndex;
  const entry = timeline.entries[selectedIndex];
  const stopIndex = entry ? findStopIndex(timeline, entry.step.id) : -1;
  const hasAddButton = entry !== undefined && onAddStep !== undefined;

  const padding = useMapPadding(bottomHeight, hasAddButton);
  const { camera, showRoute, showBounds } = useMapCamera(
    timeline,
    requestedIndex === -1 ? -1 : stopIndex,
    padding,
  );

  const totals = {
    dayCount: countTripDays(trip, today),
    stepCount: timeline.entries.length,
    distanceKm: timeline.distanceKm,
  };
  const summary = formatTripTotals(
    isNarrow ? { ...totals, dayCount: 0 } : totals,
  );

  return (
    <Screen>
      <JourneyMap
        timeline={timeline}
        tiles={props.tiles}
        camera={camera}
        padding={padding}
        isOffline={props.isOffline}
        attributionInsets={{
          left: spacing.md,
          right: hasAddButton ? addButtonWidth + spacing.lg : spacing.md,
          bottom: bottomHeight + spacing.xs,
        }}
        selectedStep={entry?.step}
        selectedStop={timeline.stops[stopIndex]}
        onOpenStep={props.onOpenStep}
        onShowBounds={showBounds}
      />
      {/* Keeps map labels from running into the status bar. */}
      <Scrim
        edge="top"
        height={insets.top * 2}
        color={colors.card}
        opacity={1}
      />
      <View style={styles.overlays}>
        <FontScaleLimit>
          <View style={[styles.top, { paddingTop: insets.top + spacing.sm }]}>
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
                isTitleOnly={isNarrow}
                notice={notice}
                onRetry={props.onRetry}
                onOpenUpdateGuide={props.onOpenUpdateGuide}
              />
            )}
          </View>
          {hasAddButton && (
            <View
              onLayout={event =>
                setAddButtonWidth(event.nativeEvent.layout.width)
              }
              style={[styles.addStep, { bottom: bottomHeight + spacing.xs }]}
            >
              <Button
                isFloating
                icon={Plus}
                label={t('view.addStep')}
                onPress={onAddStep}
              />
            </View>
          )}
          <View
            onLayout={({ nativeEvent: { layout } }) => {
              // A screen that another one covers can report a height of 0.
              if (layout.height > 0) {
                setBottomHeight(layout.height);
              }
            }}
            style={[
              styles.bottom,
              { paddingBottom: Math.max(insets.bottom, spacing.md) },
            ]}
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
          </View>
        </FontScaleLimit>
      </View>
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
