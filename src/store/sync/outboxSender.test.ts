import { advanceClock } from '../../../test-utils/clock';
import { restartStore, startSyncScenario } from '../../../test-utils/startStore';
import { editFind, logFind } from '../../../test-utils/storeActions';
import { selectFind, selectFinds } from '../selectors/finds';
import { selectSyncState } from '../selectors/syncStates';
import { selectIsOffline } from '../slices/connection';
import { selectLatestNotice } from '../slices/notice';
import { operationRetried, selectOperations } from '../slices/outbox';
import { discardOperation } from '../thunks/unsentWork';
import { confirmVisit, deleteFind, recordExplored } from '../thunks/writes';

const listIngredients = finds => finds.map(find => find.ingredient);
const getOutbox = store => selectOperations(store.getState());

describe('an accepted operation', () => {
  it('leaves the outbox, and the returned find survives an offline restart', async () => {
    const scenario = await startSyncScenario();
    scenario.network.dropRequests('GET *');
    const findId = await logFind(scenario.store);
    await scenario.waitUntilIdle();

    const store = await restartStore(scenario, scenario.store);

    expect(getOutbox(store)).toEqual([]);
    expect(selectFind(store.getState(), findId).status).toBe('published');
  });

  it('is sent in the order that it was queued', async () => {
    const { store, device, database, waitUntilIdle } = await startSyncScenario();
    device.setConnected(false);
    for (const ingredient of ['Capers', 'Anchovies', 'Basil']) {
      await logFind(store, { ingredient });
    }

    device.setConnected(true);
    await waitUntilIdle();

    expect(listIngredients(database.finds)).toEqual(['Capers', 'Anchovies', 'Basil']);
  });

  it('sends only the fields that an edit changed', async () => {
    const { store, network, waitUntilIdle } = await startSyncScenario();
    const findId = await logFind(store);
    await waitUntilIdle();

    await editFind(store, findId, { supplierName: 'Chez Odile' });
    await waitUntilIdle();

    expect(network.getRequests('PATCH /finds/*')[0].body).toEqual({ supplierName: 'Chez Odile' });
  });

  it('publishes only the edited B after logging A and B, editing B and deleting A offline', async () => {
    const scenario = await startSyncScenario();
    const { store, device, database } = scenario;
    device.setConnected(false);
    const firstId = await logFind(store, { ingredient: 'A' });
    const secondId = await logFind(store, { ingredient: 'B' });
    await editFind(store, secondId, { ingredient: 'B, edited' });
    await store.dispatch(deleteFind(firstId));

    await restartStore(scenario, store);
    device.setConnected(true);
    await scenario.waitUntilIdle();

    expect(database.finds).toMatchObject([{ ingredient: 'B, edited', status: 'published' }]);
    expect(database.tombstones).toEqual([]);
  });
});

describe('an operation with an unknown outcome', () => {
  it('ends as one find with one photo after a lost response', async () => {
    const scenario = await startSyncScenario();
    const { store, device, network, database } = scenario;
    network.dropResponses('POST /finds', { count: 1 });

    await logFind(store, {}, [device.createPickedFile()]);
    await advanceClock(scenario, 1000);

    expect(network.getRequests('POST /finds')).toHaveLength(2);
    expect(database.finds).toMatchObject([
      { status: 'published', media: [{ uploadState: 'uploaded' }] },
    ]);
    expect(selectFinds(store.getState())).toEqual(database.finds);
  });

  it('is repeated unchanged, and a later edit follows it', async () => {
    const scenario = await startSyncScenario();
    const { store, network, database } = scenario;
    network.dropResponses('POST /finds', { count: 1 });
    const findId = await logFind(store);
    await scenario.waitUntilIdle();

    await editFind(store, findId, { ingredient: 'Limes' });
    await advanceClock(scenario, 1000);

    const [first, second] = network.getRequests('POST /finds');
    expect(second.body).toEqual(first.body);
    expect(listIngredients(database.finds)).toEqual(['Limes']);
  });

  it.each([408, 429, 502, 503, 504])('stays queued and backs off after status %i', async status => {
    const scenario = await startSyncScenario();
    scenario.network.respond('POST /finds', status);

    await logFind(scenario.store);
    await advanceClock(scenario, 1000 + 2000 + 4000 + 8000 + 16_000);

    expect(scenario.network.getRequests('POST /finds')).toHaveLength(6);
    expect(getOutbox(scenario.store)).toMatchObject([{ rejection: null }]);
  });

  it("stays queued when a captive portal answers in the API's place", async () => {
    const scenario = await startSyncScenario();
    scenario.network.respond('*', 200, '<html>Marina Wi-Fi</html>');

    await logFind(scenario.store);
    await advanceClock(scenario, 1000);

    expect(getOutbox(scenario.store)).toMatchObject([{ type: 'createFind', rejection: null }]);
    expect(selectIsOffline(scenario.store.getState())).toBe(true);
  });
});

describe('a refused operation', () => {
  async function logRefusedFind(status = 400, code = 'validation_failed') {
    const scenario = await startSyncScenario();
    scenario.network.respondWithError('POST /finds', status, code, { count: 1 });
    const findId = await logFind(scenario.store, { ingredient: 'Refused' });
    await scenario.waitUntilIdle();
    return { ...scenario, findId };
  }

  it.each([
    [400, 'validation_failed'],
    [403, 'not_author'],
    [404, 'fleet_not_found'],
  ])('keeps its content after %i %s, and other finds proceed', async (status, code) => {
    const { store, database, findId, waitUntilIdle } = await logRefusedFind(status, code);

    await logFind(store, { ingredient: 'Accepted' });
    await waitUntilIdle();

    expect(listIngredients(database.finds)).toEqual(['Accepted']);
    expect(selectFind(store.getState(), findId).ingredient).toBe('Refused');
    expect(selectSyncState(store.getState(), findId)).toEqual({ status: 'failed' });
  });

  it('is rejected at its fifth 500', async () => {
    const scenario = await startSyncScenario();
    scenario.network.respondWithError('POST /finds', 500, 'internal_error');

    await logFind(scenario.store);
    await advanceClock(scenario, 60_000);

    expect(scenario.network.getRequests('POST /finds')).toHaveLength(5);
    expect(getOutbox(scenario.store)).toMatchObject([{ rejection: { code: 'internal_error' } }]);
  });

  it('is sent again on Retry, followed by the visit that waited for it', async () => {
    const { store, database, findId, waitUntilIdle } = await logRefusedFind();
    await store.dispatch(confirmVisit(findId, 'found'));
    await waitUntilIdle();

    store.dispatch(operationRetried(getOutbox(store)[0].sequence));
    await waitUntilIdle();

    expect(database.finds).toMatchObject([{ id: findId, visits: [{ outcome: 'found' }] }]);
  });

  it('is replaced by an edit', async () => {
    const { store, network, findId, waitUntilIdle } = await logRefusedFind();

    await editFind(store, findId, { ingredient: 'Corrected' });
    await waitUntilIdle();

    expect(network.getRequests('POST /finds')[1].body.ingredient).toBe('Corrected');
    expect(getOutbox(store)).toEqual([]);
  });

  it('is discarded with the operations that depend on it', async () => {
    const { store, findId, waitUntilIdle } = await logRefusedFind();
    await store.dispatch(confirmVisit(findId, 'found'));

    store.dispatch(discardOperation(getOutbox(store)[0]));
    await waitUntilIdle();

    expect(getOutbox(store)).toEqual([]);
    expect(selectFinds(store.getState())).toEqual([]);
  });

  it('is dropped when the chef deleted the find while it was in flight', async () => {
    const scenario = await startSyncScenario();
    const { store, network } = scenario;
    network.respondWithError('POST /finds', 400, 'validation_failed');
    network.dropRequests('POST /finds', { count: 1 });
    const findId = await logFind(store);
    await scenario.waitUntilIdle();

    await store.dispatch(deleteFind(findId));
    await advanceClock(scenario, 1000);

    expect(getOutbox(store)).toEqual([]);
  });

  it('does not hold up an edit when it is a deletion', async () => {
    const { store, network, database, waitUntilIdle } = await startSyncScenario();
    network.respondWithError('DELETE /finds/*', 403, 'not_author');
    const findId = await logFind(store);
    await waitUntilIdle();
    await store.dispatch(deleteFind(findId));
    await waitUntilIdle();

    await editFind(store, findId, { ingredient: 'Limes' });
    await waitUntilIdle();

    expect(listIngredients(database.finds)).toEqual(['Limes']);
  });

  it('is dropped silently when it is an explored entry', async () => {
    const { store, waitUntilIdle } = await startSyncScenario();

    store.dispatch(recordExplored('unknown-find'));
    await waitUntilIdle();

    expect(getOutbox(store)).toEqual([]);
    expect(selectLatestNotice(store.getState())).toBeNull();
  });
});
