import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { StyleSheet } from 'react-native';

import { MediaImage } from '../../../components';
import { QrScanView } from './QrScanScreen.view';

export default {
  title: 'Onboarding/QR scan',
  component: QrScanView,
  args: {
    permissionStatus: 'granted',
    scanner: (
      <MediaImage
        tripId="trip"
        mediaId="camera"
        variant="preview"
        style={StyleSheet.absoluteFill}
      />
    ),
    isUnrecognized: false,
    onRequestPermission() {},
    onOpenSettings() {},
    onClose() {},
  },
} satisfies Meta<typeof QrScanView>;

type Story = StoryObj<typeof QrScanView>;

export const Scanning: Story = {};
export const Unrecognized: Story = { args: { isUnrecognized: true } };
export const CameraDeclined: Story = {
  args: { permissionStatus: 'requestable' },
};
export const CameraBlocked: Story = { args: { permissionStatus: 'blocked' } };
