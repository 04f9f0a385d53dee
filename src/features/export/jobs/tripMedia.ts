import {
  ApiError,
  getMediaManifest,
  type MediaManifestEntry,
} from '../../../api';
import type { Media, Step, Trip } from '../../../domain/types';
import type { Services } from '../../../platform/services';
import type { SyncClient, TripAccess } from '../../../sync';

export interface TripContext {
  services: Services;
  client: SyncClient;
  tripId: string;
}

export interface TripMedia {
  media: Media;
  step: Step;
}

export interface RemoteMedia extends TripMedia {
  entry: MediaManifestEntry;
}

/** The media that the server can deliver, in route order. */
export function listReadyMedia(steps: Step[]): TripMedia[] {
  return steps.flatMap(step =>
    step.media
      .filter(media => media.processingState === 'ready')
      .map(media => ({ media, step })),
  );
}

export function countUnfinishedMedia(steps: Step[]): number {
  return steps
    .flatMap(step => step.media)
    .filter(({ processingState }) =>
      ['uploading', 'processing'].includes(processingState),
    ).length;
}

export function requireTripAccess({ client, tripId }: TripContext): TripAccess {
  const access = client.getTripAccess(tripId);
  if (!access) {
    throw new ApiError('invalid_token', `No credential for trip ${tripId}`);
  }
  return access;
}

/** Syncs the trip and pairs each ready medium with its files on the server. */
export async function fetchRemoteMedia(
  context: TripContext,
): Promise<{ trip: Trip; remoteMedia: RemoteMedia[] }> {
  const { client, tripId } = context;
  await client.trips.openTrip(tripId);
  const [manifest] = await Promise.all([
    getMediaManifest(requireTripAccess(context).api, tripId),
    client.trips.refreshTrip(tripId),
  ]);
  const state = client.trips.getTripState(tripId);
  if (state.status !== 'ready') {
    throw new ApiError('not_found', `Trip ${tripId} is ${state.status}`);
  }
  const entries = new Map(manifest.map(entry => [entry.id, entry]));
  const remoteMedia = listReadyMedia(state.steps).flatMap(tripMedia => {
    const entry = entries.get(tripMedia.media.id);
    return entry ? [{ ...tripMedia, entry }] : [];
  });
  return { trip: state.trip, remoteMedia };
}
