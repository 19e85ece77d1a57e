import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../test-utils/renderApp';
import { createScenario } from '../../../test-utils/scenario';
import { preferencesChanged } from '../../store/slices/preferences';

const RESETS_AT = '2999-01-02T00:00:00.000Z';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function renderWithConsent(scenario) {
  const app = await renderApp(scenario);
  app.store.dispatch(preferencesChanged({ hasAiConsent: true }));
  return app;
}

async function openTab(scenario) {
  const app = await renderWithConsent(scenario);
  await app.navigate('Tabs', { screen: 'Substitutes' });
  await scenario.waitUntilIdle();
  return app;
}

async function askForButtermilk() {
  await userEvent.paste(screen.getByLabelText("Can't get"), 'Buttermilk');
  await pressButton('Suggest substitutes');
}

async function openFromFind(scenario, fields) {
  const find = scenario.addFind({ ingredient: 'Buttermilk', ...fields });
  const app = await renderWithConsent(scenario);
  await app.navigate('FindSubstitutes', { findId: find.id });
  return find;
}

describe('the Substitutes tab', () => {
  it('sends nothing before the chef consents', async () => {
    const scenario = await createScenario();
    const app = await renderApp(scenario);
    await app.navigate('Tabs', { screen: 'Substitutes' });

    await askForButtermilk();
    await pressButton('Not now');

    expect(scenario.network.getRequests('POST /substitutes')).toEqual([]);
  });

  it('sends the chosen and typed exclusions', async () => {
    const scenario = await createScenario();
    await openTab(scenario);
    await pressButton('Must avoid');
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Nuts' }));
    await userEvent.paste(screen.getByLabelText('Anything else'), 'celery');
    await pressButton('Done');

    await askForButtermilk();
    await screen.findByText('Kefir');

    const [request] = scenario.network.getRequests('POST /substitutes');
    expect(request.body.excludedIngredients).toEqual(['Nuts', 'celery']);
  });

  it('hides suggestions once an exclusion is added that they never had', async () => {
    await openTab(await createScenario());
    await askForButtermilk();
    await screen.findByText('Kefir');

    await pressButton('Must avoid');
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Dairy' }));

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
    const quota = { remainingCount: 10, resetsAt: RESETS_AT };
    scenario.network.respond('GET /substitutes', 200, { results: [], quota, isConfigured: true });
    await openTab(scenario);

    await askForButtermilk();

    expect(await screen.findByText('9 requests left today')).toBeOnTheScreen();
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
});

describe("Save to the find's notes", () => {
  it("appends to the availability notes of the chef's own find", async () => {
    const scenario = await createScenario();
    const find = await openFromFind(scenario, { notesAvailability: 'Saturdays only.' });

    await pressButton("Save to the find's notes");
    await scenario.waitUntilIdle();

    expect(find.notesAvailability).toMatch(/^Saturdays only\.\n\nSubstitutes:\n• Kefir/);
  });

  it('saves a private note when the notes have no room', async () => {
    const scenario = await createScenario();
    const find = await openFromFind(scenario, { notesAvailability: 'x'.repeat(990) });

    await pressButton("Save to the find's notes");
    await screen.findByText('Saved as your private note on this find.');

    expect(find.notesAvailability).toBe('x'.repeat(990));
  });

  it("saves a private note on another chef's find", async () => {
    const scenario = await createScenario();
    const find = await openFromFind(scenario, {
      authorId: scenario.addMember({ displayName: 'Second Chef' }).id,
    });

    await pressButton("Save to the find's notes");
    await screen.findByText('Saved as your private note on this find.');

    expect(scenario.database.substituteResults[0].result.findId).toBe(find.id);
  });
});
