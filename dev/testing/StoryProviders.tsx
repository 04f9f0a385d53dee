import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import {
  MediaUriContext,
  UiProviders,
  type MediaUriHook,
} from '../../src/components';
import { getPictureUri } from '../fixtures';

/** The insets of a phone with a notch and a home indicator. */
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const getStoryMediaUri: MediaUriHook = (_tripId, mediaId) => {
  if (mediaId === 'loading') {
    return { status: 'loading' };
  }
  if (mediaId === 'uncached') {
    return { status: 'unavailable' };
  }
  return { status: 'ready', uri: getPictureUri(mediaId) };
};

/** Everything a view needs to render outside the app, in a story or a test. */
export function StoryProviders({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>
        <MediaUriContext value={getStoryMediaUri}>
          <UiProviders>{children}</UiProviders>
        </MediaUriContext>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
