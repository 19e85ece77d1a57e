import { deleteFindRecord } from '../../../dev/fake-api/database';
import { buildVisit } from '../../../test-utils/factories';
import { startSyncScenario } from '../../../test-utils/startStore';
import { editFind } from '../../../test-utils/storeActions';
import { formatLocalDate } from '../../utils/dates';
import { selectDrafts } from '../slices/drafts';
import { selectLatestNotice } from '../slices/notice';
import { selectOperations } from '../slices/outbox';
import { refreshAccount } from '../thunks/session';
import { resendVisitNote } from '../thunks/unsentWork';
import { confirmVisit, updateVisit } from '../thunks/writes';

const getOutbox = store => selectOperations(store.getState());

/** The phone goes offline with one cached find, which another phone then changes. */
async function startOfflineWithFind() {
  const scenario = await startSyncScenario();
  const find = scenario.addFind({ supplierName: 'Chez Odile' });
  await scenario.store.dispatch(refreshAccount());
  scenario.device.setConnected(false);
  const reconnect = async () => {
    scenario.device.setConnected(true);
    await scenario.waitUntilIdle();
  };
  return { ...scenario, find, reconnect };
}

describe('a visit that another phone has already confirmed', () => {
  async function confirmOnBothPhones() {
    const scenario = await startOfflineWithFind();
    const { store, find, user } = scenario;
    const visit = buildVisit({ userId: user.id, visitDate: formatLocalDate(new Date()) });
    scenario.changeFind(find, { visits: [{ ...visit, findId: find.id }] });
    return { ...scenario, visitId: await store.dispatch(confirmVisit(find.id, 'found')) };
  }

  it('is removed with a message', async () => {
    const { store, reconnect } = await confirmOnBothPhones();

    await reconnect();

    expect(getOutbox(store)).toEqual([]);
    expect(selectLatestNotice(store.getState()).message).toBe('Already confirmed today');
  });

  it("keeps its note, which can be moved to that day's visit", async () => {
    const { store, find, visitId, reconnect, waitUntilIdle } = await confirmOnBothPhones();
    await store.dispatch(updateVisit(find.id, visitId, { note: 'Cash only' }));
    await reconnect();
    const [rejected] = getOutbox(store);

    store.dispatch(resendVisitNote(rejected, rejected.changes.note));
    await waitUntilIdle();

    expect(find.visits).toMatchObject([{ note: 'Cash only' }]);
    expect(getOutbox(store)).toEqual([]);
  });

  it('keeps a note that was added while the visit was in flight', async () => {
    const { store, network, find, visitId, reconnect, waitUntilIdle } = await confirmOnBothPhones();
    const release = network.holdRequests('POST /finds/*/visits');
    await reconnect();
    await store.dispatch(updateVisit(find.id, visitId, { note: 'Cash only' }));

    release();
    await waitUntilIdle();

    expect(getOutbox(store)).toMatchObject([
      { rejection: { code: 'already_confirmed_today' } },
      { changes: { note: 'Cash only' } },
    ]);
  });
});

describe('a find that another phone has deleted', () => {
  it('turns an unsent edit into a draft with the whole content and the new photo', async () => {
    const { store, device, database, find, reconnect } = await startOfflineWithFind();
    await editFind(store, find.id, { notesQuality: 'Thick peel' }, [device.createPickedFile()]);
    deleteFindRecord(database, find);

    await reconnect();

    expect(selectDrafts(store.getState())).toMatchObject([
      {
        original: null,
        fields: { supplierName: 'Chez Odile', notesQuality: 'Thick peel' },
        media: [{ kind: 'photo' }],
      },
    ]);
    expect(device.files.documents.size).toBe(1);
    expect(getOutbox(store)).toEqual([]);
  });

  it("keeps an unsent visit's note", async () => {
    const { store, database, find, reconnect } = await startOfflineWithFind();
    const visitId = await store.dispatch(confirmVisit(find.id, 'found'));
    await store.dispatch(updateVisit(find.id, visitId, { note: 'Cash only' }));
    deleteFindRecord(database, find);

    await reconnect();

    expect(getOutbox(store)).toMatchObject([
      { changes: { note: 'Cash only' }, rejection: { code: 'find_deleted' } },
    ]);
  });
});
