import { advanceClock } from '../../../test-utils/clock';
import { buildMediaItem } from '../../../test-utils/factories';
import { restartStore, startSyncScenario } from '../../../test-utils/startStore';
import { logFind, signInAs } from '../../../test-utils/storeActions';
import { selectFinds } from '../selectors/finds';
import { selectUnsentCount } from '../selectors/syncStates';
import { selectSessionEndReason, selectThemePreference, selectUser } from '../slices/session';
import { deleteAccount, refreshAccount, signOut } from './session';
import { chooseTheme } from './writes';

async function startWithUnsentFind() {
  const scenario = await startSyncScenario();
  const { store, device } = scenario;
  device.setConnected(false);
  await logFind(store, { ingredient: 'Unsent' }, [device.createPickedFile()]);
  return scenario;
}

function listUserData({ device, user }) {
  const keys = [...device.storage.values.keys(), ...device.files.documents.keys()];
  return keys.filter(key => key.includes(user.id));
}

describe('a 401 with queued work', () => {
  async function expireSession() {
    const scenario = await startWithUnsentFind();
    scenario.database.sessions = [];
    scenario.device.setConnected(true);
    await scenario.waitUntilIdle();
    return scenario;
  }

  it('signs the user out', async () => {
    const { store } = await expireSession();

    expect(selectUser(store.getState())).toBeNull();
    expect(selectSessionEndReason(store.getState())).toBe('expired');
  });

  it('shows and sends none of it for a different user', async () => {
    const scenario = await expireSession();

    await signInAs(scenario, scenario.store, scenario.addMember());

    expect(selectFinds(scenario.store.getState())).toEqual([]);
    expect(selectUnsentCount(scenario.store.getState())).toBe(0);
    expect(scenario.network.getRequests('POST *')).toEqual([]);
  });

  it('resumes for the same user, also after another user and a restart', async () => {
    const scenario = await expireSession();
    await signInAs(scenario, scenario.store, scenario.addMember());
    await scenario.store.dispatch(signOut());
    const store = await restartStore(scenario, scenario.store);

    await signInAs(scenario, store, scenario.user);

    expect(scenario.database.finds).toMatchObject([
      { authorId: scenario.user.id, status: 'published', media: [{ uploadState: 'uploaded' }] },
    ]);
  });
});

describe('signing out', () => {
  it('revokes the token and clears the store, the image cache and the thumbnails', async () => {
    const { store, device, database, addFind, waitUntilIdle } = await startSyncScenario();
    addFind({ media: [buildMediaItem()] });
    await store.dispatch(refreshAccount());
    await waitUntilIdle();

    await store.dispatch(signOut());
    await waitUntilIdle();

    expect(database.sessions).toEqual([]);
    expect(selectFinds(store.getState())).toEqual([]);
    expect(device.adapters.imageCache.clear).toHaveBeenCalled();
    expect(device.files.documents.size).toBe(0);
  });

  it('works offline and keeps unsent work for the next sign-in', async () => {
    const scenario = await startWithUnsentFind();
    await scenario.store.dispatch(signOut());

    scenario.device.setConnected(true);
    await signInAs(scenario, scenario.store, scenario.user);

    expect(scenario.database.finds).toMatchObject([{ ingredient: 'Unsent', status: 'published' }]);
  });

  it('removes the token even when storage is full', async () => {
    const scenario = await startSyncScenario();
    scenario.device.storage.isFull = true;
    scenario.store.dispatch(chooseTheme('dark'));

    await scenario.store.dispatch(signOut());

    expect([...scenario.device.storage.values.values()].join()).not.toContain('token');
  });

  it("keeps a late response out of the next user's store", async () => {
    const scenario = await startSyncScenario();
    const { store, network } = scenario;
    let deliverResponse;
    const delayResponse = async forward => {
      const response = await forward();
      await new Promise(resolve => (deliverResponse = resolve));
      return response;
    };
    network.intercept('POST /finds', delayResponse, { count: 1 });
    await logFind(store, {}, [scenario.device.createPickedFile()]);
    await scenario.waitUntilIdle();
    await store.dispatch(signOut());
    await signInAs(scenario, store, scenario.addMember());

    deliverResponse();
    await scenario.waitUntilIdle();

    expect(selectFinds(store.getState())).toEqual([]);
  });
});

describe('signing in', () => {
  it("applies the account's theme", async () => {
    const scenario = await startSyncScenario({ isSignedIn: false, user: { theme: 'dark' } });

    await signInAs(scenario, scenario.store, scenario.user);

    expect(selectThemePreference(scenario.store.getState())).toBe('dark');
  });

  it('keeps a theme that was chosen offline before signing out', async () => {
    const scenario = await startWithUnsentFind();
    scenario.store.dispatch(chooseTheme('dark'));
    await scenario.store.dispatch(signOut());

    await signInAs(scenario, scenario.store, scenario.user);

    expect(selectThemePreference(scenario.store.getState())).toBe('dark');
  });
});

describe('deleting the account', () => {
  async function startWithStalledFind() {
    const scenario = await startWithUnsentFind();
    scenario.network.holdRequests('POST /finds');
    scenario.device.setConnected(true);
    await scenario.waitUntilIdle();
    return scenario;
  }

  it("erases the account's data and files from the phone", async () => {
    const scenario = await startWithStalledFind();

    await scenario.store.dispatch(deleteAccount());

    expect(listUserData(scenario)).toEqual([]);
    expect(selectSessionEndReason(scenario.store.getState())).toBe('deleted');
  });

  it('counts a 401 as done when it repeats a request whose response was lost', async () => {
    const scenario = await startWithStalledFind();
    scenario.network.dropResponses('DELETE /me', { count: 1 });
    await expect(scenario.store.dispatch(deleteAccount())).rejects.toThrow();

    await scenario.store.dispatch(deleteAccount());

    expect(listUserData(scenario)).toEqual([]);
  });

  it('finishes unprompted after a lost response', async () => {
    const scenario = await startWithStalledFind();
    scenario.network.dropResponses('DELETE /me');
    await expect(scenario.store.dispatch(deleteAccount())).rejects.toThrow();

    await advanceClock(scenario, 21_000);

    expect(listUserData(scenario)).toEqual([]);
  });

  it('is not reported as an expired session when a sync gets its 401 first', async () => {
    const scenario = await startSyncScenario();
    const { store, network } = scenario;
    network.intercept('DELETE /me', async forward => {
      const response = await forward();
      await store.dispatch(refreshAccount());
      return response;
    });

    await store.dispatch(deleteAccount());

    expect(listUserData(scenario)).toEqual([]);
    expect(selectSessionEndReason(store.getState())).toBe('deleted');
  });

  it('erases nothing when the session had merely expired', async () => {
    const scenario = await startWithStalledFind();
    const expectedData = listUserData(scenario);
    scenario.database.sessions = [];

    await expect(scenario.store.dispatch(deleteAccount())).rejects.toThrow();
    await advanceClock(scenario, 21_000);

    expect(listUserData(scenario)).toEqual(expectedData);
    expect(selectSessionEndReason(scenario.store.getState())).toBe('expired');
  });

  it('erases nothing at a later 401 when the request never arrived', async () => {
    const scenario = await startSyncScenario();
    scenario.network.dropRequests('DELETE /me');
    await expect(scenario.store.dispatch(deleteAccount())).rejects.toThrow();
    await scenario.waitUntilIdle();

    scenario.database.sessions = [];
    await scenario.store.dispatch(refreshAccount());
    await scenario.waitUntilIdle();

    expect(listUserData(scenario)).not.toEqual([]);
  });
});
