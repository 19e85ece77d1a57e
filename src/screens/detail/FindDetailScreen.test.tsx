import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deleteFindRecord } from '../../../dev/fake-api/database';
import { ANTIBES, buildMediaItem } from '../../../test-utils/factories';
import { openFind, pressButton } from '../../../test-utils/findDetail';
import { selectOperations } from '../../store/slices/outbox';
import { preferencesChanged } from '../../store/slices/preferences';
import { refreshAccount } from '../../store/thunks/session';

function queryFullPhoto() {
  return screen
    .queryAllByTestId('image', { includeHiddenElements: true })
    .find(image => image.props.source.uri.endsWith('/full'));
}

describe('the find', () => {
  it('leaves out empty fields', async () => {
    await openFind(() => ({ notesSourcing: 'Cash only.' }));

    expect(screen.getByText('Cash only.')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Quality|Price|Availability)$/)).toBeNull();
  });

  it("opens the supplier's other find once for a double tap", async () => {
    const { scenario, find, app } = await openFind(() => ({ supplierName: 'Chez Odile' }));
    scenario.addFind({ ingredient: 'Pink garlic', supplierName: 'Chez Odile' });
    await app.store.dispatch(refreshAccount());
    const row = await screen.findByRole('button', { name: /Pink garlic/ });

    fireEvent.press(row);
    fireEvent.press(row);
    await screen.findByRole('heading', { name: 'Pink garlic' });
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: find.ingredient })).toBeOnTheScreen();
  });

  it('opens directions to it', async () => {
    const { scenario } = await openFind();

    await pressButton('Directions');

    expect(scenario.device.adapters.sharing.openDirections).toHaveBeenCalledWith(ANTIBES);
  });

  it("offers Report, and neither Edit nor Delete, for another chef's", async () => {
    await openFind(() => ({ authorId: randomUUID() }));

    await pressButton('More actions');

    expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
  });

  it('says so when it is deleted while open', async () => {
    const { scenario, find, app } = await openFind();

    deleteFindRecord(scenario.database, find);
    await app.store.dispatch(refreshAccount());

    expect(await screen.findByText('This find has been deleted')).toBeOnTheScreen();
  });

  it('shows a 403 as a refusal and keeps the find', async () => {
    const { scenario, find, app } = await openFind();
    scenario.network.respondWithError('DELETE /finds/*', 403, 'not_author');

    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Delete find');
    await scenario.waitUntilIdle();
    await app.navigate('FindDetail', { findId: find.id });

    expect(await screen.findAllByText(/^Refused: only the chef who logged/)).not.toHaveLength(0);
    expect(screen.getByRole('heading', { name: find.ingredient })).toBeOnTheScreen();
  });

  it('queues one explored entry for repeated opens offline', async () => {
    const { scenario, find, app } = await openFind();
    scenario.device.setConnected(false);

    for (let openCount = 0; openCount < 2; openCount += 1) {
      await pressButton('Back');
      await app.navigate('FindDetail', { findId: find.id });
    }

    expect(selectOperations(app.store.getState())).toMatchObject([{ type: 'recordExplored' }]);
  });
});

describe('media', () => {
  it('loads a held photo when it is tapped', async () => {
    const { app } = await openFind(() => ({ media: [buildMediaItem()] }));
    app.store.dispatch(preferencesChanged({ isMediaHeld: true }));
    await waitFor(() => expect(queryFullPhoto()?.props.source.isCacheOnly).toBe(true));

    fireEvent(queryFullPhoto(), 'error');
    await pressButton(/Tap to load the full photo/);

    await waitFor(() => expect(queryFullPhoto()?.props.source.isCacheOnly).toBe(false));
  });

  it('loads a photo that was missing offline on reconnecting', async () => {
    const { scenario } = await openFind(() => ({ media: [buildMediaItem()] }));
    scenario.device.setConnected(false);
    await waitFor(() => expect(queryFullPhoto()?.props.source.isCacheOnly).toBe(true));
    fireEvent(queryFullPhoto(), 'error');
    await screen.findByText('Full photo needs a connection');

    scenario.device.setConnected(true);

    await waitFor(() => expect(queryFullPhoto()?.props.source.isCacheOnly).toBe(false));
  });

  it('retries a failed video on reconnecting', async () => {
    const { scenario } = await openFind(() => ({ media: [buildMediaItem({ kind: 'video' })] }));
    await pressButton(/^Play video/);
    fireEvent(await screen.findByTestId('video-player'), 'error');
    scenario.device.setConnected(false);
    await screen.findByText('This video needs a connection');

    scenario.device.setConnected(true);

    expect(await screen.findByTestId('video-player')).toBeOnTheScreen();
  });

  it('loads a video only when it is tapped', async () => {
    await openFind(() => ({ media: [buildMediaItem({ kind: 'video' })] }));
    expect(screen.queryByTestId('video-player')).toBeNull();

    await pressButton('Play video 1 of 1 · 0:12');

    expect((await screen.findByTestId('video-player')).props.source.uri).toMatch(/full\.mp4$/);
  });
});
