import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { showErrorToast } from '../../../components';
import {
  useAuthoredTrips,
  useSyncClient,
  useTripListStatus,
} from '../../../hooks';
import type { SharedMediaBatch } from '../../../platform/files';
import { useServices } from '../../../platform/ServicesContext';
import { SerialQueue } from '../../../store';
import { importSharedBatch } from '../actions/importSharedBatch';

interface SharedMediaImport {
  /** Shared files that have no trip to go to, unless the user postponed them. */
  waitingFileCount: number;
  postponeWaitingFiles(): void;
  discardWaitingFiles(): void;
}

/** Imports shared batches on start, on foreground and once a first trip exists. */
export function useSharedMediaImport(): SharedMediaImport {
  const services = useServices();
  const client = useSyncClient();
  const navigation = useNavigation();
  const [firstTrip, ...otherTrips] = useAuthoredTrips().map(({ trip }) => trip);
  const { isLoading } = useTripListStatus();
  const [imports] = useState(() => new SerialQueue());
  const [waitingBatches, setWaitingBatches] = useState<SharedMediaBatch[]>([]);
  const [postponedIds, setPostponedIds] = useState<string[]>([]);

  const importBatches = useEffectEvent(async () => {
    const batches = await services.sharedMedia.listBatches();
    setWaitingBatches(firstTrip || isLoading ? [] : batches);
    if (!firstTrip) {
      return;
    }
    for (const batch of batches) {
      const key = await importSharedBatch(client, services, batch, [
        firstTrip,
        ...otherTrips,
      ]);
      if (key) {
        const params = { ...key, origin: 'share' };
        navigation.dispatch(StackActions.push('StepEditor', params));
      }
    }
  });

  const hasTrips = firstTrip !== undefined;
  useEffect(() => {
    function handleForeground(isForeground: boolean) {
      if (isForeground) {
        imports.enqueue(() => importBatches()).catch(showErrorToast);
      }
    }
    handleForeground(true);
    return services.lifecycle.subscribe(handleForeground);
  }, [hasTrips, imports, isLoading, services]);

  const waitingIds = waitingBatches.map(({ id }) => id);
  const isPostponed = waitingIds.every(id => postponedIds.includes(id));

  return {
    waitingFileCount: isPostponed
      ? 0
      : waitingBatches.flatMap(batch => batch.files).length,
    postponeWaitingFiles: () => setPostponedIds(waitingIds),
    discardWaitingFiles: () => {
      setWaitingBatches([]);
      Promise.all(
        waitingIds.map(id => services.sharedMedia.removeBatch(id)),
      ).catch(showErrorToast);
    },
  };
}
