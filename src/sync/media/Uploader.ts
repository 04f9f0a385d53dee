import { createStore } from 'zustand/vanilla';

import { ApiError, createMedia, toApiError } from '../../api';
import { omitKey } from '../../store';
import type { Account } from '../accounts/Accounts';
import type { SyncContext } from '../context';
import {
  CLEARED_FAILURE,
  getMediaKind,
  type UploadItem,
} from '../outbox/items';
import { ChunkSizer } from './ChunkSizer';
import { uploadChunk } from './uploadChunk';

const MAX_OFFSET_MISMATCH_COUNT = 3;

export class MissingFileError extends Error {
  constructor(path: string) {
    super(`Pending file ${path} is missing or has changed size`);
  }
}

interface UploadSession {
  /** Null when the server must be asked where to resume. */
  offset: number | null;
  offsetMismatchCount: number;
  wasRestarted: boolean;
}

/** Uploads media chunk by chunk. Only the server's offset is trusted. */
export class Uploader {
  /** From 0 to 1, by media id. Separate, so that progress re-renders only badges. */
  readonly uploadedFractions = createStore<Record<string, number>>(() => ({}));
  private readonly sessions = new Map<string, UploadSession>();
  private readonly sizer = new ChunkSizer();

  constructor(private readonly context: SyncContext) {}

  /** Sends one request, and resolves to true once the server has the whole file. */
  async advanceUpload(account: Account, item: UploadItem): Promise<boolean> {
    const mediaId = item.recordId;
    const byteSize = item.byteSize ?? 0;
    const session = this.sessions.get(item.id) ?? {
      offset: null,
      offsetMismatchCount: 0,
      wasRestarted: false,
    };
    this.sessions.set(item.id, session);
    const { offset } = session;
    session.offset = null;

    const nextOffset =
      offset === null
        ? await this.registerUpload(account, item, byteSize)
        : await this.sendChunk(account, item, session, offset, byteSize);
    if (nextOffset === byteSize) {
      this.sessions.delete(item.id);
      this.uploadedFractions.setState(
        fractions => omitKey(fractions, mediaId),
        true,
      );
      return true;
    }
    session.offset = nextOffset;
    if (nextOffset !== null) {
      this.uploadedFractions.setState({ [mediaId]: nextOffset / byteSize });
    }
    return false;
  }

  private async registerUpload(
    account: Account,
    item: UploadItem,
    byteSize: number,
  ): Promise<number> {
    const { fileSystem } = this.context.services;
    if ((await fileSystem.getByteSize(item.path)) !== byteSize) {
      throw new MissingFileError(item.path);
    }
    const sha256 =
      item.sha256 ?? (await fileSystem.computeHash(item.path, 'sha256'));
    if (item.sha256 === null) {
      await this.context.outbox.patchItem(item, { sha256 });
    }
    const { uploadOffset } = await createMedia(account.api, {
      id: item.recordId,
      stepId: item.stepId,
      kind: getMediaKind(item),
      byteSize,
      sha256,
      takenAt: item.details?.takenAt ?? null,
      assetId: item.assetId,
      order: item.order,
    });
    return uploadOffset;
  }

  private async sendChunk(
    account: Account,
    item: UploadItem,
    session: UploadSession,
    offset: number,
    byteSize: number,
  ): Promise<number | null> {
    const mediaId = item.recordId;
    const length = Math.min(this.sizer.chunkBytes, byteSize - offset);
    const startedAtMs = Date.now();
    let nextOffset: number;
    try {
      nextOffset = await uploadChunk(
        this.context.services.fileTransfer,
        account,
        {
          mediaId,
          path: item.path,
          offset,
          length,
          onProgress: sentBytes =>
            this.uploadedFractions.setState({
              [mediaId]: (offset + sentBytes) / byteSize,
            }),
        },
      );
    } catch (error) {
      const apiError = toApiError(error);
      if (apiError.isTransient) {
        this.sizer.recordFailure(length, Date.now() - startedAtMs);
      }
      this.recoverOrThrow(apiError, session, length);
      return null;
    }
    this.sizer.recordSuccess(length, Date.now() - startedAtMs);
    session.offsetMismatchCount = 0;
    if (item.attemptCount > 0) {
      await this.context.outbox.patchItem(item, CLEARED_FAILURE);
    }
    return nextOffset;
  }

  /** Returns when the upload can go on at once, at no attempt's cost. */
  private recoverOrThrow(
    error: ApiError,
    session: UploadSession,
    sentBytes: number,
  ): void {
    if (error.status === 413 && this.sizer.recordTooLarge(sentBytes)) {
      return;
    }
    if (error.code === 'offset_mismatch') {
      session.offsetMismatchCount += 1;
      if (session.offsetMismatchCount <= MAX_OFFSET_MISMATCH_COUNT) {
        return;
      }
      // An earlier request that still runs on the server holds the upload.
      throw new ApiError('server_error', error.message);
    }
    if (error.code === 'checksum_mismatch' && !session.wasRestarted) {
      session.wasRestarted = true;
      return;
    }
    throw error;
  }
}
