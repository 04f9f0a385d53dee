import { buildShareUrl } from '../../src/domain/links';
import { connectOwner, createFakeServices, fetchShareLink } from '../fakes';
import { InMemoryServer } from '../in-memory-server';

/** A server whose owner, Lea, has uploaded one trip without steps. */
export async function createOwnerWithTrip(server = new InMemoryServer()) {
  const services = createFakeServices({ server });
  const client = await connectOwner(services, server, 'Lea');
  const tripId = await client.trips.saveTrip({
    title: 'Alps to Sicily',
    description: null,
    startDate: '2026-06-01',
    endDate: null,
  });
  const { serverUrl, shareToken } = await fetchShareLink(client, tripId);
  const shareUrl = buildShareUrl(serverUrl, shareToken);
  return { server, services, client, tripId, shareUrl };
}

export const STEP_FIELDS = {
  position: { lat: 43.773, lon: 11.256 },
  placeName: 'Florence',
  takenAt: '2026-06-09T09:20:00Z',
  utcOffsetMinutes: 120,
  text: '',
};
