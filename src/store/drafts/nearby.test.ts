import { ANTIBES, buildFind } from '../../../test-utils/factories';
import { getNearestCurrency, listSuppliers, matchSuppliers } from './nearby';

const PAPEETE = { lat: -17.5347, lng: -149.5684 };

describe('matchSuppliers', () => {
  const finds = [
    buildFind({ supplierName: 'Maison Bruno', lat: ANTIBES.lat + 0.002 }),
    buildFind({ supplierName: 'chez odile', lat: ANTIBES.lat + 0.001 }),
    buildFind({ supplierName: 'Chez Odile' }),
    buildFind({ supplierName: 'Pêcherie Léo', ...PAPEETE }),
    buildFind({ supplierName: null }),
  ];

  it.each([
    ['nearby suppliers once each, nearest first', ANTIBES, '', ['Chez Odile', 'Maison Bruno']],
    ['a distant supplier by typing', ANTIBES, 'leo pech', ['Pêcherie Léo']],
    ['nothing for the name already entered', ANTIBES, 'Chez Odile', []],
    ['nothing nearby without a location', null, '', []],
    ['matches without a location', null, 'bru', ['Maison Bruno']],
  ])('offers %s', (_name, position, query, expectedNames) => {
    const matches = matchSuppliers(listSuppliers(finds, position), query);

    expect(matches.map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('getNearestCurrency', () => {
  const finds = [
    buildFind({ priceAmount: '1', priceCurrency: 'USD', lat: ANTIBES.lat + 1 }),
    buildFind({ priceAmount: '1', priceCurrency: 'EUR', lat: ANTIBES.lat + 0.1 }),
    buildFind({ priceAmount: null, priceCurrency: 'GBP' }),
  ];

  it('takes the nearest priced find', () => {
    expect(getNearestCurrency(finds, ANTIBES)).toBe('EUR');
  });

  it('ignores finds in another part of the world', () => {
    expect(getNearestCurrency(finds, PAPEETE)).toBeNull();
  });
});
