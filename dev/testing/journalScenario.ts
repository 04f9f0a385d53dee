import type { MediaKind } from '../../src/domain/types';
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
import { FAKE_COMPONENTS } from './platformComponents';
import { renderApp } from './renderApp';
import { JUNE_TRIP } from './scenarios';
import { setUpFakeTimers } from './screenActions';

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

/** An owner's trip from 1 to 20 June on a new server. */
export async function createJournal(
  tripFields: Partial<TripFields> = {},
  server = new InMemoryServer(),
) {
  async function createDevice(
    connect: (services: Services) => Promise<SyncClient>,
  ): Promise<Device> {
    const services = createFakeServices({ server, ...FAKE_COMPONENTS });
    const client = await connect(services);
    startedClients.push(client);
    return { services, client };
  }

  const owner = await createDevice(services => connectOwner(services, server));
  const tripId = await owner.client.trips.saveTrip({
    ...JUNE_TRIP,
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
