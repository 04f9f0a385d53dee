import {
  appendFile,
  stat,
  stopUpload,
  uploadFiles,
  writeFile,
  type UploadResultT,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

import type { FormUploadRequest, TransferResponse } from '../../files';
import { resolveDataPath, withTemporaryPath } from './absolutePaths';
import { createResponse } from './createResponse';
import { readBase64 } from './fileSystem';
import { runTransfer } from './runTransfer';

export const COPY_CHUNK_BYTES = 3_000_000;

/** Escapes a quoted header parameter as the HTML standard does. */
function escapeParameter(value: string): string {
  return value.replace(/["\r\n]/g, encodeURIComponent);
}

function formatPreamble(
  { fields, file }: FormUploadRequest,
  boundary: string,
): string {
  const formatDisposition = (name: string) =>
    `Content-Disposition: form-data; name="${escapeParameter(name)}"`;
  const lines = [
    ...Object.entries(fields).flatMap(([name, value]) => [
      `--${boundary}`,
      formatDisposition(name),
      '',
      value,
    ]),
    `--${boundary}`,
    `${formatDisposition(file.fieldName)}; filename="${escapeParameter(file.name)}"`,
    `Content-Type: ${file.mimeType}`,
    '',
  ];
  return lines.map(line => `${line}\r\n`).join('');
}

async function writeBody(
  request: FormUploadRequest,
  boundary: string,
  bodyPath: string,
): Promise<void> {
  const { file, signal } = request;
  const { size } = await stat(resolveDataPath(file.path));
  await writeFile(bodyPath, formatPreamble(request, boundary));
  // After an abort, `runTransfer` rejects without sending the incomplete body.
  for (
    let offset = 0;
    offset < size && !signal?.aborted;
    offset += COPY_CHUNK_BYTES
  ) {
    const chunk = await readBase64(file.path, offset, COPY_CHUNK_BYTES);
    await appendFile(bodyPath, chunk, 'base64');
  }
  await appendFile(bodyPath, `\r\n--${boundary}--\r\n`);
}

function sendBody(
  request: FormUploadRequest,
  boundary: string,
  bodyPath: string,
): Promise<TransferResponse> {
  return runTransfer(request, events => {
    const { jobId, promise } = uploadFiles({
      toUrl: request.url,
      headers: request.headers,
      // With one file and no fields, the library streams that file as the body.
      binaryStreamOnly: true,
      files: [
        {
          filename: 'body',
          filepath: bodyPath,
          filetype: `multipart/form-data; boundary=${boundary}`,
        },
      ],
      progress(event) {
        // Every listener receives the events of all uploads.
        if (event.jobId === jobId) {
          events.onProgress(event.totalBytesSent);
        }
      },
    });

    // The library resolves without a status after a network failure, and
    // rejects with the `result` for an error status.
    function reportResult(result?: Partial<UploadResultT>) {
      if (result?.statusCode) {
        events.onResponse(
          createResponse(result.statusCode, result.headers, result.body),
        );
      } else {
        events.onNetworkError();
      }
    }
    promise.then(reportResult, (error: { result?: UploadResultT }) =>
      reportResult(error.result),
    );
    return () => stopUpload(jobId);
  });
}

/**
 * On iOS, React Native and the file library both build a multipart body in
 * memory, where a large video does not fit. This writes it to a temporary file.
 */
export function uploadFormFromDisk(
  request: FormUploadRequest,
): Promise<TransferResponse> {
  return withTemporaryPath(async bodyPath => {
    const boundary = createUuid();
    await writeBody(request, boundary, bodyPath);
    return sendBody(request, boundary, bodyPath);
  });
}
