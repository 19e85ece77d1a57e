import fc from 'fast-check';
import { runCleanups } from '../../../test-utils/cleanup';
import { advanceClock } from '../../../test-utils/clock';
import { restartStore, startSyncScenario } from '../../../test-utils/startStore';
import { editFind, logFind } from '../../../test-utils/storeActions';
import { selectFind, selectFinds } from '../selectors/finds';
import { selectPendingUploads, selectUnsentCount } from '../selectors/syncStates';
import { selectUnsentWork } from '../selectors/unsentWork';
import { refreshAccount } from '../thunks/session';
import { removeUpload, retryFailedWork } from '../thunks/unsentWork';
import { confirmVisit, deleteFind, deleteVisit, updateVisit } from '../thunks/writes';

const SEED = 20_270_110;
const RUN_COUNT = 40;
const WRITE_ROUTES = ['POST /finds', 'PATCH /finds/*', 'DELETE *', '* /visits/*', 'POST /finds/*'];
const UPLOAD_ROUTES = ['POST /media/*', 'PATCH /uploads/*'];
const ROUTES = [...WRITE_ROUTES, ...UPLOAD_ROUTES, 'GET *'];

const pickItem = (items, index) => items[index % items.length];
const sortById = finds => [...finds].sort((left, right) => left.id.localeCompare(right.id));

/** Runs `action` on one of the expected finds, if there is any. */
const withFind = action => (world, index) =>
  world.expectedFinds.length > 0 && action(world, pickItem(world.expectedFinds, index), index);

/** Each action changes the phone and, independently of the store, the expected result. */
const USER_ACTIONS = {
  log: async ({ store, device, expectedFinds }, index) => {
    const fields = { ingredient: `Find ${index}`, notesQuality: null };
    const files = index % 2 === 0 ? [device.createPickedFile()] : [];
    const id = await logFind(store, fields, files);
    expectedFinds.push({ id, ...fields, mediaCount: files.length, visitNotes: [] });
  },
  edit: withFind(({ store }, expected, index) => {
    const fields = { [pickItem(['ingredient', 'notesQuality'], index)]: `Edit ${index}` };
    Object.assign(expected, fields);
    return editFind(store, expected.id, fields);
  }),
  addPhoto: withFind(async ({ store, device }, expected) => {
    expected.mediaCount = Math.min(expected.mediaCount + 1, 6);
    await editFind(store, expected.id, {}, [device.createPickedFile()]);
  }),
  removePhoto: withFind(({ store }, expected) => {
    const upload = selectPendingUploads(store.getState()).find(
      ({ find }) => find.id === expected.id,
    );
    if (upload) {
      expected.mediaCount -= 1;
      store.dispatch(removeUpload(upload));
    }
  }),
  delete: withFind(({ store, expectedFinds }, expected) => {
    expectedFinds.splice(expectedFinds.indexOf(expected), 1);
    return store.dispatch(deleteFind(expected.id));
  }),
  writeVisitNote: withFind(async ({ store }, expected, index) => {
    await store.dispatch(confirmVisit(expected.id, 'found'));
    const [visit] = selectFind(store.getState(), expected.id).visits;
    expected.visitNotes = [`Note ${index}`];
    await store.dispatch(updateVisit(expected.id, visit.id, { note: `Note ${index}` }));
  }),
  removeVisit: withFind(async ({ store }, expected) => {
    const [visit] = selectFind(store.getState(), expected.id).visits;
    expected.visitNotes = [];
    await (visit && store.dispatch(deleteVisit(expected.id, visit.id)));
  }),
};

const addFault = addRule => (world, index) =>
  world.faultRemovers.push(addRule(world.network, pickItem(ROUTES, index), { count: 2 }));

/** Runs a second action on the same find while the request of `firstAction` is in flight. */
const overlapWith = firstAction => async (world, index) => {
  const release = world.network.holdRequests('*');
  await firstAction(world, index);
  await world.waitUntilIdle();
  const nextIndex = index + world.expectedFinds.length;
  await pickItem(Object.values(USER_ACTIONS), index)(world, nextIndex);
  release();
};

const EVENTS = {
  overlapEdit: overlapWith(USER_ACTIONS.edit),
  overlapVisit: overlapWith(USER_ACTIONS.writeVisitNote),
  toggleConnection: ({ device, network }) => device.setConnected(!network.isConnected),
  loseResponses: addFault((network, route, limit) => network.dropResponses(route, limit)),
  loseRequests: addFault((network, route, limit) => network.dropRequests(route, limit)),
  refuseRequests: addFault((network, route, limit) =>
    network.respondWithError(route, 400, 'validation_failed', limit),
  ),
  restart: async world => (world.store = await restartStore(world, world.store)),
  wait: world => advanceClock(world, 2000),
  changeElsewhere: withFind(({ database, changeFind }, expected, index) =>
    database.finds
      .filter(find => find.id === expected.id)
      .forEach(find => changeFind(find, { supplierName: `Supplier ${index}` })),
  ),
};

const STEPS = { ...USER_ACTIONS, ...EVENTS };

const stepArbitrary = fc.record({
  name: fc.constantFrom('log', ...Object.keys(STEPS)),
  index: fc.nat(999),
  waitsForSync: fc.boolean(),
});

/** Ends every fault, and retries what was refused, as the chef would. */
async function finishSync({ store, device, faultRemovers, waitUntilIdle }) {
  faultRemovers.forEach(removeFault => removeFault());
  device.setConnected(true);
  await waitUntilIdle();
  selectUnsentWork(store.getState()).forEach(work => store.dispatch(retryFailedWork(work)));
  jest.runOnlyPendingTimers();
  await waitUntilIdle();
  await store.dispatch(refreshAccount());
  await waitUntilIdle();
}

function summariseFind({ id, ingredient, notesQuality, media, visits }) {
  const mediaCount = media.filter(item => item.uploadState === 'uploaded').length;
  return { id, ingredient, notesQuality, mediaCount, visitNotes: visits.map(({ note }) => note) };
}

it('converges after random edits, disconnects, lost responses and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 40, size: 'max' }),
    async steps => {
      const world = { ...(await startSyncScenario()), expectedFinds: [], faultRemovers: [] };
      // A visit belongs to a calendar day, so a run must not cross midnight.
      jest.setSystemTime(new Date(2027, 0, 10, 9));
      for (const { name, index, waitsForSync } of steps) {
        await STEPS[name](world, index);
        await (waitsForSync && world.waitUntilIdle());
      }

      await finishSync(world);

      const state = world.store.getState();
      const serverFinds = sortById(world.database.finds);
      expect(selectUnsentCount(state)).toBe(0);
      expect(serverFinds.map(summariseFind)).toEqual(sortById(world.expectedFinds));
      expect(serverFinds.filter(find => find.status !== 'published')).toEqual([]);
      expect(sortById(selectFinds(state))).toEqual(serverFinds);
      expect(state.localMedia.byId).toEqual({});
    },
  );

  await fc.assert(property.afterEach(runCleanups), { seed: SEED, numRuns: RUN_COUNT });
});
