import { useMemo } from 'react';

import { showErrorToast } from '../../../components';
import { useTileSource } from '../../../components/map';
import { useRefresh } from '../../../components/remote';
import { getDeviceDate } from '../../../domain/days';
import { canAddStep, isAuthor } from '../../../domain/permissions';
import { buildTimeline } from '../../../domain/timeline';
import {
  useNetworkState,
  useServerInfo,
  useSyncClient,
  useTrip,
} from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import type { TripState } from '../../../sync';
import { StepStatus } from '../components/StepStatus';
import { TripPlaceholder } from '../components/TripPlaceholder';
import { useForgetTrip } from '../hooks/useForgetTrip';
import { useViewCounts } from '../hooks/useViewCounts';
import { listTripMenuItems, type TripMenuItem } from '../tripMenuItems';
import { selectTripNotice } from '../tripNotice';
import { TripView } from './TripScreen.view';

interface LoadedTripProps extends RootScreenProps<'Trip'> {
  state: Extract<TripState, { status: 'ready' }>;
}

function LoadedTrip({ navigation, route, state }: LoadedTripProps) {
  const { trip, steps, viewer, isEnded } = state;
  const tripId = trip.id;
  const client = useSyncClient();
  const forgetTrip = useForgetTrip(navigation.goBack);
  const server = useServerInfo(tripId);
  const tiles = useTileSource(tripId);
  const { isConnected } = useNetworkState();
  const { countsByStepId, refetchCounts } = useViewCounts(tripId, viewer);
  const { isRefreshing, onRefresh } = useRefresh(() => {
    refetchCounts();
    return client.trips.refreshTrip(tripId);
  });
  const timeline = useMemo(
    () => buildTimeline(steps, trip.startDate),
    [steps, trip.startDate],
  );

  const isServerOutdated = server?.isOutdated ?? false;
  const unsentSteps = steps.filter(step => step.syncState !== 'synced');
  const notice = selectTripNotice({
    isEnded,
    isOutdated: isServerOutdated,
    isConnected,
    unsentStepCount: unsentSteps.filter(step => step.position).length,
    hasFailedUpload: unsentSteps.some(step => step.syncState === 'failed'),
    refreshErrorCode: state.refreshError?.code,
  });

  function runMenuItem(item: TripMenuItem) {
    if (item === 'refresh') {
      onRefresh();
    } else if (item === 'forget') {
      void forgetTrip(state);
    } else {
      navigation.navigate(item, { tripId });
    }
  }

  return (
    <TripView
      trip={trip}
      timeline={timeline}
      today={getDeviceDate()}
      tiles={tiles}
      selectedStepId={route.params.stepId}
      notice={notice}
      menuItems={listTripMenuItems({
        viewer,
        isEnded,
        isServerOutdated,
        isEmailEnabled: server?.emailEnabled ?? false,
      })}
      isAuthor={isAuthor(viewer)}
      isOffline={!isConnected}
      isRefreshing={isRefreshing}
      renderStepStatus={step => (
        <StepStatus step={step} viewCount={countsByStepId.get(step.id) ?? 0} />
      )}
      onSelectStep={stepId => navigation.setParams({ stepId })}
      onOpenStep={stepId => navigation.navigate('Story', { tripId, stepId })}
      onAddStep={
        canAddStep(viewer) && !isServerOutdated
          ? () => navigation.navigate('LibraryPicker', { tripId })
          : undefined
      }
      onShare={() => navigation.navigate('Share', { tripId })}
      onMenuSelect={runMenuItem}
      onRetry={
        notice?.type === 'failed'
          ? () => client.outbox.retryAll({ tripId }).catch(showErrorToast)
          : onRefresh
      }
      onOpenUpdateGuide={() =>
        server &&
        navigation.navigate('UpdateServer', { version: server.version })
      }
      onBack={navigation.goBack}
    />
  );
}

export function TripScreen({ navigation, route }: RootScreenProps<'Trip'>) {
  const { tripId } = route.params;
  const client = useSyncClient();
  const state = useTrip(tripId);
  const { isConnected } = useNetworkState();
  const { isRefreshing, onRefresh } = useRefresh(() =>
    client.trips.refreshTrip(tripId),
  );

  if (state.status === 'ready') {
    return (
      <LoadedTrip
        key={tripId}
        navigation={navigation}
        route={route}
        state={state}
      />
    );
  }
  const isOffline = state.status === 'error' && !isConnected;
  const status = isOffline ? 'offline' : state.status;
  return (
    <TripPlaceholder
      status={isRefreshing ? 'loading' : status}
      errorCode={state.status === 'error' ? state.error.code : undefined}
      onBack={navigation.goBack}
      onRetry={onRefresh}
    />
  );
}
