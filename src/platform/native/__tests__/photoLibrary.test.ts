import { readdirSync } from 'node:fs';

import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { NativeModules } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { photoLibrary } from '../files/photoLibrary';
import {
  copyFile,
  createFile,
  readDataFile,
  TemporaryDirectoryPath,
} from './fakeNativeFs';
import { setPlatform } from './setPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeNativeFs'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {
    getPhotos: jest.fn(),
    saveAsset: jest.fn(),
  },
}));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

function mockPage(
  nodes,
  pageInfo = { has_next_page: false, end_cursor: 'end' },
) {
  const image = {
    uri: 'ph://1',
    filename: 'a.mov',
    fileSize: 10,
    playableDuration: 4,
  };
  const location = { latitude: -34, longitude: 138 };
  CameraRoll.getPhotos.mockResolvedValue({
    edges: nodes.map(node => ({
      node: { type: 'image', timestamp: 100, image, location, ...node },
    })),
    page_info: pageInfo,
  });
}

async function listTimes(query) {
  const { assets } = await photoLibrary.listAssets({ limit: 10, ...query });
  return assets.map(asset => asset.createdAtMs);
}

describe('listAssets', () => {
  test('converts an asset', async () => {
    setPlatform('ios');
    mockPage([{ type: 'video' }]);
    expect(await photoLibrary.listAssets({ limit: 10 })).toEqual({
      assets: [
        {
          id: 'ph://1',
          kind: 'video',
          thumbnailUri: 'ph://1',
          createdAtMs: 100_000,
          fileName: 'a.mov',
          byteSize: 10,
          durationSec: 4,
          position: { lat: -34, lon: 138 },
        },
      ],
      nextCursor: null,
    });
  });

  test('ignores the position of an Android video', async () => {
    setPlatform('android');
    mockPage([{ type: 'video/mp4' }]);
    const { assets } = await photoLibrary.listAssets({ limit: 10 });
    expect(assets[0].position).toBeNull();
  });

  test('ignores a position of 0, 0', async () => {
    mockPage([{ location: { latitude: 0, longitude: 0 } }]);
    const { assets } = await photoLibrary.listAssets({ limit: 10 });
    expect(assets[0].position).toBeNull();
  });

  test('sorts a page newest first', async () => {
    mockPage([{ timestamp: 1 }, { timestamp: 2 }]);
    expect(await listTimes({})).toEqual([2000, 1000]);
  });

  test('treats both bounds as inclusive', async () => {
    mockPage([20.5, 20, 10, 9.5].map(timestamp => ({ timestamp })));
    expect(await listTimes({ fromMs: 10_000, toMs: 20_000 })).toEqual([
      20_000, 10_000,
    ]);
    expect(CameraRoll.getPhotos.mock.calls[0][0].fromTime).toBeLessThan(10_000);
  });

  test('returns the cursor of a further page', async () => {
    mockPage([{}], { has_next_page: true, end_cursor: '10' });
    expect(await photoLibrary.listAssets({ limit: 10 })).toMatchObject({
      nextCursor: '10',
    });
  });
});

describe('copyOriginal', () => {
  test('copies the asset with its local identifier on iOS', async () => {
    setPlatform('ios');
    NativeModules.LibraryOriginals = {
      writeOriginal: async (localIdentifier, path) =>
        createFile(path, localIdentifier),
    };
    await photoLibrary.copyOriginal('ph://A1/L0/001', 'outbox/a.heic');
    expect(readDataFile('outbox/a.heic')).toBe('A1/L0/001');
  });

  test('leaves no partial file when an iCloud download fails', async () => {
    setPlatform('ios');
    NativeModules.LibraryOriginals = {
      async writeOriginal(_localIdentifier, path) {
        createFile(path, 'partial');
        throw new Error('Offline');
      },
    };
    await expect(
      photoLibrary.copyOriginal('ph://1', 'outbox/a.heic'),
    ).rejects.toThrow('Offline');
    expect(readdirSync(TemporaryDirectoryPath)).toEqual([]);
  });

  test('copies from the content URI on Android', async () => {
    setPlatform('android');
    copyFile.mockImplementationOnce(async (source, target) =>
      createFile(target, source),
    );
    await photoLibrary.copyOriginal('content://media/1', 'outbox/a.jpg');
    expect(readDataFile('outbox/a.jpg')).toBe('content://media/1');
  });

  test('leaves no truncated target when an Android copy fails', async () => {
    setPlatform('android');
    copyFile.mockImplementationOnce(async (_source, target) => {
      createFile(target, 'partial');
      throw new Error('ENOSPC');
    });
    await expect(
      photoLibrary.copyOriginal('content://media/1', 'outbox/a.jpg'),
    ).rejects.toThrow('ENOSPC');
    expect(() => readDataFile('outbox/a.jpg')).toThrow('ENOENT');
  });
});

describe('openSystemPicker', () => {
  test('asks for unmodified photos and videos', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await photoLibrary.openSystemPicker(5)).toEqual([]);
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'mixed',
      selectionLimit: 5,
      quality: 1,
      assetRepresentationMode: 'current',
    });
  });

  test('moves a picked file into the data directory', async () => {
    createFile(`${TemporaryDirectoryPath}/a.jpg`, 'picked');
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: `file://${TemporaryDirectoryPath}/a.jpg` }],
    });
    const [file] = await photoLibrary.openSystemPicker(5);
    expect(readDataFile(file.path)).toBe('picked');
  });

  test('rejects with the error of the picker', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });
    await expect(photoLibrary.openSystemPicker(5)).rejects.toThrow('others');
  });
});

describe('saveToAlbum', () => {
  test('turns a title into a directory name on Android', async () => {
    setPlatform('android');
    await photoLibrary.saveToAlbum('a.jpg', 'photo', '../Italy: 5/6?');
    expect(CameraRoll.saveAsset.mock.calls[0][1]).toEqual({
      type: 'photo',
      album: 'Italy 5 6',
    });
  });

  test('saves one item at a time', async () => {
    jest.useFakeTimers();
    CameraRoll.saveAsset.mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, 10)),
    );
    const saves = ['a.jpg', 'b.jpg'].map(path =>
      photoLibrary.saveToAlbum(path, 'photo', 'Italy'),
    );
    await jest.advanceTimersByTimeAsync(5);
    expect(CameraRoll.saveAsset).toHaveBeenCalledTimes(1);
    await jest.runAllTimersAsync();
    await Promise.all(saves);
  });
});
