import NativeClipboard from '@react-native-clipboard/clipboard';
import { AppState, Platform, Share } from 'react-native';

import type { AppLifecycle, Clipboard, ShareSheet } from '../device';

export function getDeviceName(): string {
  return Platform.OS === 'android' ? Platform.constants.Model : 'iPhone';
}

// iOS reports `inactive` while a system dialog covers the visible app.
export const lifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    let wasForeground = lifecycle.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};

export const clipboard: Clipboard = {
  getText: () => NativeClipboard.getString(),
  setText: text => NativeClipboard.setString(text),
};

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
