import { getButton, getInput, openEditor, pressSheetButton } from '../editorActions';
import { getLogbookRows, openLogbook, searchLogbook } from '../support/logbook';
import { expect, test } from '../support/screenshotFixtures';

test('tabs and search', async ({ page, phone, seededFleet, capture }) => {
  await phone.open(seededFleet.alex);
  await openLogbook(page);
  await expect(page.getByText(/\d+ ports/)).toBeVisible();
  await capture('my-finds', { withSmallScreen: true });

  await page.getByRole('tab', { name: 'Explored' }).click();
  await capture('explored');

  await page.getByRole('tab', { name: 'Visits' }).click();
  await capture('visits', { withSmallScreen: true });

  await searchLogbook(page, 'the');
  await capture('visits-search');

  await page.getByRole('tab', { name: 'My finds' }).click();
  await searchLogbook(page, 'ask');
  await capture('match-in-another-tab');

  await page.getByRole('tab', { name: 'Explored' }).click();
  await capture('explored-search', { withSmallScreen: true });

  await searchLogbook(page, 'durian');
  await expect(page.getByText('No matches')).toBeVisible();
  await capture('no-match', { withSmallScreen: true });
});

test('empty, then offline with a pending visit', async ({ page, phone, chef, capture }) => {
  await phone.open(chef);
  await openLogbook(page);
  await expect(page.getByText('Your logbook is empty')).toBeVisible();
  await capture('empty');

  await chef.createFind({
    ingredient: 'Hand-dived Orkney scallops in the shell, extra large, from the Tuesday boat',
    category: 'seafood',
    supplierName: 'Pêcherie Coopérative des Prud’hommes de la Baie des Anges et du Cap d’Antibes',
    priceAmount: '1250000',
    priceCurrency: 'IDR',
    priceUnit: 'dozen',
  });
  await phone.returnToForeground();
  await getLogbookRows(page).filter({ hasText: 'scallops' }).click();
  await phone.setDevice({ network: 'airplane' });
  await page.getByRole('button', { name: "It wasn't there" }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await capture('offline-longest-text');

  await page.getByRole('tab', { name: 'Visits' }).click();
  await capture('pending-visit');
});

test('before the first download', async ({ page, phone, chef, capture }) => {
  await page.route('**/api/fleets/*/changes*', () => undefined);
  await phone.open(chef);
  await openLogbook(page);
  await expect(page.getByRole('progressbar', { name: 'Loading your logbook' })).toBeVisible();
  await capture('loading');

  await phone.setDevice({ network: 'airplane' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('not-downloaded');
});

test('a draft and a pending find', async ({ page, phone, seededFleet, capture }) => {
  await phone.open(seededFleet.alex);
  await openLogbook(page);
  await expect(page.getByText(/\d+ ports/)).toBeVisible();
  await phone.setDevice({ network: 'airplane' });
  await page.getByRole('tab', { name: 'Map' }).click();
  await openEditor(page);
  await getInput(page, 'Ingredient').fill('Bottarga');
  await page.getByRole('radio', { name: 'Seafood' }).click();
  await getButton(page, 'Log find').click();
  await openEditor(page);
  await getInput(page, 'Ingredient').fill('Wild fennel');
  await getButton(page, 'Close').click();
  await pressSheetButton(page, 'Save draft');
  await openLogbook(page);
  await capture('draft-and-pending');

  await getLogbookRows(page).filter({ hasText: 'Bottarga' }).click();
  await capture('pending-find-detail');
});
