import { buildShareUrl } from '../../src/domain/links';
import type { Position } from '../../src/domain/types';
import type { SyncClient, TripFields } from '../../src/sync';
import {
  connectCoauthor,
  connectFollower,
  connectOwner,
  createFakeServices,
  fetchShareLink,
  type FakeServices,
  type FakeServicesOptions,
} from '../fakes';
import { InMemoryServer } from '../in-memory-server';

export const FLORENCE: Position = { lat: 43.773, lon: 11.256 };
export const JUNE_TRIP = {
  title: 'Alps to Sicily',
  description: null,
  startDate: '2026-06-01',
  endDate: '2026-06-20',
};

export const STEP_FIELDS = {
  position: FLORENCE,
  placeName: 'Florence',
  takenAt: '2026-06-09T09:20:00Z',
  utcOffsetMinutes: 120,
  text: '',
};

export interface Device {
  services: FakeServices;
  client: SyncClient;
}

interface OwnerOptions {
  name?: string;
  tripFields?: Partial<TripFields>;
  /** Also applies to the devices that join the trip. */
  serviceOptions?: FakeServicesOptions;
}

/** A server whose owner has uploaded one trip, by default open-ended, without steps. */
export async function createOwnerWithTrip(
  server = new InMemoryServer(),
  {
    name = 'Lea',
    tripFields = { endDate: null },
    serviceOptions,
  }: OwnerOptions = {},
) {
  const createServices = () =>
    createFakeServices({ server, ...serviceOptions });
  const services = createServices();
  const client = await connectOwner(services, server, name);
  const tripId = await client.trips.saveTrip({ ...JUNE_TRIP, ...tripFields });
  const { serverUrl, shareToken } = await fetchShareLink(client, tripId);
  const shareUrl = buildShareUrl(serverUrl, shareToken);
  return { server, services, client, tripId, shareUrl, createServices };
}

type Owner = Awaited<ReturnType<typeof createOwnerWithTrip>>;

async function joinTrip(
  { client, tripId, createServices }: Owner,
  connect: typeof connectFollower,
  name: string,
): Promise<Device> {
  const services = createServices();
  return { services, client: await connect(services, client, tripId, name) };
}

export function addFollower(owner: Owner, name = 'Mia'): Promise<Device> {
  return joinTrip(owner, connectFollower, name);
}

export function addCoauthor(owner: Owner, name = 'Jonas'): Promise<Device> {
  return joinTrip(owner, connectCoauthor, name);
}

/** Resolves to the step id once the server has the step. */
export async function postStep(owner: Owner, placeName = 'Florence') {
  const { client, tripId } = owner;
  const stepId = await client.steps.createStep(tripId, {
    ...STEP_FIELDS,
    placeName,
  });
  await client.outbox.flushOutbox();
  return stepId;
}

export async function postComment(
  client: SyncClient,
  { tripId, stepId }: { tripId: string; stepId: string },
  text: string,
) {
  await client.trips.refreshTrip(tripId);
  await client.comments.addComment(tripId, stepId, text);
  await client.outbox.flushOutbox();
}
