import { restartStore, startSyncScenario } from '../../../test-utils/startStore';
import { getMediaPath } from '../persistence/storageKeys';
import { attachMedia } from '../thunks/draftMedia';
import { discardDraft, startNewDraft } from '../thunks/drafts';

async function startWithPhotoDraft() {
  const scenario = await startSyncScenario();
  const { store, device } = scenario;
  const draftId = store.dispatch(startNewDraft());
  await store.dispatch(attachMedia(draftId, device.createPickedFile(), 'camera'));
  return { ...scenario, draftId, documents: device.files.documents };
}

it("removes a file that was imported just before a crash, and keeps a draft's", async () => {
  const scenario = await startWithPhotoDraft();
  const draftPaths = [...scenario.documents.keys()];
  scenario.documents.set(getMediaPath(scenario.user.id, 'unrecorded.jpg'), Buffer.from('photo'));

  await restartStore(scenario, scenario.store);

  expect([...scenario.documents.keys()]).toEqual(draftPaths);
});

it('removes the files of a discarded draft', async () => {
  const { store, draftId, documents, waitUntilIdle } = await startWithPhotoDraft();

  store.dispatch(discardDraft(draftId));
  await waitUntilIdle();

  expect(documents.size).toBe(0);
});
