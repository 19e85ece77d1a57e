import { advanceClock } from '../../../test-utils/clock';
import { restartStore, startSyncScenario } from '../../../test-utils/startStore';
import { logFind } from '../../../test-utils/storeActions';
import { STORAGE_FAILURE_MESSAGE } from '../../services/failureMessages';
import { selectFind, selectFinds } from '../selectors/finds';
import { selectDrafts } from '../slices/drafts';
import { selectLatestNotice } from '../slices/notice';
import { selectOperations } from '../slices/outbox';
import { exitFleet } from '../thunks/membership';
import { refreshAccount } from '../thunks/session';

it('restores 3,000 cached finds and a queued find from storage with a 2 MB value limit', async () => {
  const scenario = await startSyncScenario();
  for (let index = 0; index < 3000; index += 1) {
    scenario.addFind({ notesQuality: 'x'.repeat(1000) });
  }
  await scenario.store.dispatch(refreshAccount());
  scenario.device.setConnected(false);
  const findId = await logFind(scenario.store);

  const store = await restartStore(scenario, scenario.store);

  expect(selectFinds(store.getState())).toHaveLength(3001);
  expect(selectFind(store.getState(), findId).status).toBe('pending_upload');
});

it('writes only the find that changed', async () => {
  const { store, device, addFind, changeFind, waitUntilIdle } = await startSyncScenario();
  const [changedFind] = [addFind(), addFind()];
  await store.dispatch(refreshAccount());
  await waitUntilIdle();
  const setMany = jest.spyOn(device.storage, 'setMany');

  changeFind(changedFind, { ingredient: 'Limes' });
  await store.dispatch(refreshAccount());
  await waitUntilIdle();

  const keys = setMany.mock.calls.flatMap(([entries]) => Object.keys(entries));
  expect(keys.filter(key => key.includes('/finds/'))).toEqual([
    expect.stringContaining(changedFind.id),
  ]);
});

it('restores a whole state when the app is killed before it removes keys', async () => {
  const scenario = await startSyncScenario();
  scenario.device.setConnected(false);
  await logFind(scenario.store);
  jest.spyOn(scenario.device.storage, 'removeMany').mockReturnValueOnce(new Promise(() => null));

  scenario.store.dispatch(exitFleet());
  const store = await restartStore(scenario, scenario.store);

  expect(selectDrafts(store.getState())).toHaveLength(1);
  expect(selectOperations(store.getState())).toEqual([]);
});

describe('when storage is full', () => {
  it('does not report a find as logged, and tells the chef', async () => {
    const { store, device } = await startSyncScenario();
    device.storage.isFull = true;

    await expect(logFind(store)).rejects.toThrow('The database or disk is full.');

    expect(selectLatestNotice(store.getState()).message).toBe(STORAGE_FAILURE_MESSAGE);
  });

  it('sends the find once there is space again', async () => {
    const scenario = await startSyncScenario();
    scenario.device.storage.isFull = true;
    await expect(logFind(scenario.store)).rejects.toThrow();
    await advanceClock(scenario, 1000);

    scenario.device.storage.isFull = false;
    await advanceClock(scenario, 2000);

    expect(scenario.database.finds).toHaveLength(1);
  });
});
