import { expect, it } from 'vitest';
import { analysisOutputSchema } from './analysis-output.js';

const NO_PRICE = { priceAmount: null, priceCurrency: null, priceUnit: null };
const output = {
  ingredient: 'Sardines',
  category: 'seafood',
  notes: 'Bright-eyed.',
  alternatives: ['Sprats'],
  priceAmount: '8.50',
  priceCurrency: 'EUR',
  priceUnit: 'kg',
  supplierName: 'Stall 4',
};

it.each([
  ['a negative amount', { priceAmount: '-3' }, NO_PRICE],
  ['an ambiguous amount', { priceAmount: '1,250' }, NO_PRICE],
  ['an amount without a currency', { priceCurrency: null }, NO_PRICE],
  ['a currency without an amount', { priceAmount: null }, NO_PRICE],
  ['an unknown currency', { priceCurrency: 'ABC' }, NO_PRICE],
  ['decimals that the currency lacks', { priceCurrency: 'XPF' }, NO_PRICE],
  ['an unknown unit', { priceUnit: 'punnet' }, { priceUnit: null }],
  ['a blank supplier', { supplierName: ' ' }, { supplierName: null }],
  ['a supplier over 80 characters', { supplierName: 'x'.repeat(81) }, { supplierName: null }],
  ['a blank alternative', { alternatives: ['', 'Sprats'] }, {}],
  ['a repeated name', { alternatives: ['sardines', 'Sprats', 'Sprats'] }, {}],
  ['a third alternative', { alternatives: ['A', 'B', 'C'] }, { alternatives: ['A', 'B'] }],
])('drops %s and keeps the rest', (_description, fields, expectedFields) => {
  expect(analysisOutputSchema.parse({ ...output, ...fields })).toEqual({
    ...output,
    ...expectedFields,
  });
});

it('accepts a reply that omits the optional fields', () => {
  const requiredFields = { ingredient: 'Sardines', category: 'seafood', notes: 'Bright-eyed.' };

  expect(analysisOutputSchema.parse(requiredFields)).toEqual({
    ...requiredFields,
    ...NO_PRICE,
    alternatives: [],
    supplierName: null,
  });
});

it.each([
  ['a blank ingredient', { ingredient: ' ' }],
  ['an ingredient over 80 characters', { ingredient: 'x'.repeat(81) }],
  ['missing notes', { notes: undefined }],
  ['notes over 1000 characters', { notes: 'x'.repeat(1001) }],
])('rejects %s', (_description, fields) => {
  expect(analysisOutputSchema.safeParse({ ...output, ...fields }).success).toBe(false);
});
