import { ApiError, buildUploadUrl, createResponseError } from '../../api';
import { TransferError, type FileTransfer } from '../../platform/files';
import type { Account } from '../accounts/Accounts';

// The server hashes the whole file before it answers the last chunk.
const CHUNK_TIMEOUT_MS = 90_000;

export interface Chunk {
  mediaId: string;
  path: string;
  offset: number;
  length: number;
  onProgress(transferredBytes: number): void;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Sends one tus PATCH request and resolves to the server's new offset. */
export async function uploadChunk(
  fileTransfer: FileTransfer,
  account: Account,
  { mediaId, ...range }: Chunk,
): Promise<number> {
  const { status, headers, body } = await fileTransfer
    .uploadRange({
      ...range,
      url: buildUploadUrl(account.serverUrl, mediaId),
      timeoutMs: CHUNK_TIMEOUT_MS,
      headers: {
        Authorization: account.authorization,
        'Content-Type': 'application/offset+octet-stream',
        'Tus-Resumable': '1.0.0',
        'Upload-Offset': String(range.offset),
      },
    })
    .catch((error: unknown) => {
      if (error instanceof TransferError) {
        throw new ApiError(
          error.reason === 'timeout' ? 'timeout' : 'network',
          error.message,
        );
      }
      throw error;
    });
  const nextOffset = Number(headers['upload-offset']);
  if (status === 204 && nextOffset > range.offset) {
    return nextOffset;
  }
  throw createResponseError(status, parseJson(body), headers['retry-after']);
}
