import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { ANTIBES, buildFindContent } from '../../../test-utils/factories';
import { renderApp } from '../../../test-utils/renderApp';
import { createScenario } from '../../../test-utils/scenario';
import { startNewDraft, updateDraft } from '../../store/thunks/drafts';
import { saveFind } from '../../store/thunks/writes';

const PALMA = { lat: 39.57, lng: 2.65, placeLabel: 'Palma, Spain' };
const SARDINES = { ingredient: 'Sardines', category: 'seafood', lat: 43.5513, lng: 7.0128 };
const LEMONS_PIN = 'Menton lemons, Produce';

const findButton = name => screen.findByRole('button', { name });
const pressButton = async name => userEvent.press(await findButton(name));
const getCamera = () => screen.getByTestId('map').props.camera;
const moveMap = camera => fireEvent(screen.getByTestId('map'), 'cameraMove', camera);

async function renderMap(...finds) {
  const scenario = await createScenario();
  finds.forEach(find => scenario.addFind(find));
  return { scenario, app: await renderApp(scenario) };
}

function storeDraft(store, ingredient) {
  const draftId = store.dispatch(startNewDraft());
  store.dispatch(
    updateDraft(draftId, draft => ({ ...draft, fields: { ...draft.fields, ingredient } })),
  );
}

describe('states', () => {
  it('invites the first find in an empty fleet', async () => {
    await renderMap();

    expect(await screen.findByText('No finds yet — log the first one')).toBeOnTheScreen();
  });

  it('shows the finds in view during the first sync', async () => {
    const scenario = await createScenario();
    scenario.addFind();
    scenario.network.holdRequests('GET /fleets/*/changes');

    await renderApp(scenario);

    expect(await findButton(LEMONS_PIN)).toBeOnTheScreen();
    expect(screen.getByText("Getting your fleet's finds")).toBeOnTheScreen();
  });

  it('does not call the fleet empty before the first sync', async () => {
    const scenario = await createScenario();
    scenario.device.setConnected(false);

    await renderApp(scenario);

    expect(await screen.findByText(/finds arrive when you reconnect/)).toBeOnTheScreen();
    expect(screen.queryByText(/No finds yet/)).toBeNull();
  });

  it('shows cached finds and the time of the last sync while offline', async () => {
    const { scenario, app } = await renderMap({});
    scenario.device.setConnected(false);

    await app.restart();

    expect(await findButton(LEMONS_PIN)).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText(/Last synced today at \d\d:\d\d/)).toBeOnTheScreen();
  });

  it('leads to the nearest find when none is in view', async () => {
    await renderMap({}, { ...PALMA, ingredient: 'Sobrassada' });
    moveMap({ center: { lat: 38, lng: 2 }, zoom: 11 });

    await pressButton(/Go to nearest/);

    expect(await findButton('Open Sobrassada')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('opens where the chef left it', async () => {
    const { scenario, app } = await renderMap({});
    const camera = { center: { lat: 38, lng: 2 }, zoom: 9 };
    moveMap(camera);
    await scenario.waitUntilIdle();

    await app.restart();

    expect(getCamera()).toEqual(camera);
  });

  it('stays where the chef moved it when the first sync ends', async () => {
    const scenario = await createScenario();
    scenario.addFind();
    const releaseFeed = scenario.network.holdRequests('GET /fleets/*/changes');
    await renderApp(scenario);
    const camera = { center: { lat: 38, lng: 2 }, zoom: 9 };
    moveMap(camera);

    releaseFeed();

    await waitFor(() =>
      expect(screen.queryByText("Getting your fleet's finds")).not.toBeOnTheScreen(),
    );
    expect(getCamera()).toEqual(camera);
  });

  it('centres on the chef', async () => {
    await renderMap(PALMA);

    await pressButton('Centre on me');

    await waitFor(() => expect(getCamera().center).toEqual(ANTIBES));
  });

  it('offers the system settings when location is denied', async () => {
    const { scenario } = await renderMap(PALMA);
    scenario.device.permissionStatuses.location = 'denied';
    await pressButton('Centre on me');

    await pressButton('Open settings');

    expect(scenario.device.adapters.permissions.openSystemSettings).toHaveBeenCalled();
  });
});

describe('finds', () => {
  it('lists the finds in view by distance from the chef', async () => {
    await renderMap(SARDINES, {});

    await pressButton('2 finds here');

    const rows = await screen.findAllByRole('button', { name: /\d k?m/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/Menton lemons/);
    expect(rows[1]).toHaveTextContent(/Sardines.*9\.5 km/);
  });

  it('narrows the pins to the finds of the chef', async () => {
    const scenario = await createScenario();
    scenario.addFind({ ...SARDINES, authorId: scenario.addMember().id });
    scenario.addFind();
    await renderApp(scenario);
    await pressButton('Filter');

    await userEvent.press(await screen.findByRole('switch', { name: 'Mine only' }));
    await pressButton('Show 1 find');

    expect(await findButton(LEMONS_PIN)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Sardines/ })).toBeNull();
  });

  it('selects a new find that the filter and a cluster would hide', async () => {
    const { scenario, app } = await renderMap({}, {});
    await pressButton('Filter');
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Produce' }));
    await pressButton('Show 2 finds');
    scenario.device.setConnected(false);
    const content = buildFindContent({ ingredient: 'Saffron', category: 'spice' });
    await app.store.dispatch(saveFind('new-find', content, null));

    await app.navigate('Tabs', { screen: 'Map', params: { focusFindId: 'new-find' } });

    const pin = await findButton('Saffron, Spice, Waiting to send');
    expect(within(pin).getByTestId('category-icon-spice')).toBeOnTheScreen();
    expect(await findButton('Open Saffron')).toHaveTextContent(/Waiting to send/);
    expect(await findButton('Filter')).toBeOnTheScreen();
  });

  it("searches the fleet's ports while offline", async () => {
    const { scenario } = await renderMap(PALMA, {});
    scenario.device.setConnected(false);

    fireEvent.changeText(screen.getByRole('searchbox'), 'palma');
    await pressButton(/^Palma, Spain/);

    expect(getCamera().center).toEqual({ lat: PALMA.lat, lng: PALMA.lng });
  });

  it('offers only towns of the same name beside the finds that match', async () => {
    const { scenario } = await renderMap(SARDINES);
    const places = ['Walnut, United States', 'Sardinera, Spain'].map(label => ({
      label,
      lat: 0,
      lng: 0,
      countryCode: 'ES',
    }));
    scenario.network.respond('GET /places/search', 200, { places });

    await userEvent.paste(screen.getByRole('searchbox'), 'sardine');

    expect(await screen.findByText('Sardinera, Spain')).toBeOnTheScreen();
    expect(screen.queryByText('Walnut, United States')).not.toBeOnTheScreen();
  });

  it('does not say "No place found" under the finds that match', async () => {
    const { scenario } = await renderMap(SARDINES);
    scenario.device.setConnected(false);

    await userEvent.paste(screen.getByRole('searchbox'), 'sardine');

    expect(await screen.findByText('Finds')).toBeOnTheScreen();
    expect(screen.queryByText('No place found')).not.toBeOnTheScreen();
  });

  it('opens a draft', async () => {
    const { app } = await renderMap();
    storeDraft(app.store, 'Saffron');
    storeDraft(app.store, 'Sumac');

    await pressButton('2 drafts');
    await pressButton(/Saffron/);

    expect(await screen.findByDisplayValue('Saffron')).toBeOnTheScreen();
  });
});
