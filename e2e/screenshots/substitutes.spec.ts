import { expect, test } from '../support/screenshotFixtures';

async function askForSubstitutes(page, ingredient) {
  await page.getByLabel("Can't get").fill(ingredient);
  await page.getByRole('button', { name: 'Suggest substitutes' }).click();
}

async function openTab(page, phone, chef) {
  await phone.open(chef);
  await page.getByRole('tab', { name: 'Substitutes' }).click();
}

function answerHistory(page, history) {
  const quota = { remainingCount: 30, resetsAt: new Date(Date.now() + 3_600_000).toISOString() };
  return page.route('**/api/substitutes', route =>
    route.fulfill({
      json: { results: [], isConfigured: true, ...history, quota: { ...quota, ...history.quota } },
    }),
  );
}

test('a request from start to offline', async ({ page, phone, seededFleet, backend, capture }) => {
  await openTab(page, phone, seededFleet.alex);
  await expect(page.getByText('Not in this port?')).toBeVisible();
  await capture('empty', { withSmallScreen: true });

  await page.getByRole('button', { name: 'Must avoid' }).click();
  await page.getByRole('checkbox', { name: 'Nuts', exact: true }).click();
  await capture('exclusions');
  await page.getByRole('button', { name: 'Done' }).click();

  await backend.setAiMode('refusal');
  await page.getByLabel('For which dish? (optional)').fill('Scones for twelve');
  await askForSubstitutes(page, 'Buttermilk');
  await page.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByText('No substitutes this time')).toBeVisible();
  await capture('error');

  await backend.setAiMode('normal');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByTestId('suggestion').first()).toBeVisible();
  await capture('content', { withSmallScreen: true });

  await askForSubstitutes(page, 'Limes');
  await page.getByRole('button', { name: /^Buttermilk/ }).scrollIntoViewIfNeeded();
  await expect(page.getByTestId('suggestion').first()).toBeAttached();
  await page.getByText('Always check the label').scrollIntoViewIfNeeded();
  await capture('content-scrolled');

  await phone.setDevice({ network: 'airplane' });
  await page.getByLabel("Can't get").fill('');
  await capture('offline');
});

test('loading', async ({ page, phone, chef, backend, capture }) => {
  await backend.setAiMode('timeout');
  await openTab(page, phone, chef);
  await askForSubstitutes(page, 'Saffron');
  await page.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByRole('progressbar', { name: 'Finding substitutes' })).toBeVisible();
  await capture('loading');
});

test('limit reached', async ({ page, phone, chef, capture }) => {
  await answerHistory(page, { quota: { remainingCount: 0 } });
  await openTab(page, phone, chef);
  await expect(page.getByText("You've reached the daily limit")).toBeVisible();
  await capture('limit-reached');
});

test('not set up', async ({ page, phone, chef, capture }) => {
  await answerHistory(page, { isConfigured: false });
  await openTab(page, phone, chef);
  await expect(page.getByText("Substitutes aren't set up")).toBeVisible();
  await capture('not-set-up');
});

test('longest text', async ({ page, phone, chef, capture }) => {
  const suggestion = {
    name: 'Full-fat coconut yoghurt loosened with oat milk and cider vinegar',
    ratio: 'Three parts yoghurt to one of oat milk, with a teaspoon of vinegar for every 250 ml',
    reasoning:
      'The cultures and the vinegar give the acid that the soda needs, and the fat keeps the crumb tender.',
  };
  const result = {
    id: crypto.randomUUID(),
    ingredient: 'Cultured buttermilk from a farm dairy, the thick kind sold in glass bottles',
    context: 'Scones for twelve, baked the evening before and warmed through for tea on deck',
    excludedIngredients: [
      'Nuts',
      'Dairy',
      'Vegan',
      'anything made in a kitchen that also handles sesame',
    ],
    suggestions: [suggestion, suggestion, suggestion],
    model: 'stand-in',
    findId: null,
    createdAt: new Date().toISOString(),
  };
  await answerHistory(page, { results: [result], quota: { remainingCount: 4 } });
  await openTab(page, phone, chef);
  await page.getByRole('button', { name: /Cultured buttermilk/ }).click();
  await capture('longest-text', { withSmallScreen: true });
});

test("saving on another chef's find", async ({ page, phone, chef, secondChef, capture }) => {
  await secondChef.createFind({ ingredient: 'Buttermilk', category: 'dairy' });
  await phone.open(chef);
  await page.getByRole('button', { name: /Buttermilk/ }).click();
  await page
    .getByRole('button', { name: /Buttermilk/ })
    .last()
    .click();
  await page.getByRole('button', { name: 'Substitutes' }).click();
  await page.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByTestId('suggestion').first()).toBeVisible();
  await capture('from-find');

  await page.getByRole('button', { name: 'Must avoid' }).click();
  await page.getByRole('checkbox', { name: 'Nuts', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Suggest substitutes' }).click();

  await page.getByRole('button', { name: "Save to the find's notes" }).click();
  await page.getByRole('button', { name: 'Back to the find' }).click();
  await page.getByRole('button', { name: 'Remove these substitutes' }).scrollIntoViewIfNeeded();
  await capture('saved-on-find', { withSmallScreen: true });
});
