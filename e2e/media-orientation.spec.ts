import type { Locator, Page } from '@playwright/test';
import { getButton, getInput, openEditor } from './editorActions';
import { expect, test } from './support/fixtures';

const START_OF_IMAGE_BYTE_COUNT = 2;
/** An APP1 segment whose only tag is Orientation 6: turn 90° clockwise to display. */
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe10022',
    '457869660000',
    '4d4d002a00000008',
    '0001',
    '011200030000000100060000',
    '00000000',
  ].join(''),
  'hex',
);
const UPRIGHT_PHOTO = { width: 400, height: 600, redQuadrants: [true, true, false, false] };

/** Returns a landscape JPEG with a red left half, which is the top half once it is upright. */
async function createRotatedPhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 400 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = 'red';
    context.fillRect(0, 0, canvas.width / 2, canvas.height);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([
    jpeg.subarray(0, START_OF_IMAGE_BYTE_COUNT),
    EXIF_SEGMENT,
    jpeg.subarray(START_OF_IMAGE_BYTE_COUNT),
  ]);
}

/** Lists the quadrants in reading order. */
function describeImage(image: Locator) {
  return image.evaluate((element: HTMLImageElement) => {
    const context = new OffscreenCanvas(2, 2).getContext('2d') as OffscreenCanvasRenderingContext2D;
    context.drawImage(element, 0, 0, 2, 2);
    const redChannel = context.getImageData(0, 0, 2, 2).data.filter((_, index) => index % 4 === 0);
    return {
      width: element.naturalWidth,
      height: element.naturalHeight,
      redQuadrants: Array.from(redChannel, value => value > 127),
    };
  });
}

async function openFullPhoto(page: Page) {
  await getButton(page, /^Menton lemons, /).click();
  await getButton(page, 'Open Menton lemons').click();
  // The thumbnail lies under the full photo.
  return getButton(page, /^Photo 1/)
    .locator('img')
    .last();
}

test('shows a rotated photo from the gallery upright on another phone', async ({
  page,
  phone,
  chef,
  secondChef,
  secondPhone,
}) => {
  await phone.open(chef);
  const buffer = await createRotatedPhoto(page);
  await openEditor(page);
  await getButton(page, 'Gallery').click();
  await phone.pickFiles({ name: 'rotated.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(page, 'Analyse photo')).toBeVisible();
  await getInput(page, 'Ingredient').fill('Menton lemons');
  await page.getByRole('radio', { name: 'Produce' }).click();
  await getButton(page, 'Log find').click();
  await expect.poll(() => secondChef.listFinds()).toHaveLength(1);

  await secondPhone.open(secondChef);
  const photo = await openFullPhoto(secondPhone.page);

  await expect.poll(() => describeImage(photo)).toEqual(UPRIGHT_PHOTO);
});

test('shows a photo upright that reached the server still rotated', async ({
  page,
  phone,
  chef,
}) => {
  await chef.createFind({ photos: [await createRotatedPhoto(page)] });

  await phone.open(chef);
  const photo = await openFullPhoto(page);

  await expect.poll(() => describeImage(photo)).toEqual(UPRIGHT_PHOTO);
});
