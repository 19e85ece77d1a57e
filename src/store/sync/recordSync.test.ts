import { deleteFindRecord } from '../../../dev/fake-api/database';
import { advanceClock } from '../../../test-utils/clock';
import { createScenario } from '../../../test-utils/scenario';
import { startStore, startSyncScenario } from '../../../test-utils/startStore';
import { selectFind, selectFinds } from '../selectors/finds';
import { selectIsOffline } from '../slices/connection';
import { selectLastOpenedAtByFindId } from '../slices/explored';
import { findsReceived } from '../slices/findCache';
import { selectChefNames } from '../slices/fleet';
import { selectOperations } from '../slices/outbox';
import { selectThemePreference } from '../slices/session';
import { refreshAccount } from '../thunks/session';
import { chooseTheme, recordExplored } from '../thunks/writes';

const POLL_INTERVAL_MS = 60_000;

describe('the change feed', () => {
  it.each([
    ['once a minute', scenario => advanceClock(scenario, POLL_INTERVAL_MS)],
    ['on foreground', ({ device }) => device.setAppState('active')],
    ['on reconnect', ({ device }) => [false, true].forEach(device.setConnected)],
  ])('is pulled %s', async (_name, triggerSync) => {
    const scenario = await startSyncScenario();
    const find = scenario.addFind();

    await triggerSync(scenario);
    await scenario.waitUntilIdle();

    expect(selectFinds(scenario.store.getState())).toEqual([find]);
  });

  it('costs an idle phone one request a minute', async () => {
    const scenario = await startSyncScenario();
    const initialCount = scenario.network.getRequests().length;

    await advanceClock(scenario, 3 * POLL_INTERVAL_MS);

    expect(scenario.network.getRequests().length - initialCount).toBe(3);
  });

  it('stops being polled in the background', async () => {
    const scenario = await startSyncScenario();
    scenario.device.setAppState('background');
    await advanceClock(scenario, POLL_INTERVAL_MS);
    const initialCount = scenario.network.getRequests().length;

    await advanceClock(scenario, 2 * POLL_INTERVAL_MS);

    expect(scenario.network.getRequests()).toHaveLength(initialCount);
  });

  it('shows a dead link as offline 20 seconds into a poll', async () => {
    const scenario = await startSyncScenario();
    scenario.network.holdRequests('*');

    await advanceClock(scenario, POLL_INTERVAL_MS + 20_000);

    expect(selectIsOffline(scenario.store.getState())).toBe(true);
  });

  it('keeps a deleted find from returning through a stale response', async () => {
    const { store, database, addFind } = await startSyncScenario();
    const find = addFind();
    const staleFind = { ...find };
    deleteFindRecord(database, find);
    await store.dispatch(refreshAccount());

    store.dispatch(findsReceived([staleFind]));

    expect(selectFind(store.getState(), find.id)).toBeUndefined();
  });

  it("is not needed for the user's own name", async () => {
    const scenario = await createScenario();
    scenario.device.setConnected(false);

    const store = await startStore(scenario);

    expect(selectChefNames(store.getState())).toEqual({ [scenario.user.id]: 'Test Chef' });
  });

  it('fetches the name of a new member whose find arrives', async () => {
    const scenario = await startSyncScenario();
    const member = scenario.addMember({ displayName: 'New Chef' });
    scenario.addFind({ authorId: member.id });

    await advanceClock(scenario, POLL_INTERVAL_MS);

    expect(selectChefNames(scenario.store.getState())[member.id]).toBe('New Chef');
  });
});

describe('explored entries', () => {
  it('queue one operation for a find, however often it is opened', async () => {
    const { store, device, addFind } = await startSyncScenario();
    const find = addFind();
    device.setConnected(false);

    for (let openCount = 0; openCount < 20; openCount += 1) {
      store.dispatch(recordExplored(find.id));
    }

    expect(selectOperations(store.getState())).toHaveLength(1);
  });

  it('are removed with their find', async () => {
    const { store, database, addFind, waitUntilIdle } = await startSyncScenario();
    const find = addFind();
    store.dispatch(recordExplored(find.id));
    await waitUntilIdle();

    deleteFindRecord(database, find);
    await store.dispatch(refreshAccount());

    expect(selectLastOpenedAtByFindId(store.getState())).toEqual({});
  });
});

describe('the theme', () => {
  it('follows a choice made on another phone', async () => {
    const { store, user } = await startSyncScenario();
    user.theme = 'dark';

    await store.dispatch(refreshAccount());

    expect(selectThemePreference(store.getState())).toBe('dark');
  });

  it("keeps an offline choice over the account's older one", async () => {
    const { store, device, user, waitUntilIdle } = await startSyncScenario();
    device.setConnected(false);
    store.dispatch(chooseTheme('dark'));

    device.setConnected(true);
    await waitUntilIdle();

    expect([selectThemePreference(store.getState()), user.theme]).toEqual(['dark', 'dark']);
  });
});
