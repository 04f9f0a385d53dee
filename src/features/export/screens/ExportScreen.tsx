import { useMemo } from 'react';

import {
  useRequestProblem,
  type RequestProblem,
} from '../../../components/remote';
import { useSyncClient, useTrip } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { useMediaManifest } from '../hooks/queries';
import { useOfflineAlbum } from '../hooks/useOfflineAlbum';
import { usePhotoServerExport } from '../hooks/usePhotoServerExport';
import { countUnfinishedMedia, listReadyMedia } from '../jobs/tripMedia';
import { ExportView } from './ExportScreen.view';

export function ExportScreen({ navigation, route }: RootScreenProps<'Export'>) {
  const { tripId } = route.params;
  const client = useSyncClient();
  const state = useTrip(tripId);
  const trip = state.status === 'ready' ? state.trip : null;
  const steps = state.status === 'ready' ? state.steps : null;
  const tripMedia = useMemo(() => listReadyMedia(steps ?? []), [steps]);
  const unfinishedCount = useMemo(
    () => countUnfinishedMedia(steps ?? []),
    [steps],
  );
  const manifest = useMediaManifest(tripId, tripMedia);
  const manifestProblem = useRequestProblem(manifest);
  const album = useOfflineAlbum(tripId, tripMedia, manifest.data);
  const photoServer = usePhotoServerExport(tripId, trip, tripMedia);

  function getProblem(): RequestProblem | null {
    switch (state.status) {
      case 'loading':
        return null;
      case 'missing':
        return 'not_found';
      case 'error':
        return state.error.code;
      case 'ready':
        if (state.isEnded) {
          return 'link_revoked';
        }
        return tripMedia.length > 0 ? manifestProblem : null;
    }
  }

  async function retryLoading() {
    await client.trips.refreshTrip(tripId);
    if (manifest.isEnabled) {
      await manifest.refetch();
    }
  }

  return (
    <ExportView
      tripId={tripId}
      album={album}
      photoServer={photoServer}
      unfinishedCount={unfinishedCount}
      problem={getProblem()}
      onRetry={retryLoading}
      onBack={navigation.goBack}
    />
  );
}
