import { createHash, randomUUID } from 'node:crypto';

import pWaitFor from 'p-wait-for';

import * as requests from '../../src/api';
import type { StepRecord, StepRequest, TripRequest } from '../../src/api';
import type { MediaKind } from '../../src/domain/types';
import { ApiUser } from './ApiUser';

const CHUNK_BYTES = 4_000_000;
const PROCESSING_TIMEOUT_MS = 120_000;

export interface MediaFile {
  fileName: string;
  kind: MediaKind;
  bytes: Buffer;
}

export interface NewStep extends Partial<Omit<StepRequest, 'tripId'>> {
  media?: MediaFile[];
}

export class ApiAuthor extends ApiUser {
  static async signIn(serverUrl: string, code: string, name?: string) {
    const { userId, sessionToken } = await requests.redeemCode(
      requests.createApi({ serverUrl }),
      { code, name, deviceName: 'Setup script' },
    );
    return new ApiAuthor(serverUrl, userId, sessionToken);
  }

  createTrip(fields: Partial<TripRequest> = {}) {
    return requests.createTrip(this.api, randomUUID(), {
      title: 'Alps to Sicily',
      description: null,
      startDate: '2026-06-01',
      endDate: '2026-06-20',
      ...fields,
    });
  }

  /** Resolves once the worker has processed all of `media`. */
  async createStep(tripId: string, { media = [], ...fields }: NewStep = {}) {
    const step = await requests.createStep(this.api, randomUUID(), {
      tripId,
      lat: 43.773,
      lon: 11.256,
      placeName: null,
      takenAt: '2026-06-09T09:20:00Z',
      utcOffsetMinutes: 120,
      text: '',
      expectedMediaCount: media.length,
      ...fields,
    });
    for (const [order, file] of media.entries()) {
      await this.uploadMedia(await this.createMedia(step, file, order), file);
    }
    return media.length > 0 ? this.waitForProcessing(step) : step;
  }

  /** Announces `file` without uploading it, and resolves to its media id. */
  async createMedia(step: StepRecord, file: MediaFile, order = 0) {
    const { id } = await requests.createMedia(this.api, {
      id: randomUUID(),
      stepId: step.id,
      kind: file.kind,
      byteSize: file.bytes.length,
      sha256: createHash('sha256').update(file.bytes).digest('hex'),
      takenAt: step.takenAt,
      assetId: null,
      order,
    });
    return id;
  }

  /** Resolves to `step` as it is once it has media and none of them is pending. */
  async waitForProcessing(step: StepRecord): Promise<StepRecord> {
    let currentStep = step;
    await pWaitFor(
      async () => {
        const { steps } = await requests.getSyncPage(
          this.api,
          step.tripId,
          step.revision,
        );
        currentStep = steps.find(({ id }) => id === step.id) ?? step;
        return (
          currentStep.media.length > 0 &&
          currentStep.media.every(({ processingState }) =>
            ['ready', 'failed'].includes(processingState),
          )
        );
      },
      { interval: 150, timeout: PROCESSING_TIMEOUT_MS },
    );
    return currentStep;
  }

  async downloadOriginal(mediaId: string): Promise<Buffer> {
    const { data } = await this.api.get(`/media/${mediaId}/original`, {
      responseType: 'arraybuffer',
    });
    return data;
  }

  async getShareUrl(tripId: string): Promise<string> {
    const { url } = await requests.getShareLink(this.api, tripId);
    if (!url) {
      throw new Error(`The link of trip ${tripId} is revoked`);
    }
    return url;
  }

  async createInviteCode(tripId: string): Promise<string> {
    return (await requests.createInvite(this.api, tripId)).code;
  }

  async addCoauthor(tripId: string, name = 'Jonas'): Promise<ApiAuthor> {
    const code = await this.createInviteCode(tripId);
    return ApiAuthor.signIn(this.serverUrl, code, name);
  }

  async addFollower(tripId: string, name = 'Mia'): Promise<ApiUser> {
    return ApiUser.followTrip(await this.getShareUrl(tripId), name);
  }

  async uploadChunk(mediaId: string, offset: number, chunk: Buffer) {
    await this.api.patch(`/media/${mediaId}/upload`, chunk, {
      headers: {
        'Content-Type': 'application/offset+octet-stream',
        'Tus-Resumable': '1.0.0',
        'Upload-Offset': offset,
      },
    });
  }

  private async uploadMedia(mediaId: string, { bytes }: MediaFile) {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
      await this.uploadChunk(mediaId, offset, chunk);
    }
  }
}
