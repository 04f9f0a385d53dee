import Geolocation from '@react-native-community/geolocation';

import type { Position } from '../../domain/types';
import type { LocationProvider } from '../device';

const TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 60_000;

function requestPosition(enableHighAccuracy: boolean): Promise<Position> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      ({ code, message }) =>
        reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
      {
        enableHighAccuracy,
        timeout: TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });
}

/** GPS works without a network, but not indoors or with an approximate permission. */
function getCurrentPosition(): Promise<Position> {
  return requestPosition(true).catch(() => requestPosition(false));
}

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The alternative provider is Google Play services.
    locationProvider: 'android',
  });
  return { getCurrentPosition };
}
