import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { WelcomeView } from './WelcomeScreen.view';

export default {
  title: 'Onboarding/Welcome',
  component: WelcomeView,
  args: { onConnect() {}, onOpenLink() {}, onShowGuide() {} },
} satisfies Meta<typeof WelcomeView>;

export const FirstStart: StoryObj = {};
