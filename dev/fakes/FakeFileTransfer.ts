import type {
  DownloadRequest,
  FileTransfer,
  FormUploadRequest,
  RangeUploadRequest,
  TransferResponse,
} from '../../src/platform/files';
import type { InMemoryNetwork } from '../in-memory-server';
import type { HttpResponse } from '../in-memory-server/http';
import type { FakeFileSystem } from './FakeFileSystem';

function toTransferResponse({
  status,
  headers = {},
  body = '',
}: HttpResponse): TransferResponse {
  return {
    status,
    headers,
    body: typeof body === 'string' ? body : JSON.stringify(body),
  };
}

export class FakeFileTransfer implements FileTransfer {
  constructor(
    private readonly network: Pick<InMemoryNetwork, 'sendRequest'>,
    private readonly fileSystem: FakeFileSystem,
  ) {}

  async uploadRange({
    url,
    headers,
    path,
    offset,
    length,
    onProgress,
  }: RangeUploadRequest): Promise<TransferResponse> {
    const body = this.fileSystem
      .readFile(path)
      .subarray(offset, offset + length);
    onProgress?.(length);
    return toTransferResponse(
      await this.network.sendRequest({ method: 'PATCH', url, headers, body }),
    );
  }

  async uploadForm({
    url,
    headers,
    fields,
    file,
  }: FormUploadRequest): Promise<TransferResponse> {
    const body = {
      ...fields,
      [file.fieldName]: {
        name: file.name,
        bytes: this.fileSystem.readFile(file.path),
      },
    };
    return toTransferResponse(
      await this.network.sendRequest({ method: 'POST', url, headers, body }),
    );
  }

  async downloadFile({
    url,
    headers,
    path,
    onProgress,
  }: DownloadRequest): Promise<TransferResponse> {
    const { body, ...response } = await this.network.sendRequest({
      method: 'GET',
      url,
      headers,
    });
    if (response.status === 200) {
      const bytes = Buffer.from(body as Uint8Array | string);
      this.fileSystem.writeFile(path, bytes);
      onProgress?.(bytes.length);
    }
    return toTransferResponse(response);
  }
}
