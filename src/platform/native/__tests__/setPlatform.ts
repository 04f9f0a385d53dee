import { Platform } from 'react-native';

const { OS: projectOs } = Platform;

afterEach(() => {
  Platform.OS = projectOs;
});

export function setPlatform(os, version?) {
  Platform.OS = os;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
