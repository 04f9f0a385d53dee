import {
  downloadFile,
  stopDownload,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import type {
  FileTransfer,
  FormUploadRequest,
  TransferRequest,
  TransferResponse,
} from '../../files';
import {
  convertPathToUri,
  movePath,
  resolveDataPath,
  withTemporaryPath,
} from './absolutePaths';
import { createResponse } from './createResponse';
import { fileSystem, readBase64 } from './fileSystem';
import { runTransfer } from './runTransfer';
import { uploadFormFromDisk } from './uploadFormFromDisk';

const PROGRESS_INTERVAL_MS = 250;

// The library's `uploadFiles` cannot send a range and reports a network failure
// as success on iOS. React Native's XMLHttpRequest reads `uri` bodies natively.
function uploadBody(
  method: 'PATCH' | 'POST',
  request: TransferRequest,
  body: FormData | { uri: string },
): Promise<TransferResponse> {
  return runTransfer(request, events => {
    const xhr = new XMLHttpRequest();
    xhr.open(method, request.url);
    xhr.withCredentials = false;
    for (const [name, value] of Object.entries(request.headers)) {
      xhr.setRequestHeader(name, value);
    }
    xhr.upload.onprogress = ({ loaded }) => events.onProgress(loaded);
    xhr.onload = () =>
      events.onResponse(
        createResponse(
          xhr.status,
          xhr.getAllResponseHeaders(),
          xhr.responseText,
        ),
      );
    xhr.onerror = events.onNetworkError;
    xhr.ontimeout = events.onNetworkError;
    xhr.send(body);
    return () => xhr.abort();
  });
}

/** Android streams the file part from disk. */
function createFormData({ fields, file }: FormUploadRequest): FormData {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields)) {
    form.append(key, value);
  }
  form.append(file.fieldName, {
    uri: fileSystem.getUri(file.path),
    name: file.name,
    type: file.mimeType,
  });
  return form;
}

function downloadToPath(
  request: TransferRequest,
  absolutePath: string,
): Promise<TransferResponse> {
  return runTransfer(request, events => {
    const { jobId, promise } = downloadFile({
      fromUrl: request.url,
      toFile: absolutePath,
      headers: request.headers,
      cacheable: false,
      connectionTimeout: request.timeoutMs,
      readTimeout: request.timeoutMs,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin({ statusCode, headers }) {
        // Android rejects an error response that has no body, losing its status.
        if (statusCode >= 400) {
          events.onResponse(createResponse(statusCode, headers));
        }
      },
      progress: ({ bytesWritten }) => events.onProgress(bytesWritten),
      // iOS leaves the promise pending when an interrupted download could resume.
      resumable: events.onNetworkError,
    });
    promise.then(
      ({ statusCode, headers }) =>
        events.onResponse(createResponse(statusCode, headers)),
      events.onNetworkError,
    );
    return () => stopDownload(jobId);
  });
}

export const fileTransfer: FileTransfer = {
  uploadRange: request =>
    withTemporaryPath(async chunkPath => {
      const { path, offset, length } = request;
      const chunk = await readBase64(path, offset, length);
      await writeFile(chunkPath, chunk, 'base64');
      return uploadBody('PATCH', request, { uri: convertPathToUri(chunkPath) });
    }),

  uploadForm: request =>
    Platform.OS === 'ios'
      ? uploadFormFromDisk(request)
      : uploadBody('POST', request, createFormData(request)),

  downloadFile: request =>
    withTemporaryPath(async partialPath => {
      const response = await downloadToPath(request, partialPath);
      if (response.status === 200) {
        await movePath(partialPath, resolveDataPath(request.path));
      }
      return response;
    }),
};
