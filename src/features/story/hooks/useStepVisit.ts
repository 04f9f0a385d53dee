import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSyncClient } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';

/** Records a view of the step on screen and selects its card on the trip screen below. */
export function useStepVisit(tripId: string, stepId: string): void {
  const client = useSyncClient();
  const navigation = useNavigation<RootScreenProps<'Story'>['navigation']>();

  useEffect(() => {
    // A view that cannot be stored is no reason to interrupt reading.
    client.steps.recordView(tripId, stepId).catch(() => undefined);
  }, [client, tripId, stepId]);

  useEffect(() => {
    for (const { name, key, params } of navigation.getState().routes) {
      if (
        name === 'Trip' &&
        params &&
        'tripId' in params &&
        params.tripId === tripId
      ) {
        navigation.dispatch({
          ...CommonActions.setParams({ stepId }),
          source: key,
        });
      }
    }
  }, [navigation, tripId, stepId]);
}
