import { useNavigation } from '@react-navigation/native';

import { SyncSummaryBadge } from '../../../components';
import type { Step } from '../../../domain/types';
import { useCommentCount, useStepSync } from '../../../hooks';
import { StepCounts } from './StepCounts';

interface StepStatusProps {
  step: Step;
  viewCount: number;
}

/** Subscribes by itself, so that upload progress re-renders nothing else. */
export function StepStatus({ step, viewCount }: StepStatusProps) {
  const navigation = useNavigation();
  const { tripId, id: stepId } = step;
  const sync = useStepSync(tripId, stepId);
  const commentCount = useCommentCount(tripId, stepId);

  function openCause() {
    if (sync.hasConflict) {
      navigation.navigate('EditConflict', { tripId, stepId });
    } else if (sync.needsLocation) {
      navigation.navigate('StepEditor', { tripId, stepId });
    } else {
      navigation.navigate('Outbox', { tripId });
    }
  }

  return step.syncState === 'synced' ? (
    <StepCounts commentCount={commentCount} viewCount={viewCount} />
  ) : (
    <SyncSummaryBadge sync={sync} onPress={openCause} />
  );
}
