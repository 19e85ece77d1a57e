import { createScenario, type Scenario } from '../../../test-utils/scenario';
import { restartStore, startStore } from '../../../test-utils/startStore';
import type { AppStore } from '../createAppStore';
import { editFields } from '../drafts/suggestions';
import { selectDraft } from '../slices/drafts';
import {
  attachMedia,
  pickMedia,
  removeDraftMedia,
  restoreDraftMedia,
  setDraftCover,
} from './draftMedia';
import { discardDraft, startNewDraft, updateDraft } from './drafts';

let scenario: Scenario;
let store: AppStore;
let draftId: string;

const getMedia = () => selectDraft(store.getState(), draftId)?.media ?? [];
const getMediaIds = () => getMedia().map(({ id }) => id);

function attachFile(fields: Parameters<Scenario['device']['createPickedFile']>[0] = {}) {
  return store.dispatch(attachMedia(draftId, scenario.device.createPickedFile(fields), 'camera'));
}

async function attachPhotos(count: number) {
  for (let index = 0; index < count; index += 1) {
    await attachFile();
  }
}

beforeEach(async () => {
  scenario = await createScenario();
  store = await startStore(scenario);
  draftId = store.dispatch(startNewDraft());
});

it('keeps a photo at 2048 px across a restart', async () => {
  await attachFile();
  await scenario.waitUntilIdle();

  store = await restartStore(scenario, store);

  expect(getMedia()).toMatchObject([{ kind: 'photo', width: 2048 }]);
  expect(scenario.device.files.documents.size).toBe(1);
});

it('has the draft in storage before the camera opens', async () => {
  const { adapters, storage } = scenario.device;
  let storedText = '';
  adapters.mediaPicker.takePhoto.mockImplementation(async () => {
    storedText = [...storage.values.values()].join();
    return { status: 'cancelled' };
  });
  store.dispatch(updateDraft(draftId, draft => editFields(draft, { ingredient: 'Saffron' })));

  await store.dispatch(pickMedia(draftId, 'camera'));

  expect(storedText).toContain('Saffron');
});

it('accepts a recording that the camera stopped just past the limit', async () => {
  expect(await attachFile({ kind: 'video', durationSec: 30.04 })).toBeNull();
});

it.each([
  ['video_too_long', { kind: 'video', durationSec: 31 }],
  ['failed', { byteSize: 0 }],
] as const)('refuses with %s and leaves no file', async (reason, fields) => {
  expect(await attachFile(fields)).toMatchObject({ reason });
  expect(scenario.device.files.documents.size).toBe(0);
});

it('refuses a video over 150 MB', async () => {
  jest.spyOn(scenario.device.files, 'getByteSize').mockResolvedValue(150 * 1024 * 1024 + 1);

  expect(await attachFile({ kind: 'video' })).toEqual({ reason: 'video_too_large' });
});

it('refuses a seventh item', async () => {
  await attachPhotos(6);

  expect(await attachFile()).toEqual({ reason: 'too_many' });
  expect(getMedia()).toHaveLength(6);
});

it('limits the gallery selection to the free slots', async () => {
  await attachPhotos(4);

  await store.dispatch(pickMedia(draftId, 'gallery'));

  expect(scenario.device.adapters.mediaPicker.pickFromGallery).toHaveBeenCalledWith(2);
});

it('moves the new cover to the front', async () => {
  await attachPhotos(3);
  const [first, second, third = ''] = getMediaIds();

  store.dispatch(setDraftCover(draftId, third));

  expect(getMediaIds()).toEqual([third, first, second]);
});

it('puts a removed item back at its index, with its file', async () => {
  await attachPhotos(3);
  const mediaIds = getMediaIds();
  store.dispatch(removeDraftMedia(draftId, mediaIds[1] ?? ''));
  await scenario.waitUntilIdle();

  store.dispatch(restoreDraftMedia(draftId));

  expect(getMediaIds()).toEqual(mediaIds);
  expect(scenario.device.files.documents.size).toBe(3);
});

it('deletes the files of a discarded draft, removed items included', async () => {
  await attachPhotos(2);
  store.dispatch(removeDraftMedia(draftId, getMediaIds()[0] ?? ''));

  store.dispatch(discardDraft(draftId));

  await scenario.waitUntilIdle();
  expect(scenario.device.files.documents.size).toBe(0);
});

it('leaves no file when the draft is discarded during the import', async () => {
  const attachment = attachFile();

  store.dispatch(discardDraft(draftId));

  await attachment;
  expect(scenario.device.files.documents.size).toBe(0);
});
