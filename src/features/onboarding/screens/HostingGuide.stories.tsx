import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { HostingGuideView } from './HostingGuideScreen.view';

export default {
  title: 'Onboarding/Hosting guide',
  component: HostingGuideView,
  args: { onBack() {}, onCopy() {}, onConnect() {} },
} satisfies Meta<typeof HostingGuideView>;

export const FullGuide: StoryObj = {};
