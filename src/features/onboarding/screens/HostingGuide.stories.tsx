import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { HostingGuideView } from './HostingGuideScreen.view';

export default {
  title: 'Onboarding/HostingGuide',
  component: HostingGuideView,
  args: { onBack() {}, onCopy() {}, onConnect() {} },
} satisfies Meta<typeof HostingGuideView>;

export const FullGuide: StoryObj = {};
