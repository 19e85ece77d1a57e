import { expect, test } from './support/fixtures';
import { openFindFromMap, openOwnFind } from './support/logbook';

test("offers no Edit or Delete on another chef's find, and the server refuses an update", async ({
  page,
  phone,
  chef,
  secondChef,
}) => {
  const find = await secondChef.createFind({ ingredient: 'Sardines', category: 'seafood' });
  await phone.open(chef);
  await openFindFromMap(page, 'Sardines');

  await page.getByRole('button', { name: 'More actions' }).click();
  const response = await chef.http.patch(
    `/finds/${find.id}`,
    { ingredient: 'Herring' },
    { validateStatus: null },
  );

  await expect(page.getByRole('button', { name: 'Report' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Edit|Delete)/ })).toHaveCount(0);
  expect(response.status).toBe(403);
  expect((await chef.getFind(find.id)).ingredient).toBe('Sardines');
});

test("deletes the chef's own find and leaves once for a double tap", async ({
  page,
  phone,
  chef,
}) => {
  await chef.createFind();
  await phone.open(chef);
  await openOwnFind(page, 'Menton lemons');

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete find' }).dblclick({ delay: 50 });

  await expect(page.getByRole('alert')).toHaveText('Find deleted');
  await expect(page.getByText('Your logbook is empty')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect.poll(() => chef.listFinds()).toEqual([]);
});

test('keeps a slow drag past the middle on the next photo', async ({ page, phone, chef }) => {
  await chef.createFind({ photos: ['lemons', 'limes'] });
  await phone.open(chef);
  await openOwnFind(page, 'Menton lemons');
  await page.getByRole('button', { name: 'Photo 1 of 2' }).hover({ position: { x: 340, y: 180 } });

  await page.mouse.down();
  await page.mouse.move(60, 180, { steps: 5 });
  // A finger that comes to rest drifts, so the release has a small velocity the other way.
  await page.mouse.move(65, 180, { steps: 30 });
  await page.mouse.up();

  await expect(page.getByText('2 / 2')).toBeVisible();
});

test('swipes to a photo and zooms it in the viewer', async ({ page, phone, chef }) => {
  await chef.createFind({ photos: ['lemons', 'limes'] });
  await phone.open(chef);
  await openOwnFind(page, 'Menton lemons');

  await phone.swipe(page.getByRole('button', { name: 'Photo 1 of 2' }), { x: -180 });
  await expect(page.getByText('2 / 2')).toBeVisible();
  await page.getByRole('button', { name: 'Photo 2 of 2' }).click();
  await expect(page.getByText('Photo 2 of 2')).toBeVisible();
  await page.mouse.dblclick(195, 420, { delay: 30 });

  const photo = page.getByTestId('gallery-photo').last();
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(780);
});
