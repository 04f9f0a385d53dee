import { setTimeout as delay } from 'node:timers/promises';

import * as requests from '../../../../src/api';

const CHUNK = Buffer.alloc(100);
const POLL_INTERVAL_MS = 100;

async function getProcessingState({ getSyncPage }) {
  return (await getSyncPage()).steps[0].media[0].processingState;
}

/** Waits for the processing, so that no job outlives its test's database. */
async function finishUpload(fixture, mediaId) {
  await fixture.sendChunk(mediaId, 0, fixture.photoBytes);
  while ((await getProcessingState(fixture)) === 'processing') {
    await delay(POLL_INTERVAL_MS);
  }
}

export function createMediaCases({ expect, expectError }) {
  return {
    'a chunk is answered with the new offset': async fixture => {
      const { id } = await fixture.registerMedia();

      expect(await fixture.sendChunk(id, 0, CHUNK)).toMatchObject({
        status: 204,
        headers: { 'upload-offset': '100' },
      });
    },

    'an upload resumes at the stored offset': async fixture => {
      const media = await fixture.registerMedia();

      await fixture.sendChunk(media.id, 0, CHUNK);

      expect(await fixture.getUploadOffset(media)).toBe(CHUNK.length);
    },

    'a chunk at another offset is refused': async fixture => {
      const media = await fixture.registerMedia();
      await fixture.sendChunk(media.id, 0, CHUNK);

      const { status } = await fixture.sendChunk(media.id, 0, CHUNK);

      expect(status).toBe(409);
      expect(await fixture.getUploadOffset(media)).toBe(CHUNK.length);
    },

    'a finished upload reports its full size': async fixture => {
      const media = await fixture.registerMedia();

      await finishUpload(fixture, media.id);

      expect(await fixture.getUploadOffset(media)).toBe(media.byteSize);
    },

    'a finished upload becomes ready': async fixture => {
      const { id } = await fixture.registerMedia();

      await finishUpload(fixture, id);

      expect(await getProcessingState(fixture)).toBe('ready');
    },

    'a wrong checksum resets the offset': async fixture => {
      const media = await fixture.registerMedia({ sha256: '0'.repeat(64) });

      const { status } = await fixture.sendChunk(
        media.id,
        0,
        fixture.photoBytes,
      );

      expect(status).toBe(460);
      expect(await fixture.getUploadOffset(media)).toBe(0);
    },

    'an author sees an unfinished medium with its new order': async fixture => {
      const { id, assetId, byteSize } = await fixture.registerMedia();

      await requests.updateMediaOrder(fixture.owner.api, id, 3);

      const { steps } = await fixture.getSyncPage();
      expect(steps[0].media).toMatchObject([{ order: 3, assetId, byteSize }]);
    },

    'a follower does not see an unfinished medium': async fixture => {
      await fixture.registerMedia();

      const { steps } = await fixture.getSyncPage(await fixture.addFollower());

      expect(steps[0].media).toEqual([]);
    },

    'a deleted medium is not registered again': async fixture => {
      const { api } = fixture.owner;
      const media = await fixture.registerMedia();

      await requests.deleteMedia(api, media.id);

      await expectError(requests.createMedia(api, media), 'not_found');
    },
  };
}
