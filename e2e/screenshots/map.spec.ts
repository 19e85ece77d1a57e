import { EventEmitter, once } from 'node:events';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/screenshotFixtures';

const SEARCH_NAME = 'Ingredient, supplier or port';

async function logSpice(page: Page, ingredient: string) {
  await page.getByRole('button', { name: 'New find' }).click();
  await page.getByRole('textbox', { name: 'Ingredient' }).fill(ingredient);
  await page.getByRole('radio', { name: 'Spice' }).click();
  await page.getByRole('button', { name: 'Log find' }).click();
  await expect(page.getByRole('button', { name: `Open ${ingredient}` })).toBeVisible();
}

test('pins, list and filter', async ({ page, phone, seededFleet, capture }) => {
  await phone.open(seededFleet.alex);
  await expect(page.getByRole('button', { name: /finds, including/ }).first()).toBeVisible();
  await capture('pins');

  await page.getByRole('button', { name: /finds here/ }).click();
  await capture('list');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Filter' }).click();
  await expect(page.getByRole('button', { name: 'Reset' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('checkbox', { name: 'Seafood' }).click();
  await page.getByRole('checkbox', { name: 'Produce' }).click();
  await capture('filter');
  await page.getByRole('button', { name: /^Show \d+ finds/ }).click();
  await capture('filtered');

  await phone.setScreen('small');
  await page.getByRole('button', { name: 'Filter, active' }).click();
  await capture('filter-small');
});

test('search and preview card', async ({ page, phone, seededFleet, capture }) => {
  await phone.open(seededFleet.alex);
  const search = page.getByRole('searchbox', { name: SEARCH_NAME });
  await search.click();
  await expect(page.getByText("Your fleet's ports")).toBeVisible();
  await capture('search-empty');

  await search.fill('Qxzzyv');
  await expect(page.getByText('No place found')).toBeVisible();
  await capture('search-no-match');

  await search.fill('lemon');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await capture('search', { withSmallScreen: true });

  await page.getByRole('button', { name: /^Menton lemons(?!,)/ }).click();
  await capture('selected', { withSmallScreen: true });

  await search.fill('Reykjavik');
  await page
    .getByRole('button', { name: /^Reykjav/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: /Go to nearest/ })).toBeVisible();
  await capture('none-in-view', { withSmallScreen: true });
});

test('first sync, empty and offline', async ({ page, phone, chef, capture }) => {
  const feedGate = new EventEmitter();
  const feedReleased = once(feedGate, 'release');
  await page.route('**/api/fleets/*/changes*', async route => {
    await feedReleased;
    await route.continue();
  });
  await phone.open(chef);
  await expect(page.getByText("Getting your fleet's finds")).toBeVisible();
  await capture('first-sync');

  feedGate.emit('release');
  await expect(page.getByText('No finds yet — log the first one')).toBeVisible();
  await capture('empty');

  await phone.setDevice({ network: 'airplane' });
  await capture('empty-offline', { withSmallScreen: true });
});

test('pending find and draft', async ({ page, phone, seededFleet, capture }) => {
  await phone.open(seededFleet.alex);
  await expect(page.getByRole('button', { name: /finds here/ })).toBeVisible();
  await phone.setDevice({ network: 'airplane' });
  await page.getByRole('button', { name: 'New find' }).click();
  await page.getByRole('textbox', { name: 'Ingredient' }).fill('Sumac');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByRole('button', { name: 'Finish your draft' })).toBeVisible();
  await capture('draft');

  await logSpice(page, 'Saffron');
  await capture('pending');

  await phone.setScreen('small');
  await logSpice(page, 'Mace');
  await capture('pending-small');
});

test('longest text, one stall and no match', async ({ page, phone, chef, capture }) => {
  const longestFind = {
    ingredient: 'Hand-dived Orkney king scallops in the half shell, roe on, landed this morning',
    category: 'seafood',
    supplierName: 'Poissonnerie des Frères Marchetti et Fils, Marché Provençal, allée centrale',
    priceAmount: '125000.50',
    priceCurrency: 'EUR',
    priceUnit: 'dozen',
  } as const;
  await chef.createFind({ photos: ['lemons'] });
  await chef.createFind(longestFind);
  await phone.open(chef);
  await expect(page.getByRole('button', { name: '2 finds here' })).toBeVisible();
  await page.getByRole('button', { name: /2 finds, including/ }).click();
  await capture('one-stall');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('searchbox', { name: SEARCH_NAME }).fill('scallops');
  await page.getByRole('button', { name: /^Hand-dived/ }).click();
  await capture('longest-text', { withSmallScreen: true });

  await page.getByRole('button', { name: 'Filter' }).click();
  await page.getByRole('checkbox', { name: 'Dairy' }).click();
  await page.getByRole('button', { name: 'No finds match' }).click();
  await capture('no-match');
});
