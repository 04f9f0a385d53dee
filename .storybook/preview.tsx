import '../dev/preview/setUpReactNativeWeb';
import './preview.css';

import type { Preview } from '@storybook/react-native-web-vite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { browserComponents } from '../dev/components';
import { StoryProviders } from '../dev/testing/StoryProviders';

/** A sheet that opens before its provider has been measured gets no height. */
function AfterLayout({ children }: { children: ReactNode }) {
  const [isMeasured, setIsMeasured] = useState(false);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={() => setIsMeasured(true)}>
      {isMeasured && children}
    </View>
  );
}

const preview: Preview = {
  parameters: {
    layout: 'fullscreen',
    viewport: {
      options: {
        small: { name: '320 pt', styles: { width: '320px', height: '640px' } },
        medium: { name: '390 pt', styles: { width: '390px', height: '844px' } },
        large: { name: '430 pt', styles: { width: '430px', height: '932px' } },
      },
    },
  },
  initialGlobals: { viewport: { value: 'medium' } },
  decorators: [
    Story => (
      <StoryProviders components={browserComponents}>
        <AfterLayout>
          <Story />
        </AfterLayout>
      </StoryProviders>
    ),
  ],
};

export default preview;
