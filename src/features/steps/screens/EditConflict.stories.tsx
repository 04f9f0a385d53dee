import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { LONGEST_TEXT } from '../../../../dev/fixtures';
import { EditConflictView } from './EditConflictScreen.view';

const LOCAL_TEXT = '463 steps up the dome, and worth every one of them.';
const SERVER_TEXT =
  'Up the dome before breakfast. Jonas counted the steps twice and got two answers.';

const meta = {
  title: 'Steps/Edit conflict',
  component: EditConflictView,
  args: {
    versions: [
      { source: 'local', text: LOCAL_TEXT },
      { source: 'server', text: SERVER_TEXT },
      { source: 'both', text: `${LOCAL_TEXT}\n\n${SERVER_TEXT}` },
    ],
    selectedSource: 'local',
    isBusy: false,
    onBack: () => {},
    onSelect: () => {},
    onConfirm: () => {},
  },
} satisfies Meta<typeof EditConflictView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const TwoVersions: Story = {};

export const Saving: Story = { args: { selectedSource: 'both', isBusy: true } };

export const LongContent: Story = {
  args: {
    versions: [
      { source: 'local', text: '' },
      { source: 'server', text: LONGEST_TEXT.stepText },
    ],
  },
};

export const Resolved: Story = { args: { versions: [] } };
