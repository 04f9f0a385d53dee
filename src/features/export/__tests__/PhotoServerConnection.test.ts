import { createFakeServices } from '../../../../dev/fakes';
import { FakePhotoServer } from '../../../../dev/photo-server/FakePhotoServer';
import { REQUIRED_PERMISSIONS } from '../photoServer/checkConnection';
import { parseApiKey, parsePhotoServerUrl } from '../photoServer/config';
import { PhotoServerConnection } from '../photoServer/PhotoServerConnection';

function createConnection(version?: string) {
  const photoServer = new FakePhotoServer(version);
  const services = createFakeServices({ otherServers: [photoServer] });
  const connection = new PhotoServerConnection(services);
  const saveConfig = (overrides = {}) =>
    connection.saveConfig({
      url: photoServer.url,
      apiKey: photoServer.apiKey,
      ...overrides,
    });
  return { photoServer, services, connection, saveConfig };
}

describe.each(['1.132.3', '1.138.0', '1.140.1', '2.4.0', '3.0.0', '4.0.1'])(
  'Immich %s',
  version => {
    test('a right address and key pass, and give the version', async () => {
      const info = await createConnection(version).saveConfig();

      expect(Object.values(info.version).join('.')).toBe(version);
    });

    test('a wrong key is named', async () => {
      await expect(
        createConnection(version).saveConfig({ apiKey: 'wrong' }),
      ).rejects.toMatchObject({ failure: { code: 'wrongKey' } });
    });
  },
);

test.each([
  ['1.138.0', ['album.read']],
  ['4.0.1', ['album.read', 'albumAsset.create']],
])('Immich %s names the missing %j', async (version, permissions) => {
  const { photoServer, saveConfig } = createConnection(version);
  photoServer.permissions = ['asset.upload', 'album.create'];

  await expect(saveConfig()).rejects.toMatchObject({
    failure: { code: 'missingPermission', permissions },
  });
});

test('a key without asset.update passes with a warning', async () => {
  const { photoServer, saveConfig } = createConnection();
  photoServer.permissions = [...REQUIRED_PERMISSIONS];

  expect((await saveConfig()).canUpdateAssets).toBe(false);
});

test.each([
  ['unreachable', 'drop'],
  ['notPhotoServer', { status: 200, body: '<html>' }],
  ['notPhotoServer', { status: 401, body: { message: 'Sign in' } }],
  ['photoServerError', { status: 502, body: '<html>' }],
])('an address is %s on %j, and never gets the key', async (code, fault) => {
  const { photoServer, saveConfig } = createConnection();
  photoServer.getFault = () => fault;

  await expect(saveConfig()).rejects.toMatchObject({ failure: { code } });
  expect(JSON.stringify(photoServer.requests)).not.toContain(
    photoServer.apiKey,
  );
});

test('an address that redirects never gets the key', async () => {
  const httpAdapter = jest.fn(async config => ({
    config,
    status: 200,
    data: '{"res":"pong"}',
    request: { responseURL: 'https://other.test/api/server/ping' },
  }));
  const connection = new PhotoServerConnection(
    createFakeServices({ serverTransport: { httpAdapter } }),
  );

  await expect(
    connection.saveConfig({ url: 'https://photos.test', apiKey: 'key' }),
  ).rejects.toMatchObject({ failure: { code: 'redirected' } });
  expect(httpAdapter).toHaveBeenCalledTimes(1);
});

test('the settings are stored only in the keychain', async () => {
  const { photoServer, services, saveConfig } = createConnection();
  await saveConfig();

  const restarted = new PhotoServerConnection(services);
  await restarted.loadConfig();

  expect(restarted.getConfig()?.apiKey).toBe(photoServer.apiKey);
  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('a failed test keeps the saved settings', async () => {
  const { photoServer, connection, saveConfig } = createConnection();
  await saveConfig();

  await expect(saveConfig({ apiKey: 'wrong' })).rejects.toThrow();

  expect(connection.getConfig()?.apiKey).toBe(photoServer.apiKey);
});

test('a keychain read error is not taken for missing settings', async () => {
  const { services, connection } = createConnection();
  jest
    .spyOn(services.secureStorage, 'getSecret')
    .mockRejectedValue(new Error('Keychain is locked'));

  await connection.loadConfig();

  expect(connection.store.getState().status).toBe('unreadable');
});

test.each([
  [' Photos.Example.org/ ', 'https://photos.example.org'],
  ['https://photos.example.org/api/', 'https://photos.example.org'],
  ['https://photos.example.org/photos?at=1', 'https://photos.example.org'],
  ['192.168.1.20:2283/api', 'http://192.168.1.20:2283'],
  ['http://[fd00::1]:2283', 'http://[fd00::1]:2283'],
])('the address %j reads as %s', (text, value) => {
  expect(parsePhotoServerUrl(text)).toEqual({ ok: true, value });
});

test.each([
  [' abc123\n', { ok: true, value: 'abc123' }],
  [' ', { ok: false, reason: 'empty' }],
  ['••••••', { ok: false, reason: 'malformed' }],
])('the key %j reads as %j', (text, expectedResult) => {
  expect(parseApiKey(text)).toEqual(expectedResult);
});
