import { createScenario } from '../../../test-utils/scenario';
import { startStore } from '../../../test-utils/startStore';
import { createNewDraft } from '../drafts/draft';
import { selectFinds } from '../selectors/finds';
import { selectPendingUploads } from '../selectors/syncStates';
import { selectDrafts } from '../slices/drafts';
import { selectLastOpenedAtByFindId } from '../slices/explored';
import { selectHasSynced } from '../slices/findCache';
import { selectFleet } from '../slices/fleet';
import { selectOperations } from '../slices/outbox';
import { selectIsMediaHeld } from '../slices/preferences';
import { selectThemePreference, selectUser } from '../slices/session';
// What phones hold. It is never edited: a release that changes the format migrates it.
import formatV1 from './formatV1.json';

async function openFormatV1() {
  const scenario = await createScenario({ isSignedIn: false });
  scenario.device.setConnected(false);
  for (const [key, value] of Object.entries(formatV1)) {
    scenario.device.storage.values.set(key, JSON.stringify(value));
  }
  return (await startStore(scenario)).getState();
}

describe('stored format v1', () => {
  it('restores the account and its settings', async () => {
    const state = await openFormatV1();

    expect(selectUser(state).displayName).toBe('Test Chef');
    expect(selectFleet(state).name).toBe('North Star');
    expect(selectThemePreference(state)).toBe('dark');
    expect(selectIsMediaHeld(state)).toBe(true);
  });

  it('restores a draft with its file and every field that the editor needs', async () => {
    const state = await openFormatV1();

    const [draft] = selectDrafts(state);
    const emptyDraft = createNewDraft(draft.id);
    expect(draft.fields).toMatchObject({ ingredient: 'Sardines', priceAmount: '12,50' });
    expect(state.localMedia.byId[draft.media[0].id].byteSize).toBe(1000);
    expect(Object.keys(draft).sort()).toEqual(Object.keys(emptyDraft).sort());
    expect(Object.keys(draft.fields).sort()).toEqual(Object.keys(emptyDraft.fields).sort());
  });

  it('restores every kind of operation in order, with its rejection and its upload', async () => {
    const state = await openFormatV1();

    expect(selectOperations(state)).toMatchObject([
      { type: 'createFind', rejection: { code: 'validation_failed' } },
      { type: 'updateFind' },
      { type: 'createVisit' },
      { type: 'updateVisit' },
      { type: 'deleteVisit' },
      { type: 'deleteFind' },
      { type: 'recordExplored' },
      { type: 'setTheme' },
    ]);
    expect(selectPendingUploads(state)).toMatchObject([{ find: { ingredient: 'Limes' } }]);
  });

  it('restores the cache, with the operations applied to it', async () => {
    const state = await openFormatV1();

    expect(selectFinds(state)).toMatchObject([
      { ingredient: 'Limes', status: 'pending_upload' },
      { supplierName: 'Épices du Cours', visits: [{ note: null }, { note: 'Cash only' }] },
    ]);
    expect(selectHasSynced(state)).toBe(true);
    expect(Object.keys(selectLastOpenedAtByFindId(state))).toHaveLength(1);
  });
});
