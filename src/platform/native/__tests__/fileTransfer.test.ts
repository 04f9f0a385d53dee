import { readdirSync, readFileSync } from 'node:fs';

import { fileSystem } from '../files/fileSystem';
import { fileTransfer } from '../files/fileTransfer';
import {
  createFile,
  DocumentDirectoryPath,
  downloadFile,
  readDataFile,
  stopDownload,
  TemporaryDirectoryPath,
} from './fakeNativeFs';
import { setPlatform } from './setPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeNativeFs'));

const request = {
  url: 'http://127.0.0.1/media',
  headers: { Authorization: 'Bearer token' },
  timeoutMs: 1000,
  path: 'media/a.jpg',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('upload', () => {
  let xhr;

  beforeEach(() => {
    createFile(`${DocumentDirectoryPath}/media/a.jpg`, 'abcdef');
    xhr = {
      upload: {},
      open: jest.fn(),
      setRequestHeader: jest.fn(),
      send: jest.fn(),
      abort: jest.fn(),
      status: 409,
      responseText: '{}',
      getAllResponseHeaders: () => 'Upload-Offset: 5\r\n',
    };
    global.XMLHttpRequest = jest.fn(() => xhr);
  });

  async function startUpload(overrides?) {
    const outcome = fileTransfer
      .uploadRange({ ...request, offset: 2, length: 3, ...overrides })
      .catch(error => error.reason);
    await jest.advanceTimersByTimeAsync(0);
    return { outcome };
  }

  test('sends the range as a file in a PATCH request', async () => {
    await startUpload();
    const [{ uri }] = xhr.send.mock.calls[0];
    expect(xhr.open).toHaveBeenCalledWith('PATCH', request.url);
    expect(xhr.setRequestHeader).toHaveBeenCalledWith(
      'Authorization',
      'Bearer token',
    );
    expect(readFileSync(uri.replace('file://', ''), 'utf8')).toBe('cde');
  });

  test('resolves an error status with lowercase header names', async () => {
    const { outcome } = await startUpload();
    xhr.onload();
    expect(await outcome).toEqual({
      status: 409,
      headers: { 'upload-offset': '5' },
      body: '{}',
    });
  });

  test('removes the chunk file after a network failure', async () => {
    const { outcome } = await startUpload();
    xhr.onerror();
    expect(await outcome).toBe('network');
    expect(readdirSync(TemporaryDirectoryPath)).toEqual([]);
  });

  test('times out without progress', async () => {
    const { outcome } = await startUpload();
    await jest.advanceTimersByTimeAsync(1000);
    expect(await outcome).toBe('timeout');
    expect(xhr.abort).toHaveBeenCalled();
  });

  test('restarts the timeout on progress', async () => {
    await startUpload();
    await jest.advanceTimersByTimeAsync(900);
    xhr.upload.onprogress({ loaded: 1 });
    await jest.advanceTimersByTimeAsync(900);
    expect(xhr.abort).not.toHaveBeenCalled();
  });

  test('stops when the signal aborts', async () => {
    const controller = new AbortController();
    const { outcome } = await startUpload({ signal: controller.signal });
    controller.abort();
    expect(await outcome).toBe('aborted');
    expect(xhr.abort).toHaveBeenCalled();
  });

  test('sends nothing with an aborted signal', async () => {
    const { outcome } = await startUpload({ signal: AbortSignal.abort() });
    expect(await outcome).toBe('aborted');
    expect(xhr.send).not.toHaveBeenCalled();
  });

  test('puts form fields before the file on Android', () => {
    setPlatform('android');
    const file = {
      fieldName: 'asset',
      path: request.path,
      name: 'a.jpg',
      mimeType: 'image/jpeg',
    };
    void fileTransfer.uploadForm({ ...request, fields: { id: '1' }, file });
    expect([...xhr.send.mock.calls[0][0].keys()]).toEqual(['id', 'asset']);
  });
});

describe('download', () => {
  function mockDownload(runDownload) {
    downloadFile.mockImplementation(options => ({
      jobId: 7,
      promise: Promise.resolve(options).then(runDownload),
    }));
  }

  test('stores a complete response', async () => {
    mockDownload(({ toFile }) => {
      createFile(toFile, 'image');
      return { statusCode: 200 };
    });
    await fileTransfer.downloadFile(request);
    expect(readDataFile(request.path)).toBe('image');
  });

  test('stores nothing for a status other than 200', async () => {
    mockDownload(({ toFile }) => {
      createFile(toFile, 'ima');
      return { statusCode: 206 };
    });
    await fileTransfer.downloadFile(request);
    expect(await fileSystem.getByteSize(request.path)).toBeNull();
  });

  test('keeps the status of an error response without a body', async () => {
    mockDownload(({ begin }) => {
      begin({ statusCode: 404, headers: {} });
      throw new Error('Stream closed');
    });
    expect(await fileTransfer.downloadFile(request)).toMatchObject({
      status: 404,
    });
  });

  test('fails when iOS reports the download as resumable', async () => {
    mockDownload(({ resumable }) => new Promise(() => resumable()));
    await expect(fileTransfer.downloadFile(request)).rejects.toMatchObject({
      reason: 'network',
    });
  });

  test('stops a download that never settles', async () => {
    mockDownload(() => new Promise(() => {}));
    const outcome = fileTransfer
      .downloadFile(request)
      .catch(error => error.reason);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await outcome).toBe('timeout');
    expect(stopDownload).toHaveBeenLastCalledWith(7);
  });
});
