import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import type { MediaKind } from '../../src/domain/types';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParamList } from '../../src/navigation/types';
import type {
  DateTimePickerProps,
  RouteMapProps,
  VideoPlayerProps,
} from '../../src/platform/components';
import type { Services } from '../../src/platform/services';
import type { StepFields, SyncClient, TripFields } from '../../src/sync';
import {
  connectCoauthor,
  connectFollower,
  connectOwner,
  createFakeServices,
  type FakeServices,
} from '../fakes';
import { InMemoryServer } from '../in-memory-server';
import { renderApp } from './renderApp';
import { runAndSettle, setUpFakeTimers } from './screenActions';

/** Day 12 of the trip that `createJournal` creates. */
const NOW = new Date('2026-06-12T12:00:00Z');
const UPLOAD_DURATION_MS = 1000;

export interface Device {
  services: FakeServices;
  client: SyncClient;
}

const startedClients: SyncClient[] = [];

/** Call once at the top of a test file. */
export function setUpJournalTests(): void {
  setUpFakeTimers();
  beforeEach(() => jest.setSystemTime(NOW));
  afterEach(() => {
    startedClients.splice(0).forEach(client => client.stop());
    jest.restoreAllMocks();
  });
}

function RouteMap({ markers, onMarkerPress, ...props }: RouteMapProps) {
  return (
    <View {...props} testID="route-map">
      {markers.map(({ id, accessibilityLabel, content }) => (
        <View
          key={id}
          accessible
          accessibilityLabel={accessibilityLabel}
          onTouchEnd={() => onMarkerPress?.(id)}
        >
          {content}
        </View>
      ))}
    </View>
  );
}

/** Host views that expose their props to a test. */
const PROBE_COMPONENTS = {
  RouteMap,
  VideoPlayer: (props: VideoPlayerProps) => <View {...props} testID="video" />,
  DateTimePicker: (props: DateTimePickerProps) => (
    <View {...props} testID="date-picker" />
  ),
};

/** An owner's trip from 1 to 20 June on a new server. */
export async function createJournal(
  tripFields: Partial<TripFields> = {},
  server = new InMemoryServer(),
) {
  async function createDevice(
    connect: (services: Services) => Promise<SyncClient>,
  ): Promise<Device> {
    const services = createFakeServices({ server, ...PROBE_COMPONENTS });
    const client = await connect(services);
    startedClients.push(client);
    return { services, client };
  }

  const owner = await createDevice(services => connectOwner(services, server));
  const tripId = await owner.client.trips.saveTrip({
    title: 'Alps to Sicily',
    description: null,
    startDate: '2026-06-01',
    endDate: '2026-06-20',
    ...tripFields,
  });
  await owner.client.outbox.flushOutbox();

  /** Each day's step lies about 110 km south of the day before. */
  async function addStep(
    day: number,
    {
      mediaKinds = [],
      ...fields
    }: Partial<StepFields> & { mediaKinds?: MediaKind[] },
    { client, services }: Device = owner,
  ): Promise<string> {
    const stepFields = {
      position: { lat: 47 - day, lon: 11 },
      placeName: null,
      takenAt: new Date(Date.UTC(2026, 5, day, 10)).toISOString(),
      utcOffsetMinutes: 120,
      text: '',
      ...fields,
    };
    const stepId = await client.steps.createStep(tripId, stepFields);
    const items = mediaKinds.map(kind => ({
      source: {
        type: 'library' as const,
        asset: services.photoLibrary.addAsset({
          kind,
          bytes: new Uint8Array(100),
        }),
      },
      details: {
        ...stepFields,
        kind,
        width: 3,
        height: 4,
        durationSec: null,
        captureTime: null,
      },
    }));
    await client.steps.addMedia(tripId, stepId, items);
    await jest.advanceTimersByTimeAsync(UPLOAD_DURATION_MS);
    return stepId;
  }

  return {
    server,
    owner,
    tripId,
    addStep,
    addCoauthor: () =>
      createDevice(services => connectCoauthor(services, owner.client, tripId)),
    addFollower: (name?: string) =>
      createDevice(services =>
        connectFollower(services, owner.client, tripId, name),
      ),
  };
}

export async function openApp({ services, client }: Device): Promise<void> {
  await client.settings.updateSettings({ hasSeenRecoveryOffer: true });
  await renderApp(services);
}

export function openRoute<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  return runAndSettle(() =>
    navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }),
  );
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

/** Drags the `Pager` named `testID`; a negative `distance` turns forward. */
export function swipePager(testID: string, distance: number): Promise<void> {
  const translation = { translationX: distance, translationY: distance };
  return runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(testID), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, velocityX: 0, velocityY: 0, ...translation },
    ]),
  );
}
