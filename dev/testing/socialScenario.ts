import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParamList } from '../../src/navigation/types';
import type { SyncClient } from '../../src/sync';
import { connectCoauthor, connectFollower, createFakeServices } from '../fakes';
import { STEP_FIELDS, type createOwnerWithTrip } from './scenarios';
import { runAndSettle } from './screenActions';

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

export function openTripScreen(
  name: keyof Pick<RootStackParamList, 'Share' | 'Stats' | 'Coauthors'>,
  tripId: string,
): Promise<void> {
  return runAndSettle(() => navigationRef.navigate(name, { tripId }));
}
