import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTileSource } from '../../../components/map';
import { normalizeLongitude, unwrapRoute } from '../../../domain/geometry';
import { findPreviousLocatedStep } from '../../../domain/placement';
import {
  approximatePosition,
  isApproximatePosition,
  isSamePosition,
} from '../../../domain/positions';
import { sortSteps } from '../../../domain/stepOrder';
import type { Position, Step } from '../../../domain/types';
import { useNetworkState, useSyncClient } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import type { MapCamera } from '../../../platform/components';
import { updatePlacement } from '../actions/updatePlacement';
import { StepFallback } from '../components/StepFallback';
import { useCurrentPosition } from '../hooks/useCurrentPosition';
import { useEditableStep } from '../hooks/useEditableStep';
import { usePlacementSource } from '../hooks/usePlacementSource';
import { useSaveAction } from '../hooks/useSaveAction';
import { LocationPickerView } from './LocationPickerScreen.view';

const PIN_ZOOM = 11;
const REGION_ZOOM = 8;
const WORLD_CAMERA: MapCamera = {
  type: 'center',
  center: { lat: 30, lon: 10 },
  zoom: 2,
};

interface LocationPickerProps {
  step: Step;
  tripSteps: Step[];
  onClose(): void;
}

function getInitialCamera(step: Step, nearbyStep?: Step): MapCamera {
  const center = step.position ?? nearbyStep?.position;
  const zoom = step.position ? PIN_ZOOM : REGION_ZOOM;
  return center ? { type: 'center', center, zoom } : WORLD_CAMERA;
}

function LocationPicker({ step, tripSteps, onClose }: LocationPickerProps) {
  const { tripId, id: stepId } = step;
  const client = useSyncClient();
  const tiles = useTileSource(tripId);
  const { isConnected } = useNetworkState();
  const { mediaPosition } = usePlacementSource(stepId);
  const currentPosition = useCurrentPosition();
  const { isSaving, runSave } = useSaveAction();
  const previousStep = findPreviousLocatedStep(tripSteps, stepId);
  const route = useMemo(() => {
    const otherSteps = sortSteps(tripSteps).filter(({ id }) => id !== stepId);
    return unwrapRoute(otherSteps.flatMap(({ position }) => position ?? []));
  }, [tripSteps, stepId]);

  const [chosen, setChosen] = useState(step.position);
  const [isApproximate, setIsApproximate] = useState(
    step.position !== null && isApproximatePosition(step.position),
  );
  const [camera, setCamera] = useState(() =>
    getInitialCamera(
      step,
      previousStep ?? tripSteps.find(other => other.position),
    ),
  );
  const pin = chosen && isApproximate ? approximatePosition(chosen) : chosen;

  function jumpTo(position: Position) {
    setChosen(position);
    setCamera({ type: 'center', center: position, zoom: PIN_ZOOM });
  }

  async function jumpToCurrentPosition() {
    const position = await currentPosition.findPosition();
    if (position) {
      jumpTo(position);
    }
  }

  async function savePin() {
    const manualPosition = isSamePosition(pin, mediaPosition) ? null : pin;
    await updatePlacement(client, { tripId, stepId }, { manualPosition });
    onClose();
  }

  return (
    <LocationPickerView
      {...{ step, pin, route, camera, tiles, previousStep, mediaPosition }}
      locatingStatus={currentPosition.status}
      isApproximate={isApproximate}
      isOffline={!isConnected}
      isBusy={isSaving}
      onBack={onClose}
      onMapPress={({ lat, lon }) =>
        setChosen({ lat, lon: normalizeLongitude(lon) })
      }
      onJumpTo={jumpTo}
      onLocate={jumpToCurrentPosition}
      onOpenSettings={currentPosition.openSettings}
      onChangeApproximate={setIsApproximate}
      onConfirm={() => runSave(savePin)}
    />
  );
}

export function LocationPickerScreen({
  navigation,
  route,
}: RootScreenProps<'LocationPicker'>) {
  const { t } = useTranslation('steps');
  const state = useEditableStep(route.params.tripId, route.params.stepId);

  return state.status === 'ready' ? (
    <LocationPicker {...state} onClose={navigation.goBack} />
  ) : (
    <StepFallback
      status={state.status}
      title={t('location.title')}
      onBack={navigation.goBack}
    />
  );
}
