import { beforeAll, expect, it } from 'vitest';
import { createUser } from '../../test-utils/accounts.js';
import { insertPlaces } from '../../test-utils/places.js';
import { useTestServer } from '../../test-utils/test-server.js';

const ANTIBES = { label: 'Antibes, France', lat: 43.58127, lng: 7.12487, countryCode: 'FR' };

const server = useTestServer();
beforeAll(() => insertPlaces(server));

async function requestPlaces(path: string) {
  return server.request(await createUser(server)).get(path);
}

it.each([
  ['/places/search?query=antibes', [ANTIBES]],
  ['/places/search?query=antibes&lat=43.5&lng=7', [ANTIBES]],
  ['/places/search?query=%25', []],
  ['/places/reverse?lat=43.586&lng=7.129', [ANTIBES]],
  ['/places/reverse?lat=30&lng=-40', []],
])('answers %s', async (path, places) => {
  expect((await requestPlaces(path)).body).toEqual({ places });
});

it.each([
  ['/places/search?query=%20', 'query'],
  ['/places/search?query=a%00', 'query'],
  ['/places/search?query=antibes&lng=7', 'lat'],
  ['/places/reverse?lat=&lng=7', 'lat'],
  ['/places/reverse?lat=43&lng=181', 'lng'],
])('refuses %s', async (path, field) => {
  expect(Object.keys((await requestPlaces(path)).body.fieldErrors)).toEqual([field]);
});
