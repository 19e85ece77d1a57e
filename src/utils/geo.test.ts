import {
  formatDistance,
  getDistanceMeters,
  isWithinBounds,
  listNearest,
  padBounds,
  sortByDistance,
  wrapLongitude,
} from './geo';

const WEST_OF_180 = { lat: -16.802, lng: 179.99 };
const EAST_OF_180 = { lat: -16.853, lng: -179.915 };
const BOUNDS_ACROSS_180 = { west: 179, south: -17, east: -179, north: -16 };

it('measures the short way across 180°', () => {
  expect(formatDistance(getDistanceMeters(WEST_OF_180, EAST_OF_180))).toBe('11.6 km');
});

it.each([
  [WEST_OF_180, true],
  [EAST_OF_180, true],
  [{ lat: -16.8, lng: 0 }, false],
  [{ lat: -18, lng: 179.5 }, false],
])('tests %j against bounds from 179 to -179 as %s', (position, expected) => {
  expect(isWithinBounds(position, BOUNDS_ACROSS_180)).toBe(expected);
});

it.each([
  [181, -179],
  [-190, 170],
  [180, 180],
  [725, 5],
])('wraps longitude %d to %d', (lng, expected) => {
  expect(wrapLongitude(lng)).toBe(expected);
});

it.each([
  [0, '10 m'],
  [447, '450 m'],
  [996, '1 km'],
  [1_204_300, '1,204 km'],
])('formats %d metres as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

it('pads bounds over 180°', () => {
  const bounds = padBounds({ west: 170, south: 0, east: 178, north: 4 }, 0.5);

  expect(bounds).toEqual({ west: 166, south: -2, east: -178, north: 6 });
});

it('pads bounds no further than the whole world', () => {
  const bounds = padBounds({ west: 30, south: -80, east: -30, north: 80 }, 0.25);

  expect(bounds).toEqual({ west: -180, south: -90, east: 180, north: 90 });
});

it('sorts by distance, nearest first', () => {
  const distant = { lat: -16.802, lng: 178 };

  expect(sortByDistance([distant, EAST_OF_180], WEST_OF_180)).toEqual([EAST_OF_180, distant]);
});

it('lists the nearest items in order', () => {
  const items = [5, 1, 4, 3, 2, 6].map(lng => ({ lat: 0, lng }));

  expect(listNearest(items, { lat: 0, lng: 0 }, 3).map(({ lng }) => lng)).toEqual([1, 2, 3]);
});

it('finds the nearest item when the items differ only in latitude', () => {
  const items = [1.02, -1.01, 5, 1].map(lat => ({ lat, lng: 0 }));

  expect(listNearest(items, { lat: 0, lng: 0 }, 1)).toEqual([{ lat: 1, lng: 0 }]);
});
