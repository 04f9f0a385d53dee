import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosRequestConfig,
} from 'axios';

import { networkTransport } from '../../src/api/networkTransport';
import {
  TransferError,
  type FileTransfer,
  type TransferRequest,
  type TransferResponse,
} from '../../src/platform/files';
import type { ServerTransport } from '../../src/platform/transport';
import { getConnectionSignal } from './airplaneMode';
import type { BrowserFileSystem } from './BrowserFileSystem';

/** Fails with a network error in airplane mode, also in mid-request. */
const httpAdapter: AxiosAdapter = async config => {
  const connectionSignal = getConnectionSignal();
  const signals = config.signal ? [config.signal as AbortSignal] : [];
  try {
    connectionSignal.throwIfAborted();
    return await axios.getAdapter('xhr')({
      ...config,
      signal: AbortSignal.any([connectionSignal, ...signals]),
    });
  } catch (error) {
    throw connectionSignal.aborted
      ? new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
      : error;
  }
};

export const serverTransport: ServerTransport = {
  ...networkTransport,
  httpAdapter,
};

async function sendTransfer(
  request: TransferRequest,
  config: AxiosRequestConfig,
): Promise<Omit<TransferResponse, 'body'> & { blob: Blob }> {
  const timeout = new AbortController();
  const startTimer = () => setTimeout(() => timeout.abort(), request.timeoutMs);
  let timer = startTimer();
  const reportProgress = ({ loaded }: { loaded: number }) => {
    clearTimeout(timer);
    timer = startTimer();
    request.onProgress?.(loaded);
  };
  try {
    const { status, headers, data } = await axios.request<Blob>({
      ...config,
      url: request.url,
      headers: request.headers,
      adapter: httpAdapter,
      responseType: 'blob',
      validateStatus: null,
      signal: AbortSignal.any([timeout.signal, request.signal ?? []].flat()),
      [config.data ? 'onUploadProgress' : 'onDownloadProgress']: reportProgress,
    });
    return {
      status,
      headers: { ...headers } as Record<string, string>,
      blob: data,
    };
  } catch {
    if (request.signal?.aborted) {
      throw new TransferError('aborted');
    }
    throw new TransferError(timeout.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
  }
}

async function sendUpload(
  request: TransferRequest,
  method: 'PATCH' | 'POST',
  data: Blob | FormData,
): Promise<TransferResponse> {
  const { blob, ...response } = await sendTransfer(request, { method, data });
  return { ...response, body: await blob.text() };
}

export function createFileTransfer(files: BrowserFileSystem): FileTransfer {
  return {
    async uploadRange(request) {
      const { path, offset, length } = request;
      const chunk = files.getBlob(path).slice(offset, offset + length);
      return sendUpload(request, 'PATCH', chunk);
    },
    async uploadForm(request) {
      const { fieldName, path, name, mimeType } = request.file;
      const form = new FormData();
      Object.entries(request.fields).forEach(field => form.append(...field));
      form.append(
        fieldName,
        new File([files.getBlob(path)], name, { type: mimeType }),
      );
      return sendUpload(request, 'POST', form);
    },
    async downloadFile(request) {
      const { blob, ...response } = await sendTransfer(request, {});
      if (response.status === 200) {
        await files.writeBlob(request.path, blob);
      }
      return { ...response, body: '' };
    },
  };
}
