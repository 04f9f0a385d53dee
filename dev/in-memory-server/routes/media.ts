import { createHash } from 'node:crypto';

import type {
  MediaManifestEntry,
  MediaRequest,
  Schemas,
  UploadState,
} from '../../../src/api';
import { MAX_MEDIA_PER_STEP } from '../../../src/domain/limits';
import { isAuthor } from '../../../src/domain/permissions';
import { getStep, getTrip } from '../access';
import type { MediaRow } from '../database';
import { ensure, NO_CONTENT, replyWith, RouteError } from '../http';
import { listMedia, listSteps } from '../queries';
import type { RouteContext, Routes, ServerState } from '../route';
import { announceStep } from './notifications';
import { getEditableStep, markStepChanged } from './steps';

const RENDITIONS = {
  photo: ['icon', 'thumbnail', 'preview'],
  video: ['icon', 'thumbnail', 'preview', 'playback'],
} as const;

function getMedia({ database, getCaller, id }: RouteContext): MediaRow {
  const caller = getCaller();
  const media = database.media.get(id);
  ensure(media && !media.isDeleted, 'not_found');
  getStep(database, caller, media.stepId);
  return media;
}

function getEditableMedia(context: RouteContext): MediaRow {
  const media = getMedia(context);
  getEditableStep(context, media.stepId);
  return media;
}

function getMimeType(media: MediaRow, variant: string): string {
  return media.kind === 'video' && ['playback', 'original'].includes(variant)
    ? 'video/mp4'
    : 'image/jpeg';
}

export function updateMedia(
  state: ServerState,
  media: MediaRow,
  changes: Partial<MediaRow>,
): void {
  const step = state.database.steps.get(media.stepId);
  ensure(step, 'not_found');
  Object.assign(media, changes);
  markStepChanged(state, step);
  if (media.processingState === 'ready') {
    announceStep(state, step);
  }
}

export const mediaRoutes: Routes = {
  'POST /media': context => {
    const { database } = context;
    const body = context.request.body as MediaRequest;
    const step = getEditableStep(context, body.stepId);
    let media = database.media.get(body.id);
    if (!media) {
      ensure(
        listMedia(database, step.id).length < MAX_MEDIA_PER_STEP,
        'limit_exceeded',
      );
      media = {
        ...body,
        bytes: new Uint8Array(),
        processingState: 'uploading',
        isDeleted: false,
      };
      database.media.set(media.id, media);
      markStepChanged(context, step);
    }
    ensure(!media.isDeleted, 'not_found');
    return replyWith<UploadState>({
      id: media.id,
      uploadOffset: media.bytes.length,
    });
  },
  'PATCH /media/{mediaId}/upload': context => {
    const media = getEditableMedia(context);
    const { headers, body } = context.request;
    ensure(
      Number(headers['upload-offset']) === media.bytes.length,
      'offset_mismatch',
    );
    media.bytes = Buffer.concat([media.bytes, body as Uint8Array]);
    if (media.bytes.length >= media.byteSize) {
      if (
        createHash('sha256').update(media.bytes).digest('hex') !== media.sha256
      ) {
        media.bytes = new Uint8Array();
        throw new RouteError('checksum_mismatch');
      }
      updateMedia(context, media, {
        processingState: context.options.isProcessingPaused
          ? 'processing'
          : 'ready',
      });
    }
    return {
      status: 204,
      headers: { 'upload-offset': String(media.bytes.length) },
    };
  },
  'PATCH /media/{mediaId}': context => {
    updateMedia(
      context,
      getEditableMedia(context),
      context.request.body as Schemas['PatchedMediaUpdateRequest'],
    );
    return NO_CONTENT;
  },
  'DELETE /media/{mediaId}': context => {
    if (!context.database.media.get(context.id)?.isDeleted) {
      updateMedia(context, getEditableMedia(context), { isDeleted: true });
    }
    return NO_CONTENT;
  },
  // Every variant has the original's bytes.
  'GET /media/{mediaId}/{variant}': context => {
    const media = getMedia(context);
    const variant = context.secondId;
    ensure(
      variant !== 'original' || isAuthor(context.getCaller()),
      'permission_denied',
    );
    ensure(media.processingState === 'ready', 'not_found');
    return {
      status: 200,
      headers: { 'content-type': getMimeType(media, variant) },
      body: media.bytes,
    };
  },
  'GET /trips/{tripId}/media-manifest': ({
    database,
    getCaller,
    id: tripId,
  }) => {
    getTrip(database, getCaller(), tripId);
    const mediaList = listSteps(database, tripId)
      .flatMap(step => listMedia(database, step.id))
      .filter(media => media.processingState === 'ready');
    return replyWith<MediaManifestEntry[]>(
      mediaList.map(media => {
        const { id, stepId, kind, byteSize } = media;
        const rendition = kind === 'video' ? 'playback' : 'preview';
        const variant = isAuthor(getCaller()) ? 'original' : rendition;
        return {
          id,
          stepId,
          kind,
          byteSize,
          variant,
          mimeType: getMimeType(media, variant),
          otherRenditions: RENDITIONS[kind]
            .filter(other => other !== variant)
            .map(other => ({ variant: other, byteSize })),
        };
      }),
    );
  },
};
