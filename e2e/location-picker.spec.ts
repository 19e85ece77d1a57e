import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

async function searchPicker(page: Page, query: string): Promise<void> {
  await page.getByRole('button', { name: 'New find' }).click();
  await page.getByRole('button', { name: /^(Choose|Change) location/ }).click();
  await page.getByRole('searchbox', { name: 'Town, port or address' }).fill(query);
}

test('opens the picker on the town of a street address', async ({ page, phone, chef }) => {
  await phone.open(chef, { locationPermission: 'denied' });

  await searchPicker(page, "12 rue d'Antibes, 06400 Cannes");
  await page
    .getByRole('button', { name: /^Cannes,/ })
    .first()
    .click();

  await expect(page.getByRole('status').filter({ hasText: /^Cannes,/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Use GPS' })).toBeDisabled();
});

test('logs the find where the map was moved under the pin', async ({ page, phone, chef }) => {
  const position = { lat: 43.5808, lng: 7.1239 };
  await phone.open(chef, { position });
  await page.getByRole('button', { name: 'New find' }).click();
  await page.getByRole('textbox', { name: 'Ingredient' }).fill('Saffron');
  await page.getByRole('radio', { name: 'Spice' }).click();
  await page.getByRole('button', { name: 'Change location' }).click();
  await expect(page.getByRole('status').filter({ hasText: /^Antibes,/ })).toBeVisible();

  const labelRequest = page.waitForResponse('**/places/reverse*');
  await phone.swipe(page.getByTestId('map').last(), { x: 100, y: 0 });
  await labelRequest;
  await page.getByRole('button', { name: 'Use this location' }).click();
  await page.getByRole('button', { name: 'Log find' }).click();

  await expect(page.getByRole('button', { name: /^Saffron, Spice/ })).toBeInViewport();
  await expect
    .poll(async () => (await chef.listFinds())[0]?.lng)
    .toBeLessThan(position.lng - 0.001);
});

test('says "No place found" for an unknown address', async ({ page, phone, chef }) => {
  await phone.open(chef);

  await searchPicker(page, 'Qxzzyv Wharf');

  await expect(page.getByText('No place found')).toBeVisible();
});
