import { buildFind } from '../../../test-utils/factories';
import { formatShareText } from './shareText';

it('gives the price, the source, the notes and a map link', () => {
  const find = buildFind({
    supplierName: 'Chez Odile',
    priceAmount: '6.5',
    priceCurrency: 'EUR',
    priceUnit: 'kg',
    notesSourcing: 'Cash only.',
  });

  expect(formatShareText(find).split('\n')).toEqual([
    'Menton lemons · €6.50 / kg',
    'Chez Odile · Antibes, France',
    'Sourcing: Cash only.',
    'https://www.google.com/maps/search/?api=1&query=43.58080%2C7.12390',
  ]);
});

it('leaves no blank line for absent fields', () => {
  expect(formatShareText(buildFind({ placeLabel: null })).split('\n')).toHaveLength(2);
});
