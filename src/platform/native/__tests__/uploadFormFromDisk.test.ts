import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import { fileTransfer } from '../files/fileTransfer';
import { COPY_CHUNK_BYTES } from '../files/uploadFormFromDisk';
import {
  createFile,
  DocumentDirectoryPath,
  stopUpload,
  TemporaryDirectoryPath,
  uploadFiles,
} from './fakeNativeFs';
import { setPlatform } from './setPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeNativeFs'));

const JOB_ID = 7;
const file = {
  fieldName: 'asset',
  path: 'a.mp4',
  name: 'a.mp4',
  mimeType: 'video/mp4',
};

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios');
  createFile(`${DocumentDirectoryPath}/a.mp4`, 'video');
});

function uploadForm(runUpload, overrides?) {
  uploadFiles.mockImplementation(options => ({
    jobId: JOB_ID,
    promise: Promise.resolve(options).then(runUpload),
  }));
  return fileTransfer.uploadForm({
    url: 'http://127.0.0.1/assets',
    headers: {},
    timeoutMs: 60_000,
    fields: {},
    file,
    ...overrides,
  });
}

/** Returns the sent body as Node's multipart parser reads it. */
async function captureForm(overrides?) {
  let sent;
  await uploadForm(({ files: [{ filepath, filetype }] }) => {
    const headers = { 'Content-Type': filetype };
    sent = new Response(readFileSync(filepath), { headers });
    return { statusCode: 201 };
  }, overrides);
  return sent.formData();
}

test('sends the fields before the file', async () => {
  const form = await captureForm({ fields: { place: 'Zürich' } });
  expect([...form]).toEqual([
    ['place', 'Zürich'],
    ['asset', expect.objectContaining({ name: 'a.mp4', type: 'video/mp4' })],
  ]);
});

test('sends a file of several chunks unchanged', async () => {
  const bytes = randomBytes(COPY_CHUNK_BYTES + 1);
  createFile(`${DocumentDirectoryPath}/a.mp4`, bytes);
  const sentFile = (await captureForm()).get('asset');
  expect(bytes.equals(Buffer.from(await sentFile.arrayBuffer()))).toBe(true);
});

test('escapes a quote in the file name', async () => {
  const form = await captureForm({ file: { ...file, name: 'a"b.mp4' } });
  expect(form.get('asset').name).toBe('a"b.mp4');
});

test('uses the only options with which the library streams', async () => {
  await captureForm({ fields: { id: '1' } });
  const [{ binaryStreamOnly, fields, files }] = uploadFiles.mock.lastCall;
  expect([binaryStreamOnly, fields, files.length]).toEqual([
    true,
    undefined,
    1,
  ]);
});

test('resolves an error status, which the library rejects', async () => {
  const result = { statusCode: 413, headers: {}, body: 'Too large' };
  expect(await uploadForm(() => Promise.reject({ result }))).toMatchObject({
    status: 413,
    body: 'Too large',
  });
});

test('rejects a network failure, which the library resolves', async () => {
  await expect(uploadForm(() => ({ body: '' }))).rejects.toMatchObject({
    reason: 'network',
  });
});

test('ignores the progress of other uploads', async () => {
  const onProgress = jest.fn();
  await uploadForm(
    ({ progress }) => {
      progress({ jobId: JOB_ID + 1, totalBytesSent: 1 });
      progress({ jobId: JOB_ID, totalBytesSent: 2 });
      return { statusCode: 201 };
    },
    { onProgress },
  );
  expect(onProgress.mock.calls).toEqual([[2]]);
});

test('stops when the signal aborts', async () => {
  const controller = new AbortController();
  await expect(
    uploadForm(() => controller.abort(), { signal: controller.signal }),
  ).rejects.toMatchObject({ reason: 'aborted' });
  expect(stopUpload).toHaveBeenCalledWith(JOB_ID);
});

test('removes the body file', async () => {
  await captureForm();
  expect(readdirSync(TemporaryDirectoryPath)).toEqual([]);
});
