import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { openOwnFind } from './support/logbook';

async function tapConfirmVisit(page: Page) {
  await page.getByRole('button', { name: 'Confirm visit' }).click();
}

test('records one visit for two taps on the same day', async ({ page, phone, chef }) => {
  const find = await chef.createFind();
  await phone.open(chef);
  await openOwnFind(page, find.ingredient);

  await tapConfirmVisit(page);
  await expect(page.getByRole('alert')).toContainText('Visit confirmed');
  await tapConfirmVisit(page);

  await expect(page.getByRole('alert')).toContainText('Already confirmed today');
  await expect(page.getByText('1 visit by 1 chef')).toBeVisible();
  await expect.poll(async () => (await chef.getFind(find.id)).visits).toHaveLength(1);
});

test('focuses the note field after "Add a note"', async ({ page, phone, chef }) => {
  const find = await chef.createFind();
  await phone.open(chef);
  await openOwnFind(page, find.ingredient);
  await tapConfirmVisit(page);

  await page.getByRole('button', { name: 'Add a note' }).click();

  await expect(page.getByRole('textbox', { name: 'Note (optional)' })).toBeFocused();
});

test('records one visit when two phones confirm at once', async ({ phone, secondPhone, chef }) => {
  const find = await chef.createFind();
  for (const device of [phone, secondPhone]) {
    await device.open(chef);
    await openOwnFind(device.page, find.ingredient);
    await device.setDevice({ network: 'airplane' });
    await tapConfirmVisit(device.page);
    await expect(device.page.getByText('Waiting to send')).toBeVisible();
  }
  const responses = [phone, secondPhone].map(({ page }) => page.waitForResponse('**/visits'));

  await Promise.all([phone, secondPhone].map(device => device.setDevice({ network: 'online' })));

  const statuses = (await Promise.all(responses)).map(response => response.status());
  expect(statuses.sort()).toEqual([201, 409]);
  expect((await chef.getFind(find.id)).visits).toHaveLength(1);
  await expect(phone.page.getByText('1 visit by 1 chef')).toBeVisible();
  await expect(secondPhone.page.getByText('1 visit by 1 chef')).toBeVisible();
});

test.describe('in Tahiti', () => {
  test.use({ timezoneId: 'Pacific/Tahiti' });

  test('treats 07:00 and 15:00 on one day as one visit', async ({ page, phone, chef }) => {
    const find = await chef.createFind();
    await page.clock.setSystemTime('2026-03-10T07:00:00-10:00');
    await phone.open(chef);
    await openOwnFind(page, find.ingredient);
    await tapConfirmVisit(page);
    await expect(page.getByRole('alert')).toContainText('Visit confirmed');

    await page.clock.setSystemTime('2026-03-10T15:00:00-10:00');
    await tapConfirmVisit(page);

    await expect(page.getByRole('alert')).toContainText('Already confirmed today');
    await expect
      .poll(async () => (await chef.getFind(find.id)).visits)
      .toMatchObject([{ visitDate: '2026-03-10' }]);
  });

  test('shows a visit from Fiji on the date it had in Fiji', async ({ page, phone, chef }) => {
    const find = await chef.createFind();
    await chef.confirmVisit(find, { visitedAt: '2026-03-11T07:00:00+12:00' });
    await phone.open(chef);

    await openOwnFind(page, find.ingredient);

    await expect(page.getByRole('button', { name: 'Edit your visit' })).toContainText('11 Mar');
  });
});

test.describe('in Fiji', () => {
  test.use({ timezoneId: 'Pacific/Fiji' });

  test('keeps 14:00 and 07:00 the next morning as two visits when synced a week later', async ({
    page,
    phone,
    chef,
  }) => {
    const find = await chef.createFind();
    await page.clock.setSystemTime('2026-03-10T14:00:00+12:00');
    await phone.open(chef);
    await openOwnFind(page, find.ingredient);
    await phone.setDevice({ network: 'airplane' });
    await tapConfirmVisit(page);
    await expect(page.getByText('1 visit by 1 chef')).toBeVisible();
    await page.clock.setSystemTime('2026-03-11T07:00:00+12:00');
    await tapConfirmVisit(page);
    await expect(page.getByText('2 visits by 1 chef')).toBeVisible();

    await page.clock.setSystemTime('2026-03-18T09:00:00+12:00');
    await phone.setDevice({ network: 'online' });

    await expect
      .poll(async () => (await chef.getFind(find.id)).visits)
      .toMatchObject([{ visitDate: '2026-03-11' }, { visitDate: '2026-03-10' }]);
  });
});
