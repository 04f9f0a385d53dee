import { useMemo } from 'react';

import {
  useCurrentTimeMs,
  useRefresh,
  useTripRequestProblem,
} from '../../../components/remote';
import { canManageTrip } from '../../../domain/permissions';
import type { Step } from '../../../domain/types';
import { useSyncClient, useTrip, useTripCommentCount } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { useTripStats } from '../../sharing';
import { FollowerRemovalSheet } from '../components/FollowerRemovalSheet';
import { useRemovalSheet } from '../hooks/useRemovalSheet';
import { rankSteps } from '../listItems';
import { StatsView } from './StatsScreen.view';

const NO_STEPS: Step[] = [];

export function StatsScreen({ navigation, route }: RootScreenProps<'Stats'>) {
  const { tripId } = route.params;
  const client = useSyncClient();
  const tripState = useTrip(tripId);
  const stats = useTripStats(tripId);
  const problem = useTripRequestProblem(tripId, stats);
  const nowMs = useCurrentTimeMs();
  const refresh = useRefresh(() =>
    Promise.all([stats.refetch(), client.trips.refreshTrip(tripId)]),
  );
  const openShare = () => navigation.popTo('Share', { tripId });
  const { openSheet, sheetProps } = useRemovalSheet(tripId, openShare);

  const isReady = tripState.status === 'ready';
  const steps = isReady ? tripState.steps : NO_STEPS;
  const stepStats = stats.data?.steps;
  const rankedSteps = useMemo(
    () => rankSteps(steps, stepStats ?? []),
    [steps, stepStats],
  );
  const commentCount = useTripCommentCount(tripId);
  const summary =
    isReady && stats.data
      ? {
          startDate: tripState.trip.startDate,
          steps: rankedSteps,
          followers: stats.data.followers,
          commentCount,
        }
      : null;
  const tripProblem =
    tripState.status === 'error' ? tripState.error.code : null;
  const canRemove =
    isReady && canManageTrip(tripState.viewer) && problem !== 'offline';

  return (
    <>
      <StatsView
        {...refresh}
        summary={summary}
        problem={problem ?? tripProblem}
        nowMs={nowMs}
        onOpenStep={stepId => navigation.navigate('Story', { tripId, stepId })}
        onShare={openShare}
        onRemoveFollower={canRemove ? openSheet : undefined}
        onBack={navigation.goBack}
      />
      {sheetProps && <FollowerRemovalSheet {...sheetProps} />}
    </>
  );
}
