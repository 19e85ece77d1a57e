import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ANTIBES } from '../../../test-utils/factories';
import { renderApp } from '../../../test-utils/renderApp';
import { createScenario } from '../../../test-utils/scenario';
import { selectDraft } from '../../store/slices/drafts';
import { preferencesChanged } from '../../store/slices/preferences';
import { startNewDraft } from '../../store/thunks/drafts';

const PALMA = { lat: 39.57, lng: 2.65 };
const LAST_MAP_CAMERA = { center: { lat: 38, lng: 5 }, zoom: 9 };

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));
const getPickerMap = () => screen.getAllByTestId('map').at(-1);
const searchFor = query =>
  fireEvent.changeText(screen.getByRole('searchbox', { name: 'Town, port or address' }), query);

/** Returns a function that reads the draft's location. */
async function openPicker(scenario, location = null) {
  const { store, navigate } = await renderApp(scenario);
  store.dispatch(preferencesChanged({ mapCamera: LAST_MAP_CAMERA }));
  const draftId = store.dispatch(
    startNewDraft({ supplierName: '', priceCurrency: null, location }),
  );
  await navigate('LocationPicker', { draftId });
  return () => selectDraft(store.getState(), draftId).location;
}

it('opens where the chef left the Map when the draft has no location', async () => {
  await openPicker(await createScenario());

  expect(getPickerMap().props.camera).toEqual(LAST_MAP_CAMERA);
});

it("keeps the draft's location when the map is not moved", async () => {
  const location = { ...PALMA, placeLabel: 'Santa Catalina', accuracyMeters: 12 };
  const getLocation = await openPicker(await createScenario(), location);

  await pressButton('Use this location');

  expect(getLocation()).toEqual(location);
});

it('takes the position under the pin, with its town', async () => {
  const getLocation = await openPicker(await createScenario());
  fireEvent(getPickerMap(), 'cameraMove', { center: PALMA, zoom: 16 });
  await screen.findByText('Palma, Spain');

  await pressButton('Use this location');

  expect(getLocation()).toEqual({ ...PALMA, placeLabel: 'Palma, Spain', accuracyMeters: null });
});

it('drops the old place label once the pin has moved offline', async () => {
  const scenario = await createScenario();
  const location = { ...ANTIBES, placeLabel: 'Antibes, France', accuracyMeters: 8 };
  const getLocation = await openPicker(scenario, location);
  scenario.device.setConnected(false);
  fireEvent(getPickerMap(), 'cameraMove', { center: PALMA, zoom: 16 });

  await pressButton('Use this location');

  expect(getLocation()).toEqual({ ...PALMA, placeLabel: null, accuracyMeters: null });
});

it('accepts no location from a view that is too wide to show one place', async () => {
  await openPicker(await createScenario());

  fireEvent(getPickerMap(), 'cameraMove', { center: PALMA, zoom: 3 });

  expect(screen.getByRole('button', { name: 'Use this location' })).toBeDisabled();
});

it('takes a GPS fix with its accuracy', async () => {
  const getLocation = await openPicker(await createScenario());

  await pressButton('Use GPS');

  await waitFor(() => expect(getLocation()).toMatchObject({ ...ANTIBES, accuracyMeters: 8 }));
});

it('ignores a GPS fix that arrives after the chef has started a search', async () => {
  const scenario = await createScenario();
  const getLocation = await openPicker(scenario);
  let deliverFix;
  scenario.device.adapters.geolocation.getCurrentPosition.mockReturnValue(
    new Promise(resolve => (deliverFix = resolve)),
  );
  await pressButton('Use GPS');
  searchFor('Palma');

  deliverFix({ status: 'located', position: ANTIBES, accuracyMeters: 8 });
  await scenario.waitUntilIdle();

  expect(getLocation()).toBeNull();
});

it('explains a GPS timeout', async () => {
  const scenario = await createScenario();
  scenario.device.adapters.geolocation.getCurrentPosition.mockResolvedValue({ status: 'timeout' });
  await openPicker(scenario);

  await pressButton('Use GPS');

  expect(await screen.findByText(/Couldn't get a GPS fix/)).toBeOnTheScreen();
});

it('disables GPS until permission is granted in the system settings', async () => {
  const scenario = await createScenario();
  scenario.device.permissionStatuses.location = 'denied';
  await openPicker(scenario);
  expect(screen.getByRole('button', { name: 'Use GPS' })).toBeDisabled();

  scenario.device.permissionStatuses.location = 'granted';
  scenario.device.setAppState('active');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Use GPS' })).toBeEnabled());
});

it('says when an address search finds nothing', async () => {
  await openPicker(await createScenario());

  searchFor('Nowhere');

  expect(await screen.findByText('No place found')).toBeOnTheScreen();
});

it('retries a failed address search', async () => {
  const scenario = await createScenario();
  scenario.network.respondWithError('GET /places/search', 500, 'internal_error', { count: 1 });
  await openPicker(scenario);
  searchFor('Palma');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Palma, Spain' })).toBeOnTheScreen();
});

it("finds one of the fleet's suppliers while offline", async () => {
  const scenario = await createScenario();
  scenario.addFind({ ...PALMA, supplierName: 'Peixateria Aguiló', placeLabel: 'Palma, Spain' });
  const getLocation = await openPicker(scenario);
  scenario.device.setConnected(false);
  searchFor('aguilo');

  await pressButton(/Peixateria Aguiló/);
  await pressButton('Use this location');

  expect(getLocation()).toMatchObject({ ...PALMA, placeLabel: 'Palma, Spain' });
});
