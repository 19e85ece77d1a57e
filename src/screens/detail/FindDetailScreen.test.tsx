import { randomUUID } from 'node:crypto';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { deleteFindRecord } from '../../../dev/fake-api/database';
import { ANTIBES, buildMediaItem, buildVisit } from '../../../test-utils/factories';
import { renderApp } from '../../../test-utils/renderApp';
import { createScenario } from '../../../test-utils/scenario';
import type { Find } from '../../services/apiTypes';
import { selectOperations } from '../../store/slices/outbox';
import { preferencesChanged } from '../../store/slices/preferences';
import { refreshAccount } from '../../store/thunks/session';
import { formatLocalTimestamp } from '../../utils/dates';

async function openFind(getFields: (userId: string) => Partial<Find> = () => ({})) {
  const scenario = await createScenario();
  const find = scenario.addFind(getFields(scenario.user.id));
  const app = await renderApp(scenario);
  await app.navigate('FindDetail', { findId: find.id });
  await screen.findByRole('button', { name: 'Confirm visit' });
  await scenario.waitUntilIdle();
  return { scenario, find, app };
}

function openVisitedFind() {
  return openFind(userId => ({ visits: [buildVisit({ userId, note: 'Old note' })] }));
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function queryFullPhoto() {
  return screen
    .queryAllByTestId('image', { includeHiddenElements: true })
    .find(image => image.props.source.uri.endsWith('/full'));
}

async function typeNote(note: string) {
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), note);
}

describe('the find', () => {
  it('leaves out empty fields', async () => {
    await openFind(() => ({ notesSourcing: 'Cash only.' }));

    expect(screen.getByText('Cash only.')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Quality|Price|Availability)$/)).toBeNull();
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

describe('visits', () => {
  it('refuses a second confirmation offline', async () => {
    const { scenario } = await openFind();
    scenario.device.setConnected(false);

    await pressButton('Confirm visit');
    await pressButton('Confirm visit');

    expect(await screen.findByText('Already confirmed today')).toBeOnTheScreen();
    expect(screen.getByText('1 visit by 1 chef')).toBeOnTheScreen();
  });

  it('offers the note after recording the visit', async () => {
    const { scenario, find } = await openFind();

    await pressButton('Confirm visit');
    await pressButton('Add a note');
    await typeNote('  New harvest is in. ');
    expect(screen.getByText('Everyone in North Star can read this note.')).toBeOnTheScreen();
    await pressButton('Save');

    await waitFor(() => expect(find.visits).toMatchObject([{ note: 'New harvest is in.' }]));
    expect(scenario.device.adapters.haptics.playFeedback).toHaveBeenCalledWith('success');
  });

  it('changes a visit to "It wasn\'t there" and keeps its note', async () => {
    const { find } = await openVisitedFind();

    await pressButton(/^Edit your visit/);
    await userEvent.press(await screen.findByRole('radio', { name: "It wasn't there" }));
    await pressButton('Save');

    expect(await screen.findByText('Not there today · 1 visit')).toBeOnTheScreen();
    await waitFor(() =>
      expect(find.visits).toMatchObject([{ outcome: 'not_found', note: 'Old note' }]),
    );
  });

  it('refuses a note over 300 characters', async () => {
    await openVisitedFind();

    await pressButton(/^Edit your visit/);
    await typeNote('a'.repeat(301));

    expect(await screen.findByText('That is 1 character too long.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before dropping a typed note', async () => {
    await openVisitedFind();

    await pressButton(/^Edit your visit/);
    await typeNote('Half a thought');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it("saves a typed note on another phone's visit when that one came first", async () => {
    const { scenario, find } = await openFind();
    scenario.device.setConnected(false);
    await pressButton('Confirm visit');
    await pressButton('Add a note');
    await typeNote('Landed at six.');
    const visitedAt = formatLocalTimestamp(new Date());
    const firstVisit = buildVisit({ findId: find.id, userId: scenario.user.id, visitedAt });
    scenario.changeFind(find, { visits: [firstVisit] });

    scenario.device.setConnected(true);
    await screen.findByText('Already confirmed today', { includeHiddenElements: true });
    await scenario.waitUntilIdle();
    await pressButton('Save');

    await waitFor(() =>
      expect(find.visits).toMatchObject([{ id: firstVisit.id, note: 'Landed at six.' }]),
    );
  });

  it('withdraws the offer of a note on leaving the find', async () => {
    await openFind();
    await pressButton('Confirm visit');
    await screen.findByRole('button', { name: 'Add a note' });

    await pressButton('Back');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Add a note' })).toBeNull());
  });

  it('removes a visit', async () => {
    const { find } = await openVisitedFind();

    await pressButton(/^Edit your visit/);
    await pressButton('Remove visit');
    await pressButton('Remove');

    await waitFor(() => expect(find.visits).toEqual([]));
  });

  it("shows another chef's visit without a way to edit it", async () => {
    await openFind(() => ({ visits: [buildVisit({ note: 'Same price as last season.' })] }));

    expect(screen.getByText('Same price as last season.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Edit your visit/ })).toBeNull();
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

  it('loads a video only when it is tapped', async () => {
    await openFind(() => ({ media: [buildMediaItem({ kind: 'video' })] }));
    expect(screen.queryByTestId('video-player')).toBeNull();

    await pressButton('Play video 1 of 1 · 0:12');

    expect((await screen.findByTestId('video-player')).props.source.uri).toMatch(/full\.mp4$/);
  });
});
