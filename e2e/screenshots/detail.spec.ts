import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { openFindFromMap, openOwnFind } from '../support/logbook';
import { expect, test } from '../support/screenshotFixtures';

const DAY_MS = 86_400_000;

function formatDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

async function scrollToEnd(page: Page) {
  await page.getByTestId('find-detail').evaluate(view => (view.scrollTop = view.scrollHeight));
}

test('a find with photos', async ({ page, phone, chef, secondChef, capture }) => {
  const find = await chef.createFind({
    supplierName: 'Chez Odile',
    placeLabel: 'Antibes, France',
    priceAmount: '6.50',
    priceCurrency: 'EUR',
    priceUnit: 'kg',
    notesQuality: 'Thick, unwaxed peel and fresh leaves. Good for zest and confit.',
    notesAvailability: 'January to April. Gone by nine on Saturdays.',
    notesSourcing: 'Delivers to the quay by the crate. Cash only.',
    photos: ['lemons', 'limes', 'olives'],
  });
  await secondChef.createFind({
    ingredient: 'Pink garlic',
    supplierName: 'Chez Odile',
    photos: ['garlic'],
  });
  await secondChef.confirmVisit(find, {
    visitedAt: formatDaysAgo(2),
    note: 'Same price as before.',
  });
  await secondChef.confirmVisit(find, { visitedAt: formatDaysAgo(30), outcome: 'not_found' });
  await chef.confirmVisit(find, { visitedAt: formatDaysAgo(70) });
  await phone.open(chef);
  await openOwnFind(page, find.ingredient);
  await capture('photos', { withSmallScreen: true });

  await page.getByRole('button', { name: 'Photo 1 of 3' }).click();
  await capture('viewer');
  await page.getByRole('button', { name: 'Close' }).click();

  await scrollToEnd(page);
  await capture('scrolled', { withSmallScreen: true });

  await page.getByRole('button', { name: 'More actions' }).click();
  await capture('actions');

  await page.getByRole('button', { name: 'Delete' }).click();
  await capture('delete');
});

test("another chef's text-only find", async ({ page, phone, chef, secondChef, capture }) => {
  const find = await secondChef.createFind({
    ingredient: 'Saffron',
    category: 'spice',
    supplierName: 'Épices du Cours',
    placeLabel: 'Antibes, France',
  });
  await phone.open(chef);
  await openFindFromMap(page, 'Saffron');
  await capture('text-only');

  await page.getByRole('button', { name: 'Confirm visit' }).click();
  await capture('visit-confirmed');

  await page.getByRole('button', { name: 'Edit your visit' }).click();
  await capture('visit-edit');

  const note = page.getByRole('textbox', { name: 'Note (optional)' });
  await note.fill('New harvest is in. Ask for the 5 g tins.');
  await capture('visit-note');

  await note.fill('Ask for the 5 g tins. '.repeat(14));
  await capture('visit-note-too-long');

  await page.getByRole('button', { name: 'Remove visit' }).click();
  await capture('visit-remove');

  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await secondChef.http.delete(`/finds/${find.id}`);
  await phone.returnToForeground();
  await expect(page.getByText('This find has been deleted')).toBeVisible();
  await capture('deleted');
});

test('the sheets on a small screen', async ({ page, phone, chef, capture }) => {
  const find = await chef.createFind();
  await phone.open(chef);
  await phone.setScreen('small');
  await openOwnFind(page, find.ingredient);
  await page.getByRole('button', { name: 'Confirm visit' }).click();
  await page.getByRole('button', { name: 'Add a note' }).click();
  await capture('visit-note-small');

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await capture('actions-small');
});

test('offline, with the longest text', async ({ page, phone, chef, capture }) => {
  await chef.createFind({
    ingredient: 'Hand-dived Orkney scallops in the shell, extra large, from the Tuesday boat',
    category: 'seafood',
    supplierName: 'Pêcherie Coopérative des Prud’hommes de la Baie des Anges et du Cap d’Antibes',
    priceAmount: '1250000',
    priceCurrency: 'IDR',
    priceUnit: 'dozen',
    notesPrice: 'Less by the case, and less again after eleven. '.repeat(21),
    aiAssisted: true,
    photos: ['sardines'],
  });
  await phone.open(chef);
  await page.getByRole('button', { name: /scallops.*, Seafood/ }).waitFor();
  await phone.setDevice({ network: 'airplane' });
  await openOwnFind(page, 'scallops');
  await expect(page.getByText('Full photo needs a connection')).toBeVisible();
  await capture('offline-longest-text', { withSmallScreen: true });
});

test('a video that cannot be played', async ({ page, phone, chef, capture }) => {
  const video = { id: randomUUID(), kind: 'video' as const, width: 0, height: 0, durationSec: 24 };
  await chef.createFind({ ingredient: 'Spider crab', category: 'seafood', media: [video] });
  await phone.open(chef);
  await openOwnFind(page, 'Spider crab');
  await capture('video');

  await page.getByRole('button', { name: 'Play video' }).click();
  await expect(page.getByText("Couldn't play this video")).toBeVisible();
  await capture('video-failed');
});

test('a photo under the media hold', async ({ page, phone, chef, capture }) => {
  await phone.open(chef);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Hold photos and videos' }).click();
  await chef.createFind({ photos: ['lemons', 'limes'] });
  await phone.returnToForeground();
  await openOwnFind(page, 'Menton lemons');

  await expect(page.getByRole('button', { name: 'Tap to load the full photo' })).toBeVisible();
  await capture('held-photo', { withSmallScreen: true });
});
