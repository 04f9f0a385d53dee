import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { UpdateServerView } from './UpdateServerScreen.view';

export default {
  title: 'Onboarding/Update server',
  component: UpdateServerView,
  args: { version: '0.9.2', onBack() {}, onCopy() {} },
} satisfies Meta<typeof UpdateServerView>;

export const Outdated: StoryObj = {};
