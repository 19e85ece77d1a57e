import { insertFleet, removeMembership } from '../../../dev/fake-api/database';
import { buildFindContent } from '../../../test-utils/factories';
import { restartStore, startSyncScenario } from '../../../test-utils/startStore';
import { logFind, signInAs } from '../../../test-utils/storeActions';
import { selectFinds } from '../selectors/finds';
import { selectDrafts } from '../slices/drafts';
import { selectDeparture } from '../slices/fleet';
import { preferencesChanged } from '../slices/preferences';
import { selectUser } from '../slices/session';
import { exitFleet } from './membership';
import { refreshAccount, signOut } from './session';
import { confirmVisit, saveFind, updateVisit } from './writes';

/** One find is only in the outbox, and the server has the text but not the photo of another. */
async function startWithUnsentFinds() {
  const scenario = await startSyncScenario({ role: 'member' });
  const { store, device } = scenario;
  scenario.addFind({ authorId: scenario.owner.id });
  store.dispatch(preferencesChanged({ isMediaHeld: true }));
  await logFind(store, { ingredient: 'Half sent' }, [device.createPickedFile()]);
  await scenario.waitUntilIdle();
  device.setConnected(false);
  await logFind(store, { ingredient: 'Unsent' }, [device.createPickedFile()]);
  return scenario;
}

function expectDraftsWithFiles({ device }, store) {
  const state = store.getState();
  const drafts = selectDrafts(state);
  const paths = drafts.flatMap(draft =>
    draft.media.map(({ id }) => state.localMedia.byId[id].path),
  );
  expect(drafts.map(draft => draft.fields.ingredient).sort()).toEqual(['Half sent', 'Unsent']);
  expect([...device.files.documents.keys()].sort()).toEqual(paths.sort());
  expect(paths).toHaveLength(2);
  expect(selectFinds(state)).toEqual([]);
}

it('keeps unsent finds as drafts after leaving, also across a restart', async () => {
  const scenario = await startWithUnsentFinds();

  scenario.store.dispatch(exitFleet());

  expectDraftsWithFiles(scenario, await restartStore(scenario, scenario.store));
  expect([...scenario.device.storage.values.keys()].join()).not.toContain(scenario.fleet.id);
});

it('keeps unsent finds as drafts after a removal', async () => {
  const scenario = await startWithUnsentFinds();
  removeMembership(scenario.database, scenario.user);

  scenario.device.setConnected(true);
  await scenario.waitUntilIdle();

  expectDraftsWithFiles(scenario, scenario.store);
  expect(selectDeparture(scenario.store.getState())).toEqual({
    fleetName: 'North Star',
    wasVoluntary: false,
    draftCount: 2,
    droppedVisitCount: 0,
    droppedVisitNotes: [],
  });
});

it('reports the visits that a removal drops, with their notes', async () => {
  const scenario = await startSyncScenario({ role: 'member' });
  const { store, device } = scenario;
  const [notedFind, plainFind] = [scenario.addFind(), scenario.addFind()];
  await store.dispatch(refreshAccount());
  device.setConnected(false);
  const visitId = await store.dispatch(confirmVisit(notedFind.id, 'found'));
  await store.dispatch(updateVisit(notedFind.id, visitId, { note: 'Ask for the 5 g tins.' }));
  await store.dispatch(confirmVisit(plainFind.id, 'found'));
  removeMembership(scenario.database, scenario.user);

  device.setConnected(true);
  await scenario.waitUntilIdle();

  expect(selectDeparture(store.getState())).toMatchObject({
    droppedVisitCount: 2,
    droppedVisitNotes: ['Ask for the 5 g tins.'],
  });
});

it('notices a removal when a new find is refused', async () => {
  const { store, database, user, waitUntilIdle } = await startSyncScenario({ role: 'member' });
  removeMembership(database, user);

  await logFind(store);
  await waitUntilIdle();

  expect(selectUser(store.getState()).fleetId).toBeNull();
  expect(selectDrafts(store.getState())).toHaveLength(1);
});

it('sends nothing to the fleet that the user is in at the next sign-in', async () => {
  const scenario = await startWithUnsentFinds();
  const { store, database, user } = scenario;
  await store.dispatch(signOut());
  removeMembership(database, user);
  const otherFleet = insertFleet(database, user, 'Southern Cross');

  scenario.device.setConnected(true);
  await signInAs(scenario, store, user);

  expectDraftsWithFiles(scenario, store);
  expect(database.finds.filter(find => find.fleetId === otherFleet.id)).toEqual([]);
});

it('uploads the photo of such a draft when it is logged in the next fleet', async () => {
  const { store, device, database, user, waitUntilIdle } = await startWithUnsentFinds();
  removeMembership(database, user);
  const { id: fleetId } = insertFleet(database, user, 'Southern Cross');
  device.setConnected(true);
  await store.dispatch(refreshAccount());
  store.dispatch(preferencesChanged({ isMediaHeld: false }));

  const [{ id, media }] = selectDrafts(store.getState());
  await store.dispatch(saveFind(id, buildFindContent({ media }), null));
  await waitUntilIdle();

  expect(database.finds.at(-1)).toMatchObject({ id, fleetId, status: 'published', media });
});
