import { setTimeout as delay } from 'node:timers/promises';

import * as requests from '../../../../src/api';

export function createMediaCases({ expect, expectError }) {
  return {
    'an upload resumes at the stored offset and refuses any other': async ({
      owner,
      createStep,
      buildMediaRequest,
      sendChunk,
      photoBytes,
    }) => {
      const media = buildMediaRequest((await createStep()).id);
      await requests.createMedia(owner.api, media);
      expect(
        await sendChunk(media.id, 0, photoBytes.subarray(0, 100)),
      ).toMatchObject({ status: 204, headers: { 'upload-offset': '100' } });
      expect(
        (await sendChunk(media.id, 0, photoBytes.subarray(0, 100))).status,
      ).toBe(409);
      expect((await requests.createMedia(owner.api, media)).uploadOffset).toBe(
        100,
      );
    },

    'a finished upload reports its full size and becomes ready': async ({
      owner,
      createStep,
      buildMediaRequest,
      sendChunk,
      photoBytes,
      getSyncPage,
    }) => {
      const media = buildMediaRequest((await createStep()).id);
      await requests.createMedia(owner.api, media);
      await sendChunk(media.id, 0, photoBytes);
      expect((await requests.createMedia(owner.api, media)).uploadOffset).toBe(
        media.byteSize,
      );
      const getState = async () =>
        (await getSyncPage()).steps[0].media[0].processingState;
      while ((await getState()) === 'processing') {
        await delay(100);
      }
      expect(await getState()).toBe('ready');
    },

    'a wrong checksum resets the offset': async ({
      owner,
      createStep,
      buildMediaRequest,
      sendChunk,
      photoBytes,
    }) => {
      const media = {
        ...buildMediaRequest((await createStep()).id),
        sha256: '0'.repeat(64),
      };
      await requests.createMedia(owner.api, media);
      expect((await sendChunk(media.id, 0, photoBytes)).status).toBe(460);
      expect((await requests.createMedia(owner.api, media)).uploadOffset).toBe(
        0,
      );
    },

    'only authors see an unfinished medium': async ({
      owner,
      createStep,
      buildMediaRequest,
      addFollower,
      getSyncPage,
    }) => {
      const media = buildMediaRequest((await createStep()).id);
      await requests.createMedia(owner.api, media);
      await requests.updateMediaOrder(owner.api, media.id, 3);
      expect((await getSyncPage()).steps[0].media).toMatchObject([
        { order: 3, assetId: media.assetId, byteSize: media.byteSize },
      ]);
      expect((await getSyncPage(await addFollower())).steps[0].media).toEqual(
        [],
      );
    },

    'a deleted medium is not registered again': async ({
      owner,
      createStep,
      buildMediaRequest,
    }) => {
      const media = buildMediaRequest((await createStep()).id);
      await requests.createMedia(owner.api, media);
      await requests.deleteMedia(owner.api, media.id);
      await expectError(requests.createMedia(owner.api, media), 'not_found');
    },
  };
}
