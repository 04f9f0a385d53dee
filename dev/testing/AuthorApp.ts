/* Drives the whole app as a signed-in owner, under Jest's fake timers. */
import { screen } from '@testing-library/react-native';

import type { Position, Step } from '../../src/domain/types';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParamList } from '../../src/navigation/types';
import type { LibraryAsset } from '../../src/platform/files';
import {
  createId,
  getSyncClient,
  type StepFields,
  type SyncClient,
} from '../../src/sync';
import { connectOwner, createFakeServices, type FakeServices } from '../fakes';
import { InMemoryServer } from '../in-memory-server';
import { createJpeg } from './mediaFiles';
import { FAKE_COMPONENTS } from './platformComponents';
import { renderApp } from './renderApp';
import { FLORENCE, JUNE_TRIP, STEP_FIELDS } from './scenarios';
import { pressButton, pressChoice, runAndSettle } from './screenActions';

export class AuthorApp {
  readonly server = new InMemoryServer();
  services: FakeServices = createFakeServices({
    server: this.server,
    ...FAKE_COMPONENTS,
  });
  tripId = '';

  get client(): SyncClient {
    return getSyncClient(this.services);
  }

  async signIn(): Promise<void> {
    await connectOwner(this.services, this.server);
  }

  async signInWithTrip(): Promise<void> {
    await this.signIn();
    this.tripId = await this.client.trips.saveTrip(JUNE_TRIP);
    await this.client.outbox.flushOutbox();
  }

  async start(): Promise<void> {
    await renderApp(this.services);
  }

  /** Starts a new process on the same storage. */
  async restart(): Promise<void> {
    this.client.stop();
    screen.unmount();
    this.services = { ...this.services };
    await this.start();
  }

  async openScreen(
    name: keyof RootStackParamList,
    params: object = {},
  ): Promise<void> {
    const { tripId } = this;
    const routes = [
      { name: 'Trip', params: { tripId } },
      { name, params: { tripId, ...params } },
    ];
    await runAndSettle(() => navigationRef.resetRoot({ index: 1, routes }));
  }

  /** Adds a JPEG whose Exif states `localTime` at +02:00; the library knows no position. */
  addPhoto(
    fileName: string,
    localTime = '2026-06-09T11:20:00',
    position: Position | null = FLORENCE,
  ): LibraryAsset {
    return this.services.photoLibrary.addAsset({
      fileName,
      createdAtMs: Date.parse(`${localTime}+02:00`),
      bytes: createJpeg({
        dateTimeOriginal: localTime,
        offsetTimeOriginal: '+02:00',
        position: position ?? undefined,
        // Real photos differ in size, which identifies them after a reinstall.
        pixelByteCount: 2000 + (Number(localTime.replace(/\D/g, '')) % 9973),
      }),
    });
  }

  async pickAssets(...fileNames: string[]): Promise<void> {
    for (const fileName of fileNames) {
      await pressChoice('checkbox', new RegExp(`^${fileName},`));
    }
    await pressButton(/^Add \d/);
  }

  async createSentStep(fields: Partial<StepFields> = {}): Promise<string> {
    const stepId = createId();
    const step = {
      ...STEP_FIELDS,
      takenAt: '2026-06-09T07:00:00Z',
      text: 'First draft',
      ...fields,
    };
    await runAndSettle(() =>
      this.client.steps.createStep(this.tripId, step, { stepId }),
    );
    return stepId;
  }

  listSteps(tripId = this.tripId): Step[] {
    const state = this.client.trips.getTripState(tripId);
    return state.status === 'ready' ? state.steps : [];
  }
}
