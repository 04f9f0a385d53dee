import { createHash, randomUUID } from 'node:crypto';

import * as requests from '../../../src/api';
import { LiveConnection } from '../../../src/sync/LiveConnection';

export const TRIP = {
  title: 'Alps',
  description: null,
  startDate: '2026-06-01',
  endDate: null,
};
const STEP = {
  lat: 46.7,
  lon: 8,
  placeName: 'Brienz',
  takenAt: '2026-06-01T10:00:00Z',
  utcOffsetMinutes: 120,
  text: 'Original',
};

/**
 * A new server with an owner and one trip. `target` has `serverUrl`,
 * `transport`, `photoBytes`, `createOwnerCode()` and `sendRequest(request)`.
 */
export async function createContractFixture(target) {
  const { serverUrl, transport, photoBytes } = target;
  const connections = [];
  const createApi = credential =>
    requests.createApi({
      serverUrl,
      credential,
      adapter: transport.httpAdapter,
    });

  async function signIn(code, options) {
    const reply = await requests.redeemCode(createApi(), {
      code,
      deviceName: 'Phone',
      ...options,
    });
    const token = reply.sessionToken;
    return { id: reply.userId, token, api: createApi({ token }) };
  }

  const owner = await signIn(await target.createOwnerCode(), { name: 'Ana' });
  const { id: tripId } = await requests.createTrip(
    owner.api,
    randomUUID(),
    TRIP,
  );
  const getShareToken = async () =>
    (await requests.getShareLink(owner.api, tripId)).shareToken;
  const createInviteCode = async () =>
    (await requests.createInvite(owner.api, tripId)).code;
  const addCoauthor = async () =>
    signIn(await createInviteCode(), { name: 'Ben' });
  const createStep = (fields, stepId = randomUUID()) =>
    requests.createStep(owner.api, stepId, {
      ...STEP,
      tripId,
      expectedMediaCount: 0,
      ...fields,
    });

  return {
    owner,
    tripId,
    photoBytes,
    createApi,
    signIn,
    getShareToken,
    createInviteCode,
    addCoauthor,
    getSyncPage: (caller = owner, since = 0) =>
      requests.getSyncPage(caller.api, tripId, since),
    createStep,

    async createDeletedStep() {
      const step = await createStep();
      await requests.deleteStep(owner.api, step.id);
      return step;
    },

    async createRemovedCoauthor() {
      const coauthor = await addCoauthor();
      await requests.removeAuthor(owner.api, tripId, coauthor.id);
      return coauthor;
    },

    createComment: (caller, stepId, commentId = randomUUID()) =>
      requests.createComment(caller.api, commentId, { stepId, text: 'Lovely' }),

    async addFollower(earlierFollower) {
      const request = { shareToken: await getShareToken(), name: 'Mia' };
      const { followerId, followerToken: token } = await requests.followTrip(
        earlierFollower?.api ?? createApi(),
        request,
      );
      return { id: followerId, token, api: createApi({ token }) };
    },

    /** Registers a photo in a new step, and resolves to the request that did so. */
    async registerMedia(fields) {
      const media = {
        id: randomUUID(),
        stepId: (await createStep()).id,
        kind: 'photo',
        byteSize: photoBytes.length,
        sha256: createHash('sha256').update(photoBytes).digest('hex'),
        takenAt: null,
        assetId: 'installation:1',
        order: 0,
        ...fields,
      };
      await requests.createMedia(owner.api, media);
      return media;
    },

    /** Repeats the registration, as every attempt of an upload does. */
    getUploadOffset: async media =>
      (await requests.createMedia(owner.api, media)).uploadOffset,

    sendChunk: (mediaId, offset, body) =>
      target.sendRequest({
        method: 'PATCH',
        url: requests.buildUploadUrl(serverUrl, mediaId),
        headers: {
          Authorization: `Bearer ${owner.token}`,
          'Content-Type': 'application/offset+octet-stream',
          'Tus-Resumable': '1.0.0',
          'Upload-Offset': String(offset),
        },
        body,
      }),

    /** Resolves once the trip's room is joined. */
    async openConnection({ token }) {
      let notifyListener;
      const waitForEvent = name =>
        new Promise(resolve => {
          notifyListener = (eventName, payload) =>
            eventName === name && resolve(payload);
        });
      const joined = waitForEvent('syncNeeded');
      const connection = new LiveConnection(
        transport.openSocket(serverUrl, { token }),
        {
          onSyncNeeded: () => notifyListener('syncNeeded'),
          onTripChange: event => notifyListener('tripChange', event),
          onNotification: () => notifyListener('notification'),
        },
      );
      connections.push(connection);
      connection.setTripIds([tripId]);
      await joined;
      return { waitForEvent };
    },

    closeConnections: () =>
      connections.forEach(connection => connection.closeSocket()),
  };
}
