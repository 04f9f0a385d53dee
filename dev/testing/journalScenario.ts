import type { MediaKind } from '../../src/domain/types';
import type { StepFields, TripFields } from '../../src/sync';
import { InMemoryServer } from '../in-memory-server';
import { addLibraryMedia } from './libraryMedia';
import { FAKE_COMPONENTS } from './platformComponents';
import { renderApp } from './renderApp';
import {
  addCoauthor,
  addFollower,
  createOwnerWithTrip,
  type Device,
} from './scenarios';
import { setUpFakeTimers } from './screenActions';

/** Day 12 of the trip that `createJournal` creates. */
const NOW = new Date('2026-06-12T12:00:00Z');
const UPLOAD_DURATION_MS = 1000;

/** Call once at the top of a test file. */
export function setUpJournalTests(): void {
  setUpFakeTimers();
  beforeEach(() => jest.setSystemTime(NOW));
  afterEach(() => jest.restoreAllMocks());
}

/** An owner's trip from 1 to 20 June on a new server. */
export async function createJournal(
  tripFields: Partial<TripFields> = {},
  server = new InMemoryServer(),
) {
  const owner = await createOwnerWithTrip(server, {
    name: 'Ana',
    tripFields,
    serviceOptions: FAKE_COMPONENTS,
  });
  const { tripId } = owner;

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
    const { position, takenAt } = stepFields;
    const items = mediaKinds.map(kind =>
      addLibraryMedia(
        services.photoLibrary,
        { kind, bytes: new Uint8Array(100) },
        { width: 3, height: 4, position, takenAt },
      ),
    );
    await client.steps.addMedia(tripId, stepId, items);
    await jest.advanceTimersByTimeAsync(UPLOAD_DURATION_MS);
    return stepId;
  }

  return {
    server,
    owner,
    tripId,
    addStep,
    addCoauthor: () => addCoauthor(owner, 'Ben'),
    addFollower: (name?: string) => addFollower(owner, name),
  };
}

export async function openApp({ services, client }: Device): Promise<void> {
  await client.settings.updateSettings({ hasSeenRecoveryOffer: true });
  await renderApp(services);
}
