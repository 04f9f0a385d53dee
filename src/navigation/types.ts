import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Trips: undefined;
  Following: undefined;
  Notifications: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  HostingGuide: undefined;
  ServerConnect: { serverUrl?: string; code?: string } | undefined;
  LinkEntry: { link?: string } | undefined;
  QrScan: undefined;
  UpdateServer: { version: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TripEditor: { tripId?: string } | undefined;
  Trip: { tripId: string; stepId?: string };
  Story: {
    tripId: string;
    stepId: string;
    /** The medium on screen. */
    pageId?: string;
    showsComments?: boolean;
  };
  /** Without `stepId`, the picked media start a new step. */
  LibraryPicker: { tripId: string; stepId?: string };
  StepEditor: { tripId: string; stepId: string; origin?: 'library' | 'share' };
  LocationPicker: { tripId: string; stepId: string };
  EditConflict: { tripId: string; stepId: string };
  Suggestions: { tripId: string };
  Share: { tripId: string };
  Stats: { tripId: string };
  Coauthors: { tripId: string };
  Export: { tripId: string };
  Outbox: { tripId?: string } | undefined;
  Devices: undefined;
  ServerStatus: undefined;
  OfflineCache: undefined;
  PhotoServer: { closesOnSave: boolean } | undefined;
  EmailUpdates: { tripId: string };
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
