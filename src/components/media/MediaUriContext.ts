import { createContext } from 'react';

import type { ImageVariant } from '../../domain/types';

export type MediaUriState =
  | { status: 'loading' }
  | { status: 'ready'; uri: string }
  | { status: 'unavailable' };

export type MediaUriHook = (
  tripId: string,
  mediaId: string,
  variant: ImageVariant,
) => MediaUriState;

/** The value is called as a hook, so a provider must never change it. */
export const MediaUriContext = createContext<MediaUriHook>(() => {
  throw new Error('MediaImage requires a MediaUriContext provider');
});
