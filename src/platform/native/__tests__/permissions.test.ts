import { readFileSync } from 'node:fs';

import {
  checkMultiple,
  checkNotifications,
  openPhotoPicker,
  requestMultiple,
} from 'react-native-permissions';

import { createPermissions, extendLimitedSelection } from '../permissions';
import { setPlatform } from './setPlatform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function mockStatuses(query, grantedNames, otherStatus = 'denied') {
  query.mockImplementation(async permissions =>
    Object.fromEntries(
      permissions.map(permission => [
        permission,
        grantedNames.includes(permission.split('.').pop())
          ? 'granted'
          : otherStatus,
      ]),
    ),
  );
}

const READ_MEDIA = ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO'];

test.each([
  ['granted', 34, [...READ_MEDIA, 'ACCESS_MEDIA_LOCATION']],
  ['limited', 34, ['READ_MEDIA_VISUAL_USER_SELECTED']],
  ['requestable', 34, [...READ_MEDIA, 'READ_MEDIA_VISUAL_USER_SELECTED']],
  ['granted', 32, ['READ_EXTERNAL_STORAGE', 'ACCESS_MEDIA_LOCATION']],
  ['requestable', 32, ['READ_EXTERNAL_STORAGE']],
  ['granted', 28, ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']],
])(
  'the library is %s on API level %i with %j',
  async (expectedStatus, apiLevel, grantedNames) => {
    setPlatform('android', apiLevel);
    mockStatuses(checkMultiple, grantedNames);
    expect(await createPermissions().checkPermission('photoLibrary')).toBe(
      expectedStatus,
    );
  },
);

test.each([28, 32, 34])(
  'requests only declared permissions on API level %i',
  async apiLevel => {
    setPlatform('android', apiLevel);
    mockStatuses(requestMultiple.mockClear(), []);
    for (const name of ['camera', 'location', 'photoLibrary']) {
      await createPermissions().requestPermission(name);
    }
    const manifest = readFileSync(
      'android/app/src/main/AndroidManifest.xml',
      'utf8',
    );
    expect(manifest.match(/android\.permission\.\w+/g)).toEqual(
      expect.arrayContaining(requestMultiple.mock.calls.flat(2)),
    );
  },
);

test('a blocked request stays blocked in later checks on Android', async () => {
  setPlatform('android', 34);
  mockStatuses(requestMultiple, [], 'blocked');
  mockStatuses(checkMultiple, []);
  const permissions = createPermissions();
  await permissions.requestPermission('camera');
  expect(await permissions.checkPermission('camera')).toBe('blocked');
});

test('reports limited library access on iOS', async () => {
  setPlatform('ios');
  mockStatuses(checkMultiple, [], 'limited');
  expect(await createPermissions().checkPermission('photoLibrary')).toBe(
    'limited',
  );
});

test('extends a limited selection with the system picker on iOS', async () => {
  setPlatform('ios');
  await extendLimitedSelection();
  expect(openPhotoPicker).toHaveBeenCalled();
});

test('reports undecided notifications as requestable', async () => {
  checkNotifications.mockResolvedValue({ status: 'denied' });
  expect(await createPermissions().checkPermission('notifications')).toBe(
    'requestable',
  );
});
