import { existsSync, readFileSync, utimesSync } from 'node:fs';

import { sharedMedia } from '../files/sharedMedia';
import {
  createFile,
  DocumentDirectoryPath,
  groupDirectory,
  pathForGroup,
  readDataFile,
} from './fakeNativeFs';
import { setPlatform } from './setPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeNativeFs'));

const expectedBatch = {
  id: '1-a',
  files: [{ path: 'shared-media/1-a/0.jpg', fileName: 'IMG_1.jpg' }],
};

describe.each([
  ['ios', groupDirectory],
  ['android', DocumentDirectoryPath],
])('on %s', (os, writerDirectory) => {
  const batchDirectory = `${writerDirectory}/shared-media/1-a`;

  function writeManifest() {
    const files = [{ storedName: '0.jpg', originalName: 'IMG_1.jpg' }];
    createFile(
      `${batchDirectory}/manifest.json`,
      JSON.stringify({ formatVersion: 1, files }),
    );
  }

  beforeEach(() => {
    setPlatform(os);
    createFile(`${batchDirectory}/0.jpg`, 'photo');
  });

  test('lists a batch whose files are in the data directory', async () => {
    writeManifest();
    expect(await sharedMedia.listBatches()).toEqual([expectedBatch]);
    expect(readDataFile('shared-media/1-a/0.jpg')).toBe('photo');
  });

  test('gives overlapping calls the same batch', async () => {
    writeManifest();
    const results = await Promise.all([
      sharedMedia.listBatches(),
      sharedMedia.listBatches(),
    ]);
    expect(results).toEqual([[expectedBatch], [expectedBatch]]);
  });

  test('does not list a removed batch', async () => {
    writeManifest();
    await sharedMedia.listBatches();
    await sharedMedia.removeBatch('1-a');
    expect(await sharedMedia.listBatches()).toEqual([]);
  });

  test('leaves a batch that is still being written', async () => {
    expect(await sharedMedia.listBatches()).toEqual([]);
    expect(existsSync(batchDirectory)).toBe(true);
  });

  test('removes an incomplete batch after a day', async () => {
    utimesSync(batchDirectory, 0, 0);
    await sharedMedia.listBatches();
    expect(existsSync(batchDirectory)).toBe(false);
  });
});

test.each([
  'ios/Roampost/Roampost.entitlements',
  'ios/ShareExtension/ShareExtension.entitlements',
  'ios/ShareExtension/SharedMediaWriter.swift',
])('reads the App Group that %s names', async path => {
  setPlatform('ios');
  await sharedMedia.listBatches();
  const [appGroupId] = readFileSync(path, 'utf8').match(/group\.[\w.]+/);
  expect(pathForGroup).toHaveBeenLastCalledWith(appGroupId);
});
