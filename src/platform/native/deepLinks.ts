import { Linking } from 'react-native';

import type { DeepLinkSource } from '../device';

export interface NativeDeepLinkSource extends DeepLinkSource {
  /** On iOS, `Linking` does not know the URL that connected the scene. */
  setLaunchUrl(url: string | undefined): void;
}

export function createDeepLinkSource(): NativeDeepLinkSource {
  let launchUrl: string | undefined;

  return {
    setLaunchUrl(url) {
      launchUrl = url;
    },

    getInitialUrl: async () =>
      launchUrl ?? (await Linking.getInitialURL()) ?? null,

    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
