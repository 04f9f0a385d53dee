import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showErrorToast, useConfirm, usePermission } from '../../../components';
import { useServices } from '../../../platform/ServicesContext';
import type { StoredMedia } from '../album/albumFiles';
import type { LibraryAlbumModel } from '../components/LibraryAlbumRow';
import { getExporter } from '../Exporter';

export function useLibraryAlbum(
  tripId: string,
  albumName: string,
  storedMedia: StoredMedia[],
): LibraryAlbumModel {
  const { t } = useTranslation('export');
  const confirm = useConfirm();
  const permission = usePermission('photoLibrary');
  const { libraryAlbum } = getExporter(useServices()).getTripExports(tripId);
  const { unsavedCount } = useStore(libraryAlbum.store);
  const job = useStore(libraryAlbum.job.store);
  const isBlocked = permission.status === 'blocked';

  useEffect(() => {
    libraryAlbum.loadUnsavedMedia(storedMedia).catch(showErrorToast);
  }, [libraryAlbum, storedMedia]);

  async function saveAlbumAgain() {
    const isConfirmed = await confirm({
      title: t('library.saveAgainTitle'),
      message: t('library.saveAgainMessage'),
      confirmLabel: t('library.saveAgain'),
    });
    if (isConfirmed) {
      await libraryAlbum.saveAlbumAgain(storedMedia, albumName);
    }
  }

  async function saveAlbum() {
    if (isBlocked) {
      await permission.openSettings();
      return;
    }
    const status = permission.isGranted
      ? 'granted'
      : await permission.request();
    if (status === 'granted' || status === 'limited') {
      await (unsavedCount === 0
        ? saveAlbumAgain()
        : libraryAlbum.saveAlbum(storedMedia, albumName));
    }
  }

  return {
    albumName,
    storedCount: storedMedia.length,
    unsavedCount: unsavedCount ?? storedMedia.length,
    isBlocked,
    job,
    onSave: () => saveAlbum().catch(showErrorToast),
    onStop: () => libraryAlbum.job.stopTask(),
  };
}
