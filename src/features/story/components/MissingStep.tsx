import { useNavigation } from '@react-navigation/native';

import { useTripEntry } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { useStepLookup } from '../hooks/useStepLookup';
import { StoryPlaceholder } from './StoryPlaceholder';

interface MissingStepProps {
  tripId: string;
  stepId: string;
  isTripMissing: boolean;
}

/** Syncs for a step that is not cached, and explains why if it stays missing. */
export function MissingStep({
  tripId,
  stepId,
  isTripMissing,
}: MissingStepProps) {
  const navigation = useNavigation<RootScreenProps<'Story'>['navigation']>();
  const isEnded = useTripEntry(tripId)?.isEnded;
  const { data: result, isFetching, refetch } = useStepLookup(tripId, stepId);

  function getStatus() {
    if (isFetching || result === 'found') {
      return 'loading';
    }
    if (isTripMissing) {
      return 'tripMissing';
    }
    if (isEnded) {
      return 'linkRevoked';
    }
    return result === 'deleted' ? 'stepDeleted' : 'unreachable';
  }

  return (
    <StoryPlaceholder
      status={getStatus()}
      onRetry={refetch}
      onOpenTrip={() => navigation.popTo('Trip', { tripId })}
      onClose={navigation.goBack}
    />
  );
}
