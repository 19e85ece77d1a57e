import SystemGeolocation from '@react-native-community/geolocation';
import { geolocation } from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const TIMEOUT_MS = 10_000;
const fix = { coords: { latitude: 43.58, longitude: 7.12, accuracy: 12 } };

it('reports a fix with its accuracy', async () => {
  SystemGeolocation.getCurrentPosition.mockImplementation(onSuccess => onSuccess(fix));

  expect(await geolocation.getCurrentPosition(TIMEOUT_MS)).toEqual({
    status: 'located',
    position: { lat: 43.58, lng: 7.12 },
    accuracyMeters: 12,
  });
});

it.each([
  [1, 'permission_denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [4, 'unavailable'],
])('reports error code %i as %s', async (code, status) => {
  SystemGeolocation.getCurrentPosition.mockImplementation((_, onError) => onError({ code }));

  expect(await geolocation.getCurrentPosition(TIMEOUT_MS)).toEqual({ status });
});

it.each([2, 3])('uses a network fix after GPS error code %i', async code => {
  SystemGeolocation.getCurrentPosition.mockImplementation((onSuccess, onError, options) =>
    options.enableHighAccuracy ? onError({ code }) : onSuccess(fix),
  );

  expect(await geolocation.getCurrentPosition(TIMEOUT_MS)).toMatchObject({ status: 'located' });
});

it('times out when the library never calls back', async () => {
  jest.useFakeTimers();
  SystemGeolocation.getCurrentPosition.mockImplementation(() => undefined);

  const result = geolocation.getCurrentPosition(TIMEOUT_MS);
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect(await result).toEqual({ status: 'timeout' });
});
