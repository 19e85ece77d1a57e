import { expect, test } from '../support/screenshotFixtures';

const SEARCH_NAME = 'Town, port or address';

test('map and search', async ({ page, phone, seededFleet, capture }) => {
  await phone.open(seededFleet.alex);
  await page.getByRole('button', { name: 'New find' }).click();
  await page.getByRole('button', { name: 'Change location' }).click();
  await expect(page.getByRole('status').filter({ hasText: /^Antibes,/ })).toBeVisible();
  await capture('map', { withSmallScreen: true });

  const search = page.getByRole('searchbox', { name: SEARCH_NAME });
  await search.fill('Cannes');
  await expect(page.getByRole('button', { name: /^Cannes,/ }).first()).toBeVisible();
  await capture('search');

  await search.fill('Qxzzyv');
  await expect(page.getByText('No place found')).toBeVisible();
  await capture('no-place');

  await page.route('**/api/places/search*', route =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Failed.' } }),
  );
  await search.fill('Bonifacio');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('search-failed');

  await phone.setDevice({ network: 'airplane' });
  await search.fill('Palma');
  await capture('search-offline');
});

test('location denied', async ({ page, phone, chef, capture }) => {
  await phone.open(chef, { locationPermission: 'denied' });
  await page.getByRole('button', { name: 'New find' }).click();
  await page.getByRole('button', { name: 'Choose location' }).click();
  await expect(page.getByRole('button', { name: 'Use GPS' })).toBeDisabled();
  await capture('denied', { withSmallScreen: true });
});
