import { deleteFindRecord } from '../../../dev/fake-api/database';
import { advanceClock } from '../../../test-utils/clock';
import { buildMediaItem } from '../../../test-utils/factories';
import { restartStore, startSyncScenario } from '../../../test-utils/startStore';
import { preferencesChanged } from '../slices/preferences';
import { selectCachedThumbnailIds } from '../slices/transfers';
import { refreshAccount } from '../thunks/session';

const listCachedIds = store => Object.keys(selectCachedThumbnailIds(store.getState()));

async function receiveFindWithPhotos(scenario) {
  const find = scenario.addFind({ media: [buildMediaItem(), buildMediaItem({ order: 1 })] });
  await scenario.store.dispatch(refreshAccount());
  await scenario.waitUntilIdle();
  return find;
}

it('downloads only the cover, and only once across restarts', async () => {
  const scenario = await startSyncScenario();
  const find = await receiveFindWithPhotos(scenario);

  const store = await restartStore(scenario, scenario.store);

  expect(listCachedIds(store)).toEqual([find.media[0].id]);
  expect(scenario.network.getRequests('GET /media/*')).toHaveLength(1);
});

it('downloads nothing under the media hold', async () => {
  const scenario = await startSyncScenario();
  scenario.store.dispatch(preferencesChanged({ isMediaHeld: true }));

  await receiveFindWithPhotos(scenario);

  expect(scenario.network.getRequests('GET /media/*')).toEqual([]);
});

it('repeats an interrupted download', async () => {
  const scenario = await startSyncScenario();
  scenario.network.dropResponses('GET /media/*', { count: 1 });
  const find = await receiveFindWithPhotos(scenario);

  await advanceClock(scenario, 1000);

  expect(listCachedIds(scenario.store)).toEqual([find.media[0].id]);
});

it('skips a thumbnail that the server cannot deliver', async () => {
  const scenario = await startSyncScenario();
  const olderFind = scenario.addFind({ media: [buildMediaItem()] });
  scenario.network.respondWithError('GET /media/*', 500, 'internal_error', { count: 1 });

  await receiveFindWithPhotos(scenario);

  expect(listCachedIds(scenario.store)).toEqual([olderFind.media[0].id]);
});

it('deletes the thumbnail of a deleted find', async () => {
  const scenario = await startSyncScenario();
  deleteFindRecord(scenario.database, await receiveFindWithPhotos(scenario));

  await scenario.store.dispatch(refreshAccount());
  await scenario.waitUntilIdle();

  expect(scenario.device.files.documents.size).toBe(0);
});
