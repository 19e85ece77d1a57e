import { expect, test } from './support/fixtures';

const CANNES = { lat: 43.5513, lng: 7.0128, placeLabel: 'Cannes, France' };
const SARDINES = { ...CANNES, ingredient: 'Sardines', category: 'seafood' } as const;
const SOBRASSADA = { ingredient: 'Sobrassada', category: 'meat', lat: 39.57, lng: 2.65 } as const;

test("shows a member the pin of another chef's find, which leads to its detail", async ({
  page,
  phone,
  chef,
  secondChef,
}) => {
  await chef.createFind({ supplierName: 'Chez Odile', photos: ['lemons'] });
  await phone.open(secondChef);

  await page.getByRole('button', { name: 'Menton lemons, Produce' }).click();
  await expect(page.getByTestId('preview-card')).toContainText('Chez Odile');
  await page.getByRole('button', { name: 'Open Menton lemons' }).click();

  await expect(page.getByRole('button', { name: 'Confirm visit' })).toBeVisible();
});

test('zooms in on a cluster, and lists the finds of one stall', async ({ page, phone, chef }) => {
  await chef.createFind({ ingredient: 'Limes', lat: 43.5808, lng: 7.1239 });
  await chef.createFind({ ingredient: 'Olives', lat: 43.5808, lng: 7.1239 });
  await chef.createFind({ ingredient: 'Garlic', lat: 43.5828, lng: 7.1259 });
  await phone.open(chef);
  await expect(page.getByRole('button', { name: '3 finds here' })).toBeVisible();

  await page.getByRole('button', { name: '3 finds, including Garlic' }).click();
  await expect(page.getByRole('button', { name: 'Garlic, Produce' })).toBeInViewport();
  await page.getByRole('button', { name: '2 finds, including Olives' }).click();

  const list = page.getByRole('dialog', { name: '2 finds here' });
  await expect(list.getByRole('button', { name: /Limes|Olives/ })).toHaveCount(2);
});

test('searches the finds, and moves to the one chosen', async ({ page, phone, chef }) => {
  await chef.createFind({ ...SOBRASSADA, notesQuality: 'Cured with pimentón' });
  await chef.createFind({});
  await phone.open(chef);

  await page.getByRole('searchbox').fill('pimenton');
  await page.getByRole('button', { name: /Sobrassada/ }).click();

  await expect(page.getByRole('button', { name: 'Sobrassada, Meat' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Open Sobrassada' })).toBeVisible();
});

test('shows every match of a search on the map', async ({ page, phone, chef }) => {
  await chef.createFind({ ingredient: 'Sfusato lemons', lat: 40.634, lng: 14.603 });
  await chef.createFind(SARDINES);
  await chef.createFind({});
  await phone.open(chef);

  await page.getByRole('searchbox').fill(' LÉMON ');
  await page.getByRole('button', { name: 'Show 2 finds on the map' }).click();

  await expect(page.getByRole('button', { name: 'Sfusato lemons, Produce' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Menton lemons, Produce' })).toBeInViewport();
  await expect(page.getByRole('button', { name: '2 finds here' })).toBeVisible();
});

test('searches the ports, and moves to the one chosen', async ({ page, phone, chef }) => {
  await chef.createFind(SOBRASSADA);
  await chef.createFind({});
  await phone.open(chef);

  await page.getByRole('searchbox').fill('Palma, Spain');
  await page
    .getByRole('button', { name: /^Palma,/ })
    .first()
    .click();

  await expect(page.getByRole('button', { name: 'Sobrassada, Meat' })).toBeInViewport();
});

test('filters by category, and resets in one tap', async ({ page, phone, chef }) => {
  await chef.createFind(SARDINES);
  await chef.createFind({});
  await phone.open(chef);
  const lemonsPin = page.getByRole('button', { name: 'Menton lemons, Produce' });
  await expect(lemonsPin).toBeVisible();

  await page.getByRole('button', { name: 'Filter' }).click();
  await page.getByRole('checkbox', { name: 'Seafood' }).click();
  await page.getByRole('button', { name: 'Show 1 find' }).click();
  await expect(lemonsPin).toBeHidden();
  await expect(page.getByRole('button', { name: 'Filter, active' })).toBeVisible();

  await page.getByRole('button', { name: 'Reset filter: Seafood' }).click();
  await expect(lemonsPin).toBeVisible();
});

test('shows finds on both sides of 180°, 11.6 km apart', async ({ page, phone, chef }) => {
  const westOf180 = { lat: -16.802, lng: 179.99 };
  await chef.createFind({ ingredient: 'Dalo', ...westOf180 });
  await chef.createFind({ ingredient: 'Kava', lat: -16.853, lng: -179.915 });
  await phone.open(chef, { position: westOf180 });

  await expect(page.getByRole('button', { name: 'Dalo, Produce' })).toBeInViewport();
  await expect(page.getByRole('button', { name: '2 finds here' })).toBeVisible();
  await page.getByRole('button', { name: 'Kava, Produce' }).click();

  await expect(page.getByTestId('preview-card')).toContainText('11.6 km');
});
