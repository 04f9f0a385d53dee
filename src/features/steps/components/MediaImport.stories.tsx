import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { RejectionSheet } from './RejectionSheet';
import { WaitingShareSheet } from './WaitingShareSheet';

const meta = {
  title: 'Steps/Media import',
  component: WaitingShareSheet,
  args: {
    fileCount: 3,
    blocker: 'noServer',
    onResolve: () => {},
    onDiscard: () => {},
    onClose: () => {},
  },
} satisfies Meta<typeof WaitingShareSheet>;

export default meta;
type Story = StoryObj<typeof meta>;

export const NoServer: Story = {};

export const NoTrip: Story = { args: { blocker: 'noTrip' } };

export const NoInvite: Story = { args: { blocker: 'noInvite', fileCount: 1 } };

export const Rejections: Story = {
  render: () => (
    <RejectionSheet
      rejections={[
        { name: 'IMG_2041.MOV', reason: 'videoTooLong' },
        { name: 'IMG_2042.MOV', reason: 'videoTooLarge' },
        { name: 'Panorama.jpg', reason: 'tooManyPixels' },
        { name: 'Scan.png', reason: 'photoTooLarge' },
        { name: null, reason: 'corruptFile' },
      ]}
      onClose={() => {}}
    />
  ),
};
