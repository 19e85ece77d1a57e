import type { Locator, Page } from '@playwright/test';
import tokens from '../src/theme/tokens.json';
import { openSettings, pressButton, pressInSheet } from './accountSteps';
import { expect, test } from './support/fixtures';
import { openLogbook } from './support/logbook';

const { light, dark } = tokens.colors;

/** Returns the opaque colour that is painted halfway down the screen's left edge, in hex. */
function getBackgroundColor(page: Page) {
  return page.evaluate(() => {
    const channels = document
      .elementsFromPoint(1, innerHeight / 2)
      .map(element => getComputedStyle(element).backgroundColor)
      .find(color => color.startsWith('rgb('))
      ?.match(/\d+/g);
    const hex = channels?.map(channel => Number(channel).toString(16).padStart(2, '0')).join('');
    return `#${hex}`.toUpperCase();
  });
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** An offline map is `surfaceMuted`, and every other screen is `background`. */
async function expectDarkScreen(page: Page, landmark: Locator) {
  await expect(landmark).toBeVisible();
  expect([dark.background, dark.surfaceMuted], String(landmark)).toContain(
    await getBackgroundColor(page),
  );
}

/** Pushes a screen for each button name and expected heading, then pops them all. */
async function visitDarkScreens(page: Page, steps: [RegExp, string][]) {
  for (const [buttonName, heading] of steps) {
    await pressButton(page, buttonName);
    await expectDarkScreen(page, getHeading(page, heading));
  }
  for (let index = 0; index < steps.length; index += 1) {
    await pressButton(page, /^Back$/);
  }
}

test('renders every screen dark after choosing Dark, also after a restart', async ({
  page,
  phone,
  chef,
}) => {
  await chef.createFind();
  await phone.open(chef);
  await openSettings(page);
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await expect.poll(() => getBackgroundColor(page)).toBe(light.background);

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect.poll(async () => (await chef.http.get('/me')).data.theme).toBe('dark');
  // Without a connection, only the phone's own storage can restore the theme.
  await phone.setDevice({ network: 'airplane' });
  await phone.restart();

  await expectDarkScreen(page, page.getByRole('button', { name: 'New find' }));
  for (const name of ['Substitutes', 'Logbook', 'Settings']) {
    await page.getByRole('tab', { name }).click();
    await expectDarkScreen(page, getHeading(page, name));
  }
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await visitDarkScreens(page, [[/1 chef/, 'Fleet settings']]);
  await visitDarkScreens(page, [[/^Uploads/, 'Uploads']]);
  await visitDarkScreens(page, [[/^Delete account/, 'Delete account']]);
  await visitDarkScreens(page, [
    [/^About/, 'About'],
    [/^Privacy$/, 'Privacy'],
  ]);
  await openLogbook(page);
  await visitDarkScreens(page, [
    [/^Menton lemons(?!, Produce$)/, 'Visits'],
    [/^Substitutes$/, 'Substitutes'],
  ]);
  await page.getByRole('tab', { name: 'Map' }).click();
  await pressButton(page, 'New find');
  await expectDarkScreen(page, getHeading(page, 'New find'));
  await pressButton(page, /^Change location/);
  await expectDarkScreen(page, page.getByRole('button', { name: 'Use this location' }));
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
