import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { buildFindContent, buildVisit } from '../../../test-utils/factories';
import { renderApp } from '../../../test-utils/renderApp';
import { createScenario, type Scenario } from '../../../test-utils/scenario';
import { createNewDraft } from '../../store/drafts/draft';
import { draftStored } from '../../store/slices/drafts';
import { refreshAccount } from '../../store/thunks/session';
import { saveFind } from '../../store/thunks/writes';

async function openLogbook(scenario: Scenario) {
  const app = await renderApp(scenario);
  await app.navigate('Tabs', { screen: 'Logbook' });
  await screen.findByRole('heading', { name: 'Logbook' });
  return app;
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search ingredient, supplier or notes'), query);
}

it('shows the empty state with a hint for each tab', async () => {
  await openLogbook(await createScenario());

  await userEvent.press(screen.getByRole('tab', { name: 'Visits' }));

  expect(await screen.findByText(/tap Confirm visit/)).toBeOnTheScreen();
  expect(screen.getByText('Your logbook is empty')).toBeOnTheScreen();
});

it('points to a match in another tab', async () => {
  const scenario = await createScenario();
  const visits = [buildVisit({ userId: scenario.user.id, note: 'Like the Rungis one' })];
  scenario.addFind({ authorId: scenario.addMember().id, visits });
  await openLogbook(scenario);

  typeQuery('rungis');

  expect(await screen.findByText('You have 1 in Visits.')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /Visits/ })).toHaveTextContent('Visits1');
});

it('opens the tab that has the match', async () => {
  const scenario = await createScenario();
  const visits = [buildVisit({ userId: scenario.user.id, note: 'Like the Rungis one' })];
  scenario.addFind({ authorId: scenario.addMember().id, visits });
  await openLogbook(scenario);
  typeQuery('rungis');

  await userEvent.press(await screen.findByRole('button', { name: 'Show 1 in Visits' }));

  expect(await screen.findByTestId('search-match')).toHaveTextContent('Rungis');
});

it('clears the search and the filter from the no-match state', async () => {
  const scenario = await createScenario();
  scenario.addFind({ ingredient: 'Saffron', category: 'spice' });
  await openLogbook(scenario);
  typeQuery('lemons');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Meat' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Clear search and filter' }));

  expect(await screen.findByText('Saffron')).toBeOnTheScreen();
});

it('lists drafts and pending finds with their state', async () => {
  const scenario = await createScenario();
  const { store } = await openLogbook(scenario);
  scenario.device.setConnected(false);
  const draft = createNewDraft('draft');

  store.dispatch(draftStored({ ...draft, fields: { ...draft.fields, ingredient: 'Bottarga' } }));
  await store.dispatch(saveFind('find', buildFindContent({ ingredient: 'Sardines' }), null));

  expect(await screen.findByRole('button', { name: /Bottarga/ })).toHaveTextContent(/Draft/);
  expect(await screen.findByRole('button', { name: /Sardines/ })).toHaveTextContent(
    /Waiting to send/,
  );
});

it('pulls new entries on refresh', async () => {
  const scenario = await createScenario();
  await openLogbook(scenario);
  scenario.addFind({ ingredient: 'Saffron' });

  screen.getByTestId('logbook-list').props.refreshControl.props.onRefresh();

  expect(await screen.findByText('Saffron')).toBeOnTheScreen();
});

it('does not rebuild its list until it is shown again', async () => {
  const scenario = await createScenario();
  const app = await openLogbook(scenario);
  await app.navigate('Tabs', { screen: 'Settings' });

  scenario.addFind();
  await app.store.dispatch(refreshAccount());
  await scenario.waitUntilIdle();
  expect(screen.getByText(/^0 finds · /, { includeHiddenElements: true })).toBeOnTheScreen();
  await app.navigate('Tabs', { screen: 'Logbook' });

  expect(await screen.findByText('1 find · 0 visits · 1 port')).toBeOnTheScreen();
});

it('corrects relative dates when the app is resumed the next day', async () => {
  const scenario = await createScenario();
  scenario.addFind({ createdAt: new Date().toISOString() });
  await openLogbook(scenario);
  await screen.findByText('Today');
  const now = addDays(new Date(), 1);
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  scenario.device.setAppState('active');

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

it('exports a CSV file offline', async () => {
  const scenario = await createScenario();
  scenario.addFind({ ingredient: 'Crème fraîche' });
  await openLogbook(scenario);
  scenario.device.setConnected(false);

  await userEvent.press(screen.getByRole('button', { name: 'Export logbook' }));

  const { adapters, files } = scenario.device;
  await waitFor(() => expect(adapters.sharing.shareFile).toHaveBeenCalled());
  const [[path, bytes]] = files.documents;
  expect(adapters.sharing.shareFile).toHaveBeenCalledWith(adapters.files.getUri(path), 'text/csv');
  expect(bytes.toString()).toContain('Crème fraîche');
});

it('shows that an export is in progress', async () => {
  const scenario = await createScenario();
  scenario.addFind();
  await openLogbook(scenario);
  scenario.device.adapters.sharing.shareFile.mockReturnValue(new Promise(() => undefined));

  await userEvent.press(screen.getByRole('button', { name: 'Export logbook' }));

  expect(await screen.findByRole('button', { name: 'Export logbook', busy: true })).toBeDisabled();
});

describe('before the first full pull ends', () => {
  async function createUnsyncedScenario() {
    const scenario = await createScenario();
    scenario.network.holdRequests('GET /fleets/*/changes');
    return scenario;
  }

  it('shows a skeleton and not the empty state', async () => {
    const scenario = await createUnsyncedScenario();
    await openLogbook(scenario);

    await scenario.waitUntilIdle();

    expect(screen.getByLabelText('Loading your logbook')).toBeOnTheScreen();
    expect(screen.queryByText('Your logbook is empty')).toBeNull();
  });

  it("fetches a search's matches from the server", async () => {
    const scenario = await createUnsyncedScenario();
    await openLogbook(scenario);
    await scenario.waitUntilIdle();
    scenario.addFind({ ingredient: 'Tomatoes', supplierName: 'Rungis' });

    typeQuery('rungis');

    expect(await screen.findByText('Tomatoes')).toBeOnTheScreen();
  });

  it('refuses to export a partial logbook', async () => {
    const scenario = await createUnsyncedScenario();
    scenario.addFind();
    await openLogbook(scenario);

    await userEvent.press(screen.getByRole('button', { name: 'Export logbook' }));

    expect(await screen.findByText(/hasn't finished downloading/)).toBeOnTheScreen();
    expect(scenario.device.adapters.sharing.shareFile).not.toHaveBeenCalled();
  });
});
