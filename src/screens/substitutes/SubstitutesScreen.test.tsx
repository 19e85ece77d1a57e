import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, typeText } from '../../../test-utils/editorDriver';
import { renderApp } from '../../../test-utils/renderApp';
import { createScenario } from '../../../test-utils/scenario';
import { preferencesChanged } from '../../store/slices/preferences';
import { selectSubstituteQuota } from '../../store/slices/substitutes';

const RESETS_AT = '2999-01-02T00:00:00.000Z';

function stubHistory(scenario, history, options = {}) {
  const quota = { remainingCount: 30, resetsAt: RESETS_AT };
  const body = { results: [], quota, isConfigured: true, ...history };
  scenario.network.respond('GET /substitutes', 200, body, options);
}

async function openTab(scenario) {
  const app = await renderApp(scenario);
  app.store.dispatch(preferencesChanged({ hasAiConsent: true }));
  await app.navigate('Tabs', { screen: 'Substitutes' });
  await scenario.waitUntilIdle();
  return app;
}

async function askForButtermilk() {
  typeText("Can't get", 'Buttermilk');
  await pressButton('Suggest substitutes');
}

it('sends nothing before the chef consents', async () => {
  const scenario = await createScenario();
  const app = await renderApp(scenario);
  await app.navigate('Tabs', { screen: 'Substitutes' });

  await askForButtermilk();
  await pressButton('Not now');

  await scenario.waitUntilIdle();
  expect(scenario.network.getRequests('POST /substitutes')).toEqual([]);
});

it('sends the chosen and typed exclusions', async () => {
  const scenario = await createScenario();
  await openTab(scenario);
  await pressButton('Must avoid');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Nuts' }));
  typeText('Anything else', 'celery');
  await pressButton('Done');

  await askForButtermilk();
  await screen.findByText('Kefir');

  const [request] = scenario.network.getRequests('POST /substitutes');
  expect(request.body.excludedIngredients).toEqual(['Nuts', 'celery']);
});

it('blocks the request instead of dropping an exclusion that is too long', async () => {
  await openTab(await createScenario());
  await pressButton('Must avoid');
  typeText('Anything else', 'x'.repeat(201));
  await pressButton('Close');

  await askForButtermilk();

  expect(screen.getByRole('alert')).toHaveTextContent(/within 200 characters/);
});

it('reminds the chef to check labels', async () => {
  await openTab(await createScenario());

  await askForButtermilk();

  expect(await screen.findByText('Always check the label')).toBeOnTheScreen();
});

it('links a suggestion to the find that the fleet has logged', async () => {
  const scenario = await createScenario();
  scenario.addFind({ ingredient: 'Kefir', notesQuality: 'Sharp and thick.' });
  await openTab(scenario);
  await askForButtermilk();

  fireEvent.press(await screen.findByRole('link', { name: /Logged by your fleet/ }));

  expect(await screen.findByText('Sharp and thick.')).toBeOnTheScreen();
});

it('hides suggestions once an exclusion is added that they never had', async () => {
  await openTab(await createScenario());
  await askForButtermilk();
  await screen.findByText('Kefir');

  await pressButton('Must avoid');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Dairy' }));

  expect(screen.queryByRole('heading', { name: 'Kefir' })).toBeNull();
});

it('recovers from a failure through Retry', async () => {
  const scenario = await createScenario();
  scenario.network.respondWithError('POST /substitutes', 502, 'ai_failed', { count: 1 });
  await openTab(scenario);
  await askForButtermilk();

  await pressButton('Retry');

  expect(await screen.findByText('Kefir')).toBeOnTheScreen();
});

it('says when the daily limit resets', async () => {
  const scenario = await createScenario();
  scenario.network.respond('POST /substitutes', 429, {
    code: 'daily_limit_reached',
    message: '',
    retryAt: RESETS_AT,
  });
  await openTab(scenario);

  await askForButtermilk();

  expect(await screen.findByText(/You can ask again .*2999 at \d\d:\d\d/)).toBeOnTheScreen();
});

it('shows the remaining requests once fewer than ten remain', async () => {
  const scenario = await createScenario();
  stubHistory(scenario, { quota: { remainingCount: 10, resetsAt: RESETS_AT } });
  await openTab(scenario);
  expect(screen.queryByText(/left today/)).toBeNull();

  await askForButtermilk();

  expect(await screen.findByText('9 requests left today')).toBeOnTheScreen();
});

it("fetches the new day's quota once the stored one has expired", async () => {
  const scenario = await createScenario();
  const quota = { remainingCount: 0, resetsAt: '2020-01-01T00:00:00.000Z' };
  stubHistory(scenario, { quota }, { count: 1 });

  const { store } = await openTab(scenario);

  await waitFor(() => expect(selectSubstituteQuota(store.getState())?.remainingCount).toBe(30));
});

it('says that it is not set up on a server without a key', async () => {
  const scenario = await createScenario();
  stubHistory(scenario, { isConfigured: false });

  await openTab(scenario);

  expect(await screen.findByText("Substitutes aren't set up")).toBeOnTheScreen();
});

it('disables new requests offline', async () => {
  const scenario = await createScenario();
  await openTab(scenario);

  scenario.device.setConnected(false);

  await screen.findByText(/New substitutes need a connection/);
  expect(screen.getByRole('button', { name: 'Suggest substitutes' })).toBeDisabled();
});

it('opens a recent result offline after a restart', async () => {
  const scenario = await createScenario();
  const app = await openTab(scenario);
  await askForButtermilk();
  await screen.findByText('Kefir');
  scenario.device.setConnected(false);
  await (await app.restart()).navigate('Tabs', { screen: 'Substitutes' });

  await pressButton(/Buttermilk/);

  expect(await screen.findByRole('heading', { name: 'Kefir' })).toBeOnTheScreen();
});
