import {
  connectCoauthor,
  connectFollower,
  connectOwner,
  createFakeServices,
} from '../../../dev/fakes';
import { InMemoryServer } from '../../../dev/in-memory-server';
import { addLibraryMedia } from '../../../dev/testing/libraryMedia';
import { getSyncClient } from '..';

export const TRIP_FIELDS = {
  title: 'Alps',
  description: null,
  startDate: '2026-06-01',
  endDate: null,
};

export const STEP_FIELDS = {
  position: { lat: 46.7, lon: 8 },
  placeName: 'Brienz',
  takenAt: '2026-06-01T10:00:00.000Z',
  utcOffsetMinutes: 120,
  text: '',
};

export function createBytes(byteSize, seed = 0) {
  return Buffer.alloc(byteSize, `${seed}-0123456789`);
}

/** Runs timers and promises for `durationMs` of fake time. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** One phone, with shortcuts for the trip of its scenario. */
export class TestDevice {
  constructor(services, tripId) {
    this.services = services;
    this.tripId = tripId;
  }

  get client() {
    return getSyncClient(this.services);
  }

  getTripState() {
    return this.client.trips.getTripState(this.tripId);
  }

  getSteps() {
    return this.getTripState().steps;
  }

  getEntries() {
    return this.client.selectors.outbox.listEntries();
  }

  getComments(stepId) {
    return this.client.selectors.trips.listComments(this.tripId, stepId);
  }

  async setConnected(isConnected) {
    this.services.network.setState({ isConnected });
    await advanceTime();
  }

  /** Each entry of `mediaList` has `bytes`, and may have any field of a library asset. */
  async addStep(fields = {}, mediaList = []) {
    const stepId = await this.client.steps.createStep(this.tripId, {
      ...STEP_FIELDS,
      ...fields,
    });
    const mediaIds = await this.addMedia(stepId, mediaList);
    return { stepId, mediaIds };
  }

  async addMedia(stepId, mediaList) {
    const newMedia = mediaList.map(fields =>
      addLibraryMedia(this.services.photoLibrary, fields, {
        takenAt: STEP_FIELDS.takenAt,
      }),
    );
    const mediaIds = await this.client.steps.addMedia(
      this.tripId,
      stepId,
      newMedia,
    );
    await advanceTime();
    return mediaIds;
  }

  async updateStep(stepId, changes) {
    await this.client.steps.updateStep(this.tripId, stepId, changes);
    await advanceTime();
  }

  /** Ends the process; `client` is then a new one on the same storage. */
  stopApp() {
    this.client.stop();
    this.services = { ...this.services };
  }

  async restartApp() {
    this.stopApp();
    await this.client.start();
    await this.client.trips.openTrip(this.tripId);
    await advanceTime();
  }
}

export async function startClient(server) {
  const client = getSyncClient(createFakeServices({ server }));
  await client.start();
  return client;
}

/** A server with an owner and one trip. Requires Jest's fake timers. */
export async function createScenario(serverOptions) {
  const server = new InMemoryServer(serverOptions);
  const ownerServices = createFakeServices({ server });
  const ownerClient = await connectOwner(ownerServices, server);
  const tripId = await ownerClient.trips.saveTrip(TRIP_FIELDS);

  async function openDevice(services) {
    const device = new TestDevice(services, tripId);
    await device.client.trips.openTrip(tripId);
    await device.client.trips.refreshTrip(tripId);
    await advanceTime();
    return device;
  }

  async function addDevice(connect) {
    const services = createFakeServices({ server });
    await connect(services, ownerClient, tripId);
    return openDevice(services);
  }

  return {
    server,
    tripId,
    owner: await openDevice(ownerServices),
    addCoauthor: () => addDevice(connectCoauthor),
    addFollower: () => addDevice(connectFollower),
  };
}

export function isChunk(request) {
  return request.path.endsWith('/upload');
}

export function isStepRequest(request) {
  return request.path.startsWith('/steps/');
}
