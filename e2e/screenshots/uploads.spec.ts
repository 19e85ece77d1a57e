import type { Page } from '@playwright/test';
import { createVideo } from '../../server/test-utils/media-files';
import { getButton, getInput, openEditor } from '../editorActions';
import { logFind, openUploads } from '../offlineSteps';
import { expect, test } from '../support/screenshotFixtures';

const LONG_NAME = 'Heritage tomatoes from the terraces above Saint-Jeannet, picked this morning';

function refuseRequests(page: Page, pattern: string, status: number, code: string) {
  return page.route(pattern, route => route.fulfill({ status, json: { code, message: code } }), {
    times: 1,
  });
}

test('waiting, held, sending and all sent', async ({ page, phone, chef, capture }) => {
  await phone.open(chef);
  await phone.setDevice({ network: 'airplane' });
  await logFind(phone, 'Menton lemons', 'lemons');
  await logFind(phone, LONG_NAME, 'tomatoes');
  await openUploads(page);
  await expect(page.getByText('Find logged')).toBeHidden();
  await capture('offline', { withSmallScreen: true });

  await page
    .getByRole('switch', { name: /Hold photos and videos/ })
    .last()
    .click();
  await phone.setDevice({ network: 'online' });
  await expect(page.getByText('2 items to send')).toBeVisible();
  await capture('held', { withSmallScreen: true });

  let finishCapture = () => {};
  const captured = new Promise<void>(resolve => (finishCapture = resolve));
  await page.route('**/api/media/*/complete', route => captured.then(() => route.continue()));
  await getButton(page, /^Send all now/).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('sending');

  finishCapture();
  await expect(page.getByRole('heading', { name: 'All sent' })).toBeVisible();
  await capture('all-sent');
});

test('a video, and its find while it waits', async ({ page, phone, chef, capture }) => {
  await phone.open(chef);
  await phone.setDevice({ network: 'airplane' });
  await openEditor(page);
  await getButton(page, 'Video').click();
  const buffer = await createVideo({ durationSec: 24, frameByteSize: 200_000 });
  await phone.pickFiles({ name: 'crab.mov', mimeType: 'video/quicktime', buffer });
  await getInput(page, 'Ingredient').fill('Spider crab');
  await page.getByRole('radio', { name: 'Seafood' }).click();
  await getButton(page, 'Log find').click();
  await getButton(page, 'Open Spider crab').click();
  await capture('detail-waiting');

  await getButton(page, 'View').click();
  await page.getByRole('switch', { name: /Hold photos and videos/ }).click();
  await phone.setDevice({ network: 'online' });
  await expect(page.getByText('1 item to send')).toBeVisible();
  await capture('video');

  await getButton(page, 'Back').last().click();
  await capture('detail-held', { withSmallScreen: true });

  await page.route('**/api/media/*/complete', () => {});
  await getButton(page, 'Send now').click();
  await expect(getButton(page, 'View')).toBeVisible();
  await capture('detail-sending');
});

test('failures', async ({ page, phone, chef, secondChef, capture }) => {
  const find = await secondChef.createFind({ ingredient: 'Saffron', category: 'spice' });
  await phone.open(chef);
  await getButton(page, /^Saffron, Spice/).click();
  await getButton(page, 'Open Saffron').click();
  await phone.setDevice({ network: 'airplane' });
  await chef.confirmVisit(find, { note: 'New harvest is in.' });
  await getButton(page, 'Confirm visit').click();
  await getButton(page, 'Add a note').click();
  await page.getByRole('textbox', { name: /^Note/ }).fill('Ask for the 5 g tins.');
  await getButton(page, 'Save').click();
  await phone.restart();
  await phone.setDevice({ network: 'online' });
  await refuseRequests(page, '**/api/media/*/complete', 422, 'file_unreadable');
  const completion = page.waitForResponse('**/api/media/*/complete');
  await logFind(phone, 'Menton lemons', 'lemons');
  await completion;
  await refuseRequests(page, '**/api/finds', 400, 'validation_failed');
  await logFind(phone, 'Wild garlic');
  await openUploads(page);
  await expect(getButton(page, 'Edit: New find, Wild garlic')).toBeVisible();
  await expect(page.getByText("weren't accepted")).toHaveCount(1);
  await expect(page.getByText('Find logged')).toBeHidden();
  await capture('failed', { withSmallScreen: true });

  await getButton(page, 'Remove: Photo 1, Menton lemons').click();
  await capture('remove-photo');
  await getButton(page, 'Keep it').click();
  await getButton(page, 'Keep the note: Visit, Saffron').click();
  await capture('move-note');
  await getButton(page, 'Save note').click();
  await getButton(page, /^Menton lemons Antibes/).click();
  await capture('detail-failed');
});
