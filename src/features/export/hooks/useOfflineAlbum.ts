import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { MediaManifestEntry } from '../../../api';
import { showErrorToast, showToast, useConfirm } from '../../../components';
import { isAuthor } from '../../../domain/permissions';
import { useTripEntry } from '../../../hooks';
import { formatByteSize } from '../../../i18n';
import { useServices } from '../../../platform/ServicesContext';
import {
  listMissingFiles,
  listStoredMedia,
  sumByteSizes,
} from '../album/albumFiles';
import type { OfflineAlbumModel } from '../components/OfflineAlbumCard';
import { getExporter } from '../Exporter';
import type { TripMedia } from '../jobs/tripMedia';
import { useLibraryAlbum } from './useLibraryAlbum';
import { useResumeOnReconnect } from './useResumeOnReconnect';

/** Null until the album's directory has been read. */
export function useOfflineAlbum(
  tripId: string,
  tripMedia: TripMedia[],
  manifest: MediaManifestEntry[] | undefined,
): OfflineAlbumModel | null {
  const { t } = useTranslation(['export', 'common']);
  const confirm = useConfirm();
  const entry = useTripEntry(tripId);
  const { offlineAlbum } = getExporter(useServices()).getTripExports(tripId);
  const { files } = useStore(offlineAlbum.store);
  const job = useStore(offlineAlbum.job.store);
  const hasOriginals = entry !== null && isAuthor(entry.viewer);

  useResumeOnReconnect(job, () => offlineAlbum.downloadAlbum());

  // A sync that deletes one of `tripMedia` also removes its files.
  useEffect(() => {
    offlineAlbum.loadFiles().catch(showErrorToast);
  }, [offlineAlbum, tripMedia]);

  const { storedMedia, ...summary } = useMemo(() => {
    const storedFiles = files ?? [];
    const videos = tripMedia.filter(({ media }) => media.kind === 'video');
    return {
      photoCount: tripMedia.length - videos.length,
      videoCount: videos.length,
      storedBytes: sumByteSizes(storedFiles),
      missingBytes: manifest
        ? sumByteSizes(listMissingFiles(tripId, manifest, storedFiles).flat())
        : null,
      storedMedia: listStoredMedia(tripMedia, storedFiles, hasOriginals),
    };
  }, [files, hasOriginals, manifest, tripId, tripMedia]);
  const library = useLibraryAlbum(tripId, entry?.trip.title ?? '', storedMedia);

  async function removeAlbum() {
    const isConfirmed = await confirm({
      title: t('album.removeTitle'),
      message: t('album.removeMessage', {
        size: formatByteSize(summary.storedBytes),
      }),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await offlineAlbum.removeAlbum();
      showToast(t('album.removed'));
    }
  }

  return (
    files && {
      ...summary,
      storedCount: storedMedia.length,
      job,
      library,
      onDownload: () => offlineAlbum.downloadAlbum(),
      onStop: () => offlineAlbum.job.stopTask(),
      onRemove: () => removeAlbum().catch(showErrorToast),
    }
  );
}
