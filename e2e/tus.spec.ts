import { Upload } from 'tus-js-client';

import { buildUploadUrl } from '../src/api';
import { createPhoto, expect, test } from './support';

const FILE_BYTES = 1_000_000;
const CHUNK_BYTES = 300_000;

async function createPendingUpload(ownerApi, trip) {
  const photo = await createPhoto({ byteSize: FILE_BYTES });
  const step = await ownerApi.createStep(trip.id);
  const mediaId = await ownerApi.createMedia(step, photo);
  const sendWithTus = () =>
    new Promise((resolve, reject) => {
      new Upload(photo.bytes, {
        uploadUrl: buildUploadUrl(ownerApi.serverUrl, mediaId),
        headers: { Authorization: `Bearer ${ownerApi.token}` },
        chunkSize: CHUNK_BYTES,
        retryDelays: null,
        onSuccess: resolve,
        onError: reject,
      }).start();
    });
  return { photo, step, mediaId, sendWithTus };
}

test('tus-js-client completes an upload', async ({ ownerApi, trip }) => {
  const { photo, step, mediaId, sendWithTus } = await createPendingUpload(
    ownerApi,
    trip,
  );

  await sendWithTus();

  const { media } = await ownerApi.waitForProcessing(step);
  expect(media).toMatchObject([{ id: mediaId, processingState: 'ready' }]);
  const original = await ownerApi.downloadOriginal(mediaId);
  expect(original.equals(photo.bytes)).toBe(true);
});

test('tus-js-client resumes at the chunk that was cut', async ({
  ownerApi,
  server,
  trip,
}) => {
  const { photo, step, mediaId, sendWithTus } = await createPendingUpload(
    ownerApi,
    trip,
  );
  server.gateway.setFault(({ headers }) =>
    headers['upload-offset'] === '600000'
      ? { type: 'cut', afterBytes: 100_000 }
      : null,
  );
  await expect(sendWithTus()).rejects.toThrow(/at offset 600000/);
  server.gateway.reset();

  await sendWithTus();

  const resumedOffsets = server.gateway.requests
    .filter(({ method }) => method === 'PATCH')
    .map(({ headers }) => headers['upload-offset']);
  expect(resumedOffsets).toEqual(['600000', '900000']);
  await ownerApi.waitForProcessing(step);
  const original = await ownerApi.downloadOriginal(mediaId);
  expect(original.equals(photo.bytes)).toBe(true);
});
