import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { CoauthorsScreen } from '../features/coauthors';
import { DevicesScreen } from '../features/devices';
import { EmailUpdatesScreen } from '../features/email';
import { ExportScreen, PhotoServerScreen } from '../features/export';
import {
  HostingGuideScreen,
  LinkEntryScreen,
  QrScanScreen,
  ServerConnectScreen,
  UpdateServerScreen,
  WelcomeScreen,
} from '../features/onboarding';
import { OutboxScreen } from '../features/outbox';
import { OfflineCacheScreen, ServerStatusScreen } from '../features/settings';
import { ShareScreen } from '../features/sharing';
import { StatsScreen } from '../features/stats';
import {
  EditConflictScreen,
  LibraryPickerScreen,
  LocationPickerScreen,
  StepEditorScreen,
} from '../features/steps';
import { StoryScreen } from '../features/story';
import { SuggestionsScreen } from '../features/suggestions';
import { TripEditorScreen, TripScreen } from '../features/trips';
import { useHasAccount } from '../hooks';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// No screen uses a modal presentation: on iOS it would cover sheets and toasts.
export function RootNavigator() {
  const hasAccount = useHasAccount();
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      initialRouteName={hasAccount ? 'Tabs' : 'Welcome'}
      screenOptions={{
        headerShown: false,
        // Horizontal swipes turn pages, so swipe-back starts only at the edge.
        fullScreenGestureEnabled: false,
        animation: isMotionReduced ? 'none' : 'default',
      }}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="HostingGuide" component={HostingGuideScreen} />
      <Stack.Screen name="ServerConnect" component={ServerConnectScreen} />
      <Stack.Screen name="LinkEntry" component={LinkEntryScreen} />
      <Stack.Screen name="UpdateServer" component={UpdateServerScreen} />
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="TripEditor" component={TripEditorScreen} />
      <Stack.Screen name="Trip" component={TripScreen} />
      <Stack.Screen name="LibraryPicker" component={LibraryPickerScreen} />
      <Stack.Screen name="StepEditor" component={StepEditorScreen} />
      <Stack.Screen name="LocationPicker" component={LocationPickerScreen} />
      <Stack.Screen name="EditConflict" component={EditConflictScreen} />
      <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
      <Stack.Screen name="Share" component={ShareScreen} />
      <Stack.Screen name="Stats" component={StatsScreen} />
      <Stack.Screen name="Coauthors" component={CoauthorsScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="PhotoServer" component={PhotoServerScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="EmailUpdates" component={EmailUpdatesScreen} />
      <Stack.Screen name="Outbox" component={OutboxScreen} />
      <Stack.Screen name="ServerStatus" component={ServerStatusScreen} />
      <Stack.Screen name="OfflineCache" component={OfflineCacheScreen} />
      <Stack.Group
        screenOptions={{ animation: isMotionReduced ? 'none' : 'fade' }}
      >
        <Stack.Screen name="Story" component={StoryScreen} />
        <Stack.Screen name="QrScan" component={QrScanScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
