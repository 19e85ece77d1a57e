import { screen, userEvent } from '@testing-library/react-native';
import { buildVisit } from '../../../test-utils/factories';
import { renderApp } from '../../../test-utils/renderApp';
import { createScenario } from '../../../test-utils/scenario';
import { editFind, logFind } from '../../../test-utils/storeActions';
import { selectDrafts } from '../../store/slices/drafts';
import { confirmVisit, deleteFind, updateVisit } from '../../store/thunks/writes';
import { formatLocalDate } from '../../utils/dates';

async function openUploads() {
  const scenario = await createScenario();
  const find = scenario.addFind({ ingredient: 'Saffron' });
  const app = await renderApp(scenario);
  await app.navigate('Uploads');
  const logPhotoFind = () =>
    logFind(app.store, { ingredient: 'Limes' }, [
      scenario.device.createPickedFile({ byteSize: 640_000 }),
    ]);
  return { ...scenario, ...app, find, logPhotoFind };
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('lists finds, files and deletions while offline, and then shows All sent', async () => {
  const { store, device, find, logPhotoFind } = await openUploads();
  device.setConnected(false);
  await logPhotoFind();
  await store.dispatch(deleteFind(find.id));

  expect(await screen.findByText('3 items to send')).toBeOnTheScreen();
  expect(screen.getByText('New find')).toBeOnTheScreen();
  expect(screen.getByText('Waiting · 640 KB')).toBeOnTheScreen();
  expect(screen.getByText('Deletion')).toBeOnTheScreen();
  device.setConnected(true);
  expect(await screen.findByRole('heading', { name: 'All sent' })).toBeOnTheScreen();
});

it('shows the Offline banner when the phone is connected but the API is unreachable', async () => {
  const { network, logPhotoFind } = await openUploads();
  network.dropRequests('*');

  await logPhotoFind();

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

it('shows the progress of an upload', async () => {
  const { network, logPhotoFind } = await openUploads();
  network.holdRequests('POST /media/*/complete');

  await logPhotoFind();

  expect(await screen.findByRole('progressbar', { value: { now: 100 } })).toBeOnTheScreen();
});

it('holds a photo until Send now', async () => {
  const { database, logPhotoFind, waitUntilIdle } = await openUploads();
  await userEvent.press(screen.getByRole('switch', { name: /Hold photos and videos/ }));
  await logPhotoFind();
  await waitUntilIdle();
  expect(database.uploads).toEqual([]);

  await pressButton('Send now: Photo 1, Limes');

  expect(await screen.findByRole('heading', { name: 'All sent' })).toBeOnTheScreen();
});

it('gives the reason for a refused photo, and asks before removing it', async () => {
  const { network, database, logPhotoFind } = await openUploads();
  network.respondWithError('POST /media/*/complete', 422, 'file_unreadable');
  await logPhotoFind();
  expect(
    await screen.findByText('The photo or video is damaged. Remove it and add it again.'),
  ).toBeOnTheScreen();

  await pressButton('Remove: Photo 1, Limes');
  expect(database.finds[1].media).toHaveLength(1);
  await pressButton('Remove photo');

  expect(await screen.findByRole('heading', { name: 'All sent' })).toBeOnTheScreen();
  expect(database.finds[1]).toMatchObject({ status: 'published', media: [] });
});

it('discards a refused edit', async () => {
  const { store, network, find } = await openUploads();
  network.respondWithError('PATCH /finds/*', 403, 'not_author');
  await editFind(store, find.id, { ingredient: 'Safflower' });
  await screen.findByText('Needs attention');

  await pressButton('Discard: Edit to name, Safflower');
  await pressButton('Discard edit');

  expect(await screen.findByRole('heading', { name: 'All sent' })).toBeOnTheScreen();
});

it('keeps the edit of a find that the server has lost as a draft', async () => {
  const { store, database, find } = await openUploads();
  database.finds = [];
  await editFind(store, find.id, { ingredient: 'Safflower' });

  await pressButton(/Keep as a draft/);

  expect(selectDrafts(store.getState())).toMatchObject([{ fields: { ingredient: 'Safflower' } }]);
});

it("adds the note of a duplicate visit to the note of that day's visit", async () => {
  const { store, device, user, find, changeFind } = await openUploads();
  const visitDate = formatLocalDate(new Date());
  device.setConnected(false);
  const visit = buildVisit({ findId: find.id, userId: user.id, visitDate, note: 'New harvest' });
  changeFind(find, { visits: [visit] });
  const visitId = await store.dispatch(confirmVisit(find.id, 'found'));
  await store.dispatch(updateVisit(find.id, visitId, { note: 'Cash only' }));
  device.setConnected(true);

  await pressButton('Keep the note: Visit, Saffron');
  await pressButton('Save note');

  expect(await screen.findByRole('heading', { name: 'All sent' })).toBeOnTheScreen();
  expect(find.visits).toMatchObject([{ note: 'New harvest\nCash only' }]);
});

it('retries a refused find from its detail screen', async () => {
  const { store, network, database, navigate, waitUntilIdle } = await openUploads();
  network.respondWithError('POST /finds', 400, 'validation_failed', { count: 1 });
  await navigate('FindDetail', { findId: await logFind(store) });

  await pressButton('Retry');
  await waitUntilIdle();

  expect(database.finds).toHaveLength(2);
});
