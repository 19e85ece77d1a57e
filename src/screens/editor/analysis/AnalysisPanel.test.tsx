import { screen, waitFor } from '@testing-library/react-native';
import { buildPhotoAnalysis } from '../../../../test-utils/draftFactories';
import { pressButton, renderEditor, typeText } from '../../../../test-utils/editorDriver';
import { createScenario, type Scenario } from '../../../../test-utils/scenario';

const ANALYSIS_ROUTE = 'POST /photo-analyses';

let scenario: Scenario;
let editor: Awaited<ReturnType<typeof renderEditor>>;

beforeEach(async () => {
  scenario = await createScenario();
  editor = await renderEditor(scenario);
  await pressButton('Take photo');
});

async function analyseWithConsent() {
  await pressButton('Analyse photo');
  await pressButton('Allow');
}

/** Resolves, once the request is sent, to the function that lets its reply through. */
async function startHeldAnalysis() {
  const releaseReply = scenario.network.holdRequests(ANALYSIS_ROUTE);
  await analyseWithConsent();
  await waitFor(() => expect(scenario.network.getRequests(ANALYSIS_ROUTE)).toHaveLength(1));
  return releaseReply;
}

it('sends nothing when the chef declines the named provider', async () => {
  await pressButton('Analyse photo');
  expect(screen.getByText(/Claude, an AI model made by Anthropic/)).toBeOnTheScreen();

  await pressButton('Not now');

  await scenario.waitUntilIdle();
  expect(scenario.network.getRequests(ANALYSIS_ROUTE)).toEqual([]);
});

it('marks the filled fields and names the model', async () => {
  scenario.network.respond(ANALYSIS_ROUTE, 200, buildPhotoAnalysis());

  await analyseWithConsent();

  expect(await screen.findByText('Analysed by test-model')).toBeOnTheScreen();
  expect(screen.getAllByText('Suggested')).toHaveLength(3);
});

it('points out a price that it filled', async () => {
  const analysis = buildPhotoAnalysis({ priceAmount: '6.5', priceCurrency: 'EUR' });
  scenario.network.respond(ANALYSIS_ROUTE, 200, analysis);

  await analyseWithConsent();

  expect(await screen.findByText('Check it, including the price below.')).toBeOnTheScreen();
});

it('offers to analyse the photo that replaces the analysed one', async () => {
  await analyseWithConsent();
  await screen.findByText('Filled in from your photo');

  await pressButton('Remove photo 1');
  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'Analyse photo' })).toBeEnabled();
});

it('swaps the ingredient for an alternative name', async () => {
  scenario.network.respond(ANALYSIS_ROUTE, 200, buildPhotoAnalysis({ alternatives: ['Citron'] }));
  await analyseWithConsent();

  await pressButton('Citron');

  expect(screen.getByLabelText('Ingredient')).toHaveDisplayValue('Citron');
});

it('offers its suggestion beside text typed during the request', async () => {
  const releaseReply = await startHeldAnalysis();
  typeText('Ingredient', 'Citron');

  releaseReply();

  await screen.findByText('Filled in from your photo');
  expect(screen.getByLabelText('Ingredient')).toHaveDisplayValue('Citron');
  await pressButton('Use the suggested ingredient');
  expect(screen.getByLabelText('Ingredient')).toHaveDisplayValue('Lemons');
});

it.each([[['Cancel analysis']], [['Remove photo 1']], [['Close', 'Save draft']]])(
  'ignores a reply that arrives after %j',
  async buttonNames => {
    const releaseReply = await startHeldAnalysis();
    for (const name of buttonNames) {
      await pressButton(name);
    }

    releaseReply();

    await scenario.waitUntilIdle();
    expect(editor.listDrafts()).toMatchObject([{ analysis: null, fields: { ingredient: '' } }]);
  },
);

it('leaves the fields manual after a failure, and fills them on Try again', async () => {
  scenario.network.respondWithError(ANALYSIS_ROUTE, 422, 'photo_unreadable', { count: 1 });
  await analyseWithConsent();
  await screen.findByText("Couldn't read this photo");
  expect(screen.getByLabelText('Ingredient')).toHaveDisplayValue('');

  await pressButton('Try again');

  expect(await screen.findByDisplayValue('Lemons')).toBeOnTheScreen();
});

it.each([
  [429, 'daily_limit_reached', "You've used today's photo analyses"],
  [503, 'ai_not_configured', "Photo analysis isn't set up"],
] as const)('explains %i %s', async (status, code, expectedText) => {
  scenario.network.respondWithError(ANALYSIS_ROUTE, status, code);

  await analyseWithConsent();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('is disabled offline with the reason', async () => {
  scenario.device.setConnected(false);

  expect(await screen.findByText(/^Analysis needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Analyse photo' })).toBeDisabled();
});
