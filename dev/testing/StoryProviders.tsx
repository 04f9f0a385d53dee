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
import type { Services } from '../../src/platform/services';
import { ServicesContext } from '../../src/platform/ServicesContext';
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

const renderNothing = () => null;

const BLANK_COMPONENTS = {
  RouteMap: renderNothing,
  VideoPlayer: renderNothing,
  QrScanner: renderNothing,
  DateTimePicker: renderNothing,
};

interface StoryProvidersProps {
  /** Views take only these from `Services`; screens use the rest. */
  components?: Pick<Services, keyof typeof BLANK_COMPONENTS>;
  children: ReactNode;
}

/** Everything a view needs to render outside the app, in a story or a test. */
export function StoryProviders({
  components = BLANK_COMPONENTS,
  children,
}: StoryProvidersProps) {
  const { width, height } = useWindowDimensions();

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>
        <MediaUriContext value={getStoryMediaUri}>
          <ServicesContext value={components as Services}>
            <UiProviders>{children}</UiProviders>
          </ServicesContext>
        </MediaUriContext>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
