import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import axios from 'axios';
import { createFakeApi } from '../dev/fake-api/createFakeApi';
import {
  createDatabase,
  type Database,
  insertFleet,
  insertSession,
  insertUser,
  recordFindChange,
} from '../dev/fake-api/database';
import type { AppConfig } from '../src/adapters/DeviceAdapters';
import type { Find, User } from '../src/services/apiTypes';
import { ACCOUNT_KEY } from '../src/store/persistence/storageKeys';
import { createAxiosAdapter } from './axiosAdapter';
import { registerCleanup } from './cleanup';
import { buildFind } from './factories';
import { createFakeDevice } from './fakeDevice';
import { FakeNetwork } from './fakeNetwork';

interface ScenarioOptions {
  /** `none` leaves the user outside the fleet. Unless it is `owner`, another chef owns the fleet. */
  role?: 'owner' | 'member' | 'none';
  isSignedIn?: boolean;
  user?: Partial<User>;
}

/** React and the store pass work on through a few event-loop turns before the next request. */
const IDLE_TURN_COUNT = 5;

async function startFakeApi(database: Database): Promise<string> {
  const server = createFakeApi(database).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  // Only a server on a pipe has a string for its address.
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** A fake API with one fleet, and a phone on which `user` is signed in. The app is not started. */
export async function createScenario(options: ScenarioOptions = {}) {
  const { role = 'owner', isSignedIn = true } = options;
  const database = createDatabase();
  const network = new FakeNetwork();
  const device = createFakeDevice(network);
  const config: AppConfig = { apiUrl: await startFakeApi(database), appVersion: '1.0.0' };
  axios.defaults.adapter = createAxiosAdapter(network);

  const addUser = (fields: Partial<User>): User =>
    insertUser(database, { isProfileComplete: true, ...fields });
  const user = addUser({ displayName: 'Test Chef', email: 'chef@example.com', ...options.user });
  const owner = role === 'owner' ? user : addUser({ displayName: 'Test Owner' });
  const fleet = insertFleet(database, owner, 'North Star');
  user.fleetId = role === 'none' ? null : fleet.id;
  if (isSignedIn) {
    device.storage.values.set(ACCOUNT_KEY, JSON.stringify(insertSession(database, user)));
  }

  /** Resolves once the app has no request at the API. Timers and held requests stay pending. */
  const waitUntilIdle = async (): Promise<void> => {
    for (let idleTurnCount = 0; idleTurnCount < IDLE_TURN_COUNT;) {
      await yieldToEventLoop();
      idleTurnCount = network.activeRequestCount === 0 ? idleTurnCount + 1 : 0;
    }
  };

  return {
    database,
    network,
    device,
    config,
    user,
    owner,
    fleet,
    waitUntilIdle,
    addMember: (fields: Partial<User> = {}): User =>
      addUser({ displayName: 'Other Chef', fleetId: fleet.id, ...fields }),
    /** Stores a published find on the server, by `user` unless `authorId` is given. */
    addFind: (fields: Partial<Find> = {}): Find => {
      const find = buildFind({ fleetId: fleet.id, authorId: user.id, ...fields });
      find.visits = find.visits.map(visit => ({ ...visit, findId: find.id }));
      for (const item of find.media.filter(({ uploadState }) => uploadState === 'uploaded')) {
        const bytes = Buffer.from(item.id);
        database.uploads.push({
          id: randomUUID(),
          mediaId: item.id,
          byteSize: bytes.length,
          bytes,
        });
      }
      database.finds.push(recordFindChange(database, find));
      return find;
    },
    /** Changes a find on the server, as another phone would. */
    changeFind: (find: Find, fields: Partial<Find>): Find =>
      recordFindChange(database, Object.assign(find, fields)),
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
