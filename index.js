// Hermes has no crypto.getRandomValues, which uuid needs. src/i18n loads the
// Intl.PluralRules polyfill.
import 'react-native-get-random-values';

import notifee from '@notifee/react-native';
import { useLayoutEffect } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { startSystemNotifications } from './src/features/notifications';
import { startHeadlessInspection } from './src/features/steps';
import { registerHeadlessTask } from './src/platform/native/backgroundScheduler';
import { createNativeServices } from './src/platform/native/createNativeServices';
import { getSyncClient } from './src/sync';

const services = createNativeServices();

// ios/Roampost/SceneDelegate.swift passes `launchUrl`.
function Root({ launchUrl }) {
  useLayoutEffect(
    () => services.deepLinks.setLaunchUrl(launchUrl),
    [launchUrl],
  );
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

// The system can start these two without mounting a component.
notifee.onBackgroundEvent(services.notificationPresenter.handleEvent);
registerHeadlessTask(() => {
  startSystemNotifications(services);
  startHeadlessInspection(services);
  return getSyncClient(services).runBackgroundSync();
});
