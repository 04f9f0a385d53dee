import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, FontScaleLimit, Scrim } from '../../../components';
import type { TileSource } from '../../../components/map';
import { findStopIndex, type Timeline } from '../../../domain/timeline';
import type { Step } from '../../../domain/types';
import { colors, spacing } from '../../../theme/tokens';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapPadding } from '../hooks/useMapPadding';
import { JourneyMap } from './JourneyMap';

interface TripMapProps {
  timeline: Timeline;
  tiles: TileSource | null;
  isOffline: boolean;
  selectedStep?: Step;
  /** Whether the map frames `selectedStep` instead of the whole route. */
  isStepFocused: boolean;
  renderHeader(showRoute: () => void): ReactNode;
  onOpenStep(stepId: string): void;
  onAddStep?(): void;
  /** The bottom overlay. As children, it does not re-render when it is measured. */
  children: ReactNode;
}

/** Lays overlays on the map, and frames the route in the area that they leave free. */
export function TripMap(props: TripMapProps) {
  const { timeline, selectedStep, onAddStep } = props;
  const { t } = useTranslation('trips');
  const insets = useSafeAreaInsets();
  const screenHeight = useWindowDimensions().height;
  const [addButtonWidth, setAddButtonWidth] = useState(0);
  // An estimate until the first layout, so that the map starts near its final frame.
  const [bottomHeight, setBottomHeight] = useState(screenHeight / 3);

  const stopIndex = selectedStep
    ? findStopIndex(timeline, selectedStep.id)
    : -1;
  const padding = useMapPadding(bottomHeight, onAddStep !== undefined);
  const { camera, showRoute, showBounds } = useMapCamera(
    timeline,
    props.isStepFocused ? stopIndex : -1,
    padding,
  );

  return (
    <>
      <JourneyMap
        timeline={timeline}
        tiles={props.tiles}
        camera={camera}
        padding={padding}
        isOffline={props.isOffline}
        attributionInsets={{
          left: spacing.md,
          right: onAddStep ? addButtonWidth + spacing.lg : spacing.md,
          bottom: bottomHeight + spacing.xs,
        }}
        selectedStep={selectedStep}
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
            {props.renderHeader(showRoute)}
          </View>
          {onAddStep && (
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
            {props.children}
          </View>
        </FontScaleLimit>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlays: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  top: {
    gap: 10,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  bottom: { flexShrink: 1, pointerEvents: 'box-none' },
  addStep: { position: 'absolute', right: spacing.md },
});
