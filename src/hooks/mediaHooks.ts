import { useEffect, useMemo, useState } from 'react';

import type { ImageVariant } from '../domain/types';
import type { VideoSource } from '../platform/components';
import type { MediaUri } from '../sync';
import { useSyncClient, useSyncSelector } from './useSyncClient';

/** Finds an image on the phone or downloads it. A video gives its poster. */
export function useMediaUri(
  tripId: string,
  mediaId: string | null,
  variant: ImageVariant,
): MediaUri {
  const { media, selectors } = useSyncClient();
  const imageKey = `${mediaId}/${variant}`;
  const [failedKey, setFailedKey] = useState<string | null>(null);
  const hasFailed = mediaId === null || failedKey === imageKey;

  const exactUri = useSyncSelector(
    () => mediaId && media.getImageUri(tripId, mediaId, variant),
  );
  const uri = useSyncSelector(
    () =>
      exactUri ??
      (mediaId && hasFailed ? media.getFallbackUri(tripId, mediaId) : null),
  );
  const retryConditions = useSyncSelector(() =>
    hasFailed && !exactUri ? selectors.app.getDownloadConditions(tripId) : null,
  );

  useEffect(() => {
    if (mediaId === null) {
      return undefined;
    }
    const controller = new AbortController();
    void media
      .loadImage(tripId, mediaId, variant, controller.signal)
      .catch(() => false)
      .then(isLoaded => {
        if (!isLoaded && !controller.signal.aborted) {
          setFailedKey(imageKey);
        }
      });
    return () => controller.abort();
  }, [media, tripId, mediaId, variant, imageKey, exactUri, retryConditions]);

  return useMemo(
    () =>
      uri
        ? { status: 'ready', uri }
        : { status: hasFailed ? 'unavailable' : 'loading' },
    [uri, hasFailed],
  );
}

/** Null when the video is neither on the phone nor reachable. */
export function useVideoSource(
  tripId: string,
  mediaId: string,
): VideoSource | null {
  return useSyncSelector(client =>
    client.media.getVideoSource(tripId, mediaId),
  );
}

export function useCacheByteSize(): number {
  return useSyncSelector(client => client.selectors.app.getCacheByteSize());
}
