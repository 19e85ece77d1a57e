import SystemGeolocation from '@react-native-community/geolocation';
import type { Geolocation, PositionResult } from '../system';

/** Android's default is unlimited, which can return the previous port. */
const MAX_FIX_AGE_MS = 10_000;
/** The rest of the timeout is left for a network fix, since GPS fails inside a market hall. */
const GPS_TIMEOUT_RATIO = 0.75;

const FAILURE_STATUSES: Record<number, 'permission_denied' | 'timeout'> = {
  1: 'permission_denied',
  3: 'timeout',
};

SystemGeolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

function requestFix(enableHighAccuracy: boolean, timeoutMs: number): Promise<PositionResult> {
  return new Promise(resolve => {
    // Android calls neither callback after a SecurityException.
    const timer = setTimeout(() => resolve({ status: 'timeout' }), timeoutMs);
    const settleRequest = (result: PositionResult): void => {
      clearTimeout(timer);
      resolve(result);
    };
    SystemGeolocation.getCurrentPosition(
      ({ coords }) =>
        settleRequest({
          status: 'located',
          position: { lat: coords.latitude, lng: coords.longitude },
          accuracyMeters: coords.accuracy,
        }),
      ({ code }) => settleRequest({ status: FAILURE_STATUSES[code] ?? 'unavailable' }),
      { enableHighAccuracy, timeout: timeoutMs, maximumAge: MAX_FIX_AGE_MS },
    );
  });
}

export const geolocation: Geolocation = {
  async getCurrentPosition(timeoutMs) {
    const deadline = Date.now() + timeoutMs;
    const result = await requestFix(true, timeoutMs * GPS_TIMEOUT_RATIO);
    // Android also reports GPS as unavailable when only an approximate position is allowed.
    return result.status === 'timeout' || result.status === 'unavailable'
      ? requestFix(false, Math.max(deadline - Date.now(), 0))
      : result;
  },
};
