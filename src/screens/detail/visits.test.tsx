import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildVisit } from '../../../test-utils/factories';
import { openFind, pressButton } from '../../../test-utils/findDetail';
import { formatLocalTimestamp } from '../../utils/dates';

function openVisitedFind() {
  return openFind(userId => ({ visits: [buildVisit({ userId, note: 'Old note' })] }));
}

async function typeNote(note: string) {
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), note);
}

it('refuses a second confirmation offline', async () => {
  const { scenario } = await openFind();
  scenario.device.setConnected(false);

  await pressButton('Confirm visit');
  await pressButton('Confirm visit');

  expect(await screen.findByText('Already confirmed today')).toBeOnTheScreen();
  expect(screen.getByText('1 visit by 1 chef')).toBeOnTheScreen();
});

it('offers the note after recording the visit', async () => {
  const { find } = await openFind();

  await pressButton('Confirm visit');
  await pressButton('Add a note');
  await typeNote('  New harvest is in. ');
  await pressButton('Save');

  await waitFor(() => expect(find.visits).toMatchObject([{ note: 'New harvest is in.' }]));
});

it('plays a haptic on confirming', async () => {
  const { scenario } = await openFind();

  await pressButton('Confirm visit');

  const { playFeedback } = scenario.device.adapters.haptics;
  await waitFor(() => expect(playFeedback).toHaveBeenCalledWith('success'));
});

it('still offers the note after a double tap', async () => {
  await openFind();
  await pressButton('Confirm visit');
  await pressButton('Confirm visit');
  await screen.findByText('Already confirmed today');

  await pressButton('Add a note');

  expect(await screen.findByText('Everyone in North Star can read this note.')).toBeOnTheScreen();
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

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Add a note' })).not.toBeOnTheScreen(),
  );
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
