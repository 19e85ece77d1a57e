import { expect, test } from './support/fixtures';
import { getLogbookRows, openFindFromMap, openLogbook, searchLogbook } from './support/logbook';

test('lists only the finds whose supplier or notes contain "Rungis"', async ({
  page,
  phone,
  chef,
}) => {
  await chef.createFind({ ingredient: 'Saffron', supplierName: 'Épices du Cours' });
  await chef.createFind({ ingredient: 'Tomatoes', supplierName: 'Rungis, pavilion A3' });
  await chef.createFind({ ingredient: 'Saucisson', notesSourcing: 'Driven down from Rungis.' });
  await phone.open(chef);
  await openLogbook(page);
  await expect(getLogbookRows(page)).toHaveCount(3);

  await searchLogbook(page, 'Rungis');

  await expect(getLogbookRows(page)).toHaveCount(2);
  await expect(getLogbookRows(page).filter({ hasText: 'Tomatoes' })).toBeVisible();
  await expect(getLogbookRows(page).filter({ hasText: 'Saucisson' })).toContainText(
    'Sourcing: Driven down from Rungis.',
  );
  await expect(page.getByTestId('search-match')).toHaveText(['Rungis', 'Rungis']);
});

test('brings explored entries and visits made offline to a new phone', async ({
  page,
  phone,
  secondPhone,
  chef,
  secondChef,
}) => {
  const find = await secondChef.createFind({ ingredient: 'Sardines', category: 'seafood' });
  await phone.open(chef);
  await page.getByRole('button', { name: 'Sardines, Seafood' }).waitFor();
  await phone.setDevice({ network: 'airplane' });
  await openFindFromMap(page, 'Sardines');
  await page.getByRole('button', { name: 'Confirm visit' }).click();
  await page.getByRole('button', { name: 'Add a note' }).click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Landed at six.');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await phone.setDevice({ network: 'online' });
  await expect.poll(async () => (await chef.getFind(find.id)).visits).toHaveLength(1);

  await secondPhone.open(chef);
  await openLogbook(secondPhone.page);

  await secondPhone.page.getByRole('tab', { name: 'Explored' }).click();
  await expect(getLogbookRows(secondPhone.page)).toHaveText([/Sardines/]);
  await secondPhone.page.getByRole('tab', { name: 'Visits' }).click();
  await expect(getLogbookRows(secondPhone.page)).toHaveText([/Sardines.*Landed at six\./]);
});

test('keeps the scroll position of a long, virtualised tab', async ({ page, phone, chef }) => {
  const findCount = 60;
  for (let index = 0; index < findCount; index += 1) {
    await chef.createFind({ ingredient: `Olive oil ${index}.` });
  }
  await phone.open(chef);
  await openLogbook(page);
  await expect(page.getByText(`${findCount} finds · `)).toBeVisible();
  expect(await getLogbookRows(page).count()).toBeLessThan(findCount / 2);
  await page.getByTestId('logbook-list').evaluate(list => (list.scrollTop = 2600));
  const row = getLogbookRows(page).filter({ hasText: 'Olive oil 28.' });
  await expect(row).toBeInViewport();
  const expectedTop = (await row.boundingBox())?.y ?? NaN;

  await page.getByRole('tab', { name: 'Visits' }).click();
  await expect(page.getByText('Your logbook is empty')).toBeVisible();
  await page.getByRole('tab', { name: 'My finds' }).click();
  await expect.poll(async () => (await row.boundingBox())?.y).toBeCloseTo(expectedTop, -1);
  await row.click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect.poll(async () => (await row.boundingBox())?.y).toBeCloseTo(expectedTop, -1);
});
