import { advanceClock } from '../../../test-utils/clock';
import { restartStore, startSyncScenario } from '../../../test-utils/startStore';
import { logFind } from '../../../test-utils/storeActions';
import {
  ALL_RETRIES_MS,
  getPendingUploads,
  getServerStatus,
  logFindWithFile,
} from '../../../test-utils/uploadDriver';
import { selectSyncState } from '../selectors/syncStates';
import { uploadRequested } from '../slices/localMedia';
import { preferencesChanged } from '../slices/preferences';
import { removeUpload } from '../thunks/unsentWork';

const MEGABYTE = 1_000_000;

it('uploads the bytes, publishes the find and then deletes the local file', async () => {
  const scenario = await startSyncScenario();
  const { store, device, database } = scenario;
  const file = device.createPickedFile({ kind: 'video', byteSize: 3 * MEGABYTE });
  const bytes = device.files.readUri(file.uri);

  const findId = await logFind(store, {}, [file]);
  await scenario.waitUntilIdle();

  expect(database.uploads[0].bytes.equals(bytes)).toBe(true);
  expect(getServerStatus(scenario, findId)).toBe('published');
  expect(device.files.documents.size).toBe(0);
});

it('sends about 5 MB more when a 20 MB upload is cut at 15 MB', async () => {
  const scenario = await startSyncScenario();
  const { device, network } = scenario;
  const removeCut = network.intercept('PATCH /uploads/*', async (forward, { headers, body }) => {
    const remainingByteCount = 15 * MEGABYTE - Number(headers['Upload-Offset']);
    const response = await forward({ body: body.subarray(0, remainingByteCount) });
    if (remainingByteCount < body.length) {
      device.setConnected(false);
      throw new Error('The link dropped.');
    }
    return response;
  });
  const findId = await logFindWithFile(scenario, { kind: 'video', byteSize: 20 * MEGABYTE });
  await scenario.waitUntilIdle();
  const requestCountAtCut = network.getRequests('PATCH /uploads/*').length;

  removeCut();
  await restartStore(scenario, scenario.store);
  device.setConnected(true);
  await scenario.waitUntilIdle();

  const laterRequests = network.getRequests('PATCH /uploads/*').slice(requestCountAtCut);
  expect(laterRequests.reduce((total, { body }) => total + body.length, 0)).toBe(5 * MEGABYTE);
  expect(getServerStatus(scenario, findId)).toBe('published');
});

it('uploads a photo after its temporary file is gone and the documents directory has moved', async () => {
  const scenario = await startSyncScenario();
  const { device } = scenario;
  device.setConnected(false);
  const findId = await logFindWithFile(scenario);

  device.files.temporaryFiles.clear();
  device.files.documentsUri = 'file:///updated-app/documents';
  await restartStore(scenario, scenario.store);
  device.setConnected(true);
  await scenario.waitUntilIdle();

  expect(getServerStatus(scenario, findId)).toBe('published');
});

it('sends a later photo before a stalled video, and then resumes the video', async () => {
  const scenario = await startSyncScenario();
  scenario.network.holdRequests('PATCH /uploads/*', { count: 1 });
  const videoFindId = await logFindWithFile(scenario, { kind: 'video' });
  await scenario.waitUntilIdle();

  const photoFindId = await logFindWithFile(scenario);
  await scenario.waitUntilIdle();

  expect(getServerStatus(scenario, photoFindId)).toBe('published');
  expect(getServerStatus(scenario, videoFindId)).toBe('published');
});

describe('a refused video', () => {
  async function logRefusedVideo() {
    const scenario = await startSyncScenario();
    scenario.network.respondWithError('POST /media/*/complete', 422, 'video_too_long', {
      count: 1,
    });
    const findId = await logFindWithFile(scenario, { kind: 'video' });
    await advanceClock(scenario, ALL_RETRIES_MS);
    return { ...scenario, findId };
  }

  it('fails without a retry, and a find logged after it is published', async () => {
    const scenario = await logRefusedVideo();

    const laterFindId = await logFindWithFile(scenario);
    await scenario.waitUntilIdle();

    expect(getServerStatus(scenario, laterFindId)).toBe('published');
    expect(getServerStatus(scenario, scenario.findId)).toBe('pending_upload');
    expect(getPendingUploads(scenario.store)).toMatchObject([
      { file: { failure: { code: 'video_too_long' } } },
    ]);
  });

  it('stays failed after a restart', async () => {
    const scenario = await logRefusedVideo();

    const store = await restartStore(scenario, scenario.store);

    expect(selectSyncState(store.getState(), scenario.findId)).toEqual({ status: 'failed' });
  });

  it('can be removed, which publishes its find', async () => {
    const scenario = await logRefusedVideo();

    scenario.store.dispatch(removeUpload(getPendingUploads(scenario.store)[0]));
    await scenario.waitUntilIdle();

    expect(scenario.database.finds).toMatchObject([{ status: 'published', media: [] }]);
    expect(scenario.device.files.documents.size).toBe(0);
  });
});

it('fails a missing file without sending anything', async () => {
  const scenario = await startSyncScenario();
  const { device, network, store } = scenario;
  device.setConnected(false);
  await logFindWithFile(scenario);

  device.files.documents.clear();
  device.setConnected(true);
  await scenario.waitUntilIdle();

  expect(network.getRequests('POST /media/*')).toEqual([]);
  expect(getPendingUploads(store)).toMatchObject([
    { file: { failure: { code: 'file_unreadable' } } },
  ]);
});

it('aborts the upload of an item that the chef removes', async () => {
  const scenario = await startSyncScenario();
  const { network, store, database } = scenario;
  const release = network.holdRequests('PATCH /uploads/*');
  await logFindWithFile(scenario);
  await scenario.waitUntilIdle();

  store.dispatch(removeUpload(getPendingUploads(store)[0]));
  release();
  await scenario.waitUntilIdle();

  expect(database.uploads[0].bytes).toHaveLength(0);
  expect(database.finds).toMatchObject([{ status: 'published', media: [] }]);
});

describe('the media hold', () => {
  async function logHeldFind() {
    const scenario = await startSyncScenario();
    const { store, device } = scenario;
    store.dispatch(preferencesChanged({ isMediaHeld: true }));
    const findId = await logFind(store, {}, [device.createPickedFile(), device.createPickedFile()]);
    await scenario.waitUntilIdle();
    return { ...scenario, findId };
  }

  it('syncs the text and no file, also after a restart', async () => {
    const scenario = await logHeldFind();

    await restartStore(scenario, scenario.store);

    expect(getServerStatus(scenario, scenario.findId)).toBe('pending_upload');
    expect(scenario.network.getRequests('* /media/*')).toEqual([]);
  });

  it('sends only the file that the chef asks for', async () => {
    const { store, database, waitUntilIdle } = await logHeldFind();

    store.dispatch(uploadRequested(getPendingUploads(store)[1].item.id));
    await waitUntilIdle();

    expect(database.finds[0].media.map(item => item.uploadState)).toEqual(['local', 'uploaded']);
  });

  it('sends everything once it is switched off', async () => {
    const scenario = await logHeldFind();

    scenario.store.dispatch(preferencesChanged({ isMediaHeld: false }));
    await scenario.waitUntilIdle();

    expect(getServerStatus(scenario, scenario.findId)).toBe('published');
  });

  it('stops a file that was retried before it was switched on', async () => {
    const scenario = await startSyncScenario();
    const { store, network } = scenario;
    network.holdRequests('PATCH /uploads/*');
    await logFindWithFile(scenario);
    store.dispatch(uploadRequested(getPendingUploads(store)[0].item.id));

    store.dispatch(preferencesChanged({ isMediaHeld: true }));

    expect(getPendingUploads(store)).toMatchObject([{ status: 'held' }]);
  });
});
