import { buildShareUrl } from '../../src/domain/links';
import type { Position } from '../../src/domain/types';
import type { SyncClient } from '../../src/sync';
import {
  connectCoauthor,
  connectFollower,
  connectOwner,
  createFakeServices,
  fetchShareLink,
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

/** A server whose owner, Lea, has uploaded one trip without steps. */
export async function createOwnerWithTrip(server = new InMemoryServer()) {
  const services = createFakeServices({ server });
  const client = await connectOwner(services, server, 'Lea');
  const tripId = await client.trips.saveTrip({ ...JUNE_TRIP, endDate: null });
  const { serverUrl, shareToken } = await fetchShareLink(client, tripId);
  const shareUrl = buildShareUrl(serverUrl, shareToken);
  return { server, services, client, tripId, shareUrl };
}

type Owner = Awaited<ReturnType<typeof createOwnerWithTrip>>;

export async function addFollower(owner: Owner, name = 'Mia') {
  const services = createFakeServices({ server: owner.server });
  const client = await connectFollower(
    services,
    owner.client,
    owner.tripId,
    name,
  );
  return { services, client };
}

export async function addCoauthor(owner: Owner, name = 'Jonas') {
  const services = createFakeServices({ server: owner.server });
  const client = await connectCoauthor(
    services,
    owner.client,
    owner.tripId,
    name,
  );
  return { services, client };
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
