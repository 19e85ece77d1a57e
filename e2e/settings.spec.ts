import type { Page } from '@playwright/test';
import tokens from '../src/theme/tokens.json';
import { openSettings, pressButton, pressInSheet } from './accountSteps';
import { expect, test } from './support/fixtures';

/** Returns the opaque colour that is painted at the screen's top left corner, in hex. */
function getBackgroundColor(page: Page) {
  return page.evaluate(() => {
    const channels = document
      .elementsFromPoint(1, 1)
      .map(element => getComputedStyle(element).backgroundColor)
      .find(color => color.startsWith('rgb('))
      ?.match(/\d+/g);
    const hex = channels?.map(channel => Number(channel).toString(16).padStart(2, '0')).join('');
    return `#${hex}`.toUpperCase();
  });
}

test('renders every screen dark after choosing Dark, also after a restart', async ({
  page,
  phone,
  chef,
}) => {
  const { light, dark } = tokens.colors;
  await phone.open(chef);
  await openSettings(page);
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await expect.poll(() => getBackgroundColor(page)).toBe(light.background);

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect.poll(async () => (await chef.http.get('/me')).data.theme).toBe('dark');
  // Without a connection, only the phone's own storage can restore the theme.
  await phone.setDevice({ network: 'airplane' });
  await phone.restart();

  await expect.poll(() => getBackgroundColor(page)).toBe(dark.surfaceMuted);
  for (const name of ['Logbook', 'Substitutes', 'Settings']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    expect(await getBackgroundColor(page), name).toBe(dark.background);
  }
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test("deletes the account with the chef's finds and session", async ({
  page,
  phone,
  chef,
  secondChef,
}) => {
  await secondChef.createFind();
  await phone.open(secondChef);
  await openSettings(page);

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressInSheet(page, 'Delete your account?', 'Delete for good');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  expect(await chef.listFinds()).toEqual([]);
  expect((await secondChef.http.get('/me', { validateStatus: null })).status).toBe(401);
});
