import { expect, test } from './support/fixtures';

test('suggests three to five substitutes for buttermilk, each with reasoning and a ratio', async ({
  page,
  phone,
  chef,
}) => {
  await chef.createFind({ ingredient: 'Buttermilk', category: 'dairy' });
  await phone.open(chef);
  await page.getByRole('tab', { name: 'Logbook' }).click();
  await page.getByRole('tab', { name: 'My finds' }).click();
  await page
    .getByRole('button', { name: /Buttermilk/ })
    .last()
    .click();

  await page.getByRole('button', { name: 'Substitutes' }).click();
  await page.getByRole('button', { name: 'Allow' }).click();

  await expect(page.getByTestId('suggestion').first()).toBeVisible();
  const { suggestions } = (await chef.http.get('/substitutes')).data.results[0];
  expect([3, 4, 5]).toContain(suggestions.length);
  await expect(page.getByTestId('suggestion')).toContainText(
    suggestions.map(({ name, ratio, reasoning }) => name + ratio + reasoning),
  );
});

test('offers Retry when the model returns too few suggestions', async ({
  page,
  phone,
  chef,
  backend,
}) => {
  await backend.setAiMode('too_few_suggestions');
  await phone.open(chef);
  await page.getByRole('tab', { name: 'Substitutes' }).click();
  await page.getByLabel("Can't get").fill('Saffron');
  await page.getByRole('button', { name: 'Suggest substitutes' }).click();
  await page.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByText('No substitutes this time')).toBeVisible();

  await backend.setAiMode('normal');
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByTestId('suggestion').first()).toBeVisible();
});
