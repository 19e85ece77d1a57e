import { buildDraft, GPS_LOCATION } from '../../../test-utils/draftFactories';
import { buildFindContent } from '../../../test-utils/factories';
import { createEditDraft, type DraftFields } from './draft';
import { getFieldError, toFindContent } from './validation';

function buildValidDraft(fields: Partial<DraftFields>) {
  return buildDraft(
    { ingredient: 'Saffron', category: 'spice', ...fields },
    { location: GPS_LOCATION, localCurrency: 'XPF' },
  );
}

describe('getFieldError', () => {
  it.each([
    ['ingredient', { ingredient: '  ' }, 'Name the ingredient.'],
    ['ingredient', { ingredient: 'a'.repeat(81) }, 'That is 1 character too long.'],
    ['notesPrice', { notesPrice: 'a'.repeat(1002) }, 'That is 2 characters too long.'],
    ['category', {}, 'Choose a category.'],
    ['location', {}, 'Choose where you found it.'],
    ['price', { priceAmount: '12' }, 'Choose the currency of this price.'],
    ['price', { priceAmount: '-3', priceCurrency: 'EUR' }, 'The price must be 0 or more.'],
  ] as const)('explains an invalid %s (case %#)', (name, fields, expectedMessage) => {
    expect(getFieldError(buildDraft(fields), name)).toBe(expectedMessage);
  });

  it('accepts text at its length limit', () => {
    expect(getFieldError(buildDraft({ ingredient: 'a'.repeat(80) }), 'ingredient')).toBeUndefined();
  });
});

describe('toFindContent', () => {
  it('trims text and turns blank text into null', () => {
    const content = toFindContent(buildValidDraft({ ingredient: ' Saffron ', supplierName: ' ' }));

    expect(content).toMatchObject({ ingredient: 'Saffron', supplierName: null });
  });

  it('collapses repeated spaces in names', () => {
    const draft = buildValidDraft({ ingredient: 'Sea  bass', supplierName: 'Chez  Odile' });

    expect(toFindContent(draft)).toMatchObject({
      ingredient: 'Sea bass',
      supplierName: 'Chez Odile',
    });
  });

  it.each([
    [{ priceAmount: '1 500' }, { priceAmount: '1500', priceCurrency: 'XPF' }],
    [
      { priceAmount: '0', priceCurrency: 'USD' },
      { priceAmount: '0', priceCurrency: 'USD' },
    ],
    [{ priceUnit: 'kg' }, { priceAmount: null, priceCurrency: null, priceUnit: null }],
  ] as const)('saves the price %j as %j', (fields, expectedPrice) => {
    expect(toFindContent(buildValidDraft(fields))).toMatchObject(expectedPrice);
  });

  it.each([
    ['1.250', 'KWD'],
    ['1.250', 'EUR'],
    ['6.5', 'EUR'],
  ])('returns a reopened find priced %s %s unchanged', (priceAmount, priceCurrency) => {
    const content = buildFindContent({ priceAmount, priceCurrency, aiAssisted: true });

    expect(toFindContent(createEditDraft('find-id', content))).toEqual(content);
  });
});
