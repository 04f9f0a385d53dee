import type { MediaKind } from '../../src/domain/types';
import { getExporter } from '../../src/features/export/Exporter';
import type { StepFields } from '../../src/sync';
import { InMemoryServer } from '../in-memory-server';
import { FakePhotoServer } from '../photo-server/FakePhotoServer';
import { addLibraryMedia } from './libraryMedia';
import { createOwnerWithTrip, JUNE_TRIP, STEP_FIELDS } from './scenarios';

interface ScenarioOptions {
  photoCount?: number;
  title?: string;
  immichVersion?: string;
}

interface MediaOptions extends Partial<StepFields> {
  kind?: MediaKind;
  bytes?: Uint8Array;
}

/** An owner's uploaded trip, and a photo server that the phone can reach. */
export async function createExportScenario({
  photoCount = 3,
  title = JUNE_TRIP.title,
  immichVersion,
}: ScenarioOptions = {}) {
  const photoServer = new FakePhotoServer(immichVersion);
  const { server, services, client, tripId } = await createOwnerWithTrip(
    new InMemoryServer(),
    {
      tripFields: { title, endDate: null },
      serviceOptions: { otherServers: [photoServer] },
    },
  );

  /** Uploads a step with one medium, and resolves to the medium's id. */
  async function addMedia(options: MediaOptions = {}): Promise<string> {
    const { kind = 'photo', bytes, ...fields } = options;
    const stepId = await client.steps.createStep(tripId, {
      ...STEP_FIELDS,
      ...fields,
    });
    const [mediaId] = await client.steps.addMedia(tripId, stepId, [
      addLibraryMedia(services.photoLibrary, {
        kind,
        bytes: bytes ?? Buffer.from(stepId.padEnd(1000)),
      }),
    ]);
    await client.outbox.flushOutbox();
    await client.trips.refreshTrip(tripId);
    return mediaId!;
  }

  await client.trips.openTrip(tripId);
  const mediaIds: string[] = [];
  for (let index = 0; index < photoCount; index += 1) {
    const takenAt = new Date(Date.UTC(2026, 5, 2, index)).toISOString();
    mediaIds.push(await addMedia({ takenAt, placeName: `Place ${index + 1}` }));
  }
  // A sync prefetches thumbnails, which must not count as an export's downloads.
  await client.media.clearCache();
  server.requests.length = 0;

  const exporter = getExporter(services);
  return {
    ...exporter.getTripExports(tripId),
    connection: exporter.connection,
    config: { url: photoServer.url, apiKey: photoServer.apiKey },
    server,
    photoServer,
    services,
    client,
    tripId,
    mediaIds,
    addMedia,
  };
}
