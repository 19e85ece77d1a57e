import { ANTIBES } from '../../../test-utils/factories';
import { createScenario, type Scenario } from '../../../test-utils/scenario';
import { startStore } from '../../../test-utils/startStore';
import type { AppStore } from '../createAppStore';
import { editFields } from '../drafts/suggestions';
import { selectDraft } from '../slices/drafts';
import { applyGpsFix, resolveDraftPlace } from './draftLocation';
import { setDraftLocation, startNewDraft, updateDraft } from './drafts';

const PAPEETE = { lat: -17.535, lng: -149.568, placeLabel: null, accuracyMeters: null };

let scenario: Scenario;
let store: AppStore;
let draftId: string;

const getDraft = () => selectDraft(store.getState(), draftId);

beforeEach(async () => {
  scenario = await createScenario();
  scenario.addFind({ lat: -17.5, lng: -149.6, priceAmount: '5', priceCurrency: 'USD' });
  store = await startStore(scenario);
  draftId = store.dispatch(startNewDraft());
  store.dispatch(setDraftLocation(draftId, PAPEETE));
});

it('keeps the chosen location when a GPS fix arrives late', () => {
  store.dispatch(applyGpsFix(draftId, ANTIBES, 8));

  expect(getDraft()?.location).toEqual(PAPEETE);
});

it('takes the place label and the currency from the country', async () => {
  await store.dispatch(resolveDraftPlace(draftId, PAPEETE));

  expect(getDraft()).toMatchObject({
    location: { placeLabel: 'Papeete, French Polynesia' },
    localCurrency: 'XPF',
  });
});

it('ignores the place of a position that the draft has left', async () => {
  await store.dispatch(resolveDraftPlace(draftId, ANTIBES));

  expect(getDraft()).toMatchObject({ location: PAPEETE, localCurrency: null });
});

it('takes the currency of the nearest priced find while offline', async () => {
  scenario.device.setConnected(false);

  await store.dispatch(resolveDraftPlace(draftId, PAPEETE));

  expect(getDraft()?.localCurrency).toBe('USD');
});

it('keeps the currency of an entered amount on reconnecting', async () => {
  scenario.device.setConnected(false);
  await store.dispatch(resolveDraftPlace(draftId, PAPEETE));
  store.dispatch(updateDraft(draftId, draft => editFields(draft, { priceAmount: '12' })));
  scenario.device.setConnected(true);
  await scenario.waitUntilIdle();

  await store.dispatch(resolveDraftPlace(draftId, PAPEETE));

  expect(getDraft()).toMatchObject({
    location: { placeLabel: 'Papeete, French Polynesia' },
    localCurrency: 'USD',
  });
});
