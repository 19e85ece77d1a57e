import { randomBytes } from 'node:crypto';
import { requestEmailCode } from './accountSteps';
import { getButton, pressSheetButton } from './editorActions';
import { logFind, openUploads } from './offlineSteps';
import { expect, test } from './support/fixtures';

const PUBLISHED_WITH_PHOTO = [{ status: 'published', media: [{ uploadState: 'uploaded' }] }];

test('keeps a find logged in airplane mode pending, and publishes it after reconnecting', async ({
  page,
  phone,
  chef,
  secondChef,
}) => {
  await phone.open(chef);
  await phone.setDevice({ network: 'airplane' });
  await logFind(phone, 'Limes', 'limes');
  await phone.restart();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Limes, Produce, Waiting to send')).toBeVisible();
  expect(await chef.listFinds()).toEqual([]);

  await phone.setDevice({ network: 'online' });

  await expect(getButton(page, 'Limes, Produce')).toBeVisible();
  expect(await secondChef.listFinds()).toMatchObject(PUBLISHED_WITH_PHOTO);
});

test('ends with one find and one photo when every first response is lost', async ({
  page,
  phone,
  chef,
}) => {
  await phone.open(chef);
  for (const pattern of ['**/api/finds', '**/api/media/*/upload', '**/api/media/*/complete']) {
    await page.route(pattern, route => route.fetch().then(() => route.abort()), { times: 1 });
  }

  await logFind(phone, 'Limes', 'limes');

  await expect(getButton(page, 'Limes, Produce')).toBeVisible();
  expect(await chef.listFinds()).toMatchObject(PUBLISHED_WITH_PHOTO);
});

test('resumes an interrupted upload from the bytes that arrived', async ({ page, phone, chef }) => {
  const arrivedByteCount = 10_000;
  const offsets: number[] = [];
  await phone.open(chef);
  await page.route('**/api/uploads/*', async route => {
    const request = route.request();
    if (request.method() === 'PATCH') {
      offsets.push(Number(request.headers()['upload-offset']));
      if (offsets.length === 1) {
        await route.fetch({ postData: request.postDataBuffer()?.subarray(0, arrivedByteCount) });
        return route.abort();
      }
    }
    return route.continue();
  });

  await logFind(phone, 'Limes', 'limes');

  await expect.poll(() => chef.listFinds()).toMatchObject(PUBLISHED_WITH_PHOTO);
  expect(offsets).toEqual([0, arrivedByteCount]);
});

test('keeps queued work through a 401, and sends it when the chef signs in again', async ({
  page,
  phone,
  backend,
  chef,
  secondChef,
}) => {
  const address = String(chef.user.email);
  await phone.open(chef);
  await phone.setDevice({ network: 'airplane' });
  await logFind(phone, 'Limes', 'limes');
  await chef.http.delete('/auth/session');

  await phone.setDevice({ network: 'online' });
  await requestEmailCode(page, address);
  expect(await secondChef.listFinds()).toEqual([]);
  await page.getByRole('textbox', { name: /code/i }).fill(await backend.readSignInCode(address));

  await expect.poll(() => secondChef.listFinds()).toMatchObject(PUBLISHED_WITH_PHOTO);
});

test('publishes a find once the photo that the server refused is removed', async ({
  page,
  phone,
  chef,
}) => {
  await phone.open(chef);
  await page.route('**/api/uploads/*', route => {
    const byteCount = route.request().postDataBuffer()?.length;
    return route.continue(byteCount ? { postData: randomBytes(byteCount) } : {});
  });
  await logFind(phone, 'Limes', 'limes');
  await openUploads(page);
  await expect(page.getByText("That kind of file can't be used.")).toBeVisible();

  await getButton(page, 'Remove: Photo 1, Limes').click();
  await pressSheetButton(page, 'Remove photo');

  await expect(page.getByRole('heading', { name: 'All sent' })).toBeVisible();
  expect(await chef.listFinds()).toMatchObject([{ status: 'published', media: [] }]);
});
