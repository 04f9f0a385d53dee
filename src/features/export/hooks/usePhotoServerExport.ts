import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { showErrorToast } from '../../../components';
import { getDayNumber, getLocalDate } from '../../../domain/days';
import type { Trip } from '../../../domain/types';
import { formatStepTitle } from '../../../i18n/journalLabels';
import { useServices } from '../../../platform/ServicesContext';
import type { PhotoServerModel } from '../components/PhotoServerCard';
import { getExporter } from '../Exporter';
import type { TripMedia } from '../jobs/tripMedia';
import { usePhotoServerConnection } from './usePhotoServerConnection';
import { useResumeOnReconnect } from './useResumeOnReconnect';

/** Null until the trip and the keychain have been read. */
export function usePhotoServerExport(
  tripId: string,
  trip: Trip | null,
  tripMedia: TripMedia[],
): PhotoServerModel | null {
  const navigation = useNavigation();
  const { state } = usePhotoServerConnection();
  const { photoServerExport } =
    getExporter(useServices()).getTripExports(tripId);
  const { results } = useStore(photoServerExport.store);
  const job = useStore(photoServerExport.job.store);
  const config = 'config' in state ? state.config : null;

  useResumeOnReconnect(job, () => photoServerExport.exportTrip());

  useEffect(() => {
    if (config) {
      const mediaIds = tripMedia.map(({ media }) => media.id);
      photoServerExport.loadResults(config.url, mediaIds).catch(showErrorToast);
    }
  }, [config, photoServerExport, tripMedia]);

  const titledMedia = useMemo(
    () =>
      tripMedia.map(({ media, step }) => {
        const date = getLocalDate(step);
        const dayNumber = trip && getDayNumber(date, trip.startDate);
        return { media, title: formatStepTitle(step, { date, dayNumber }) };
      }),
    [trip, tripMedia],
  );
  const items = useMemo(
    () =>
      titledMedia.map(item => ({
        ...item,
        result: results.get(item.media.id) ?? null,
      })),
    [results, titledMedia],
  );

  if (!trip || state.status === 'loading') {
    return null;
  }
  return {
    isConfigured: config !== null,
    albumName: trip.title,
    items,
    job,
    onSend: () => photoServerExport.exportTrip(),
    onStop: () => photoServerExport.job.stopTask(),
    onRetryItem: mediaId => photoServerExport.retryMedia(mediaId),
    onOpenSettings: () =>
      navigation.navigate('PhotoServer', { closesOnSave: true }),
  };
}
